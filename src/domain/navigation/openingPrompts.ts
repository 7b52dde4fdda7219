import type { GuidanceState, GuidanceUpdate, VoicePrompt } from './guidanceState';
import { getTravelHeadingDeg } from './routeMatching';
import { getPositionAtDistance } from './routePolyline';
import { getBearingDeg, wrapDegrees } from '../geo';

/** Above this speed the route's origin has more likely snapped to the opposite carriageway. */
const MAX_U_TURN_SPEED_KMH = 70;
const MIN_U_TURN_ANGLE_DEG = 135;
/** The route's direction is taken over this length, because its first segment can be a stub. */
const INITIAL_DIRECTION_LENGTH_M = 10;

/** The backend does not know the direction of travel, so it can start a route against it. */
export function announceUTurn(state: GuidanceState): GuidanceUpdate {
  return isUTurnNeeded(state) ? speakOpening(state, { kind: 'uTurn' }) : { state, events: [] };
}

export function announceDeparture(state: GuidanceState): GuidanceUpdate {
  const [step] = state.route.steps;
  const isOnDepartStep = step.maneuverType === 'depart' && state.nextManeuverIndex === 1;
  return state.voice.isOpeningDue && isOnDepartStep
    ? speakOpening(state, { kind: 'depart', step })
    : { state, events: [] };
}

function speakOpening(state: GuidanceState, prompt: VoicePrompt): GuidanceUpdate {
  return {
    state: { ...state, voice: { ...state.voice, isOpeningDue: false } },
    events: [{ type: 'speak', prompt }],
  };
}

function isUTurnNeeded({ lastFix, navState, routePolyline }: GuidanceState): boolean {
  if (lastFix === null || lastFix.speedKmh === null) return false;
  const headingDeg = getTravelHeadingDeg(lastFix);
  if (headingDeg === null || lastFix.speedKmh > MAX_U_TURN_SPEED_KMH) return false;

  const routeBearingDeg = getBearingDeg(
    getPositionAtDistance(routePolyline, navState.progressM),
    getPositionAtDistance(routePolyline, navState.progressM + INITIAL_DIRECTION_LENGTH_M),
  );
  return Math.abs(wrapDegrees(routeBearingDeg - headingDeg)) >= MIN_U_TURN_ANGLE_DEG;
}
