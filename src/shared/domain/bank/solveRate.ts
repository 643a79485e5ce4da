import { LIMITS } from '../limits';
import type { Loan } from '../loan';
import { ONE_PERCENT, type Rate } from '../money';
import { impliedRate, type Receipt, rowFor } from './receipt';

/** Contracts give spreads and floors in steps no finer than 0.005 %. */
const STEP: Rate = 50;
const MOST_TRIES = 8;

export function toContractStep(rate: Rate): Rate {
  return Math.min(LIMITS.rate.max, Math.max(LIMITS.rate.min, Math.round(rate / STEP) * STEP + 0));
}

/** How far a loan overshoots the receipt, by a measure that grows with its spread and its floor. */
function overshoot(loan: Loan, receipt: Receipt): number {
  const row = rowFor(loan, receipt);
  if (!row) return NaN;
  const { interest = row.interest, balance = row.balance } = receipt;
  return receipt.interest === undefined && receipt.balance === undefined
    ? row.payment - receipt.payment
    : row.interest - interest + row.balance - balance;
}

/** Looks for the spread or floor that gives the receipt, by secants within a shrinking bracket. */
export function solveRate(
  kind: 'spread' | 'minRate',
  start: { loan: Loan; rate: Rate },
  receipt: Receipt,
  loanAt: (rate: Rate) => Loan | undefined,
): { loan: Loan; rate: Rate } | undefined {
  const implied = impliedRate(start.loan, receipt);
  let last = { rate: start.rate, gap: overshoot(start.loan, receipt) };
  if (!last.gap) return undefined;

  // No floor can be above the rate that was charged; the margin allows for a hidden charge.
  const ceiling =
    kind === 'minRate' && implied !== undefined ? toContractStep(implied * 1.01) : LIMITS.rate.max;
  const lowest = kind === 'minRate' ? 0 : LIMITS.rate.min;
  let low = last.gap < 0 ? start.rate : lowest;
  let high = last.gap < 0 ? ceiling + STEP : start.rate;
  let guess =
    kind === 'minRate' && last.gap < 0
      ? ceiling
      : start.rate - (Math.sign(last.gap) * ONE_PERCENT) / 4;

  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const inside = guess > low && guess < high ? guess : (low + high) / 2;
    const rate = toContractStep(Math.min(high - STEP, Math.max(low + STEP, inside)));
    const loan = rate > low && rate < high ? loanAt(rate) : undefined;
    if (!loan) return undefined;
    const gap = overshoot(loan, receipt);
    if (gap === 0) return { loan, rate };
    if (gap < 0) low = rate;
    else high = rate;
    guess = rate - (gap * (rate - last.rate)) / (gap - last.gap);
    last = { rate, gap };
  }
  return undefined;
}
