import type { GuidanceState } from './guidanceState';
import { getTravelHeadingDeg, isOpposed, MAX_ON_ROAD_DISTANCE_M } from './heading';
import { findRoadSegment } from './roads';
import type { RouteMatch } from './routeMatching';
import type { LocationFix } from '../../types/location';

/** Fewer opposed fixes can be a heading that lags in a hairpin bend. */
export const OPPOSED_FIX_COUNT = 3;

/**
 * Increments `count` only for a matched fix. An unmatched fix with an opposed heading leaves it
 * unchanged. The count starts only on the route's road, because a parallel street can be one-way.
 */
export function countOpposedFixes(count: number, match: RouteMatch, fix: LocationFix): number {
  const headingDeg = getTravelHeadingDeg(fix);
  if (headingDeg === null) return count;
  if (!isOpposed(match.bearingDeg, headingDeg)) return 0;
  if (count === 0 && match.crossTrackDistanceM > MAX_ON_ROAD_DISTANCE_M) return 0;
  return match.isMatched ? count + 1 : count;
}

function isHeadingOpposed({ opposedFixCount }: GuidanceState): boolean {
  return opposedFixCount >= OPPOSED_FIX_COUNT;
}

/** The route is on a one-way or divided road, so the car is on another road. */
export function isWrongWay(state: GuidanceState): boolean {
  return (
    isHeadingOpposed(state) &&
    findRoadSegment(state.roadIndex, state.match.progressM)?.isOneWay === true
  );
}

export function isUTurnRequired(state: GuidanceState): boolean {
  return isHeadingOpposed(state) && !isWrongWay(state) && !state.isFinished;
}

export function isFollowingRoute(state: GuidanceState): boolean {
  return state.match.isMatched && !isHeadingOpposed(state);
}
