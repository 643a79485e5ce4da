import { useDeferredValue, useMemo } from 'react';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { aprcOf, totalCostOf } from '@/shared/domain/cost';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { Loan } from '@/shared/domain/loan';
import { savedSoFar } from '@/shared/domain/prepay/savedSoFar';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Card, Columns, Note } from '@/shared/ui/layout';
import { Divider } from '@/shared/ui/List';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';

function PrepaymentSavings({ loan }: LoanProps) {
  const { t, format } = useWording();
  // savedSoFar builds two schedules per prepayment, so it runs after the first paint.
  const deferredLoan = useDeferredValue<Loan | null>(loan, null);
  const savings = useMemo(() => deferredLoan && savedSoFar(deferredLoan), [deferredLoan]);
  return (
    <Columns>
      <Stat
        variant="heading"
        color="saving"
        label={t('loan.interestSavedSoFar')}
        value={savings ? format.money(savings.interest) : NO_VALUE}
      />
      <Stat
        variant="heading"
        color="saving"
        label={t('loan.monthsSavedSoFar')}
        value={savings ? String(savings.months) : NO_VALUE}
      />
    </Columns>
  );
}

export function CostCard({ loan }: LoanProps) {
  const { t, format } = useWording();
  const { rows, prepayments } = scheduleOf(loan);
  const aprc = useMemo(() => aprcOf(loan), [loan]);
  const lastRow = rows.at(-1);

  return (
    <Card>
      {prepayments.length > 0 && (
        <>
          <PrepaymentSavings loan={loan} />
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
        {lastRow?.estimated && ` ${t('loan.assumes', { rate: format.rate(lastRow.rate) })}`}
      </Note>
    </Card>
  );
}
