import type { Coordinate, LonLat } from '@pacenote/contract';

import type { Pose } from './vehicle';
import { getDistanceM, offsetCoordinate, toLonLat } from '../../src/domain/geo';
import {
  createRoutePolyline,
  getPositionAtDistance,
  type RoutePolyline,
} from '../../src/domain/navigation';

/** Nearest first, so the route stays in view. Negative is to the left. */
const SIDE_OFFSETS_M = [70, -70, 150, -150, 300, -300];
const PARALLEL_LENGTH_M = 40;
/** Beyond the app's off-route threshold. */
const MIN_CLEARANCE_M = 60;
const SAMPLE_INTERVAL_M = 20;

function isClearOfRoute(coordinate: Coordinate, route: RoutePolyline): boolean {
  for (let distanceM = 0; distanceM <= route.lengthM; distanceM += SAMPLE_INTERVAL_M) {
    const routePosition = getPositionAtDistance(route, distanceM);
    if (getDistanceM(coordinate, routePosition) < MIN_CLEARANCE_M) return false;
  }
  return true;
}

/** Returns a path perpendicular to the heading, then parallel to it, that ends off the route. */
export function findDetourPath(pose: Pose, routeGeometry: LonLat[]): LonLat[] {
  const route = createRoutePolyline(routeGeometry);
  const paths = SIDE_OFFSETS_M.map((offsetM) => {
    const corner = offsetCoordinate(pose, pose.headingDeg + 90, offsetM);
    return [corner, offsetCoordinate(corner, pose.headingDeg, PARALLEL_LENGTH_M)];
  });
  const path = paths.find(([, end]) => isClearOfRoute(end, route)) ?? paths[paths.length - 1];
  return path.map(toLonLat);
}
