import type { DayCount } from '../loan';
import { type Cents, divideRounded, HUNDRED_PERCENT, type Rate, scaleRounded } from '../money';

/** The monthly rate r is `rate × numerator ÷ denominator`. */
export interface MonthlyShare {
  numerator: number;
  denominator: number;
}

export const TWELFTH: MonthlyShare = { numerator: 1, denominator: 12 * HUNDRED_PERCENT };
const TWELFTH_OF_365_OVER_360: MonthlyShare = {
  numerator: 73,
  denominator: 72 * TWELFTH.denominator,
};

export function monthlyShareOf(dayCount: DayCount): MonthlyShare {
  return dayCount === 'ACT/360' ? TWELFTH_OF_365_OVER_360 : TWELFTH;
}

/** In cents. Beyond this distance from an integer, floating-point error could flip the rounding. */
const MAX_ROUNDING_DISTANCE = 0.4999;
const { ceil, expm1, log1p, round } = Math;

/** The unrounded installment, as a fraction with a positive divisor. */
function exactInstallment(balance: Cents, rate: Rate, share: MonthlyShare, count: number) {
  const top = BigInt(rate * share.numerator);
  const bottom = BigInt(share.denominator);
  const grown = (bottom + top) ** BigInt(count);
  const sign = rate < 0 ? -1n : 1n;
  return {
    dividend: sign * BigInt(balance) * top * grown,
    divisor: sign * bottom * (grown - bottom ** BigInt(count)),
  };
}

/** A = B·r / (1 − (1+r)^−n), to the cent and at least one cent. */
export function calculateInstallment(
  balance: Cents,
  rate: Rate,
  share: MonthlyShare,
  count: number,
): Cents {
  if (rate === 0) return scaleRounded(balance, 1, count) || 1;
  const r = (rate * share.numerator) / share.denominator;
  const estimate = (balance * r) / -expm1(-count * log1p(r));
  // An estimate that overflows int32 fails the distance check and takes the exact path too.
  const rounded = (estimate + 0.5) | 0;
  const distance = rounded - estimate;
  if (distance < MAX_ROUNDING_DISTANCE && -distance < MAX_ROUNDING_DISTANCE) return rounded || 1;
  const { dividend, divisor } = exactInstallment(balance, rate, share, count);
  return divideRounded(dividend, divisor) || 1;
}

/** n′ = ⌈−ln(1 − B·r/A) / ln(1+r)⌉, or `most` where that is fewer or A never repays B. */
export function installmentsToRepay(
  balance: Cents,
  rate: Rate,
  share: MonthlyShare,
  payment: Cents,
  most: number,
): number {
  const r = (rate * share.numerator) / share.denominator;
  const estimate = rate === 0 ? balance / payment : -log1p((-balance * r) / payment) / log1p(r);
  if (!(estimate < most)) return most;
  const nearest = round(estimate);
  const gap = estimate - nearest;
  if (rate === 0 || nearest === 0 || gap > 1e-7 || gap < -1e-7) return ceil(estimate);
  const { dividend, divisor } = exactInstallment(balance, rate, share, nearest);
  return dividend <= BigInt(payment) * divisor ? nearest : Math.min(nearest + 1, most);
}
