import { z } from 'zod';
import { dueDateOf, firstInstallmentFrom } from '@/shared/domain/engine/periods';
import { pauseProblem, periodStartDaysOf } from '@/shared/domain/eventChecks';
import { type Pause, PAUSE_KINDS } from '@/shared/domain/events';
import { LIMITS } from '@/shared/domain/limits';
import { upsert } from '@/shared/domain/lists';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { optionsOf } from '@/shared/ui/Choice';
import { textOf } from '@/shared/ui/form/fieldRules';
import { DateField, MonthsField, SegmentedField, SwitchField } from '@/shared/ui/form/fields';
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

export function PauseSheet({ loan, event, onClose }: EventSheetProps<Pause>) {
  const { t, format } = useWording();
  const saveEdited = useSaveEdited(loan);
  const id = useEventId(event);
  const days = periodStartDaysOf(useLoanWithoutEvent(loan, 'pauses', id));

  const form = useSchemaForm(
    {
      kind: event?.kind ?? 'interestOnly',
      date: textOf(event?.date, format.dayInField),
      months: textOf(event?.months, String),
      extendsTerm: event?.extendsTerm ?? false,
    },
    (rules) =>
      z
        .object({
          kind: z.enum(PAUSE_KINDS),
          date: rules.day(days),
          months: rules.count(LIMITS.pauseMonths),
          extendsTerm: z.boolean(),
        })
        .transform((typed): Pause => ({ ...typed, id }))
        .superRefine((pause, context) => {
          const problem = pauseProblem(loan, pause);
          if (problem)
            context.addIssue({ code: 'custom', path: ['months'], message: t(`pause.${problem}`) });
        }),
  );
  const { control, texts, parsed } = form;
  const dueDate = (pause: Pause, offset: number) =>
    format.day(dueDateOf(loan, firstInstallmentFrom(loan, pause.date) + offset));

  return (
    <FormSheet
      title={t('pause.title')}
      form={form}
      onSubmit={(pause) => saveEdited({ pauses: upsert(loan.pauses, pause, 'id') })}
      onClose={onClose}
    >
      <SegmentedField
        control={control}
        name="kind"
        label={t('form.kind')}
        hint={t(`pause.hint.${texts.kind}`)}
        options={optionsOf(PAUSE_KINDS, (kind) => t(`pause.kind.${kind}`))}
      />
      <FieldPair>
        <DateField control={control} name="date" label={t('common.from')} />
        <MonthsField control={control} name="months" label={t('pause.length')} />
      </FieldPair>
      {parsed && (
        <Note>
          {t('pause.span', { first: dueDate(parsed, 0), last: dueDate(parsed, parsed.months - 1) })}
        </Note>
      )}
      <SwitchField
        control={control}
        name="extendsTerm"
        label={t('pause.extends')}
        hint={t('pause.extendsHint')}
      />
      {event && <DeleteEventButton loan={loan} list="pauses" id={id} onDeleted={onClose} />}
    </FormSheet>
  );
}
