/** One GPS sample. */
export interface LocationFix {
  /** Epoch milliseconds. */
  ts: number;
  lat: number;
  lon: number;
  speedKmh: number | null;
  accuracyM: number;
  headingDeg: number | null;
}

/** A fix that the track filter has confirmed. Its `ts` is on the app's timeline. */
export interface TrackFix extends LocationFix {
  /** `speedKmh` comes from displacement, because the receiver's was missing or an invalid 0. */
  isSpeedDerived: boolean;
  /** The car did not travel here from the previous fix: there is none, or its position was wrong. */
  isSegmentStart: boolean;
}

export type LocationPermission = 'undetermined' | 'denied' | 'whileUsing' | 'always';

export interface LocationAccess {
  permission: LocationPermission;
  /** False when only approximate location is granted. */
  isPrecise: boolean;
  /** False when location services are off for the whole phone. */
  isServiceEnabled: boolean;
}

/** `foreground` updates pause with the app; `background` updates continue under a locked screen. */
export type LocationUpdateMode = 'off' | 'foreground' | 'background';

/** Resolves once the fixes are stored, so a background task can await it. */
export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  /** The handler receives raw batches: fixes can be repeated, stale or out of order. */
  setFixHandler(handler: FixHandler): void;
  /** Any mode but `background` also stops a task left registered by a killed process. */
  setUpdateMode(mode: LocationUpdateMode): Promise<void>;
  /**
   * Requests the current mode's updates again, in the foreground or the background. Does nothing in
   * mode `off`. If it rejects, the previous request stays active.
   */
  restartUpdates(): Promise<void>;
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
}

/** The reason why no usable fixes are delivered. */
export type LocationBlocker = 'undetermined' | 'denied' | 'servicesOff' | 'approximate';
