import { type Day, plusDays } from './dates';
import { dueDateOf, firstInstallmentFrom } from './engine/periods';
import { scheduleOf } from './engine/scheduleOf';
import type { Pause, Statement } from './events';
import { asOf } from './history';
import { upsert, withoutId } from './lists';
import type { LoanFacts } from './loan';

/** Its payment cannot repay its balance in time, so the rate or the count must be different. */
export function leavesBalloon(loan: LoanFacts, statement: Statement): boolean {
  if (statement.payment === undefined || statement.balance === 0) return false;
  const stated = { ...loan, statements: upsert(loan.statements, statement, 'id') };
  const last = scheduleOf(asOf(stated, statement.date)).rows.at(-1);
  return last !== undefined && last.payment > 2 * statement.payment;
}

export function pauseProblem(
  loan: LoanFacts,
  pause: Pause,
): 'overlaps' | 'endsTooLate' | undefined {
  const spanOf = ({ date, months }: Pause) => {
    const first = firstInstallmentFrom(loan, date);
    return { first, last: first + months - 1 };
  };
  const span = spanOf(pause);
  const others = withoutId(loan.pauses, pause.id);
  if (others.map(spanOf).some(({ first, last }) => first <= span.last && span.first <= last)) {
    return 'overlaps';
  }
  const paused = scheduleOf(asOf({ ...loan, pauses: [...others, pause] }, pause.date));
  return span.last < paused.rows.length ? undefined : 'endsTooLate';
}

/** The days on which something can have been paid or stated: in the loan's life, up to today. */
export function pastDaysOf(loan: LoanFacts, today: Day): { min: Day; max: Day } {
  const lastOpenDay = plusDays(scheduleOf(loan).endDate, -1);
  return { min: loan.startDate, max: today < lastOpenDay ? today : lastOpenDay };
}

/** The days from which a pause or new terms still reach an installment. */
export function periodStartDaysOf(loan: LoanFacts): { min: Day; max: Day } {
  const beforeLast = Math.max(scheduleOf(loan).rows.length - 1, 0);
  return { min: loan.startDate, max: plusDays(dueDateOf(loan, beforeLast), 1) };
}
