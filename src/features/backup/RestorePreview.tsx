import { useState } from 'react';
import { dayOf } from '@/shared/domain/dates';
import { LIMITS } from '@/shared/domain/limits';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecords, useStoreStatus } from '@/shared/lib/state/context';
import { isUsable } from '@/shared/lib/state/recordsStore';
import { Button } from '@/shared/ui/Button';
import { optionsOf, Segmented } from '@/shared/ui/Choice';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { SheetFrame } from '@/shared/ui/overlay/Sheet';
import { Text } from '@/shared/ui/Text';
import { useBusy, useSave } from '@/shared/ui/useSave';
import type { BackupContent } from './backupFile';
import { addFromBackup, newLoansIn, replaceWithBackup } from './restoreEdits';

const WAYS = { add: addFromBackup, replace: replaceWithBackup };

interface RestorePreviewProps {
  backup: BackupContent;
  code: string;
  onCancel: () => unknown;
  onRestored: () => void;
}

export function RestorePreview({ backup, code, onCancel, onRestored }: RestorePreviewProps) {
  const { t, format } = useWording();
  const [present] = useState(useRecords(({ loans }) => loans));
  const overUnreadable = !isUsable(useStoreStatus());
  const save = useSave('overwrite');
  const [busy, run] = useBusy();
  const [way, setWay] = useState<keyof typeof WAYS>(present.length > 0 ? 'add' : 'replace');

  const adding = newLoansIn(backup, present);
  const overLimit = present.length + adding.length > LIMITS.loans;
  const refusal = way === 'add' && (overLimit ? 'overLimit' : adding.length === 0 && 'nothingNew');
  const restore = async () => {
    if (await save(WAYS[way](backup, code), t('restore.done'))) onRestored();
  };

  return (
    <SheetFrame
      title={t('restore.previewTitle', { date: format.day(dayOf(new Date(backup.createdAt))) })}
      onClose={onCancel}
      footer={
        <Button
          label={t('restore.confirm')}
          busy={busy}
          disabled={!!refusal}
          onPress={() => run(restore)}
        />
      }
    >
      <Text color="muted">{t('restore.holds', { count: backup.loans.length })}</Text>
      {overUnreadable && <Notice tone="attention" body={t('restore.overUnreadable')} />}
      {present.length > 0 && (
        <>
          <Segmented
            label={t('restore.way')}
            options={optionsOf(['add', 'replace'] as const, (each) => t(`restore.${each}`))}
            value={way}
            onChange={setWay}
          />
          {refusal ? (
            <Notice tone="attention" body={t(`restore.${refusal}`, { most: LIMITS.loans })} />
          ) : way === 'add' ? (
            <Notice tone="info" body={t('restore.adds', { count: adding.length })} />
          ) : (
            <Notice tone="attention" body={t('restore.replaces', { count: present.length })} />
          )}
        </>
      )}
      {backup.loans.length > 0 && (
        <ListCard>
          {backup.loans.map((loan) => (
            <ListRow
              key={loan.id}
              icon={loan.kind}
              title={loan.name}
              detail={`${format.money(loan.principal)} · ${format.month(loan.startDate)}`}
              badge={
                way === 'add' && !adding.includes(loan)
                  ? { tone: 'neutral', label: t('restore.alreadyHere') }
                  : undefined
              }
            />
          ))}
        </ListCard>
      )}
    </SheetFrame>
  );
}
