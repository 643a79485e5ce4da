import { dayOf } from '@/shared/domain/dates';
import { ONE_PERCENT } from '@/shared/domain/money';
import type { Tenor } from '@/shared/domain/terms';
import type { Services } from '@/shared/lib/services/services';
import { sampleEuribor } from '../samples/euribor';
import { createNotifierStandIn } from './notifier';
import type { Phone } from './phone';

/** The services that need a phone, played by a pretend one. */
export function createStandIns(
  phone: Phone,
): Omit<Services, 'appVersion' | 'storage' | 'region' | 'files'> {
  const { getState, setState } = phone;
  const now = () => Date.now() + getState().clockOffset;

  async function fetchHistory(tenor: Tenor) {
    if (getState().offline) throw new Error('Offline');
    const averages = Object.entries(sampleEuribor(dayOf(now()))[tenor]);
    return averages.map(([period, rate]) => ({ period, value: rate / ONE_PERCENT }));
  }

  return {
    keystore: {
      read: async () => getState().key,
      write: async (key) => setState({ key }),
      remove: async () => setState({ key: null }),
    },
    clock: { now, monotonic: () => performance.now() + getState().monotonicOffset },
    presence: {
      current: () => getState().presence,
      subscribe: (listener) =>
        phone.subscribe(({ presence }, previous) => {
          if (presence !== previous.presence) listener(presence);
        }),
    },
    rateSource: {
      name: 'sample data, not real rates',
      fetchHistory,
      fetchLatest: async (tenor) => (await fetchHistory(tenor)).at(-1)!,
    },
    notifier: createNotifierStandIn(phone),
    biometrics: {
      isAvailable: async () => getState().biometricsEnrolled,
      authenticate: async () => getState().biometricsEnrolled && getState().biometricsMatch,
    },
    setScreenPrivate: async (screenIsPrivate) => setState({ screenIsPrivate }),
  };
}
