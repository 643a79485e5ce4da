import type { Day } from '../dates';
import type { Review } from '../events';
import type { LoanFacts } from '../loan';
import { HUNDRED_PERCENT } from '../money';
import { agendaOf, REVIEW } from './agenda';
import { monthlyShareOf, TWELFTH } from './annuity';
import { payThrough } from './installments';
import { daysInYear } from './interest';
import { type Ledger, NEVER } from './ledger';
import { baseMonthOf } from './periods';
import { holdReview, startTerms } from './rates';
import type { Schedule } from './schedule';

/** The one engine: a loan and its dated events go in, and its whole life comes out. */
export function buildSchedule(loan: LoanFacts): Schedule {
  const ledger = openLedger(loan);
  startTerms(ledger, loan.terms);
  for (const step of agendaOf(ledger)) {
    advance(ledger, step.after, step.turn > REVIEW ? step.after + 1 : step.after);
    if (ledger.balance === 0) break;
    step.take();
  }
  advance(ledger, ledger.last, ledger.last);
  return ledger.schedule;
}

/** Pays installments up to `through`, holding the reviews that affect those up to `reviewed`. */
function advance(ledger: Ledger, through: number, reviewed: number): void {
  const { cursor } = ledger;
  while (cursor !== null && ledger.nextReview <= reviewed) {
    payThrough(ledger, ledger.nextReview - 1);
    if (ledger.balance === 0) return;
    holdReview(ledger, cursor);
  }
  if (ledger.paid < through) payThrough(ledger, through);
}

// Without a JIT, an object and an indexed loop are measurably faster than a Map and an iterator.
function indexReviewsByDate(reviews: readonly Review[]): Record<Day, Review> {
  const reviewsByDate: Record<Day, Review> = Object.create(null);
  for (let index = 0; index < reviews.length; index++) {
    const review = reviews[index]!;
    reviewsByDate[review.date] = review;
  }
  return reviewsByDate;
}

function openLedger(loan: LoanFacts): Ledger {
  const { dayCount } = loan;

  return {
    loan,
    schedule: {
      rows: [],
      reviews: [],
      prepayments: [],
      adjustments: [],
      pauses: [],
      changes: [],
      totalInterest: 0,
      endDate: loan.startDate,
    },
    share: monthlyShareOf(dayCount),
    baseMonth: baseMonthOf(loan),
    dueDates: [],
    monthLengths: null,
    interestDivisor:
      dayCount === '30/360' ? TWELFTH.denominator : daysInYear(dayCount) * HUNDRED_PERCENT,
    paid: 0,
    last: loan.termMonths,
    balance: loan.principal,
    rate: 0,
    lastRowRate: null,
    payment: 0,
    estimated: false,
    pause: null,
    pausedThrough: 0,
    nextReview: NEVER,
    cursor: null,
    reviewsByDate: indexReviewsByDate(loan.reviews),
  };
}
