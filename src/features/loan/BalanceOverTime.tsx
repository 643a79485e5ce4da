import { useMemo } from 'react';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { monthAt, type MonthNumber, parseDayParts } from '@/shared/domain/dates';
import { baseMonthOf } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { totalsByYear } from '@/shared/domain/years';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { type ChartBar, splitAt, valueAt } from '@/shared/ui/charts/scale';
import { TimeChart } from '@/shared/ui/charts/TimeChart';
import { balanceLine } from './balanceLine';

export function BalanceOverTime({ loan }: LoanProps) {
  const { t, format } = useWording();
  const thisMonth = parseDayParts(useToday()).month;
  const { rows, endDate } = scheduleOf(loan);
  const points = useMemo(() => balanceLine(loan), [loan]);
  const [past, future] = splitAt(points, thisMonth);
  const bars = useMemo(
    () =>
      totalsByYear(loan).map(({ year, principal, interest }): ChartBar => {
        const from = parseDayParts(`${year}-01-01`).month;
        const parts = [
          { value: Math.max(principal, 0), color: 'primary' },
          { value: Math.max(interest, 0), color: 'interestFill' },
        ] as const;
        return { from, to: from + 12, parts, faded: from > thisMonth };
      }),
    [loan, thisMonth],
  );

  const readOut = (month: MonthNumber) => {
    const row = rows[month - baseMonthOf(loan) - 1];
    const balance = t('chart.balanceIn', {
      month: format.month(monthAt(month).name),
      balance: format.money(valueAt(points, month) ?? 0),
    });
    if (!row) return balance;
    const split = { principal: format.money(row.principal), interest: format.money(row.interest) };
    return `${balance}\n${t('chart.split', split)}`;
  };

  return (
    <TimeChart
      title={t('chart.balanceTitle')}
      summary={t('chart.balanceSummary', {
        principal: format.money(loan.principal),
        end: format.monthInWords(endDate),
      })}
      legend={[
        { label: t('loan.principal'), color: 'primary' },
        { label: t('loan.interest'), color: 'interestFill' },
      ]}
      lines={[
        { points: past, color: 'primary', filled: true },
        { points: future, color: 'primary', dashed: true },
      ]}
      bars={bars}
      tickLabel={format.compact}
      readOut={readOut}
    />
  );
}
