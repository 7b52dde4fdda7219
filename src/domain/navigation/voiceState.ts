import type { Milestone, Step } from '../../types/navigation';

export interface ManeuverPrompt {
  kind: 'maneuver';
  step: Step;
  /** Null at the maneuver itself. */
  distanceM: number | null;
  /** Whether the prompt includes the road or signpost. */
  isDetailed: boolean;
  thenSteps: Step[];
}

export type VoicePrompt =
  | ManeuverPrompt
  | { kind: 'roundaboutExit'; thenSteps: Step[] }
  | { kind: 'depart'; step: Step; bearingDeg: number }
  | { kind: 'continue'; distanceM: number }
  | { kind: 'uTurn' }
  | { kind: 'offRoute' }
  | { kind: 'milestone'; milestone: Milestone }
  | { kind: 'arrival'; step: Step; destinationGapM: number | null };

/** Estimates how long `prompt` takes to speak. */
export type PromptDurationEstimator = (prompt: VoicePrompt) => number;

/** A prompt that is yet to be spoken for the next maneuver. */
export interface ScheduledPrompt {
  kind: 'advance' | 'final' | 'roundaboutExit';
  /** It is due at this distance from its junction or `leadS` before it, whichever is earlier. */
  thresholdM: number;
  leadS: number;
}

export interface VoiceState {
  getDurationS: PromptDurationEstimator;
  /** The latest prompt, and when it is expected to play. */
  utterance: { kind: VoicePrompt['kind']; startMs: number; endMs: number } | null;

  /** The maneuver that `schedule` belongs to. Null until the car follows the route. */
  maneuverIndex: number | null;
  schedule: ScheduledPrompt[];
  isDetailSpoken: boolean;
  /** The highest index of a step that a prompt has named, in a "then" clause too. */
  announcedIndex: number;

  /**
   * The next maneuver is announced at any distance, because no prompt has been spoken on this
   * route.
   */
  isInitialPromptPending: boolean;
  /** The U-turn prompt was spoken, and the car has not followed a route since. */
  isUTurnSpoken: boolean;
  pendingMilestone: Milestone | null;
}

export function createVoiceState(getDurationS: PromptDurationEstimator): VoiceState {
  return {
    getDurationS,
    utterance: null,
    maneuverIndex: null,
    schedule: [],
    isDetailSpoken: false,
    announcedIndex: -1,
    isInitialPromptPending: true,
    isUTurnSpoken: false,
    pendingMilestone: null,
  };
}
