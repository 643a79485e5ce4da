import { createAppLock } from '@/features/lock/appLock';
import { TEST_LOCK, TEST_PASSCODE } from '../../dev/samples/lock';
import { passTime } from '../../dev/stand-ins/phone';
import { createTestDevice, launchStore, seedStore } from '../support/testDevice';

const WRONG_PASSCODE = '000000';

let device;
let appLock;

async function launchLock() {
  appLock = createAppLock(device, await launchStore(device));
  appLock.watch();
}

async function failAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await appLock.check(WRONG_PASSCODE);
}

beforeEach(async () => {
  device = createTestDevice({ clockOffset: 0 });
  // Both clocks advance only when a test changes their offsets.
  device.clock = {
    now: () => Date.parse('2026-08-20') + device.phone.getState().clockOffset,
    monotonic: () => device.phone.getState().monotonicOffset,
  };
  await seedStore(device, [], { lock: TEST_LOCK });
  await launchLock();
});

test('is locked on launch', () => {
  expect(appLock.state.getState().locked).toBe(true);
});

test.each([
  { presence: 'background', wallMs: 59_999, monotonicMs: 59_999, locked: false },
  { presence: 'background', wallMs: 60_000, monotonicMs: 0, locked: true },
  { presence: 'background', wallMs: 0, monotonicMs: 60_000, locked: true },
  { presence: 'background', wallMs: -1000, monotonicMs: 1000, locked: true },
  { presence: 'inactive', wallMs: 90_000, monotonicMs: 90_000, locked: false },
])(
  '$presence for $wallMs wall ms and $monotonicMs monotonic ms gives locked=$locked',
  ({ presence, wallMs, monotonicMs, locked }) => {
    appLock.open();
    device.phone.setState({ presence });
    device.phone.setState({
      clockOffset: wallMs,
      monotonicOffset: monotonicMs,
      presence: 'active',
    });
    expect(appLock.state.getState().locked).toBe(locked);
  },
);

test('accepts the passcode after four failures', async () => {
  await failAttempts(4);
  expect(await appLock.check(TEST_PASSCODE)).toBe('right');
});

test('resets the failure count after a success', async () => {
  await failAttempts(4);
  await appLock.check(TEST_PASSCODE);
  await failAttempts(1);
  expect(appLock.secondsToWait()).toBe(0);
});

test('does not verify an attempt that it cannot store', async () => {
  device.storage.setItem = jest.fn().mockRejectedValue(new Error('Disk full'));
  expect(await appLock.check(TEST_PASSCODE)).toBe('notRecorded');
});

describe('after five failures', () => {
  beforeEach(() => failAttempts(5));

  test.each([
    [29, 'mustWait'],
    [30, 'right'],
  ])('the correct passcode after %i s gives %s', async (seconds, expected) => {
    passTime(device.phone, seconds);
    expect(await appLock.check(TEST_PASSCODE)).toBe(expected);
  });

  test('each further failure restarts the delay', async () => {
    passTime(device.phone, 30);
    await failAttempts(1);
    expect(appLock.secondsToWait()).toBe(30);
  });

  test('a relaunch does not shorten the delay', async () => {
    await launchLock();
    expect(appLock.secondsToWait()).toBe(30);
  });

  test('a wall clock change does not shorten the delay', () => {
    device.phone.setState({ clockOffset: 86_400_000 });
    expect(appLock.secondsToWait()).toBe(30);
  });
});
