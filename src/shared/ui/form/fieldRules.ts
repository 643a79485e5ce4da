import { z } from 'zod';
import type { Day } from '@/shared/domain/dates';
import { readDay } from '@/shared/domain/input/days';
import { readAmount, readCount, readRate } from '@/shared/domain/input/numbers';
import type { Reading } from '@/shared/domain/input/reading';
import { lengthOfName, LIMITS } from '@/shared/domain/limits';
import type { Wording } from '@/shared/lib/i18n/wording';

export interface Bounds<Value> {
  min: Value;
  max: Value;
}

/** Schemas that turn a field's text into its value, or into a message that names the cause. */
export function fieldRules({ t, format }: Wording) {
  const pattern = t(`input.datePattern.${format.dateOrder}`);

  const rule =
    <Value extends number | string>(
      kind: 'amount' | 'rate' | 'count' | 'day',
      read: (text: string) => Reading<Value>,
      write: (value: Value) => string,
      limits: Bounds<Value>,
    ) =>
    ({ min, max } = limits) =>
      z.string().transform((text, context) => {
        const reading = read(text);
        if (reading.ok && reading.value >= min && reading.value <= max) return reading.value;
        context.addIssue(
          reading.ok
            ? t(`input.range.${kind}`, { min: write(min), max: write(max) })
            : reading.problem === 'empty'
              ? t(`input.empty.${kind}`)
              : t(`input.${reading.problem}`, { pattern }),
        );
        return z.NEVER;
      });

  return {
    amount: rule<number>('amount', readAmount, format.money, { min: 1, max: LIMITS.amount.max }),
    rate: rule<number>('rate', readRate, format.rate, LIMITS.rate),
    count: rule<number>('count', readCount, String, LIMITS.termMonths),
    day: rule<Day>('day', (text) => readDay(text, format.dateOrder), format.day, LIMITS.day),
    name: () =>
      z
        .string()
        .trim()
        .min(1, t('input.empty.name'))
        .refine(
          (name) => lengthOfName(name) <= LIMITS.nameLength,
          t('input.nameTooLong', { most: LIMITS.nameLength }),
        ),
  };
}

export type FieldRules = ReturnType<typeof fieldRules>;

/** An empty field gives no value, instead of an error. */
export function optional<Value>(rule: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(rule.optional());
}

/** The text for a field whose value may be missing. */
export function textOf<Value>(value: Value | undefined, write: (value: Value) => string): string {
  return value === undefined ? '' : write(value);
}

export const orZero = (rule: z.ZodType<number, string>) =>
  optional(rule).transform((value) => value ?? 0);

/** For a field that is not on show. */
export const unused = z.unknown().transform(() => undefined);
