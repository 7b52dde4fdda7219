import type { GuidanceState } from './guidanceState';
import { getStepLengthM, getThenStep, type Maneuver } from './maneuvers';
import { getSpeechStartMs } from './speech';
import { getSpeedMps } from './tunnels';
import type { ManeuverPrompt, ScheduledPrompt } from './voiceState';
import type { Step } from '../../types/navigation';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';

const EARLY_THRESHOLD_M = 2000;
const ADVANCE_THRESHOLDS_M = [EARLY_THRESHOLD_M, 500, 100];
const FINAL_THRESHOLD_M = 15;
const MIN_EARLY_PROMPT_SPEED_MPS = 80 / KMH_PER_MPS;
/** Below this distance, the early prompt would overlap the one at 500 m. */
const MIN_EARLY_PROMPT_DISTANCE_M = 1000;
/** A step up to this length is too short for an advance prompt. */
export const MIN_ADVANCE_DISTANCE_M = 50;
/** A shorter passage through a roundabout needs no prompt at its exit. */
const MIN_EXIT_PROMPT_LENGTH_M = 50;
const MAX_THEN_STEPS = 3;

export const FIX_INTERVAL_S = 1;
/** The typical error of a fix. */
const POSITION_MARGIN_M = 10;
/** A prompt ends at least this long before its junction. */
const END_MARGIN_S = 0.5;
/** Allows for a car that accelerates while a prompt plays. */
const SPEED_MARGIN_MPS = 1.5;

/** The car's position relative to the next maneuver, when a prompt emitted now would start. */
export interface Approach {
  maneuver: Maneuver;
  distanceM: number;
  speedMps: number;
}

export function getApproach(state: GuidanceState): Approach {
  const { lastFix, maneuvers, position, timeMs } = state;
  const maneuver = maneuvers[position.nextManeuverIndex];
  const speedMps = getSpeedMps(state);
  const positionTimeMs = position.isEstimated || lastFix === null ? timeMs : lastFix.ts;
  const delayS = Math.max(0, getSpeechStartMs(state) - positionTimeMs) / 1000;
  const distanceM = maneuver.alongTrackM - getSmoothedPositionM(state) - speedMps * delayS;
  return { maneuver, distanceM, speedMps };
}

/** One noisy fix can advance the match past the whole range in which a prompt fits. */
function getSmoothedPositionM({ match, position }: GuidanceState): number {
  const { alongTrackM, isEstimated } = position;
  if (isEstimated) return alongTrackM;
  return clamp(
    match.motion.alongTrackM,
    alongTrackM - POSITION_MARGIN_M,
    alongTrackM + POSITION_MARGIN_M,
  );
}

/** Whether speech of `durationS` ends before the junction. */
export function hasTimeToSpeak({ distanceM, speedMps }: Approach, durationS: number): boolean {
  return (speedMps + SPEED_MARGIN_MPS) * (durationS + END_MARGIN_S) <= distanceM;
}

/** The distance left until `prompt` is due. It is due at 0 or less. */
export function getDistanceUntilDueM(prompt: ScheduledPrompt, approach: Approach): number {
  const { maneuver, distanceM, speedMps } = approach;
  const isEarlyPromptSkipped =
    prompt.thresholdM === EARLY_THRESHOLD_M &&
    (speedMps < MIN_EARLY_PROMPT_SPEED_MPS || distanceM < MIN_EARLY_PROMPT_DISTANCE_M);
  if (isEarlyPromptSkipped) return Infinity;
  const passageM = prompt.kind === 'roundaboutExit' ? maneuver.exitM - maneuver.alongTrackM : 0;
  const leadM = (speedMps + SPEED_MARGIN_MPS) * prompt.leadS + POSITION_MARGIN_M;
  // An advance prompt is due at the last fix before its threshold.
  const thresholdM =
    prompt.thresholdM + (prompt.kind === 'advance' ? speedMps * FIX_INTERVAL_S : 0);
  return distanceM + passageM - Math.max(thresholdM, leadM);
}

/**
 * The prompts of the next maneuver whose threshold is at most `maxThresholdM`, in order. Each lead
 * time covers the prompt, the final prompt after it and the wait for the fix that triggers it.
 */
export function createSchedule(state: GuidanceState, maxThresholdM: number): ScheduledPrompt[] {
  const { getDurationS, isDetailSpoken } = state.voice;
  const maneuver = state.maneuvers[state.position.nextManeuverIndex];
  const marginS = FIX_INTERVAL_S + END_MARGIN_S;
  const advanceS = getDurationS(createAdvancePrompt(maneuver.step, 100, !isDetailSpoken));
  const schedule = ADVANCE_THRESHOLDS_M.map((thresholdM): ScheduledPrompt => {
    return { kind: 'advance', thresholdM, leadS: advanceS + getFinalDurationS(state) + marginS };
  });
  // `arrive` has the arrival prompt instead.
  if (maneuver.step.maneuverType !== 'arrive') {
    const leadS = getDurationS(createFinalPrompt(state, !isDetailSpoken)) + marginS;
    schedule.push({ kind: 'final', thresholdM: FINAL_THRESHOLD_M, leadS });
  }
  const remaining = schedule.filter(({ thresholdM }) => thresholdM <= maxThresholdM);
  if (!hasExitPrompt(maneuver)) return remaining;
  // Without the "then" clause, so that the prompt does not start before the previous exit.
  const leadS = getDurationS({ kind: 'roundaboutExit', thenSteps: [] }) + marginS;
  return [...remaining, { kind: 'roundaboutExit', thresholdM: FINAL_THRESHOLD_M, leadS }];
}

/** The duration of the short final prompt. */
function getFinalDurationS(state: GuidanceState): number {
  const prompt = createFinalPrompt(state, false);
  return prompt.step.maneuverType === 'arrive' ? 0 : state.voice.getDurationS(prompt);
}

export function createAdvancePrompt(
  step: Step,
  distanceM: number,
  isDetailed: boolean,
): ManeuverPrompt {
  return { kind: 'maneuver', step, distanceM, isDetailed, thenSteps: [] };
}

export function createFinalPrompt(state: GuidanceState, isDetailed: boolean): ManeuverPrompt {
  const maneuver = state.maneuvers[state.position.nextManeuverIndex];
  const thenSteps = hasExitPrompt(maneuver) ? [] : getThenSteps(state);
  return { kind: 'maneuver', step: maneuver.step, distanceM: null, isDetailed, thenSteps };
}

/**
 * The steps of the "then" clause. A step that is too short for its own prompt adds its successor.
 */
export function getThenSteps({ maneuvers, position }: GuidanceState): Step[] {
  const thenSteps: Step[] = [];
  let thenStep = getThenStep(maneuvers, position.nextManeuverIndex);
  while (thenStep !== null && thenSteps.length < MAX_THEN_STEPS) {
    thenSteps.push(thenStep);
    const hasOwnPrompt =
      getStepLengthM(maneuvers, thenStep.index - 1) > MIN_ADVANCE_DISTANCE_M ||
      getStepLengthM(maneuvers, thenStep.index) > MIN_ADVANCE_DISTANCE_M ||
      hasExitPrompt(maneuvers[thenStep.index]);
    thenStep = hasOwnPrompt ? null : getThenStep(maneuvers, thenStep.index);
  }
  return thenSteps;
}

function hasExitPrompt({ alongTrackM, exitM }: Maneuver): boolean {
  return exitM - alongTrackM >= MIN_EXIT_PROMPT_LENGTH_M;
}
