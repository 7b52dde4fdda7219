import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '../contexts/AppContext';

/** Search needs fixes for distances and the route's origin, and Navigation after guidance finishes. */
const LOCATED_PATHNAMES = ['/', '/search', '/navigation'];

/** Requests foreground fixes while a screen that shows the position is open. */
export function useMapLocationUpdates(): void {
  const { locationService } = useApp();
  const isNeeded = LOCATED_PATHNAMES.includes(usePathname());

  useEffect(() => {
    if (!isNeeded) return undefined;
    void locationService.setConsumerActive('map', true);
    return () => void locationService.setConsumerActive('map', false);
  }, [isNeeded, locationService]);
}
