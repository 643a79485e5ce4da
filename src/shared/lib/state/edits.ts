import { upsert, withoutId } from '@/shared/domain/lists';
import type { Loan } from '@/shared/domain/loan';
import type { Records } from '../storage/records';
import type { Settings } from '../storage/settings';

/** Makes the next records from the current ones, without changing them. */
export type Edit = (records: Records, now: string) => Records;

export const putLoan =
  (loan: Loan): Edit =>
  (records, now) => ({
    ...records,
    loans: upsert(records.loans, { ...loan, updatedAt: now }, 'id'),
  });

export const editLoan =
  (id: string, change: (loan: Loan) => Partial<Loan>): Edit =>
  (records, now) => {
    const loan = records.loans.find((each) => each.id === id);
    return loan ? putLoan({ ...loan, ...change(loan) })(records, now) : records;
  };

export const removeLoan =
  (id: string): Edit =>
  (records) => ({
    ...records,
    loans: withoutId(records.loans, id),
    notifications: records.notifications.filter(({ loanId }) => loanId !== id),
  });

export const editSettings =
  (change: Partial<Settings>): Edit =>
  (records) => ({ ...records, settings: { ...records.settings, ...change } });

export const editBackup =
  (change: Records['backup']): Edit =>
  (records) => ({ ...records, backup: { ...records.backup, ...change } });

export const together =
  (...edits: Edit[]): Edit =>
  (records, now) =>
    edits.reduce((edited, edit) => edit(edited, now), records);
