import type { GuidanceEvent, GuidanceState, GuidanceUpdate, VoicePrompt } from './guidanceState';
import { getStepLengthM, getThenStep } from './maneuvers';
import { isDrivingAgainstRoute } from './openingPrompts';
import type { Step } from '../../types/navigation';

/** A prompt names its threshold when the car has crossed it by at most `toleranceM`. */
const ADVANCE_PROMPTS = [
  { thresholdM: 500, toleranceM: 60 },
  { thresholdM: 100, toleranceM: 30 },
];
/** Fixes are 1 s apart, so the final prompt starts 2 s before its maneuver on average. */
const FINAL_PROMPT_LEAD_S = 2.5;
const MIN_FINAL_PROMPT_DISTANCE_M = 15;
const PROMPT_DURATION_S = 5;
/** The distance driven at town speed while one prompt plays. */
const PROMPT_LENGTH_M = 50;
const MAX_THEN_STEPS = 3;

/** Emits the prompt that is due for the next maneuver. Earlier prompts that were missed lapse. */
export function updateManeuverPrompts(state: GuidanceState): GuidanceUpdate {
  const { maneuvers, nextManeuverIndex, navState, voice } = state;
  if (!isFollowingRoute(state)) return { state, events: [{ type: 'discardWaitingPrompt' }] };

  const isNewManeuver = voice.maneuverIndex !== nextManeuverIndex;
  const distanceM = maneuvers[nextManeuverIndex].alongTrackM - navState.progressM;
  const isFinal = distanceM <= getFinalPromptDistanceM(state);
  const firstThresholdM = voice.isOpeningDue ? Infinity : ADVANCE_PROMPTS[0].thresholdM;
  let thresholdM = isNewManeuver ? firstThresholdM : voice.thresholdM;

  const events: GuidanceEvent[] = isNewManeuver ? [{ type: 'discardWaitingPrompt' }] : [];
  if (thresholdM !== null && (isFinal || distanceM <= thresholdM)) {
    const prompt = isFinal
      ? createFinalPrompt(state, distanceM)
      : createAdvancePrompt(state, distanceM, isNewManeuver);
    if (prompt) events.push({ type: 'speak', prompt });
    thresholdM = isFinal ? null : getNextThresholdM(distanceM);
  }
  return {
    state: {
      ...state,
      voice: {
        maneuverIndex: nextManeuverIndex,
        thresholdM,
        isOpeningDue: false,
        isUTurnPending: false,
      },
    },
    events,
  };
}

function isFollowingRoute(state: GuidanceState): boolean {
  const { lastFix, match, voice } = state;
  if (lastFix === null) return true;
  const hasJoinedRoute = voice.maneuverIndex !== null || !isDrivingAgainstRoute(state);
  return match.isMatched && hasJoinedRoute;
}

function getPromptTravelM({ match }: GuidanceState): number {
  return match.motion.speedMps * PROMPT_DURATION_S;
}

function getFinalPromptDistanceM({ match }: GuidanceState): number {
  return Math.max(MIN_FINAL_PROMPT_DISTANCE_M, match.motion.speedMps * FINAL_PROMPT_LEAD_S);
}

/** Skips a threshold that the car crosses while the prompt at `distanceM` plays. */
function getNextThresholdM(distanceM: number): number {
  const limitM = distanceM - PROMPT_LENGTH_M;
  return ADVANCE_PROMPTS.find(({ thresholdM }) => thresholdM <= limitM)?.thresholdM ?? 0;
}

function createAdvancePrompt(
  state: GuidanceState,
  distanceM: number,
  isNewManeuver: boolean,
): VoicePrompt | null {
  // On a very short step this prompt would still be playing when the final one is due.
  if (isNewManeuver && distanceM <= getPromptTravelM(state)) return null;

  const crossedPrompt = ADVANCE_PROMPTS.find(
    ({ thresholdM, toleranceM }) => distanceM <= thresholdM && distanceM >= thresholdM - toleranceM,
  );
  const thenStep = getThenStep(state.maneuvers, state.nextManeuverIndex);
  return {
    kind: 'maneuver',
    step: state.maneuvers[state.nextManeuverIndex].step,
    distanceM: crossedPrompt && !isNewManeuver ? crossedPrompt.thresholdM : distanceM,
    thenSteps: thenStep ? [thenStep] : [],
  };
}

function createFinalPrompt(state: GuidanceState, distanceM: number): VoicePrompt | null {
  const { step } = state.maneuvers[state.nextManeuverIndex];
  // `arrive` has the arrival prompt instead.
  if (step.maneuverType === 'arrive' || distanceM < -10) return null;
  return { kind: 'maneuver', step, distanceM: null, thenSteps: getFinalThenSteps(state) };
}

/** A step too short for a prompt of its own cannot announce its successor, so this prompt does. */
function getFinalThenSteps(state: GuidanceState): Step[] {
  const { maneuvers } = state;
  const minStepLengthM = Math.max(PROMPT_LENGTH_M, getPromptTravelM(state));
  const thenSteps: Step[] = [];
  let thenStep = getThenStep(maneuvers, state.nextManeuverIndex);
  while (thenStep !== null && thenSteps.length < MAX_THEN_STEPS) {
    thenSteps.push(thenStep);
    const hasOwnPrompt = getStepLengthM(maneuvers, thenStep.index - 1) > minStepLengthM;
    thenStep = hasOwnPrompt ? null : getThenStep(maneuvers, thenStep.index);
  }
  return thenSteps;
}
