/**
 * Returns the lowest integer in (`exclusiveMin`, `max`] that satisfies the monotonic `predicate`,
 * or `max` if no lower one does.
 */
export function findLowestInteger(
  exclusiveMin: number,
  max: number,
  predicate: (value: number) => boolean,
): number {
  let low = exclusiveMin;
  let high = max;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle;
  }
  return high;
}
