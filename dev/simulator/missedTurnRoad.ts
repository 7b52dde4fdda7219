import type { Coordinate, RouteOption } from '@pacenote/contract';

import { requestForwardRoutes, type RouteSource } from './cruiseRoad';
import { createRoad, type Road } from './road';
import { offsetCoordinate, toCoordinate } from '../../src/domain/geo';
import { getPositionAtDistance, type RoutePolyline } from '../../src/domain/navigation';
import { getDistanceToRouteM } from '../../src/domain/navigation/nearestPoint';
import type { Route } from '../../src/types/navigation';

/** The road starts this far before the junction, where the car joins it. */
const APPROACH_M = 60;
const TARGET_DISTANCE_M = 500;
/** Relative to the approach, in order of preference. */
const TARGET_BEARINGS_DEG = [0, -45, 45, -90, 90];
const MAX_JUNCTION_COUNT = 3;
/** Two lines that are further apart are on different roads. */
const SAME_ROAD_TOLERANCE_M = 3;
const BRANCH_LENGTH_M = 80;
/** Beyond the app's off-route threshold. */
const MIN_END_CLEARANCE_M = 80;

/**
 * A real road that approaches the next junction of `route` after `progressM` and leaves it by
 * another branch. Null when none of the next `MAX_JUNCTION_COUNT` junctions has one.
 */
export async function findMissedTurnRoad(
  routeSource: RouteSource,
  route: Route,
  progressM: number,
): Promise<Road | null> {
  const { polyline } = createRoad(route);
  const junctionsM = route.steps
    .map(({ fromIndex }) => polyline.geometryDistancesM[fromIndex])
    .filter((junctionM) => junctionM > progressM && junctionM < polyline.lengthM);

  for (const junctionM of junctionsM.slice(0, MAX_JUNCTION_COUNT)) {
    const junction = getPositionAtDistance(polyline, junctionM);
    const { bearingDeg: approachDeg } = getPositionAtDistance(polyline, junctionM - 1);
    const { bearingDeg, ...start } = getPositionAtDistance(polyline, junctionM - APPROACH_M);
    const startPose = { ...start, headingDeg: bearingDeg };
    for (const offsetDeg of TARGET_BEARINGS_DEG) {
      const target = offsetCoordinate(junction, approachDeg + offsetDeg, TARGET_DISTANCE_M);
      const options = await requestForwardRoutes(routeSource, startPose, target);
      const option = options.find((candidate) => divergesAtJunction(candidate, polyline, junction));
      if (option) return createRoad(option);
    }
  }
  return null;
}

function divergesAtJunction(
  option: RouteOption,
  route: RoutePolyline,
  junction: Coordinate,
): boolean {
  const { polyline } = createRoad(option);
  const afterJunction = getPositionAtDistance(polyline, APPROACH_M + BRANCH_LENGTH_M);
  const end = toCoordinate(option.geometry[option.geometry.length - 1]);
  return (
    getDistanceToRouteM(polyline, junction) <= SAME_ROAD_TOLERANCE_M &&
    getDistanceToRouteM(route, afterJunction) > SAME_ROAD_TOLERANCE_M &&
    getDistanceToRouteM(route, end) > MIN_END_CLEARANCE_M
  );
}
