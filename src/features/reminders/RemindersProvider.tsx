import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import {
  requiredContext,
  useEuribor,
  useRecords,
  useRecordsStore,
  useServices,
  useSettings,
  useStoreStatus,
} from '@/shared/lib/state/context';
import { createReminderSync, type ReminderSync } from './reminderSync';

const [SyncContext, useReminderSync] = requiredContext<ReminderSync>('Reminders');
export { useReminderSync };

/** Rebuilds the notifications on launch, on resume and after every edit. */
export function RemindersProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const store = useRecordsStore();
  const [sync] = useState(() => createReminderSync(services, store));
  const wording = useWording();
  const status = useStoreStatus();
  const loans = useRecords((records) => records.loans);
  const settings = useSettings();
  const euribor = useEuribor();
  const granted = useStore(sync.state, ({ permission }) => permission === 'granted');

  useEffect(() => {
    void sync.rebuild(wording);
    return services.presence.subscribe((presence) => {
      if (presence === 'active') void sync.rebuild(wording);
    });
  }, [services, sync, wording, status, loans, settings, euribor, granted]);

  useEffect(
    () => services.notifier.onTap((tapped) => sync.state.setState({ tapped })),
    [services, sync],
  );

  return <SyncContext value={sync}>{children}</SyncContext>;
}
