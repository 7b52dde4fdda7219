import { isFollowingRoute, isUTurnRequired } from './direction';
import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import { getRouteBearingDeg } from './heading';
import { getApproach, getDistanceUntilDueM, hasTimeToSpeak } from './promptSchedule';
import { hasPendingPrompt, speakPrompt } from './speech';
import type { VoicePrompt } from './voiceState';

/** The time that the prompt of the first maneuver needs after the departure. */
const FIRST_MANEUVER_PROMPT_S = 5;
const MIN_DEPART_DISTANCE_M = 20;
/**
 * Applied with a U-turn or off-route prompt, so the next maneuver is announced again on a route.
 */
const MANEUVER_PROMPT_RESET = {
  maneuverIndex: null,
  announcedIndex: -1,
  isInitialPromptPending: true,
};

export function announceDeparture(state: GuidanceState): GuidanceUpdate {
  const { maneuvers, opposedFixCount, routePolyline, voice } = state;
  const { step } = maneuvers[0];
  if (step.maneuverType !== 'depart' || opposedFixCount > 0) return { state, events: [] };

  const bearingDeg = getRouteBearingDeg(routePolyline, 0);
  const prompt: VoicePrompt = { kind: 'depart', step, bearingDeg };
  const approach = getApproach(state);
  const hasTime =
    approach.distanceM >= MIN_DEPART_DISTANCE_M &&
    hasTimeToSpeak(approach, voice.getDurationS(prompt) + FIRST_MANEUVER_PROMPT_S);
  return hasTime
    ? speakPrompt(state, prompt, { isInitialPromptPending: false })
    : { state, events: [] };
}

export function announceUTurn(state: GuidanceState): GuidanceUpdate {
  return isUTurnRequired(state) && !state.voice.isUTurnSpoken
    ? speakPrompt(state, { kind: 'uTurn' }, { ...MANEUVER_PROMPT_RESET, isUTurnSpoken: true })
    : { state, events: [] };
}

export function announceOffRoute(state: GuidanceState): GuidanceUpdate {
  const update = speakPrompt(state, { kind: 'offRoute' }, MANEUVER_PROMPT_RESET);
  return { state: update.state, events: [{ type: 'wentOffRoute' }, ...update.events] };
}

/** Speaks a milestone once its utterance can end before the next turn prompt is due. */
export function announceMilestone(state: GuidanceState): GuidanceUpdate {
  const { getDurationS, pendingMilestone, schedule } = state.voice;
  if (pendingMilestone === null || !isFollowingRoute(state) || hasPendingPrompt(state)) {
    return { state, events: [] };
  }
  const prompt: VoicePrompt = { kind: 'milestone', milestone: pendingMilestone };
  const approach = getApproach(state);
  const distanceM = Math.min(
    approach.distanceM,
    ...schedule.map((scheduled) => getDistanceUntilDueM(scheduled, approach)),
  );
  return hasTimeToSpeak({ ...approach, distanceM }, getDurationS(prompt))
    ? speakPrompt(state, prompt, { pendingMilestone: null })
    : { state, events: [] };
}
