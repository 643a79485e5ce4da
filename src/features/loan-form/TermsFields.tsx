import { type Day, plusDays, plusMonths } from '@/shared/domain/dates';
import { INDEX_LAGS, REVIEW_PERIODS, TENORS } from '@/shared/domain/terms';
import { tenorName } from '@/shared/lib/format/loanWords';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { optionsOf } from '@/shared/ui/Choice';
import {
  DateField,
  MonthsField,
  RateField,
  SegmentedField,
  SelectField,
  SwitchField,
} from '@/shared/ui/form/fields';
import type { SchemaForm } from '@/shared/ui/form/useSchemaForm';
import { FieldPair, Note } from '@/shared/ui/layout';
import type { TermsTexts } from './termsTexts';
import { useSuggestion } from './useSuggestion';

const RATE_TYPES = ['fixed', 'variable', 'mixed'] as const;

/** The compiler cannot see that a larger form's field names include these. */
const termsPartOf = (form: unknown) => form as SchemaForm<TermsTexts, unknown>;

interface TermsFieldsProps<Texts extends TermsTexts, Result> {
  form: SchemaForm<Texts, Result>;
  /** When the terms begin, for suggesting the first review. Left out once they are saved. */
  suggestFrom: Day | undefined;
  /** The due date of the terms' `n`th installment, where the form says enough to know it. */
  dueDateAfter: (n: number) => Day | undefined;
  /** For a loan started from a statement, the first period is the current one. */
  ongoing?: boolean;
}

export function TermsFields<Texts extends TermsTexts, Result>(
  props: TermsFieldsProps<Texts, Result>,
) {
  const { suggestFrom, dueDateAfter, ongoing } = props;
  const { control, texts, rules, set } = termsPartOf(props.form);
  const { t, format } = useWording();
  const { rateType, reviewMonths } = texts;
  const words = ongoing ? 'form.ongoing' : 'form.fromStart';

  useSuggestion<number>(
    suggestFrom ? REVIEW_PERIODS[TENORS.indexOf(texts.indexTenor)] : undefined,
    reviewMonths,
    (months) => set('reviewMonths', months),
  );
  useSuggestion(
    suggestFrom && format.dayInField(plusMonths(suggestFrom, reviewMonths)),
    texts.firstReviewDate,
    (date) => set('firstReviewDate', date),
  );
  const fixedMonths = rules.count().safeParse(texts.fixedMonths).data;
  const lastFixed = fixedMonths === undefined ? undefined : dueDateAfter(fixedMonths);

  return (
    <>
      <SegmentedField
        control={control}
        name="rateType"
        label={t('form.rateType')}
        options={optionsOf(RATE_TYPES, (type) => t(`loan.rateType.${type}`))}
      />
      {rateType === 'fixed' && (
        <RateField
          control={control}
          name="fixedRate"
          label={t('form.annualRate')}
          hint={t('form.annualRateHint')}
        />
      )}
      {rateType === 'mixed' && (
        <FieldPair>
          <RateField control={control} name="fixedRate" label={t('form.fixedRate')} />
          <MonthsField control={control} name="fixedMonths" label={t(`${words}.fixedMonths`)} />
        </FieldPair>
      )}
      {rateType === 'mixed' && lastFixed && (
        <Note>{t('form.firstReviewOn', { date: format.dayInWords(plusDays(lastFixed, 1)) })}</Note>
      )}
      {rateType !== 'fixed' && (
        <>
          <FieldPair>
            <SelectField
              control={control}
              name="indexTenor"
              label={t('form.index')}
              options={optionsOf(TENORS, tenorName)}
            />
            <RateField control={control} name="spread" label={t('form.spread')} />
          </FieldPair>
          <FieldPair>
            <SelectField
              control={control}
              name="reviewMonths"
              label={t('form.reviewPeriod')}
              options={optionsOf(REVIEW_PERIODS, (count) => t('common.months', { count }))}
            />
            {rateType === 'variable' && (
              <DateField control={control} name="firstReviewDate" label={t(`${words}.review`)} />
            )}
          </FieldPair>
          <RateField
            control={control}
            name="initialVariableRate"
            label={rateType === 'mixed' ? t('form.firstVariableRate') : t(`${words}.rate`)}
            hint={rateType === 'mixed' ? t('form.firstVariableRateHint') : t(`${words}.rateHint`)}
          />
        </>
      )}
    </>
  );
}

/** The contract's small print on the index. Nothing for a fixed rate. */
export function IndexClauseFields<Texts extends TermsTexts, Result>(props: {
  form: SchemaForm<Texts, Result>;
}) {
  const { control, texts } = termsPartOf(props.form);
  const { t } = useWording();
  if (texts.rateType === 'fixed') return null;
  return (
    <>
      <SelectField
        control={control}
        name="indexLagMonths"
        label={t('form.indexMonth')}
        hint={t('form.indexMonthHint')}
        options={optionsOf(INDEX_LAGS, (count) => t('reviews.lag', { count }))}
      />
      <FieldPair>
        <RateField control={control} name="minRate" label={t('form.minRate')} />
        <RateField control={control} name="maxRate" label={t('form.maxRate')} />
      </FieldPair>
      <Note>{t('form.limitsHint')}</Note>
      <SwitchField
        control={control}
        name="indexFloorAtZero"
        label={t('form.indexFloor')}
        hint={t('form.indexFloorHint')}
      />
    </>
  );
}
