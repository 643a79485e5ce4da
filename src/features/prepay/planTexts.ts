import { z } from 'zod';
import type { Day } from '@/shared/domain/dates';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { PREPAYMENT_MODES } from '@/shared/domain/events';
import { LIMITS } from '@/shared/domain/limits';
import type { Loan } from '@/shared/domain/loan';
import type { Rate } from '@/shared/domain/money';
import {
  defaultSimulationDay,
  isInsidePause,
  simulationDays,
} from '@/shared/domain/prepay/simulate';
import { type Plan, REPEATS } from '@/shared/domain/prepay/simulation';
import { balanceOn } from '@/shared/domain/summary';
import type { Formats } from '@/shared/lib/format/formats';
import { type FieldRules, optional, orZero, textOf, unused } from '@/shared/ui/form/fieldRules';

export const feeRule = (rules: FieldRules) => orZero(rules.rate(LIMITS.feeRate));
export const feeText = (feeRate: Rate, format: Formats) =>
  textOf(feeRate || undefined, format.plainRate);

export function textsOfPlan(loan: Loan, plan: Plan | undefined, today: Day, format: Formats) {
  return {
    amount: textOf(plan?.amount, format.amountInField),
    date: format.dayInField(plan?.date ?? defaultSimulationDay(loan, today)),
    mode: plan?.mode ?? 'term',
    repeat: plan?.repeat ?? 'once',
    until: textOf(plan?.until, format.dayInField),
    feeRate: feeText(plan?.feeRate ?? loan.prepaymentFeeRate, format),
  };
}

export type PlanTexts = ReturnType<typeof textsOfPlan>;

/** All of a plan but its amount and mode, which is what working backwards starts from. */
export function timingSchema(loan: Loan, rules: FieldRules, texts: PlanTexts) {
  const days = simulationDays(loan);
  const date = rules.day(days);
  const untilDays = {
    min: date.safeParse(texts.date).data ?? days.min,
    max: scheduleOf(loan).endDate,
  };
  return z.object({
    date,
    repeat: z.enum(REPEATS),
    until: texts.repeat === 'once' ? unused : optional(rules.day(untilDays)),
    feeRate: feeRule(rules),
  });
}

export function planSchema(loan: Loan, rules: FieldRules, texts: PlanTexts): z.ZodType<Plan> {
  const timing = timingSchema(loan, rules, texts);
  const date = timing.shape.date.safeParse(texts.date).data;
  const max = Math.min(LIMITS.amount.max, date ? balanceOn(loan, date) - 1 : Infinity);
  return timing
    .extend({ amount: rules.amount({ min: 1, max }), mode: z.enum(PREPAYMENT_MODES) })
    .transform((plan): Plan =>
      isInsidePause(loan, plan.date) ? { ...plan, mode: 'payment' } : plan,
    );
}
