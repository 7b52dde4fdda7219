import type { Coordinate } from '@pacenote/contract';

import { useAppStore } from '../contexts/AppContext';
import { getDistanceM } from '../domain/geo';
import { formatQuantity, formatRouteDistance } from '../utils/format';

/** The formatted straight-line distance from the phone. Null without a position or a `place`. */
export function usePlaceDistance(place: Coordinate | undefined): string | null {
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  return useAppStore('location', ({ lastFix }) =>
    lastFix && place
      ? formatQuantity(formatRouteDistance(getDistanceM(lastFix, place), routeUnits))
      : null,
  );
}
