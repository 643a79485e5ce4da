import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { dueDateOf } from '@/shared/domain/engine/periods';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { rederiveReviews } from '@/shared/domain/euribor/rederive';
import { leavesBalloon } from '@/shared/domain/eventChecks';
import { LIMITS } from '@/shared/domain/limits';
import { integersIn } from '@/shared/domain/lists';
import { type Loan, LOAN_DEFAULTS, LOAN_KINDS } from '@/shared/domain/loan';
import { installmentsPaidBy, regularRowFrom } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import {
  useEuribor,
  useRecords,
  useServices,
  useSettings,
  useToday,
} from '@/shared/lib/state/context';
import { putLoan } from '@/shared/lib/state/edits';
import { Button } from '@/shared/ui/Button';
import { optionsOf } from '@/shared/ui/Choice';
import { AmountField } from '@/shared/ui/form/AmountField';
import type { FieldRules } from '@/shared/ui/form/fieldRules';
import { DateField, MonthsField, SelectField } from '@/shared/ui/form/fields';
import { TextField } from '@/shared/ui/form/TextField';
import { type SchemaForm, useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Card, Columns, FieldPair } from '@/shared/ui/layout';
import { Message } from '@/shared/ui/Message';
import { Notice } from '@/shared/ui/Notice';
import { useConfirmDiscard } from '@/shared/ui/overlay/useConfirm';
import { goBack, Page } from '@/shared/ui/Page';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';
import { useSave } from '@/shared/ui/useSave';
import { ContractDetails } from './ContractDetails';
import {
  loanFormSchema,
  type LoanTexts,
  OPENING_STATEMENT,
  paymentDayFor,
  textsOfLoan,
} from './loanTexts';
import { TermsFields } from './TermsFields';
import { useSuggestion } from './useSuggestion';
import { useVetEdit } from './useVetEdit';

const PAYMENT_DAYS = optionsOf(integersIn(LIMITS.paymentDay), String);

function Basics({ form: { control, texts } }: { form: SchemaForm<LoanTexts, Loan> }) {
  const { t } = useWording();
  const words = texts.fromStatement ? 'form.ongoing' : 'form.fromStart';
  return (
    <Card>
      <FieldPair>
        <TextField control={control} name="name" label={t('form.name')} />
        <SelectField
          control={control}
          name="kind"
          label={t('form.kind')}
          options={optionsOf(LOAN_KINDS, (kind) => t(`loan.kind.${kind}`))}
        />
      </FieldPair>
      <FieldPair>
        <AmountField control={control} name="principal" label={t(`${words}.principal`)} />
        <MonthsField control={control} name="termMonths" label={t(`${words}.term`)} />
      </FieldPair>
      <FieldPair>
        <DateField control={control} name="startDate" label={t(`${words}.date`)} />
        <SelectField
          control={control}
          name="paymentDay"
          label={t('form.paymentDay')}
          options={PAYMENT_DAYS}
        />
      </FieldPair>
      {texts.fromStatement && (
        <AmountField
          control={control}
          name="payment"
          label={t('loan.payment')}
          hint={t('form.statementPaymentHint')}
        />
      )}
    </Card>
  );
}

function Preview({ draft }: { draft: Loan | undefined }) {
  const { t, format } = useWording();
  const today = useToday();
  const row =
    draft &&
    (regularRowFrom(draft, installmentsPaidBy(draft, today) + 1) ?? regularRowFrom(draft, 1));
  return (
    <Columns stackBelow={0}>
      <Stat
        variant="title"
        color="primary"
        label={t('form.monthlyPayment')}
        value={row ? format.money(row.payment) : NO_VALUE}
      />
      <Stat
        align="right"
        label={t('form.totalInterest')}
        value={draft ? format.money(scheduleOf(draft).totalInterest) : NO_VALUE}
      />
    </Columns>
  );
}

