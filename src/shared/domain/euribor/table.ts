import { z } from 'zod';
import type { Month } from '../dates';
import type { Rate } from '../money';
import { TENORS } from '../terms';
import { monthValue, rateValue } from '../values';

/** Fetched monthly averages, by tenor and month. */
export const euriborTableSchema = z.partialRecord(z.enum(TENORS), z.record(monthValue, rateValue));

export type EuriborTable = z.infer<typeof euriborTableSchema>;

export interface IndexValue {
  index: Rate;
  month: Month;
}
