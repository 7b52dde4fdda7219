import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { App } from '../services/createApp';
import type { StoreStates } from '../stores';

export const AppContext = createContext<App | null>(null);

/** The services, stores and dependencies that the entry point created. */
export function useApp(): App {
  const app = useContext(AppContext);
  if (app === null) throw new Error('useApp must be called inside an AppContext provider');
  return app;
}

/** Subscribes to one value of a store. `selector` must not create an object on each call. */
export function useAppStore<Name extends keyof StoreStates, Value>(
  storeName: Name,
  selector: (state: StoreStates[Name]) => Value,
): Value {
  const store: StoreApi<StoreStates[Name]> = useApp().stores[storeName];
  return useStore(store, selector);
}
