import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { LIMITS } from '@/shared/domain/limits';
import { createQueue, ignore, nextTurn } from '../queue';
import type { Services } from '../services/services';
import { EMPTY_RECORDS, type Records, recordsSchema } from '../storage/records';
import { SaveError } from '../storage/saveError';
import { createScheduleCache } from '../storage/scheduleCache';
import { createVault, type Opening } from '../storage/vault';
import type { Edit } from './edits';

export type StoreStatus = 'loading' | Opening['outcome'];

export const isUsable = (status: StoreStatus) => status === 'opened' || status === 'keyLost';

/** Whatever is saved must open again, so it passes the same schema first. */
function check(next: Records, previous: Records): void {
  if (next.loans.length > LIMITS.loans) throw new SaveError('tooManyLoans');
  const loans = next.loans.filter((loan) => !previous.loans.includes(loan));
  const euribor = next.euribor === previous.euribor ? {} : next.euribor;
  const distinct = new Set(next.loans.map(({ id }) => id)).size === next.loans.length;
  if (!distinct || !recordsSchema.safeParse({ ...next, loans, euribor }).success) {
    throw new SaveError('invalid');
  }
}

/** The user's records. What it shows has always been saved first. */
export function createRecordsStore({
  storage,
  keystore,
  clock,
  appVersion,
}: Pick<Services, 'storage' | 'keystore' | 'clock' | 'appVersion'>) {
  const state = createStore<{ status: StoreStatus; records: Records }>(() => ({
    status: 'loading',
    records: EMPTY_RECORDS,
  }));
  const vault = createVault(storage, keystore);
  const schedules = createScheduleCache(storage, appVersion);
  const enqueue = createQueue();

  function cacheSchedulesSoon({ loansStamp }: Records): void {
    enqueue(async () => {
      await nextTurn();
      const { records } = state.getState();
      if (records.loansStamp === loansStamp) await schedules.store(records, vault.key());
    }).catch(ignore);
  }

  async function open(): Promise<void> {
    const opening = await vault.open();
    const records = 'records' in opening ? opening.records : EMPTY_RECORDS;
    if (opening.outcome === 'opened' && records.loans.length > 0) {
      const cached = await schedules.load(records, vault.key()).catch(ignore);
      if (!cached) cacheSchedulesSoon(records);
    }
    state.setState({ status: opening.outcome, records });
  }

  async function write(edit: Edit, overUnreadable: boolean): Promise<void> {
    const { status, records: previous } = state.getState();
    if (!isUsable(status) && !overUnreadable) throw new SaveError('writeFailed');
    const edited = edit(previous, new Date(clock.now()).toISOString());
    if (edited === previous && !overUnreadable) return;

    const loansChanged = edited.loans !== previous.loans;
    const restamp = loansChanged && edited.loansStamp === previous.loansStamp;
    const records = restamp ? { ...edited, loansStamp: randomUUID() } : edited;
    check(records, previous);
    await vault.save(records);
    if (loansChanged || status !== 'opened') {
      await schedules.clear().catch(ignore);
      cacheSchedulesSoon(records);
    }
    state.setState({ status: 'opened', records });
  }

  async function erase(): Promise<void> {
    await schedules.clear();
    await vault.clearSlots();
    state.setState({ status: 'opened', records: EMPTY_RECORDS });
    await vault.removeKey();
  }

  return {
    state,
    records: () => state.getState().records,
    open: () => enqueue(open),
    /** Resolves once the edit is saved. If it rejects, nothing has changed. */
    update: (edit: Edit) => enqueue(() => write(edit, false)),
    /** Like `update`, but also over data that did not open. Only with the user's consent. */
    overwrite: (edit: Edit) => enqueue(() => write(edit, true)),
    erase: () => enqueue(erase),
  };
}

export type RecordsStore = ReturnType<typeof createRecordsStore>;
