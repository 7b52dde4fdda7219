import { useAppStore } from '../contexts/AppContext';
import { formatRouteDistance, type Quantity } from '../utils/format';

/** `distanceM` in the route units chosen in Settings. */
export function useRouteDistance(distanceM: number): Quantity {
  const routeUnits = useAppStore('settings', (settings) => settings.routeUnits);
  return formatRouteDistance(distanceM, routeUnits);
}
