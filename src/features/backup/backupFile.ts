import { z } from 'zod';
import { instantValue } from '@/shared/domain/values';
import type { PickedFile } from '@/shared/lib/services/files';
import { loansSchema } from '@/shared/lib/storage/records';
import { seal, unseal } from '@/shared/lib/storage/seal';
import { settingsSchema } from '@/shared/lib/storage/settings';
import { BackupError } from './backupError';
import { keyFrom, keyIdFrom } from './recoveryCode';

const MARKER = 'QUITANZA-BACKUP';
const END = 'END-OF-BACKUP';
/** Raise it with any change to the content, together with a migration and a frozen fixture. */
const BACKUP_FORMAT = 1;
const HEADER = `${MARKER} ${BACKUP_FORMAT}`;
const MAX_BYTES = 5_000_000;

const contentSchema = z.object({
  createdAt: instantValue,
  loans: loansSchema,
  settings: settingsSchema,
});

export type BackupContent = z.infer<typeof contentSchema>;

export interface SealedBackup {
  keyId: string;
  sealed: string;
}

export async function writeBackup(
  { createdAt, loans, settings }: BackupContent,
  code: string,
): Promise<string> {
  const sealed = await seal(
    JSON.stringify({ createdAt, loans, settings }),
    await keyFrom(code),
    HEADER,
  );
  return [HEADER, await keyIdFrom(code), sealed, END, ''].join('\n');
}

/** All that can be checked without the code. */
export async function readBackupFile(file: PickedFile): Promise<SealedBackup> {
  if (file.size > MAX_BYTES) throw new BackupError('tooLarge');
  // White space here includes a byte-order mark and any kind of line end.
  const [marker, format = '', keyId = '', ...body] = (await file.text()).trim().split(/\s+/);
  if (marker !== MARKER) throw new BackupError('foreign');
  if (Number(format) > BACKUP_FORMAT) throw new BackupError('newer');
  if (body.pop() !== END) throw new BackupError('cutOff');
  if (format !== String(BACKUP_FORMAT) || !/^[\da-f]{16}$/.test(keyId))
    throw new BackupError('damaged');
  return { keyId, sealed: body.join('') };
}

export async function openBackup(
  { keyId, sealed }: SealedBackup,
  code: string,
): Promise<BackupContent> {
  try {
    return contentSchema.parse(JSON.parse(await unseal(sealed, await keyFrom(code), HEADER)));
  } catch {
    throw new BackupError(keyId === (await keyIdFrom(code)) ? 'damaged' : 'otherCode');
  }
}
