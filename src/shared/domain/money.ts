/** Whole cents. */
export type Cents = number;

/** A percentage in ten-thousandths of a point: 3.125 % is 31250. */
export type Rate = number;

export const CENTS_PER_UNIT = 100;
export const ONE_PERCENT: Rate = 10_000;
export const HUNDRED_PERCENT: Rate = 100 * ONE_PERCENT;

/** Below this, a floating-point quotient lands on a half only when the true one does. */
const EXACT_PRODUCT = 2 ** 52;
const MAX_INT32 = 2 ** 31 - 1;

/** The exact quotient, with ties away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  if (divisor < 0n) return divideRounded(-dividend, -divisor);
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** `value × numerator ÷ denominator` for integers, with ties away from zero. `denominator` > 0. */
export function scaleRounded(value: number, numerator: number, denominator: number): number {
  const product = value * numerator;
  const biasedQuotient = product / denominator + 0.5;
  // Called once per schedule row. Without a JIT, `| 0` is much faster than a call to Math.round.
  if (product >= 0 && product < EXACT_PRODUCT && biasedQuotient < MAX_INT32) {
    return biasedQuotient | 0;
  }
  if (product < 0) return 0 - scaleRounded(-value, numerator, denominator);
  return divideRounded(BigInt(value) * BigInt(numerator), BigInt(denominator));
}

export function percentOf(amount: Cents, rate: Rate): Cents {
  return scaleRounded(amount, rate, HUNDRED_PERCENT);
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}
