import type { Day } from '../dates';
import type { ReviewLine } from '../engine/schedule';
import { scheduleOf } from '../engine/scheduleOf';
import type { Review } from '../events';
import type { LoanFacts } from '../loan';
import { type Cents, type Rate, sumOf } from '../money';
import { installmentsPaidBy, regularRowFrom } from '../summary';

export interface Outlook {
  loan: LoanFacts;
  /** After the first review still to be settled. */
  rate: Rate;
  nextPayment: Cents;
  highestPayment: Cents;
  remainingInterest: Cents;
}

export function openReviews(loan: LoanFacts, today: Day): ReviewLine[] {
  return scheduleOf(loan).reviews.filter(
    ({ status, date }) => status === 'pending' && date > today,
  );
}

/** The rest of the loan if every review still to come finds the Euribor at `index`. */
export function outlookAt(base: LoanFacts, index: Rate, today: Day): Outlook | undefined {
  const open = openReviews(base, today);
  const assumed = open.map(({ date }): Review => ({ kind: 'manual', date, index }));
  const loan = { ...base, reviews: [...base.reviews, ...assumed] };
  const next = open[0] && regularRowFrom(loan, open[0].n);
  if (!next) return undefined;

  const ahead = scheduleOf(loan).rows.slice(installmentsPaidBy(loan, today));
  // The last row only clears what rounding left over.
  const regular = ahead.slice(0, -1).map((row) => row.payment);
  return {
    loan,
    rate: next.rate,
    nextPayment: next.payment,
    highestPayment: Math.max(next.payment, ...regular),
    remainingInterest: sumOf(ahead, (row) => row.interest),
  };
}
