import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { useConfirmDiscard } from '../overlay/useConfirm';
import type { SchemaForm } from './useSchemaForm';

interface FormSheetProps<Texts extends FieldValues, Result> {
  title: string;
  form: SchemaForm<Texts, Result>;
  submitLabel?: string;
  /** The sheet closes if this gives true, and otherwise keeps what was typed. */
  onSubmit: (result: Result) => boolean | Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Texts extends FieldValues, Result>(props: FormSheetProps<Texts, Result>) {
  const { title, form, submitLabel, onSubmit, onClose, children } = props;
  const { t } = useWording();
  const confirmDiscard = useConfirmDiscard();

  const leave = async () => {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  };
  const submit = () =>
    form.submit(async (result) => {
      if (await onSubmit(result)) onClose();
    });

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={<Button label={submitLabel ?? t('common.save')} busy={form.busy} onPress={submit} />}
    >
      {children}
    </Sheet>
  );
}
