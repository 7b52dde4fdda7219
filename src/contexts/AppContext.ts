import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { App } from '../services/createApp';
import type { StoreStates } from '../stores';

/**
 * The members of `App` available to React. Storage, network and device access go through a service.
 */
export type AppContextValue = Pick<
  App,
  | 'appLifecycle'
  | 'carSurface'
  | 'clock'
  | 'config'
  | 'logger'
  | 'MapView'
  | 'operatingSystem'
  | 'stores'
  | 'apiClient'
  | 'destinationService'
  | 'driveLogService'
  | 'exportService'
  | 'localityService'
  | 'locationService'
  | 'navigationService'
  | 'recentPlacesService'
  | 'recordingService'
  | 'restoreService'
  | 'savedPlacesService'
  | 'settingsService'
  | 'startupService'
  | 'subscriptionService'
  | 'tileAvailabilityService'
  | 'toastService'
>;

export const AppContext = createContext<AppContextValue | null>(null);

export function useApp(): AppContextValue {
  const app = useContext(AppContext);
  if (app === null) throw new Error('useApp must be called inside an AppContext provider');
  return app;
}

/**
 * Subscribes to one value of a store. `selector` must not create an object on each call.
 *
 * Nothing renders while no display shows the app: Android would queue every native update of a
 * drive under a locked screen, and apply them all on unlock.
 */
export function useAppStore<Name extends keyof StoreStates, Value>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Value,
): Value {
  const { appLifecycle, carSurface, stores } = useApp();
  const store: StoreApi<StoreStates[Name]> = stores[storeName];

  const subscribeWhileVisible = useCallback(
    (onChange: () => void) => {
      const removeStoreListener = store.subscribe(() => {
        if (appLifecycle.isInForeground() || carSurface.isConnected()) onChange();
      });
      const removeLifecycleListener = appLifecycle.addChangeListener(onChange);
      return () => {
        removeStoreListener();
        removeLifecycleListener();
      };
    },
    [appLifecycle, carSurface, store],
  );

  return useSyncExternalStore(subscribeWhileVisible, () => selector(store.getState()));
}
