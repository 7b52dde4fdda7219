import { useAppStore } from '../contexts/AppContext';
import type { Quantity } from '../types/quantity';
import { formatRouteDistance } from '../utils/format';

/** `distanceM` in the route units chosen in Settings. */
export function useRouteDistance(distanceM: number): Quantity {
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  return formatRouteDistance(distanceM, routeUnits);
}
