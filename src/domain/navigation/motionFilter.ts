// A constant-velocity Kalman filter over the distance along the route. Variances are in SI units.

export const POSITION_VARIANCE = 10 ** 2;
const UNKNOWN_SPEED_VARIANCE = 20 ** 2;
const REPORTED_SPEED_VARIANCE = 2 ** 2;
/** Growth of the speed's variance per second. Low, so that the estimate carries through a U-turn. */
const ACCELERATION_NOISE = 0.1;

export interface MotionEstimate {
  alongTrackM: number;
  speedMps: number;
  positionVariance: number;
  speedVariance: number;
  covariance: number;
}

export function createMotionEstimate(alongTrackM: number): MotionEstimate {
  return {
    alongTrackM,
    speedMps: 0,
    positionVariance: POSITION_VARIANCE,
    speedVariance: UNKNOWN_SPEED_VARIANCE,
    covariance: 0,
  };
}

/** A receiver measures speed directly, far better than positions can tell it. */
export function applyReportedSpeed(
  estimate: MotionEstimate,
  speedMps: number | null,
): MotionEstimate {
  return speedMps === null
    ? estimate
    : { ...estimate, speedMps, speedVariance: REPORTED_SPEED_VARIANCE, covariance: 0 };
}

export function predictMotion(estimate: MotionEstimate, elapsedS: number): MotionEstimate {
  const { alongTrackM, speedMps, positionVariance, speedVariance, covariance } = estimate;
  const speedNoise = ACCELERATION_NOISE * elapsedS;
  return {
    alongTrackM: alongTrackM + speedMps * elapsedS,
    speedMps,
    positionVariance:
      positionVariance +
      2 * covariance * elapsedS +
      (speedVariance + speedNoise / 3) * elapsedS ** 2,
    speedVariance: speedVariance + speedNoise,
    covariance: covariance + (speedVariance + speedNoise / 2) * elapsedS,
  };
}

export function applyMeasuredPosition(estimate: MotionEstimate, measuredM: number): MotionEstimate {
  const { alongTrackM, speedMps, positionVariance, speedVariance, covariance } = estimate;
  const positionGain = positionVariance / (positionVariance + POSITION_VARIANCE);
  const speedGain = covariance / (positionVariance + POSITION_VARIANCE);
  const residualM = measuredM - alongTrackM;
  return {
    alongTrackM: alongTrackM + positionGain * residualM,
    speedMps: Math.max(0, speedMps + speedGain * residualM),
    positionVariance: (1 - positionGain) * positionVariance,
    speedVariance: speedVariance - speedGain * covariance,
    covariance: (1 - positionGain) * covariance,
  };
}
