import type { Coordinate, LonLat } from '@pacenote/contract';

import type { Route } from '../../types/navigation';
import { getDistanceM, toCoordinate } from '../geo';

export const ARRIVAL_RADIUS_M = 30;
const MAX_UNREPORTED_GAP_M = 100;

export function getDestination({ destLat, destLon }: Route): Coordinate {
  return { lat: destLat, lon: destLon };
}

/** The route's last point counts too, because many places lie far from a road. */
export function isAtDestination(route: Route, coordinate: Coordinate): boolean {
  const lastPoint = toCoordinate(route.geometry[route.geometry.length - 1]);
  return (
    getDistanceM(coordinate, getDestination(route)) <= ARRIVAL_RADIUS_M ||
    getDistanceM(coordinate, lastPoint) <= ARRIVAL_RADIUS_M
  );
}

/** The distance from the end of `geometry` to `destination`, or null when it is at most 100 m. */
export function getDestinationGapM(geometry: LonLat[], destination: Coordinate): number | null {
  const gapM = getDistanceM(toCoordinate(geometry[geometry.length - 1]), destination);
  return gapM > MAX_UNREPORTED_GAP_M ? gapM : null;
}
