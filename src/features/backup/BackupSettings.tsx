import { dayOf } from '@/shared/domain/dates';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords } from '@/shared/lib/state/context';
import { Section } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { useBackUp } from './useBackUp';
import { useRestore } from './useRestore';

export function BackupSettings() {
  const { t, format } = useWording();
  const { lastAt, recoveryCode } = useRecords(({ backup }) => backup);
  const { backUp, showCode } = useBackUp();
  const restore = useRestore();
  return (
    <Section title={t('backup.section')}>
      <ListCard>
        <ListRow
          icon="shield"
          title={t('backup.action')}
          detail={
            lastAt
              ? t('backup.last', { date: format.day(dayOf(new Date(lastAt))) })
              : t('backup.never')
          }
          onPress={backUp}
        />
        {recoveryCode && (
          <ListRow icon="key" title={t('backup.showCode')} onPress={() => showCode(recoveryCode)} />
        )}
        <ListRow icon="restore" title={t('restore.action')} onPress={restore} />
      </ListCard>
    </Section>
  );
}
