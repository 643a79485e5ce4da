import { useState } from 'react';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords } from '@/shared/lib/state/context';
import { Section } from '@/shared/ui/layout';
import { ListCard, ListRow, SwitchRow } from '@/shared/ui/List';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { useSave } from '@/shared/ui/useSave';
import { useBiometrics } from './lockContext';
import { editLock } from './passcode';
import { ChoosePasscode } from './passcodeSteps';
import { useAuthenticate } from './useAuthenticate';

export function LockSettings() {
  const { t } = useWording();
  const lock = useRecords((records) => records.lock);
  const { available } = useBiometrics();
  const authenticate = useAuthenticate();
  const save = useSave();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);

  const choosePasscode = async () => setChoosing(await authenticate({ allowBiometrics: false }));
  const turnOff = async () => {
    if (!(await authenticate({ allowBiometrics: false }))) return;
    await save((records) => ({ ...records, lock: null }), t('lock.turnedOff'));
  };

  return (
    <Section title={t('lock.section')}>
      <ListCard>
        <SwitchRow
          icon="lock"
          title={t('lock.toggle')}
          detail={t('lock.toggleDetail')}
          on={lock !== null}
          onChange={(on) => (on ? choosePasscode() : turnOff())}
        />
        {lock && available && (
          <SwitchRow
            icon="fingerprint"
            title={t('lock.biometrics')}
            on={lock.biometrics}
            onChange={(biometrics) => save(editLock({ biometrics }))}
          />
        )}
        {lock && <ListRow icon="key" title={t('lock.change')} onPress={choosePasscode} />}
      </ListCard>
      {choosing && (
        <Sheet title={t('lock.newPasscode')} onClose={close}>
          <ChoosePasscode onSaved={close} />
        </Sheet>
      )}
    </Section>
  );
}
