import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { ignore } from '@/shared/lib/queue';

const FULL_BLUR = 1;

/** App-switcher protection exists only on iOS. Android hides the picture by barring capture. */
function apply(isPrivate: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isPrivate
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isPrivate
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const setScreenPrivate = (isPrivate: boolean) => apply(isPrivate).catch(ignore);
