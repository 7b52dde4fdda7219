import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '../contexts/AppContext';

/** Requests foreground fixes on Map, and on Search, where they give distances and the route's origin. */
export function useMapLocationUpdates(): void {
  const { locationService } = useApp();
  const isNeeded = ['/', '/search'].includes(usePathname());

  useEffect(() => {
    if (!isNeeded) return undefined;
    void locationService.setConsumerActive('map', true);
    return () => void locationService.setConsumerActive('map', false);
  }, [isNeeded, locationService]);
}
