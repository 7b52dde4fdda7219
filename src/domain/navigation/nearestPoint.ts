import type { Coordinate } from '@pacenote/contract';

import type { RoutePolyline } from './routePolyline';
import { findNearbySegments } from './segmentSearch';

/** The distance from `coordinate` to the nearest point of the whole route. */
export function getDistanceToRouteM(routePolyline: RoutePolyline, coordinate: Coordinate): number {
  const searchWindow = { startM: 0, endM: routePolyline.lengthM };
  return findNearbySegments(routePolyline, searchWindow, coordinate).nearestDistanceM;
}
