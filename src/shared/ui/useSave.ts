import { useRef, useState } from 'react';
import { LIMITS } from '@/shared/domain/limits';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore } from '@/shared/lib/state/context';
import type { Edit } from '@/shared/lib/state/edits';
import { saveProblemOf } from '@/shared/lib/storage/saveError';
import { showToast } from './overlay/toast';

/** Saves an edit, and says so only once it is saved, or says why not. True on success. */
export function useSave(method: 'update' | 'overwrite' = 'update') {
  const store = useRecordsStore();
  const { t } = useWording();

  return async (edit: Edit, doneMessage?: string): Promise<boolean> => {
    try {
      await store[method](edit);
    } catch (error) {
      showToast('error', t(`storage.saveFailed.${saveProblemOf(error)}`, { most: LIMITS.loans }));
      return false;
    }
    if (doneMessage) showToast('success', doneMessage);
    return true;
  };
}

/** Runs one job at a time, so that a second tap does nothing twice. */
export function useBusy() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (job: () => unknown): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await job();
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [busy, run] as const;
}