/** Asks before a changed form is left, and leaves by itself once the loan is saved. */
function useLeaving(isDirty: boolean, newLoanId: string | undefined): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [saved, setSaved] = useState(false);
  usePreventRemove(isDirty && !saved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (saved && newLoanId) router.replace(`/loan/${newLoanId}`);
    else if (saved) goBack();
  }, [saved, newLoanId]);
  return () => setSaved(true);
}

export function LoanFormScreen({ loan }: { loan?: Loan }) {
  const { t, format } = useWording();
  const { clock } = useServices();
  const today = useToday();
  const euribor = useEuribor();
  const save = useSave();
  const vetEdit = useVetEdit();
  const { defaultReminderLeadDays: reminderLeadDays } = useSettings();
  const [fresh] = useState(() => {
    const createdAt = new Date(clock.now()).toISOString();
    return {
      ...LOAN_DEFAULTS,
      id: randomUUID(),
      reminderLeadDays,
      createdAt,
      updatedAt: createdAt,
    };
  });

  const schemaFor = (rules: FieldRules, texts: LoanTexts) =>
    loanFormSchema(rules, texts, {
      base: loan ?? fresh,
      today,
      notOnPaymentDay: t('form.notOnPaymentDay', { day: texts.paymentDay }),
    }).refine(
      (entered) =>
        !entered.statements.some(
          (each) => each.id === OPENING_STATEMENT && leavesBalloon(entered, each),
        ),
      { path: ['payment'], message: t('statement.balloon') },
    );
  const form = useSchemaForm(textsOfLoan(loan, today, format), schemaFor);
  const { texts, rules, set } = form;
  const leave = useLeaving(form.isDirty, loan ? undefined : fresh.id);

  const startDate = rules.day().safeParse(texts.startDate).data;
  const suggestFrom = loan ? undefined : startDate;
  useSuggestion(suggestFrom ? paymentDayFor(suggestFrom) : undefined, texts.paymentDay, (day) =>
    set('paymentDay', day),
  );
  // The figures do not wait for a name.
  const draft = form.parsed ?? schemaFor(rules, texts).safeParse({ ...texts, name: '?' }).data;
  const dates =
    draft ??
    (startDate && !texts.fromStatement ? { startDate, paymentDay: texts.paymentDay } : undefined);

  const submit = async (entered: Loan) => {
    const vetted = loan ? await vetEdit(loan, entered) : entered;
    if (vetted && (await save(putLoan(vetted), t('common.saved')))) leave();
  };

  return (
    <Page
      kind="modal"
      title={t(loan ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <>
          <Preview draft={loan && draft ? rederiveReviews(loan, draft, euribor).loan : draft} />
          <Button label={t('common.save')} busy={form.busy} onPress={() => form.submit(submit)} />
        </>
      }
    >
      {texts.fromStatement && <Notice tone="info" body={t('form.fromStatementNote')} />}
      <Basics form={form} />
      <Card>
        <TermsFields
          form={form}
          suggestFrom={suggestFrom}
          ongoing={texts.fromStatement}
          dueDateAfter={(n) => dates && dueDateOf(dates, n)}
        />
      </Card>
      <ContractDetails form={form} />
      {!loan && (
        <Button
          variant="quiet"
          label={t(texts.fromStatement ? 'form.useContract' : 'form.useStatement')}
          onPress={() => set('fromStatement', !texts.fromStatement)}
        />
      )}
    </Page>
  );
}

export function NewLoanScreen() {
  const { t } = useWording();
  const [isFull] = useState(useRecords(({ loans }) => loans.length >= LIMITS.loans));
  if (!isFull) return <LoanFormScreen />;
  return (
    <Page kind="modal" title={t('form.newTitle')}>
      <Message
        icon="wallet"
        title={t('form.fullTitle')}
        body={t('storage.saveFailed.tooManyLoans', { most: LIMITS.loans })}
      />
    </Page>
  );
}
