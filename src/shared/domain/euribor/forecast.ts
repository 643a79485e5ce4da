import { type Day, type Month, countCalendarMonths } from '../dates';
import type { ReviewLine } from '../engine/schedule';
import { scheduleOf } from '../engine/scheduleOf';
import type { Review } from '../events';
import { upsert } from '../lists';
import type { LoanFacts } from '../loan';
import type { Cents, Rate } from '../money';
import { termsAt } from '../summary';
import type { Tenor } from '../terms';
import type { EuriborTable, IndexValue } from './table';

export function tenorAt(loan: LoanFacts, n: number): Tenor | undefined {
  const terms = termsAt(loan, n);
  return terms.rateType === 'fixed' ? undefined : terms.indexTenor;
}

/** The fetched averages of the tenor that a review follows. */
export function averagesFor(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
): Record<Month, Rate> {
  const tenor = tenorAt(loan, line.n);
  return (tenor && euribor[tenor]) ?? {};
}

export function latestOf(averages: Record<Month, Rate>): IndexValue | undefined {
  let month = '';
  for (const each in averages) if (each > month) month = each;
  return month ? { month, index: averages[month]! } : undefined;
}

/** The newest value of a review's tenor, fetched or entered. */
export function latestKnownIndex(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
): IndexValue | undefined {
  const tenor = tenorAt(loan, line.n);
  const entered = new Map(loan.reviews.map((review) => [review.date, review]));
  let latest = latestOf(averagesFor(loan, line, euribor));
  for (const other of scheduleOf(loan).reviews) {
    const review = entered.get(other.date);
    if (!review || !('index' in review) || other.n > line.n) continue;
    const month = review.kind === 'fetched' ? review.indexPeriod : other.indexMonth;
    if ((!latest || month > latest.month) && tenorAt(loan, other.n) === tenor) {
      latest = { month, index: review.index };
    }
  }
  return latest;
}

export interface ReviewOutcome {
  rate: Rate;
  payment: Cents;
  change: Cents;
}

export function outcomeOfLine({ rate, payment, previousPayment }: ReviewLine): ReviewOutcome {
  return { rate, payment, change: payment - previousPayment };
}

export function previewReview(loan: LoanFacts, review: Review): ReviewOutcome | undefined {
  const reviewed = { ...loan, reviews: upsert(loan.reviews, review, 'date') };
  const line = scheduleOf(reviewed).reviews.find(({ date }) => date === review.date);
  return line && outcomeOfLine(line);
}

export interface ReviewForecast extends ReviewOutcome, IndexValue {
  /** False while the figure rests on another month than the one the contract calls for. */
  isOwnMonth: boolean;
}

/** What a pending review would bring: at its own month's value if known, else at the latest. */
export function forecastReview(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
): ReviewForecast | undefined {
  const own = averagesFor(loan, line, euribor)[line.indexMonth];
  const value =
    own === undefined
      ? latestKnownIndex(loan, line, euribor)
      : { month: line.indexMonth, index: own };
  if (!value) return undefined;
  const outcome = previewReview(loan, { kind: 'manual', date: line.date, index: value.index });
  return outcome && { ...outcome, ...value, isOwnMonth: value.month === line.indexMonth };
}

/**
 * The fetched value to offer for a review: its own month's or, if that cannot be out yet, the
 * latest. An old review never gets today's value.
 */
export function indexToOffer(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
  today: Day,
): IndexValue | undefined {
  const averages = averagesFor(loan, line, euribor);
  const index = averages[line.indexMonth];
  if (index !== undefined) return { month: line.indexMonth, index };
  const latest = latestOf(averages);
  const notOutYet = countCalendarMonths(line.indexMonth, today) <= 1;
  return latest && latest.month < line.indexMonth && notOutYet ? latest : undefined;
}
