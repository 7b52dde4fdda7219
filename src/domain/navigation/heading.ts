import type { Coordinate } from '@pacenote/contract';

import { getPositionAtDistance, type RoutePolyline } from './routePolyline';
import { findNearbySegments } from './segmentSearch';
import type { LocationFix } from '../../types/location';
import { getBearingDeg, wrapDegrees } from '../geo';

/** Below this speed, a fix's heading and small changes of its position are noise. */
const MIN_TRAVEL_SPEED_KMH = 5;
const MAX_ALIGNED_ANGLE_DEG = 50;
const MIN_OPPOSED_ANGLE_DEG = 120;
/** A car within this distance of a route can be on its road. */
export const MAX_ON_ROAD_DISTANCE_M = 25;
/** A route's bearing is measured over this length, because one segment can be very short. */
const BEARING_SAMPLE_LENGTH_M = 15;

export function isStationary({ speedKmh }: LocationFix): boolean {
  return speedKmh !== null && speedKmh < MIN_TRAVEL_SPEED_KMH;
}

export function getTravelHeadingDeg(fix: LocationFix): number | null {
  return isStationary(fix) ? null : fix.headingDeg;
}

export function isAligned(bearingDeg: number, headingDeg: number): boolean {
  return Math.abs(wrapDegrees(bearingDeg - headingDeg)) <= MAX_ALIGNED_ANGLE_DEG;
}

export function isOpposed(bearingDeg: number, headingDeg: number): boolean {
  return Math.abs(wrapDegrees(bearingDeg - headingDeg)) >= MIN_OPPOSED_ANGLE_DEG;
}

/** The bearing of the route at `alongTrackM`. */
export function getRouteBearingDeg(routePolyline: RoutePolyline, alongTrackM: number): number {
  return getBearingDeg(
    getPositionAtDistance(routePolyline, alongTrackM),
    getPositionAtDistance(routePolyline, alongTrackM + BEARING_SAMPLE_LENGTH_M),
  );
}

/**
 * The distance along the route of the nearest point that is within `MAX_ON_ROAD_DISTANCE_M` of
 * `position` and aligned with `headingDeg`, or null. It searches the whole route.
 */
export function findAlignedPositionM(
  routePolyline: RoutePolyline,
  position: Coordinate,
  headingDeg: number,
): number | null {
  const wholeRoute = { startM: 0, endM: routePolyline.lengthM };
  const [nearest] = findNearbySegments(routePolyline, wholeRoute, position)
    .candidates.filter(
      ({ crossTrackDistanceM, bearingDeg }) =>
        crossTrackDistanceM <= MAX_ON_ROAD_DISTANCE_M && isAligned(bearingDeg, headingDeg),
    )
    .sort((first, second) => first.crossTrackDistanceM - second.crossTrackDistanceM);
  return nearest?.alongTrackM ?? null;
}
