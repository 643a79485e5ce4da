import { z } from 'zod';
import { leavesBalloon, pastDaysOf } from '@/shared/domain/eventChecks';
import type { Statement } from '@/shared/domain/events';
import { LIMITS } from '@/shared/domain/limits';
import { upsert } from '@/shared/domain/lists';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { AmountField } from '@/shared/ui/form/AmountField';
import { optional, textOf } from '@/shared/ui/form/fieldRules';
import { DateField, MonthsField, RateField } from '@/shared/ui/form/fields';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { FieldPair, Note } from '@/shared/ui/layout';
import {
  DeleteEventButton,
  type EventSheetProps,
  useEventId,
  useLoanWithoutEvent,
  useSaveEdited,
} from './eventEditing';

export function StatementSheet({ loan, event, onClose }: EventSheetProps<Partial<Statement>>) {
  const { t, format } = useWording();
  const saveEdited = useSaveEdited(loan);
  const id = useEventId(event);
  const days = pastDaysOf(useLoanWithoutEvent(loan, 'statements', id), useToday());

  const form = useSchemaForm(
    {
      balance: textOf(event?.balance, format.amountInField),
      date: format.dayInField(event?.date ?? days.max),
      payment: textOf(event?.payment, format.amountInField),
      rate: textOf(event?.rate, format.plainRate),
      remaining: textOf(event?.remaining, String),
    },
    (rules) =>
      z
        .object({
          balance: rules.amount(LIMITS.amount),
          date: rules.day(days),
          payment: optional(rules.amount()),
          rate: optional(rules.rate()),
          remaining: optional(rules.count()),
        })
        .transform((typed): Statement => ({ ...typed, id }))
        .refine((statement) => !leavesBalloon(loan, statement), {
          path: ['payment'],
          message: t('statement.balloon'),
        }),
  );
  const { control } = form;

  return (
    <FormSheet
      title={t('statement.title')}
      form={form}
      onSubmit={(statement) => saveEdited({ statements: upsert(loan.statements, statement, 'id') })}
      onClose={onClose}
    >
      <FieldPair>
        <AmountField control={control} name="balance" label={t('loan.balance')} />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldPair>
      <Note>{t('statement.rest')}</Note>
      <AmountField control={control} name="payment" label={t('loan.payment')} />
      <FieldPair>
        <RateField control={control} name="rate" label={t('loan.rate')} />
        <MonthsField control={control} name="remaining" label={t('form.ongoing.term')} />
      </FieldPair>
      {event?.id && <DeleteEventButton loan={loan} list="statements" id={id} onDeleted={onClose} />}
    </FormSheet>
  );
}
