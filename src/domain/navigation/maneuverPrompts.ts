import type { GuidanceEvent, GuidanceState, GuidanceUpdate, VoicePrompt } from './guidanceState';
import { getStepLengthM, getThenStep, MANEUVER_LENGTH_M } from './maneuvers';
import type { Step } from '../../types/navigation';

/** A prompt names its threshold when the car has crossed it by at most `toleranceM`. */
const ADVANCE_PROMPTS = [
  { thresholdM: 500, toleranceM: 60 },
  { thresholdM: 100, toleranceM: 30 },
];
/** A prompt spoken this close before a threshold takes the place of the prompt at the threshold. */
const MIN_PROMPT_SPACING_M = 50;
/** Fixes are 1 s apart, so the final prompt starts 2 s before its maneuver on average. */
const FINAL_PROMPT_LEAD_S = 2.5;
const MIN_FINAL_PROMPT_DISTANCE_M = 15;

/** Emits the prompt that is due for the next maneuver. Earlier prompts that were missed lapse. */
export function updateManeuverPrompts(state: GuidanceState): GuidanceUpdate {
  const { maneuvers, nextManeuverIndex, navState, voice } = state;
  if (state.lastFix !== null && !state.match.isMatched) {
    return { state, events: [{ type: 'discardWaitingPrompt' }] };
  }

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
      voice: { maneuverIndex: nextManeuverIndex, thresholdM, isOpeningDue: false },
    },
    events,
  };
}

function getFinalPromptDistanceM({ match }: GuidanceState): number {
  return Math.max(MIN_FINAL_PROMPT_DISTANCE_M, match.speedMps * FINAL_PROMPT_LEAD_S);
}

function getNextThresholdM(distanceM: number): number {
  const limitM = distanceM - MIN_PROMPT_SPACING_M;
  return ADVANCE_PROMPTS.find(({ thresholdM }) => thresholdM <= limitM)?.thresholdM ?? 0;
}

function createAdvancePrompt(
  state: GuidanceState,
  distanceM: number,
  isNewManeuver: boolean,
): VoicePrompt | null {
  // On a very short step this prompt would still be playing when the final one is due.
  if (isNewManeuver && distanceM <= 2 * FINAL_PROMPT_LEAD_S * state.match.speedMps) return null;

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
  if (step.maneuverType === 'arrive' || distanceM < -MANEUVER_LENGTH_M) return null;
  return { kind: 'maneuver', step, distanceM: null, thenSteps: getFinalThenSteps(state) };
}

/** A step too short for a prompt of its own cannot announce its successor, so this prompt does. */
function getFinalThenSteps(state: GuidanceState): Step[] {
  const { maneuvers } = state;
  const thenSteps: Step[] = [];
  let thenStep = getThenStep(maneuvers, state.nextManeuverIndex);
  while (thenStep !== null) {
    thenSteps.push(thenStep);
    const hasOwnPrompt =
      getStepLengthM(maneuvers, thenStep.index - 1) > getFinalPromptDistanceM(state);
    thenStep = hasOwnPrompt ? null : getThenStep(maneuvers, thenStep.index);
  }
  return thenSteps;
}
