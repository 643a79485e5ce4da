import { createStore } from 'zustand/vanilla';
import { fitToCapacity, planReminders, type Reminder } from '@/shared/domain/reminders';
import type { Wording } from '@/shared/lib/i18n/wording';
import { isJsonEqual } from '@/shared/lib/isJsonEqual';
import { createQueue, ignore, nextTurn } from '@/shared/lib/queue';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationTarget,
} from '@/shared/lib/services/notifier';
import type { Services } from '@/shared/lib/services/services';
import { isUsable, type RecordsStore } from '@/shared/lib/state/recordsStore';
import type { Records } from '@/shared/lib/storage/records';
import { describeReminder } from './describeReminder';

type Scheduled = Records['notifications'][number];

function requestFor(
  reminder: Reminder,
  { euribor, settings }: Records,
  wording: Wording,
): NotificationRequest {
  const { type, fireAt, loan } = reminder;
  return {
    type,
    fireAt,
    loanId: loan?.id ?? null,
    date:
      type === 'due' ? reminder.row.dueDate : type === 'review' ? reminder.line.date : undefined,
    ...describeReminder(reminder, { euribor, neutral: settings.neutralWording }, wording),
  };
}

/** Keeps the system's notifications in step with the records, one rebuild at a time. */
export function createReminderSync(
  { notifier, clock }: Pick<Services, 'notifier' | 'clock'>,
  store: RecordsStore,
) {
  const state = createStore<{ permission?: NotificationPermission; tapped?: NotificationTarget }>(
    () => ({}),
  );
  const enqueue = createQueue();
  /** What this launch has scheduled, by content. Unset while the system's list is in doubt. */
  let held: Map<string, Scheduled> | undefined;
  let knownLoans: string[] = [];
  let latestRequest = 0;

  async function schedule(requests: NotificationRequest[]): Promise<Scheduled[]> {
    const wanted = new Map(requests.map((request) => [JSON.stringify(request), request]));
    if (!held) await notifier.cancelAllPending();
    const current = held ?? new Map<string, Scheduled>();
    held = current;

    for (const [key, { platformId }] of current) {
      if (wanted.has(key)) continue;
      current.delete(key);
      await notifier.cancel(platformId).catch(() => (held = undefined));
    }
    for (const [key, request] of wanted) {
      if (current.has(key)) continue;
      const { loanId, type, fireAt } = request;
      const platformId = await notifier.schedule(request).catch(ignore);
      if (platformId) current.set(key, { platformId, loanId, type, fireAt: fireAt.toISOString() });
    }
    return [...wanted.keys()].flatMap((key) => current.get(key) ?? []);
  }

  async function rebuild(wording: Wording): Promise<void> {
    const permission = await notifier.permission();
    state.setState({ permission });
    // Data that did not open is not an empty list of loans.
    const { status, records } = store.state.getState();
    if (!isUsable(status)) return;

    const ids = records.loans.map(({ id }) => id);
    for (const id of knownLoans) {
      if (!ids.includes(id)) await notifier.cancelAllForLoan(id).catch(ignore);
    }
    knownLoans = ids;

    const loans = permission === 'granted' ? records.loans : [];
    const plan = planReminders(loans, records.settings.reviewLeadDays, clock.now());
    const scheduled = await schedule(
      fitToCapacity(plan, notifier.capacity).map((reminder) =>
        requestFor(reminder, records, wording),
      ),
    );
    await store.update((latest) => {
      const unchanged = isJsonEqual(latest.notifications, scheduled);
      return unchanged || latest.loans !== records.loans
        ? latest
        : { ...latest, notifications: scheduled };
    });
  }

  return {
    state,
    /** Of several requests in a row, only the last is carried out. */
    rebuild(wording: Wording): Promise<void> {
      const request = ++latestRequest;
      return enqueue(async () => {
        await nextTurn();
        if (request === latestRequest) await rebuild(wording);
      }).catch(ignore);
    },
    async requestPermission() {
      const permission = (await notifier.requestPermission().catch(ignore)) ?? 'denied';
      state.setState({ permission });
      return permission;
    },
    clear: () =>
      enqueue(async () => {
        held = undefined;
        await notifier.cancelAllPending();
        await notifier.dismissAllDelivered();
      }),
  };
}

export type ReminderSync = ReturnType<typeof createReminderSync>;
