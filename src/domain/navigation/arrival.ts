import { ARRIVAL_RADIUS_M, isAtDestination } from './destination';
import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import { setProgress } from './progress';
import { isRerouting } from './rerouting';

const ARRIVAL_PERCENT = 99;
/** A round trip starts at its destination, and leaves `arrived` within this distance. */
const DEPARTURE_DISTANCE_M = 100;

/** `arrived` can begin before the end of the route. `isFinished` is set only at the end. */
export function updateArrival(state: GuidanceState): GuidanceUpdate {
  const { route, routePolyline, navState, lastFix } = state;
  if (isRerouting(navState)) return { state, events: [] };
  if (routePolyline.lengthM - navState.progressM <= ARRIVAL_RADIUS_M) return finishGuidance(state);

  const isInRadius = lastFix !== null && isAtDestination(route, lastFix);
  const hasDeparted = route.completedDistanceM + navState.progressM > DEPARTURE_DISTANCE_M;
  const hasReachedDestination = state.hasReachedDestination || (isInRadius && hasDeparted);
  const isArrived = isInRadius || hasReachedDestination || navState.percent >= ARRIVAL_PERCENT;
  const status = isArrived ? 'arrived' : 'navigating';
  if (status === navState.state && hasReachedDestination === state.hasReachedDestination) {
    return { state, events: [] };
  }
  return {
    state: { ...state, navState: { ...navState, state: status }, hasReachedDestination },
    events: [],
  };
}

function finishGuidance(state: GuidanceState): GuidanceUpdate {
  const endState = setProgress(state, state.routePolyline.lengthM);
  const { step } = state.maneuvers[state.maneuvers.length - 1];
  const prompt = { kind: 'arrival' as const, step, destinationGapM: state.destinationGapM };
  return {
    state: { ...endState, navState: { ...endState.navState, state: 'arrived' }, isFinished: true },
    events: [{ type: 'speak', prompt }, { type: 'finished' }],
  };
}
