import { openBackup, readBackupFile, writeBackup } from '@/features/backup/backupFile';
import { addFromBackup, replaceWithBackup } from '@/features/backup/restoreEdits';
import { createReminderSync } from '@/features/reminders/reminderSync';
import { buildSchedule } from '@/shared/domain/engine/buildSchedule';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { fillOverdueReviews } from '@/shared/domain/euribor/fill';
import { rederiveReviews } from '@/shared/domain/euribor/rederive';
import { putLoan, removeLoan } from '@/shared/lib/state/edits';
import { TEST_RECOVERY_CODE } from '../../dev/samples/backup';
import { sampleEuribor } from '../../dev/samples/euribor';
import { seededRandom } from '../../dev/samples/random';
import { findViolations } from '../support/invariants';
import {
  appendEvent,
  createRandomContract,
  createRandomEvent,
  EVENT_LISTS,
  listSeeds,
} from '../support/randomLoans';
import { serializeSchedule } from '../support/reference/referenceSchedule';
import { createPickedFile, createTestDevice, launchStore, TODAY } from '../support/testDevice';
import { createWording } from '../support/wording';

const STEP_COUNT = 80;
const EURIBOR = sampleEuribor(TODAY);
const wording = createWording();

const pickLoan = ({ store, random }) => random.pick(store.records().loans);

function addLoan({ store, random }) {
  const id = `loan-${random.between(1, 1e9)}`;
  return store.update(putLoan({ ...createRandomContract(random), id, remindersOn: true }));
}

function editContract(app) {
  const loan = pickLoan(app);
  const { principal, termMonths, terms, dayCount, startDate, paymentDay, firstDueDate } =
    createRandomContract(app.random);
  const fields = app.random.pick([
    { principal },
    { dayCount },
    { termMonths, terms },
    { startDate, paymentDay, firstDueDate },
  ]);
  return app.store.update(putLoan(rederiveReviews(loan, { ...loan, ...fields }, EURIBOR).loan));
}

function addEvent(app) {
  const loan = pickLoan(app);
  const list = app.random.pick(EVENT_LISTS);
  return app.store.update(
    putLoan(appendEvent(loan, list, createRandomEvent(loan, list, app.random))),
  );
}

const fillReviews = (app) =>
  app.store.update(putLoan(fillOverdueReviews(pickLoan(app), EURIBOR, TODAY)));

const deleteLoan = (app) => app.store.update(removeLoan(pickLoan(app).id));

async function restartApp(app) {
  app.store = await launchStore(app.device);
  app.sync = createReminderSync(app.device, app.store);
}

async function createBackup(app) {
  const createdAt = new Date(app.device.clock.now()).toISOString();
  app.backupFile = await writeBackup({ ...app.store.records(), createdAt }, TEST_RECOVERY_CODE);
}

async function restoreBackup({ store, random, backupFile }) {
  const backup = await openBackup(
    await readBackupFile(createPickedFile(backupFile)),
    TEST_RECOVERY_CODE,
  );
  await store.overwrite(
    random.pick([addFromBackup, replaceWithBackup])(backup, TEST_RECOVERY_CODE),
  );
}

const ACTIONS = [
  addLoan,
  addLoan,
  editContract,
  editContract,
  addEvent,
  addEvent,
  addEvent,
  fillReviews,
  deleteLoan,
  restartApp,
  createBackup,
  restoreBackup,
];

async function expectConsistentState({ device, store }) {
  const { loans, notifications } = store.records();
  const { pending } = device.phone.getState();
  const listPlatformIds = (items) => items.map(({ platformId }) => platformId).sort();

  expect(loans.flatMap(findViolations)).toEqual([]);
  expect(loans.map(scheduleOf).map(serializeSchedule)).toEqual(
    loans.map(buildSchedule).map(serializeSchedule),
  );
  expect(pending.filter(({ loanId }) => loanId && !loans.some(({ id }) => id === loanId))).toEqual(
    [],
  );
  expect(listPlatformIds(pending)).toEqual(listPlatformIds(notifications));
  expect((await launchStore(device)).records()).toEqual(store.records());
}

test.each(listSeeds(8))('random user actions keep the state consistent (seed %i)', async (seed) => {
  const app = {
    device: createTestDevice({ askedForNotifications: true }),
    random: seededRandom(seed),
  };
  await restartApp(app);
  await createBackup(app);

  for (let step = 0; step < STEP_COUNT; step++) {
    const runAction = app.store.records().loans.length > 0 ? app.random.pick(ACTIONS) : addLoan;
    await runAction(app);
    await app.sync.rebuild(wording);
    await expectConsistentState(app);
  }
});
