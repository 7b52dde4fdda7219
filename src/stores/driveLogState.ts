import type { Drive } from '../types/drive';

export interface DriveTotals {
  driveCount: number;
  distanceM: number;
  bestZeroToHundredS: number | null;
  bestZeroToSixtyMphS: number | null;
}

export interface MonthTotals {
  driveCount: number;
  distanceM: number;
  durationS: number;
}

export interface DriveLogState {
  status: 'loading' | 'ready' | 'failed';
  /** The pages read so far, newest first. */
  drives: Drive[];
  nextPageStatus: 'none' | 'available' | 'failed';
  /** Over every saved drive. Read after the rows; null until then, and when that read fails. */
  totals: DriveTotals | null;
  /** By `getMonthStartMs`, for the last six months and those of `drives`. Read with `totals`. */
  monthTotals: ReadonlyMap<number, MonthTotals>;
}

export const INITIAL_DRIVE_LOG_STATE: DriveLogState = {
  status: 'loading',
  drives: [],
  nextPageStatus: 'none',
  totals: null,
  monthTotals: new Map(),
};
