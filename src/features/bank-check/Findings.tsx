import { useState } from 'react';
import { StatementSheet } from '@/features/history/StatementSheet';
import { useEuriborFetch } from '@/features/reviews/useEuriborFetch';
import type { Explanation } from '@/shared/domain/bank/explain';
import { impliedRate, rowFor, statementFrom } from '@/shared/domain/bank/receipt';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { tenorsToFetch } from '@/shared/domain/euribor/fill';
import type { Loan } from '@/shared/domain/loan';
import { hasFetchedReviews, summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useEuribor, useToday } from '@/shared/lib/state/context';
import { Button } from '@/shared/ui/Button';
import { Card, Columns, Note, Section } from '@/shared/ui/layout';
import { FactRow, ListCard } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { Stat } from '@/shared/ui/Stat';
import { Text } from '@/shared/ui/Text';
import { describeCause } from './describeCause';
import type { Finding } from './useReceiptCheck';

const MOST_OFFERED = 3;

interface ExplanationProps {
  loan: Loan;
  explanation: Explanation;
  isFirst: boolean;
  onApply: () => unknown;
}

function ExplanationCard({ loan, explanation, isFirst, onApply }: ExplanationProps) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const before = summarize(loan, today);
  const after = summarize(explanation.loan, today);
  const figures = [
    [t('loan.currentPayment'), before.next?.payment ?? 0, after.next?.payment ?? 0],
    [t('loan.outstanding'), before.outstanding, after.outstanding],
  ] as const;

  return (
    <Card>
      {explanation.causes.map((cause) => (
        <Text key={cause.kind} variant="strong">
          {describeCause(cause, wording)}
        </Text>
      ))}
      <Columns>
        {figures.map(([label, was, now]) => (
          <Stat
            key={label}
            label={label}
            value={format.money(now)}
            footnote={
              was === now ? t('check.unchanged') : t('check.was', { amount: format.money(was) })
            }
          />
        ))}
      </Columns>
      <Button
        variant={isFirst ? 'primary' : 'secondary'}
        label={t('check.apply')}
        onPress={onApply}
      />
    </Card>
  );
}

interface FindingsProps {
  finding: Finding;
  onApply: (explanation: Explanation) => unknown;
  onCheckAgain: () => unknown;
}

export function Findings({
  finding: { loan, receipt, matches, explanations },
  onApply,
  onCheckAgain,
}: FindingsProps) {
  const { t, format } = useWording();
  const today = useToday();
  const euribor = useEuribor();
  const { fetchHistory } = useEuriborFetch();
  const [taking, setTaking] = useState(false);
  const row = rowFor(loan, receipt);
  if (matches || !row)
    return <Notice tone="saving" title={t('check.matches')} body={t('check.matchesBody')} />;

  const rate = impliedRate(loan, receipt);
  const lacking = tenorsToFetch(
    loan,
    scheduleOf(loan).reviews.filter(({ n }) => n <= row.n),
    euribor,
  );
  const fetchAndCheck = async () => (await fetchHistory(lacking)) && onCheckAgain();
  const isFull = receipt.interest !== undefined && receipt.balance !== undefined;

  return (
    <>
      {explanations.length === 0 ? (
        <Card>
          <Text variant="strong">{t('check.noneTitle')}</Text>
          {rate !== undefined && (
            <Text>
              {t('check.implied', { rate: format.rate(rate), own: format.rate(row.rate) })}
            </Text>
          )}
          <Note>{t('check.noneBody')}</Note>
          <Button label={t('check.takeFigures')} onPress={() => setTaking(true)} />
          {lacking.length > 0 && hasFetchedReviews(loan) && (
            <Button
              variant="quiet"
              icon="download"
              label={t('check.fetchAndRetry')}
              onPress={fetchAndCheck}
            />
          )}
        </Card>
      ) : (
        <Section title={t(explanations.length > 1 ? 'check.several' : 'check.one')}>
          {explanations.length > 1 && (
            <Note>{t(isFull ? 'check.severalFull' : 'check.severalPartial')}</Note>
          )}
          {explanations.slice(0, MOST_OFFERED).map((explanation, position) => (
            <ExplanationCard
              key={position}
              loan={loan}
              explanation={explanation}
              isFirst={position === 0}
              onApply={() => onApply(explanation)}
            />
          ))}
          <Button variant="quiet" label={t('check.takeFigures')} onPress={() => setTaking(true)} />
        </Section>
      )}
      <Section title={t('check.difference')}>
        <ListCard>
          {(['payment', 'interest', 'balance'] as const).map((figure) => {
            const banks = receipt[figure];
            return (
              banks !== undefined && (
                <FactRow
                  key={figure}
                  label={t(`loan.${figure}`)}
                  value={format.moneyChange(banks - row[figure])}
                  detail={t('check.versus', {
                    banks: format.money(banks),
                    own: format.money(row[figure]),
                  })}
                />
              )
            );
          })}
        </ListCard>
      </Section>
      {taking && (
        <StatementSheet
          loan={loan}
          event={statementFrom(loan, receipt, today)}
          onClose={() => setTaking(false)}
        />
      )}
    </>
  );
}
