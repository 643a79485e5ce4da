import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { ignore } from '@/shared/lib/queue';
import { useServices } from '@/shared/lib/state/context';
import { useAsk } from '@/shared/ui/overlay/layers';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { useBusy } from '@/shared/ui/useSave';
import { type BackupProblem, backupProblemOf } from './backupError';
import { readBackupFile, type SealedBackup } from './backupFile';
import { RestoreSheet } from './RestoreSheet';

/** Picks a file and takes the user through restoring it. */
export function useRestore(): () => Promise<void> {
  const { t } = useWording();
  const { files } = useServices();
  const ask = useAsk();
  const confirm = useConfirm();
  const [, run] = useBusy();

  async function pickBackup(): Promise<SealedBackup | BackupProblem | null> {
    try {
      const file = await files.pick();
      return file && (await readBackupFile(file));
    } catch (error) {
      return backupProblemOf(error);
    } finally {
      await files.clearTemporary().catch(ignore);
    }
  }

  async function restore(): Promise<void> {
    const picked = await pickBackup();
    if (typeof picked === 'string') {
      const body = t(`restore.problem.${picked}`);
      if (await confirm({ title: t('restore.cannotOpen'), body, yes: t('restore.pickAnother') }))
        await restore();
    } else if (picked) {
      await ask((answer) => <RestoreSheet file={picked} onClose={() => answer(true)} />);
    }
  }
  return () => run(restore);
}
