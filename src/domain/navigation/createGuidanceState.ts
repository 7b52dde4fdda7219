import { getDestination, getDestinationGapM } from './destination';
import { OPPOSED_FIX_COUNT } from './direction';
import type { GuidanceState } from './guidanceState';
import {
  getRouteBearingDeg,
  getTravelHeadingDeg,
  isOpposed,
  MAX_ON_ROAD_DISTANCE_M,
} from './heading';
import { createManeuvers, createTurnArrow } from './maneuvers';
import { setProgress } from './progress';
import { createRoadIndex } from './roads';
import { trimRouteLine } from './routeLine';
import { createInitialMatch, matchFixToRoute } from './routeMatching';
import { createRoutePolyline } from './routePolyline';
import { createVoiceState, type PromptDurationEstimator } from './voiceState';
import type { LocationFix } from '../../types/location';
import type { Route } from '../../types/navigation';

export interface GuidanceContext {
  timeMs: number;
  getPromptDurationS: PromptDurationEstimator;
}

/** The state on `route` with the car at `fix`, or anywhere from `progressM` on without one. */
export function createGuidanceState(
  route: Route,
  progressM: number,
  fix: LocationFix | null,
  { timeMs, getPromptDurationS }: GuidanceContext,
): GuidanceState {
  const routePolyline = createRoutePolyline(route.geometry);
  const maneuvers = createManeuvers(route, routePolyline);
  const initialMatch = createInitialMatch(progressM);
  const match = fix ? matchFixToRoute(routePolyline, initialMatch, fix) : initialMatch;
  const headingDeg = fix && getTravelHeadingDeg(fix);
  const isStartOpposed =
    headingDeg !== null &&
    match.crossTrackDistanceM <= MAX_ON_ROAD_DISTANCE_M &&
    match.progressM < routePolyline.lengthM &&
    isOpposed(getRouteBearingDeg(routePolyline, match.progressM), headingDeg);

  const state: GuidanceState = {
    route,
    routePolyline,
    maneuvers,
    roadIndex: createRoadIndex(route.roadSegments, routePolyline),
    destinationGapM: getDestinationGapM(route.geometry, getDestination(route)),
    timeMs,
    lastFix: fix,
    match,
    navState: { routeId: route.id, progressM, percent: 0, state: 'navigating', retryCount: 0 },
    position: {
      alongTrackM: progressM,
      isEstimated: false,
      nextManeuverIndex: 0,
      turnArrow: createTurnArrow(routePolyline, maneuvers, 0),
      trimmedLine: trimRouteLine(routePolyline, null, progressM),
    },
    recentTopSpeedMps: 0,
    offRouteFixCount: 0,
    opposedFixCount: isStartOpposed ? OPPOSED_FIX_COUNT : 0,
    detour: null,
    reroute: { request: null, retryAtMs: null, failure: null },
    voice: createVoiceState(getPromptDurationS),
    hasReachedDestination: false,
    isFinished: false,
  };
  return setProgress(state, match.progressM);
}
