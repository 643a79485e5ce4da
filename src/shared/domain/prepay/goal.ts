import { findLowestInteger } from '../binarySearch';
import type { Day } from '../dates';
import { scheduleOf } from '../engine/scheduleOf';
import type { LoanFacts } from '../loan';
import type { Cents } from '../money';
import { balanceOn, installmentsPaidBy, regularRowFrom } from '../summary';
import { isInsidePause, simulate } from './simulate';
import type { Plan } from './simulation';

export type Goal = { mode: 'term'; finishBy: Day } | { mode: 'payment'; payment: Cents };

/** The smallest amount, short of paying the loan off, that meets a goal. */
export function amountForGoal(
  loan: LoanFacts,
  plan: Omit<Plan, 'amount' | 'mode'>,
  goal: Goal,
): Cents | 'alreadyMet' | 'outOfReach' {
  const isMet = (endDate: Day, payment: Cents) =>
    goal.mode === 'term' ? endDate <= goal.finishBy : payment <= goal.payment;
  const meets = (amount: Cents) => {
    const { newEndDate, newPayment } = simulate(loan, { ...plan, amount, mode: goal.mode });
    return isMet(newEndDate, newPayment);
  };

  const current = regularRowFrom(loan, installmentsPaidBy(loan, plan.date) + 1);
  if (isMet(scheduleOf(loan).endDate, current?.payment ?? 0)) return 'alreadyMet';
  if (goal.mode === 'term' && isInsidePause(loan, plan.date)) return 'outOfReach';

  const maxAmount = balanceOn(loan, plan.date) - 1;
  if (maxAmount < 1 || !meets(maxAmount)) return 'outOfReach';
  return findLowestInteger(0, maxAmount, meets);
}
