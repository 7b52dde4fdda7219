import type { LonLat } from '@pacenote/contract';

import type { Pose } from './vehicle';
import { offsetCoordinate, toLonLat } from '../../src/domain/geo';
import type { ApiClient } from '../../src/services/api/apiClient';

const TARGET_DISTANCE_M = 1200;
const MIN_ROUTE_DISTANCE_M = 300;
/** One attempt each. The wider ones lead back from the edge of the region. */
const TARGET_SECTORS_DEG = [120, 240, 360, 360, 360];

export type RouteSource = Pick<ApiClient, 'requestRoute'>;

/** Returns a route to a random point nearby, or a straight line ahead when routing fails. */
export async function findCruisePath(routeSource: RouteSource, pose: Pose): Promise<LonLat[]> {
  for (const sectorDeg of TARGET_SECTORS_DEG) {
    const bearingDeg = pose.headingDeg + (Math.random() - 0.5) * sectorDeg;
    const target = offsetCoordinate(pose, bearingDeg, TARGET_DISTANCE_M);
    const result = await routeSource.requestRoute(pose, target);
    if (result.status === 'ok' && result.value.distanceM >= MIN_ROUTE_DISTANCE_M) {
      return result.value.geometry;
    }
  }
  return [toLonLat(offsetCoordinate(pose, pose.headingDeg, TARGET_DISTANCE_M))];
}
