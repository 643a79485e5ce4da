import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { requiredContext, useRecords, useServices } from '@/shared/lib/state/context';
import type { AppLock } from './appLock';

export const [AppLockContext, useAppLock] = requiredContext<AppLock>('The lock');

export const useLockState = () => useStore(useAppLock().state);

/** Asked again on each return, since biometrics are enrolled outside the app. */
export function useBiometrics() {
  const { biometrics } = useServices();
  const { t } = useWording();
  const { presence } = useLockState();
  const wanted = useRecords(({ lock }) => lock?.biometrics ?? false);
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    if (presence === 'active') void biometrics.isAvailable().then(setAvailable);
  }, [biometrics, presence]);

  return {
    available,
    offered: available && wanted,
    prompt: () =>
      biometrics.authenticate({ message: t('lock.prompt'), cancelLabel: t('lock.usePasscode') }),
  };
}
