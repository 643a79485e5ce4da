import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { daysBetween, countCalendarMonths } from '@/shared/domain/dates';
import type { ReviewLine } from '@/shared/domain/engine/schedule';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { hasFetchedReviews } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { GroupedList } from '@/shared/ui/GroupedList';
import { Note } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/List';
import { Message } from '@/shared/ui/Message';
import { Page } from '@/shared/ui/Page';
import { reviewFormula } from './describeReview';
import { OverdueNotice } from './reviewNotices';
import { ReviewSheet } from './ReviewSheet';
import { useEuriborFetch } from './useEuriborFetch';

const TONES = {
  pending: 'attention',
  provisional: 'attention',
  applied: 'saving',
  skipped: 'neutral',
} as const;

function ReviewRow({ loan, line, onPress }: LoanProps & { line: ReviewLine; onPress: () => void }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const days = daysBetween(today, line.date);
  const timing = () =>
    days <= 0
      ? t('reviews.needs', { month: format.monthInWords(line.indexMonth) })
      : days <= 90
        ? t('reviews.inDays', { count: days })
        : t('reviews.inMonths', { count: countCalendarMonths(today, line.date) });
  const kept = t('reviews.kept', { rate: format.rate(line.rate) });

  return (
    <ListRow
      title={format.day(line.date)}
      detail={line.status === 'pending' ? timing() : (reviewFormula(loan, line, wording) ?? kept)}
      value={line.status === 'pending' ? undefined : format.money(line.payment)}
      badge={{ tone: TONES[line.status], label: t(`reviews.status.${line.status}`) }}
      onPress={onPress}
    />
  );
}

export function ReviewsScreen({ loan }: LoanProps) {
  const { t } = useWording();
  const today = useToday();
  const { credit } = useEuriborFetch();
  const [openDate, setOpenDate] = useState(useLocalSearchParams<{ date?: string }>().date);
  const { reviews } = scheduleOf(loan);
  const opened = reviews.find(({ date }) => date === openDate);

  if (reviews.length === 0) {
    return (
      <Page title={t('reviews.title')}>
        <Message icon="percent" title={t('reviews.noneTitle')} body={t('reviews.noneBody')} />
      </Page>
    );
  }

  const ahead = reviews.filter(({ date }) => date > today);
  const shownFirst = ahead.findLastIndex(({ status }) => status !== 'pending') + 2;
  return (
    <Page title={t('reviews.title')} scrolls={false}>
      <GroupedList
        header={<OverdueNotice loan={loan} />}
        groups={[
          { title: t('reviews.upcoming'), items: ahead.slice(0, shownFirst) },
          {
            title: t('reviews.past'),
            items: reviews.filter(({ date }) => date <= today).reverse(),
          },
          { title: t('reviews.later'), items: ahead.slice(shownFirst) },
        ]}
        keyOf={({ date }) => date}
        renderRow={(line) => (
          <ReviewRow loan={loan} line={line} onPress={() => setOpenDate(line.date)} />
        )}
        footer={hasFetchedReviews(loan) ? <Note>{credit}</Note> : undefined}
      />
      {opened && <ReviewSheet loan={loan} line={opened} onClose={() => setOpenDate(undefined)} />}
    </Page>
  );
}
