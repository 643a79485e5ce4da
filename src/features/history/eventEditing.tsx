import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useVetEdit } from '@/features/loan-form/useVetEdit';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { withoutId } from '@/shared/domain/lists';
import type { Loan } from '@/shared/domain/loan';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { editLoan } from '@/shared/lib/state/edits';
import { Button } from '@/shared/ui/Button';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { useSave } from '@/shared/ui/useSave';
import type { EventList } from './describeEntry';

export interface EventSheetProps<Event> extends LoanProps {
  /** Left out for a new one. */
  event?: Event;
  onClose: () => void;
}

export function useEventId(event: { id?: string } | undefined): string {
  return useState(() => event?.id ?? randomUUID())[0];
}

/** Memoized, because `scheduleOf` caches by identity and would rebuild on every render. */
export function useLoanWithoutEvent(loan: Loan, list: EventList, id: string): Loan {
  return useMemo(
    () => ({ ...loan, [list]: withoutId<{ id: string }>(loan[list], id) }),
    [loan, list, id],
  );
}

/** Saves a change to a loan's events, asking first if it affects any of the others. */
export function useSaveEdited(loan: Loan) {
  const { t } = useWording();
  const vetEdit = useVetEdit();
  const save = useSave();
  return async (change: Partial<Loan>, done: string = t('common.saved')): Promise<boolean> => {
    const vetted = await vetEdit(loan, { ...loan, ...change });
    return (
      vetted !== undefined &&
      save(
        editLoan(loan.id, () => ({ ...change, reviews: vetted.reviews })),
        done,
      )
    );
  };
}

export function useDeleteEntry(loan: Loan) {
  const { t } = useWording();
  const confirm = useConfirm();
  const saveEdited = useSaveEdited(loan);
  return async (without: Partial<Loan>, body: string = t('history.deleteBody')) =>
    (await confirm({
      title: t('history.deleteTitle'),
      body,
      yes: t('common.delete'),
      danger: true,
    })) && saveEdited(without, t('common.deleted'));
}

interface DeleteEventProps extends LoanProps {
  list: EventList;
  id: string;
  onDeleted: () => void;
}

export function DeleteEventButton({ loan, list, id, onDeleted }: DeleteEventProps) {
  const { t } = useWording();
  const deleteEntry = useDeleteEntry(loan);
  const remove = async () => {
    if (await deleteEntry({ [list]: withoutId<{ id: string }>(loan[list], id) })) onDeleted();
  };
  return <Button variant="quietDanger" label={t('history.delete')} onPress={remove} />;
}
