import { describeEntry } from '@/features/history/describeEntry';
import { useEuriborFetch } from '@/features/reviews/useEuriborFetch';
import { scheduleOf } from '@/shared/domain/engine/scheduleOf';
import { tenorsToFetch } from '@/shared/domain/euribor/fill';
import { rederiveReviews } from '@/shared/domain/euribor/rederive';
import { orphanedBy, reviewsChangedBy } from '@/shared/domain/history';
import type { Loan } from '@/shared/domain/loan';
import type { Wording } from '@/shared/lib/i18n/wording';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useRecordsStore } from '@/shared/lib/state/context';
import { useConfirm } from '@/shared/ui/overlay/useConfirm';

function describeEffects(before: Loan, after: Loan, wording: Wording): string {
  const { t, format } = wording;
  const changed = reviewsChangedBy(before, after).map(({ was, now }) => {
    const outcome = now.status === 'pending' ? t('reviews.status.pending') : format.rate(now.rate);
    return `${format.day(was.date)}: ${format.rate(was.rate)} → ${outcome}`;
  });
  const orphaned = orphanedBy(before, after).map(
    (entry) => `${format.day(entry.date)}: ${describeEntry(before, entry, wording).title}`,
  );
  const list = (heading: string, lines: string[]) =>
    lines.length > 0 ? [[heading, ...lines].join('\n')] : [];
  return [
    ...list(t('form.effects.changed'), changed),
    ...list(t('form.effects.orphaned'), orphaned),
  ].join('\n\n');
}

/**
 * Re-derives an edited loan's fetched reviews, and asks first if anything recorded would change
 * or stop counting. Gives the loan to save, or nothing if the user backs out.
 */
export function useVetEdit() {
  const wording = useWording();
  const { t } = wording;
  const store = useRecordsStore();
  const confirm = useConfirm();
  const { fetchHistory } = useEuriborFetch();

  return async (before: Loan, edited: Loan): Promise<Loan | undefined> => {
    const rederive = () => rederiveReviews(before, edited, store.records().euribor);
    const { unknown } = rederive();
    if (unknown.length > 0 && (await confirm(t('form.fetchQuestion', { returnObjects: true })))) {
      const lines = scheduleOf(edited).reviews.filter(({ date }) => unknown.includes(date));
      await fetchHistory(tenorsToFetch(edited, lines, store.records().euribor));
    }
    const { loan } = rederive();
    const body = describeEffects(before, loan, wording);
    const agreed =
      !body ||
      (await confirm({ title: t('form.effects.title'), body, yes: t('form.effects.yes') }));
    return agreed ? loan : undefined;
  };
}
