import type { Day } from '@/shared/domain/dates';
import type { LoanSummary } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Badge } from '@/shared/ui/Badge';
import { Inline } from '@/shared/ui/layout';

export function StatusBadge({ summary, startDate }: { summary: LoanSummary; startDate: Day }) {
  const { t, format } = useWording();
  const { status, estimated } = summary;
  if (status === 'open' && !estimated) return null;
  return (
    <Inline>
      {status === 'paidOff' && <Badge tone="saving" label={t('loan.paidOff')} />}
      {status === 'open' && <Badge tone="attention" label={t('loan.estimated')} />}
      {status === 'notStarted' && (
        <Badge tone="neutral" label={t('loan.startsOn', { date: format.day(startDate) })} />
      )}
    </Inline>
  );
}
