import { byDate, type Day } from '../dates';
import type { Ledger } from './ledger';
import { dueDateOf, dueDatesThrough, firstInstallmentFrom } from './periods';
import { changeTerms, prepay, startPause, takeStatement } from './steps';

// The order between two installments. It keeps the last receipt at an old rate from
// cancelling a review.
const ON_THE_DUE_DATE = 0;
const CHANGE = 1;
export const REVIEW = 2;
const PAUSE = 3;
const LATER_IN_THE_PERIOD = 4;

export interface Step {
  /** The installment that comes before it. */
  after: number;
  turn: number;
  date: Day;
  take: () => void;
}

const inOrder = (a: Step, b: Step) => a.after - b.after || a.turn - b.turn || byDate(a, b);

/** Every event but the reviews, which follow from whichever terms are in force. */
export function agendaOf(ledger: Ledger): Step[] {
  const { loan, baseMonth, dueDates } = ledger;
  const steps: Step[] = [];

  const onItsDate = (date: Day, take: Step['take']) => {
    const after = dueDatesThrough(loan, date, baseMonth);
    const lastDue = (after > 0 && dueDates[baseMonth + after]) || dueDateOf(loan, after);
    steps.push({ after, turn: date > lastDue ? LATER_IN_THE_PERIOD : ON_THE_DUE_DATE, date, take });
  };
  const fromTheNextPeriod = (date: Day, turn: number, take: Step['take']) => {
    steps.push({ after: firstInstallmentFrom(loan, date) - 1, turn, date, take });
  };

  // The sort is stable, so on one date prepayments come before a statement.
  for (const event of loan.prepayments) onItsDate(event.date, () => prepay(ledger, event));
  for (const event of loan.statements) onItsDate(event.date, () => takeStatement(ledger, event));
  for (const event of loan.changes) {
    fromTheNextPeriod(event.date, CHANGE, () => changeTerms(ledger, event));
  }
  for (const event of loan.pauses) {
    fromTheNextPeriod(event.date, PAUSE, () => startPause(ledger, event));
  }
  return steps.sort(inOrder);
}
