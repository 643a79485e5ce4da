import * as SecureStore from 'expo-secure-store';
import type { Keystore } from '@/shared/lib/services/services';

const NAME = 'quitanza.key';
// No requireAuthentication: enrolling a new fingerprint would destroy the key.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (key) => SecureStore.setItemAsync(NAME, key, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
