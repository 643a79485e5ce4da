import type { Day, Month, MonthNumber } from '../dates';
import type { PauseKind, Review } from '../events';
import type { LoanFacts } from '../loan';
import type { Cents, Rate } from '../money';
import type { IndexedTerms } from '../terms';
import { calculateInstallment, installmentsToRepay, type MonthlyShare } from './annuity';
import type { Schedule } from './schedule';

/** Where the reviews of the terms in force have got to. */
export interface ReviewCursor {
  terms: IndexedTerms;
  spread: Rate;
  /** The month that the next review counts from. */
  month: MonthNumber;
  /** A mixed loan's first-period rate, until its first review has passed. */
  projectedRate: Rate | undefined;
  dates: readonly Day[];
  months: readonly Month[];
}

/** The state of a loan while its schedule is being written. */
export interface Ledger {
  loan: LoanFacts;
  schedule: Schedule;
  share: MonthlyShare;
  baseMonth: MonthNumber;
  /** Both by month number. There are no lengths where every month counts as a twelfth. */
  dueDates: readonly Day[];
  monthLengths: readonly number[] | null;
  /** Interest is balance × rate (× days, under an ACT count) over this. */
  interestDivisor: number;
  /** Installments written so far, and the number of the final one. */
  paid: number;
  last: number;
  balance: Cents;
  rate: Rate;
  lastRowRate: Rate | null;
  payment: Cents;
  estimated: boolean;
  pause: PauseKind | null;
  pausedThrough: number;
  /** The installment that the next review affects. */
  nextReview: number;
  cursor: ReviewCursor | null;
  reviewsByDate: Readonly<Record<Day, Review>>;
}

/** Past any installment, and still a small integer. */
export const NEVER = 1_000_000;

export function recalculatePayment(ledger: Ledger): void {
  const remaining = ledger.last - ledger.paid;
  ledger.payment = calculateInstallment(ledger.balance, ledger.rate, ledger.share, remaining);
}

export function shortenTerm(ledger: Ledger): void {
  const { balance, rate, share, payment, paid, last } = ledger;
  ledger.last = paid + installmentsToRepay(balance, rate, share, payment, last - paid);
}
