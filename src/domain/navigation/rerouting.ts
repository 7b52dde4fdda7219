import type { Coordinate } from '@pacenote/contract';

import { getDestination } from './destination';
import { mustTurnRound } from './direction';
import {
  applyTransitions,
  type GuidanceState,
  type GuidanceUpdate,
  type RerouteState,
} from './guidanceState';
import { getTravelHeadingDeg } from './heading';
import { getTravelM, REACTION_TIME_S } from './routeEntry';
import { announceOffRoute } from './statusPrompts';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { NavState } from '../../types/navigation';
import { getDistanceM, offsetCoordinate } from '../geo';

export const OFF_ROUTE_FIX_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** How far the car must be from the origin of the previous request before it makes another. */
const MIN_DISPLACEMENT_M = {
  /** A car parked away from any road is off every route. */
  default: 50,
  /** A car that drives on after a U-turn instruction gets the same response for some time. */
  afterUTurn: 300,
  afterClientError: 500,
};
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

/** Keeps the old route. The next request follows when the car has moved on. */
export function rejectResponse(state: GuidanceState): GuidanceState {
  return setRerouteStatus(state, 'offRoute');
}

/**
 * Requests a route from where the car will be when the response has arrived and the driver has
 * reacted, if this response takes as long as the previous one.
 */
export function requestRouteFromAhead(state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const latencyS = (state.timeMs - (state.reroute.request?.sentAtMs ?? state.timeMs)) / 1000;
  const lookaheadM = getTravelM(fix, latencyS + REACTION_TIME_S + LOOKAHEAD_MARGIN_S);
  const from = offsetCoordinate(fix, getTravelHeadingDeg(fix) ?? 0, lookaheadM);
  return sendRequest(setRerouteStatus(state, 'recalculating'), from, true);
}

function leaveRoute(previous: GuidanceState): GuidanceUpdate {
  const state = { ...setRerouteStatus(previous, 'offRoute'), hasReachedDestination: false };
  if (!isRerouteDue(state)) return { state, events: [] };
  // A driver who has been told to turn round already knows.
  return mustTurnRound(state)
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
  return mustTurnRound(state) ? MIN_DISPLACEMENT_M.afterUTurn : MIN_DISPLACEMENT_M.default;
}

/** Requests a route from the last fix. A retry stays in `noSignal`. */
function requestRoute(state: GuidanceState): GuidanceUpdate {
  const { lastFix, navState } = state;
  if (lastFix === null) return { state, events: [] };
  const status = navState.state === 'noSignal' ? 'noSignal' : 'recalculating';
  const from = { lat: lastFix.lat, lon: lastFix.lon };
  return sendRequest(setRerouteStatus(state, status, {}, navState.retryCount), from, false);
}

function sendRequest(state: GuidanceState, from: Coordinate, isFromAhead: boolean): GuidanceUpdate {
  const request = { from, sentAtMs: state.timeMs, isFromAhead };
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
