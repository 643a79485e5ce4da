import { memo, type ReactNode } from 'react';
import { z } from 'zod';
import type { LoanProps } from '@/features/navigation/loanRoute';
import { FetchEuriborButton } from '@/features/reviews/FetchEuriborButton';
import { OverdueNotice } from '@/features/reviews/reviewNotices';
import { useEuriborFetch } from '@/features/reviews/useEuriborFetch';
import { countCalendarMonths } from '@/shared/domain/dates';
import { dueDateOf } from '@/shared/domain/engine/periods';
import type { ReviewLine } from '@/shared/domain/engine/schedule';
import { averagesFor, latestKnownIndex, latestOf, tenorAt } from '@/shared/domain/euribor/forecast';
import { openReviews, outlookAt } from '@/shared/domain/euribor/outlook';
import { ONE_PERCENT, type Rate } from '@/shared/domain/money';
import type { Tenor } from '@/shared/domain/terms';
import { tenorName } from '@/shared/lib/format/loanWords';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useEuribor, useToday } from '@/shared/lib/state/context';
import { Badge } from '@/shared/ui/Badge';
import { optional } from '@/shared/ui/form/fieldRules';
import { RateField } from '@/shared/ui/form/fields';
import { useSchemaForm } from '@/shared/ui/form/useSchemaForm';
import { Card, Columns, Inline, Note } from '@/shared/ui/layout';
import { Message } from '@/shared/ui/Message';
import { Page } from '@/shared/ui/Page';
import { Stat } from '@/shared/ui/Stat';
import { Text } from '@/shared/ui/Text';
import { common } from '@/shared/ui/theme';
import { RateChart } from './RateChart';

const MOVES = [
  ['stays', 0],
  ['fallsOne', -1],
  ['risesOne', 1],
  ['risesTwo', 2],
] as const;

interface ScenarioProps extends LoanProps {
  title: string;
  index: Rate | undefined;
  children?: ReactNode;
}

const Scenario = memo(function Scenario({ loan, title, index, children }: ScenarioProps) {
  const { t, format } = useWording();
  const today = useToday();
  const outlook = index === undefined ? undefined : outlookAt(loan, index, today);
  return (
    <Card gap="sm" role="group" aria-label={title}>
      <Inline gap="sm">
        <Text variant="strong" style={common.fill}>
          {title}
        </Text>
        {outlook && (
          <Badge tone="neutral" label={`${t('loan.rate')} ${format.rate(outlook.rate)}`} />
        )}
      </Inline>
      {children}
      {outlook && (
        <Columns gap="sm">
          <Stat
            color="primary"
            label={t('outlook.nextPayment')}
            value={format.money(outlook.nextPayment)}
          />
          <Stat label={t('outlook.highestPayment')} value={format.money(outlook.highestPayment)} />
          <Stat
            color="interest"
            label={t('outlook.interestLeft')}
            value={format.money(outlook.remainingInterest)}
          />
        </Columns>
      )}
    </Card>
  );
});

function OwnScenario({ loan }: LoanProps) {
  const { t } = useWording();
  const { control, parsed } = useSchemaForm(
    { index: '' },
    (rules) => z.object({ index: optional(rules.rate()) }),
    'all',
  );
  return (
    <Scenario loan={loan} title={t('outlook.own')} index={parsed?.index}>
      <RateField control={control} name="index" label={t('outlook.ownField')} />
    </Scenario>
  );
}

function Scenarios({ loan, line, tenor }: LoanProps & { line: ReviewLine; tenor: Tenor }) {
  const { t, format } = useWording();
  const today = useToday();
  const euribor = useEuribor();
  const { fetchHistory, fetchLatest, credit } = useEuriborFetch();

  const averages = averagesFor(loan, line, euribor);
  const fetched = latestOf(averages);
  const latest = latestKnownIndex(loan, line, euribor);
  // When at most one month can be missing, there is no need for the whole history again.
  const refreshEuribor = () =>
    fetched && countCalendarMonths(fetched.month, today) <= 2
      ? fetchLatest(tenor)
      : fetchHistory([tenor]);

  return (
    <>
      <OverdueNotice loan={loan} />
      <Card>
        {latest ? (
          <Stat
            variant="display"
            color="primary"
            label={t('reviews.indexLabel', {
              tenor: tenorName(tenor),
              month: format.monthInWords(latest.month),
            })}
            value={format.rate(latest.index)}
          />
        ) : (
          <Text>{t('outlook.noIndex')}</Text>
        )}
        <FetchEuriborButton onFetch={refreshEuribor} />
        {fetched && <Note>{credit}</Note>}
      </Card>
      <Note>{t('outlook.caveat', { date: format.day(dueDateOf(loan, line.n)) })}</Note>
      {latest &&
        MOVES.map(([move, points]) => (
          <Scenario
            key={move}
            loan={loan}
            title={t(`outlook.${move}`)}
            index={latest.index + points * ONE_PERCENT}
          />
        ))}
      <OwnScenario loan={loan} />
      {fetched && (
        <RateChart
          loan={outlookAt(loan, latest?.index ?? fetched.index, today)?.loan ?? loan}
          averages={averages}
        />
      )}
    </>
  );
}

export function OutlookScreen({ loan }: LoanProps) {
  const { t } = useWording();
  const [line] = openReviews(loan, useToday());
  const tenor = line && tenorAt(loan, line.n);
  return (
    <Page title={t('outlook.title')}>
      {line && tenor ? (
        <Scenarios loan={loan} line={line} tenor={tenor} />
      ) : (
        <Message icon="trend" title={t('outlook.noneTitle')} body={t('outlook.noneBody')} />
      )}
    </Page>
  );
}
