import { type Day, type Month, monthAt, parseDayParts } from '@/shared/domain/dates';
import type { Rate } from '@/shared/domain/money';
import type { Tenor } from '@/shared/domain/terms';

/** An invented curve, in percent, with highs, lows and a spell below zero. Not Euribor. */
const TURNING_POINTS: [Month, number][] = [
  ['1999-01', 3],
  ['2001-01', 5],
  ['2004-01', 2],
  ['2008-07', 5.2],
  ['2010-01', 1.2],
  ['2011-07', 2],
  ['2013-01', 0.6],
  ['2016-01', 0],
  ['2022-01', -0.5],
  ['2023-10', 4],
  ['2025-07', 2],
  ['2028-01', 3],
  ['2151-01', 2],
];

function sampleSeries(today: Day, offset: number): Record<Month, Rate> {
  const series: Record<Month, Rate> = {};
  const thisMonth = parseDayParts(today).month;
  TURNING_POINTS.slice(1).forEach(([endMonth, endValue], position) => {
    const [startMonth, startValue] = TURNING_POINTS[position]!;
    const [start, end] = [parseDayParts(startMonth).month, parseDayParts(endMonth).month];
    for (let month = start; month < Math.min(end, thisMonth); month++) {
      const trend = startValue + ((endValue - startValue) * (month - start)) / (end - start);
      series[monthAt(month).name] =
        Math.round((trend + offset + 0.03 * Math.sin(month)) * 1000) * 10 + 0;
    }
  });
  return series;
}

/** Sample averages up to last month. */
export function sampleEuribor(today: Day): Record<Tenor, Record<Month, Rate>> {
  return {
    EURIBOR_12M: sampleSeries(today, 0),
    EURIBOR_6M: sampleSeries(today, -0.08),
    EURIBOR_3M: sampleSeries(today, -0.15),
  };
}
