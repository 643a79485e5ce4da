import { useStore } from 'zustand';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { ignore } from '@/shared/lib/queue';
import { useRecords, useServices } from '@/shared/lib/state/context';
import { Notice } from '@/shared/ui/Notice';
import { useReminderSync } from './RemindersProvider';

/** Shows while reminders are on but the system will not deliver them. */
export function PermissionBanner() {
  const { t } = useWording();
  const { notifier } = useServices();
  const sync = useReminderSync();
  const permission = useStore(sync.state, (state) => state.permission);
  const wanted = useRecords(({ loans }) => loans.some((loan) => loan.remindersOn));
  if (!wanted || !permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? {
          label: t('reminders.openSettings'),
          onPress: () => notifier.openSystemSettings().catch(ignore),
        }
      : { label: t('reminders.allow'), onPress: sync.requestPermission };
  return (
    <Notice
      tone="attention"
      icon="bellOff"
      title={t('reminders.deniedTitle')}
      body={t('reminders.deniedBody')}
      actions={[action]}
    />
  );
}
