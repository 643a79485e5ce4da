import {
  AESEncryptionKey,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';
import { tidy } from '@/shared/domain/input/numbers';
import { BackupError } from './backupError';

// Crockford's base 32, which leaves out the letters that are misread. 28 symbols hold 140 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_LENGTH = 28;
const CODE_LENGTH = 32;

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

async function withChecksum(secret: string): Promise<string> {
  const digest = await sha256(`quitanza/code-check/${secret}`);
  return (secret + digest.toUpperCase()).slice(0, CODE_LENGTH);
}

export function createRecoveryCode(): Promise<string> {
  const bytes = getRandomValues(new Uint8Array(SECRET_LENGTH));
  return withChecksum(Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));
}

export const groupsOf = (code: string): string[] => code.match(/.{4}/g) ?? [];

/** Takes any case, spaces and dashes, and O, I and L for 0 and 1. */
export async function readRecoveryCode(typed: string): Promise<string> {
  const code = tidy(typed)
    .toUpperCase()
    .replace(/[ \-‐-―−]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code.length !== CODE_LENGTH) throw new BackupError('codeLength');
  if (code !== (await withChecksum(code.slice(0, SECRET_LENGTH))))
    throw new BackupError('codeMistyped');
  return code;
}

/** The code is random and long, so one hash makes a key; only a passphrase would need stretching. */
export async function keyFrom(code: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(await sha256(`quitanza/backup-key/${code}`), 'hex');
}

/** Stands in the file, to tell another backup's code from a damaged file. */
export async function keyIdFrom(code: string): Promise<string> {
  return (await sha256(`quitanza/backup-id/${code}`)).slice(0, 16);
}
