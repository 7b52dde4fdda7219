import { addFix, createDriveAccumulator, type DriveAccumulator } from './driveAccumulator';
import { extendSpeedProfile, getSpeedSamplesKmh } from './speedProfile';
import type { Drive, DriveStats } from '../../types/drive';
import type { LocationFix } from '../../types/location';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';
import { normalizeFixes, selectAcceptedFixes } from '../location';

const MIN_DURATION_S = 10;
const MIN_DISTANCE_M = 20;
/** A drive ends between two fixes: up to one fix interval, plus delivery latency, after the last. */
const FINAL_EXTRAPOLATION_MS = 1500;

type FinalDriveStats = DriveStats & Pick<Drive, 'speedProfileKmh'>;

/**
 * Returns the statistics at `timeMs`. The time since the last fix is stopped time, unless the car
 * was moving and that time is at most `maxExtrapolationMs`.
 */
export function getDriveStats(
  accumulator: DriveAccumulator,
  timeMs: number,
  maxExtrapolationMs: number,
): DriveStats {
  const { startedAtMs, countedUntilMs, distanceM, movingMs } = accumulator;
  const durationS = Math.floor((Math.max(timeMs, countedUntilMs) - startedAtMs) / 1000);
  // Rounding the total that is not growing keeps it constant from one second to the next.
  const roundedMovingS = isMovingAt(accumulator, timeMs, maxExtrapolationMs)
    ? durationS - Math.round((countedUntilMs - startedAtMs - movingMs) / 1000)
    : Math.round(movingMs / 1000);
  const movingS = clamp(roundedMovingS, 0, durationS);
  return {
    distanceM,
    topSpeedKmh: accumulator.topSpeedKmh,
    avgSpeedKmh: movingS === 0 ? 0 : (distanceM / movingS) * KMH_PER_MPS,
    movingS,
    stoppedS: durationS - movingS,
    durationS,
    zeroToHundredS: accumulator.timer.bestTimeS,
    zeroToSixtyMphS: null,
    noSignalS: 0,
  };
}

export function finishDrive(accumulator: DriveAccumulator, endedAtMs: number): FinalDriveStats {
  const stats = getDriveStats(accumulator, endedAtMs, FINAL_EXTRAPOLATION_MS);
  const isMoving = isMovingAt(accumulator, endedAtMs, FINAL_EXTRAPOLATION_MS);
  const speedProfile = extendSpeedProfile(
    accumulator.speedProfile,
    endedAtMs - accumulator.countedUntilMs,
    isMoving ? accumulator.recentSpeedsKmh[1] : 0,
  );
  return { ...stats, speedProfileKmh: getSpeedSamplesKmh(speedProfile, stats.topSpeedKmh) };
}

/** Computes a whole drive from unfiltered fixes. Fixes outside its time range are ignored. */
export function computeDriveStats(
  fixes: LocationFix[],
  startedAtMs: number,
  endedAtMs: number,
): FinalDriveStats {
  // Rounded like `ts`, so that a fix on either boundary stays in range.
  const startMs = Math.round(startedAtMs);
  const endMs = Math.round(endedAtMs);
  const accumulator = selectAcceptedFixes(normalizeFixes(fixes), startMs - 1)
    .filter((fix) => fix.ts <= endMs)
    .reduce(addFix, createDriveAccumulator(startMs));
  return finishDrive(accumulator, endMs);
}

export function isDriveTooShort({ durationS, distanceM }: DriveStats): boolean {
  return durationS < MIN_DURATION_S || distanceM < MIN_DISTANCE_M;
}

function isMovingAt(
  { isMoving, countedUntilMs }: DriveAccumulator,
  timeMs: number,
  maxExtrapolationMs: number,
): boolean {
  return isMoving && timeMs - countedUntilMs <= maxExtrapolationMs;
}
