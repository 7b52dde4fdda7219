import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../types/device';

// iOS reports `inactive` under a permission prompt or Control Center, with the app still visible.
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(isForegroundState(state));
    });
    return () => subscription.remove();
  },
};
