import { type Day, plusMonths } from '../dates';
import { dueDateOf, dueDatesThrough } from '../engine/periods';
import { scheduleOf } from '../engine/scheduleOf';
import { fillOverdueReviews, withTermsAt } from '../euribor/fill';
import { rederiveReviews } from '../euribor/rederive';
import type { EuriborTable } from '../euribor/table';
import { LIMITS } from '../limits';
import { DAY_COUNTS, type DayCount, type Loan } from '../loan';
import type { Cents, Rate } from '../money';
import { overdueReviews, termsAt } from '../summary';
import { INDEX_LAGS, type IndexedTerms, type IndexLag } from '../terms';
import type { Receipt } from './receipt';

/** One way in which the contract may differ from what was entered. */
export type Cause =
  | { kind: 'firstDueDate'; date: Day; byDays: boolean }
  | { kind: 'reviewShift'; months: -1 | 1 }
  | { kind: 'indexMonth'; lag: IndexLag }
  | { kind: 'firstPeriodByDays'; on: boolean }
  | { kind: 'dayCount'; dayCount: DayCount }
  | { kind: 'indexFloor'; on: boolean }
  | { kind: 'minRate' | 'spread'; rate: Rate }
  | { kind: 'charge'; amount: Cents };

export interface Inquiry {
  loan: Loan;
  receipt: Receipt;
  euribor: EuriborTable;
  today: Day;
}

/** The indexed terms behind a receipt, and an installment that they govern. */
export function suspectTerms({ loan, receipt }: Inquiry) {
  const receiptN = dueDatesThrough(loan, receipt.dueDate);
  const line = scheduleOf(loan).reviews.findLast(({ n }) => n <= receiptN + 1);
  const terms = line && termsAt(loan, line.n);
  return terms && terms.rateType !== 'fixed' ? { terms, n: line.n } : undefined;
}

/** The causes that have only a few possible values. Those that move reviews come first. */
export function listedCauses(inquiry: Inquiry): Cause[] {
  const { loan, receipt } = inquiry;
  const terms = suspectTerms(inquiry)?.terms;
  const causes: Cause[] = [];

  for (const months of [1, -1]) {
    const date = plusMonths(dueDateOf(loan, 1), months);
    if (date <= loan.startDate) continue;
    causes.push({ kind: 'firstDueDate', date, byDays: loan.firstPeriodByDays });
    if (date === receipt.dueDate && !loan.firstPeriodByDays) {
      causes.push({ kind: 'firstDueDate', date, byDays: true });
    }
  }
  if (terms) {
    causes.push({ kind: 'reviewShift', months: -1 }, { kind: 'reviewShift', months: 1 });
    for (const lag of INDEX_LAGS) {
      if (lag !== terms.indexLagMonths) causes.push({ kind: 'indexMonth', lag });
    }
    causes.push({ kind: 'indexFloor', on: !terms.indexFloorAtZero });
    for (const rate of [0, LIMITS.rate.min]) {
      if (rate !== terms.minRate) causes.push({ kind: 'minRate', rate });
    }
  }
  for (const dayCount of DAY_COUNTS) {
    if (dayCount !== loan.dayCount) causes.push({ kind: 'dayCount', dayCount });
  }
  // Only the first receipt shows how the first period was charged.
  if (receipt.dueDate === dueDateOf(loan, 1)) {
    causes.push({ kind: 'firstPeriodByDays', on: !loan.firstPeriodByDays });
  }
  return causes;
}

/** Each review keeps its place in the sequence, and a fetched one takes its new month's value. */
function carryReviews(before: Loan, after: Loan, { euribor, today }: Inquiry): Loan | undefined {
  const moved = scheduleOf(after).reviews;
  const newDates = new Map(
    scheduleOf(before).reviews.map(({ date }, position) => [date, moved[position]?.date]),
  );
  const redated = after.reviews.some(({ date }) => (newDates.get(date) ?? date) !== date)
    ? {
        ...after,
        reviews: after.reviews.map((each) => ({
          ...each,
          date: newDates.get(each.date) ?? each.date,
        })),
      }
    : after;
  const { loan, unknown } = rederiveReviews(before, redated, euribor);
  if (unknown.some((date) => date <= today)) return undefined;
  const wasUpToDate = overdueReviews(before, today).length === 0;
  return wasUpToDate ? fillOverdueReviews(loan, euribor, today) : loan;
}

/** The loan as it would be with that cause, or nothing where that cannot be worked out. */
export function suppose(loan: Loan, cause: Cause, inquiry: Inquiry): Loan | undefined {
  const withTerms = (change: (terms: IndexedTerms) => IndexedTerms) =>
    withTermsAt(loan, suspectTerms(inquiry)?.n ?? 1, change);

  switch (cause.kind) {
    case 'firstDueDate': {
      const moved = { ...loan, firstDueDate: cause.date, firstPeriodByDays: cause.byDays };
      return carryReviews(loan, moved, inquiry);
    }
    case 'reviewShift': {
      const shifted = withTerms((terms) =>
        terms.rateType === 'mixed'
          ? { ...terms, fixedMonths: terms.fixedMonths + cause.months }
          : { ...terms, firstReviewDate: plusMonths(terms.firstReviewDate, cause.months) },
      );
      return carryReviews(loan, shifted, inquiry);
    }
    case 'indexMonth': {
      const lagged = withTerms((terms) => ({ ...terms, indexLagMonths: cause.lag }));
      return carryReviews(loan, lagged, inquiry);
    }
    case 'firstPeriodByDays':
      return { ...loan, firstPeriodByDays: cause.on };
    case 'dayCount':
      return { ...loan, dayCount: cause.dayCount };
    case 'indexFloor':
      return withTerms((terms) => ({ ...terms, indexFloorAtZero: cause.on }));
    case 'minRate':
    case 'spread':
      return withTerms((terms) => ({ ...terms, [cause.kind]: cause.rate }));
    case 'charge':
      return { ...loan, monthlyCharge: cause.amount };
  }
}
