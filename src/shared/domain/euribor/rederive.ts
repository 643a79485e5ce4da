import type { Day } from '../dates';
import { scheduleOf } from '../engine/scheduleOf';
import type { Review } from '../events';
import type { LoanFacts } from '../loan';
import { tenorAt } from './forecast';
import type { EuriborTable } from './table';

function indexCalledFor(loan: LoanFacts) {
  return new Map(
    scheduleOf(loan).reviews.map((line) => [
      line.date,
      { month: line.indexMonth, tenor: tenorAt(loan, line.n) },
    ]),
  );
}

/**
 * After an edit, gives each fetched review the value that the contract now calls for.
 * Typed values stay. Where the table lacks the value, the review goes back to pending, and its
 * date is in `unknown`.
 */
export function rederiveReviews<Facts extends LoanFacts>(
  before: LoanFacts,
  edited: Facts,
  euribor: EuriborTable,
): { loan: Facts; unknown: Day[] } {
  const old = indexCalledFor(before);
  const wanted = indexCalledFor(edited);
  const unknown: Day[] = [];

  const reviews = edited.reviews.flatMap((review): Review[] => {
    const now = wanted.get(review.date);
    const was = old.get(review.date);
    if (review.kind !== 'fetched' || !now?.tenor) return [review];
    if (now.month === was?.month && now.tenor === was.tenor) return [review];
    const index = euribor[now.tenor]?.[now.month];
    if (index !== undefined) return [{ ...review, index, indexPeriod: now.month }];
    unknown.push(review.date);
    return [];
  });

  const untouched = edited.reviews.every((review, position) => review === reviews[position]);
  return { loan: untouched ? edited : { ...edited, reviews }, unknown };
}
