import { useRestore } from '@/features/backup/useRestore';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore } from '@/shared/lib/state/context';
import type { StoreStatus } from '@/shared/lib/state/recordsStore';
import { Button } from '@/shared/ui/Button';
import { BarePage, Message } from '@/shared/ui/Message';
import { LayerHost } from '@/shared/ui/overlay/layers';
import { useBusy, useSave } from '@/shared/ui/useSave';
import { useEraseAll } from './useEraseAll';

interface RecoveryProps {
  problem: Exclude<StoreStatus, 'loading' | 'opened' | 'keyLost'>;
}

function Choices({ problem }: RecoveryProps) {
  const { t } = useWording();
  const store = useRecordsStore();
  const overwrite = useSave('overwrite');
  const restore = useRestore();
  const eraseAll = useEraseAll();
  const [busy, run] = useBusy();
  const retry = { label: t('common.retry'), busy, onPress: () => run(store.open) };

  if (problem === 'mayBeOlder') {
    return (
      <>
        <Button
          label={t('storage.useSecondCopy')}
          onPress={() => overwrite((records) => records)}
        />
        <Button {...retry} variant="quiet" />
      </>
    );
  }
  return (
    <>
      <Button {...retry} />
      {problem !== 'keystoreBusy' && (
        <Button label={t('restore.action')} variant="secondary" onPress={restore} />
      )}
      <Button label={t('erase.action')} variant="quietDanger" onPress={eraseAll} />
    </>
  );
}

/** Stands in front of the app while its data has not opened. Nothing is written unasked. */
export function RecoveryScreen({ problem }: RecoveryProps) {
  const { t } = useWording();
  return (
    <LayerHost>
      <BarePage>
        <Message
          icon="warning"
          title={t(`storage.${problem}.title`)}
          body={t(`storage.${problem}.body`)}
        >
          <Choices problem={problem} />
        </Message>
      </BarePage>
    </LayerHost>
  );
}
