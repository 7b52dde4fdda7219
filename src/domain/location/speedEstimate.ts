import { getDisplacementSpeedKmh, isWithinDriftRadius, MIN_MOVING_SPEED_KMH } from './displacement';
import type { LocationFix } from '../../types/location';
import { getDistanceM } from '../geo';

/** About 0.3 g. */
const HARD_BRAKING_KMH_PER_S = 10;
/** Mean over initial speed of an interval: 0.5 when braking to a stop, 1 at a constant speed. */
const MAX_BRAKING_SPEED_RATIO = 0.75;
/** Net displacement over path length. A right-angle turn gives 0.71, position noise far less. */
const MIN_PATH_STRAIGHTNESS = 0.7;

/**
 * Returns the receiver's speed for `fix`, or derives a missing one from displacement.
 * `recentFixes` precede `fix`, oldest first, and hold at least one fix. `previousSpeedKmh` is the
 * estimate for the last of them.
 */
export function estimateSpeedKmh(
  recentFixes: LocationFix[],
  previousSpeedKmh: number,
  fix: LocationFix,
): number {
  // Android reports 0 for a speed that is unavailable.
  if (
    fix.speedKmh === null ||
    (fix.speedKmh === 0 && isStandstillDisproved(recentFixes, previousSpeedKmh, fix))
  ) {
    return deriveSpeedKmh(recentFixes, fix);
  }
  return fix.speedKmh;
}

function deriveSpeedKmh(recentFixes: LocationFix[], fix: LocationFix): number {
  if (isStraightPath([...recentFixes, fix])) {
    return getDisplacementSpeedKmh(recentFixes[recentFixes.length - 1], fix);
  }
  // The latest interval may be position noise, which cancels out over the whole window.
  const [oldestFix] = recentFixes;
  return isWithinDriftRadius(oldestFix, fix) ? 0 : getDisplacementSpeedKmh(oldestFix, fix);
}

function isStraightPath(path: LocationFix[]): boolean {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += getDistanceM(path[index - 1], path[index]);
  }
  return getDistanceM(path[0], path[path.length - 1]) >= lengthM * MIN_PATH_STRAIGHTNESS;
}

function isStandstillDisproved(
  recentFixes: LocationFix[],
  previousSpeedKmh: number,
  fix: LocationFix,
): boolean {
  const previousFix = recentFixes[recentFixes.length - 1];
  const displacementSpeedKmh = getDisplacementSpeedKmh(previousFix, fix);
  if (displacementSpeedKmh < MIN_MOVING_SPEED_KMH) return false;

  if (previousFix.speedKmh) {
    const intervalS = (fix.ts - previousFix.ts) / 1000;
    const needsHardBraking = previousFix.speedKmh > HARD_BRAKING_KMH_PER_S * intervalS;
    return (
      needsHardBraking && displacementSpeedKmh > previousFix.speedKmh * MAX_BRAKING_SPEED_RATIO
    );
  }

  if (previousSpeedKmh >= MIN_MOVING_SPEED_KMH) return true;

  // One displaced fix is a position correction; travel spans consecutive intervals.
  const wasStationary =
    recentFixes.length > 1 &&
    getDisplacementSpeedKmh(recentFixes[recentFixes.length - 2], previousFix) <
      MIN_MOVING_SPEED_KMH;
  const baselineFix = recentFixes.filter(({ speedKmh }) => speedKmh).pop() ?? recentFixes[0];
  return !wasStationary && !isWithinDriftRadius(baselineFix, fix);
}
