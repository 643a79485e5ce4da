import type { LoanFacts } from '../loan';
import { buildSchedule } from './buildSchedule';
import type { Schedule } from './schedule';

const known = new WeakMap<LoanFacts, Schedule>();

/** A loan's schedule, built once. Loans are never changed in place: an edit makes a new one. */
export function scheduleOf(loan: LoanFacts): Schedule {
  return known.get(loan) ?? rememberSchedule(loan, buildSchedule(loan));
}

export function rememberSchedule(loan: LoanFacts, schedule: Schedule): Schedule {
  known.set(loan, schedule);
  return schedule;
}
