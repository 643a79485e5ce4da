import type { Region } from '../services/services';
import { type Language, LANGUAGES, type NumberFormat, type Settings } from '../storage/settings';
import { dateFormats } from './dates';
import { numberFormats } from './numbers';

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'MH', 'FM'];

function languageOf({ languages }: Region): Language {
  return languages.find((code): code is Language => LANGUAGES.some((own) => own === code)) ?? 'en';
}

function numberFormatOf({ decimalMark, groupMark }: Region): NumberFormat {
  if (decimalMark === ',') return /\s/.test(groupMark ?? '') ? 'spaceComma' : 'pointComma';
  return /['’]/.test(groupMark ?? '') ? 'apostrophePoint' : 'commaPoint';
}

/** How figures and dates are written, from the settings and, where they defer, the device. */
export function createFormats(
  settings: Pick<Settings, 'language' | 'numberFormat' | 'currency'>,
  region: Region,
) {
  const language = settings.language === 'device' ? languageOf(region) : settings.language;
  const numberFormat =
    settings.numberFormat === 'device' ? numberFormatOf(region) : settings.numberFormat;
  const monthFirst = MONTH_FIRST_COUNTRIES.includes(region.country ?? '');
  return {
    language,
    ...numberFormats(numberFormat, settings.currency),
    ...dateFormats(language, monthFirst ? 'monthFirst' : 'dayFirst'),
  };
}

export type Formats = ReturnType<typeof createFormats>;
