import { daysCharged, daysInYear } from './engine/interest';
import { chargesFirstPeriodByDays, dueDateOf } from './engine/periods';
import type { LoanFacts } from './loan';

/** The days that installment `n` is charged for, or nothing where it is a plain twelfth. */
export function periodOf(loan: LoanFacts, n: number) {
  const { dayCount } = loan;
  if (dayCount === '30/360' && !(n === 1 && chargesFirstPeriodByDays(loan))) return undefined;
  return {
    days: daysCharged(dayCount, dueDateOf(loan, n - 1), dueDateOf(loan, n)),
    daysInYear: daysInYear(dayCount),
  };
}
