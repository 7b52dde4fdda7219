import type { DriveAccumulator } from './driveAccumulator';
import { getDriveStats } from './driveStats';
import type { LaunchTimer } from './launchTimer';
import type { DriveStats } from '../../types/drive';
import { clamp } from '../../utils/math';
import { MAX_FIX_INTERVAL_MS } from '../location';

/** The largest error that extrapolation and rounding can cause. */
const MAX_DEFERRED_CORRECTION_S = MAX_FIX_INTERVAL_MS / 1000 + 1;

/**
 * Returns the statistics to display at `nowMs`. A second is displayed before the fix that
 * classifies it arrives, so a small correction is deferred to keep `movingS` and `stoppedS` from
 * decreasing. A large one, such as after a tunnel, applies immediately.
 */
export function getLiveDriveStats(
  accumulator: DriveAccumulator,
  nowMs: number,
  displayedStats: DriveStats | null,
): DriveStats {
  const stats = getDriveStats(accumulator, nowMs, MAX_FIX_INTERVAL_MS);
  if (displayedStats === null) return stats;
  const maxMovingS = stats.durationS - displayedStats.stoppedS;
  const movingS = clamp(stats.movingS, displayedStats.movingS, maxMovingS);
  return Math.abs(movingS - stats.movingS) > MAX_DEFERRED_CORRECTION_S
    ? stats
    : { ...stats, movingS, stoppedS: stats.durationS - movingS };
}

/** A gap in the signal disarms the timer, which the display shows before the next fix arrives. */
export function getLiveTimerPhase(
  { countedUntilMs, timer }: DriveAccumulator,
  nowMs: number,
): LaunchTimer['phase'] {
  return nowMs - countedUntilMs > MAX_FIX_INTERVAL_MS ? 'unarmed' : timer.phase;
}
