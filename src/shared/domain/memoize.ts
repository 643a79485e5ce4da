/** Caches the result of `compute` per key. The cache is unbounded: use small key spaces only. */
export function memoize<Key extends string | number, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache: Partial<Record<Key, Value>> = Object.create(null);
  return (key) => (cache[key] ??= compute(key));
}
