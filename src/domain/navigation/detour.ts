import type { Coordinate } from '@pacenote/contract';

import type { Detour, GuidanceState } from './guidanceState';
import { isStationary } from './heading';
import { getPositionAtDistance } from './routePolyline';
import type { LocationFix } from '../../types/location';
import { getDistanceM } from '../geo';

/** Shorter chords would add position noise to the distance. */
const MIN_CHORD_LENGTH_M = 30;

/** The distance driven since Start. */
export function getTripDistanceM({ detour, lastFix, navState, route }: GuidanceState): number {
  return detour === null
    ? route.completedDistanceM + navState.progressM
    : measureDetourM(detour, lastFix);
}

/** A detour from the last matched point of the route. */
export function startDetour({ match, route, routePolyline }: GuidanceState): Detour {
  return {
    tripDistanceM: route.completedDistanceM + match.progressM,
    anchor: getPositionAtDistance(routePolyline, match.progressM),
  };
}

export function extendDetour(detour: Detour, fix: LocationFix): Detour {
  const isChordComplete =
    detour.anchor === null ||
    (!isStationary(fix) && getDistanceM(detour.anchor, fix) >= MIN_CHORD_LENGTH_M);
  return isChordComplete ? { tripDistanceM: measureDetourM(detour, fix), anchor: fix } : detour;
}

/** Sets `completedDistanceM` so that the trip's distance continues from the matched point. */
export function endDetour(state: GuidanceState, detour: Detour): GuidanceState {
  const completedDistanceM = measureDetourM(detour, state.lastFix) - state.match.progressM;
  return { ...state, detour: null, route: { ...state.route, completedDistanceM } };
}

function measureDetourM({ anchor, tripDistanceM }: Detour, position: Coordinate | null): number {
  return tripDistanceM + (anchor && position ? getDistanceM(anchor, position) : 0);
}
