import { DAY_COUNTS, type Loan } from '@/shared/domain/loan';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { optionsOf } from '@/shared/ui/Choice';
import { Disclosure } from '@/shared/ui/Disclosure';
import { AmountField } from '@/shared/ui/form/AmountField';
import { DateField, SelectField, SwitchField } from '@/shared/ui/form/fields';
import type { SchemaForm } from '@/shared/ui/form/useSchemaForm';
import type { LoanTexts } from './loanTexts';
import { IndexClauseFields } from './TermsFields';

export function ContractDetails({ form }: { form: SchemaForm<LoanTexts, Loan> }) {
  const { t } = useWording();
  const { control } = form;
  return (
    <Disclosure
      card
      title={t('form.details')}
      hasError={form.hasError('openingFees', 'monthlyCharge', 'minRate', 'maxRate', 'firstDueDate')}
    >
      <AmountField
        control={control}
        name="openingFees"
        label={t('form.openingFees')}
        hint={t('form.openingFeesHint')}
      />
      <AmountField
        control={control}
        name="monthlyCharge"
        label={t('form.monthlyCharge')}
        hint={t('form.monthlyChargeHint')}
      />
      <IndexClauseFields form={form} />
      <SelectField
        control={control}
        name="dayCount"
        label={t('form.dayCount')}
        hint={t('form.dayCountHint')}
        options={optionsOf(DAY_COUNTS, (dayCount) => t(`loan.dayCount.${dayCount}`))}
      />
      {!form.texts.fromStatement && (
        <>
          <DateField
            control={control}
            name="firstDueDate"
            label={t('form.firstDueDate')}
            hint={t('form.firstDueDateHint')}
          />
          <SwitchField
            control={control}
            name="firstPeriodByDays"
            label={t('form.byDays')}
            hint={t('form.byDaysHint')}
          />
        </>
      )}
    </Disclosure>
  );
}
