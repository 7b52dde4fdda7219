import { isFollowingRoute } from './direction';
import { applyTransitions, type GuidanceState, type GuidanceUpdate } from './guidanceState';
import { getStepLengthM } from './maneuvers';
import {
  type Approach,
  createAdvancePrompt,
  createFinalPrompt,
  createSchedule,
  FIX_INTERVAL_S,
  getApproach,
  getDistanceUntilDueM,
  getThenSteps,
  hasTimeToSpeak,
  MIN_ADVANCE_DISTANCE_M,
} from './promptSchedule';
import { discardPendingPrompt, getSpeechStartMs, setVoice, speakPrompt } from './speech';
import { getSpeedMps } from './tunnels';
import type { ManeuverPrompt } from './voiceState';
import { KMH_PER_MPS } from '../../utils/units';

/** A step over 5 km has at least this much left when its maneuver becomes the next one. */
const MIN_CONTINUE_DISTANCE_M = 4850;
/**
 * A prompt speaks `thresholdM` as its distance when the car has crossed it by at most this much.
 */
const THRESHOLD_TOLERANCE_FRACTION = 0.12;
const MIN_THRESHOLD_TOLERANCE_M = 30;
/** A car that accelerates from rest covers this distance during two prompts. */
const MAX_SHORT_APPROACH_M = 80;
/** A step up to this length ends before a prompt for the maneuver after it could. */
const MAX_UNSPOKEN_STEP_LENGTH_M = 25;
/** Up to this speed, a "then" clause may end after the junction. */
const MAX_TURNING_SPEED_MPS = 60 / KMH_PER_MPS;

/**
 * Emits the prompt that is due for the next maneuver. Earlier prompts that were missed are skipped.
 */
export function updateManeuverPrompts(state: GuidanceState): GuidanceUpdate {
  if (!isFollowingRoute(state)) return discardPendingPrompt(state);
  return state.voice.maneuverIndex === state.position.nextManeuverIndex
    ? speakDuePrompt(state, false)
    : applyTransitions(discardPendingPrompt(state), [beginManeuver]);
}

function beginManeuver(previousState: GuidanceState): GuidanceUpdate {
  const { position, voice } = previousState;
  const resetState = setVoice(previousState, {
    maneuverIndex: position.nextManeuverIndex,
    isDetailSpoken: false,
    isInitialPromptPending: false,
    isUTurnSpoken: false,
  });
  const state = setVoice(resetState, { schedule: createSchedule(resetState, Infinity) });

  const approach = getApproach(state);
  const update = speakDuePrompt(state, true);
  if (update.events.length > 0) return update;

  if (approach.distanceM >= MIN_CONTINUE_DISTANCE_M) {
    return speakPrompt(state, { kind: 'continue', distanceM: approach.distanceM });
  }
  return voice.isInitialPromptPending && approach.distanceM >= MIN_ADVANCE_DISTANCE_M
    ? speakAdvancePrompt(state, approach, Infinity, true)
    : update;
}

function speakDuePrompt(state: GuidanceState, isNewManeuver: boolean): GuidanceUpdate {
  const canDeferToNextFix = getSpeechStartMs(state) - state.timeMs > FIX_INTERVAL_S * 1000;
  if (canDeferToNextFix && !isNewManeuver) return { state, events: [] };
  const approach = getApproach(state);
  const due = state.voice.schedule.findLast(
    (prompt) => getDistanceUntilDueM(prompt, approach) <= 0,
  );
  switch (due?.kind) {
    case undefined:
      return { state, events: [] };
    case 'advance':
      return approach.distanceM < MIN_ADVANCE_DISTANCE_M
        ? { state, events: [] }
        : speakAdvancePrompt(state, approach, due.thresholdM, isNewManeuver);
    case 'final':
      return speakFinalPrompt(state, approach);
    case 'roundaboutExit':
      return speakExitPrompt(state);
  }
}

