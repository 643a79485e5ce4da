import type { Day } from '../dates';
import type { ReviewLine } from '../engine/schedule';
import type { Review } from '../events';
import type { LoanFacts } from '../loan';
import { overdueReviews, termsAt } from '../summary';
import type { IndexedTerms, IndexLag, RateTerms, Tenor } from '../terms';
import { averagesFor, tenorAt } from './forecast';
import { rederiveReviews } from './rederive';
import type { EuriborTable } from './table';

/** The loan with a change to the indexed terms that govern installment `n`. */
export function withTermsAt<Facts extends LoanFacts>(
  loan: Facts,
  n: number,
  change: (terms: IndexedTerms) => IndexedTerms,
): Facts {
  const governing = loan.changes.length === 0 ? loan.terms : termsAt(loan, n);
  if (governing.rateType === 'fixed') return loan;
  const replace = (terms: RateTerms) => (terms === governing ? change(governing) : terms);
  return {
    ...loan,
    terms: replace(loan.terms),
    changes: loan.changes.map((each) => ({ ...each, terms: replace(each.terms) })),
  };
}

/** The tenors of those reviews whose own month has not been fetched. */
export function tenorsToFetch(
  loan: LoanFacts,
  lines: ReviewLine[],
  euribor: EuriborTable,
): Tenor[] {
  const lacking = lines.filter((line) => !(line.indexMonth in averagesFor(loan, line, euribor)));
  return [...new Set(lacking.flatMap((line) => tenorAt(loan, line.n) ?? []))];
}

/** Gives each overdue review its own month's average, where known. Typed values stay. */
export function fillOverdueReviews<Facts extends LoanFacts>(
  loan: Facts,
  euribor: EuriborTable,
  today: Day,
): Facts {
  const overdue = overdueReviews(loan, today);
  if (overdue.length === 0) return loan;
  const reviews = new Map<Day, Review>(loan.reviews.map((review) => [review.date, review]));
  for (const line of overdue) {
    const { date, indexMonth } = line;
    const index = averagesFor(loan, line, euribor)[indexMonth];
    if (index === undefined) continue;
    reviews.set(date, {
      ...reviews.get(date),
      kind: 'fetched',
      date,
      index,
      indexPeriod: indexMonth,
    });
  }
  return { ...loan, reviews: [...reviews.values()] };
}

/** The loan brought up to date, supposing that its contract takes the index with this lag. */
export function fillWithLag<Facts extends LoanFacts>(
  loan: Facts,
  indexLagMonths: IndexLag,
  euribor: EuriborTable,
  today: Day,
): Facts {
  const latest = overdueReviews(loan, today).at(-1);
  if (!latest) return loan;
  const edited = withTermsAt(loan, latest.n, (terms) => ({ ...terms, indexLagMonths }));
  return fillOverdueReviews(rederiveReviews(loan, edited, euribor).loan, euribor, today);
}
