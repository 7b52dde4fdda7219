import type { Coordinate } from '@pacenote/contract';

import { getDestination } from './destination';
import { isUTurnRequired } from './direction';
import {
  applyTransitions,
  type GuidanceState,
  type GuidanceUpdate,
  type RerouteAttempt,
  type RerouteState,
} from './guidanceState';
import { getTravelHeadingDeg } from './heading';
import {
  getFixTravelDistanceM,
  isAcceptableEntry,
  isReversingEntry,
  REACTION_TIME_S,
  type RouteCandidate,
} from './routeEntry';
import { announceOffRoute } from './statusPrompts';
import type { ApiFailure } from '../../types/api';
import type { NavState } from '../../types/navigation';
import { getDistanceM, offsetCoordinate } from '../geo';

export const OFF_ROUTE_FIX_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** How far the car must be from the origin of the previous request before it makes another. */
const MIN_DISPLACEMENT_M = {
  /** A car parked away from any road is off every route. */
  default: 50,
  /** After a U-turn prompt, a request from a shorter distance returns the same route. */
  afterUTurn: 300,
  afterClientError: 500,
};
/**
 * A car that is further from the origin of a request can have passed the junction at which the
 * forward route turns off, so the response does not show that a U-turn is needed.
 */
const MAX_U_TURN_DISPLACEMENT_M = 30;
/** Added to the reaction time, because the response is matched to a fix up to 1 s old. */
const LOOKAHEAD_MARGIN_S = 1.5;

export function isRerouting({ state }: NavState): boolean {
  return state === 'offRoute' || state === 'recalculating' || state === 'noSignal';
}

/** Leaves or rejoins the route after a fix, and requests a new route when one is due. */
export function updateRerouting(state: GuidanceState): GuidanceUpdate {
  const { navState, offRouteFixCount } = state;
  if (offRouteFixCount < OFF_ROUTE_FIX_COUNT) {
    return isRerouting(navState) ? rejoinRoute(state) : { state, events: [] };
  }
  if (!isRerouting(navState)) return leaveRoute(state);
  // Timers can be late in the background, so each fix checks the retry deadline too.
  return isRetryDue(state) || isRerouteDue(state) ? requestRoute(state) : { state, events: [] };
}

export function retryIfDue(state: GuidanceState): GuidanceUpdate {
  return isRetryDue(state) ? requestRoute(state) : { state, events: [] };
}

/** Repeats a request that failed, unless another is already in flight. */
export function retryReroute(state: GuidanceState): GuidanceUpdate {
  const { failure, retryAtMs } = state.reroute;
  return retryAtMs !== null || failure !== null ? requestRoute(state) : { state, events: [] };
}

export function applyRerouteFailure(state: GuidanceState, failure: ApiFailure): GuidanceState {
  if (failure !== 'network' && failure !== 'server') {
    return setRerouteStatus(state, 'offRoute', { failure });
  }
  const { retryCount } = state.navState;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return setRerouteStatus(state, 'noSignal', { retryAtMs: state.timeMs + delayMs }, retryCount + 1);
}

/** Returns null to accept the candidate, and otherwise the update that rejects it. */
export function rejectCandidate(
  state: GuidanceState,
  { entry }: RouteCandidate,
): GuidanceUpdate | null {
  const { lastFix, reroute, timeMs } = state;
  if (entry === 'ahead' || lastFix === null || reroute.request === null) return null;
  const { attempt, from: origin, sentAtMs } = reroute.request;
  const recalculatingState = setRerouteStatus(state, 'recalculating');

  // The lookahead point can be on another road, so its route is never accepted with a U-turn.
  if (attempt === 'lookahead') return sendRequest(recalculatingState, lastFix, 'last');
  const isConclusive =
    isReversingEntry(entry) && getDistanceM(origin, lastFix) <= MAX_U_TURN_DISPLACEMENT_M;
  if (attempt === 'first' && !isConclusive) {
    const lookaheadS = (timeMs - sentAtMs) / 1000 + REACTION_TIME_S + LOOKAHEAD_MARGIN_S;
    const headingDeg = getTravelHeadingDeg(lastFix) ?? 0;
    const from = offsetCoordinate(lastFix, headingDeg, getFixTravelDistanceM(lastFix, lookaheadS));
    return sendRequest(recalculatingState, from, 'lookahead');
  }
  // The previous route stays until `MIN_DISPLACEMENT_M` permits another request.
  return isAcceptableEntry(entry)
    ? null
    : { state: setRerouteStatus(state, 'offRoute'), events: [] };
}

function leaveRoute(previous: GuidanceState): GuidanceUpdate {
  const state = { ...setRerouteStatus(previous, 'offRoute'), hasReachedDestination: false };
  if (!isRerouteDue(state)) return { state, events: [] };
  // The U-turn prompt replaces the off-route announcement.
  return isUTurnRequired(state)
    ? requestRoute(state)
    : applyTransitions(announceOffRoute(state), [requestRoute]);
}

function rejoinRoute(state: GuidanceState): GuidanceUpdate {
  return { state: setRerouteStatus(state, 'navigating'), events: [{ type: 'cancelReroute' }] };
}

function isRetryDue({ reroute, timeMs }: GuidanceState): boolean {
  return reroute.retryAtMs !== null && timeMs >= reroute.retryAtMs;
}

function isRerouteDue(state: GuidanceState): boolean {
  const { lastFix, navState, reroute } = state;
  if (navState.state !== 'offRoute' || lastFix === null) return false;
  return (
    reroute.request === null ||
    getDistanceM(reroute.request.from, lastFix) >= getMinDisplacementM(state)
  );
}

function getMinDisplacementM(state: GuidanceState): number {
  if (state.reroute.failure !== null) return MIN_DISPLACEMENT_M.afterClientError;
  return isUTurnRequired(state) ? MIN_DISPLACEMENT_M.afterUTurn : MIN_DISPLACEMENT_M.default;
}

/** Requests a route from the last fix. A retry stays in `noSignal`. */
function requestRoute(state: GuidanceState): GuidanceUpdate {
  const { lastFix, navState } = state;
  if (lastFix === null) return { state, events: [] };
  const status = navState.state === 'noSignal' ? 'noSignal' : 'recalculating';
  return sendRequest(setRerouteStatus(state, status, {}, navState.retryCount), lastFix, 'first');
}

function sendRequest(
  state: GuidanceState,
  { lat, lon }: Coordinate,
  attempt: RerouteAttempt,
): GuidanceUpdate {
  const from = { lat, lon };
  const request = { from, sentAtMs: state.timeMs, attempt };
  return {
    state: { ...state, reroute: { ...state.reroute, request } },
    events: [{ type: 'requestRoute', from, to: getDestination(state.route) }],
  };
}

/** Clears the retry deadline and the failure, unless `changes` sets one. */
function setRerouteStatus(
  state: GuidanceState,
  status: NavState['state'],
  changes: Partial<RerouteState> = {},
  retryCount = 0,
): GuidanceState {
  return {
    ...state,
    navState: { ...state.navState, state: status, retryCount },
    reroute: { ...state.reroute, retryAtMs: null, failure: null, ...changes },
  };
}
