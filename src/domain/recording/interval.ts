import type { TrackFix } from '../../types/location';
import { getDistanceM } from '../geo';
import {
  getDisplacementSpeedKmh,
  getPositionErrorM,
  MAX_FIX_INTERVAL_MS,
  MIN_MOVING_SPEED_KMH,
} from '../location';

/** The position of a parked phone can move this far at any rate. */
export const MAX_DRIFT_M = 100;
/** Accelerating and then braking at 3 m/s² covers this factor times the squared duration. */
const STOP_TO_STOP_MPS2 = 3 / 4;

/** The time between two fixes, as a stop followed by travel at a constant speed. */
export interface Interval {
  durationMs: number;
  isGap: boolean;
  /** The car was stopped at both ends, and could not have covered the distance between them. */
  isJump: boolean;
  /** 0 when `speedKmh` is below the moving speed. */
  movingMs: number;
  speedKmh: number;
}

/** `previousFix` is null for a drive's first interval, which begins without a position. */
export function measureInterval(
  previousFix: TrackFix | null,
  fix: TrackFix,
  durationMs: number,
): Interval {
  const speedKmh = fix.speedKmh ?? 0;
  const entrySpeedKmh = previousFix?.speedKmh ?? 0;
  const isGap = durationMs > MAX_FIX_INTERVAL_MS;
  // A speed derived across a gap is the gap's mean, not the speed at its end.
  const exitSpeedKmh = isGap && fix.isSpeedDerived ? entrySpeedKmh : speedKmh;
  const isStoppedAtBothEnds = Math.max(entrySpeedKmh, exitSpeedKmh) < MIN_MOVING_SPEED_KMH;
  const isJump = isStoppedAtBothEnds && previousFix !== null && exceedsStopToStop(previousFix, fix);
  if (!isGap) {
    const movingMs = speedKmh >= MIN_MOVING_SPEED_KMH ? durationMs : 0;
    return { durationMs, isGap, isJump, movingMs, speedKmh };
  }

  const stoppedGap = { durationMs, isGap, isJump, movingMs: 0, speedKmh: 0 };
  if (previousFix === null || fix.isSegmentStart || isJump) return stoppedGap;
  if (isStoppedAtBothEnds && getDistanceM(previousFix, fix) <= MAX_DRIFT_M) return stoppedGap;

  const meanSpeedKmh = getDisplacementSpeedKmh(previousFix, fix);
  const slowerSpeedKmh = Math.min(entrySpeedKmh, exitSpeedKmh);
  const travelSpeedKmh = meanSpeedKmh < slowerSpeedKmh / 2 ? slowerSpeedKmh : meanSpeedKmh;
  if (travelSpeedKmh < MIN_MOVING_SPEED_KMH) return stoppedGap;
  const movingMs = durationMs * (meanSpeedKmh / travelSpeedKmh);
  return { durationMs, isGap, isJump, movingMs, speedKmh: travelSpeedKmh };
}

function exceedsStopToStop(from: TrackFix, to: TrackFix): boolean {
  const maxTravelM = STOP_TO_STOP_MPS2 * ((to.ts - from.ts) / 1000) ** 2;
  return getDistanceM(from, to) > maxTravelM + getPositionErrorM(from, to);
}
