import { createReminderSync } from '@/features/reminders/reminderSync';
import { planReminders } from '@/shared/domain/reminders';
import { editLoan, removeLoan } from '@/shared/lib/state/edits';
import { makeLoan } from '../../dev/samples/loans';
import { createTestDevice, launchStore, seedStore } from '../support/testDevice';
import { createWording } from '../support/wording';

const wording = createWording();

let device;

const listPending = (type = 'due') =>
  device.phone.getState().pending.filter((notification) => notification.type === type);
const listPendingKeys = () =>
  listPending()
    .map(({ fireAt, loanId }) => `${fireAt} ${loanId}`)
    .sort();
const listPlannedKeys = (store) =>
  planReminders(store.records().loans, 30, device.clock.now())
    .map(({ fireAt, loan }) => `${fireAt.getTime()} ${loan.id}`)
    .sort();

async function createSync(loanCount: number) {
  const loans = Array.from({ length: loanCount }, (_, index) =>
    makeLoan({ id: `loan-${index}`, paymentDay: index + 1, remindersOn: true }),
  );
  const store = await seedStore(device, loans);
  return { store, sync: createReminderSync(device, store) };
}

beforeEach(() => {
  device = createTestDevice({ askedForNotifications: true });
});

describe('with 10 loans and a capacity of 64', () => {
  test('schedules the 63 soonest reminders', async () => {
    const { store, sync } = await createSync(10);
    await sync.rebuild(wording);
    expect(listPendingKeys()).toEqual(listPlannedKeys(store).slice(0, 63));
  });

  test('schedules one reminder to reopen the app', async () => {
    await (await createSync(10)).sync.rebuild(wording);
    expect(listPending('reopen')).toHaveLength(1);
  });
});

test('edits during a rebuild leave no duplicate or orphan', async () => {
  const { store, sync } = await createSync(3);
  const { schedule } = device.notifier;
  device.notifier.schedule = async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    return schedule(request);
  };
  const edits = [1, 5, 9, 2].map((reminderLeadDays) =>
    editLoan('loan-0', () => ({ reminderLeadDays })),
  );

  const rebuilds = [];
  for (const edit of [...edits, removeLoan('loan-1')]) {
    await store.update(edit);
    rebuilds.push(sync.rebuild(wording));
  }
  await Promise.all(rebuilds);

  expect(listPendingKeys()).toEqual(listPlannedKeys(store));
});

test('a relaunch leaves no duplicate', async () => {
  await (await createSync(1)).sync.rebuild(wording);
  await createReminderSync(device, await launchStore(device)).rebuild(wording);
  expect(listPending()).toHaveLength(12);
});

test('one scheduling failure does not stop the others', async () => {
  jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(new Error('fireAt is in the past'));
  await (await createSync(1)).sync.rebuild(wording);
  expect(listPending()).toHaveLength(11);
});

test('a launch that cannot open the store keeps the scheduled reminders', async () => {
  await (await createSync(1)).sync.rebuild(wording);
  jest.spyOn(device.keystore, 'read').mockRejectedValue(new Error('Device is locked'));
  await createReminderSync(device, await launchStore(device)).rebuild(wording);
  expect(listPending()).toHaveLength(12);
});
