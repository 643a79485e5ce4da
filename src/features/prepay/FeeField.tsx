import type { FieldValues } from 'react-hook-form';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { RateField } from '@/shared/ui/form/fields';
import type { FieldProps } from '@/shared/ui/form/TextField';

export function FeeField<Texts extends FieldValues>(props: Omit<FieldProps<Texts>, 'label'>) {
  const { t } = useWording();
  return <RateField {...props} signed={false} label={t('prepayment.fee')} />;
}
