import type { Page } from '@playwright/test';
import en from '@/shared/lib/i18n/en.json';
import es from '@/shared/lib/i18n/es.json';
import pt from '@/shared/lib/i18n/pt.json';
import { openApp, SAMPLE_RECORDS } from './actions';
import type { Screen } from './screens';

export const STRINGS_BY_LOCALE = { 'en-GB': en, 'es-ES': es, 'pt-PT': pt };

const SHEET_ANIMATION_MS = 300;

export async function openScreen(page: Page, screen: Screen, locale: string) {
  await openApp(page, screen.path, screen.seed ?? { records: SAMPLE_RECORDS });
  for (const runStep of screen.steps ?? []) await runStep(page, STRINGS_BY_LOCALE[locale]);
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}
