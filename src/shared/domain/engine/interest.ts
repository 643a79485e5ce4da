import { type Day, countDays360, daysBetween } from '../dates';
import type { DayCount } from '../loan';
import { type Cents, HUNDRED_PERCENT, type Rate, scaleRounded } from '../money';

export const daysInYear = (dayCount: DayCount): number => (dayCount === 'ACT/365' ? 365 : 360);

export function daysCharged(dayCount: DayCount, from: Day, to: Day): number {
  return dayCount === '30/360' ? countDays360(from, to) : daysBetween(from, to);
}

export function interestByDays(
  amount: Cents,
  rate: Rate,
  dayCount: DayCount,
  from: Day,
  to: Day,
): Cents {
  const days = daysCharged(dayCount, from, to);
  return scaleRounded(amount, rate * days, daysInYear(dayCount) * HUNDRED_PERCENT);
}
