import { type Day, parseDayParts } from './dates';
import { baseMonthOf, chargesFirstPeriodByDays, dueDatesThrough } from './engine/periods';
import type { ReviewLine, Row } from './engine/schedule';
import { scheduleOf } from './engine/scheduleOf';
import type { LoanFacts } from './loan';
import { type Cents, sumOf } from './money';
import type { RateTerms } from './terms';

export interface LoanSummary {
  status: 'notStarted' | 'open' | 'paidOff';
  outstanding: Cents;
  principalRepaid: Cents;
  interestPaid: Cents;
  /** Whole percent, rounded down so that 100 means paid off. */
  percentRepaid: number;
  installmentsPaid: number;
  /** The next unpaid row, whose payment is the current one. */
  next: Row | undefined;
  endDate: Day;
  /** Today's figures rest on a past review that is still pending. */
  estimated: boolean;
}

/** A row due today is paid. */
export function installmentsPaidBy(loan: LoanFacts, day: Day): number {
  return Math.min(dueDatesThrough(loan, day), scheduleOf(loan).rows.length);
}

/** What is owed at the end of a day. */
export function balanceOn(loan: LoanFacts, day: Day): Cents {
  const { rows, prepayments, adjustments } = scheduleOf(loan);
  const paid = installmentsPaidBy(loan, day);
  const sinceLastRow = (line: { n: number; date: Day; amount: Cents }) =>
    line.n > paid && line.date <= day ? line.amount : 0;
  return (
    (rows[paid - 1]?.balance ?? loan.principal) -
    sumOf(prepayments, sinceLastRow) +
    sumOf(adjustments, sinceLastRow)
  );
}

/** The rate terms that govern installment `n`. */
export function termsAt(loan: LoanFacts, n: number): RateTerms {
  const latest = scheduleOf(loan).changes.findLast((line) => line.n <= n);
  return loan.changes.find((change) => change.id === latest?.id)?.terms ?? loan.terms;
}

/** The first ordinary installment from `n` on: not paused, and not an odd first period. */
export function regularRowFrom(loan: LoanFacts, n: number): Row | undefined {
  const { rows } = scheduleOf(loan);
  let index = n === 1 && chargesFirstPeriodByDays(loan) ? 1 : n - 1;
  while (rows[index]?.pause) index++;
  return rows[index] ?? rows[n - 1];
}

/** Reviews dated today or earlier that still wait for their own month's value. */
export function overdueReviews(loan: LoanFacts, today: Day): ReviewLine[] {
  return scheduleOf(loan).reviews.filter(
    ({ status, date }) => date <= today && (status === 'pending' || status === 'provisional'),
  );
}

export function hasFetchedReviews(loan: LoanFacts): boolean {
  return loan.reviews.some(({ kind }) => kind === 'fetched');
}

export function nextReview(loan: LoanFacts, today: Day): ReviewLine | undefined {
  return scheduleOf(loan).reviews.find(({ date }) => date > today);
}

/**
 * A pending review leaves the balance in doubt even once a later one is applied.
 * Only a later statement settles it, and only if the rate is known as well.
 */
function isEstimated(loan: LoanFacts, today: Day, next: Row): boolean {
  const overdue = overdueReviews(loan, today).at(-1);
  if (!overdue) return false;
  const statement = scheduleOf(loan).adjustments.findLast((line) => line.date <= today);
  return next.estimated || !statement || statement.n < overdue.n;
}

export function summarize(loan: LoanFacts, today: Day): LoanSummary {
  const { rows, prepayments, endDate } = scheduleOf(loan);
  const installmentsPaid = installmentsPaidBy(loan, today);
  const outstanding = balanceOn(loan, today);
  const principalRepaid = loan.principal - outstanding;
  const next = rows[installmentsPaid];
  let interestPaid = sumOf(prepayments, (line) => (line.date <= today ? line.accruedInterest : 0));
  for (let index = 0; index < installmentsPaid; index++) interestPaid += rows[index]!.interest;

  return {
    status: today < loan.startDate ? 'notStarted' : outstanding === 0 ? 'paidOff' : 'open',
    outstanding,
    principalRepaid,
    interestPaid,
    percentRepaid: Math.max(0, Math.floor((100 * principalRepaid) / loan.principal)),
    installmentsPaid,
    next,
    endDate,
    estimated: next !== undefined && isEstimated(loan, today, next),
  };
}

export interface Totals {
  outstanding: Cents;
  dueThisMonth: Cents;
  principalRepaid: Cents;
  estimated: boolean;
}

export function totalsOf(loans: readonly LoanFacts[], today: Day): Totals {
  const started = loans
    .map((loan) => summarize(loan, today))
    .filter((summary) => summary.status !== 'notStarted');
  const { month } = parseDayParts(today);
  return {
    outstanding: sumOf(started, (summary) => summary.outstanding),
    dueThisMonth: sumOf(
      loans,
      (loan) => scheduleOf(loan).rows[month - baseMonthOf(loan) - 1]?.payment ?? 0,
    ),
    principalRepaid: sumOf(started, (summary) => summary.principalRepaid),
    estimated: started.some((summary) => summary.estimated),
  };
}
