import { useMemo, useState } from 'react';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { fillWithLag, tenorsToFetch } from '@/shared/domain/euribor/fill';
import { installmentsPaidBy, overdueReviews, termsAt } from '@/shared/domain/summary';
import { INDEX_LAGS } from '@/shared/domain/terms';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useEuribor, useToday } from '@/shared/lib/state/context';
import { editLoan } from '@/shared/lib/state/edits';
import { Button } from '@/shared/ui/Button';
import { OptionTile } from '@/shared/ui/Choice';
import { GroupedList } from '@/shared/ui/GroupedList';
import { Columns, Note, Section, Stack } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/List';
import { Message } from '@/shared/ui/Message';
import { Notice } from '@/shared/ui/Notice';
import { goBack, Page } from '@/shared/ui/Page';
import { useBusy, useSave } from '@/shared/ui/useSave';
import { reviewFormula } from './describeReview';
import { FetchEuriborButton } from './FetchEuriborButton';
import { useEuriborFetch } from './useEuriborFetch';

export function FillScreen(props: LoanProps) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const euribor = useEuribor();
  const save = useSave();
  const { fetchHistory, credit } = useEuriborFetch();
  const [busy, run] = useBusy();
  // As it was on arrival, so that the list holds still while the screen closes.
  const [loan] = useState(props.loan);
  const overdue = overdueReviews(loan, today);
  const terms = termsAt(loan, overdue.at(-1)?.n ?? 1);
  const [lag, setLag] = useState(terms.rateType === 'fixed' ? 1 : terms.indexLagMonths);

  const choices = useMemo(
    () =>
      INDEX_LAGS.map((each) => ({ lag: each, filled: fillWithLag(loan, each, euribor, today) })),
    [loan, euribor, today],
  );
  const { filled } = choices[lag - 1]!;
  const newDates = new Set(
    filled.reviews.filter((review) => !loan.reviews.includes(review)).map(({ date }) => date),
  );
  const lines = scheduleOf(filled).reviews.filter(({ date }) => newDates.has(date));
  const left = overdueReviews(filled, today).length;

  if (overdue.length === 0) {
    return (
      <Page title={t('fill.title')}>
        <Message icon="checked" title={t('fill.doneTitle')} body={t('fill.doneBody')} />
      </Page>
    );
  }

  const apply = async () => {
    const edit = editLoan(loan.id, (latest) => fillWithLag(latest, lag, euribor, today));
    if (await save(edit, t('fill.applied', { count: lines.length }))) goBack();
  };
  const fetchMissingMonths = () =>
    fetchHistory(tenorsToFetch(filled, overdueReviews(filled, today), euribor));
  const currentRow = (of: typeof loan) => {
    const { rows } = scheduleOf(of);
    return rows[Math.min(installmentsPaidBy(of, today), rows.length - 1)];
  };

  return (
    <Page
      title={t('fill.title')}
      scrolls={false}
      footer={
        lines.length > 0 ? (
          <Button
            label={t('fill.apply', { count: lines.length })}
            busy={busy}
            onPress={() => run(apply)}
          />
        ) : (
          <FetchEuriborButton onFetch={fetchMissingMonths} />
        )
      }
    >
      <GroupedList
        header={
          <Stack>
            <Section title={t('fill.question')}>
              <Columns gap="sm" role="radiogroup" aria-label={t('form.indexMonth')}>
                {choices.map((choice) => (
                  <OptionTile
                    key={choice.lag}
                    label={t('reviews.lag', { count: choice.lag })}
                    value={format.money(currentRow(choice.filled)?.payment ?? 0)}
                    chosen={choice.lag === lag}
                    onPress={() => setLag(choice.lag)}
                  />
                ))}
              </Columns>
              <Note>{`${t('fill.hint', { date: format.day(currentRow(filled)?.dueDate ?? today) })} ${credit}`}</Note>
              {loan.prepayments.length === 0 && <Note>{t('fill.prepaymentsHint')}</Note>}
            </Section>
            {left > 0 && <Notice tone="attention" body={t('fill.left', { count: left })} />}
          </Stack>
        }
        groups={[{ title: t('fill.list'), items: lines.reverse() }]}
        keyOf={({ date }) => date}
        renderRow={(line) => (
          <ListRow
            title={format.day(line.date)}
            detail={`${t('fill.month', { month: format.monthInWords(line.indexMonth) })}\n${reviewFormula(filled, line, wording)}`}
            value={format.money(line.payment)}
          />
        )}
      />
    </Page>
  );
}
