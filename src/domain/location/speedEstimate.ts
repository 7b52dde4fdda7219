import {
  getDisplacementSpeedKmh,
  getPositionErrorM,
  getSpeedKmh,
  MIN_MOVING_SPEED_KMH,
} from './motion';
import type { LocationFix, TrackFix } from '../../types/location';
import { getDistanceM } from '../geo';

/** Net displacement over path length. A right-angle turn gives 0.71, position noise far less. */
const MIN_TRAVEL_STRAIGHTNESS = 0.7;
const MIN_PROGRESS_STRAIGHTNESS = 0.9;
/** A parked phone's position can jump a few times in one direction; travel spans more intervals. */
const PROGRESS_INTERVAL_COUNT = 4;
/** The shortest interval of sustained progress, as a fraction of the whole. */
const MIN_PROGRESS_INTERVAL_FRACTION = 0.08;
const MIN_PROGRESS_M = 15;
/** A higher speed in an interval at a standstill is a position jump. */
const MAX_INITIAL_SPEED_KMH = 25;
/** About 0.3 g. */
const HARD_BRAKING_KMH_PER_S = 10;
/** Mean over initial speed of an interval: 0.5 when braking to a stop, 1 at a constant speed. */
const MAX_BRAKING_SPEED_RATIO = 0.75;

/**
 * Returns the speed from displacement, or null when the receiver's own speed is valid.
 * `recentFixes` precede `fix`, oldest first, and hold at least one fix.
 */
export function deriveSpeedKmh(recentFixes: TrackFix[], fix: LocationFix): number | null {
  if (fix.speedKmh !== null && fix.speedKmh > 0) return null;
  const previousFix = recentFixes[recentFixes.length - 1];
  const path = [...recentFixes, fix];
  const wasStopped = previousFix.speedKmh !== null && previousFix.speedKmh < MIN_MOVING_SPEED_KMH;

  if (fix.speedKmh === 0) {
    // Android reports 0 for a speed that is unavailable.
    const isZeroSpeedInvalid = wasStopped
      ? hasSustainedProgress(path)
      : exceedsBrakingDistance(previousFix, fix);
    return isZeroSpeedInvalid ? measureSpeedKmh(previousFix, path) : null;
  }
  const isMoving = !wasStopped || isLaunch(path) || hasSustainedProgress(path);
  return isMoving ? measureSpeedKmh(previousFix, path) : 0;
}

/** True when `path` advances in one direction, and no interval is fast enough to be a jump. */
function isLaunch(path: LocationFix[]): boolean {
  const speedsKmh = path.slice(1).map((fix, index) => getDisplacementSpeedKmh(path[index], fix));
  return (
    Math.max(...speedsKmh) <= MAX_INITIAL_SPEED_KMH && isStraight(path, MIN_TRAVEL_STRAIGHTNESS)
  );
}

/** `path` ends with `previousFix` and the fix to measure. */
function measureSpeedKmh(previousFix: TrackFix, path: LocationFix[]): number {
  const [firstFix] = path;
  const fix = path[path.length - 1];
  const netDistanceM = getDistanceM(firstFix, fix);
  const meanSpeedKmh = getSpeedKmh(netDistanceM, fix.ts - firstFix.ts);
  if (!isStraight(path, MIN_TRAVEL_STRAIGHTNESS)) {
    // The latest interval may be position noise, which cancels out over the whole path.
    return netDistanceM <= getPositionErrorM(firstFix, fix) ? 0 : meanSpeedKmh;
  }
  // Cross-track error lengthens an interval, but has little effect on `advanceM`.
  const advanceM = netDistanceM - getDistanceM(firstFix, previousFix);
  const advanceSpeedKmh = getSpeedKmh(advanceM, fix.ts - previousFix.ts);
  const maxSpeedKmh = Math.max(advanceSpeedKmh, meanSpeedKmh);
  return Math.min(getDisplacementSpeedKmh(previousFix, fix), maxSpeedKmh);
}

/** True when the car covered too much distance since `previousFix` to have braked to a stop. */
function exceedsBrakingDistance(previousFix: TrackFix, fix: LocationFix): boolean {
  const displacementSpeedKmh = getDisplacementSpeedKmh(previousFix, fix);
  if (previousFix.isSpeedDerived) return displacementSpeedKmh >= MIN_MOVING_SPEED_KMH;
  const previousSpeedKmh = previousFix.speedKmh ?? 0;
  const intervalS = (fix.ts - previousFix.ts) / 1000;
  return (
    previousSpeedKmh > HARD_BRAKING_KMH_PER_S * intervalS &&
    displacementSpeedKmh > previousSpeedKmh * MAX_BRAKING_SPEED_RATIO
  );
}

/** True when the latest intervals of `path` all advance in one direction. */
function hasSustainedProgress(path: LocationFix[]): boolean {
  if (path.length <= PROGRESS_INTERVAL_COUNT) return false;
  const latestPath = path.slice(-PROGRESS_INTERVAL_COUNT - 1);
  const progressM = getDistanceM(latestPath[0], latestPath[PROGRESS_INTERVAL_COUNT]);
  return (
    progressM >= MIN_PROGRESS_M &&
    isStraight(latestPath, MIN_PROGRESS_STRAIGHTNESS) &&
    Math.min(...getIntervalLengthsM(latestPath)) >= progressM * MIN_PROGRESS_INTERVAL_FRACTION
  );
}

function isStraight(path: LocationFix[], minStraightness: number): boolean {
  const lengthM = getIntervalLengthsM(path).reduce((sumM, intervalM) => sumM + intervalM);
  return getDistanceM(path[0], path[path.length - 1]) >= lengthM * minStraightness;
}

function getIntervalLengthsM(path: LocationFix[]): number[] {
  return path.slice(1).map((fix, index) => getDistanceM(path[index], fix));
}
