// Replaces expo-speech and expo-audio under Jest, with the state of their native code.
import { readFileSync } from 'node:fs';

import type { AudioMode } from 'expo-audio';
import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

const SPEECH_MODULE_PATH =
  'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';
const CHARACTER_DURATION_MS = 70;

function createNativeState() {
  return {
    isEngineShutDown: false,
    isSessionActive: false,
    interruptionMode: 'doNotMix' as AudioMode['interruptionMode'],
    /** The utterances that played to their end. */
    spokenTexts: [] as string[],
    stopUtterance: null as (() => void) | null,
  };
}

export const nativeAudio = createNativeState();

export function resetNativeAudio() {
  Object.assign(nativeAudio, createNativeState());
}

export const expoSpeechModule = {
  speak(text: string, { onDone, onStopped }: SpeechOptions) {
    // After `shutdown()`, Android's engine drops an utterance without a callback.
    if (nativeAudio.isEngineShutDown) return;
    const timer = setTimeout(() => {
      nativeAudio.stopUtterance = null;
      nativeAudio.spokenTexts.push(text);
      onDone?.();
    }, text.length * CHARACTER_DURATION_MS);
    nativeAudio.stopUtterance = () => {
      clearTimeout(timer);
      nativeAudio.stopUtterance = null;
      onStopped?.();
    };
  },
  stop: async () => nativeAudio.stopUtterance?.(),
};

export const expoAudioModule = {
  async setAudioModeAsync({ interruptionMode }: AudioMode) {
    nativeAudio.interruptionMode = interruptionMode;
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    nativeAudio.isSessionActive = isActive;
  },
};

export function isMusicDucked() {
  return nativeAudio.isSessionActive && nativeAudio.interruptionMode === 'duckOthers';
}

/** AudioModule.swift activates the session whenever an interruption ends. */
export function endPhoneCall() {
  nativeAudio.isSessionActive = true;
}

/** Shuts the engine down if the installed source has the `OnActivityDestroys` hook (unpatched). */
export function notifySpeechOfDestroyedActivity() {
  const hasHook = readFileSync(SPEECH_MODULE_PATH, 'utf8').includes('OnActivityDestroys');
  if (Platform.OS === 'android' && hasHook) nativeAudio.isEngineShutDown = true;
}
