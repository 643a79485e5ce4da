import { type MonthNumber, parseDayParts } from '@/shared/domain/dates';
import { baseMonthOf } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { LoanFacts } from '@/shared/domain/loan';
import type { Cents } from '@/shared/domain/money';
import type { Point } from '@/shared/ui/charts/scale';

/** The balance at the end of each month of a loan's life. */
export function balanceLine(loan: LoanFacts): Point[] {
  const { rows, prepayments, adjustments, endDate } = scheduleOf(loan);
  const extra = new Map<MonthNumber, Cents>();
  const add = (date: string, amount: Cents) => {
    const { month } = parseDayParts(date);
    extra.set(month, (extra.get(month) ?? 0) + amount);
  };
  const sinceStart = (date: string) => (date < loan.startDate ? loan.startDate : date);
  for (const { date, amount } of prepayments) add(sinceStart(date), -amount);
  for (const { date, amount } of adjustments) add(sinceStart(date), amount);

  const points: Point[] = [];
  const base = baseMonthOf(loan);
  const last = parseDayParts(sinceStart(endDate)).month;
  let balance = loan.principal;
  for (let month = parseDayParts(loan.startDate).month; month <= last; month++) {
    balance += (extra.get(month) ?? 0) - (rows[month - base - 1]?.principal ?? 0);
    points.push([month, balance]);
  }
  return points;
}
