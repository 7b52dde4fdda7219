/** The steady-state gains. They are low, so the estimate keeps advancing through a U-turn. */
const MIN_POSITION_GAIN = 0.25;
const MIN_SPEED_GAIN = 0.03;

/** The state of an alpha-beta filter over the distance along the route. */
export interface MotionEstimate {
  alongTrackM: number;
  speedMps: number;
  /** The number of consecutive positions that the estimate is based on. */
  sampleCount: number;
}

export function createMotionEstimate(alongTrackM: number): MotionEstimate {
  return { alongTrackM, speedMps: 0, sampleCount: 1 };
}

export function predictMotion(
  { alongTrackM, sampleCount, speedMps }: MotionEstimate,
  elapsedS: number,
): MotionEstimate {
  return { alongTrackM: alongTrackM + speedMps * elapsedS, speedMps, sampleCount };
}

/**
 * Before the steady state, the gains are those of a least-squares line through the samples so far.
 */
export function correctMotion(
  prediction: MotionEstimate,
  measuredM: number,
  elapsedS: number,
): MotionEstimate {
  const sampleCount = prediction.sampleCount + 1;
  const divisor = sampleCount * (sampleCount + 1);
  const speedGain = Math.max(MIN_SPEED_GAIN, 6 / divisor);
  // The weight of the prediction decreases with `elapsedS`.
  const positionGain = Math.max(
    Math.min(1, MIN_POSITION_GAIN * elapsedS),
    (4 * sampleCount - 2) / divisor,
  );
  const residualM = measuredM - prediction.alongTrackM;
  return {
    alongTrackM: prediction.alongTrackM + positionGain * residualM,
    speedMps: Math.max(0, prediction.speedMps + (speedGain * residualM) / Math.max(1, elapsedS)),
    sampleCount,
  };
}
