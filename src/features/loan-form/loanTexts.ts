import { z } from 'zod';
import { type Day, dayIn, parseDayParts, plusDays, plusMonths } from '@/shared/domain/dates';
import { LIMITS } from '@/shared/domain/limits';
import { upsert } from '@/shared/domain/lists';
import { DAY_COUNTS, type Loan, LOAN_DEFAULTS, LOAN_KINDS } from '@/shared/domain/loan';
import type { Formats } from '@/shared/lib/format/formats';
import { type FieldRules, optional, orZero, textOf, unused } from '@/shared/ui/form/fieldRules';
import { termsSchema, textsOfTerms } from './termsTexts';

/** The id of the statement that a loan was started from, in place of its contract. */
export const OPENING_STATEMENT = 'opening';

export const paymentDayFor = (start: Day) =>
  Math.min(parseDayParts(start).dayOfMonth, LIMITS.paymentDay.max);

export function textsOfLoan(loan: Loan | undefined, today: Day, format: Formats) {
  const opening = loan?.statements.find(({ id }) => id === OPENING_STATEMENT);
  const start = opening?.date ?? loan?.startDate ?? today;
  return {
    fromStatement: opening !== undefined,
    name: loan?.name ?? '',
    kind: loan?.kind ?? 'mortgage',
    principal: textOf(loan?.principal, format.amountInField),
    termMonths: textOf(loan?.termMonths, String),
    startDate: format.dayInField(start),
    paymentDay: loan?.paymentDay ?? paymentDayFor(today),
    payment: textOf(opening?.payment, format.amountInField),
    ...textsOfTerms(loan?.terms, start, format),
    openingFees: textOf(loan?.openingFees || undefined, format.amountInField),
    monthlyCharge: textOf(loan?.monthlyCharge || undefined, format.amountInField),
    dayCount: loan?.dayCount ?? LOAN_DEFAULTS.dayCount,
    firstDueDate: textOf(loan?.firstDueDate, format.dayInField),
    firstPeriodByDays: loan?.firstPeriodByDays ?? false,
  };
}

export type LoanTexts = ReturnType<typeof textsOfLoan>;

function lastDueDateBy(day: Day, paymentDay: number): Day {
  const { month, dayOfMonth } = parseDayParts(day);
  return dayIn(dayOfMonth < paymentDay ? month - 1 : month, paymentDay);
}

interface Context {
  /** The loan being edited, or what a new one starts with. */
  base: Omit<
    Loan,
    'name' | 'kind' | 'principal' | 'termMonths' | 'startDate' | 'paymentDay' | 'terms'
  >;
  today: Day;
  notOnPaymentDay: string;
}

export function loanFormSchema(
  rules: FieldRules,
  texts: LoanTexts,
  context: Context,
): z.ZodType<Loan> {
  const { base, today, notOnPaymentDay } = context;
  const { fromStatement, paymentDay } = texts;
  const span = 12 * LIMITS.startWithinYears;
  const startRule = rules.day({
    min: plusMonths(today, -span),
    max: fromStatement ? today : plusMonths(today, span),
  });
  const start = startRule.safeParse(texts.startDate).data;
  const months = rules.count().safeParse(texts.termMonths).data;

  const firstDueRule = rules
    .day(start ? { min: plusDays(start, 1), max: plusMonths(start, 12) } : undefined)
    .refine((day) => parseDayParts(day).dayOfMonth === paymentDay, notOnPaymentDay);

  const fields = z.object({
    name: rules.name(),
    kind: z.enum(LOAN_KINDS),
    principal: rules.amount(LIMITS.principal),
    termMonths: rules.count(),
    startDate: startRule,
    paymentDay: z.number(),
    payment: fromStatement ? optional(rules.amount()) : unused,
    openingFees: orZero(rules.amount(LIMITS.amount)),
    monthlyCharge: orZero(rules.amount(LIMITS.amount)),
    dayCount: z.enum(DAY_COUNTS),
    firstDueDate: fromStatement ? unused : optional(firstDueRule),
    firstPeriodByDays: z.boolean(),
  });

  return z
    .intersection(fields, termsSchema(rules, texts, { start, months }))
    .transform(({ payment, ...entered }): Loan => {
      if (!fromStatement) return { ...base, ...entered };
      const { principal: balance, startDate: date, termMonths: remaining } = entered;
      const opening = { id: OPENING_STATEMENT, date, balance, payment, remaining };
      return {
        ...base,
        ...entered,
        startDate: lastDueDateBy(date, paymentDay),
        statements: upsert(base.statements, opening, 'id'),
      };
    });
}
