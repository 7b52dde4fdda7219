import type { RouteOption } from '@pacenote/contract';

import {
  findAlignedPositionM,
  getRouteBearingDeg,
  getTravelHeadingDeg,
  isAligned,
  isOpposed,
  MAX_ON_ROAD_DISTANCE_M,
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
/** Firm but comfortable braking. */
const BRAKING_DECELERATION_MPS2 = 3;
/** A route that starts ahead in line with the car, within this driving time, is extended to it. */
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
   * - `opposedRoad`: the route leads in the opposite direction, on a road that the car is not on.
   * - `wrongWay`: the route leads in the opposite direction, on a one-way or divided road.
   */
  entry: 'ahead' | 'uTurn' | 'missed' | 'opposedRoad' | 'wrongWay';
  /** True when the route continues in the car's direction and is one-way before the car can stop. */
  isOneWayAhead?: boolean;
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
  const startDistanceM = getDistanceM(fix, start);
  const startBearingDeg = getRouteBearingDeg(routePolyline, 0);
  const startsForwards = isAligned(startBearingDeg, headingDeg);
  const isInLine = isAligned(getBearingDeg(fix, start), startBearingDeg);
  if (startsForwards && isInLine && startDistanceM <= getFixTravelDistanceM(fix, MAX_LEAD_IN_S)) {
    return createForwardCandidate(extendRouteStart(option, fix), fix);
  }

  // A route without road segments can be a straight line, which starts at any angle to the heading.
  const hasRoads = option.roadSegments !== undefined;
  const { progressM, crossTrackDistanceM } = matchFixToRoute(routePolyline, null, fix);
  // A route that starts forwards can turn off behind the car and then loop back towards it.
  if (startsForwards || !isOpposed(getRouteBearingDeg(routePolyline, progressM), headingDeg)) {
    const isStraightLine = !hasRoads && startDistanceM <= MAX_ACCURACY_M;
    return { route: option, entry: isStraightLine ? 'ahead' : 'missed' };
  }

  const roadIndex = createRoadIndex(option.roadSegments ?? [], routePolyline);
  if (findRoadSegment(roadIndex, progressM)?.isOneWay) return { route: option, entry: 'wrongWay' };
  if (progressM === 0 && (isInLine || !hasRoads)) {
    return { route: extendRouteStart(option, fix), entry: 'uTurn' };
  }
  const isOnRoad = crossTrackDistanceM <= MAX_ON_ROAD_DISTANCE_M;
  return { route: option, entry: isOnRoad ? 'uTurn' : 'opposedRoad' };
}

function createForwardCandidate(route: RouteOption, fix: LocationFix): RouteCandidate {
  const firstTurn = route.steps.find(
    ({ fromIndex, maneuverType }) => fromIndex > 0 && maneuverType !== 'arrive',
  );
  const firstOneWay = route.roadSegments?.find(({ isOneWay }) => isOneWay);
  const reactionM = getFixTravelDistanceM(fix, REACTION_TIME_S);
  const brakingM = ((fix.speedKmh ?? 0) / KMH_PER_MPS) ** 2 / (2 * BRAKING_DECELERATION_MPS2);
  return {
    route,
    entry: startsWithin(route, firstTurn, reactionM) ? 'missed' : 'ahead',
    isOneWayAhead: startsWithin(route, firstOneWay, reactionM + brakingM),
  };
}

/** Whether `section`, a step or a road segment of `route`, starts less than `distanceM` along it. */
function startsWithin(
  { geometry }: RouteOption,
  section: { fromIndex: number } | undefined,
  distanceM: number,
): boolean {
  if (section === undefined) return false;
  return createRoutePolyline(geometry.slice(0, section.fromIndex + 1)).lengthM < distanceM;
}

/** True when the route leads in the opposite direction on a two-way road. */
export function isReversingEntry(entry: RouteCandidate['entry']): boolean {
  return entry === 'uTurn' || entry === 'opposedRoad';
}

/** False when the route needs a U-turn on a road that is not known to be two-way. */
export function isAcceptableEntry(entry: RouteCandidate['entry']): boolean {
  return entry !== 'wrongWay' && entry !== 'opposedRoad';
}

/** The distance that the car covers in `durationS` at the speed of `fix`. */
export function getFixTravelDistanceM({ speedKmh }: LocationFix, durationS: number): number {
  return ((speedKmh ?? 0) / KMH_PER_MPS) * durationS;
}
