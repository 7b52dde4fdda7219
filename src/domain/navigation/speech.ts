import type { GuidanceState, GuidanceUpdate } from './guidanceState';
import type { VoicePrompt, VoiceState } from './voiceState';

/** Emits `prompt`, and records when it will play. `changes` apply to the voice state. */
export function speakPrompt(
  state: GuidanceState,
  prompt: VoicePrompt,
  changes: Partial<VoiceState> = {},
): GuidanceUpdate {
  const startMs = getSpeechStartMs(state);
  const endMs = startMs + state.voice.getDurationS(prompt) * 1000;
  const utterance = { kind: prompt.kind, startMs, endMs };
  return {
    state: setVoice(state, { ...changes, utterance }),
    events: [{ type: 'speak', prompt }],
  };
}

export function setVoice(state: GuidanceState, changes: Partial<VoiceState>): GuidanceState {
  return { ...state, voice: { ...state.voice, ...changes } };
}

/** When a prompt that is emitted now starts, after the utterance in progress. */
export function getSpeechStartMs({ timeMs, voice }: GuidanceState): number {
  return Math.max(timeMs, voice.utterance?.endMs ?? timeMs);
}

/** Whether the latest prompt is still queued behind the utterance in progress. */
export function hasPendingPrompt({ timeMs, voice }: GuidanceState): boolean {
  return voice.utterance !== null && voice.utterance.startMs > timeMs;
}

export function discardPendingPrompt(state: GuidanceState): GuidanceUpdate {
  const { utterance } = state.voice;
  const events: GuidanceUpdate['events'] = [{ type: 'discardPendingPrompt' }];
  if (utterance === null || !hasPendingPrompt(state)) return { state, events };
  const activeUtterance = { ...utterance, startMs: state.timeMs, endMs: utterance.startMs };
  return { state: setVoice(state, { utterance: activeUtterance, announcedIndex: -1 }), events };
}

/** A new route stops every utterance except an `offRoute` prompt in progress. */
export function interruptSpeech(state: GuidanceState): GuidanceUpdate {
  const isAnnouncingReroute =
    state.voice.utterance?.kind === 'offRoute' && !hasPendingPrompt(state);
  return {
    state: isAnnouncingReroute ? state : setVoice(state, { utterance: null }),
    events: [{ type: 'routeReplaced' }],
  };
}
