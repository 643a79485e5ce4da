import type { Pause, Prepayment, Statement, TermsChange } from '../events';
import { percentOf } from '../money';
import { coverTerm } from './calendars';
import { interestByDays } from './interest';
import { type Ledger, recalculatePayment, shortenTerm } from './ledger';
import { startTerms } from './rates';

export function prepay(ledger: Ledger, prepayment: Prepayment): void {
  const { id, date, mode } = prepayment;
  const { loan, schedule, paid } = ledger;
  const amount = prepayment.amount < ledger.balance ? prepayment.amount : ledger.balance;
  const balance = (ledger.balance -= amount);
  const since = paid === 0 ? loan.startDate : ledger.dueDates[ledger.baseMonth + paid]!;
  const accruedInterest =
    date > since ? interestByDays(amount, ledger.rate, loan.dayCount, since, date) : 0;
  const fee = percentOf(amount, prepayment.feeRate);
  schedule.prepayments.push({ id, date, n: paid + 1, amount, mode, fee, accruedInterest, balance });

  if (balance === 0) schedule.endDate = date;
  else if (ledger.pause !== null) return;
  else if (mode === 'term') shortenTerm(ledger);
  else recalculatePayment(ledger);
}

export function takeStatement(ledger: Ledger, statement: Statement): void {
  const { id, date, balance, payment, remaining, rate } = statement;
  const { schedule, paid } = ledger;
  schedule.adjustments.push({ id, date, n: paid + 1, amount: balance - ledger.balance, balance });
  ledger.balance = balance;
  if (balance === 0) {
    schedule.endDate = date;
    return;
  }

  if (rate !== undefined) {
    ledger.rate = rate;
    ledger.estimated = false;
  }
  if (remaining !== undefined) {
    ledger.last = paid + remaining;
    coverTerm(ledger);
  }
  if (payment === undefined) {
    recalculatePayment(ledger);
  } else {
    ledger.payment = payment;
    if (remaining === undefined) shortenTerm(ledger);
  }
}

export function startPause(ledger: Ledger, { id, date, kind, months, extendsTerm }: Pause): void {
  // The forms refuse an overlap, but moving a loan's dates can still make one.
  if (ledger.pause !== null) return;
  ledger.schedule.pauses.push({ id, date, n: ledger.paid + 1 });
  ledger.pause = kind;
  ledger.pausedThrough = ledger.paid + months;
  if (extendsTerm) {
    ledger.last += months;
    coverTerm(ledger);
  }
}

export function changeTerms(ledger: Ledger, { id, date, terms, remaining }: TermsChange): void {
  ledger.schedule.changes.push({ id, date, n: ledger.paid + 1 });
  if (remaining !== undefined) ledger.last = ledger.paid + remaining;
  startTerms(ledger, terms);
}
