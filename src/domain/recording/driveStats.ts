import { addFix, createDriveAccumulator, type DriveAccumulator } from './driveAccumulator';
import { getTimedSpeedKmh } from './launchTimer';
import { extendSpeedProfile, getSpeedSamplesKmh } from './speedProfile';
import type { DriveStats, FinalDriveStats } from '../../types/drive';
import type { LocationFix } from '../../types/location';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';
import { filterFixes, MAX_FIX_INTERVAL_MS } from '../location';

const MIN_DURATION_S = 10;
const MIN_DISTANCE_M = 20;
/** A drive ends between two fixes: up to one fix interval, plus delivery latency, after the last. */
const FINAL_EXTRAPOLATION_MS = 1500;

export function getDriveDistanceM({ odometer, leadInDistanceM }: DriveAccumulator): number {
  return odometer.distanceM + leadInDistanceM;
}

/**
 * Returns the statistics at `timeMs`. The time since the last fix is stopped time, unless the car
 * was moving and that time is at most `maxExtrapolationMs`.
 */
export function getDriveStats(
  accumulator: DriveAccumulator,
  timeMs: number,
  maxExtrapolationMs: number,
): DriveStats {
  const { startedAtMs, countedUntilMs, movingMs, timer } = accumulator;
  const durationS = Math.floor((Math.max(timeMs, countedUntilMs) - startedAtMs) / 1000);
  // Rounding the total that is not growing keeps it constant from one second to the next.
  const roundedMovingS = isMovingAt(accumulator, timeMs, maxExtrapolationMs)
    ? durationS - Math.round((countedUntilMs - startedAtMs - movingMs) / 1000)
    : Math.round(movingMs / 1000);
  const movingS = clamp(roundedMovingS, 0, durationS);
  const distanceM = getDriveDistanceM(accumulator);
  const topSpeedKmh = Math.max(accumulator.topSpeedKmh, getTimedSpeedKmh(timer));
  const finalGapMs = timeMs - countedUntilMs > MAX_FIX_INTERVAL_MS ? timeMs - countedUntilMs : 0;
  return {
    distanceM,
    topSpeedKmh,
    // Motion below `MIN_MOVING_SPEED_KMH` adds distance but no moving time, which can raise the
    // quotient above the top speed.
    avgSpeedKmh: movingS === 0 ? 0 : Math.min((distanceM / movingS) * KMH_PER_MPS, topSpeedKmh),
    movingS,
    stoppedS: durationS - movingS,
    durationS,
    noSignalS: Math.floor((accumulator.noSignalMs + finalGapMs) / 1000),
    zeroToHundredS: timer.bestTimes.zeroToHundredS,
    zeroToSixtyMphS: timer.bestTimes.zeroToSixtyMphS,
  };
}

export function finishDrive(accumulator: DriveAccumulator, endedAtMs: number): FinalDriveStats {
  const stats = getDriveStats(accumulator, endedAtMs, FINAL_EXTRAPOLATION_MS);
  const isMoving = isMovingAt(accumulator, endedAtMs, FINAL_EXTRAPOLATION_MS);
  const lastSpeedKmh = accumulator.latestFixes.at(0)?.speedKmh ?? 0;
  const speedProfile = extendSpeedProfile(
    extendSpeedProfile(accumulator.speedProfile, accumulator.unsmoothedMs, lastSpeedKmh),
    endedAtMs - accumulator.countedUntilMs,
    isMoving ? lastSpeedKmh : 0,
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
  const accumulator = filterFixes(fixes)
    .filter((fix) => fix.ts >= startMs && fix.ts <= endMs)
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
