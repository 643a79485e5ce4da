import { z } from 'zod';
import { LIMITS } from './limits';
import { rateTermsSchema } from './terms';
import {
  amountValue,
  dayValue,
  feeRateValue,
  idValue,
  integerIn,
  monthValue,
  rateValue,
  termValue,
} from './values';

export const PREPAYMENT_MODES = ['term', 'payment'] as const;
export const PAUSE_KINDS = ['interestOnly', 'holiday'] as const;

/** A new spread holds from that review on. */
const appliedReview = z.object({ date: dayValue, spread: rateValue.optional() });

/** What the borrower said of the review on that date. A review with no record is pending. */
export const reviewSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('skipped'), date: dayValue }),
  appliedReview.extend({ kind: z.literal('manual'), index: rateValue }),
  appliedReview.extend({ kind: z.literal('fetched'), index: rateValue, indexPeriod: monthValue }),
  appliedReview.extend({ kind: z.literal('letter'), rate: rateValue }),
]);

const datedEvent = z.object({ id: idValue, date: dayValue });

export const prepaymentSchema = datedEvent.extend({
  amount: amountValue.positive(),
  mode: z.enum(PREPAYMENT_MODES),
  feeRate: feeRateValue,
});

export const statementSchema = datedEvent.extend({
  balance: amountValue,
  payment: amountValue.positive().optional(),
  remaining: termValue.optional(),
  rate: rateValue.optional(),
});

export const pauseSchema = datedEvent.extend({
  kind: z.enum(PAUSE_KINDS),
  months: integerIn(LIMITS.pauseMonths),
  extendsTerm: z.boolean(),
});

export const termsChangeSchema = datedEvent.extend({
  terms: rateTermsSchema,
  remaining: termValue.optional(),
});

export type Review = z.infer<typeof reviewSchema>;
export type Prepayment = z.infer<typeof prepaymentSchema>;
export type PrepaymentMode = Prepayment['mode'];
export type Statement = z.infer<typeof statementSchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type PauseKind = Pause['kind'];
export type TermsChange = z.infer<typeof termsChangeSchema>;
