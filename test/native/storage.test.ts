import { plusDays } from '@/shared/domain/dates';
import { buildSchedule } from '@/shared/domain/engine/buildSchedule';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { putLoan, removeLoan } from '@/shared/lib/state/edits';
import { SCHEDULE_CACHE } from '@/shared/lib/storage/scheduleCache';
import { SLOTS } from '@/shared/lib/storage/vault';
import { decryptText, encryptText } from '../../dev/nodeCrypto';
import { makeLoan, manyLoans, sampleLoans } from '../../dev/samples/loans';
import { FIXED_KEY } from '../../dev/stand-ins/phone';
import {
  createTestDevice,
  flipStoredBit,
  flushStore,
  getStatus,
  launchStore,
  listLoanNames,
  seedStore,
  TODAY,
} from '../support/testDevice';

const [FIRST_SLOT, SECOND_SLOT] = SLOTS;
const LOAN = makeLoan({ name: 'Ático 🏠 Lavapiés', principal: 12_345_678 });

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  store = await seedStore(device, [LOAN]);
});

afterEach(() => flushStore(store));

describe('encryption', () => {
  test('a relaunch reads the saved records', async () => {
    const expected = (await seedStore(device, sampleLoans(TODAY))).records();
    expect((await launchStore(device)).records()).toEqual(expected);
  });

  test.each([...SLOTS, SCHEDULE_CACHE])('%s contains no name or amount', (key) => {
    const stored = device.storage.values.get(key);
    const decoded = Buffer.from(stored, 'base64').toString('latin1');
    expect(stored + decoded).not.toMatch(/Lavapi|12345678|123456\.78|principal|totalInterest/);
  });

  test('each save uses a new nonce', async () => {
    const readNonce = () => device.storage.values.get(FIRST_SLOT).slice(0, 16);
    const previousNonce = readNonce();
    await store.update(putLoan(LOAN));
    expect(readNonce()).not.toBe(previousNonce);
  });

  test.each(SLOTS)('a deleted loan is removed from %s', async (slot) => {
    await store.update(removeLoan(LOAN.id));
    const plaintext = decryptText(device.storage.values.get(slot), FIXED_KEY, 'quitanza/records');
    expect(JSON.parse(plaintext).records.loans).toEqual([]);
  });

  test('an empty document exceeds the 1,024 characters that iOS stores inline', async () => {
    await store.update(removeLoan(LOAN.id));
    expect(device.storage.values.get(FIRST_SLOT).length).toBeGreaterThan(1024);
  });
});

describe('corrupt data', () => {
  test.each([
    ['nonce', 0],
    ['ciphertext', 100],
    ['padding', -20],
    ['tag', -1],
  ])('a flipped bit in the %s is detected', async (_, byteIndex) => {
    for (const slot of SLOTS) flipStoredBit(device, slot, byteIndex);
    expect(getStatus(await launchStore(device))).toBe('damaged');
  });

  test.each([
    [FIRST_SLOT, 'mayBeOlder'],
    [SECOND_SLOT, 'opened'],
  ])('with %s corrupt, the other slot opens as %s', async (slot, expectedStatus) => {
    flipStoredBit(device, slot);
    const relaunched = await launchStore(device);
    expect([getStatus(relaunched), listLoanNames(relaunched)]).toEqual([
      expectedStatus,
      [LOAN.name],
    ]);
  });

  test('update does not overwrite it', async () => {
    for (const slot of SLOTS) flipStoredBit(device, slot);
    const expected = new Map(device.storage.values);
    await expect((await launchStore(device)).update(putLoan(LOAN))).rejects.toThrow();
    expect(device.storage.values).toEqual(expected);
  });

  test.each(SLOTS)('a newer format in %s prevents fallback to the other slot', async (slot) => {
    device.storage.values.set(slot, encryptText('{"format":2}', FIXED_KEY, 'quitanza/records'));
    expect(getStatus(await launchStore(device))).toBe('newer');
  });

  test('null after a read error is not treated as a fresh install', async () => {
    device.storage.getItem = jest
      .fn()
      .mockRejectedValueOnce(new Error('Read failed'))
      .mockResolvedValue(null);
    const relaunched = await launchStore(device);
    await relaunched.open();
    expect(getStatus(relaunched)).toBe('unreadable');
  });
});

