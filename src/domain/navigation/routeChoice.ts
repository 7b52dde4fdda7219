import type { RouteOption, RouteResponse } from '@pacenote/contract';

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
import { createRoutePolyline, getPositionAtDistance } from './routePolyline';
import type { LocationFix } from '../../types/location';
import { KMH_PER_MPS } from '../../utils/units';
import { getBearingDeg, getDistanceM } from '../geo';

/** A route that needs a U-turn is chosen only when it saves more than this. */
const U_TURN_PENALTY_S = 180;
/** The time that a driver needs to hear of a maneuver and brake for it. */
export const REACTION_TIME_S = 3;
/** A route that starts straight ahead of the car, within this driving time, is joined to it. */
const MAX_LEAD_IN_S = 15;

/**
 * - `ahead`: the car drives on.
 * - `uTurn`: the route starts in the opposite direction, on a two-way road.
 * - `missed`: the route is on another road, or its first maneuver is too near to be made.
 * - `wrongWay`: the route starts in the opposite direction, on a one-way or divided road.
 */
export type RouteEntry = 'ahead' | 'uTurn' | 'missed' | 'wrongWay';

export interface RouteCandidate {
  /** Starts where the car is, when the car is on it. */
  route: RouteOption;
  entry: RouteEntry;
}

/**
 * The routes of `response` that the car at `fix` can take, best first, and at least one. With
 * `avoidsTolls`, routes with a toll come last.
 */
export function rankRoutes(
  response: RouteResponse,
  fix: LocationFix | null,
  avoidsTolls: boolean,
): RouteCandidate[] {
  const { alternatives = [], ...mainRoute } = response;
  const candidates = [mainRoute, ...alternatives].map((option) => fitRouteToCar(option, fix));
  const [mainCandidate] = candidates;
  const canDriveOn = candidates.some(({ entry }) => entry === 'ahead');
  const shortestTimeS = Math.min(
    ...candidates.filter(({ entry }) => entry === mainCandidate.entry).map(getTimeS),
  );

  /** Lower is better, and earlier elements take precedence. */
  function getSortKey(candidate: RouteCandidate): number[] {
    const { route, entry } = candidate;
    // The backend weighs more than time, so its choice leads the routes with the same entry.
    const timeS = candidate === mainCandidate ? shortestTimeS : route.timeS;
    return [
      Number(entry === 'wrongWay'),
      Number(avoidsTolls && route.hasToll === true),
      Number(entry === 'missed' && canDriveOn),
      timeS + (entry === 'uTurn' ? U_TURN_PENALTY_S : 0),
    ];
  }

  const ranked = [...candidates].sort((first, second) =>
    compareKeys(getSortKey(first), getSortKey(second)),
  );
  return ranked.filter(({ entry }) => entry === 'ahead' || entry === ranked[0].entry);
}

/** Moves the start of `option` to the car, and tells how the car enters it. */
export function fitRouteToCar(option: RouteOption, fix: LocationFix | null): RouteCandidate {
  if (fix === null) return { route: option, entry: 'ahead' };
  const routePolyline = createRoutePolyline(option.geometry);
  const headingDeg = getTravelHeadingDeg(fix);
  if (headingDeg === null || routePolyline.lengthM === 0) {
    const { progressM } = matchFixToRoute(routePolyline, null, fix);
    return { route: trimRouteStart(option, routePolyline, progressM), entry: 'ahead' };
  }

  const speedMps = (fix.speedKmh ?? 0) / KMH_PER_MPS;
  const alignedPositionM = findAlignedPositionM(routePolyline, fix, headingDeg);
  if (alignedPositionM !== null) {
    return createForwardCandidate(
      trimRouteStart(option, routePolyline, alignedPositionM),
      speedMps,
    );
  }
  const startBearingDeg = getRouteBearingDeg(routePolyline, 0);
  if (isOpposed(startBearingDeg, headingDeg)) {
    const { progressM } = matchFixToRoute(routePolyline, null, fix);
    const road = findRoadSegment(
      createRoadIndex(option.roadSegments ?? [], routePolyline),
      progressM,
    );
    return { route: option, entry: road?.isOneWay ? 'wrongWay' : 'uTurn' };
  }
  const start = getPositionAtDistance(routePolyline, 0);
  const startsStraightAhead =
    getDistanceM(fix, start) <= speedMps * MAX_LEAD_IN_S &&
    isAligned(getBearingDeg(fix, start), headingDeg) &&
    isAligned(startBearingDeg, headingDeg);
  return startsStraightAhead
    ? createForwardCandidate(extendRouteStart(option, fix), speedMps)
    : { route: option, entry: 'missed' };
}

function createForwardCandidate(route: RouteOption, speedMps: number): RouteCandidate {
  const firstTurn = route.steps.find(
    ({ fromIndex, maneuverType }) => fromIndex > 0 && maneuverType !== 'arrive',
  );
  if (firstTurn === undefined) return { route, entry: 'ahead' };
  const { lengthM } = createRoutePolyline(route.geometry.slice(0, firstTurn.fromIndex + 1));
  return { route, entry: lengthM >= speedMps * REACTION_TIME_S ? 'ahead' : 'missed' };
}

function getTimeS({ route }: RouteCandidate): number {
  return route.timeS;
}

function compareKeys(first: number[], second: number[]): number {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return index === -1 ? 0 : first[index] - second[index];
}