function speakAdvancePrompt(
  state: GuidanceState,
  approach: Approach,
  thresholdM: number,
  isNewManeuver: boolean,
): GuidanceUpdate {
  const { maneuver, distanceM, speedMps } = approach;
  const { getDurationS, isDetailSpoken } = state.voice;
  const thenSteps = isFinalPromptAtRisk(state, approach) ? getThenSteps(state) : [];
  const prompt = { ...createAdvancePrompt(maneuver.step, distanceM, !isDetailSpoken), thenSteps };
  const durationS = getDurationS(prompt);
  const finalDurationS = getRequiredTimeS(state, createFinalPrompt(state, false));
  if (!hasTimeToSpeak(approach, durationS + finalDurationS)) {
    return speakFinalPrompt(state, approach);
  }

  const travelM = speedMps * durationS;
  const toleranceM = Math.max(MIN_THRESHOLD_TOLERANCE_M, thresholdM * THRESHOLD_TOLERANCE_FRACTION);
  // At high speed, a prompt starts before `thresholdM` and ends near it.
  const isAtThreshold =
    !isNewManeuver &&
    distanceM >= thresholdM - toleranceM &&
    distanceM - travelM <= thresholdM + speedMps;
  // A threshold that the car crosses while this prompt plays is skipped.
  const maxThresholdM = Math.min(thresholdM, distanceM) - Math.max(MIN_ADVANCE_DISTANCE_M, travelM);
  return speakManeuverPrompt(
    state,
    isAtThreshold ? { ...prompt, distanceM: thresholdM } : prompt,
    Math.max(MIN_ADVANCE_DISTANCE_M, maxThresholdM),
  );
}

/**
 * Whether the "then" clause of the final prompt can come too late: an estimate can lag the car, and
 * a car that accelerates on a short approach reaches the junction during the advance prompt.
 */
function isFinalPromptAtRisk({ maneuvers, position }: GuidanceState, approach: Approach): boolean {
  return (
    position.isEstimated ||
    (approach.distanceM <= MAX_SHORT_APPROACH_M &&
      getStepLengthM(maneuvers, position.nextManeuverIndex) <= MAX_UNSPOKEN_STEP_LENGTH_M)
  );
}

/** Speaks the longest form that ends before the junction. */
function speakFinalPrompt(state: GuidanceState, approach: Approach): GuidanceUpdate {
  const { announcedIndex, isDetailSpoken } = state.voice;
  const { step } = approach.maneuver;
  const shortPrompt = createFinalPrompt(state, false);
  const forms = [
    createFinalPrompt(state, !isDetailSpoken),
    shortPrompt,
    omitThenSteps(shortPrompt),
  ];
  const fittingForm = forms.find((form) => hasTimeToSpeak(approach, getRequiredTimeS(state, form)));
  // A step beyond `announcedIndex` gets `shortPrompt` even when it ends after the junction.
  const prompt = fittingForm ?? (step.index > announcedIndex ? shortPrompt : null);
  if (prompt === null || step.maneuverType === 'arrive') {
    return { state: setVoice(state, { schedule: createSchedule(state, 0) }), events: [] };
  }
  return speakManeuverPrompt(state, prompt, 0);
}

/** The time that a final prompt needs. `arrive` has none. */
function getRequiredTimeS(state: GuidanceState, prompt: ManeuverPrompt): number {
  if (prompt.step.maneuverType === 'arrive') return 0;
  const isSlow = getSpeedMps(state) <= MAX_TURNING_SPEED_MPS;
  return state.voice.getDurationS(isSlow ? omitThenSteps(prompt) : prompt);
}

function omitThenSteps(prompt: ManeuverPrompt): ManeuverPrompt {
  return { ...prompt, thenSteps: [] };
}

function speakManeuverPrompt(
  previousState: GuidanceState,
  prompt: ManeuverPrompt,
  maxThresholdM: number,
): GuidanceUpdate {
  const { step, thenSteps } = prompt;
  const state = setVoice(previousState, {
    isDetailSpoken: true,
    announcedIndex: Math.max(previousState.voice.announcedIndex, step.index + thenSteps.length),
  });
  return speakPrompt(state, prompt, { schedule: createSchedule(state, maxThresholdM) });
}

function speakExitPrompt(state: GuidanceState): GuidanceUpdate {
  const thenSteps = getThenSteps(state);
  const announcedIndex = state.position.nextManeuverIndex + thenSteps.length;
  return speakPrompt(
    state,
    { kind: 'roundaboutExit', thenSteps },
    { schedule: [], announcedIndex },
  );
}
