import type { Cents, Rate } from '../money';
import { readAs, type Reading, refuse } from './reading';

const CURRENCY = '(?:[€$£]|EUR|USD|GBP|CHF|SEK|NOK|DKK|PLN|RON|BRL|MXN|R\\$|euros?|kr\\.?|zł|lei)';
const CURRENCY_MARKS = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'gi');
const MINUS = /^[-−–]\s*/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

/** Pasted text brings no-break spaces, curly apostrophes and invisible direction marks. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .trim();
}

function scaled(whole: string, fraction: string, decimals: number): number {
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
}

/** Either separator can mark the cents. One followed by exactly three digits groups thousands. */
export function readAmount(input: string): Reading<Cents> {
  const text = tidy(input).replace(CURRENCY_MARKS, '');
  if (text === '') return refuse('empty');
  if (MINUS.test(text)) return refuse('negative');
  if (/[^\d.,' ]/.test(text) || !/\d/.test(text)) return refuse('notANumber');
  if (/^\d+$/.test(text) || GROUPED.test(text)) return readAs(scaled(text, '', 2));

  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wholeIsSound = /^\d*$/.test(whole) || GROUPED.test(whole);
  if (!mark || !wholeIsSound || whole.includes(mark)) return refuse('separators');
  if (fraction.length > 2) return refuse('amountDecimals');
  return readAs(scaled(whole, fraction, 2));
}

/** A rate has no thousands, so either separator marks the decimals. */
export function readRate(input: string): Reading<Rate> {
  const text = tidy(input).replace(/ ?%$/, '');
  if (text === '') return refuse('empty');
  const negative = MINUS.test(text);
  const digits = text.replace(negative ? MINUS : /^\+ ?/, '');
  if (/[^\d.,]/.test(digits) || !/\d/.test(digits)) return refuse('notANumber');

  const [whole = '', padded = '', ...extra] = digits.split(/[.,]/);
  if (extra.length > 0) return refuse('separators');
  if (/[1-9]/.test(padded.slice(4))) return refuse('rateDecimals');
  const size = scaled(whole, padded.slice(0, 4), 4);
  return readAs(negative ? 0 - size : size);
}

/** What the ± key does to a rate's text. */
export function flipSign(input: string): string {
  const text = tidy(input);
  return MINUS.test(text) ? text.replace(MINUS, '') : `-${text.replace(/^\+/, '')}`;
}

export function readCount(input: string): Reading<number> {
  const text = tidy(input);
  if (text === '') return refuse('empty');
  if (MINUS.test(text)) return refuse('negative');
  return /^\d+$/.test(text) ? readAs(Number(text)) : refuse('notWhole');
}
