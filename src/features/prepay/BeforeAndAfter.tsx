import { memo, useMemo } from 'react';
import { balanceLine } from '@/features/loan/balanceLine';
import { monthAt } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { LoanFacts } from '@/shared/domain/loan';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { valueAt } from '@/shared/ui/charts/scale';
import { TimeChart } from '@/shared/ui/charts/TimeChart';

export const BeforeAndAfter = memo(function BeforeAndAfter({
  loan,
  planned,
}: {
  loan: LoanFacts;
  planned: LoanFacts;
}) {
  const { t, format } = useWording();
  const before = useMemo(() => balanceLine(loan), [loan]);
  const after = balanceLine(planned);
  const endOf = (facts: LoanFacts) => format.monthInWords(scheduleOf(facts).endDate);
  return (
    <TimeChart
      title={t('loan.balance')}
      summary={t('chart.compareSummary', { before: endOf(loan), after: endOf(planned) })}
      legend={[
        { label: t('chart.before'), color: 'fieldBorder' },
        { label: t('chart.after'), color: 'primary' },
      ]}
      lines={[
        { points: after, color: 'primary', filled: true },
        { points: before, color: 'fieldBorder', dashed: true },
      ]}
      tickLabel={format.compact}
      readOut={(month) =>
        t('chart.compareIn', {
          month: format.month(monthAt(month).name),
          before: format.money(valueAt(before, month) ?? 0),
          after: format.money(valueAt(after, month) ?? 0),
        })
      }
    />
  );
});
