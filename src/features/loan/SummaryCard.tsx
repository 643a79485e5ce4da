import { View } from 'react-native';
import type { Loan } from '@/shared/domain/loan';
import type { LoanSummary } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { ArcGauge } from '@/shared/ui/charts/progress';
import { Card, Columns, Inline, Note, Stack, useNarrowerThan } from '@/shared/ui/layout';
import { Stat } from '@/shared/ui/Stat';
import { common } from '@/shared/ui/theme';
import { StatusBadge } from './StatusBadge';

export function SummaryCard({ loan, summary }: { loan: Loan; summary: LoanSummary }) {
  const { t, format } = useWording();
  const { next, percentRepaid } = summary;
  // With large text, the balance needs the card's full width.
  const isStacked = useNarrowerThan(280);
  const Header = isStacked ? Stack : Inline;
  return (
    <Card>
      <Header gap="sm">
        <View style={!isStacked && common.fill}>
          <Stat
            variant="display"
            color="primary"
            label={t('loan.outstanding')}
            value={format.money(summary.outstanding)}
          />
          <Note>{t('loan.ofPrincipal', { amount: format.money(loan.principal) })}</Note>
        </View>
        <ArcGauge
          percent={percentRepaid}
          figure={format.percent(percentRepaid)}
          label={t('loan.repaid')}
        />
      </Header>
      <StatusBadge summary={summary} startDate={loan.startDate} />
      <Columns>
        {next ? (
          <Stat
            variant="heading"
            label={t('loan.currentPayment')}
            value={format.money(next.payment)}
          />
        ) : (
          <Stat
            variant="heading"
            label={t('loan.installmentsPaid')}
            value={String(summary.installmentsPaid)}
          />
        )}
        <Stat
          variant="heading"
          label={t(next ? 'loan.ends' : 'loan.ended')}
          value={format.day(summary.endDate)}
        />
      </Columns>
      <Columns>
        <Stat
          variant="heading"
          label={t('loan.principalRepaid')}
          value={format.money(summary.principalRepaid)}
        />
        <Stat
          variant="heading"
          label={t('loan.interestPaid')}
          value={format.money(summary.interestPaid)}
        />
      </Columns>
    </Card>
  );
}
