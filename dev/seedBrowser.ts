import { type Day, instantOf } from '@/shared/domain/dates';
import { EMPTY_RECORDS, type Records, STORE_FORMAT } from '@/shared/lib/storage/records';
import type { Page } from '@playwright/test';
import { encryptText } from './nodeCrypto';
import { FIXED_KEY, PHONE_STORAGE_KEY, type PhoneState } from './stand-ins/phone';

export interface BrowserSeed {
  today: Day;
  /** Omit for a fresh install. */
  records?: Partial<Records>;
  phone?: Partial<PhoneState>;
}

/** Writes `seed` to localStorage before the first page load. Reloads keep the app's own writes. */
export async function seedBrowser(page: Page, { today, records, phone }: BrowserSeed) {
  const clockOffset = instantOf(today).getTime() - Date.now();
  const entries: Record<string, string> = {
    [PHONE_STORAGE_KEY]: JSON.stringify({ clockOffset, key: records ? FIXED_KEY : null, ...phone }),
  };
  if (records) {
    const document = {
      format: STORE_FORMAT,
      revision: 1,
      records: { ...EMPTY_RECORDS, ...records },
    };
    const ciphertext = encryptText(JSON.stringify(document), FIXED_KEY, 'quitanza/records');
    entries['quitanza/records/a'] = ciphertext;
    entries['quitanza/records/b'] = ciphertext;
  }
  await page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, entries);
}
