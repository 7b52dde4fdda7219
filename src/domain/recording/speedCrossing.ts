import { clamp } from '../../utils/math';

/** A larger change of acceleration between two intervals is a gear change or noise, not a trend. */
const MAX_TREND_RATIO = 1.6;
/** Mean distance, in intervals, from the middle of the nearest interval to the extrapolated span. */
const TREND_INTERVAL_COUNT = 0.75;

export interface SpeedSample {
  ts: number;
  speedKmh: number;
}

export function getAccelerationKmhPerS(from: SpeedSample, to: SpeedSample): number {
  return (to.speedKmh - from.speedKmh) / ((to.ts - from.ts) / 1000);
}

/**
 * Estimates when the speed crossed `thresholdKmh` at either end of an acceleration run.
 * `runSamples` lie inside the run, nearest to the crossing first, and `outerSample` is the
 * adjacent sample on the other side of the threshold.
 *
 * The car may have accelerated for only part of the interval between them, so the run's own
 * acceleration is extrapolated into it. With one run sample, this is linear interpolation.
 */
export function estimateCrossingTimeMs(
  thresholdKmh: number,
  outerSample: SpeedSample,
  runSamples: SpeedSample[],
): number {
  const [nearest] = runSamples;
  const accelerationKmhPerS = Math.max(
    getAccelerationKmhPerS(nearest, outerSample),
    extrapolateAccelerationKmhPerS(runSamples),
  );
  return nearest.ts + ((thresholdKmh - nearest.speedKmh) / accelerationKmhPerS) * 1000;
}

function extrapolateAccelerationKmhPerS(runSamples: SpeedSample[]): number {
  if (runSamples.length < 2) return 0;
  const nearKmhPerS = getAccelerationKmhPerS(runSamples[0], runSamples[1]);
  if (runSamples.length < 3) return nearKmhPerS;
  const farKmhPerS = getAccelerationKmhPerS(runSamples[1], runSamples[2]);
  if (farKmhPerS <= 0) return nearKmhPerS;
  const trendRatio = clamp(nearKmhPerS / farKmhPerS, 1 / MAX_TREND_RATIO, MAX_TREND_RATIO);
  return nearKmhPerS * trendRatio ** TREND_INTERVAL_COUNT;
}
