import { useAuthenticate } from '@/features/lock/useAuthenticate';
import { dayOf } from '@/shared/domain/dates';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore, useServices } from '@/shared/lib/state/context';
import { editBackup } from '@/shared/lib/state/edits';
import { useAsk } from '@/shared/ui/overlay/layers';
import { showToast } from '@/shared/ui/overlay/toast';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { useBusy, useSave } from '@/shared/ui/useSave';
import { writeBackup } from './backupFile';
import { createRecoveryCode } from './recoveryCode';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

export function useBackUp() {
  const { t } = useWording();
  const { files, clock } = useServices();
  const store = useRecordsStore();
  const authenticate = useAuthenticate();
  const ask = useAsk();
  const confirm = useConfirm();
  const save = useSave();
  const [busy, run] = useBusy();

  const present = (code: string, confirmLabel: string) =>
    ask((answer) => (
      <RecoveryCodeSheet code={code} confirmLabel={confirmLabel} onAnswer={answer} />
    ));

  async function firstCode(): Promise<string | undefined> {
    const recoveryCode = await createRecoveryCode();
    const kept = await present(recoveryCode, t('backup.codeKept'));
    return kept && (await save(editBackup({ recoveryCode }))) ? recoveryCode : undefined;
  }

  async function backUp(): Promise<void> {
    if (!(await authenticate({ allowBiometrics: true }))) return;
    const code = store.records().backup.recoveryCode ?? (await firstCode());
    if (!code) return;

    const { loans, settings, loansStamp } = store.records();
    const createdAt = new Date(clock.now()).toISOString();
    try {
      await files.shareText({
        name: `quitanza-${dayOf(clock.now())}.quitanza`,
        mimeType: 'application/octet-stream',
        text: await writeBackup({ createdAt, loans, settings }, code),
      });
    } catch {
      return showToast('error', t('common.shareFailed'));
    }
    // The share sheet closes in the same way whether or not the file was saved.
    if (await confirm(t('backup.savedQuestion', { returnObjects: true }))) {
      await save(editBackup({ lastAt: createdAt, savedStamp: loansStamp }), t('backup.done'));
    }
  }

  async function showCode(code: string): Promise<void> {
    if (await authenticate({ allowBiometrics: true })) await present(code, t('common.done'));
  }

  return { busy, backUp: () => run(backUp), showCode };
}
