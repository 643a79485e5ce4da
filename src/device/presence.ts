import { AppState, type AppStateStatus } from 'react-native';
import type { AppPresence, Presence } from '@/shared/lib/services/services';

const presenceOf = (status: AppStateStatus): Presence =>
  status === 'background' || status === 'inactive' ? status : 'active';

export const presence: AppPresence = {
  current: () => presenceOf(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(presenceOf(status)),
    );
    return () => subscription.remove();
  },
};
