import { type Day, countDays360 } from './dates';
import { chargesFirstPeriodByDays, dueDateOf } from './engine/periods';
import { scheduleOf } from './engine/scheduleOf';
import type { Loan, LoanFacts } from './loan';
import { type Cents, HUNDRED_PERCENT, type Rate, sumOf } from './money';

type ChargedLoan = LoanFacts & Pick<Loan, 'openingFees' | 'monthlyCharge'>;

/** Interest, fees and charges over the loan's whole life. */
export function totalCostOf(loan: ChargedLoan): Cents {
  const { rows, prepayments, totalInterest } = scheduleOf(loan);
  return (
    totalInterest +
    loan.openingFees +
    loan.monthlyCharge * rows.length +
    sumOf(prepayments, (line) => line.fee + line.accruedInterest)
  );
}

/** What the borrower pays and when, in twelfths of a year from the start. */
function cashFlowsOf(loan: ChargedLoan) {
  const { rows, prepayments, adjustments } = scheduleOf(loan);
  const monthsFrom = (n: number, day: Day) =>
    Math.max(0, countDays360(dueDateOf(loan, n), day)) / 30;
  const oddDays = chargesFirstPeriodByDays(loan) ? monthsFrom(0, dueDateOf(loan, 1)) - 1 : 0;
  const timeOf = (n: number) => (n === 0 ? 0 : n + oddDays);
  const between = ({ n, date }: { n: number; date: Day }) =>
    timeOf(n - 1) + monthsFrom(n - 1, date);
  return [
    ...rows.map((row) => ({ months: timeOf(row.n), amount: row.payment + loan.monthlyCharge })),
    ...prepayments.map((line) => ({
      months: between(line),
      amount: line.amount + line.accruedInterest,
    })),
    // An adjustment stands for money that changed hands without being recorded.
    ...adjustments.map((line) => ({ months: between(line), amount: -line.amount })),
  ];
}

/** The EU's annual percentage rate of charge, or nothing where the fees swallow the loan. */
export function aprcOf(loan: ChargedLoan): Rate | undefined {
  const received = loan.principal - loan.openingFees;
  const flows = cashFlowsOf(loan);
  // Newton's method on the logarithm of the monthly growth.
  let growth = 0;
  for (let round = 0; round < 100 && received > 0; round++) {
    let excess = -received;
    let slope = 0;
    for (const { months, amount } of flows) {
      const present = amount * Math.exp(-growth * months);
      excess += present;
      slope += present * months;
    }
    const step = excess / slope;
    growth += step;
    if (Math.abs(step) < 1e-11) {
      const rate = Math.round(Math.expm1(12 * growth) * HUNDRED_PERCENT) + 0;
      return Number.isSafeInteger(rate) ? rate : undefined;
    }
  }
  return undefined;
}
