import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { fillOverdueReviews, fillWithLag } from '@/shared/domain/euribor/fill';
import { indexToOffer } from '@/shared/domain/euribor/forecast';
import { outlookAt } from '@/shared/domain/euribor/outlook';
import { rederiveReviews } from '@/shared/domain/euribor/rederive';
import { orphanedBy, reviewsChangedBy } from '@/shared/domain/history';
import { makeLoan, variableTerms } from '../../dev/samples/loans';

const TODAY = '2027-06-01';
const EURIBOR = {
  EURIBOR_12M: {
    '2025-11': 19_000,
    '2025-12': 20_000,
    '2026-11': 29_000,
    '2026-12': 30_000,
    '2027-05': 40_000,
  },
};
const loan = makeLoan({ terms: variableTerms() });
const filledLoan = fillOverdueReviews(loan, EURIBOR, TODAY);

const listIndexValues = ({ reviews }) => reviews.map(({ index }) => index);
const editTerms = (terms) => ({ ...filledLoan, terms: variableTerms(terms) });

describe('filling past reviews', () => {
  test('gives each review the value of its own index month', () => {
    expect(listIndexValues(filledLoan)).toEqual([20_000, 30_000]);
  });

  test('follows the chosen index lag', () => {
    expect(listIndexValues(fillWithLag(loan, 2, EURIBOR, TODAY))).toEqual([19_000, 29_000]);
  });

  test('keeps a manual value', () => {
    const reviews = [{ kind: 'manual', date: '2026-01-15', index: 12_340 }];
    expect(listIndexValues(fillOverdueReviews({ ...loan, reviews }, EURIBOR, TODAY))).toEqual([
      12_340, 30_000,
    ]);
  });

  test('replaces a provisional value', () => {
    const reviews = [
      { kind: 'fetched', date: '2026-01-15', index: 19_000, indexPeriod: '2025-11' },
    ];
    expect(listIndexValues(fillOverdueReviews({ ...loan, reviews }, EURIBOR, TODAY))).toEqual([
      20_000, 30_000,
    ]);
  });
});

describe('indexToOffer', () => {
  const [pastReview, , futureReview] = scheduleOf(loan).reviews;

  test('offers the index month of the review', () => {
    expect(indexToOffer(loan, pastReview, EURIBOR, TODAY)).toEqual({
      month: '2025-12',
      index: 20_000,
    });
  });

  test('offers the latest month when the index month is unpublished', () => {
    expect(indexToOffer(loan, futureReview, EURIBOR, TODAY)).toEqual({
      month: '2027-05',
      index: 40_000,
    });
  });

  test('offers nothing when the index month of an old review is missing', () => {
    expect(
      indexToOffer(loan, pastReview, { EURIBOR_12M: { '2027-05': 40_000 } }, TODAY),
    ).toBeUndefined();
  });
});

describe('editing the terms', () => {
  test('re-derives fetched values for a new index lag', () => {
    const result = rederiveReviews(filledLoan, editTerms({ indexLagMonths: 2 }), EURIBOR);
    expect(listIndexValues(result.loan)).toEqual([19_000, 29_000]);
  });

  test('reports the reviews that have no value for a new tenor', () => {
    const result = rederiveReviews(filledLoan, editTerms({ indexTenor: 'EURIBOR_6M' }), EURIBOR);
    expect(result.unknown).toEqual(['2026-01-15', '2027-01-15']);
  });

  test('lists the rates changed by a new spread', () => {
    const changes = reviewsChangedBy(filledLoan, editTerms({ spread: 15_000 }));
    expect(changes.map(({ now }) => now.rate)).toEqual([35_000, 45_000]);
  });

  test('lists the reviews orphaned by a new review date', () => {
    const orphans = orphanedBy(filledLoan, editTerms({ firstReviewDate: '2027-01-15' }));
    expect(orphans.map(({ date }) => date)).toEqual(['2026-01-15']);
  });
});

test.each([
  [-5000, 20_000],
  [25_000, 35_000],
  [90_000, 50_000],
])('outlookAt clamps index %i plus spread to rate %i', (index, expected) => {
  expect(outlookAt(editTerms({ minRate: 20_000, maxRate: 50_000 }), index, TODAY).rate).toBe(
    expected,
  );
});
