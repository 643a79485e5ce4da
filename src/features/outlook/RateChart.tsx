import {
  type Month,
  monthAt,
  type MonthNumber,
  monthOf,
  parseDayParts,
} from '@/shared/domain/dates';
import { baseMonthOf } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { LoanFacts } from '@/shared/domain/loan';
import { ONE_PERCENT, type Rate } from '@/shared/domain/money';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { type Point, splitAt, valueAt } from '@/shared/ui/charts/scale';
import { TimeChart } from '@/shared/ui/charts/TimeChart';
import { NO_VALUE } from '@/shared/ui/Stat';

const MONTHS_EITHER_SIDE = 36;

export function RateChart({ loan, averages }: { loan: LoanFacts; averages: Record<Month, Rate> }) {
  const { t, format } = useWording();
  const thisMonth = parseDayParts(useToday()).month;
  const base = baseMonthOf(loan);
  const own = scheduleOf(loan)
    .rows.map((row): Point => [base + row.n, row.rate])
    .filter(([month]) => month <= Math.max(thisMonth, base) + MONTHS_EITHER_SIDE);
  const since = Math.min(
    parseDayParts(monthOf(loan.startDate)).month,
    thisMonth - MONTHS_EITHER_SIDE,
  );
  const index = Object.entries(averages)
    .map(([month, value]): Point => [parseDayParts(month).month, value])
    .filter(([month]) => month >= since)
    .sort(([a], [b]) => a - b);
  const [past, future] = splitAt(own, thisMonth);
  const rates = own.map(([, rate]) => rate);
  const rateIn = (points: Point[], month: MonthNumber) => {
    const rate = valueAt(points, month);
    return rate === undefined ? NO_VALUE : format.rate(rate);
  };

  return (
    <TimeChart
      title={t('chart.rateTitle')}
      summary={t('chart.rateSummary', {
        lowest: format.rate(Math.min(...rates)),
        highest: format.rate(Math.max(...rates)),
      })}
      legend={[
        { label: t('chart.yourRate'), color: 'primary' },
        { label: t('reviews.source.index'), color: 'interestFill' },
      ]}
      lines={[
        { points: index, color: 'interestFill' },
        { points: past, color: 'primary' },
        { points: future, color: 'primary', dashed: true },
      ]}
      tickLabel={(rate) => format.percent(rate / ONE_PERCENT)}
      readOut={(month) =>
        t('chart.ratesIn', {
          month: format.month(monthAt(month).name),
          rate: rateIn(own, month),
          index: rateIn(index, month),
        })
      }
    />
  );
}
