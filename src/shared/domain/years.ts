import { yearOf } from './dates';
import { scheduleOf } from './engine/scheduleOf';
import type { LoanFacts } from './loan';
import type { Cents } from './money';
import { balanceOn } from './summary';

export interface YearTotals {
  year: number;
  installments: number;
  /** Of the installments, plus what accrued on prepayments. */
  interest: Cents;
  /** Of the installments alone. */
  principal: Cents;
  prepaid: Cents;
  fees: Cents;
  closingBalance: Cents;
  estimated: boolean;
}

/** The calendar years in which anything is paid, in order. */
export function totalsByYear(loan: LoanFacts): YearTotals[] {
  const { rows, prepayments } = scheduleOf(loan);
  const years = new Map<number, YearTotals>();
  const totalsFor = (year: number) => {
    const totals = years.get(year) ?? {
      year,
      installments: 0,
      interest: 0,
      principal: 0,
      prepaid: 0,
      fees: 0,
      closingBalance: balanceOn(loan, `${year}-12-31`),
      estimated: false,
    };
    years.set(year, totals);
    return totals;
  };

  for (const row of rows) {
    const totals = totalsFor(yearOf(row.dueDate));
    totals.installments += 1;
    totals.interest += row.interest;
    totals.principal += row.principal;
    totals.estimated ||= row.estimated;
  }
  for (const line of prepayments) {
    const totals = totalsFor(yearOf(line.date));
    totals.interest += line.accruedInterest;
    totals.prepaid += line.amount;
    totals.fees += line.fee;
  }
  return [...years.values()].sort((a, b) => a.year - b.year);
}
