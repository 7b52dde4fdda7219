import { isAtDestination } from './destination';
import { endDetour, extendDetour, startDetour } from './detour';
import { countOpposedFixes, isWrongWay, OPPOSED_FIX_COUNT } from './direction';
import type { GuidanceState } from './guidanceState';
import { findAlignedPositionM, getTravelHeadingDeg } from './heading';
import { OFF_ROUTE_FIX_COUNT } from './rerouting';
import { findNextTunnel } from './roads';
import { createInitialMatch, isOffRoute, matchFixToRoute, type RouteMatch } from './routeMatching';
import { getRecentTopSpeedMps } from './tunnels';
import type { LocationFix } from '../../types/location';

/** A receiver has its first fix within this distance after a tunnel. */
const MAX_REACQUISITION_DISTANCE_M = 150;

/** Locates `fix` relative to the route: its match, its direction and the detour. */
export function applyFix(previous: GuidanceState, fix: LocationFix): GuidanceState {
  const nearestMatch = matchFix(previous, fix);
  const returnMatch = matchReturnPass(previous, nearestMatch, fix);
  const match = returnMatch ?? nearestMatch;
  const opposedFixCount = countOpposedFixes(previous.opposedFixCount, match, fix);
  const recentTopSpeedMps = getRecentTopSpeedMps(previous, fix, match);
  const state = { ...previous, lastFix: fix, match, opposedFixCount, recentTopSpeedMps };
  if (returnMatch) {
    // The part of the route that the car skipped is not added to the trip's distance.
    return { ...endDetour(state, previous.detour ?? startDetour(previous)), offRouteFixCount: 0 };
  }

  // A car at its destination needs no new route, at any distance from the road.
  if ((isOffRoute(match) || isWrongWay(state)) && !isAtDestination(state.route, fix)) {
    const detour = extendDetour(state.detour ?? startDetour(state), fix);
    return { ...state, offRouteFixCount: state.offRouteFixCount + 1, detour };
  }
  if (state.detour === null) return state;

  // Fewer than `OFF_ROUTE_FIX_COUNT` fixes are position error, and do not change
  // `completedDistanceM`.
  const isPositionError = state.offRouteFixCount < OFF_ROUTE_FIX_COUNT && state.detour.anchor;
  const rejoinedState = isPositionError ? state : endDetour(state, state.detour);
  return { ...rejoinedState, detour: null, offRouteFixCount: 0 };
}

function matchFix(state: GuidanceState, fix: LocationFix): RouteMatch {
  const match = matchFixToRoute(state.routePolyline, state.match, fix);
  return (
    (match.isMatched ? matchBeyondTunnel(state, match, fix) : matchOnWholeRoute(state, fix)) ??
    match
  );
}

/**
 * A car that turns round before the route does is on the route's way back. This searches for that
 * pass once, at the fix that would otherwise make the heading count as opposed.
 */
function matchReturnPass(
  state: GuidanceState,
  match: RouteMatch,
  fix: LocationFix,
): RouteMatch | null {
  const becomesOpposed =
    state.opposedFixCount < OPPOSED_FIX_COUNT &&
    countOpposedFixes(state.opposedFixCount, match, fix) === OPPOSED_FIX_COUNT;
  const alignedMatch = becomesOpposed ? matchAlignedPass(state, fix) : null;
  return alignedMatch && alignedMatch.progressM > match.progressM ? alignedMatch : null;
}

/** Where the route passes above its own tunnel, the first fix after a gap is on the surface. */
function matchBeyondTunnel(
  { position, roadIndex, routePolyline }: GuidanceState,
  match: RouteMatch,
  fix: LocationFix,
): RouteMatch | null {
  const tunnel = position.isEstimated ? findNextTunnel(roadIndex, match.progressM) : null;
  if (tunnel === null || tunnel.startM > match.progressM) return null;
  const surfaceMatch = matchFixToRoute(routePolyline, createInitialMatch(tunnel.endM), fix);
  const isAtPortal =
    surfaceMatch.crossTrackDistanceM <= fix.accuracyM &&
    surfaceMatch.progressM - tunnel.endM <= MAX_REACQUISITION_DISTANCE_M;
  return isAtPortal ? surfaceMatch : null;
}

/**
 * In `noSignal` and `offRoute`, searches the whole route, including the part before `progressM`.
 */
function matchOnWholeRoute(state: GuidanceState, fix: LocationFix): RouteMatch | null {
  const status = state.navState.state;
  return status === 'noSignal' || status === 'offRoute' ? matchAlignedPass(state, fix) : null;
}

/** Matches `fix` to the nearest part of the whole route that runs in the car's direction. */
function matchAlignedPass({ routePolyline }: GuidanceState, fix: LocationFix): RouteMatch | null {
  const headingDeg = getTravelHeadingDeg(fix);
  const positionM =
    headingDeg === null ? null : findAlignedPositionM(routePolyline, fix, headingDeg);
  return positionM === null
    ? null
    : matchFixToRoute(routePolyline, createInitialMatch(positionM), fix);
}
