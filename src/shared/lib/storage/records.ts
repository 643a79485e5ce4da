import { z } from 'zod';
import { euriborTableSchema } from '@/shared/domain/euribor/table';
import { LIMITS } from '@/shared/domain/limits';
import { loanSchema } from '@/shared/domain/loan';
import { idValue, instantValue, uniqueList } from '@/shared/domain/values';
import { NOTIFICATION_TYPES } from '../services/notifier';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** Raise it with any change to what is stored, together with a migration and a frozen fixture. */
export const STORE_FORMAT = 1;

export const loansSchema = uniqueList(loanSchema, 'id').max(LIMITS.loans);

export const recordsSchema = z.object({
  loans: loansSchema,
  /** Renewed whenever a loan changes, so that caches and backups can tell they are behind. */
  loansStamp: idValue,
  settings: settingsSchema,
  euribor: euriborTableSchema,
  notifications: z.array(
    z.object({
      platformId: z.string(),
      loanId: idValue.nullable(),
      type: z.enum(NOTIFICATION_TYPES),
      fireAt: instantValue,
    }),
  ),
  /** Null while the lock is off, so it cannot be on without a passcode. */
  lock: z
    .object({
      salt: z.string(),
      passcodeHash: z.string(),
      biometrics: z.boolean(),
      failedTries: z.int().min(0),
    })
    .nullable(),
  backup: z.object({
    recoveryCode: z.string().optional(),
    lastAt: instantValue.optional(),
    /** The loans as last backed up, and as they were when the prompt was last dismissed. */
    savedStamp: idValue.optional(),
    dismissedStamp: idValue.optional(),
  }),
});

export type Records = z.infer<typeof recordsSchema>;

export const EMPTY_RECORDS: Records = {
  loans: [],
  loansStamp: 'empty',
  settings: DEFAULT_SETTINGS,
  euribor: {},
  notifications: [],
  lock: null,
  backup: {},
};
