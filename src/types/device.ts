import type { ColorScheme } from './settings';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds, for dates. It can step, so intervals come from `Timeline`. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin. It never steps, but pauses while the phone sleeps. */
  getMonotonicTimeMs(): number;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Parameters bind to `?` placeholders. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The files in the database's directory, by name. */
export interface DatabaseFiles {
  hasFile(name: string): Promise<boolean>;
  readFile(name: string): Promise<Uint8Array>;
  renameFile(name: string, newName: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends or is stopped, and rejects when the engine fails. */
  speakText(text: string): Promise<void>;
  stopSpeech(): Promise<void>;
}

export interface Haptics {
  playFeedback(type: 'success' | 'warning'): Promise<void>;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  addChangeListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface OperatingSystem {
  /** Applies the app's appearance to the keyboard and system dialogs; null follows the system. */
  overrideColorScheme(colorScheme: ColorScheme | null): void;
  uses24HourClock(): boolean;
  /** Of the phone's region, which may differ from that of its language. */
  getDecimalSeparator(): string;
  openAppSettings(): Promise<void>;
  /** Opens the switch for location services, or the nearest page that the platform allows. */
  openLocationSettings(): Promise<void>;
  /** Opens the app store's page for cancelling or changing a subscription. */
  openSubscriptionSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

/** Writes to the device's own log. Nothing is sent anywhere. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
