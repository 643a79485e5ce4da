import { useMemo } from 'react';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { aprcOf, totalCostOf } from '@/shared/domain/cost';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { savedSoFar } from '@/shared/domain/prepay/savedSoFar';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Card, Columns, Note } from '@/shared/ui/layout';
import { Divider } from '@/shared/ui/List';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';

export function CostCard({ loan }: LoanProps) {
  const { t, format } = useWording();
  const { rows, prepayments } = scheduleOf(loan);
  const { aprc, saved } = useMemo(() => ({ aprc: aprcOf(loan), saved: savedSoFar(loan) }), [loan]);
  const last = rows.at(-1);
  const saving = { variant: 'heading', color: 'saving' } as const;
  return (
    <Card>
      {prepayments.length > 0 && (
        <>
          <Columns>
            <Stat
              {...saving}
              label={t('loan.interestSavedSoFar')}
              value={format.money(saved.interest)}
            />
            <Stat {...saving} label={t('loan.monthsSavedSoFar')} value={String(saved.months)} />
          </Columns>
          <Divider />
        </>
      )}
      <Columns>
        <Stat
          variant="heading"
          label={t('loan.totalCost')}
          value={format.money(totalCostOf(loan))}
        />
        <Stat
          variant="heading"
          label={t('loan.aprc')}
          value={aprc === undefined ? NO_VALUE : format.rate(aprc)}
        />
      </Columns>
      <Note>
        {t('loan.costNote')}
        {last?.estimated && ` ${t('loan.assumes', { rate: format.rate(last.rate) })}`}
      </Note>
    </Card>
  );
}
