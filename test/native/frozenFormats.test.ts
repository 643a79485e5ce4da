import { readFileSync } from 'node:fs';
import { openBackup, readBackupFile } from '@/features/backup/backupFile';
import { TEST_RECOVERY_CODE } from '../../dev/samples/backup';
import expectedRecords from '../fixtures/format-1/records.json';
import storedValues from '../fixtures/format-1/storage.json';
import { createPickedFile, createTestDevice, launchStore } from '../support/testDevice';

// Never regenerate these fixtures. A new format version gets its own directory.

test('store format 1 opens with every field', async () => {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(storedValues)) device.storage.values.set(key, value);
  expect((await launchStore(device)).records()).toEqual(expectedRecords);
});

test('backup format 1 opens with every field', async () => {
  const file = createPickedFile(readFileSync('test/fixtures/format-1/backup.quitanza', 'utf8'));
  expect(await openBackup(await readBackupFile(file), TEST_RECOVERY_CODE)).toEqual({
    createdAt: expectedRecords.backup.lastAt,
    loans: expectedRecords.loans,
    settings: expectedRecords.settings,
  });
});
