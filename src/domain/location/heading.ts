import type { LocationFix, TrackFix } from '../../types/location';
import { getBearingDeg } from '../geo';

const MIN_HEADING_SPEED_KMH = 5;

/** Returns the direction of travel at `fix`, or null below `MIN_HEADING_SPEED_KMH`. */
export function estimateHeadingDeg(previousFix: LocationFix | null, fix: TrackFix): number | null {
  if ((fix.speedKmh ?? 0) < MIN_HEADING_SPEED_KMH) return null;
  // Android reports 0 for a heading that is unavailable.
  const isHeadingMissing = fix.headingDeg === null || fix.headingDeg === 0;
  return isHeadingMissing && previousFix && !fix.isSegmentStart
    ? getBearingDeg(previousFix, fix)
    : fix.headingDeg;
}
