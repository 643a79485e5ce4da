import { type Day, dayIn, daysBetween, type MonthNumber, parseDayParts } from '../dates';
import type { LoanFacts } from '../loan';

export type LoanDates = Pick<LoanFacts, 'startDate' | 'paymentDay' | 'firstDueDate'>;

/** Installment `n` falls `n` months after this one. */
export function baseMonthOf({ startDate, firstDueDate }: LoanDates): MonthNumber {
  return firstDueDate ? parseDayParts(firstDueDate).month - 1 : parseDayParts(startDate).month;
}

/** The due date of installment `n`; for 0, the start date. */
export function dueDateOf(loan: LoanDates, n: number): Day {
  return n === 0 ? loan.startDate : dayIn(baseMonthOf(loan) + n, loan.paymentDay);
}

/** How many due dates fall on or before a day, however long the loan runs. */
export function dueDatesThrough(loan: LoanDates, day: Day, base = baseMonthOf(loan)): number {
  const { month, dayOfMonth } = parseDayParts(day);
  const count = month - base - (dayOfMonth < loan.paymentDay ? 1 : 0);
  return count > 0 ? count : 0;
}

/** The first installment whose period starts on or after a day. */
export function firstInstallmentFrom(loan: LoanDates, day: Day): number {
  const due = dueDatesThrough(loan, day);
  return daysBetween(dueDateOf(loan, due), day) <= 1 ? due + 1 : due + 2;
}

/** The start is not exactly one month before the first due date. */
function hasOddFirstPeriod(loan: LoanDates): boolean {
  const { month, dayOfMonth } = parseDayParts(loan.startDate);
  return dayOfMonth !== loan.paymentDay || month !== baseMonthOf(loan);
}

export function chargesFirstPeriodByDays(loan: LoanFacts): boolean {
  return (loan.firstPeriodByDays || loan.dayCount !== '30/360') && hasOddFirstPeriod(loan);
}
