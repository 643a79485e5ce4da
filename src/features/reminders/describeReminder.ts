import { describeNextReview } from '@/features/reviews/describeReview';
import type { EuriborTable } from '@/shared/domain/euribor/table';
import type { Reminder } from '@/shared/domain/reminders';
import type { Wording } from '@/shared/lib/i18n/wording';

/** The system keeps this text unencrypted, so it never holds a balance. */
export function describeReminder(
  reminder: Reminder,
  { euribor, neutral }: { euribor: EuriborTable; neutral: boolean },
  wording: Wording,
): { title: string; body: string } {
  const { t, format } = wording;
  if (reminder.type === 'reopen')
    return { title: t('common.appName'), body: t('reminders.reopen') };
  if (neutral) return { title: t('common.appName'), body: t('reminders.neutral') };

  const title = reminder.loan.name;
  if (reminder.type === 'due') {
    const { payment, dueDate, estimated } = reminder.row;
    const values = { payment: format.money(payment), date: format.day(dueDate) };
    return { title, body: t(estimated ? 'reminders.dueEstimated' : 'reminders.due', values) };
  }
  const when = t('reminders.review', { date: format.day(reminder.line.date) });
  const outlook = describeNextReview(reminder.loan, reminder.line, euribor, wording);
  return { title, body: outlook ? `${when} ${outlook}` : when };
}
