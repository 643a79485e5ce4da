import { createEcbRateSource } from '@/device/ecbRateSource';
import { region } from '@/device/region';
import type { Services } from '@/shared/lib/services/services';
import { Root } from '@/shell/Root';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { View } from 'react-native';
import { version } from '../package.json';
import { DevPanel } from './DevPanel';
import { browserFiles } from './stand-ins/browserFiles';
import { createPhone, PHONE_STORAGE_KEY } from './stand-ins/phone';
import { createStandIns } from './stand-ins/standIns';

// The pretend phone outlives a reload, as a real one outlives the app.
const phone = createPhone({
  ...JSON.parse(localStorage.getItem(PHONE_STORAGE_KEY) ?? '{}'),
  presence: 'active',
});
phone.subscribe((state) => localStorage.setItem(PHONE_STORAGE_KEY, JSON.stringify(state)));

const standIns = createStandIns(phone);
const ecb = createEcbRateSource();
const services: Services = {
  ...standIns,
  appVersion: version,
  storage: AsyncStorage,
  region,
  files: browserFiles,
  get rateSource() {
    return phone.getState().realEcb ? ecb : standIns.rateSource;
  },
};

export function DevApp() {
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <View role="main" style={{ flex: 1 }}>
        <Root services={services} />
      </View>
      <DevPanel phone={phone} services={services} />
    </View>
  );
}
