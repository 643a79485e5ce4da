import { PAUSE_KINDS, PREPAYMENT_MODES } from '@/shared/domain/events';
import { LOAN_DEFAULTS, type Loan, loanSchema } from '@/shared/domain/loan';
import { INDEX_CLAUSE_DEFAULTS } from '@/shared/domain/terms';
import { dayValue } from '@/shared/domain/values';
import { z } from 'zod';

const decimal = (places: number) =>
  z
    .union([z.string(), z.number()])
    .transform(String)
    .refine(
      (text) => new RegExp(`^-?\\d+(\\.\\d{1,${places}})?$`).test(text),
      `Expected decimal text with a point and up to ${places} decimals`,
    )
    .transform((text) => Math.round(Number(text) * 10 ** places));
const amount = decimal(2);
const rate = decimal(4);

// Only the decimal fields are named here; the app's own schema then checks the whole loan.
const termsFields = z
  .looseObject({
    fixedRate: rate,
    initialVariableRate: rate,
    spread: rate,
    minRate: rate,
    maxRate: rate,
  })
  .partial();
const listOf = <Item>(item: z.ZodType<Item>) => z.array(item).default([]);

const reviewFields = z.looseObject({ index: rate, rate, spread: rate }).partial();

function kindOf(review: z.infer<typeof reviewFields>) {
  if (review.skipped) return 'skipped';
  if (review.rate !== undefined) return 'letter';
  return review.indexPeriod ? 'fetched' : 'manual';
}

const numbered = <Event>(events: Event[]) =>
  events.map((event, position) => ({ ...event, id: String(position + 1) }));

const caseFields = z.object({
  id: z.string(),
  today: dayValue.optional(),
  loan: termsFields.extend({
    principal: amount,
    openingFees: amount.default(0),
    monthlyCharge: amount.default(0),
  }),
  reviews: listOf(reviewFields),
  prepayments: listOf(
    z.looseObject({ amount, mode: z.enum(PREPAYMENT_MODES), feePct: rate.default(0) }),
  ),
  statements: listOf(
    z.looseObject({ balance: amount, payment: amount.optional(), rate: rate.optional() }),
  ),
  pauses: listOf(
    z.looseObject({ kind: z.enum(PAUSE_KINDS), extendsTerm: z.boolean().default(false) }),
  ),
  changes: listOf(termsFields),
});

const NO_TIME = new Date(0).toISOString();

/** A test case, turned into one of the app's loans. */
export const caseSchema: z.ZodType<{ id: string; today?: string; loan: Loan }> = caseFields
  .transform((given): unknown => ({
    id: given.id,
    today: given.today,
    loan: {
      ...LOAN_DEFAULTS,
      ...given.loan,
      id: 'case',
      name: 'Case',
      kind: 'mortgage',
      createdAt: NO_TIME,
      updatedAt: NO_TIME,
      terms: { ...INDEX_CLAUSE_DEFAULTS, ...given.loan },
      reviews: given.reviews.map((review) => ({ ...review, kind: kindOf(review) })),
      prepayments: numbered(given.prepayments.map((each) => ({ ...each, feeRate: each.feePct }))),
      statements: numbered(given.statements),
      pauses: numbered(given.pauses),
      changes: numbered(
        given.changes.map((each) => ({ ...each, terms: { ...INDEX_CLAUSE_DEFAULTS, ...each } })),
      ),
    },
  }))
  .pipe(z.object({ id: z.string(), today: dayValue.optional(), loan: loanSchema }));
