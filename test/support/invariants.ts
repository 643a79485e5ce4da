import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { LoanFacts } from '@/shared/domain/loan';

const sumField = (items, field: string) => items.reduce((total, item) => total + item[field], 0);

/** Returns the names of the schedule invariants that `loan` violates. */
export function findViolations(loan: LoanFacts): string[] {
  const { rows, prepayments, adjustments, endDate } = scheduleOf(loan);
  const lines = [
    ...rows.map((row) => ({ ...row, date: row.dueDate })),
    ...prepayments,
    ...adjustments,
  ];
  const repaid =
    sumField(rows, 'principal') + sumField(prepayments, 'amount') - sumField(adjustments, 'amount');
  const invariants = {
    'payment = interest + principal': rows.every(
      (row) => row.payment === row.interest + row.principal,
    ),
    'amounts are integers': rows.every((row) =>
      [row.interest, row.balance].every(Number.isSafeInteger),
    ),
    'principal + prepayments - adjustments = loan': repaid === loan.principal,
    'balance >= 0': lines.every(({ balance }) => balance >= 0),
    'balance = 0 on endDate': lines.some(({ date, balance }) => date === endDate && balance === 0),
  };
  return Object.keys(invariants).filter((name) => !invariants[name]);
}
