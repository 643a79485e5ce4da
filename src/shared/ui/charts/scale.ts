import { monthAt, type MonthNumber, yearOf } from '@/shared/domain/dates';
import type { ColorName } from '../theme';

export type Point = readonly [month: MonthNumber, value: number];

export interface ChartLine {
  points: readonly Point[];
  color: ColorName;
  dashed?: boolean;
  filled?: boolean;
}

/** A stacked bar over a span of months, in a band under the lines. */
export interface ChartBar {
  from: MonthNumber;
  to: MonthNumber;
  parts: readonly { value: number; color: ColorName }[];
  faded: boolean;
}

/** Three or four round values that take in zero and every value given. */
function valueTicks(lowest: number, highest: number): number[] {
  const low = Math.min(0, lowest);
  const rough = Math.max(highest - low, 300) / 3;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 1.5, 2, 2.5, 4, 5].find((size) => size * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(highest / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, position) => (first + position) * step);
}

/** The Januaries to label, no more than `most` of them. */
export function yearTicks(from: MonthNumber, to: MonthNumber, most: number) {
  const years = (to - from) / 12;
  const step = [1, 2, 5, 10, 20].find((size) => years / size < most) ?? 50;
  const ticks: { month: MonthNumber; year: number }[] = [];
  for (let month = Math.ceil(from / 12) * 12; month <= to; month += 12) {
    const year = yearOf(monthAt(month).name);
    if (year % step === 0) ticks.push({ month, year });
  }
  return ticks.length > 0 ? ticks : [{ month: from, year: yearOf(monthAt(from).name) }];
}

export function createScale(
  lines: readonly ChartLine[],
  box: Record<'left' | 'right' | 'top' | 'bottom', number>,
) {
  let [from, to, lowest, highest] = [Infinity, -Infinity, 0, 0];
  for (const { points } of lines) {
    for (const [month, value] of points) {
      from = Math.min(from, month);
      to = Math.max(to, month);
      lowest = Math.min(lowest, value);
      highest = Math.max(highest, value);
    }
  }
  const ticks = valueTicks(lowest, highest);
  const [floor, ceiling] = [ticks[0]!, ticks.at(-1)!];
  const perMonth = (box.right - box.left) / Math.max(to - from, 1);
  const within = (month: MonthNumber) => Math.min(to, Math.max(from, month));

  return {
    ...box,
    from,
    to,
    ticks,
    x: (month: MonthNumber) => box.left + (within(month) - from) * perMonth,
    y: (value: number) =>
      box.bottom - ((value - floor) / (ceiling - floor)) * (box.bottom - box.top),
    monthAt: (x: number) => within(from + Math.round((x - box.left) / perMonth)),
  };
}

export type Scale = ReturnType<typeof createScale>;

export const valueAt = (points: readonly Point[], month: MonthNumber): number | undefined =>
  points.find((point) => point[0] === month)?.[1];

/** A line's past and its future, which share the month between them. */
export function splitAt(points: readonly Point[], month: MonthNumber): [Point[], Point[]] {
  return [points.filter((point) => point[0] <= month), points.filter((point) => point[0] >= month)];
}
