import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { payoffDays, payoffOn } from '@/shared/domain/prepay/payoff';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { Button } from '@/shared/ui/Button';
import { DateField } from '@/shared/ui/form/fields';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Columns, Note } from '@/shared/ui/layout';
import { FactRow, ListCard } from '@/shared/ui/List';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { Stat } from '@/shared/ui/Stat';
import { FeeField } from './FeeField';
import { feeRule, feeText } from './planTexts';
import { useRecordPrepayments } from './PrepaymentSheet';

export function PayoffSheet({
  loan,
  onClose,
  onRecorded,
}: LoanProps & { onClose: () => void; onRecorded: () => void }) {
  const { t, format } = useWording();
  const today = useToday();
  const record = useRecordPrepayments(loan);
  const days = payoffDays(loan);
  const { control, parsed, submit, busy } = useSchemaForm(
    {
      date: format.dayInField(today < days.min ? days.min : today),
      feeRate: feeText(loan.prepaymentFeeRate, format),
    },
    (rules) =>
      z
        .object({ date: rules.day(days), feeRate: feeRule(rules) })
        .transform((typed) => ({ ...typed, ...payoffOn(loan, typed.date, typed.feeRate) })),
    'all',
  );
  const isFuture = parsed !== undefined && parsed.date > today;
  const recordPayoff = () =>
    submit(async ({ date, amount, feeRate }) => {
      if (await record([{ id: randomUUID(), date, amount, feeRate, mode: 'term' }])) onRecorded();
    });

  return (
    <Sheet
      title={t('payoff.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('payoff.record')}
          disabled={isFuture}
          busy={busy}
          onPress={recordPayoff}
        />
      }
    >
      <Columns>
        <DateField control={control} name="date" label={t('common.date')} />
        <FeeField control={control} name="feeRate" />
      </Columns>
      {parsed && (
        <>
          <Stat
            variant="display"
            color="primary"
            label={t('payoff.total')}
            value={format.money(parsed.total)}
          />
          <ListCard>
            <FactRow label={t('loan.balance')} value={format.money(parsed.amount)} />
            <FactRow label={t('payoff.accrued')} value={format.money(parsed.accruedInterest)} />
            <FactRow label={t('prepayment.feeAmount')} value={format.money(parsed.fee)} />
          </ListCard>
        </>
      )}
      {isFuture && <Note>{t('payoff.future')}</Note>}
    </Sheet>
  );
}
