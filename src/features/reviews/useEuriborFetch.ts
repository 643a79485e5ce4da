import { ONE_PERCENT } from '@/shared/domain/money';
import type { Tenor } from '@/shared/domain/terms';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { ignore } from '@/shared/lib/queue';
import type { Observation } from '@/shared/lib/services/rateSource';
import { useServices } from '@/shared/lib/state/context';
import { type Edit, together } from '@/shared/lib/state/edits';
import { showToast } from '@/shared/ui/overlay/toast';
import { useSave } from '@/shared/ui/useSave';

function keep(tenor: Tenor, observations: Observation[]): Edit {
  const averages = Object.fromEntries(
    observations.map(({ period, value }) => [period, Math.round(value * ONE_PERCENT)]),
  );
  return (records) => ({
    ...records,
    euribor: { ...records.euribor, [tenor]: { ...records.euribor[tenor], ...averages } },
  });
}

/** Call these on a tap only. They keep what they fetch; a failure is shown and changes nothing. */
export function useEuriborFetch() {
  const { t } = useWording();
  const { rateSource } = useServices();
  const save = useSave();

  async function fetchAndKeep(tenors: Tenor[], get: (tenor: Tenor) => Promise<Observation[]>) {
    const edits = await Promise.all(
      tenors.map(async (tenor) => keep(tenor, await get(tenor))),
    ).catch(ignore);
    if (!edits) showToast('error', t('reviews.fetchFailed'));
    return edits !== undefined && save(together(...edits));
  }

  return {
    fetchHistory: (tenors: Tenor[]) =>
      fetchAndKeep(tenors, (tenor) => rateSource.fetchHistory(tenor)),
    fetchLatest: (tenor: Tenor) =>
      fetchAndKeep([tenor], async () => [await rateSource.fetchLatest(tenor)]),
    credit: t('reviews.credit', { source: rateSource.name }),
  };
}
