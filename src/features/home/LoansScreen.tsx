import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { BackupPrompt } from '@/features/backup/BackupPrompt';
import { useRestore } from '@/features/backup/useRestore';
import { WhichFirstRow } from '@/features/prepay/WhichFirstScreen';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import type { Loan } from '@/shared/domain/loan';
import { balanceOn, totalsOf } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords, useStoreStatus, useToday } from '@/shared/lib/state/context';
import { Button, RoundButton } from '@/shared/ui/Button';
import { Columns, Stack } from '@/shared/ui/layout';
import { Message } from '@/shared/ui/Message';
import { Notice } from '@/shared/ui/Notice';
import { Page, useContentPadding } from '@/shared/ui/Page';
import { Stat } from '@/shared/ui/Stat';
import { radius, space, themedStyles } from '@/shared/ui/theme';
import { LoanTile } from './LoanTile';

const addLoan = () => router.navigate('/new');

function NoLoans() {
  const { t } = useWording();
  const restore = useRestore();
  return (
    <>
      {useStoreStatus() === 'keyLost' && (
        <Notice
          tone="attention"
          title={t('storage.keyLost.title')}
          body={t('storage.keyLost.body')}
        />
      )}
      <Message icon="wallet" title={t('home.emptyTitle')} body={t('home.emptyBody')}>
        <Button label={t('home.addFirst')} onPress={addLoan} />
        <Button label={t('restore.action')} variant="quiet" onPress={restore} />
      </Message>
    </>
  );
}

function TotalsCard({ loans }: { loans: Loan[] }) {
  const styles = useStyles();
  const { t, format } = useWording();
  const today = useToday();
  const totals = useMemo(() => totalsOf(loans, today), [loans, today]);
  const onHero = { color: 'onHero', labelColor: 'onHeroMuted' } as const;
  return (
    <Stack style={styles.totals}>
      <Stat
        {...onHero}
        variant="display"
        label={t(totals.estimated ? 'loan.outstandingEstimated' : 'loan.outstanding')}
        value={format.money(totals.outstanding)}
      />
      <Columns>
        <Stat
          {...onHero}
          variant="heading"
          label={t('home.thisMonth')}
          value={format.money(totals.dueThisMonth)}
        />
        <Stat
          {...onHero}
          variant="heading"
          label={t('loan.principalRepaid')}
          value={format.money(totals.principalRepaid)}
        />
      </Columns>
    </Stack>
  );
}

function LoanList({ loans }: { loans: Loan[] }) {
  const styles = useStyles();
  const today = useToday();
  const openFirst = useMemo(() => {
    const closed = new Set(loans.filter((loan) => balanceOn(loan, today) === 0));
    return [...loans.filter((loan) => !closed.has(loan)), ...closed];
  }, [loans, today]);

  return (
    <FlashList
      data={openFirst}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding(false)}
      renderItem={({ item }) => <LoanTile loan={item} />}
      ListHeaderComponent={
        <Stack>
          <TotalsCard loans={loans} />
          <PermissionBanner />
        </Stack>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          <WhichFirstRow />
          <BackupPrompt />
        </Stack>
      }
    />
  );
}

export function LoansScreen() {
  const { t } = useWording();
  const loans = useRecords((records) => records.loans);
  return (
    <Page
      kind="tab"
      title={t('home.title')}
      scrolls={loans.length === 0}
      action={<RoundButton filled icon="add" label={t('home.add')} onPress={addLoan} />}
    >
      {loans.length === 0 ? <NoLoans /> : <LoanList loans={loans} />}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.hero },
  footer: { paddingTop: space.md },
}));
