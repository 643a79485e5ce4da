import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore } from '@/shared/lib/state/context';
import { useAsk } from '@/shared/ui/overlay/layers';
import { SheetFrame } from '@/shared/ui/overlay/Sheet';
import { EnterPasscode } from './passcodeSteps';

/** Asks who is there before a sensitive step. With the lock off, there is nothing to ask. */
export function useAuthenticate() {
  const { t } = useWording();
  const store = useRecordsStore();
  const ask = useAsk();

  return async ({ allowBiometrics }: { allowBiometrics: boolean }): Promise<boolean> =>
    store.records().lock === null ||
    ask((answer) => (
      <SheetFrame title={t('lock.confirmTitle')} onClose={() => answer(false)}>
        <EnterPasscode allowBiometrics={allowBiometrics} onPassed={() => answer(true)} />
      </SheetFrame>
    ));
}
