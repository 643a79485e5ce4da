import { useMemo } from 'react';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { PREPAYMENT_MODES } from '@/shared/domain/events';
import { amountForGoal, type Goal } from '@/shared/domain/prepay/goal';
import type { Plan } from '@/shared/domain/prepay/simulation';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '@/shared/ui/Button';
import { optionsOf } from '@/shared/ui/Choice';
import { AmountField } from '@/shared/ui/form/AmountField';
import { DateField, SegmentedField } from '@/shared/ui/form/fields';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';
import { useStableValue } from '@/shared/ui/useStableValue';

interface GoalSheetProps extends LoanProps {
  timing: Omit<Plan, 'amount' | 'mode'>;
  onUse: (found: Pick<Plan, 'amount' | 'mode'>) => void;
  onClose: () => void;
}

export function GoalSheet({ loan, onUse, onClose, ...props }: GoalSheetProps) {
  const { t, format } = useWording();
  const { control, texts, parsed } = useSchemaForm(
    { mode: 'term', finishBy: '', payment: '' },
    (rules, { mode }): z.ZodType<Goal> =>
      mode === 'term'
        ? z.object({ mode: z.literal('term'), finishBy: rules.day() })
        : z.object({ mode: z.literal('payment'), payment: rules.amount() }),
  );
  const goal = useStableValue(parsed);
  const timing = useStableValue(props.timing);
  const answer = useMemo(() => goal && amountForGoal(loan, timing, goal), [loan, timing, goal]);
  const found =
    goal && typeof answer === 'number' ? { amount: answer, mode: goal.mode } : undefined;

  return (
    <Sheet
      title={t('goal.title')}
      onClose={onClose}
      footer={
        <Button label={t('goal.use')} disabled={!found} onPress={() => found && onUse(found)} />
      }
    >
      <SegmentedField
        control={control}
        name="mode"
        label={t('goal.label')}
        options={optionsOf(PREPAYMENT_MODES, (mode) => t(`goal.${mode}`))}
      />
      {texts.mode === 'term' ? (
        <DateField control={control} name="finishBy" label={t('goal.finishBy')} />
      ) : (
        <AmountField control={control} name="payment" label={t('goal.paymentDownTo')} />
      )}
      {typeof answer === 'string' ? (
        <Notice
          tone={answer === 'alreadyMet' ? 'saving' : 'attention'}
          body={t(`goal.${answer}`)}
        />
      ) : (
        <Stat
          tile
          variant="headline"
          color="primary"
          label={t(`goal.pay.${timing.repeat}`, { date: format.day(timing.date) })}
          value={found ? format.money(found.amount) : NO_VALUE}
        />
      )}
    </Sheet>
  );
}
