import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { z } from 'zod';
import { openLoan } from '@/features/navigation/loanRoute';
import { rankLoans } from '@/shared/domain/prepay/ranking';
import { summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords, useToday } from '@/shared/lib/state/context';
import { AmountField } from '@/shared/ui/form/AmountField';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { GroupedList } from '@/shared/ui/GroupedList';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Message } from '@/shared/ui/Message';
import { Page } from '@/shared/ui/Page';

function useHasChoice(): boolean {
  const today = useToday();
  const loans = useRecords((records) => records.loans);
  return useMemo(
    () => loans.filter((loan) => summarize(loan, today).status === 'open').length >= 2,
    [loans, today],
  );
}

export function WhichFirstRow() {
  const { t } = useWording();
  if (!useHasChoice()) return null;
  return (
    <ListCard>
      <ListRow
        icon="ranking"
        title={t('whichFirst.title')}
        detail={t('whichFirst.detail')}
        onPress={() => router.navigate('/which-first')}
      />
    </ListCard>
  );
}

export function WhichFirstScreen() {
  const { t, format } = useWording();
  const today = useToday();
  const loans = useRecords((records) => records.loans);
  const { control, parsed } = useSchemaForm(
    { amount: '' },
    (rules) => z.object({ amount: rules.amount() }),
    'all',
  );
  const amount = useDeferredValue(parsed?.amount);
  const ranked = useMemo(
    () => (amount ? rankLoans(loans, amount, today) : []),
    [loans, amount, today],
  );

  if (!useHasChoice()) {
    return (
      <Page title={t('whichFirst.title')}>
        <Message icon="ranking" title={t('whichFirst.noneTitle')} body={t('whichFirst.noneBody')} />
      </Page>
    );
  }
  return (
    <Page title={t('whichFirst.title')} scrolls={false}>
      <GroupedList
        header={
          <AmountField
            control={control}
            name="amount"
            label={t('whichFirst.amount')}
            hint={t('whichFirst.hint')}
          />
        }
        groups={[{ title: t('simulate.netSaving'), items: ranked }]}
        keyOf={({ loan }) => loan.id}
        renderRow={({ loan, rate, figures, netSaving }) => (
          <ListRow
            title={loan.name}
            detail={[
              `${t('loan.rate')} ${format.rate(rate)}`,
              figures.newPayment === 0
                ? t('whichFirst.closes', { amount: format.money(figures.totalPrepaid) })
                : t('whichFirst.sooner', { count: figures.monthsSaved }),
            ].join('\n')}
            value={format.money(netSaving)}
            badge={
              loan === ranked[0]?.loan && netSaving > 0
                ? { tone: 'saving', label: t('whichFirst.best') }
                : undefined
            }
            onPress={() => openLoan(loan.id, 'simulate')}
          />
        )}
      />
    </Page>
  );
}
