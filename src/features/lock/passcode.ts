import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Edit } from '@/shared/lib/state/edits';
import type { Records } from '@/shared/lib/storage/records';

export const PASSCODE_LENGTH = 6;

type Lock = NonNullable<Records['lock']>;

export const hashPasscode = (passcode: string, salt: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${passcode}`);

export const editLock =
  (change: Partial<Lock>): Edit =>
  (records) => ({ ...records, lock: records.lock && { ...records.lock, ...change } });

/** Turns the lock on, with neutral notifications, or gives it a new passcode. */
export async function setPasscode(passcode: string): Promise<Edit> {
  const salt = randomUUID();
  const passcodeHash = await hashPasscode(passcode, salt);
  return (records) => ({
    ...records,
    lock: { biometrics: true, ...records.lock, salt, passcodeHash, failedTries: 0 },
    settings: records.lock ? records.settings : { ...records.settings, neutralWording: true },
  });
}
