import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { messages } from '../i18n';
import type { Logger, SpeechSynthesizer } from '../types/device';

const ENGINE_START_TIMEOUT_MS = 5000;
/** About twice the duration of a character at the default speech rate. */
const TIMEOUT_PER_CHARACTER_MS = 150;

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
      await this.setAudioSessionActive(true);
      try {
        if (this.stopCount === initialStopCount) await this.playUtterance(text);
      } finally {
        await this.setAudioSessionActive(false);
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
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        this.resolveUtterance = resolve;
        timer = setTimeout(() => {
          reject(new Error(`The utterance did not end within ${timeoutMs} ms`));
        }, timeoutMs);
        Speech.speak(text, {
          language: getSpeechLanguage(),
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      });
    } catch (error) {
      // A stalled utterance would block the engine's queue.
      await Speech.stop();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /**
   * An active iOS session plays under a locked screen and the silent switch, and ducks other audio
   * until it is deactivated. Android speech ignores the audio mode, and setting it there turns on
   * the speakerphone.
   */
  private async setAudioSessionActive(isActive: boolean): Promise<void> {
    if (Platform.OS !== 'ios') return;
    try {
      if (isActive) {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
      }
      await setIsAudioActiveAsync(isActive);
    } catch (error) {
      this.logger.logError(`Failed to set the audio session's isActive to ${isActive}`, error);
    }
  }
}
