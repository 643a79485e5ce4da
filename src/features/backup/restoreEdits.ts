import { randomUUID } from 'expo-crypto';
import type { Loan } from '@/shared/domain/loan';
import type { Edit } from '@/shared/lib/state/edits';
import type { BackupContent } from './backupFile';

const isSameLoan = (a: Loan, b: Loan) =>
  a.id === b.id ||
  (a.name === b.name &&
    a.principal === b.principal &&
    a.startDate === b.startDate &&
    a.termMonths === b.termMonths);

/** The backup's loans that the phone does not have, not even typed in again. */
export function newLoansIn(backup: BackupContent, present: readonly Loan[]): Loan[] {
  return backup.loans.filter((loan) => !present.some((other) => isSameLoan(loan, other)));
}

export const addFromBackup =
  (backup: BackupContent, recoveryCode: string): Edit =>
  (records) => ({
    ...records,
    loans: [...records.loans, ...newLoansIn(backup, records.loans)],
    backup: { recoveryCode, ...records.backup },
  });

export const replaceWithBackup =
  ({ loans, settings, createdAt }: BackupContent, recoveryCode: string): Edit =>
  (records) => {
    const stamp = randomUUID();
    // A backup from an unlocked phone must not bring names into a locked phone's notifications.
    const neutralWording = settings.neutralWording || records.settings.neutralWording;
    return {
      ...records,
      loans,
      loansStamp: stamp,
      notifications: [],
      settings: { ...settings, neutralWording },
      backup: { recoveryCode, ...records.backup, lastAt: createdAt, savedStamp: stamp },
    };
  };
