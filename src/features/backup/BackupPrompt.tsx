import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords } from '@/shared/lib/state/context';
import { editBackup } from '@/shared/lib/state/edits';
import { Notice } from '@/shared/ui/Notice';
import { useSave } from '@/shared/ui/useSave';
import { useBackUp } from './useBackUp';

/** Shows while the loans have changes that no backup holds, until it is dismissed. */
export function BackupPrompt() {
  const { t } = useWording();
  const stamp = useRecords(({ loansStamp }) => loansStamp);
  const { savedStamp, dismissedStamp, lastAt } = useRecords(({ backup }) => backup);
  const { backUp, busy } = useBackUp();
  const save = useSave();
  if (stamp === savedStamp || stamp === dismissedStamp) return null;
  return (
    <Notice
      tone="info"
      icon="shield"
      title={t(lastAt ? 'backup.promptBehind' : 'backup.never')}
      body={t('backup.promptBody')}
      actions={[
        { label: t('backup.action'), busy, onPress: backUp },
        { label: t('common.dismiss'), onPress: () => save(editBackup({ dismissedStamp: stamp })) },
      ]}
    />
  );
}
