import { type Day, plusDays, plusMonths } from '../dates';
import { dueDateOf } from '../engine/periods';
import { scheduleOf } from '../engine/scheduleOf';
import type { Prepayment } from '../events';
import type { LoanFacts } from '../loan';
import { sumOf } from '../money';
import { installmentsPaidBy, regularRowFrom } from '../summary';
import type { Comparison, Figures, Plan } from './simulation';

// No stored id can look like this.
const PLANNED = '(planned)';

/**
 * The days on which a simulation can fall. It starts after the latest statement, because a
 * statement gives the balance at the end of its day and would cancel anything up to then.
 */
export function simulationDays(loan: LoanFacts): { min: Day; max: Day } {
  const { adjustments, endDate } = scheduleOf(loan);
  const statement = adjustments.at(-1);
  return {
    min: statement ? plusDays(statement.date, 1) : loan.startDate,
    max: plusDays(endDate, -1),
  };
}

/** The next due date, or the nearest day to it that is allowed. */
export function defaultSimulationDay(loan: LoanFacts, today: Day): Day {
  const { min, max } = simulationDays(loan);
  const due = dueDateOf(loan, installmentsPaidBy(loan, today) + 1);
  return due < min ? min : due > max ? max : due;
}

export function isInsidePause(loan: LoanFacts, date: Day): boolean {
  const { rows, pauses } = scheduleOf(loan);
  const paid = installmentsPaidBy(loan, date);
  const startsLater = date <= dueDateOf(loan, paid) && pauses.some(({ n }) => n === paid + 1);
  return Boolean(rows[paid]?.pause) && !startsLater;
}

/** A simulation is the same loan with more events. */
export function withPlan<Facts extends LoanFacts>(loan: Facts, plan: Plan): Facts {
  const { amount, mode, feeRate, repeat, until } = plan;
  const { endDate } = scheduleOf(loan);
  const last = repeat === 'once' ? plan.date : until && until < endDate ? until : endDate;
  const prepayments = [...loan.prepayments];
  for (let date = plan.date, count = 1; date <= last; count++) {
    prepayments.push({ id: PLANNED, date, amount, mode, feeRate });
    date = plusMonths(plan.date, count * (repeat === 'yearly' ? 12 : 1));
  }
  return { ...loan, prepayments };
}

export const plannedLines = (planned: LoanFacts) =>
  scheduleOf(planned).prepayments.filter(({ id }) => id === PLANNED);

function figuresOf(loan: LoanFacts, planned: LoanFacts): Figures {
  const before = scheduleOf(loan);
  const after = scheduleOf(planned);
  const lines = plannedLines(planned);
  return {
    newPayment: (lines[0] && regularRowFrom(planned, lines[0].n)?.payment) ?? 0,
    newEndDate: after.endDate,
    monthsSaved: before.rows.length - after.rows.length,
    interestSaved: before.totalInterest - after.totalInterest,
    costs: sumOf(lines, (line) => line.fee + line.accruedInterest),
    totalPrepaid: sumOf(lines, (line) => line.amount),
    count: lines.length,
  };
}

export const simulate = (loan: LoanFacts, plan: Plan) => figuresOf(loan, withPlan(loan, plan));

/** Both modes side by side, and the loan as the plan's own mode would leave it. */
export function compareModes(loan: LoanFacts, plan: Plan) {
  const { rows } = scheduleOf(loan);
  const byPayment = withPlan(loan, { ...plan, mode: 'payment' });
  const byTerm = isInsidePause(loan, plan.date)
    ? undefined
    : withPlan(loan, { ...plan, mode: 'term' });
  const finalRate = rows.at(-1)?.rate ?? 0;
  const comparison: Comparison = {
    term: byTerm && figuresOf(loan, byTerm),
    payment: figuresOf(loan, byPayment),
    rate: rows[installmentsPaidBy(loan, plan.date)]?.rate ?? finalRate,
    finalRate,
  };
  return { comparison, planned: (plan.mode === 'term' && byTerm) || byPayment };
}

/** What of a plan is dated today or earlier, as single prepayments. */
export function paidPartOf(loan: LoanFacts, plan: Plan, today: Day): Omit<Prepayment, 'id'>[] {
  return plannedLines(withPlan(loan, plan))
    .filter(({ date }) => date <= today)
    .map(({ date, amount, mode }) => ({ date, amount, mode, feeRate: plan.feeRate }));
}
