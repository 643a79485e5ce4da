import { instantOf } from '@/shared/domain/dates';
import type { Loan } from '@/shared/domain/loan';
import { putLoan, together } from '@/shared/lib/state/edits';
import { createRecordsStore } from '@/shared/lib/state/recordsStore';
import { createMemoryStorage } from '../../dev/stand-ins/memoryStorage';
import { createPhone, FIXED_KEY, type PhoneState } from '../../dev/stand-ins/phone';
import { createStandIns } from '../../dev/stand-ins/standIns';
import { TEST_REGION } from './wording';

export const TODAY = '2026-08-20';

/** Returns in-memory `Services`, plus the `phone` store that controls them. */
export function createTestDevice(phoneState: Partial<PhoneState> = {}) {
  const clockOffset = instantOf(TODAY).getTime() - Date.now();
  const phone = createPhone({ key: FIXED_KEY, clockOffset, ...phoneState });
  return {
    ...createStandIns(phone),
    phone,
    appVersion: '1.0.0',
    storage: createMemoryStorage(),
    region: () => TEST_REGION,
    files: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      pick: jest.fn().mockResolvedValue(null),
      clearTemporary: jest.fn().mockResolvedValue(undefined),
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Resolves after every queued write, including that of the schedule cache. */
export const flushStore = (store) => store.update((records) => records).catch(() => {});

/** Opens a new store on `device`, as an app launch does. */
export async function launchStore(device: TestDevice) {
  const store = createRecordsStore(device);
  await store.open();
  await flushStore(store);
  return store;
}

export async function seedStore(device: TestDevice, loans: Loan[], records = {}) {
  const store = await launchStore(device);
  await store.update(together(...loans.map(putLoan), (current) => ({ ...current, ...records })));
  await flushStore(store);
  return store;
}

export const getStatus = (store) => store.state.getState().status;

export const listLoanNames = (store) => store.records().loans.map(({ name }) => name);

export const createPickedFile = (text: string) => ({
  size: Buffer.byteLength(text),
  text: async () => text,
});

export function flipStoredBit({ storage }: TestDevice, key: string, byteIndex = 40) {
  const bytes = Buffer.from(storage.values.get(key), 'base64');
  bytes[(byteIndex + bytes.length) % bytes.length] ^= 1;
  storage.values.set(key, bytes.toString('base64'));
}
