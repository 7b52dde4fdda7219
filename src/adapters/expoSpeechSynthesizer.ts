import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { messages } from '../i18n';
import type { Logger, SpeechSynthesizer } from '../types/device';

const ENGINE_START_TIMEOUT_MS = 5000;
/** About twice the duration of a character at the default speech rate. */
const TIMEOUT_PER_CHARACTER_MS = 150;
const AUDIO_MODE = { playsInSilentMode: true, shouldPlayInBackground: true };

function getSpeechLanguage(): string {
  const { languageTag } = messages.common;
  // Android passes the value to `Locale(language)`, which does not parse a region subtag.
  return Platform.OS === 'android' ? languageTag.split('-')[0] : languageTag;
}

export class ExpoSpeechSynthesizer implements SpeechSynthesizer {
  private readonly utteranceMutex = new Mutex();
  private stopCount = 0;
  private resolveUtterance: (() => void) | null = null;

  constructor(private readonly logger: Logger) {}

  speakText(text: string): Promise<void> {
    const initialStopCount = this.stopCount;
    return this.utteranceMutex.runExclusive(async () => {
      await this.setDucking(true);
      try {
        if (this.stopCount === initialStopCount) await this.playUtterance(text);
      } finally {
        await this.setDucking(false);
      }
    });
  }

  async stopSpeech(): Promise<void> {
    const { resolveUtterance } = this;
    this.stopCount += 1;
    await Speech.stop();
    // The engines do not always report the stop of an utterance that had not started.
    resolveUtterance?.();
  }

  /** The timeout covers an interruption or a stopped engine, after which no callback fires. */
  private async playUtterance(text: string): Promise<void> {
    const timeoutMs = ENGINE_START_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS;
    const utterance = new Promise<void>((resolve, reject) => {
      this.resolveUtterance = resolve;
      Speech.speak(text, {
        language: getSpeechLanguage(),
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
    try {
      await pTimeout(utterance, {
        milliseconds: timeoutMs,
        message: `The utterance did not end within ${timeoutMs} ms`,
      });
    } catch (error) {
      // A stalled utterance would block the engine's queue.
      await Speech.stop();
      throw error;
    }
  }

  /**
   * An active iOS session plays under a locked screen and the silent switch, and ducks other audio.
   * Android speech ignores the audio mode, and setting it there turns on the speakerphone; the
   * expo-speech patch ducks instead.
   */
  private async setDucking(isDucking: boolean): Promise<void> {
    if (Platform.OS !== 'ios') return;
    try {
      if (isDucking) {
        await setAudioModeAsync({ ...AUDIO_MODE, interruptionMode: 'duckOthers' });
        await setIsAudioActiveAsync(true);
      } else {
        // expo-audio reactivates the session after a phone call, in the mode that was set last.
        await setIsAudioActiveAsync(false).finally(() =>
          setAudioModeAsync({ ...AUDIO_MODE, interruptionMode: 'mixWithOthers' }),
        );
      }
    } catch (error) {
      this.logger.logError(`Failed to set the audio session's isDucking to ${isDucking}`, error);
    }
  }
}
