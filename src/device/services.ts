import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/shared/lib/services/services';
import { version } from '../../package.json';
import { biometrics } from './biometrics';
import { createEcbRateSource } from './ecbRateSource';
import { files } from './files';
import { keystore } from './keystore';
import { createNotifier } from './notifier';
import { presence } from './presence';
import { region } from './region';
import { setScreenPrivate } from './screenPrivacy';

export function createDeviceServices(): Services {
  return {
    appVersion: version,
    storage: AsyncStorage,
    keystore,
    clock: { now: () => Date.now(), monotonic: () => performance.now() },
    presence,
    region,
    rateSource: createEcbRateSource(),
    notifier: createNotifier(),
    biometrics,
    setScreenPrivate,
    files,
  };
}
