import { LIMITS } from '@/shared/domain/limits';
import { integersIn } from '@/shared/domain/lists';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { type ChoiceProps, optionsOf } from '@/shared/ui/Choice';
import { Select } from '@/shared/ui/form/Select';

type LeadDaysSelectProps = Omit<ChoiceProps<number>, 'options'> & {
  days?: number[];
  hint?: string;
};

export function LeadDaysSelect({
  days = integersIn(LIMITS.reminderLeadDays),
  ...props
}: LeadDaysSelectProps) {
  const { t } = useWording();
  const choices = days.includes(props.value) ? days : [...days, props.value];
  const options = optionsOf(choices, (count) =>
    count === 0 ? t('reminders.sameDay') : t('reminders.daysBefore', { count }),
  );
  return <Select {...props} options={options} />;
}
