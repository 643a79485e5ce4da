import { createFormats } from '@/shared/lib/format/formats';
import { i18n, localeOf, type Wording } from '@/shared/lib/i18n/wording';
import { DEFAULT_SETTINGS, type Settings } from '@/shared/lib/storage/settings';

export const TEST_REGION = { languages: ['en'], country: 'IE', decimalMark: '.', groupMark: ',' };

export function createWording(settings: Partial<Settings> = {}): Wording {
  const format = createFormats({ ...DEFAULT_SETTINGS, ...settings }, TEST_REGION);
  return { format, t: i18n.getFixedT(localeOf(format.language)) };
}