describe('the key', () => {
  test('a keystore error is reported as retryable', async () => {
    jest.spyOn(device.keystore, 'read').mockRejectedValueOnce(new Error('Device is locked'));
    expect(getStatus(await launchStore(device))).toBe('keystoreBusy');
  });

  test('a lost key starts empty', async () => {
    device.phone.setState({ key: null });
    const relaunched = await launchStore(device);
    expect([getStatus(relaunched), listLoanNames(relaunched)]).toEqual(['keyLost', []]);
  });

  test('a lost key leaves the stored bytes until the next save', async () => {
    const expected = new Map(device.storage.values);
    device.phone.setState({ key: null });
    await launchStore(device);
    expect(device.storage.values).toEqual(expected);
  });

  test('the first save generates a 256-bit key', async () => {
    const newDevice = createTestDevice({ key: null });
    await seedStore(newDevice, [LOAN]);
    expect(newDevice.phone.getState().key).toMatch(/^[\da-f]{64}$/);
  });

  test('the save fails when the keystore silently drops a new key', async () => {
    const newDevice = createTestDevice({ key: null });
    newDevice.keystore.write = async () => {};
    await expect(seedStore(newDevice, [LOAN])).rejects.toMatchObject({ problem: 'writeFailed' });
  });
});

describe('limits', () => {
  test('a 51st loan is rejected', async () => {
    await expect(seedStore(device, manyLoans(50, TODAY))).rejects.toMatchObject({
      problem: 'tooManyLoans',
    });
  });

  test('a document over 1.5 MB is rejected', async () => {
    const prepayments = Array.from({ length: 16_000 }, (_, index) => ({
      id: `prepayment-${index}`,
      date: plusDays(LOAN.startDate, index),
      amount: 1,
      mode: 'term',
      feeRate: 0,
    }));
    await expect(store.update(putLoan({ ...LOAN, prepayments }))).rejects.toMatchObject({
      problem: 'tooLarge',
    });
  });

  test('a loan that fails the schema is rejected', async () => {
    await expect(store.update(putLoan({ ...LOAN, termMonths: 481 }))).rejects.toMatchObject({
      problem: 'invalid',
    });
  });
});

describe('the schedule cache', () => {
  async function expectCorrectScheduleAfterRelaunch() {
    const [loan] = (await launchStore(device)).records().loans;
    expect(scheduleOf(loan)).toEqual(buildSchedule(loan));
  }

  test('equals a rebuilt schedule', expectCorrectScheduleAfterRelaunch);

  test('is ignored when corrupt', async () => {
    flipStoredBit(device, SCHEDULE_CACHE);
    await expectCorrectScheduleAfterRelaunch();
  });

  test('is ignored when stale', async () => {
    const staleCache = device.storage.values.get(SCHEDULE_CACHE);
    await seedStore(device, [{ ...LOAN, principal: 500_000 }]);
    device.storage.values.set(SCHEDULE_CACHE, staleCache);
    await expectCorrectScheduleAfterRelaunch();
  });

  test('is rewritten by another app version', async () => {
    const previousCache = device.storage.values.get(SCHEDULE_CACHE);
    await launchStore({ ...device, appVersion: '1.0.1' });
    expect(device.storage.values.get(SCHEDULE_CACHE)).not.toBe(previousCache);
  });
});

test('concurrent updates are all saved', async () => {
  await Promise.all(['a', 'b', 'c'].map((id) => store.update(putLoan(makeLoan({ id, name: id })))));
  expect(listLoanNames(await launchStore(device))).toEqual([LOAN.name, 'a', 'b', 'c']);
});

test('erase removes every stored value and the key', async () => {
  await store.erase();
  expect([device.storage.values.size, device.phone.getState().key]).toEqual([0, null]);
});
