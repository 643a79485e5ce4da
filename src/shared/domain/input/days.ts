import { type Day, daysInMonth, parseDayParts } from '../dates';
import { LIMITS } from '../limits';
import { tidy } from './numbers';
import { readAs, type Reading, refuse } from './reading';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const SEPARATED = /^(\d{1,2})(?:[-/.] ?| )(\d{1,2})(?:[-/.] ?| )(\d{1,4})$/;
const DIGITS_ONLY = /^(\d\d)(\d\d)(\d{2,4})$/;

function split(text: string, order: DateOrder): (string | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const [, first, second, year] = SEPARATED.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  return order === 'dayFirst' ? [year, second, first] : [year, first, second];
}

export function readDay(input: string, order: DateOrder): Reading<Day> {
  const text = tidy(input);
  if (text === '') return refuse('empty');
  const [year, month, dayOfMonth] = split(text, order);
  if (!year || !month || !dayOfMonth) return refuse('dateShape');
  if (year.length < 4) return refuse('shortYear');
  if (Number(month) < 1 || Number(month) > 12) return refuse('noSuchMonth');

  const day = `${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  if (day < LIMITS.day.min || day > LIMITS.day.max) return refuse('yearOutOfRange');
  const exists =
    Number(dayOfMonth) >= 1 && Number(dayOfMonth) <= daysInMonth(parseDayParts(day).month);
  return exists ? readAs(day) : refuse('noSuchDay');
}

export function writeDay(day: Day, order: DateOrder): string {
  const [year, month, dayOfMonth] = day.split('-');
  return (order === 'dayFirst' ? [dayOfMonth, month, year] : [month, dayOfMonth, year]).join('/');
}
