import { type Interval, MAX_DRIFT_M } from './interval';
import type { TrackFix } from '../../types/location';
import { getDistanceM } from '../geo';
import { getTravelDistanceM, MIN_MOVING_SPEED_KMH } from '../location';

/** Replaces `MAX_DRIFT_M` from a position jump at a standstill until the car moves. */
const MAX_JUMP_DRIFT_M = 1000;
/** A parked receiver's speed is noise that regularly falls below this. */
const MIN_ROLLING_SPEED_KMH = 1;
const MIN_ROLLING_DISTANCE_M = 10;

/**
 * Sums the distances between fixes, but only during sustained progress. Otherwise `countedFix` is
 * unchanged, and the straight line from it is added once progress resumes.
 */
export interface Odometer {
  distanceM: number;
  /** The position up to which `distanceM` is counted. */
  countedFix: TrackFix | null;
  /** Distance since the speed was last below `MIN_ROLLING_SPEED_KMH`, excluding drift. */
  rollingDistanceM: number;
  /** An interval since `countedFix` had `isJump` set. */
  hasJumped: boolean;
}

export const INITIAL_ODOMETER: Odometer = {
  distanceM: 0,
  countedFix: null,
  rollingDistanceM: 0,
  hasJumped: false,
};

/** `fix` ends the interval. */
export function advanceOdometer(
  odometer: Odometer,
  fix: TrackFix,
  { durationMs, isGap, isJump, movingMs, speedKmh }: Interval,
): Odometer {
  const { distanceM, countedFix } = odometer;
  const isSegmentStart = countedFix === null || fix.isSegmentStart;
  const advanceM = isSegmentStart ? 0 : getDistanceM(countedFix, fix);
  const hasJumped = odometer.hasJumped || isJump;
  const hasDerivedMotion = fix.isSpeedDerived && movingMs > 0;
  const exceedsDrift = advanceM > (hasJumped && !hasDerivedMotion ? MAX_JUMP_DRIFT_M : MAX_DRIFT_M);
  // Drift also produces derived speeds, so only the receiver's own speed adds to
  // `rollingDistanceM`.
  const rolledM = fix.isSpeedDerived
    ? 0
    : getTravelDistanceM(speedKmh, isGap ? movingMs : durationMs);
  const rollingDistanceM =
    speedKmh < MIN_ROLLING_SPEED_KMH
      ? 0
      : odometer.rollingDistanceM + (exceedsDrift ? advanceM : rolledM);

  const isRolling = rollingDistanceM >= MIN_ROLLING_DISTANCE_M;
  // Below `MIN_MOVING_SPEED_KMH`, the distance between consecutive fixes is mostly position noise.
  const exceedsNoise = speedKmh >= MIN_MOVING_SPEED_KMH || advanceM >= MIN_ROLLING_DISTANCE_M;
  return isSegmentStart || exceedsDrift || (isRolling && exceedsNoise)
    ? { distanceM: distanceM + advanceM, countedFix: fix, rollingDistanceM, hasJumped: false }
    : { distanceM, countedFix, rollingDistanceM, hasJumped };
}
