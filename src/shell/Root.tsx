import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from '@/features/lock/LockGate';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { RemindersProvider } from '@/features/reminders/RemindersProvider';
import { WordingProvider } from '@/shared/lib/i18n/WordingProvider';
import { ignore } from '@/shared/lib/queue';
import type { Services } from '@/shared/lib/services/services';
import { StateProvider, useStoreStatus } from '@/shared/lib/state/context';
import { isUsable } from '@/shared/lib/state/recordsStore';
import { ToastHost } from '@/shared/ui/overlay/toast';
import { routes } from './routes';

SplashScreen.preventAutoHideAsync().catch(ignore);

function Gates() {
  const status = useStoreStatus();
  const [fontsLoaded, fontsFailed] = useFonts({
    Manrope_400Regular,
    Manrope_500Medium,
    Manrope_600SemiBold,
    Manrope_700Bold,
    Manrope_800ExtraBold,
  });
  const ready = status !== 'loading' && (fontsLoaded || fontsFailed !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (!isUsable(status)) return <RecoveryScreen problem={status} />;
  return (
    <LockGate>
      <ExpoRoot context={routes} />
    </LockGate>
  );
}

/** The whole app. Each entry point hands in its own services. */
export function Root({ services }: { services: Services }) {
  // An export that was cut short may have left its file behind.
  useEffect(() => void services.files.clearTemporary().catch(ignore), [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StateProvider services={services}>
          <WordingProvider>
            <RemindersProvider>
              <StatusBar />
              <Gates />
              <ToastHost />
            </RemindersProvider>
          </WordingProvider>
        </StateProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
