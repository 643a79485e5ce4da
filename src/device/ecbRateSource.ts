import { parse } from 'papaparse';
import { LIMITS } from '@/shared/domain/limits';
import { divideRounded, ONE_PERCENT } from '@/shared/domain/money';
import type { Tenor } from '@/shared/domain/terms';
import { monthValue } from '@/shared/domain/values';
import type { Observation, RateSource } from '@/shared/lib/services/rateSource';

const SERIES: Record<Tenor, string> = {
  EURIBOR_12M: 'EURIBOR1YD_',
  EURIBOR_6M: 'EURIBOR6MD_',
  EURIBOR_3M: 'EURIBOR3MD_',
};
const MAX_REPLY_BYTES = 1_000_000;

/** Rounds the decimal text itself: as a float, −0.4835 would go to −0.483 instead of −0.484. */
function percentFrom(text: string): number {
  const [, whole, fraction = ''] = /^(-?\d{1,3})(?:\.(\d{1,20}))?$/.exec(text) ?? [];
  if (!whole) throw new Error('The value is not a decimal number');
  const value =
    divideRounded(BigInt(whole + fraction) * 1000n, 10n ** BigInt(fraction.length)) / 1000;
  const scaled = value * ONE_PERCENT;
  if (scaled < LIMITS.rate.min || scaled > LIMITS.rate.max) throw new Error('The value is absurd');
  return value;
}

/** The months of a CSV reply, oldest first. Throws unless the whole reply is sound. */
export function readObservations(csv: string): Observation[] {
  const { data, errors } = parse<Record<string, string | undefined>>(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: 'greedy',
  });
  const observations = data.flatMap(({ TIME_PERIOD, OBS_VALUE }) =>
    OBS_VALUE ? { period: monthValue.parse(TIME_PERIOD), value: percentFrom(OBS_VALUE) } : [],
  );
  const months = new Set(observations.map(({ period }) => period));
  if (errors.length > 0 || months.size === 0 || months.size < observations.length) {
    throw new Error('The reply is not one Euribor series');
  }
  return observations.sort((a, b) => (a.period < b.period ? -1 : 1));
}

async function readBody(response: Response): Promise<string> {
  const reader = response.body?.getReader();
  if (response.status !== 200 || !reader)
    throw new Error(`The reply's status is ${response.status}`);
  const decoder = new TextDecoder();
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    text += decoder.decode(part.value, { stream: true });
    if (text.length > MAX_REPLY_BYTES) throw new Error('The reply is too large');
  }
  return text;
}

export function createEcbRateSource({
  origin = 'https://data-api.ecb.europa.eu',
  timeoutMs = 10_000,
} = {}): RateSource {
  async function request(tenor: Tenor, range: string): Promise<Observation[]> {
    const url = `${origin}/service/data/FM/M.U2.EUR.RT.MM.${SERIES[tenor]}.HSTA?format=csvdata&detail=dataonly&${range}`;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A race, so that the limit holds even where aborting does not end a stalled body.
    const deadline = new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new Error('The reply took too long')), timeoutMs);
    });
    try {
      const reply = fetch(url, { signal: controller.signal, credentials: 'omit' }).then(readBody);
      return readObservations(await Promise.race([reply, deadline]));
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  return {
    name: 'ECB Data Portal',
    fetchLatest: async (tenor) => (await request(tenor, 'lastNObservations=1')).at(-1)!,
    // Always from the series' first month: a loan's own dates are the user's data.
    fetchHistory: (tenor) => request(tenor, 'startPeriod=1999-01'),
  };
}
