import { reviewFormula } from '@/features/reviews/describeReview';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import type { HistoryEntry } from '@/shared/domain/history';
import type { LoanFacts } from '@/shared/domain/loan';
import { describeTerms } from '@/shared/lib/format/loanWords';
import type { Wording } from '@/shared/lib/i18n/wording';
import type { ListRowProps } from '@/shared/ui/List';

export const EVENT_KINDS = {
  prepayments: { icon: 'savings', words: 'prepayment' },
  statements: { icon: 'receipt', words: 'statement' },
  pauses: { icon: 'pause', words: 'pause' },
  changes: { icon: 'change', words: 'change' },
} as const;

export type EventList = keyof typeof EVENT_KINDS;

export function describeEntry(
  loan: LoanFacts,
  entry: HistoryEntry,
  wording: Wording,
): ListRowProps {
  const { t, format } = wording;
  const schedule = scheduleOf(loan);
  if (entry.list === 'reviews') {
    const line = schedule.reviews.find(({ date }) => date === entry.date);
    const detail = line && (reviewFormula(loan, line, wording) ?? t('reviews.status.skipped'));
    return { icon: 'percent', title: t('history.review'), detail };
  }

  const { icon, words } = EVENT_KINDS[entry.list];
  const title = t(`${words}.title`);
  switch (entry.list) {
    case 'prepayments': {
      const line = schedule.prepayments.find(({ id }) => id === entry.event.id);
      const effect =
        line?.balance === 0 ? t('loan.paidOff') : t(`prepayment.mode.${entry.event.mode}`);
      return {
        icon,
        title,
        detail: `${format.money(line?.amount ?? entry.event.amount)} · ${effect}`,
      };
    }
    case 'statements':
      return { icon, title, detail: `${t('loan.balance')} ${format.money(entry.event.balance)}` };
    case 'pauses':
      return {
        icon,
        title: t(`pause.kind.${entry.event.kind}`),
        detail: t('common.months', { count: entry.event.months }),
      };
    case 'changes':
      return { icon, title, detail: describeTerms(entry.event.terms, wording) };
  }
}
