import { z } from 'zod';
import { LIMITS } from './limits';
import { dayValue, rateValue, termValue } from './values';

export const TENORS = ['EURIBOR_12M', 'EURIBOR_6M', 'EURIBOR_3M'] as const;
export const REVIEW_PERIODS = [12, 6, 3] as const;
export const INDEX_LAGS = [1, 2, 3] as const;

const indexClause = z.object({
  indexTenor: z.enum(TENORS),
  spread: rateValue,
  reviewMonths: z.literal(REVIEW_PERIODS),
  /** How many months before a review its Euribor average is taken. */
  indexLagMonths: z.literal(INDEX_LAGS),
  minRate: rateValue,
  maxRate: rateValue,
  indexFloorAtZero: z.boolean(),
});

export const INDEX_CLAUSE_DEFAULTS = {
  indexLagMonths: 1,
  minRate: 0,
  maxRate: LIMITS.rate.max,
  indexFloorAtZero: false,
} as const;

export const rateTermsSchema = z.discriminatedUnion('rateType', [
  z.object({ rateType: z.literal('fixed'), fixedRate: rateValue }),
  indexClause.extend({
    rateType: z.literal('variable'),
    initialVariableRate: rateValue,
    firstReviewDate: dayValue,
  }),
  indexClause.extend({
    rateType: z.literal('mixed'),
    fixedRate: rateValue,
    fixedMonths: termValue,
    initialVariableRate: rateValue.optional(),
  }),
]);

export type Tenor = (typeof TENORS)[number];
export type IndexLag = (typeof INDEX_LAGS)[number];
export type RateTerms = z.infer<typeof rateTermsSchema>;
export type RateType = RateTerms['rateType'];
export type IndexedTerms = Exclude<RateTerms, { rateType: 'fixed' }>;
