import * as fc from 'fast-check';
import { openBackup, readBackupFile, writeBackup } from '@/features/backup/backupFile';
import { createRecoveryCode, groupsOf, readRecoveryCode } from '@/features/backup/recoveryCode';
import { addFromBackup, replaceWithBackup } from '@/features/backup/restoreEdits';
import { DEFAULT_SETTINGS } from '@/shared/lib/storage/settings';
import { decryptText, hashSha256 } from '../../dev/nodeCrypto';
import { TEST_RECOVERY_CODE } from '../../dev/samples/backup';
import { makeLoan, manyLoans, sampleLoans } from '../../dev/samples/loans';
import { TEST_LOCK } from '../../dev/samples/lock';
import {
  createPickedFile,
  createTestDevice,
  flushStore,
  listLoanNames,
  seedStore,
  TODAY,
} from '../support/testDevice';

const CONTENT = {
  createdAt: '2026-08-20T10:00:00.000Z',
  loans: sampleLoans(TODAY),
  settings: { ...DEFAULT_SETTINGS, currency: 'GBP' },
};

const createFile = () => writeBackup(CONTENT, TEST_RECOVERY_CODE);

async function openFile(text: string, code = TEST_RECOVERY_CODE) {
  return openBackup(await readBackupFile(createPickedFile(text)), code);
}

describe('the backup file', () => {
  test("opens with Node's crypto from the documented format", async () => {
    const [header, , ciphertext] = (await createFile()).split('\n');
    const key = hashSha256(`quitanza/backup-key/${TEST_RECOVERY_CODE}`);
    expect(JSON.parse(decryptText(ciphertext, key, header))).toEqual(CONTENT);
  });

  test.each([
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['line wrapping', (text) => text.replace(/.{76}/g, '$&\n')],
  ])('opens after %s is added', async (_, transform) => {
    expect(await openFile(transform(await createFile()))).toEqual(CONTENT);
  });

  test.each([
    ['cutOff', (text) => text.slice(0, 2000)],
    ['foreign', () => '%PDF-1.7'],
    ['newer', (text) => text.replace('BACKUP 1', 'BACKUP 2')],
    ['damaged', (text) => text.slice(0, 100) + text.slice(104)],
  ])('is rejected as %s', async (problem, transform) => {
    await expect(openFile(transform(await createFile()))).rejects.toMatchObject({ problem });
  });

  test("is rejected with another backup's code", async () => {
    await expect(openFile(await createFile(), await createRecoveryCode())).rejects.toMatchObject({
      problem: 'otherCode',
    });
  });

  test('is rejected unread when over 5 MB', async () => {
    const file = { size: 5_000_001, text: jest.fn() };
    await expect(readBackupFile(file)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(file.text).not.toHaveBeenCalled();
  });
});

describe('the recovery code', () => {
  test('parses in any case with any separator', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('', ' ', '-', ' – ', '\n', '\u00a0'),
        fc.mixedCase(fc.constant(TEST_RECOVERY_CODE)),
        async (separator, typedCode) => {
          expect(await readRecoveryCode(groupsOf(typedCode).join(separator))).toBe(
            TEST_RECOVERY_CODE,
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('accepts the letters O and l for 0 and 1', async () => {
    expect(await readRecoveryCode(TEST_RECOVERY_CODE.replace('01', 'Ol'))).toBe(TEST_RECOVERY_CODE);
  });

  test('detects a wrong character at every index', async () => {
    for (let index = 0; index < TEST_RECOVERY_CODE.length; index++) {
      const mistyped = [...TEST_RECOVERY_CODE].with(index, 'Z').join('');
      await expect(readRecoveryCode(mistyped)).rejects.toMatchObject({ problem: 'codeMistyped' });
    }
  });

  test('detects a missing character', async () => {
    await expect(readRecoveryCode(TEST_RECOVERY_CODE.slice(1))).rejects.toMatchObject({
      problem: 'codeLength',
    });
  });
});

describe('restoring', () => {
  async function restoreOver(createEdit, loans, records = {}) {
    const store = await seedStore(createTestDevice(), loans, records);
    await store.overwrite(createEdit(CONTENT, TEST_RECOVERY_CODE));
    await flushStore(store);
    return store;
  }

  test('add skips a loan with the same id or the same contract', async () => {
    const existingLoans = [makeLoan({ name: 'Renamed' }), { ...CONTENT.loans[1], id: 'retyped' }];
    expect(listLoanNames(await restoreOver(addFromBackup, existingLoans))).toEqual([
      'Renamed',
      'Car',
      'Casa no Porto',
      'Studio',
      'Kitchen',
    ]);
  });

  test('add is rejected past 50 loans', async () => {
    await expect(restoreOver(addFromBackup, manyLoans(46, TODAY))).rejects.toMatchObject({
      problem: 'tooManyLoans',
    });
  });

  test("replace takes the backup's loans and settings", async () => {
    const store = await restoreOver(replaceWithBackup, [makeLoan({ id: 'other' })]);
    expect(store.records()).toMatchObject({ loans: CONTENT.loans, settings: CONTENT.settings });
  });

  test('replace keeps the lock', async () => {
    expect((await restoreOver(replaceWithBackup, [], { lock: TEST_LOCK })).records().lock).toEqual(
      TEST_LOCK,
    );
  });

  test.each([
    [{}, TEST_RECOVERY_CODE],
    [{ recoveryCode: 'EXISTING' }, 'EXISTING'],
  ])('over backup state %j leaves the recovery code %s', async (backup, expected) => {
    const store = await restoreOver(replaceWithBackup, [], { backup });
    expect(store.records().backup.recoveryCode).toBe(expected);
  });
});
