import { clamp } from '../../utils/math';

/** A larger change of acceleration between two intervals is a gear change or noise, not a trend. */
const MAX_TREND_RATIO = 2;
/** Traction limits the start of a launch, so its trend is not continued in full. */
const TREND_DAMPING = 0.9;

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
    extrapolateAccelerationKmhPerS(thresholdKmh, runSamples),
  );
  return nearest.ts + ((thresholdKmh - nearest.speedKmh) / accelerationKmhPerS) * 1000;
}

/** Mean acceleration from `runSamples[0]` to `thresholdKmh`, taken as linear in speed. */
function extrapolateAccelerationKmhPerS(thresholdKmh: number, runSamples: SpeedSample[]): number {
  if (runSamples.length < 2) return 0;
  const [nearest, middle, farthest] = runSamples;
  const nearKmhPerS = getAccelerationKmhPerS(nearest, middle);
  if (runSamples.length < 3) return nearKmhPerS;
  const farKmhPerS = getAccelerationKmhPerS(middle, farthest);
  if (nearKmhPerS <= 0 || farKmhPerS <= 0) return nearKmhPerS;

  const trendRatio = clamp(farKmhPerS / nearKmhPerS, 1 / MAX_TREND_RATIO, MAX_TREND_RATIO);
  // Each acceleration belongs to the mean speed of its interval.
  const extrapolationFactor =
    (thresholdKmh - middle.speedKmh) / (nearest.speedKmh - farthest.speedKmh);
  return nearKmhPerS * (1 + (1 - trendRatio) * extrapolationFactor * TREND_DAMPING);
}
