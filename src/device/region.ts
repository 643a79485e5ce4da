import { getLocales } from 'expo-localization';
import type { Region } from '@/shared/lib/services/services';

export function region(): Region {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    country: regionCode,
    decimalMark: decimalSeparator,
    groupMark: digitGroupingSeparator,
  };
}
