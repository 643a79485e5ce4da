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

export function withReview<Facts extends LoanFacts>(loan: Facts, review: Review): Facts {
  return { ...loan, reviews: upsert(loan.reviews, review, 'date') };
}

/** The review's own month if it is known, else the latest earlier value, fetched or entered. */
export function latestIndexFor(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
): IndexValue | undefined {
  const tenor = tenorAt(loan, line.n);
  let latest: IndexValue | undefined;
  const consider = (month: string, index: Rate) => {
    if (month <= line.indexMonth && (!latest || month >= latest.month)) latest = { month, index };
  };

  const fetched = (tenor && euribor[tenor]) ?? {};
  for (const month in fetched) consider(month, fetched[month]!);
  const entered = new Map(loan.reviews.map((review) => [review.date, review]));
  for (const earlier of scheduleOf(loan).reviews) {
    const review = entered.get(earlier.date);
    if (review && 'index' in review && tenorAt(loan, earlier.n) === tenor) {
      consider(review.kind === 'fetched' ? review.indexPeriod : earlier.indexMonth, review.index);
    }
  }
  return latest;
}

export interface ReviewForecast extends IndexValue {
  rate: Rate;
  payment: Cents;
  change: Cents;
}

/** What a pending review would bring at the latest known index; nothing if none is known. */
export function forecastReview(
  loan: LoanFacts,
  line: ReviewLine,
  euribor: EuriborTable,
): ReviewForecast | undefined {
  const value = latestIndexFor(loan, line, euribor);
  if (!value) return undefined;
  const reviewed = withReview(loan, { kind: 'manual', date: line.date, index: value.index });
  const outcome = scheduleOf(reviewed).reviews.find(({ n }) => n === line.n);
  if (!outcome) return undefined;
  const { rate, payment, previousPayment } = outcome;
  return { ...value, rate, payment, change: payment - previousPayment };
}
