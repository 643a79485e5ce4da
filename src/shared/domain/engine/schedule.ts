import type { Day, Month } from '../dates';
import type { PauseKind, PrepaymentMode } from '../events';
import type { Cents, Rate } from '../money';

/** Installment `n` is `rows[n - 1]`. */
export interface Row {
  n: number;
  dueDate: Day;
  rate: Rate;
  payment: Cents;
  interest: Cents;
  principal: Cents;
  balance: Cents;
  /** It follows a review that is still pending. */
  estimated: boolean;
  isRateChange: boolean;
  pause: PauseKind | null;
}

/** An event that took effect, just before installment `n`. One that did not has no line. */
export interface EventLine {
  id: string;
  date: Day;
  n: number;
}

export interface PrepaymentLine extends EventLine {
  /** What counted: never more than the balance. */
  amount: Cents;
  mode: PrepaymentMode;
  fee: Cents;
  accruedInterest: Cents;
  balance: Cents;
}

export interface AdjustmentLine extends EventLine {
  /** The statement's balance less the calculated one. */
  amount: Cents;
  balance: Cents;
}

/** `provisional` is applied, but with another month's average because its own was not out. */
export type ReviewStatus = 'pending' | 'applied' | 'provisional' | 'skipped';

export interface ReviewLine {
  date: Day;
  /** The first installment that it affects. */
  n: number;
  status: ReviewStatus;
  /** The month whose Euribor average the contract calls for. */
  indexMonth: Month;
  spread: Rate;
  rate: Rate;
  payment: Cents;
  previousPayment: Cents;
}

export interface Schedule {
  rows: Row[];
  reviews: ReviewLine[];
  prepayments: PrepaymentLine[];
  adjustments: AdjustmentLine[];
  pauses: EventLine[];
  changes: EventLine[];
  /** Of the rows; interest accrued on prepayments is paid beside them. */
  totalInterest: Cents;
  /** The day the balance reaches zero. */
  endDate: Day;
}
