import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { memoize } from './memoize';

/** A calendar day with no time zone, `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

/** Months since January 1900. */
export type MonthNumber = number;

// Midday in mid-month, where no time zone has ever skipped or repeated a date.
const ORIGIN = new Date(1900, 0, 15, 12);
const MONTHS_IN_RANGE = 320 * 12;

/** The local calendar day of an instant. */
export function dayOf(instant: Date | number): Day {
  return formatISO(instant, { representation: 'date' });
}

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));

export const parseDayParts = memoize((day: Day) => {
  const month = (yearOf(day) - ORIGIN.getFullYear()) * 12 + Number(day.slice(5, 7)) - 1;
  const dayOfMonth = Number(day.slice(8));
  return { month, dayOfMonth, serial360: month * 30 + Math.min(dayOfMonth, 30) };
});

/** That day at a local hour. */
export function instantOf(day: Day, hour = 12): Date {
  const { month, dayOfMonth } = parseDayParts(day);
  return new Date(ORIGIN.getFullYear(), month, dayOfMonth, hour);
}

export const monthAt = memoize((month: MonthNumber) => {
  const middle = addMonths(ORIGIN, month);
  return { name: monthOf(dayOf(middle)), daysBefore: differenceInCalendarDays(middle, ORIGIN) };
});

export function daysInMonth(month: MonthNumber): number {
  return monthAt(month + 1).daysBefore - monthAt(month).daysBefore;
}

/** That day of the month, held to the month's end. */
export function dayIn(month: MonthNumber, dayOfMonth: number): Day {
  const held = Math.min(dayOfMonth, daysInMonth(month));
  return `${monthAt(month).name}-${String(held).padStart(2, '0')}`;
}

/** A table indexed by month number, filled as far as it has been asked for. */
function monthTable<Value>(compute: (month: MonthNumber) => Value) {
  const values = new Array<Value>(MONTHS_IN_RANGE);
  let first = -1;
  let end = -1;
  return (from: MonthNumber, through: MonthNumber): readonly Value[] => {
    if (first < 0) first = end = from;
    while (first > from) values[--first] = compute(first);
    for (; end <= through; end++) values[end] = compute(end);
    return values;
  };
}

// date-fns is far too slow to call for every row, so the engine reads these tables.
export const monthlyDays = memoize((dayOfMonth: number) =>
  monthTable((month) => dayIn(month, dayOfMonth)),
);
export const monthlyDaysAfter = memoize((dayOfMonth: number) =>
  monthTable((month) =>
    dayOfMonth < daysInMonth(month) ? dayIn(month, dayOfMonth + 1) : dayIn(month + 1, 1),
  ),
);
export const monthNames = monthTable((month) => monthAt(month).name);
export const monthLengths = monthTable(daysInMonth);

export function plusDays(day: Day, days: number): Day {
  return dayOf(addDays(instantOf(day), days));
}

/** Held to the month's end: 31 January plus one month is 28 February. */
export function plusMonths(day: Day, months: number): Day {
  const { month, dayOfMonth } = parseDayParts(day);
  return dayIn(month + months, dayOfMonth);
}

/** Calendar months, whatever the days. */
export function countCalendarMonths(from: Day | Month, to: Day | Month): number {
  return parseDayParts(to).month - parseDayParts(from).month;
}

function serialOf(day: Day): number {
  const { month, dayOfMonth } = parseDayParts(day);
  return monthAt(month).daysBefore + dayOfMonth;
}

export function daysBetween(from: Day, to: Day): number {
  return serialOf(to) - serialOf(from);
}

/** 30E/360: every month has 30 days, and a 31st counts as the 30th. */
export function countDays360(from: Day, to: Day): number {
  return parseDayParts(to).serial360 - parseDayParts(from).serial360;
}

export function byDate(a: { date: Day }, b: { date: Day }): number {
  return a.date < b.date ? -1 : a.date > b.date ? 1 : 0;
}
