import type { Coordinate, LonLat } from '@pacenote/contract';

import type { Route } from '../../types/navigation';
import { getDistanceM, METERS_PER_DEGREE, toCoordinate } from '../geo';

export const ARRIVAL_RADIUS_M = 30;
const MAX_UNREPORTED_GAP_M = 100;

export function getDestination({ destLat, destLon }: Route): Coordinate {
  return { lat: destLat, lon: destLon };
}

/** Also true near the route's last point, because a destination can be far from any road. */
export function isAtDestination(route: Route, coordinate: Coordinate): boolean {
  const lastPoint = toCoordinate(route.geometry[route.geometry.length - 1]);
  return isWithinRadius(coordinate, getDestination(route)) || isWithinRadius(coordinate, lastPoint);
}

/** The latitude comparison rejects most fixes without the cost of `getDistanceM`. */
function isWithinRadius(first: Coordinate, second: Coordinate): boolean {
  return (
    Math.abs(first.lat - second.lat) * METERS_PER_DEGREE <= ARRIVAL_RADIUS_M &&
    getDistanceM(first, second) <= ARRIVAL_RADIUS_M
  );
}

/** The distance from the end of `geometry` to `destination`, or null when it is at most 100 m. */
export function getDestinationGapM(geometry: LonLat[], destination: Coordinate): number | null {
  const gapM = getDistanceM(toCoordinate(geometry[geometry.length - 1]), destination);
  return gapM > MAX_UNREPORTED_GAP_M ? gapM : null;
}
