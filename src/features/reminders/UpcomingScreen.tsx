import { useMemo } from 'react';
import { openLoan } from '@/features/navigation/loanRoute';
import { planReminders } from '@/shared/domain/reminders';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords, useServices } from '@/shared/lib/state/context';
import { GroupedList } from '@/shared/ui/GroupedList';
import { Note, Stack } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/List';
import { Message } from '@/shared/ui/Message';
import { Page } from '@/shared/ui/Page';
import { describeReminder } from './describeReminder';
import { PermissionBanner } from './PermissionBanner';

export function UpcomingScreen() {
  const wording = useWording();
  const { t, format } = wording;
  const { clock, notifier } = useServices();
  const { loans, settings, euribor, notifications } = useRecords((records) => records);

  const { groups, count } = useMemo(() => {
    const scheduled = new Set(
      notifications.map(({ type, loanId, fireAt }) => [type, loanId, fireAt].join()),
    );
    const items = planReminders(loans, settings.reviewLeadDays, clock.now()).map((reminder) => {
      const key = [reminder.type, reminder.loan?.id, reminder.fireAt.toISOString()].join();
      return { key, reminder, isScheduled: scheduled.has(key) };
    });
    const days = new Map<string, typeof items>();
    for (const item of items)
      days.set(item.reminder.day, [...(days.get(item.reminder.day) ?? []), item]);
    return {
      count: items.length,
      groups: [...days].map(([day, ofDay]) => ({ title: format.dayInWords(day), items: ofDay })),
    };
  }, [loans, settings, notifications, clock, format]);

  if (count === 0) {
    return (
      <Page title={t('reminders.upcoming')}>
        <Message icon="bell" title={t('reminders.noneTitle')} body={t('reminders.noneBody')} />
      </Page>
    );
  }
  return (
    <Page title={t('reminders.upcoming')} scrolls={false}>
      <GroupedList
        groups={groups}
        keyOf={({ key }) => key}
        header={
          <Stack>
            <PermissionBanner />
            <Note>
              {t(count < notifier.capacity ? 'reminders.timing' : 'reminders.timingCapped')}
            </Note>
          </Stack>
        }
        renderRow={({ reminder, isScheduled }) => {
          const { title, body } = describeReminder(reminder, { euribor, neutral: false }, wording);
          return (
            <ListRow
              icon={isScheduled ? (reminder.type === 'review' ? 'review' : 'bell') : undefined}
              title={title}
              detail={body}
              badge={
                isScheduled ? undefined : { tone: 'neutral', label: t('reminders.notScheduled') }
              }
              onPress={() => reminder.loan && openLoan(reminder.loan.id)}
            />
          );
        }}
      />
    </Page>
  );
}
