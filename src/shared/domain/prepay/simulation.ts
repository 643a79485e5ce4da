import { z } from 'zod';
import { prepaymentSchema } from '../events';
import { dayValue, idValue, instantValue, nameValue, rateValue } from '../values';

export const REPEATS = ['once', 'monthly', 'yearly'] as const;

const planSchema = prepaymentSchema
  .omit({ id: true })
  .extend({ repeat: z.enum(REPEATS), until: dayValue.optional() });

const figuresSchema = z.object({
  newPayment: z.int(),
  newEndDate: z.iso.date(),
  monthsSaved: z.int(),
  interestSaved: z.int(),
  /** The fee, and the interest accrued on the amount since the last due date. */
  costs: z.int(),
  totalPrepaid: z.int(),
  count: z.int(),
});

/** Inside a pause a prepayment cannot shorten the term, so that mode has no figures. */
const comparisonSchema = z.object({
  term: figuresSchema.optional(),
  payment: figuresSchema,
  /** The first rate ahead and the last. They differ where the contract already says so. */
  rate: rateValue,
  finalRate: rateValue,
});

/** A saved what-if, with the figures that it showed when it was saved. */
export const simulationSchema = z.object({
  id: idValue,
  label: nameValue,
  plan: planSchema,
  comparison: comparisonSchema,
  createdAt: instantValue,
});

export type Plan = z.infer<typeof planSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type Comparison = z.infer<typeof comparisonSchema>;
export type Simulation = z.infer<typeof simulationSchema>;

export const netSavingOf = ({ interestSaved, costs }: Figures) => interestSaved - costs;
