import { BackupError } from '@/features/backup/backupError';
import { openBackup, readBackupFile } from '@/features/backup/backupFile';
import { replaceWithBackup } from '@/features/backup/restoreEdits';
import { reportHtml } from '@/features/export/report';
import { encryptBackup, serializeBackup, TEST_RECOVERY_CODE } from '../../dev/samples/backup';
import { makeLoan } from '../../dev/samples/loans';
import { seededRandom } from '../../dev/samples/random';
import { findViolations } from '../support/invariants';
import { mutateJson, mutateText } from '../support/mutations';
import { createRandomLoan, listSeeds } from '../support/randomLoans';
import {
  createPickedFile,
  createTestDevice,
  flushStore,
  launchStore,
  seedStore,
  TODAY,
} from '../support/testDevice';
import { createWording } from '../support/wording';

const wording = createWording();

/** Returns undefined when the file is rejected with a BackupError. Rethrows any other error. */
async function tryOpenBackup(text: string) {
  try {
    return await openBackup(await readBackupFile(createPickedFile(text)), TEST_RECOVERY_CODE);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
  }
}

async function expectCompleteRestore(backup) {
  const device = createTestDevice();
  const store = await seedStore(device, [makeLoan({ id: 'existing' })]);
  await store.overwrite(replaceWithBackup(backup, TEST_RECOVERY_CODE));
  await flushStore(store);

  const { loans } = (await launchStore(device)).records();
  expect(loans).toEqual(backup.loans);
  for (const loan of loans) {
    expect(findViolations(loan)).toEqual([]);
    expect(reportHtml(loan, { today: TODAY, source: '' }, wording)).not.toMatch(/NaN|undefined|∞/);
  }
}

test.each([
  [400, 'file', (json, random) => mutateText(encryptBackup(json), random)],
  [200, 'plaintext', (json, random) => encryptBackup(mutateText(json, random))],
  [400, 'JSON value', (json, random) => encryptBackup(mutateJson(json, random))],
])(
  'each of %i %s mutations is rejected or restores valid data',
  async (mutationCount, _, mutate) => {
    let rejectedCount = 0;
    for (const seed of listSeeds(mutationCount)) {
      const backup = await tryOpenBackup(
        mutate(serializeBackup([createRandomLoan(seed)]), seededRandom(seed)),
      );
      if (backup) await expectCompleteRestore(backup);
      else rejectedCount++;
    }
    expect(rejectedCount).toBeGreaterThan(mutationCount / 2);
  },
);
