import { updateArrival } from './arrival';
import { getDestination, getDestinationGapM, isAtDestination } from './destination';
import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import { updateManeuverPrompts } from './maneuverPrompts';
import { createManeuvers, createTurnArrow } from './maneuvers';
import { announceDeparture, announceUTurn } from './openingPrompts';
import { setProgress, updateMilestones } from './progress';
import { applyRerouteFailure, retryReroute, updateRerouting } from './rerouting';
import { createRoadIndex } from './roads';
import { trimRouteLine } from './routeLine';
import { createInitialMatch, isOffRoute, matchFixToRoute } from './routeMatching';
import { createRoutePolyline } from './routePolyline';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { Route } from '../../types/navigation';

/** A turn prompt for a fix delivered later than this would describe a road already driven. */
const MAX_PROMPT_DELAY_MS = 10_000;

export type GuidanceInput =
  /** Accepted fixes in time order. Events describe only the situation after the last one. */
  | { type: 'fixes'; fixes: LocationFix[]; timeMs: number }
  | { type: 'rerouteSucceeded'; route: Route }
  | { type: 'rerouteFailed'; failure: ApiFailure; timeMs: number }
  | { type: 'retryReroute' };

type Transition = (state: GuidanceState) => GuidanceUpdate;

export function startGuidance(route: Route, fix: LocationFix | null): GuidanceUpdate {
  return beginRoute(createState(route, 0, fix), [announceUTurn, announceDeparture]);
}

/** The car can be anywhere beyond `progressM`, so nothing is spoken before the first fix. */
export function resumeGuidance(route: Route, progressM: number): GuidanceState {
  return createState(route, progressM, null);
}

export function updateGuidance(state: GuidanceState, input: GuidanceInput): GuidanceUpdate {
  if (state.isFinished) return { state, events: [] };
  switch (input.type) {
    case 'fixes':
      return applyFixes(state, input.fixes, input.timeMs);
    case 'rerouteSucceeded':
      return replaceRoute(state, input.route);
    case 'rerouteFailed':
      return applyRerouteFailure(state, input.failure, input.timeMs);
    case 'retryReroute':
      return retryReroute(state);
  }
}

function createState(route: Route, progressM: number, fix: LocationFix | null): GuidanceState {
  const routePolyline = createRoutePolyline(route.geometry);
  const maneuvers = createManeuvers(route, routePolyline);
  const state: GuidanceState = {
    route,
    routePolyline,
    maneuvers,
    roadIndex: createRoadIndex(route.roadSegments, routePolyline),
    destinationGapM: getDestinationGapM(route.geometry, getDestination(route)),
    navState: { routeId: route.id, progressM, percent: 0, state: 'navigating', retryCount: 0 },
    lastFix: null,
    minFixAgeMs: Infinity,
    match: createInitialMatch(progressM),
    nextManeuverIndex: 0,
    turnArrow: createTurnArrow(routePolyline, maneuvers[0]),
    trimmedLine: trimRouteLine(routePolyline, null, progressM),
    voice: { maneuverIndex: null, thresholdM: null, isOpeningDue: true, isUTurnPending: false },
    offRouteFixCount: 0,
    rerouteOrigin: null,
    retryAtMs: null,
    rerouteFailure: null,
    hasReachedDestination: false,
    isFinished: false,
  };
  return matchFixes(state, fix ? [fix] : []);
}

function matchFixes(state: GuidanceState, fixes: LocationFix[]): GuidanceState {
  let { lastFix, match, offRouteFixCount } = state;
  for (const fix of fixes) {
    lastFix = fix;
    match = matchFixToRoute(state.routePolyline, match, fix);
    // A car at its destination needs no new route, however far that is from the road.
    const countsAsOffRoute = isOffRoute(match) && !isAtDestination(state.route, fix);
    offRouteFixCount = countsAsOffRoute ? offRouteFixCount + 1 : 0;
  }
  return setProgress({ ...state, lastFix, match, offRouteFixCount }, match.progressM);
}

function applyFixes(state: GuidanceState, fixes: LocationFix[], timeMs: number): GuidanceUpdate {
  const lastFix = fixes.at(-1);
  if (lastFix === undefined) return { state, events: [] };

  const fixAgeMs = timeMs - lastFix.ts;
  const minFixAgeMs = Math.min(state.minFixAgeMs, fixAgeMs);
  const isLate = fixAgeMs - minFixAgeMs > MAX_PROMPT_DELAY_MS;
  const matchedState = matchFixes({ ...state, minFixAgeMs }, fixes);
  return applyTransitions(updateRerouting(matchedState, lastFix, timeMs), [
    updateArrival,
    ...(isLate ? [] : [updateManeuverPrompts]),
    updateMilestones,
  ]);
}

function replaceRoute(state: GuidanceState, newRoute: Route): GuidanceUpdate {
  const route = {
    ...newRoute,
    milestonesFired: state.route.milestonesFired,
    completedDistanceM: state.route.completedDistanceM + state.navState.progressM,
  };
  const newState = createState(route, 0, state.lastFix);
  const voice = { ...newState.voice, isUTurnPending: state.voice.isUTurnPending };
  return beginRoute({ ...newState, voice, rerouteOrigin: state.rerouteOrigin }, [announceUTurn]);
}

function beginRoute(state: GuidanceState, openingTransitions: Transition[]): GuidanceUpdate {
  return applyTransitions({ state, events: [{ type: 'routeStarted' }] }, [
    updateArrival,
    ...openingTransitions,
    updateManeuverPrompts,
    updateMilestones,
  ]);
}

/** Runs `transitions` in order, until one finishes guidance. */
function applyTransitions(update: GuidanceUpdate, transitions: Transition[]): GuidanceUpdate {
  let { state, events } = update;
  for (const transition of transitions) {
    if (state.isFinished) break;
    const result = transition(state);
    state = result.state;
    events = events.concat(result.events);
  }
  return { state, events };
}
