import type { RateTerms, Tenor } from '@/shared/domain/terms';
import type { Wording } from '../i18n/wording';
import type { Formats } from './formats';

export const tenorName = (tenor: Tenor) => tenor.replace('EURIBOR_', 'Euribor ');

/** "+ 1.10%", for adding to an index. */
export const plusSpread = (spread: number, format: Formats) =>
  `${spread < 0 ? '−' : '+'} ${format.rate(Math.abs(spread))}`;

export function describeTerms(terms: RateTerms, { t, format }: Wording): string {
  if (terms.rateType === 'fixed') return t('loan.fixedAt', { rate: format.rate(terms.fixedRate) });
  const indexed = `${tenorName(terms.indexTenor)} ${plusSpread(terms.spread, format)}`;
  return terms.rateType === 'variable'
    ? indexed
    : t('loan.mixedAt', {
        rate: format.rate(terms.fixedRate),
        months: t('common.months', { count: terms.fixedMonths }),
        indexed,
      });
}
