import type {
  AppLifecycle,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Logger,
  OperatingSystem,
  SpeechSynthesizer,
} from '../../src/types/device';
import type { ColorScheme } from '../../src/types/settings';
import { ListenerSet } from '../../src/utils/listenerSet';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  writeError: Error | null = null;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  stopCount = 0;
  /** When true, an utterance lasts until `finishUtterance` or `stopSpeech`. */
  isManual = false;
  finishUtterance = () => {};

  async speakText(text: string) {
    this.spokenTexts.push(text);
    if (this.isManual) await new Promise<void>((resolve) => (this.finishUtterance = resolve));
  }

  async stopSpeech() {
    this.stopCount += 1;
    this.finishUtterance();
  }
}

export class FakeHaptics implements Haptics {
  readonly feedbackTypes: string[] = [];

  async playFeedback(type: string) {
    this.feedbackTypes.push(type);
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  async setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new ListenerSet<boolean>();

  isInForeground() {
    return this.isForeground;
  }

  addChangeListener(listener: (isInForeground: boolean) => void) {
    return this.listeners.addListener(listener);
  }

  setInForeground(isInForeground: boolean) {
    this.isForeground = isInForeground;
    this.listeners.emitEvent(isInForeground);
  }
}

export class FakeOperatingSystem implements OperatingSystem {
  overriddenColorScheme: ColorScheme | null = null;
  /** URLs, and the names of system pages. */
  readonly openedPages: string[] = [];

  overrideColorScheme(colorScheme: ColorScheme | null) {
    this.overriddenColorScheme = colorScheme;
  }

  uses24HourClock() {
    return true;
  }

  getDecimalSeparator() {
    return '.';
  }

  openAppSettings() {
    return this.openUrl('appSettings');
  }

  openLocationSettings() {
    return this.openUrl('locationSettings');
  }

  openSubscriptionSettings() {
    return this.openUrl('subscriptionSettings');
  }

  async openUrl(url: string) {
    this.openedPages.push(url);
  }
}

export class FakeLogger implements Logger {
  readonly errors: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown) {
    this.errors.push({ message, error });
  }
}
