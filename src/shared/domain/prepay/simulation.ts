import { z } from 'zod';
import { prepaymentSchema } from '../events';
import { dayValue, instantValue, nameValue } from '../values';

/** A saved what-if, with the figures that it showed when it was saved. */
export const simulationSchema = prepaymentSchema.extend({
  label: nameValue,
  newPayment: z.int(),
  newEndDate: dayValue,
  monthsSaved: z.int(),
  interestSaved: z.int(),
  createdAt: instantValue,
});

export type Simulation = z.infer<typeof simulationSchema>;
