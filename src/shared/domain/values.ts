import { z } from 'zod';
import { LIMITS, lengthOfName } from './limits';

/** Schemas of the single values that stored records are made of. */
export const integerIn = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);

export const idValue = z.string().regex(/^[\w-]{1,64}$/);
export const amountValue = integerIn(LIMITS.amount);
export const rateValue = integerIn(LIMITS.rate);
export const feeRateValue = integerIn(LIMITS.feeRate);
export const termValue = integerIn(LIMITS.termMonths);
export const instantValue = z.iso.datetime();
export const dayValue = z.iso
  .date()
  .refine((day) => day >= LIMITS.day.min && day <= LIMITS.day.max);
export const monthValue = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);
export const nameValue = z
  .string()
  .refine((name) => name.trim() !== '' && lengthOfName(name) <= LIMITS.nameLength);

/** A list in which no two items share a key. */
export function uniqueList<Item>(item: z.ZodType<Item>, key: keyof Item) {
  return z
    .array(item)
    .refine((list) => new Set(list.map((each) => each[key])).size === list.length);
}
