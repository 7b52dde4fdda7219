import { MAX_DRIFT_M } from './odometer';
import type { TrackFix } from '../../types/location';
import { getDistanceM } from '../geo';
import { getDisplacementSpeedKmh, MAX_FIX_INTERVAL_MS, MIN_MOVING_SPEED_KMH } from '../location';

/** The time between two fixes, as a stop followed by travel at a constant speed. */
export interface Interval {
  durationMs: number;
  isGap: boolean;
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
  if (durationMs <= MAX_FIX_INTERVAL_MS) {
    const movingMs = speedKmh >= MIN_MOVING_SPEED_KMH ? durationMs : 0;
    return { durationMs, isGap: false, movingMs, speedKmh };
  }
  const stoppedGap = { durationMs, isGap: true, movingMs: 0, speedKmh: 0 };
  if (previousFix === null || fix.isSegmentStart) return stoppedGap;

  const entrySpeedKmh = previousFix.speedKmh ?? 0;
  // A speed derived across a gap is the gap's mean, not the speed at its end.
  const endSpeedsKmh = fix.isSpeedDerived ? [entrySpeedKmh] : [entrySpeedKmh, speedKmh];
  const isStoppedAtBothEnds = Math.max(...endSpeedsKmh) < MIN_MOVING_SPEED_KMH;
  if (isStoppedAtBothEnds && getDistanceM(previousFix, fix) <= MAX_DRIFT_M) return stoppedGap;

  const meanSpeedKmh = getDisplacementSpeedKmh(previousFix, fix);
  const slowerSpeedKmh = Math.min(...endSpeedsKmh);
  const travelSpeedKmh = meanSpeedKmh < slowerSpeedKmh / 2 ? slowerSpeedKmh : meanSpeedKmh;
  if (travelSpeedKmh < MIN_MOVING_SPEED_KMH) return stoppedGap;
  const movingMs = durationMs * (meanSpeedKmh / travelSpeedKmh);
  return { durationMs, isGap: true, movingMs, speedKmh: travelSpeedKmh };
}
