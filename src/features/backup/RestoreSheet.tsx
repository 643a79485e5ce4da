import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/form/TextField';
import { SheetFrame } from '@/shared/ui/overlay/Sheet';
import { useConfirmDiscard } from '@/shared/ui/overlay/useConfirm';
import { backupProblemOf } from './backupError';
import { type BackupContent, openBackup, type SealedBackup } from './backupFile';
import { readRecoveryCode } from './recoveryCode';
import { RestorePreview } from './RestorePreview';

export function RestoreSheet({ file, onClose }: { file: SealedBackup; onClose: () => void }) {
  const { t } = useWording();
  const confirmDiscard = useConfirmDiscard();
  const [opened, setOpened] = useState<{ backup: BackupContent; code: string }>();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { typed: '' } });
  const { isDirty, isSubmitting } = formState;

  const open = handleSubmit(async ({ typed }) => {
    try {
      const code = await readRecoveryCode(typed);
      setOpened({ code, backup: await openBackup(file, code) });
    } catch (error) {
      setError('typed', { message: t(`restore.problem.${backupProblemOf(error)}`) });
    }
  });
  const leave = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  if (opened) return <RestorePreview {...opened} onCancel={leave} onRestored={onClose} />;
  return (
    <SheetFrame
      title={t('restore.action')}
      onClose={leave}
      footer={<Button label={t('restore.open')} busy={isSubmitting} onPress={open} />}
    >
      <TextField
        control={control}
        name="typed"
        label={t('backup.codeTitle')}
        hint={t('restore.codeHint')}
        input={{
          autoCapitalize: 'characters',
          spellCheck: false,
          multiline: true,
          numberOfLines: 2,
        }}
      />
    </SheetFrame>
  );
}
