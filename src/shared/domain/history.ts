import type { Day } from './dates';
import type { EventLine } from './engine/schedule';
import { scheduleOf } from './engine/scheduleOf';
import type { Pause, Prepayment, Review, Statement, TermsChange } from './events';
import type { LoanFacts } from './loan';

export type HistoryEntry = { key: string; date: Day; inEffect: boolean } & (
  | { list: 'reviews'; event: Review }
  | { list: 'prepayments'; event: Prepayment }
  | { list: 'statements'; event: Statement }
  | { list: 'pauses'; event: Pause }
  | { list: 'changes'; event: TermsChange }
);

/** Everything recorded on a loan. An entry that an edit has left without effect is kept. */
export function historyOf(loan: LoanFacts): HistoryEntry[] {
  const schedule = scheduleOf(loan);
  const reviewDates = new Set(schedule.reviews.map(({ date }) => date));
  const entries = <List extends string, Event extends { id: string; date: Day }>(
    list: List,
    events: Event[],
    lines: EventLine[],
  ) => {
    const taken = new Set(lines.map(({ id }) => id));
    return events.map((event) => {
      const { id, date } = event;
      return { list, event, date, key: `${list}/${id}`, inEffect: taken.has(id) };
    });
  };

  return [
    ...entries('prepayments', loan.prepayments, schedule.prepayments),
    ...entries('statements', loan.statements, schedule.adjustments),
    ...entries('changes', loan.changes, schedule.changes),
    ...loan.reviews.map((event): HistoryEntry => {
      const { date } = event;
      return { list: 'reviews', event, date, key: date, inEffect: reviewDates.has(date) };
    }),
    ...entries('pauses', loan.pauses, schedule.pauses),
  ];
}

/** The entries that an edit would leave without effect. */
export function orphanedBy(before: LoanFacts, after: LoanFacts): HistoryEntry[] {
  const counted = new Set(historyOf(before).flatMap(({ key, inEffect }) => (inEffect ? key : [])));
  return historyOf(after).filter(({ key, inEffect }) => !inEffect && counted.has(key));
}

/** The applied reviews that an edit would give another rate, or send back to pending. */
export function reviewsChangedBy(before: LoanFacts, after: LoanFacts) {
  const edited = new Map(scheduleOf(after).reviews.map((line) => [line.date, line]));
  return scheduleOf(before).reviews.flatMap((was) => {
    const now = edited.get(was.date);
    if (!now || was.status === 'pending' || was.status === 'skipped') return [];
    return now.status === 'pending' || now.rate !== was.rate ? { was, now } : [];
  });
}

/** The loan as it stood on a day, leaving later events out. */
export function asOf<Facts extends LoanFacts>(loan: Facts, day: Day): Facts {
  const known = ({ date }: { date: Day }) => date <= day;
  return {
    ...loan,
    reviews: loan.reviews.filter(known),
    prepayments: loan.prepayments.filter(known),
    statements: loan.statements.filter(known),
    pauses: loan.pauses.filter(known),
    changes: loan.changes.filter(known),
  };
}
