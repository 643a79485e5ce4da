import { useState } from 'react';
import { type LoanProps, openLoan } from '@/features/navigation/loanRoute';
import { LoanReminders, RemindersOffer } from '@/features/reminders/LoanReminders';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { ReviewNotice } from '@/features/reviews/reviewNotices';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { openReviews } from '@/shared/domain/euribor/outlook';
import { summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { removeLoan } from '@/shared/lib/state/edits';
import { type Action, RoundButton } from '@/shared/ui/Button';
import { Glyph, type GlyphName } from '@/shared/ui/Glyph';
import { Columns } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { goHome, Page } from '@/shared/ui/Page';
import { Tap } from '@/shared/ui/Tap';
import { Text } from '@/shared/ui/Text';
import { radius, space, themedStyles } from '@/shared/ui/theme';
import { useSave } from '@/shared/ui/useSave';
import { BalanceOverTime } from './BalanceOverTime';
import { CostCard } from './CostCard';
import { SummaryCard } from './SummaryCard';

function Shortcut({ icon, label, onPress }: Action & { icon: GlyphName }) {
  return (
    <Tap onPress={onPress} style={useStyles().shortcut}>
      <Glyph name={icon} />
      <Text variant="label" color="primary" align="center">
        {label}
      </Text>
    </Tap>
  );
}

export function LoanScreen({ loan }: LoanProps) {
  const { t } = useWording();
  const today = useToday();
  const confirm = useConfirm();
  const save = useSave();
  // The banner shows beside whichever control turned the reminders on.
  const [tookOffer, setTookOffer] = useState(false);
  const summary = summarize(loan, today);
  const { rows, reviews } = scheduleOf(loan);
  const open = (page: Parameters<typeof openLoan>[1]) => () => openLoan(loan.id, page);

  const remove = async () => {
    if (!(await confirm({ ...t('loan.deleteQuestion', { returnObjects: true }), danger: true })))
      return;
    goHome();
    await save(removeLoan(loan.id), t('loan.deleted'));
  };

  return (
    <Page
      title={loan.name}
      action={<RoundButton icon="edit" label={t('form.editTitle')} onPress={open('edit')} />}
    >
      <SummaryCard loan={loan} summary={summary} />
      <ReviewNotice loan={loan} />
      <Columns gap="sm">
        <Shortcut icon="table" label={t('schedule.title')} onPress={open('schedule')} />
        {reviews.length > 0 && (
          <Shortcut icon="percent" label={t('reviews.title')} onPress={open('reviews')} />
        )}
        {summary.next && (
          <Shortcut icon="savings" label={t('simulate.title')} onPress={open('simulate')} />
        )}
      </Columns>
      {summary.next && <RemindersOffer loan={loan} onTaken={() => setTookOffer(true)} />}
      {tookOffer && <PermissionBanner />}
      <BalanceOverTime loan={loan} />
      <ListCard>
        {openReviews(loan, today).length > 0 && (
          <ListRow icon="trend" title={t('outlook.title')} onPress={open('outlook')} />
        )}
        {rows.length > 0 && (
          <ListRow icon="receipt" title={t('check.title')} onPress={open('check')} />
        )}
        <ListRow icon="history" title={t('history.title')} onPress={open('history')} />
      </ListCard>
      <CostCard loan={loan} />
      {summary.next && <LoanReminders loan={loan} withBanner={!tookOffer} />}
      <ListCard>
        <ListRow icon="remove" danger title={t('loan.delete')} onPress={remove} />
      </ListCard>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.tint,
  },
}));
