import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useSave } from '@/shared/ui/useSave';
import type { Attempt } from './appLock';
import { Keypad } from './Keypad';
import { useAppLock, useBiometrics, useLockState } from './lockContext';
import { PASSCODE_LENGTH, setPasscode } from './passcode';

interface EnterPasscodeProps {
  allowBiometrics: boolean;
  onPassed: () => unknown;
}

export function EnterPasscode({ allowBiometrics, onPassed }: EnterPasscodeProps) {
  const { t } = useWording();
  const appLock = useAppLock();
  const { presence } = useLockState();
  const biometrics = useBiometrics();
  const offersBiometrics = allowBiometrics && biometrics.offered;
  const [attempt, setAttempt] = useState<Attempt>();
  const [wait, setWait] = useState(appLock.secondsToWait);
  const waiting = wait > 0;

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setWait(appLock.secondsToWait()), 250);
    return () => clearInterval(timer);
  }, [appLock, waiting]);

  const tryBiometrics = async () => {
    if (await biometrics.prompt()) onPassed();
  };
  // The prompt itself makes iOS inactive, so prompting on every return would never end.
  const prompted = useRef(false);
  const promptOnce = useEffectEvent(() => {
    if (!prompted.current) void tryBiometrics();
    prompted.current = true;
  });
  useEffect(() => {
    if (offersBiometrics && presence === 'active') promptOnce();
  }, [offersBiometrics, presence]);

  const check = async (passcode: string) => {
    const result = await appLock.check(passcode);
    setAttempt(result);
    setWait(appLock.secondsToWait());
    if (result === 'right') await onPassed();
  };

  const failure =
    attempt === 'wrong' || attempt === 'notRecorded' ? t(`lock.${attempt}`) : undefined;
  return (
    <Keypad
      instruction={t('lock.enter')}
      problem={waiting ? t('lock.wait', { seconds: wait }) : failure}
      disabled={waiting}
      onComplete={check}
      onBiometrics={offersBiometrics ? tryBiometrics : undefined}
    />
  );
}

export function ChoosePasscode({ onSaved }: { onSaved: () => void }) {
  const { t } = useWording();
  const save = useSave();
  const [first, setFirst] = useState<string>();
  const [differed, setDiffered] = useState(false);

  const take = async (passcode: string) => {
    setDiffered(first !== undefined && passcode !== first);
    if (passcode === first && (await save(await setPasscode(passcode), t('lock.saved')))) onSaved();
    else setFirst(first ? undefined : passcode);
  };

  return (
    <Keypad
      instruction={first ? t('lock.repeat') : t('lock.choose', { length: PASSCODE_LENGTH })}
      problem={differed ? t('lock.differed') : undefined}
      onComplete={take}
    />
  );
}
