import { useState } from 'react';
import { BackHandler } from 'react-native';
import { useEraseAll } from '@/features/recovery/useEraseAll';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { BrandMark } from '@/shared/ui/BrandMark';
import { Button } from '@/shared/ui/Button';
import { Stack } from '@/shared/ui/layout';
import { BarePage, Message } from '@/shared/ui/Message';
import { useBackButton } from '@/shared/ui/overlay/useBackButton';
import { Text } from '@/shared/ui/Text';
import { useAppLock, useBiometrics } from './lockContext';
import { ChoosePasscode, EnterPasscode } from './passcodeSteps';

export function LockScreen() {
  const { t } = useWording();
  const { open, resetSession } = useAppLock();
  const biometrics = useBiometrics();
  const eraseAll = useEraseAll();
  const [step, setStep] = useState<'enter' | 'forgot' | 'choose'>('enter');
  // Back must not reach the hidden screens underneath.
  useBackButton(() => (step === 'enter' ? BackHandler.exitApp() : setStep('enter')));

  if (step === 'forgot') {
    const reset = async () => {
      if (await biometrics.prompt()) setStep('choose');
    };
    const eraseData = async () => {
      if (await eraseAll()) resetSession();
    };
    return (
      <BarePage>
        <Message
          icon="key"
          title={t('lock.forgot')}
          body={t(biometrics.offered ? 'lock.forgotWithBiometrics' : 'lock.forgotWithout')}
        >
          {biometrics.offered && (
            <Button label={t('lock.useBiometrics')} icon="fingerprint" onPress={reset} />
          )}
          <Button
            label={t('erase.action')}
            variant={biometrics.offered ? 'quietDanger' : 'danger'}
            onPress={eraseData}
          />
          <Button label={t('common.back')} variant="quiet" onPress={() => setStep('enter')} />
        </Message>
      </BarePage>
    );
  }

  return (
    <BarePage>
      <Stack>
        <BrandMark size={64} />
        <Text variant="title" align="center" role="heading">
          {t(step === 'enter' ? 'lock.title' : 'lock.newPasscode')}
        </Text>
        {step === 'enter' ? (
          <>
            <EnterPasscode allowBiometrics onPassed={open} />
            <Button label={t('lock.forgot')} variant="quiet" onPress={() => setStep('forgot')} />
          </>
        ) : (
          <ChoosePasscode onSaved={open} />
        )}
      </Stack>
    </BarePage>
  );
}
