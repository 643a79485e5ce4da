import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { useHomeAfterLockedLaunch } from '@/features/lock/LockGate';
import { useFollowNotificationTaps } from '@/features/reminders/useFollowNotificationTaps';
import { LayerHost } from '@/shared/ui/overlay/layers';
import { useColors } from '@/shared/ui/theme';

// It rises like a modal but stays in the stack: a native modal would sit above the lock screen.
const FORM = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootStack() {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useHomeAfterLockedLaunch();
  useFollowNotificationTaps();

  return (
    <ThemeProvider value={theme}>
      <LayerHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="new" options={FORM} />
          <Stack.Screen name="loan/[id]/edit" options={FORM} />
        </Stack>
      </LayerHost>
    </ThemeProvider>
  );
}
