import { useState } from 'react';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { dueDateOf } from '@/shared/domain/engine/periods';
import type { ReviewLine } from '@/shared/domain/engine/schedule';
import { tenorsToFetch } from '@/shared/domain/euribor/fill';
import { indexToOffer, previewReview, tenorAt } from '@/shared/domain/euribor/forecast';
import type { IndexValue } from '@/shared/domain/euribor/table';
import type { Review } from '@/shared/domain/events';
import { upsert } from '@/shared/domain/lists';
import { tenorName } from '@/shared/lib/format/loanWords';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore, useToday } from '@/shared/lib/state/context';
import { editLoan } from '@/shared/lib/state/edits';
import { Button } from '@/shared/ui/Button';
import { optionsOf, Segmented } from '@/shared/ui/Choice';
import { Disclosure } from '@/shared/ui/Disclosure';
import { optional, textOf } from '@/shared/ui/form/fieldRules';
import { RateField } from '@/shared/ui/form/fields';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Columns, Note } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { showToast } from '@/shared/ui/overlay/toast';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';
import { NO_VALUE, Stat } from '@/shared/ui/Stat';
import { useSave } from '@/shared/ui/useSave';
import { FetchEuriborButton } from './FetchEuriborButton';
import { useEuriborFetch } from './useEuriborFetch';

const SOURCES = ['index', 'letter'] as const;

export function ReviewSheet({
  loan,
  line,
  onClose,
}: LoanProps & { line: ReviewLine; onClose: () => void }) {
  const { t, format } = useWording();
  const store = useRecordsStore();
  const today = useToday();
  const save = useSave();
  const confirm = useConfirm();
  const { fetchHistory, credit } = useEuriborFetch();

  const { date } = line;

  const stored = loan.reviews.find((review) => review.date === date);
  const applied = stored?.kind === 'skipped' ? undefined : stored;
  const [offered, setOffered] = useState<IndexValue | undefined>(
    applied?.kind === 'fetched' ? { index: applied.index, month: applied.indexPeriod } : undefined,
  );

  const form = useSchemaForm(
    {
      source: applied?.kind === 'letter' ? 'letter' : 'index',
      index: applied && applied.kind !== 'letter' ? format.plainRate(applied.index) : '',
      rate: applied?.kind === 'letter' ? format.plainRate(applied.rate) : '',
      spread: textOf(applied?.spread, format.plainRate),
    },
    (rules, { source }): z.ZodType<Review> => {
      const spread = optional(rules.rate());
      return source === 'letter'
        ? z
            .object({ rate: rules.rate(), spread })
            .transform((typed): Review => ({ ...typed, kind: 'letter', date }))
        : z
            .object({ index: rules.rate(), spread })
            .transform((typed): Review =>
              typed.index === offered?.index
                ? { ...typed, kind: 'fetched', date, indexPeriod: offered.month }
                : { ...typed, kind: 'manual', date },
            );
    },
  );
  const { control, texts, parsed } = form;
  const outcome = parsed && previewReview(loan, parsed);
  const month = parsed?.kind === 'fetched' ? parsed.indexPeriod : line.indexMonth;
  const tenor = tenorAt(loan, line.n);

  const fetchIndex = async () => {
    if (!(await fetchHistory(tenorsToFetch(loan, [line], store.records().euribor)))) return;
    const value = indexToOffer(loan, line, store.records().euribor, today);
    if (!value) return showToast('error', t('reviews.fetchFailed'));
    setOffered(value);
    form.set('index', format.plainRate(value.index));
  };
  const saveReviews = (change: (reviews: Review[]) => Review[], done: string) =>
    save(
      editLoan(loan.id, ({ reviews }) => ({ reviews: change(reviews) })),
      done,
    );
  const record = (review: Review) =>
    saveReviews((reviews) => upsert(reviews, review, 'date'), t('common.saved'));
  const skip = async () => {
    if (await record({ kind: 'skipped', date })) onClose();
  };
  const undo = async () => {
    if (!(await confirm({ ...t('reviews.undoQuestion', { returnObjects: true }), danger: true })))
      return;
    if (
      await saveReviews(
        (reviews) => reviews.filter((each) => each.date !== date),
        t('reviews.undone'),
      )
    )
      onClose();
  };

  return (
    <FormSheet
      title={t('reviews.sheetTitle', { date: format.day(date) })}
      form={form}
      submitLabel={t('common.apply')}
      onSubmit={record}
      onClose={onClose}
    >
      <Segmented
        label={t('reviews.source.label')}
        options={optionsOf(SOURCES, (source) => t(`reviews.source.${source}`))}
        value={texts.source}
        onChange={(source) => form.set('source', source)}
      />
      {texts.source === 'letter' ? (
        <RateField
          key="rate"
          control={control}
          name="rate"
          label={t('reviews.letterRate')}
          hint={t('reviews.letterHint')}
        />
      ) : (
        <RateField
          key="index"
          control={control}
          name="index"
          label={t('reviews.indexLabel', {
            tenor: textOf(tenor, tenorName),
            month: format.monthInWords(month),
          })}
          hint={
            parsed?.kind === 'fetched'
              ? `${credit} ${t('reviews.checkIt')}`
              : t('reviews.indexHint')
          }
        />
      )}
      {month !== line.indexMonth && (
        <Notice
          tone="attention"
          body={t('reviews.notOutYet', { month: format.monthInWords(line.indexMonth) })}
        />
      )}
      <Columns gap="sm">
        <Stat
          tile
          label={t('reviews.newRate')}
          value={outcome ? format.rate(outcome.rate) : NO_VALUE}
        />
        <Stat
          tile
          label={t('simulate.newPayment')}
          value={outcome ? format.money(outcome.payment) : NO_VALUE}
        />
        <Stat
          tile
          label={t('reviews.change')}
          value={outcome ? format.moneyChange(outcome.change) : NO_VALUE}
        />
      </Columns>
      <Note>
        {t('reviews.firstAffected', { n: line.n, date: format.day(dueDateOf(loan, line.n)) })}
      </Note>
      {texts.source === 'index' && <FetchEuriborButton onFetch={fetchIndex} />}
      <Disclosure
        title={t('reviews.spreadChanged')}
        startsOpen={texts.spread !== ''}
        hasError={form.hasError('spread')}
      >
        <RateField
          control={control}
          name="spread"
          label={t('reviews.newSpread')}
          hint={t('reviews.newSpreadHint')}
        />
      </Disclosure>
      {stored ? (
        <Button variant="quietDanger" label={t('reviews.undo')} onPress={undo} />
      ) : (
        <Button variant="quiet" label={t('reviews.skip')} onPress={skip} />
      )}
    </FormSheet>
  );
}
