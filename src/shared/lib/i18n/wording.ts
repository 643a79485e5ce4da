import { createInstance, type TFunction } from 'i18next';
import type { Formats } from '../format/formats';
import type { Language } from '../storage/settings';
import en from './en.json';
import es from './es.json';
import pt from './pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** All that it takes to put something into the user's words. */
export interface Wording {
  t: TFunction;
  format: Formats;
}

/** Plain "pt" follows Brazil, where zero is singular. */
export const localeOf = (language: Language) => (language === 'pt' ? 'pt-PT' : language);

// A string that takes the user's own text takes no other value: i18next would fill in a
// placeholder that it found inside that text.
export const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es satisfies typeof en },
    pt: { translation: pt satisfies typeof en },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
