import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import { type Day, instantOf, type Month } from '@/shared/domain/dates';
import { type DateOrder, writeDay } from '@/shared/domain/input/days';
import { memoize } from '@/shared/domain/memoize';
import type { Language } from '../storage/settings';

const LOCALES = { en: enUS, es, pt };

export function dateFormats(language: Language, dateOrder: DateOrder) {
  const locale = LOCALES[language];
  const of = language === 'en' ? ' ' : " 'de' ";
  const writer = (pattern: string) =>
    memoize((date: Day | Month) => format(instantOf(date.padEnd(10, '-01')), pattern, { locale }));

  return {
    dateOrder,
    day: writer('d MMM yyyy'),
    dayAndMonth: writer('d MMM'),
    dayInWords: writer(`d${of}MMMM${of}yyyy`),
    month: writer('MMM yyyy'),
    monthInWords: writer(`MMMM${of}yyyy`),
    dayInField: (day: Day) => writeDay(day, dateOrder),
  };
}
