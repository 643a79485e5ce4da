import { byDate, type Day } from '@/shared/domain/dates';
import type { Row } from '@/shared/domain/engine/schedule';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { LoanFacts } from '@/shared/domain/loan';
import type { Cents } from '@/shared/domain/money';
import { termsAt } from '@/shared/domain/summary';
import type { RateTerms } from '@/shared/domain/terms';

export type EventInSchedule = { date: Day; n: number } & (
  | { type: 'prepayment'; amount: Cents; accruedInterest: Cents; fee: Cents; balance: Cents }
  | { type: 'statement'; amount: Cents; balance: Cents }
  | { type: 'change'; terms: RateTerms }
);

export type ScheduleLine = Row | EventInSchedule;

export const isRow = (line: ScheduleLine): line is Row => 'dueDate' in line;

/** The installments, with each event where it falls between them. */
export function scheduleLines(loan: LoanFacts): ScheduleLine[] {
  const { rows, prepayments, adjustments, changes } = scheduleOf(loan);
  const events: EventInSchedule[] = [
    ...prepayments.map((line) => ({ ...line, type: 'prepayment' as const })),
    ...adjustments.map((line) => ({ ...line, type: 'statement' as const })),
    ...changes.map((line) => ({ ...line, type: 'change' as const, terms: termsAt(loan, line.n) })),
  ];
  const lines: ScheduleLine[] = [...rows];
  events
    .sort((a, b) => a.n - b.n || byDate(a, b))
    .forEach((event, placed) => lines.splice(event.n - 1 + placed, 0, event));
  return lines;
}
