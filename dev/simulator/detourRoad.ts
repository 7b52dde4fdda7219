import { createRoad, type Road } from './road';
import type { Pose } from './vehicle';
import { offsetCoordinate, toLonLat } from '../../src/domain/geo';
import { getDistanceToRouteM } from '../../src/domain/navigation/nearestPoint';
import type { Route } from '../../src/types/navigation';

/** Nearest first, so the route stays in view. Negative is to the left. */
const SIDE_OFFSETS_M = [70, -70, 150, -150, 300, -300];
const PARALLEL_LENGTH_M = 40;
/** Beyond the app's off-route threshold. */
const MIN_CLEARANCE_M = 60;

/** A line perpendicular to the heading, then parallel to it, that ends off the route. */
export function findDetourRoad(pose: Pose, route: Route): Road {
  const { polyline } = createRoad(route);
  const lines = SIDE_OFFSETS_M.map((offsetM) => {
    const corner = offsetCoordinate(pose, pose.headingDeg + 90, offsetM);
    return [pose, corner, offsetCoordinate(corner, pose.headingDeg, PARALLEL_LENGTH_M)];
  });
  const line = lines.find(([, , end]) => getDistanceToRouteM(polyline, end) >= MIN_CLEARANCE_M);
  return createRoad({ geometry: (line ?? lines[lines.length - 1]).map(toLonLat) });
}
