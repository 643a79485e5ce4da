import type { Day } from '../dates';
import { scheduleOf } from '../engine/scheduleOf';
import type { LoanFacts } from '../loan';
import type { Cents, Rate } from '../money';
import { balanceOn } from '../summary';
import { plannedLines, simulationDays, withPlan } from './simulate';

/** A loan cannot have been closed before its latest recorded prepayment. */
export function payoffDays(loan: LoanFacts): { min: Day; max: Day } {
  const { min, max } = simulationDays(loan);
  const latest = scheduleOf(loan).prepayments.at(-1)?.date ?? min;
  return { min: latest > min ? latest : min, max };
}

/** What it costs to close the loan on a day. */
export function payoffOn(loan: LoanFacts, date: Day, feeRate: Rate) {
  const amount = balanceOn(loan, date);
  const closed = withPlan(loan, { date, amount, feeRate, mode: 'term', repeat: 'once' });
  const { accruedInterest = 0, fee = 0 } = plannedLines(closed)[0] ?? {};
  return { amount, accruedInterest, fee, total: amount + accruedInterest + fee };
}

/** The balance that a prepayment on that day finds: a statement of the same day comes after it. */
export function mostPrepayable(loan: LoanFacts, date: Day): Cents {
  return balanceOn(
    { ...loan, statements: loan.statements.filter((each) => each.date < date) },
    date,
  );
}
