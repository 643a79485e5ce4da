import { useMemo } from 'react';
import { type LoanProps, openLoan } from '@/features/navigation/loanRoute';
import { daysBetween } from '@/shared/domain/dates';
import { tenorsToFetch } from '@/shared/domain/euribor/fill';
import { averagesFor } from '@/shared/domain/euribor/forecast';
import { nextReview, overdueReviews, summarize } from '@/shared/domain/summary';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useEuribor, useRecordsStore, useSettings, useToday } from '@/shared/lib/state/context';
import { Notice } from '@/shared/ui/Notice';
import { useBusy } from '@/shared/ui/useSave';
import { describeNextReview } from './describeReview';
import { useEuriborFetch } from './useEuriborFetch';

const NEAR_DAYS = 30;

type NoticeProps = LoanProps & { onHome?: boolean };

const named = ({ loan, onHome }: NoticeProps, text: string) =>
  onHome ? `${loan.name} · ${text}` : text;

/** Offers to bring a loan up to date. Nothing once it is. */
export function OverdueNotice(props: NoticeProps) {
  const { loan } = props;
  const { t } = useWording();
  const store = useRecordsStore();
  const today = useToday();
  const { fetchHistory } = useEuriborFetch();
  const [busy, run] = useBusy();
  const overdue = overdueReviews(loan, today);
  if (overdue.length === 0) return null;

  const fill = async () => {
    const { euribor } = store.records();
    const fetched = await fetchHistory(tenorsToFetch(loan, overdue, euribor));
    const someKept = overdue.some((line) => line.indexMonth in averagesFor(loan, line, euribor));
    if (fetched || someKept) openLoan(loan.id, 'fill');
  };
  return (
    <Notice
      tone="attention"
      icon="review"
      title={named(props, t('reviews.overdue', { count: overdue.length }))}
      body={summarize(loan, today).estimated ? t('reviews.overdueBody') : undefined}
      actions={[{ label: t('fill.title'), busy, onPress: () => run(fill) }]}
    />
  );
}

/** Overdue reviews first; otherwise the next one, which Home shows only once it is near. */
export function ReviewNotice(props: NoticeProps) {
  const { loan, onHome } = props;
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const euribor = useEuribor();
  const nearDays = Math.max(NEAR_DAYS, useSettings().reviewLeadDays);
  const { estimated } = summarize(loan, today);
  const next = estimated ? undefined : nextReview(loan, today);
  const line = next && (!onHome || daysBetween(today, next.date) <= nearDays) ? next : undefined;
  const body = useMemo(
    () => line && describeNextReview(loan, line, euribor, wording),
    [loan, line, euribor, wording],
  );

  if (estimated) return <OverdueNotice key={loan.id} {...props} />;
  if (!line) return null;
  return (
    <Notice
      tone={onHome ? 'attention' : 'info'}
      icon="review"
      title={named(props, t('reviews.next.title', { date: format.day(line.date) }))}
      body={body ?? t('reviews.next.unknown')}
      onPress={() => openLoan(loan.id, 'reviews', { date: line.date })}
    />
  );
}
