import type { Coordinate } from '@pacenote/contract';

import type { DriveAccumulator } from './driveAccumulator';
import { finishDrive, isDriveTooShort } from './driveStats';
import type { FinalDriveStats } from '../../types/drive';
import { getDistanceM } from '../geo';

const MIN_PARKED_MS = 15 * 60_000;
/** The maximum distance from the parking position to the destination. */
const DESTINATION_RADIUS_M = 300;

/** Returns the totals up to where the car was parked, when that was 15 min or more before the end. */
export function findEarlierEnd(
  accumulator: DriveAccumulator,
  endedAtMs: number,
): FinalDriveStats | null {
  // A car that loses the signal in a garage has no fix at a standstill.
  const parkedTotals = accumulator.parkedTotals ?? accumulator;
  if (endedAtMs - parkedTotals.countedUntilMs < MIN_PARKED_MS) return null;
  const totals = finishDrive(parkedTotals, parkedTotals.countedUntilMs);
  return isDriveTooShort(totals) ? null : totals;
}

/** True when the last fix or the parking position is near one of `coordinates`. */
export function isDriveEndNear(accumulator: DriveAccumulator, coordinates: Coordinate[]): boolean {
  return [accumulator, accumulator.parkedTotals].some((totals) => {
    const fix = totals?.latestFixes.at(0);
    return fix && coordinates.some((point) => getDistanceM(fix, point) <= DESTINATION_RADIUS_M);
  });
}
