import type { Coordinate, RouteOption } from '@pacenote/contract';

import { createRoad, type Road } from './road';
import type { Pose } from './vehicle';
import { offsetCoordinate, toLonLat } from '../../src/domain/geo';
import { createRoutePolyline } from '../../src/domain/navigation';
import { getRouteBearingDeg, isOpposed } from '../../src/domain/navigation/heading';
import type { ApiClient } from '../../src/services/api/apiClient';
import type { RandomInRange } from '../servers/sampleTown/random';

const TARGET_DISTANCE_M = 1200;
const MIN_ROUTE_DISTANCE_M = 300;
/** One attempt per sector. At the region's edge, only the wider sectors contain roads. */
const TARGET_SECTORS_DEG = [120, 240, 360, 360, 360];

export type RouteSource = Pick<ApiClient, 'requestRoute'>;

async function requestRoutes(
  routeSource: RouteSource,
  from: Coordinate,
  to: Coordinate,
): Promise<RouteOption[]> {
  const result = await routeSource.requestRoute(from, to);
  return result.status === 'ok' ? [result.value, ...(result.value.alternatives ?? [])] : [];
}

function isForwardRoute({ geometry }: RouteOption, { headingDeg }: Pose): boolean {
  return !isOpposed(getRouteBearingDeg(createRoutePolyline(geometry), 0), headingDeg);
}

/** The routes from `pose` to `target` that do not start with a U-turn. */
export async function requestForwardRoutes(
  routeSource: RouteSource,
  pose: Pose,
  target: Coordinate,
): Promise<RouteOption[]> {
  const options = await requestRoutes(routeSource, pose, target);
  return options.filter((option) => isForwardRoute(option, pose));
}

/**
 * A route to a random point nearby. It starts with a U-turn only when no attempt leads forward,
 * and is a straight line ahead when routing fails.
 */
export async function findCruiseRoad(
  routeSource: RouteSource,
  pose: Pose,
  getRandom: RandomInRange,
): Promise<Road> {
  let reverseOption: RouteOption | undefined;
  for (const sectorDeg of TARGET_SECTORS_DEG) {
    const bearingDeg = pose.headingDeg + getRandom(-sectorDeg / 2, sectorDeg / 2);
    const target = offsetCoordinate(pose, bearingDeg, TARGET_DISTANCE_M);
    const options = (await requestRoutes(routeSource, pose, target)).filter(
      ({ distanceM }) => distanceM >= MIN_ROUTE_DISTANCE_M,
    );
    const forwardOption = options.find((option) => isForwardRoute(option, pose));
    if (forwardOption) return createRoad(forwardOption);
    reverseOption ??= options[0];
  }
  const straightLine = [pose, offsetCoordinate(pose, pose.headingDeg, TARGET_DISTANCE_M)];
  return createRoad(reverseOption ?? { geometry: straightLine.map(toLonLat) });
}
