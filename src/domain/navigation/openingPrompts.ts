import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import { getTravelHeadingDeg } from './routeMatching';
import { getPositionAtDistance } from './routePolyline';
import { getBearingDeg, wrapDegrees } from '../geo';

/** Above this speed the route's origin has more likely snapped to the opposite carriageway. */
const MAX_U_TURN_SPEED_KMH = 70;
const MIN_U_TURN_ANGLE_DEG = 135;
/** The route's direction is taken over this length, because its first segment can be a stub. */
const DIRECTION_SAMPLE_LENGTH_M = 10;
/** With less of the `depart` step left, its prompt would delay that of the first turn. */
const MIN_DEPART_DISTANCE_M = 20;

/** The backend does not know the direction of travel, so it can start a route against it. */
export function announceUTurn(state: GuidanceState): GuidanceUpdate {
  const { lastFix, voice } = state;
  const isSlowEnough = (lastFix?.speedKmh ?? Infinity) <= MAX_U_TURN_SPEED_KMH;
  if (voice.isUTurnPending || !isSlowEnough || !isDrivingAgainstRoute(state)) {
    return { state, events: [] };
  }
  return {
    state: { ...state, voice: { ...voice, isUTurnPending: true } },
    events: [{ type: 'speak', prompt: { kind: 'uTurn' } }],
  };
}

export function announceDeparture(state: GuidanceState): GuidanceUpdate {
  const { maneuvers, navState, voice } = state;
  const { step } = maneuvers[0];
  const isDeparting =
    step.maneuverType === 'depart' &&
    maneuvers[1].alongTrackM - navState.progressM >= MIN_DEPART_DISTANCE_M;
  if (voice.isUTurnPending || !isDeparting) return { state, events: [] };
  return {
    state: { ...state, voice: { ...voice, isOpeningDue: false } },
    events: [{ type: 'speak', prompt: { kind: 'depart', step } }],
  };
}

export function isDrivingAgainstRoute({
  lastFix,
  navState,
  routePolyline,
}: GuidanceState): boolean {
  const headingDeg = lastFix && getTravelHeadingDeg(lastFix);
  if (headingDeg === null) return false;

  const routeBearingDeg = getBearingDeg(
    getPositionAtDistance(routePolyline, navState.progressM),
    getPositionAtDistance(routePolyline, navState.progressM + DIRECTION_SAMPLE_LENGTH_M),
  );
  return Math.abs(wrapDegrees(routeBearingDeg - headingDeg)) >= MIN_U_TURN_ANGLE_DEG;
}
