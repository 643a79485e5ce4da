import { z } from 'zod';
import {
  pauseSchema,
  prepaymentSchema,
  reviewSchema,
  statementSchema,
  termsChangeSchema,
} from './events';
import { LIMITS } from './limits';
import { simulationSchema } from './prepay/simulation';
import { rateTermsSchema } from './terms';
import {
  amountValue,
  dayValue,
  feeRateValue,
  idValue,
  instantValue,
  integerIn,
  nameValue,
  termValue,
  uniqueList,
} from './values';

export const LOAN_KINDS = ['mortgage', 'personal', 'car', 'other'] as const;
export const DAY_COUNTS = ['30/360', 'ACT/360', 'ACT/365'] as const;

const loanFactsSchema = z.object({
  principal: integerIn(LIMITS.principal),
  startDate: dayValue,
  termMonths: termValue,
  paymentDay: integerIn(LIMITS.paymentDay),
  terms: rateTermsSchema,
  dayCount: z.enum(DAY_COUNTS),
  firstDueDate: dayValue.optional(),
  firstPeriodByDays: z.boolean(),
  reviews: uniqueList(reviewSchema, 'date'),
  prepayments: uniqueList(prepaymentSchema, 'id'),
  statements: uniqueList(statementSchema, 'id'),
  pauses: uniqueList(pauseSchema, 'id'),
  changes: uniqueList(termsChangeSchema, 'id'),
});

export const loanSchema = loanFactsSchema
  .extend({
    id: idValue,
    name: nameValue,
    kind: z.enum(LOAN_KINDS),
    openingFees: amountValue,
    monthlyCharge: amountValue,
    /** The lender's fee on early repayments, remembered for the next one. */
    prepaymentFeeRate: feeRateValue,
    remindersOn: z.boolean(),
    reminderLeadDays: integerIn(LIMITS.reminderLeadDays),
    simulations: uniqueList(simulationSchema, 'id'),
    createdAt: instantValue,
    updatedAt: instantValue,
  })
  .refine(
    ({ firstDueDate, startDate, paymentDay }) =>
      !firstDueDate || (firstDueDate > startDate && Number(firstDueDate.slice(8)) === paymentDay),
  )
  .refine(({ terms, termMonths }) => terms.rateType !== 'mixed' || terms.fixedMonths < termMonths);

/** A contract and its dated events: all that the engine reads. */
export type LoanFacts = z.infer<typeof loanFactsSchema>;

/** Everything that belongs to a loan is inside it, so deleting one leaves nothing behind. */
export type Loan = z.infer<typeof loanSchema>;
export type DayCount = Loan['dayCount'];

export const LOAN_DEFAULTS = {
  dayCount: '30/360',
  firstPeriodByDays: false,
  reviews: [],
  prepayments: [],
  statements: [],
  pauses: [],
  changes: [],
  openingFees: 0,
  monthlyCharge: 0,
  prepaymentFeeRate: 0,
  remindersOn: false,
  reminderLeadDays: 3,
  simulations: [],
} satisfies Partial<Loan>;
