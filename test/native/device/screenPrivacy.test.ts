import { Platform } from 'react-native';
import { setScreenPrivate } from '@/device/screenPrivacy';

const mockProtection = { ios: false, android: false };

jest.mock('expo-screen-capture', () => {
  async function setAppSwitcherProtection(isEnabled) {
    if (jest.requireActual('react-native').Platform.OS !== 'ios') throw new Error('iOS only');
    mockProtection.ios = isEnabled;
  }
  return {
    enableAppSwitcherProtectionAsync: () => setAppSwitcherProtection(true),
    disableAppSwitcherProtectionAsync: () => setAppSwitcherProtection(false),
    preventScreenCaptureAsync: async () => (mockProtection.android = true),
    allowScreenCaptureAsync: async () => (mockProtection.android = false),
  };
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([true, false])(
    "setScreenPrivate(%s) sets the platform's protection",
    async (isPrivate) => {
      jest.replaceProperty(Platform, 'OS', platform);
      mockProtection[platform] = !isPrivate;
      await setScreenPrivate(isPrivate);
      expect(mockProtection[platform]).toBe(isPrivate);
    },
  );
});
