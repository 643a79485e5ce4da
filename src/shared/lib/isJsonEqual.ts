/** Compares the JSON serializations of `a` and `b`, so property order matters. */
export function isJsonEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
