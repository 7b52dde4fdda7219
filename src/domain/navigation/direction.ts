import type { GuidanceState } from './guidanceState';
import { getTravelHeadingDeg, isOpposed } from './heading';
import { findRoadSegment } from './roads';
import type { RouteMatch } from './routeMatching';
import type { LocationFix } from '../../types/location';

/** Fewer opposed fixes can be a heading that lags in a hairpin bend. */
export const OPPOSED_FIX_COUNT = 3;

/** The count rises only beside the route. Further away it holds until the heading changes. */
export function countOpposedFixes(count: number, match: RouteMatch, fix: LocationFix): number {
  const headingDeg = getTravelHeadingDeg(fix);
  if (headingDeg === null) return count;
  if (!isOpposed(match.bearingDeg, headingDeg)) return 0;
  return match.isMatched ? count + 1 : count;
}

function isAgainstRoute({ opposedFixCount }: GuidanceState): boolean {
  return opposedFixCount >= OPPOSED_FIX_COUNT;
}

/** The route is on a one-way or divided road, so the car is on another road. */
export function isWrongWay(state: GuidanceState): boolean {
  return (
    isAgainstRoute(state) &&
    findRoadSegment(state.roadIndex, state.match.progressM)?.isOneWay === true
  );
}

export function mustTurnRound(state: GuidanceState): boolean {
  return isAgainstRoute(state) && !isWrongWay(state) && !state.isFinished;
}

export function isFollowingRoute(state: GuidanceState): boolean {
  return state.match.isMatched && !isAgainstRoute(state);
}
