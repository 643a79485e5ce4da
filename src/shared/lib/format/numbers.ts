import { type Cents, CENTS_PER_UNIT, ONE_PERCENT, type Rate } from '@/shared/domain/money';
import type { Currency, NumberFormat } from '../storage/settings';

const STYLES = {
  commaPoint: { locale: 'en-US', decimalMark: '.' },
  pointComma: { locale: 'de-DE', decimalMark: ',' },
  spaceComma: { locale: 'fi-FI', decimalMark: ',' },
  apostrophePoint: { locale: 'de-CH', decimalMark: '.' },
} satisfies Record<NumberFormat, unknown>;

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  EUR: '€',
  GBP: '£',
  USD: '$',
  CHF: 'CHF',
  SEK: 'kr',
  NOK: 'kr',
  DKK: 'kr',
  PLN: 'zł',
  RON: 'lei',
  BRL: 'R$',
  MXN: '$',
};

const GAP = '\u00a0';
const signOf = (value: number) => (value < 0 ? '−' : '');

export function numberFormats(numberFormat: NumberFormat, currency: Currency) {
  const { locale, decimalMark } = STYLES[numberFormat];
  const symbol = CURRENCY_SYMBOLS[currency];
  const unitsFollow = decimalMark === ',';

  // Building a formatter is slow on Hermes, so each is built once, when first used.
  const writer = (unit: number, fewest: number, most: number, useGrouping = true) => {
    let formatter: Intl.NumberFormat | undefined;
    return (value: number) => {
      formatter ??= new Intl.NumberFormat(locale, {
        minimumFractionDigits: fewest,
        maximumFractionDigits: most,
        useGrouping,
      });
      return formatter.format(Math.abs(value) / unit);
    };
  };
  const withCents = writer(CENTS_PER_UNIT, 2, 2);
  const whole = writer(CENTS_PER_UNIT, 0, 0);
  const ungrouped = writer(CENTS_PER_UNIT, 2, 2, false);
  const percent = writer(ONE_PERCENT, 2, 4);
  const shortest = writer(1, 0, 4, false);

  const withPercentSign = (text: string) => `${text}${unitsFollow ? GAP : ''}%`;
  const plainAmount = (cents: Cents) => (cents < 0 ? '-' : '') + ungrouped(cents);
  const money = (cents: Cents) =>
    signOf(cents) +
    (unitsFollow
      ? `${withCents(cents)}${GAP}${symbol}`
      : `${symbol}${/[a-zł]$/i.test(symbol) ? GAP : ''}${withCents(cents)}`);

  return {
    symbol,
    decimalMark,
    money,
    moneyChange: (cents: Cents) => (cents > 0 ? '+' : '') + money(cents),
    /** Without the currency, for tables. */
    amount: (cents: Cents) => signOf(cents) + withCents(cents),
    rate: (rate: Rate) => withPercentSign(signOf(rate) + percent(rate)),
    percent: (value: number) => withPercentSign(signOf(value) + shortest(value)),
    /** For a chart's axis: 150k. */
    compact(cents: Cents) {
      const units = cents / CENTS_PER_UNIT;
      if (units >= 1e6) return `${shortest(units / 1e6)}M`;
      return units >= 1e3 ? `${shortest(units / 1e3)}k` : shortest(units);
    },
    /** Ungrouped and with an ordinary minus, as a field or a spreadsheet takes them. */
    plainAmount,
    plainRate: (rate: Rate) => (rate < 0 ? '-' : '') + shortest(rate / ONE_PERCENT),
    amountInField: (cents: Cents) => plainAmount(cents).replace(/[.,]00$/, ''),
    amountAtRest: (cents: Cents) => (cents % CENTS_PER_UNIT ? withCents : whole)(cents),
  };
}
