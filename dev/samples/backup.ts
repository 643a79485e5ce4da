import type { Loan } from '@/shared/domain/loan';
import { DEFAULT_SETTINGS } from '@/shared/lib/storage/settings';
import { encryptText, hashSha256 } from '../nodeCrypto';

const HEADER = 'QUITANZA-BACKUP 1';
const SECRET = '0123456789ABCDEFGHJKMNPQRSTV';

export const TEST_RECOVERY_CODE =
  SECRET + hashSha256(`quitanza/code-check/${SECRET}`).slice(0, 4).toUpperCase();

export function serializeBackup(loans: Loan[]): string {
  return JSON.stringify({
    createdAt: '2026-08-01T10:00:00.000Z',
    loans,
    settings: DEFAULT_SETTINGS,
  });
}

/** Builds a backup file for `TEST_RECOVERY_CODE`. `plaintext` is not validated. */
export function encryptBackup(plaintext: string): string {
  const key = hashSha256(`quitanza/backup-key/${TEST_RECOVERY_CODE}`);
  const keyId = hashSha256(`quitanza/backup-id/${TEST_RECOVERY_CODE}`).slice(0, 16);
  return [HEADER, keyId, encryptText(plaintext, key, HEADER), 'END-OF-BACKUP', ''].join('\n');
}
