import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '@/shared/lib/services/services';

export const biometrics: Biometrics = {
  isAvailable: () =>
    getEnrolledLevelAsync().then(
      (level) => level === SecurityLevel.BIOMETRIC_STRONG,
      () => false,
    ),

  authenticate: ({ message, cancelLabel }) =>
    authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // Otherwise the phone's own PIN, or a weak face unlock, would open the app.
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
      fallbackLabel: '',
    }).then(
      ({ success }) => success,
      () => false,
    ),
};
