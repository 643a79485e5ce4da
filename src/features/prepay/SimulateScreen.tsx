import { randomUUID } from 'expo-crypto';
import { useDeferredValue, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { OverdueNotice } from '@/features/reviews/reviewNotices';
import { paidPartOf } from '@/shared/domain/prepay/simulate';
import { type Plan, REPEATS } from '@/shared/domain/prepay/simulation';
import { summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useToday } from '@/shared/lib/state/context';
import { Button } from '@/shared/ui/Button';
import { optionsOf } from '@/shared/ui/Choice';
import { Disclosure } from '@/shared/ui/Disclosure';
import { AmountField } from '@/shared/ui/form/AmountField';
import { DateField, SegmentedField } from '@/shared/ui/form/fields';
import type { SchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Columns } from '@/shared/ui/layout';
import { ListCard, ListRow } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { goBack, Page } from '@/shared/ui/Page';
import { useSave } from '@/shared/ui/useSave';
import { BeforeAndAfter } from './BeforeAndAfter';
import { FeeField } from './FeeField';
import { GoalSheet } from './GoalSheet';
import { ModeCards } from './ModeCards';
import { PayoffSheet } from './PayoffSheet';
import { type PlanTexts, timingSchema } from './planTexts';
import { PrepaymentSheet, useRecordPrepayments } from './PrepaymentSheet';
import { putSimulation, SavedSimulations, SaveSimulationSheet } from './SavedSimulations';
import { useSimulation } from './useSimulation';

function PlanFields({ form }: { form: SchemaForm<PlanTexts, Plan> }) {
  const { t } = useWording();
  const { control, texts } = form;
  return (
    <>
      <Columns>
        <AmountField control={control} name="amount" label={t('common.amount')} />
        <DateField control={control} name="date" label={t('common.date')} />
      </Columns>
      <Disclosure title={t('simulate.more')} hasError={form.hasError('until', 'feeRate')}>
        <SegmentedField
          control={control}
          name="repeat"
          label={t('simulate.repeat.label')}
          options={optionsOf(REPEATS, (repeat) => t(`simulate.repeat.${repeat}`))}
        />
        {texts.repeat !== 'once' && (
          <DateField
            control={control}
            name="until"
            label={t('simulate.until')}
            hint={t('simulate.untilHint')}
          />
        )}
        <FeeField control={control} name="feeRate" hint={t('prepayment.feeHint')} />
      </Disclosure>
    </>
  );
}

export function SimulateScreen({ loan }: LoanProps) {
  const { t, format } = useWording();
  const today = useToday();
  const save = useSave();
  const confirm = useConfirm();
  const recordPrepayments = useRecordPrepayments(loan);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const [sheet, setSheet] = useState<'save' | 'record' | 'goal' | 'payoff'>();
  const close = () => setSheet(undefined);
  const { form, plan, fresh, outdated, comparison, open } = useSimulation(loan);
  const { status, estimated } = summarize(loan, today);
  // The figures follow each key at once; the chart can come a moment later.
  const planned = useDeferredValue(outdated ? undefined : fresh?.planned);
  const timing = plan ?? timingSchema(loan, form.rules, form.texts).safeParse(form.texts).data;

  const record = async (typed: Plan) => {
    const paid = paidPartOf(loan, typed, today);
    if (paid.length <= 1) return setSheet('record');
    const question = {
      title: t('simulate.recordSeries', { times: paid.length }),
      body: t('simulate.recordSeriesBody'),
    };
    if (!(await confirm({ ...question, yes: t('simulate.record') }))) return;
    if (await recordPrepayments(paid.map((each) => ({ ...each, id: randomUUID() })))) goBack();
  };
  const recalculate = outdated &&
    plan &&
    fresh && {
      label: t('simulate.recalculate'),
      onPress: () =>
        save(
          putSimulation(loan.id, { ...outdated, plan, comparison: fresh.comparison }),
          t('common.saved'),
        ),
    };

  return (
    <Page title={t('simulate.title')} scrollRef={scroller}>
      {status === 'paidOff' && (
        <Notice tone="saving" title={t('loan.paidOff')} body={t('simulate.paidOff')} />
      )}
      {estimated && <OverdueNotice loan={loan} />}
      {outdated && (
        <Notice
          tone="attention"
          title={t('simulate.outdatedTitle')}
          body={t('simulate.outdatedBody')}
          actions={recalculate && [recalculate]}
        />
      )}
      <PlanFields form={form} />
      <ModeCards
        comparison={comparison}
        mode={plan?.mode ?? form.texts.mode}
        onChange={(mode) => form.set('mode', mode)}
      />
      <Columns>
        {status !== 'notStarted' && (
          <Button
            variant="secondary"
            label={t('simulate.record')}
            onPress={() => form.submit(record)}
          />
        )}
        <Button label={t('common.save')} onPress={() => form.submit(() => setSheet('save'))} />
      </Columns>
      {planned && <BeforeAndAfter loan={loan} planned={planned} />}
      <SavedSimulations
        loan={loan}
        onOpen={(simulation) => {
          open(simulation);
          scroller.current?.scrollTo({ y: 0 });
        }}
      />
      {status !== 'paidOff' && (
        <ListCard>
          {timing && (
            <ListRow
              icon="target"
              title={t('goal.title')}
              detail={t('goal.detail')}
              onPress={() => setSheet('goal')}
            />
          )}
          <ListRow
            icon="flag"
            title={t('payoff.title')}
            detail={t('payoff.detail')}
            onPress={() => setSheet('payoff')}
          />
        </ListCard>
      )}

      {sheet === 'save' && plan && fresh && (
        <SaveSimulationSheet
          loan={loan}
          plan={plan}
          comparison={fresh.comparison}
          onClose={close}
        />
      )}
      {sheet === 'record' && plan && (
        <PrepaymentSheet
          loan={loan}
          event={{ ...plan, date: plan.date < today ? plan.date : undefined }}
          onClose={close}
          onRecorded={goBack}
        />
      )}
      {sheet === 'payoff' && <PayoffSheet loan={loan} onClose={close} onRecorded={goBack} />}
      {sheet === 'goal' && timing && (
        <GoalSheet
          loan={loan}
          timing={timing}
          onClose={close}
          onUse={(found) => {
            form.set('amount', format.amountInField(found.amount));
            form.set('mode', found.mode);
            close();
            scroller.current?.scrollTo({ y: 0 });
          }}
        />
      )}
    </Page>
  );
}
