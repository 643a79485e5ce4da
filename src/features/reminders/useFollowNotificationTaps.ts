import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLockState } from '@/features/lock/lockContext';
import { openLoan } from '@/features/navigation/loanRoute';
import { useRecordsStore } from '@/shared/lib/state/context';
import { useReminderSync } from './RemindersProvider';

/** Follows a tap once, after unlocking, if its loan still exists. */
export function useFollowNotificationTaps(): void {
  const sync = useReminderSync();
  const store = useRecordsStore();
  const tapped = useStore(sync.state, (state) => state.tapped);
  const { locked } = useLockState();

  useEffect(() => {
    if (!tapped || locked) return;
    sync.state.setState({ tapped: undefined });
    const loan = store.records().loans.find(({ id }) => id === tapped.loanId);
    if (!loan) return;
    if (tapped.type === 'review') openLoan(loan.id, 'reviews', { date: tapped.date ?? '' });
    else openLoan(loan.id);
  }, [sync, store, tapped, locked]);
}
