import type { Drive } from '../types/drive';

export interface DriveLogState {
  status: 'loading' | 'ready' | 'failed';
  /** The pages read so far, newest first. */
  drives: Drive[];
}

export const INITIAL_DRIVE_LOG_STATE: DriveLogState = { status: 'loading', drives: [] };
