import { monthLengths, monthlyDays, monthlyDaysAfter, monthNames, parseDayParts } from '../dates';
import type { Ledger } from './ledger';

/** Fills the date tables as far as the last installment. Needed whenever that moves later. */
export function coverTerm(ledger: Ledger): void {
  const { loan, baseMonth, last, cursor } = ledger;
  ledger.dueDates = monthlyDays(loan.paymentDay)(baseMonth, baseMonth + last);
  if (loan.dayCount !== '30/360') ledger.monthLengths = monthLengths(baseMonth, baseMonth + last);
  if (!cursor) return;

  const { terms, month } = cursor;
  const through = month + last - ledger.nextReview;
  const reviewDays =
    terms.rateType === 'mixed'
      ? monthlyDaysAfter(loan.paymentDay)
      : monthlyDays(parseDayParts(terms.firstReviewDate).dayOfMonth);
  cursor.dates = reviewDays(month, through);
  cursor.months = monthNames(month - terms.indexLagMonths, through);
}
