import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '../contexts/AppContext';

/** Search needs fixes for distances and the route's origin, and Navigation after guidance finishes. */
const PATHNAMES_USING_LOCATION = ['/', '/search', '/navigation'];

/** Requests foreground fixes while a screen that shows the position is open. */
export function useMapLocationUpdates(): void {
  const { locationService } = useApp();
  const isNeeded = PATHNAMES_USING_LOCATION.includes(usePathname());

  useEffect(() => {
    if (!isNeeded) return undefined;
    void locationService.setConsumerActive('map', true);
    return () => void locationService.setConsumerActive('map', false);
  }, [isNeeded, locationService]);
}
