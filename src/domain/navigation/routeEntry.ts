import type { RouteOption } from '@pacenote/contract';

import {
  findAlignedPositionM,
  getRouteBearingDeg,
  getTravelHeadingDeg,
  isAligned,
  isOpposed,
} from './heading';
import { extendRouteStart, trimRouteStart } from './moveRouteStart';
import { createRoadIndex, findRoadSegment } from './roads';
import { matchFixToRoute } from './routeMatching';
import { createRoutePolyline } from './routePolyline';
import type { LocationFix } from '../../types/location';
import { KMH_PER_MPS } from '../../utils/units';
import { getBearingDeg, getDistanceM, toCoordinate } from '../geo';
import { MAX_ACCURACY_M } from '../location/fixValidation';

/** The minimum time for a prompt and for braking before a maneuver. */
export const REACTION_TIME_S = 3;
/** A route that starts in line with the car, within this driving time, is extended to it. */
const MAX_LEAD_IN_S = 15;
/**
 * A car that drove straight past a turn projects onto the turn's point. The route is trimmed this
 * far before the projection, so that it keeps the turn and counts as `missed`.
 */
const TRIM_MARGIN_M = 0.1;

export interface RouteCandidate {
  /** Starts where the car is, when the car is on it or in line with it. */
  route: RouteOption;
  /**
   * - `ahead`: the route continues in the car's direction.
   * - `uTurn`: the route leads in the opposite direction, on a two-way road.
   * - `missed`: the route is on another road, or its first maneuver is too near to be made.
   * - `wrongWay`: the route leads in the opposite direction, on a one-way or divided road.
   */
  entry: 'ahead' | 'uTurn' | 'missed' | 'wrongWay';
}

/** Moves the start of `option` to the car, and classifies its `entry`. */
export function fitRouteToCar(option: RouteOption, fix: LocationFix | null): RouteCandidate {
  if (fix === null) return { route: option, entry: 'ahead' };
  const routePolyline = createRoutePolyline(option.geometry);
  const headingDeg = getTravelHeadingDeg(fix);
  if (headingDeg === null || routePolyline.lengthM === 0) {
    const { progressM } = matchFixToRoute(routePolyline, null, fix);
    return { route: trimRouteStart(option, routePolyline, progressM), entry: 'ahead' };
  }

  const positionM = findAlignedPositionM(routePolyline, fix, headingDeg);
  if (positionM !== null) {
    const isAtTurn = !isAligned(getRouteBearingDeg(routePolyline, positionM), headingDeg);
    const startM = isAtTurn ? positionM - TRIM_MARGIN_M : positionM;
    return createForwardCandidate(trimRouteStart(option, routePolyline, startM), fix);
  }

  const start = toCoordinate(option.geometry[0]);
  const startBearingDeg = getRouteBearingDeg(routePolyline, 0);
  const isInLine =
    getDistanceM(fix, start) <= getFixTravelDistanceM(fix, MAX_LEAD_IN_S) &&
    isAligned(getBearingDeg(fix, start), startBearingDeg);
  const route = isInLine ? extendRouteStart(option, fix) : option;
  if (isInLine && isAligned(startBearingDeg, headingDeg)) return createForwardCandidate(route, fix);

  const { progressM } = matchFixToRoute(routePolyline, null, fix);
  if (isOpposed(getRouteBearingDeg(routePolyline, progressM), headingDeg)) {
    const roadIndex = createRoadIndex(option.roadSegments ?? [], routePolyline);
    return findRoadSegment(roadIndex, progressM)?.isOneWay
      ? { route: option, entry: 'wrongWay' }
      : { route, entry: 'uTurn' };
  }
  // A route without road segments can be a straight line, which starts at any angle to the heading.
  const isStraightLine =
    option.roadSegments === undefined && getDistanceM(fix, start) <= MAX_ACCURACY_M;
  return { route: option, entry: isStraightLine ? 'ahead' : 'missed' };
}

function createForwardCandidate(route: RouteOption, fix: LocationFix): RouteCandidate {
  const firstTurn = route.steps.find(
    ({ fromIndex, maneuverType }) => fromIndex > 0 && maneuverType !== 'arrive',
  );
  if (firstTurn === undefined) return { route, entry: 'ahead' };
  const { lengthM } = createRoutePolyline(route.geometry.slice(0, firstTurn.fromIndex + 1));
  return {
    route,
    entry: lengthM >= getFixTravelDistanceM(fix, REACTION_TIME_S) ? 'ahead' : 'missed',
  };
}

/** The distance that the car covers in `durationS` at the speed of `fix`. */
export function getFixTravelDistanceM({ speedKmh }: LocationFix, durationS: number): number {
  return ((speedKmh ?? 0) / KMH_PER_MPS) * durationS;
}
