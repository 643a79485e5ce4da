import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { createStore } from 'zustand/vanilla';
import { createQueue, ignore } from '@/shared/lib/queue';
import type { Presence, Services } from '@/shared/lib/services/services';
import type { RecordsStore } from '@/shared/lib/state/recordsStore';
import { editLock, hashPasscode } from './passcode';

const AWAY_SECONDS = 60;
const WAIT_SECONDS = 30;
const FREE_TRIES = 5;

export type Attempt = 'right' | 'wrong' | 'mustWait' | 'notRecorded';

/** When the app is locked, and what opens it. It starts locked if the lock is on. */
export function createAppLock(
  { clock, presence }: Pick<Services, 'clock' | 'presence'>,
  store: RecordsStore,
) {
  const launchedLocked = store.records().lock !== null;
  const state = createStore(() => ({
    locked: launchedLocked,
    everOpened: !launchedLocked,
    /** The number of times that all data was erased from the lock screen. */
    resetCount: 0,
    presence: presence.current(),
  }));
  const enqueue = createQueue();
  let leftAt: { now: number; monotonic: number } | undefined;
  // On the monotonic clock, and from the start after each launch, so that nothing shortens it.
  let waitStart = clock.monotonic();

  function wasAwayTooLong(): boolean {
    if (!leftAt) return false;
    return (
      clock.now() < leftAt.now ||
      differenceInSeconds(clock.now(), leftAt.now) >= AWAY_SECONDS ||
      differenceInSeconds(clock.monotonic(), leftAt.monotonic) >= AWAY_SECONDS
    );
  }

  function onPresence(next: Presence): void {
    const locked = state.getState().locked || (store.records().lock !== null && wasAwayTooLong());
    // Face ID makes iOS inactive, so only the background counts as being away.
    if (next === 'background') leftAt ??= { now: clock.now(), monotonic: clock.monotonic() };
    if (next === 'active') leftAt = undefined;
    state.setState({ locked, presence: next });
  }

  function secondsToWait(): number {
    if ((store.records().lock?.failedTries ?? 0) < FREE_TRIES) return 0;
    const end = addSeconds(waitStart, WAIT_SECONDS);
    return Math.max(0, differenceInSeconds(end, clock.monotonic(), { roundingMethod: 'ceil' }));
  }

  async function check(passcode: string): Promise<Attempt> {
    const { lock } = store.records();
    if (!lock) return 'right';
    if (secondsToWait() > 0) return 'mustWait';
    try {
      // Counted first, so that killing the app in mid-check buys no free try.
      waitStart = clock.monotonic();
      await store.update(editLock({ failedTries: lock.failedTries + 1 }));
    } catch {
      return 'notRecorded';
    }
    if ((await hashPasscode(passcode, lock.salt)) !== lock.passcodeHash) return 'wrong';
    await forgetTries();
    return 'right';
  }

  async function forgetTries(): Promise<void> {
    if (store.records().lock?.failedTries)
      await store.update(editLock({ failedTries: 0 })).catch(ignore);
  }

  return {
    state,
    launchedLocked,
    secondsToWait,
    check: (passcode: string) => enqueue(() => check(passcode)),
    watch() {
      onPresence(presence.current());
      return presence.subscribe(onPresence);
    },
    open(): void {
      state.setState({ locked: false, everOpened: true });
      void forgetTries();
    },
    /** Unlocks without authentication, so the hidden screens and their state are discarded. */
    resetSession(): void {
      state.setState(({ resetCount }) => ({
        locked: false,
        everOpened: true,
        resetCount: resetCount + 1,
      }));
    },
  };
}

export type AppLock = ReturnType<typeof createAppLock>;
