import type { Drive, DriveStats, FinalDriveStats } from '../types/drive';

export type StopResult =
  | { outcome: 'saved'; drive: Drive; earlierEnd: FinalDriveStats | null }
  | { outcome: 'discarded'; cause: 'tooShort' | 'noSignal' }
  | { outcome: 'failed' };

export interface LiveDrive {
  /** Advances every second, also while no fix arrives. */
  stats: DriveStats;
  /** `unarmed` while the car is moving outside a run. */
  zeroToHundredPhase: 'unarmed' | 'ready' | 'timing';
  /** While writes fail, the distance that is stored. Null while every fix is. */
  storedDistanceM: number | null;
  /** No fix has arrived for two minutes, outside a tunnel of the route. */
  isSignalLost: boolean;
}

export interface RecordingState {
  status: 'idle' | 'starting' | 'recording' | 'saving' | 'saveFailed';
  /** Set from `recording` until the drive is saved or discarded. */
  liveDrive: LiveDrive | null;
}

export const INITIAL_RECORDING_STATE: RecordingState = {
  status: 'idle',
  liveDrive: null,
};
