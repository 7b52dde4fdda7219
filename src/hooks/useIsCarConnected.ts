import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from '../contexts/AppContext';

export function useIsCarConnected(): boolean {
  const { carSurface } = useApp();
  return useSyncExternalStore(
    useCallback((onChange) => carSurface.addConnectionListener(onChange), [carSurface]),
    () => carSurface.isConnected(),
  );
}
