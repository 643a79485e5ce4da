import { scheduleOf } from '../engine/scheduleOf';
import { asOf } from '../history';
import type { LoanFacts } from '../loan';
import type { Cents } from '../money';

/** Each recorded prepayment's saving as it stood on its own date, added up. */
export function savedSoFar(loan: LoanFacts): { interest: Cents; months: number } {
  const byId = new Map(loan.prepayments.map((prepayment) => [prepayment.id, prepayment]));
  const inOrder = scheduleOf(loan).prepayments.flatMap(({ id }) => byId.get(id) ?? []);
  const saved = { interest: 0, months: 0 };

  inOrder.forEach(({ date }, position) => {
    // A statement of the same day comes after the prepayment, so it is a later event.
    const then = {
      ...asOf(loan, date),
      statements: loan.statements.filter((each) => each.date < date),
    };
    const before = scheduleOf({ ...then, prepayments: inOrder.slice(0, position) });
    const after = scheduleOf({ ...then, prepayments: inOrder.slice(0, position + 1) });
    saved.interest += before.totalInterest - after.totalInterest;
    saved.months += before.rows.length - after.rows.length;
  });
  return saved;
}
