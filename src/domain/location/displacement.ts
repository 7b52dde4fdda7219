import type { LocationFix } from '../../types/location';
import { KMH_PER_MPS } from '../../utils/units';
import { getDistanceM } from '../geo';

export const MIN_MOVING_SPEED_KMH = 3;
const MIN_DRIFT_RADIUS_M = 10;

/** Straight-line distance over time. `to.ts` must be greater than `from.ts`. */
export function getDisplacementSpeedKmh(from: LocationFix, to: LocationFix): number {
  return (getDistanceM(from, to) / ((to.ts - from.ts) / 1000)) * KMH_PER_MPS;
}

/** True when position error alone can explain the distance between the two fixes. */
export function isWithinDriftRadius(from: LocationFix, to: LocationFix): boolean {
  return getDistanceM(from, to) <= Math.max(MIN_DRIFT_RADIUS_M, from.accuracyM, to.accuracyM);
}
