import { useReminderSync } from '@/features/reminders/RemindersProvider';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore, useServices } from '@/shared/lib/state/context';
import { EMPTY_RECORDS } from '@/shared/lib/storage/records';
import { showToast } from '@/shared/ui/overlay/toast';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';

/** Asks, then removes records, caches, key, files and notifications. True once the records are gone. */
export function useEraseAll(): () => Promise<boolean> {
  const { t } = useWording();
  const { files } = useServices();
  const store = useRecordsStore();
  const reminders = useReminderSync();
  const confirm = useConfirm();

  return async () => {
    if (!(await confirm({ ...t('erase.question', { returnObjects: true }), danger: true })))
      return false;
    const steps = [
      ...(await Promise.allSettled([store.erase()])),
      ...(await Promise.allSettled([reminders.clear(), files.clearTemporary()])),
    ];
    if (steps.some(({ status }) => status === 'rejected')) showToast('error', t('erase.failed'));
    else showToast('success', t('erase.done'));
    return store.records() === EMPTY_RECORDS;
  };
}
