import { useMemo, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { OverdueNotice } from '@/features/reviews/reviewNotices';
import type { Explanation } from '@/shared/domain/bank/explain';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { LIMITS } from '@/shared/domain/limits';
import { summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { isJsonEqual } from '@/shared/lib/isJsonEqual';
import { useToday } from '@/shared/lib/state/context';
import { putLoan } from '@/shared/lib/state/edits';
import { Button } from '@/shared/ui/Button';
import { ProgressLine } from '@/shared/ui/charts/progress';
import { AmountField } from '@/shared/ui/form/AmountField';
import { optional } from '@/shared/ui/form/fieldRules';
import { SelectField } from '@/shared/ui/form/fields';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Card, FieldPair, Note, Stack } from '@/shared/ui/layout';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { Page } from '@/shared/ui/Page';
import { useSave } from '@/shared/ui/useSave';
import { describeCause } from './describeCause';
import { Findings } from './Findings';
import { type Finding, useReceiptCheck } from './useReceiptCheck';

export function CheckScreen({ loan }: LoanProps) {
  const wording = useWording();
  const { t, format } = wording;
  const save = useSave();
  const confirm = useConfirm();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { progress, finding, check } = useReceiptCheck(loan.id);
  const { installmentsPaid, estimated } = summarize(loan, useToday());
  const { rows } = scheduleOf(loan);
  const installments = useMemo(
    () =>
      rows
        .slice(0, installmentsPaid + 1)
        .reverse()
        .map(({ n, dueDate }) => ({ value: dueDate, label: `${format.day(dueDate)} · #${n}` })),
    [rows, installmentsPaid, format],
  );

  const form = useSchemaForm(
    {
      dueDate: rows[Math.max(installmentsPaid - 1, 0)]?.dueDate ?? '',
      payment: '',
      interest: '',
      balance: '',
    },
    (rules) =>
      z.object({
        dueDate: z.string().min(1),
        payment: rules.amount(LIMITS.amount),
        interest: optional(rules.amount(LIMITS.amount)),
        balance: optional(rules.amount(LIMITS.amount)),
      }),
  );
  const { control } = form;
  const run = () => form.submit(check);
  const isCurrent = finding?.loan === loan && isJsonEqual(finding.receipt, form.parsed);

  const apply = async ({ causes, loan: corrected }: Explanation, { receipt }: Finding) => {
    const body = [
      ...causes.map((cause) => describeCause(cause, wording)),
      t('check.applyBody'),
    ].join('\n\n');
    if (!(await confirm({ title: t('check.applyTitle'), body, yes: t('common.apply') }))) return;
    if (await save(putLoan(corrected), t('common.saved'))) await check(receipt);
  };

  return (
    <Page title={t('check.title')} scrollRef={scroller}>
      {estimated && <OverdueNotice loan={loan} />}
      <Card>
        <SelectField
          control={control}
          name="dueDate"
          label={t('check.installment')}
          options={installments}
        />
        <AmountField control={control} name="payment" label={t('check.payment')} />
        <FieldPair>
          <AmountField control={control} name="interest" label={t('loan.interest')} />
          <AmountField control={control} name="balance" label={t('workings.closing')} />
        </FieldPair>
        <Note>{t('check.hint')}</Note>
        <Button
          variant={isCurrent ? 'secondary' : 'primary'}
          label={t('check.run')}
          busy={form.busy}
          onPress={run}
        />
        {progress !== undefined && (
          <ProgressLine percent={Math.round(100 * progress)} label={t('check.searching')} />
        )}
      </Card>
      {finding && isCurrent && (
        <Stack
          aria-live="polite"
          onLayout={({ nativeEvent }) => scroller.current?.scrollTo({ y: nativeEvent.layout.y })}
        >
          <Findings
            finding={finding}
            onApply={(explanation) => apply(explanation, finding)}
            onCheckAgain={run}
          />
        </Stack>
      )}
    </Page>
  );
}
