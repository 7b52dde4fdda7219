import { getDestination } from './destination';
import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { NavState } from '../../types/navigation';
import { getDistanceM } from '../geo';

const OFF_ROUTE_FIX_COUNT = 3;
const MIN_REROUTE_DISPLACEMENT_M = 50;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

export function isRerouting({ state }: NavState): boolean {
  return state === 'offRoute' || state === 'recalculating' || state === 'noSignal';
}

/** Leaves or rejoins the route after `fix`, and requests a new route when one is due. */
export function updateRerouting(
  state: GuidanceState,
  fix: LocationFix,
  timeMs: number,
): GuidanceUpdate {
  const { navState, offRouteFixCount, retryAtMs } = state;
  if (offRouteFixCount < OFF_ROUTE_FIX_COUNT) {
    return isRerouting(navState) ? rejoinRoute(state) : { state, events: [] };
  }
  if (!isRerouting(navState)) return leaveRoute(state, fix);

  // Android suspends timers in the background, so each fix checks the retry deadline too.
  const isRetryDue = retryAtMs !== null && timeMs >= retryAtMs;
  return isRetryDue || isRerouteDue(state, fix) ? requestRoute(state, fix) : { state, events: [] };
}

/** Repeats a request that failed, unless another is already in flight. */
export function retryReroute(state: GuidanceState): GuidanceUpdate {
  const hasFailed = state.retryAtMs !== null || state.rerouteFailure !== null;
  return hasFailed && state.lastFix ? requestRoute(state, state.lastFix) : { state, events: [] };
}

export function applyRerouteFailure(
  state: GuidanceState,
  failure: ApiFailure,
  timeMs: number,
): GuidanceUpdate {
  const { navState } = state;
  if (failure !== 'network' && failure !== 'server') {
    const refusedState: NavState = { ...navState, state: 'offRoute', retryCount: 0 };
    return { state: { ...state, navState: refusedState, rerouteFailure: failure }, events: [] };
  }
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** navState.retryCount, MAX_RETRY_DELAY_MS);
  return {
    state: {
      ...state,
      navState: { ...navState, state: 'noSignal', retryCount: navState.retryCount + 1 },
      retryAtMs: timeMs + delayMs,
    },
    events: [{ type: 'scheduleRetry', delayMs }],
  };
}

function leaveRoute(state: GuidanceState, fix: LocationFix): GuidanceUpdate {
  const offRouteState: GuidanceState = {
    ...state,
    navState: { ...state.navState, state: 'offRoute' },
    hasReachedDestination: false,
  };
  if (!isRerouteDue(offRouteState, fix)) return { state: offRouteState, events: [] };
  const request = requestRoute(offRouteState, fix);
  return { state: request.state, events: [{ type: 'wentOffRoute' }, ...request.events] };
}

function rejoinRoute(state: GuidanceState): GuidanceUpdate {
  return {
    state: {
      ...state,
      navState: { ...state.navState, state: 'navigating', retryCount: 0 },
      retryAtMs: null,
      rerouteFailure: null,
    },
    events: [{ type: 'cancelReroute' }],
  };
}

/** A car parked away from any road is off every route, so it must move before it asks again. */
function isRerouteDue(state: GuidanceState, fix: LocationFix): boolean {
  const { navState, rerouteFailure, rerouteOrigin } = state;
  if (navState.state !== 'offRoute' || rerouteFailure !== null) return false;
  return rerouteOrigin === null || getDistanceM(rerouteOrigin, fix) >= MIN_REROUTE_DISPLACEMENT_M;
}

function requestRoute(state: GuidanceState, { lat, lon }: LocationFix): GuidanceUpdate {
  const { navState } = state;
  const from = { lat, lon };
  return {
    state: {
      ...state,
      navState: navState.state === 'noSignal' ? navState : { ...navState, state: 'recalculating' },
      rerouteOrigin: from,
      retryAtMs: null,
      rerouteFailure: null,
    },
    events: [{ type: 'requestRoute', from, to: getDestination(state.route) }],
  };
}
