import { z } from 'zod';
import { IndexClauseFields, TermsFields } from '@/features/loan-form/TermsFields';
import { termsSchema, textsOfTerms } from '@/features/loan-form/termsTexts';
import { dueDateOf, firstInstallmentFrom } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { periodStartDaysOf } from '@/shared/domain/eventChecks';
import type { TermsChange } from '@/shared/domain/events';
import { upsert } from '@/shared/domain/lists';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { Disclosure } from '@/shared/ui/Disclosure';
import { optional, textOf } from '@/shared/ui/form/fieldRules';
import { DateField, MonthsField } from '@/shared/ui/form/fields';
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

export function TermsChangeSheet({ loan, event, onClose }: EventSheetProps<TermsChange>) {
  const { t, format } = useWording();
  const today = useToday();
  const saveEdited = useSaveEdited(loan);
  const id = useEventId(event);
  const unchanged = useLoanWithoutEvent(loan, 'changes', id);
  const days = periodStartDaysOf(unchanged);
  const initialDate = event?.date ?? today;

  const form = useSchemaForm(
    {
      date: format.dayInField(initialDate),
      remaining: textOf(event?.remaining, String),
      ...textsOfTerms(event?.terms, initialDate, format),
    },
    (rules, texts) => {
      const start = rules.day(days).safeParse(texts.date).data;
      const left = start
        ? scheduleOf(unchanged).rows.length - firstInstallmentFrom(loan, start) + 1
        : undefined;
      const months = rules.count().safeParse(texts.remaining).data ?? left;
      return z.intersection(
        z.object({ date: rules.day(days), remaining: optional(rules.count()) }),
        termsSchema(rules, texts, { start, months }),
      );
    },
  );
  const { control, texts } = form;
  const date = form.rules.day(days).safeParse(texts.date).data;
  const first = date === undefined ? undefined : firstInstallmentFrom(loan, date);

  return (
    <FormSheet
      title={t('change.title')}
      form={form}
      onSubmit={(change) => saveEdited({ changes: upsert(loan.changes, { ...change, id }, 'id') })}
      onClose={onClose}
    >
      <FieldPair>
        <DateField control={control} name="date" label={t('common.from')} />
        <MonthsField
          control={control}
          name="remaining"
          label={t('form.ongoing.term')}
          hint={t('change.remainingHint')}
        />
      </FieldPair>
      {first !== undefined && (
        <Note>
          {t('reviews.firstAffected', { n: first, date: format.day(dueDateOf(loan, first)) })}
        </Note>
      )}
      <TermsFields
        form={form}
        suggestFrom={event ? undefined : date}
        dueDateAfter={(n) => (first === undefined ? undefined : dueDateOf(loan, first - 1 + n))}
      />
      {texts.rateType !== 'fixed' && (
        <Disclosure title={t('change.details')} hasError={form.hasError('minRate', 'maxRate')}>
          <IndexClauseFields form={form} />
        </Disclosure>
      )}
      {event && <DeleteEventButton loan={loan} list="changes" id={id} onDeleted={onClose} />}
    </FormSheet>
  );
}
