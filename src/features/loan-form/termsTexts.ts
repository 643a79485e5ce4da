import { z } from 'zod';
import { type Day, plusMonths } from '@/shared/domain/dates';
import { LIMITS } from '@/shared/domain/limits';
import {
  INDEX_CLAUSE_DEFAULTS,
  INDEX_LAGS,
  type IndexLag,
  type RateTerms,
  type RateType,
  REVIEW_PERIODS,
  type Tenor,
  TENORS,
} from '@/shared/domain/terms';
import type { Formats } from '@/shared/lib/format/formats';
import { type FieldRules, optional, textOf } from '@/shared/ui/form/fieldRules';

export interface TermsTexts {
  rateType: RateType;
  fixedRate: string;
  fixedMonths: string;
  indexTenor: Tenor;
  spread: string;
  reviewMonths: number;
  initialVariableRate: string;
  firstReviewDate: string;
  indexLagMonths: IndexLag;
  minRate: string;
  maxRate: string;
  indexFloorAtZero: boolean;
}

export function textsOfTerms(
  terms: RateTerms | undefined,
  start: Day,
  format: Formats,
): TermsTexts {
  const fixed = terms?.rateType === 'variable' ? undefined : terms;
  const indexed = terms?.rateType === 'fixed' ? undefined : terms;
  const { minRate, maxRate, indexLagMonths, indexFloorAtZero } = indexed ?? INDEX_CLAUSE_DEFAULTS;
  const reviewMonths = indexed?.reviewMonths ?? 12;
  return {
    rateType: terms?.rateType ?? 'fixed',
    fixedRate: textOf(fixed?.fixedRate, format.plainRate),
    fixedMonths: terms?.rateType === 'mixed' ? String(terms.fixedMonths) : '',
    indexTenor: indexed?.indexTenor ?? 'EURIBOR_12M',
    spread: textOf(indexed?.spread, format.plainRate),
    reviewMonths,
    initialVariableRate: textOf(indexed?.initialVariableRate, format.plainRate),
    firstReviewDate: format.dayInField(
      terms?.rateType === 'variable' ? terms.firstReviewDate : plusMonths(start, reviewMonths),
    ),
    indexLagMonths,
    minRate: minRate === INDEX_CLAUSE_DEFAULTS.minRate ? '' : format.plainRate(minRate),
    maxRate: maxRate === INDEX_CLAUSE_DEFAULTS.maxRate ? '' : format.plainRate(maxRate),
    indexFloorAtZero,
  };
}

/** Judges only the fields of the chosen rate type. The terms run for `months` from `start`. */
export function termsSchema(
  rules: FieldRules,
  texts: TermsTexts,
  { start, months = LIMITS.termMonths.max }: { start?: Day; months?: number },
): z.ZodType<{ terms: RateTerms }> {
  const asTerms = (terms: RateTerms) => ({ terms });
  if (texts.rateType === 'fixed') {
    return z.object({ rateType: z.literal('fixed'), fixedRate: rules.rate() }).transform(asTerms);
  }

  const floor = rules.rate().safeParse(texts.minRate).data ?? INDEX_CLAUSE_DEFAULTS.minRate;
  const clause = {
    indexTenor: z.enum(TENORS),
    spread: rules.rate(),
    reviewMonths: z.literal(REVIEW_PERIODS),
    indexLagMonths: z.literal(INDEX_LAGS),
    minRate: optional(rules.rate()).transform(() => floor),
    maxRate: optional(rules.rate({ ...LIMITS.rate, min: floor })).transform(
      (rate) => rate ?? INDEX_CLAUSE_DEFAULTS.maxRate,
    ),
    indexFloorAtZero: z.boolean(),
  };
  if (texts.rateType === 'variable') {
    return z
      .object({
        ...clause,
        rateType: z.literal('variable'),
        initialVariableRate: rules.rate(),
        firstReviewDate: rules.day(
          start ? { min: start, max: plusMonths(start, Math.max(months, 12)) } : undefined,
        ),
      })
      .transform(asTerms);
  }
  return z
    .object({
      ...clause,
      rateType: z.literal('mixed'),
      fixedRate: rules.rate(),
      fixedMonths: rules.count({ min: 1, max: months - 1 }),
      initialVariableRate: optional(rules.rate()),
    })
    .transform(asTerms);
}
