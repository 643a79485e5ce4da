import { z } from 'zod';
import {
  DeleteEventButton,
  useEventId,
  useLoanWithoutEvent,
  useSaveEdited,
} from '@/features/history/eventEditing';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { pastDaysOf } from '@/shared/domain/eventChecks';
import { type Prepayment, PREPAYMENT_MODES } from '@/shared/domain/events';
import { LIMITS } from '@/shared/domain/limits';
import { upsert } from '@/shared/domain/lists';
import type { Loan } from '@/shared/domain/loan';
import { mostPrepayable } from '@/shared/domain/prepay/payoff';
import { isInsidePause } from '@/shared/domain/prepay/simulate';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { optionsOf } from '@/shared/ui/Choice';
import { AmountField } from '@/shared/ui/form/AmountField';
import { textOf } from '@/shared/ui/form/fieldRules';
import { DateField, SegmentedField } from '@/shared/ui/form/fields';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { FieldPair, Note } from '@/shared/ui/layout';
import { FeeField } from './FeeField';
import { feeRule, feeText } from './planTexts';

/** Saves prepayments, and remembers their fee for the next one. */
export function useRecordPrepayments(loan: Loan) {
  const saveEdited = useSaveEdited(loan);
  return (recorded: Prepayment[]) =>
    saveEdited({
      prepayments: recorded.reduce((all, each) => upsert(all, each, 'id'), loan.prepayments),
      prepaymentFeeRate: recorded.at(-1)?.feeRate ?? loan.prepaymentFeeRate,
    });
}

interface PrepaymentSheetProps extends LoanProps {
  /** With an id it is being edited; without one, it is what a new one starts from. */
  event?: Partial<Prepayment>;
  onClose: () => void;
  onRecorded?: () => void;
}

export function PrepaymentSheet({ loan, event, onClose, onRecorded }: PrepaymentSheetProps) {
  const { t, format } = useWording();
  const today = useToday();
  const record = useRecordPrepayments(loan);
  const id = useEventId(event);
  const others = useLoanWithoutEvent(loan, 'prepayments', id);
  const days = pastDaysOf(others, today);

  const form = useSchemaForm(
    {
      amount: textOf(event?.amount, format.amountInField),
      date: format.dayInField(event?.date ?? days.max),
      mode: event?.mode ?? 'term',
      feeRate: feeText(event?.feeRate ?? loan.prepaymentFeeRate, format),
    },
    (rules, texts) => {
      const date = rules.day(days).safeParse(texts.date).data;
      const max = Math.min(LIMITS.amount.max, date ? mostPrepayable(others, date) : Infinity);
      return z.object({
        amount: rules.amount({ min: 1, max }),
        date: rules.day(days),
        mode: z.enum(PREPAYMENT_MODES),
        feeRate: feeRule(rules),
      });
    },
  );
  const { control } = form;
  const date = form.rules.day(days).safeParse(form.texts.date).data;
  const paused = date !== undefined && isInsidePause(others, date);

  const submit = async (typed: Omit<Prepayment, 'id'>) => {
    const saved = await record([{ ...typed, id, mode: paused ? 'payment' : typed.mode }]);
    if (saved) onRecorded?.();
    return saved;
  };

  return (
    <FormSheet
      title={t(event?.id ? 'prepayment.title' : 'prepayment.record')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <FieldPair>
        <AmountField control={control} name="amount" label={t('common.amount')} />
        <DateField control={control} name="date" label={t('prepayment.paidOn')} />
      </FieldPair>
      {paused ? (
        <Note>{t('prepayment.inPause')}</Note>
      ) : (
        <SegmentedField
          control={control}
          name="mode"
          label={t('prepayment.effect')}
          options={optionsOf(PREPAYMENT_MODES, (mode) => t(`prepayment.mode.${mode}`))}
        />
      )}
      <FeeField control={control} name="feeRate" hint={t('prepayment.feeHint')} />
      {event?.id && (
        <DeleteEventButton loan={loan} list="prepayments" id={id} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}
