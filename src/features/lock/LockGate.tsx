import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRecords, useRecordsStore, useServices } from '@/shared/lib/state/context';
import { BrandMark } from '@/shared/ui/BrandMark';
import { BarePage } from '@/shared/ui/Message';
import { LayerHost } from '@/shared/ui/overlay/layers';
import { goHome } from '@/shared/ui/Page';
import { common } from '@/shared/ui/theme';
import { createAppLock } from './appLock';
import { AppLockContext, useAppLock } from './lockContext';
import { LockScreen } from './LockScreen';

/**
 * After a locked launch its children are not even mounted. After a re-lock they are hidden, so
 * that a half-filled form is still there.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const store = useRecordsStore();
  const [appLock] = useState(() => createAppLock(services, store));
  const { locked, everOpened, resetCount, presence } = useStore(appLock.state);
  const isOn = useRecords(({ lock }) => lock !== null);

  useEffect(() => appLock.watch(), [appLock]);
  useEffect(() => void services.setScreenPrivate(isOn), [services, isOn]);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <AppLockContext value={appLock}>
      <View
        key={resetCount}
        aria-hidden={locked}
        collapsable={false}
        style={locked ? styles.hidden : common.fill}
      >
        {everOpened && children}
      </View>
      {locked && (
        <LayerHost>
          <LockScreen />
        </LayerHost>
      )}
      {isOn && presence !== 'active' && (
        <View testID="privacy-cover" style={StyleSheet.absoluteFill}>
          <BarePage>
            <BrandMark size={96} />
          </BarePage>
        </View>
      )}
    </AppLockContext>
  );
}

/** Opens Home after a locked launch or a session reset, ignoring the initial deep link. */
export function useHomeAfterLockedLaunch(): void {
  const { launchedLocked, state } = useAppLock();
  const startsAtHome = launchedLocked || state.getState().resetCount > 0;
  const [initialPath] = useState(usePathname());
  useEffect(() => {
    if (startsAtHome && initialPath !== '/') goHome();
  }, [startsAtHome, initialPath]);
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
