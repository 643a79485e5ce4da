import { type Day, dayOf, instantOf, plusDays, plusMonths } from './dates';
import type { ReviewLine, Row } from './engine/schedule';
import { scheduleOf } from './engine/scheduleOf';
import type { Loan } from './loan';
import { installmentsPaidBy } from './summary';

const HOUR = 9;
const MONTHS_AHEAD = 12;

export type Reminder = { day: Day; fireAt: Date } & (
  | { type: 'due'; loan: Loan; row: Row }
  | { type: 'review'; loan: Loan; line: ReviewLine }
  | { type: 'reopen'; loan?: undefined }
);

const firingOn = (day: Day) => ({ day, fireAt: instantOf(day, HOUR) });

/** Every reminder of the next 12 months, soonest first, each at 09:00 local time. */
export function planReminders(
  loans: readonly Loan[],
  reviewLeadDays: number,
  now: number,
): Reminder[] {
  const today = dayOf(now);
  const horizon = plusMonths(today, MONTHS_AHEAD);
  const lastReviewDay = plusDays(horizon, reviewLeadDays);

  return loans
    .filter((loan) => loan.remindersOn)
    .flatMap((loan): Reminder[] => {
      const { rows, reviews } = scheduleOf(loan);
      const first = Math.max(installmentsPaidBy(loan, today) - 1, 0);
      return [
        ...rows.slice(first, first + MONTHS_AHEAD + 2).map((row): Reminder => ({
          type: 'due',
          loan,
          row,
          ...firingOn(plusDays(row.dueDate, -loan.reminderLeadDays)),
        })),
        ...reviews
          .filter(
            ({ status, date }) => status !== 'skipped' && date >= today && date <= lastReviewDay,
          )
          .map((line): Reminder => ({
            type: 'review',
            loan,
            line,
            ...firingOn(plusDays(line.date, -reviewLeadDays)),
          })),
      ];
    })
    .filter(({ day, fireAt }) => fireAt.getTime() > now && day <= horizon)
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
}

/**
 * What to hand to a system that holds only so many: each loan's next review alert, then the
 * soonest. The list ends with one that asks to open the app, timed for when the rest run out.
 */
export function fitToCapacity(plan: readonly Reminder[], capacity: number): Reminder[] {
  const last = plan.at(-1);
  if (!last) return [];
  const nextReviews = new Map<string, Reminder>();
  for (const reminder of plan) {
    if (reminder.type === 'review' && !nextReviews.has(reminder.loan.id)) {
      nextReviews.set(reminder.loan.id, reminder);
    }
  }
  const kept = new Set([...new Set([...nextReviews.values(), ...plan])].slice(0, capacity - 1));
  const runsOutOn = plan.find((reminder) => !kept.has(reminder))?.day ?? plusDays(last.day, 1);
  return [
    ...plan.filter((reminder) => kept.has(reminder)),
    { type: 'reopen', ...firingOn(runsOutOn) },
  ];
}
