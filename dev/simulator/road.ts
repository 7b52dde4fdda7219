import type { LonLat, RouteOption } from '@pacenote/contract';

import type { Pose } from './vehicle';
import {
  getBearingDeg,
  getDistanceM,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  toLonLat,
  wrapDegrees,
} from '../../src/domain/geo';
import {
  createRoutePolyline,
  getPositionAtDistance,
  type RoutePolyline,
} from '../../src/domain/navigation';
import { findAlignedPositionM } from '../../src/domain/navigation/heading';
import { createRoadIndex, type RoadIndex } from '../../src/domain/navigation/roads';

/** A car that is further from a road's center line is on another road. */
const MAX_LATERAL_OFFSET_M = 8;
const TURNING_RADIUS_M = 5;
const TURN_STEP_DEG = 15;

/** A line that the vehicle can follow. Only a route of the real backend has road segments. */
export interface Road {
  polyline: RoutePolyline;
  roadIndex: RoadIndex;
}

export function createRoad({
  geometry,
  roadSegments = [],
}: Pick<RouteOption, 'geometry' | 'roadSegments'>): Road {
  const polyline = createRoutePolyline(geometry);
  return { polyline, roadIndex: createRoadIndex(roadSegments, polyline) };
}

/** The distance along `road` of a car at `pose` that drives on it in its direction, or null. */
export function findPositionOnRoadM({ polyline }: Road, pose: Pose): number | null {
  const positionM = findAlignedPositionM(polyline, pose, pose.headingDeg);
  if (positionM === null) return null;
  const offsetM = getDistanceM(pose, getPositionAtDistance(polyline, positionM));
  return offsetM <= MAX_LATERAL_OFFSET_M ? positionM : null;
}

/** The arc at full steering lock from `start` until the car faces `target`. */
export function buildTurningArc(start: Pose, target: Pick<Pose, 'lat' | 'lon'>): LonLat[] {
  const stepM = TURNING_RADIUS_M * TURN_STEP_DEG * RADIANS_PER_DEGREE;
  const arc: LonLat[] = [];
  let pose = start;
  // The bound ends the loop for a `target` inside the turning circle.
  while (arc.length < 360 / TURN_STEP_DEG) {
    const errorDeg = wrapDegrees(getBearingDeg(pose, target) - pose.headingDeg);
    if (Math.abs(errorDeg) <= TURN_STEP_DEG) break;
    const headingDeg = pose.headingDeg + Math.sign(errorDeg) * TURN_STEP_DEG;
    pose = { ...offsetCoordinate(pose, headingDeg, stepM), headingDeg };
    arc.push(toLonLat(pose));
  }
  return arc;
}
