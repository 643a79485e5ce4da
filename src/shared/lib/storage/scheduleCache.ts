import type { AESEncryptionKey } from 'expo-crypto';
import { rememberSchedule, scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { KeyValueStore } from '../services/services';
import { MAX_STORED_LENGTH } from './document';
import { type PackedSchedule, packSchedule, unpackSchedule } from './packedSchedule';
import type { Records } from './records';
import { seal, unseal } from './seal';

export const SCHEDULE_CACHE = 'quitanza/schedules';

/** Schedules kept apart from the records. Whenever a call fails, they are simply rebuilt. */
export function createScheduleCache(storage: KeyValueStore, appVersion: string) {
  // Sealed for these loans and this release, so a stale cache does not even open.
  const purposeOf = (records: Records) => `${SCHEDULE_CACHE}/${appVersion}/${records.loansStamp}`;

  return {
    async load(records: Records, key: AESEncryptionKey | undefined): Promise<boolean> {
      const sealed = await storage.getItem(SCHEDULE_CACHE);
      if (!sealed || !key) return false;
      const packed = JSON.parse(await unseal(sealed, key, purposeOf(records))) as PackedSchedule[];
      records.loans.forEach((loan, position) => {
        rememberSchedule(loan, unpackSchedule(loan, packed[position]!));
      });
      return true;
    },

    async store(records: Records, key: AESEncryptionKey | undefined): Promise<void> {
      if (!key || records.loans.length === 0) return;
      const text = JSON.stringify(records.loans.map((loan) => packSchedule(scheduleOf(loan))));
      const sealed = await seal(text, key, purposeOf(records));
      if (sealed.length <= MAX_STORED_LENGTH) await storage.setItem(SCHEDULE_CACHE, sealed);
    },

    clear: () => storage.removeItem(SCHEDULE_CACHE),
  };
}
