import { findLowestInteger } from '../binarySearch';
import type { Day } from '../dates';
import { calculateInstallment, monthlyShareOf } from '../engine/annuity';
import { dueDatesThrough } from '../engine/periods';
import type { Row } from '../engine/schedule';
import { scheduleOf } from '../engine/scheduleOf';
import type { Statement } from '../events';
import { LIMITS } from '../limits';
import type { Loan, LoanFacts } from '../loan';
import { type Cents, HUNDRED_PERCENT, type Rate } from '../money';
import { periodOf } from '../workings';

/** What the bank's receipt says of one installment. The balance is what is left after it. */
export interface Receipt {
  dueDate: Day;
  payment: Cents;
  interest?: Cents;
  balance?: Cents;
}

export function rowFor(loan: LoanFacts, { dueDate }: Pick<Receipt, 'dueDate'>): Row | undefined {
  return scheduleOf(loan).rows[dueDatesThrough(loan, dueDate) - 1];
}

export function matchesButForPayment(row: Row, { interest, balance }: Receipt): boolean {
  return (interest ?? row.interest) === row.interest && (balance ?? row.balance) === row.balance;
}

/** To the cent. The receipt's payment may or may not include the loan's monthly charge. */
export function reproduces(loan: Loan, receipt: Receipt): boolean {
  const row = rowFor(loan, receipt);
  if (!row || !matchesButForPayment(row, receipt)) return false;
  return receipt.payment === row.payment || receipt.payment === row.payment + loan.monthlyCharge;
}

const THOUSANDTH: Rate = 10;

/** The annual rate behind a receipt, to three decimals, or nothing if no allowed rate gives it. */
export function impliedRate(loan: Loan, receipt: Receipt): Rate | undefined {
  const row = rowFor(loan, receipt);
  if (!row) return undefined;
  const { interest, balance } = receipt;
  const payment = installmentOn(loan, receipt);
  const ownOpening = row.balance + row.principal;
  let rate: Rate;

  if (interest === undefined) {
    const remaining = scheduleOf(loan).rows.length - row.n + 1;
    const share = monthlyShareOf(loan.dayCount);
    const paymentAt = (candidate: Rate) =>
      balance && remaining > 1
        ? calculateInstallment(balance, candidate, share, remaining - 1)
        : calculateInstallment(ownOpening, candidate, share, remaining);
    // Several rates round to one payment; take the middle of them.
    rate =
      (findLowestRate((each) => paymentAt(each) >= payment) +
        findLowestRate((each) => paymentAt(each) > payment)) /
      2;
  } else {
    const opening = balance === undefined ? ownOpening : balance + payment - interest;
    const { days, daysInYear } = periodOf(loan, row.n) ?? { days: 1, daysInYear: 12 };
    rate = ((interest / opening) * HUNDRED_PERCENT * daysInYear) / days;
  }
  rate = Math.round(rate / THOUSANDTH) * THOUSANDTH + 0;
  return rate >= LIMITS.rate.min && rate <= LIMITS.rate.max ? rate : undefined;
}

/** The receipt's payment, less the monthly charge where it seems to include it. */
function installmentOn(loan: Loan, receipt: Receipt): Cents {
  const excess = receipt.payment - (rowFor(loan, receipt)?.payment ?? 0);
  const includesCharge = excess > loan.monthlyCharge / 2 && receipt.payment > loan.monthlyCharge;
  return receipt.payment - (includesCharge ? loan.monthlyCharge : 0);
}

function findLowestRate(predicate: (rate: Rate) => boolean): Rate {
  return findLowestInteger(2 * LIMITS.rate.min, 2 * LIMITS.rate.max, predicate);
}

/** A receipt's figures as a statement, for the borrower to check and complete. */
export function statementFrom(loan: Loan, receipt: Receipt, today: Day): Partial<Statement> {
  const row = rowFor(loan, receipt);
  if (!row) return {};
  const payment = installmentOn(loan, receipt) || undefined;
  const rate = impliedRate(loan, receipt);
  const remaining = scheduleOf(loan).rows.length - row.n;
  const { dueDate, interest, balance } = receipt;
  if (dueDate <= today)
    return { date: dueDate, balance, payment, rate, remaining: remaining || undefined };
  // An installment not yet due says what is owed today, before it is paid.
  const known = balance !== undefined && interest !== undefined && payment !== undefined;
  return {
    date: today,
    balance: known ? balance + payment - interest : undefined,
    payment,
    rate,
    remaining: remaining + 1,
  };
}
