import type { Day } from '../dates';
import type { Loan } from '../loan';
import type { Cents } from '../money';
import { summarize } from '../summary';
import { defaultSimulationDay, simulate } from './simulate';
import { netSavingOf } from './simulation';

/** Open loans by what one amount would save, paid on each one's next due date to shorten it. */
export function rankLoans(loans: readonly Loan[], amount: Cents, today: Day) {
  return loans
    .flatMap((loan) => {
      const { status, next } = summarize(loan, today);
      if (status !== 'open' || !next) return [];
      const date = defaultSimulationDay(loan, today);
      const feeRate = loan.prepaymentFeeRate;
      const figures = simulate(loan, { date, amount, feeRate, mode: 'term', repeat: 'once' });
      return { loan, rate: next.rate, figures, netSaving: netSavingOf(figures) };
    })
    .sort((a, b) => b.netSaving - a.netSaving);
}
