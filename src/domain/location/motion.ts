import type { LocationFix } from '../../types/location';
import { KMH_PER_MPS } from '../../utils/units';
import { getDistanceM } from '../geo';

export const MIN_MOVING_SPEED_KMH = 3;
const MIN_POSITION_ERROR_M = 10;

/** Straight-line distance over time. `to.ts` must be greater than `from.ts`. */
export function getDisplacementSpeedKmh(from: LocationFix, to: LocationFix): number {
  return getSpeedKmh(getDistanceM(from, to), to.ts - from.ts);
}

export function getSpeedKmh(distanceM: number, durationMs: number): number {
  return (distanceM / (durationMs / 1000)) * KMH_PER_MPS;
}

export function getTravelDistanceM(speedKmh: number, durationMs: number): number {
  return (speedKmh / KMH_PER_MPS) * (durationMs / 1000);
}

/** The largest distance between two fixes that position error alone can cause. */
export function getPositionErrorM(from: LocationFix, to: LocationFix): number {
  return Math.max(MIN_POSITION_ERROR_M, from.accuracyM, to.accuracyM);
}
