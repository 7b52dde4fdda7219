import {
  MAX_ACCURACY_M,
  MAX_FIX_INTERVAL_MS,
  normalizeFixes,
  selectAcceptedFixes,
} from './fixValidation';
import { advanceTrack, EMPTY_TRACK, type Track, type TrackStep } from './track';
import type { LocationFix } from '../../types/location';
import { getBearingDeg } from '../geo';

const MIN_HEADING_SPEED_KMH = 5;
/** How far `ts` can be ahead of the clock before the two count as different time bases. */
const MAX_CLOCK_LEAD_MS = 5000;
/** Rate at which the error of a position grows with its age: an urban driving speed. */
const POSITION_ERROR_GROWTH_MPS = 10;

interface LivePosition {
  track: Track;
  /** `ts` of the latest accepted fix. */
  acceptedUntilMs: number;
  lastFix: LocationFix | null;
  headingDeg: number | null;
}

interface LivePositionUpdate {
  position: LivePosition;
  /** The batch's accepted fixes in time order, position jumps included. */
  acceptedFixes: LocationFix[];
  /**
   * Accepted fixes without position jumps. Jumped fixes of earlier batches appear here once they
   * replace the reference fix.
   */
  filteredFixes: LocationFix[];
  /** Null when the batch holds only stale, inaccurate or jumped fixes. */
  currentSpeedKmh: number | null;
}

export const INITIAL_LIVE_POSITION: LivePosition = {
  track: EMPTY_TRACK,
  acceptedUntilMs: -Infinity,
  lastFix: null,
  headingDeg: null,
};

/** Applies one raw batch from the location provider, received at `nowMs`. */
export function updateLivePosition(
  previous: LivePosition,
  rawFixes: LocationFix[],
  nowMs: number,
): LivePositionUpdate {
  // A timestamp in the future would make every later fix look out of order. It comes from a
  // faulty fix, which gets the time of receipt, or from before a backward step of the clock.
  const maxTimeMs = nowMs + MAX_CLOCK_LEAD_MS;
  const fixes = normalizeFixes(
    rawFixes.map((fix) => (fix.ts > maxTimeMs ? { ...fix, ts: nowMs } : fix)),
  );
  const latestTimeMs = Math.max(previous.acceptedUntilMs, previous.lastFix?.ts ?? -Infinity);
  const position = { ...(latestTimeMs > maxTimeMs ? INITIAL_LIVE_POSITION : previous) };

  const acceptedFixes = selectAcceptedFixes(fixes, position.acceptedUntilMs);
  const filteredFixes: LocationFix[] = [];
  let currentSpeedKmh: number | null = null;
  for (const fix of acceptedFixes) {
    const { track, steps } = advanceTrack(position.track, fix);
    position.track = track;
    position.acceptedUntilMs = fix.ts;
    for (const step of steps) {
      filteredFixes.push(removeDisprovedSpeed(step));
      position.lastFix = { ...step.fix, speedKmh: step.speedKmh };
      position.headingDeg = estimateHeadingDeg(step) ?? position.headingDeg;
      currentSpeedKmh = nowMs - step.fix.ts <= MAX_FIX_INTERVAL_MS ? step.speedKmh : null;
    }
  }
  for (const fix of fixes) {
    if (isUsefulCoarseFix(fix, position.lastFix)) position.lastFix = fix;
  }
  return { position, acceptedFixes, filteredFixes, currentSpeedKmh };
}

/** A reported speed of 0 that the displacement contradicts is a missing speed. */
function removeDisprovedSpeed({ fix, speedKmh }: TrackStep): LocationFix {
  return speedKmh === fix.speedKmh ? fix : { ...fix, speedKmh: null };
}

function estimateHeadingDeg({ fix, previousFix, speedKmh }: TrackStep): number | null {
  if (speedKmh === null || speedKmh < MIN_HEADING_SPEED_KMH) return null;
  // Android reports 0 for a heading that is unavailable.
  const isHeadingMissing = fix.headingDeg === null || fix.headingDeg === 0;
  return isHeadingMissing && previousFix ? getBearingDeg(previousFix, fix) : fix.headingDeg;
}

/** True for a fix too coarse to be accepted that is still a better position than `lastFix`. */
function isUsefulCoarseFix(fix: LocationFix, lastFix: LocationFix | null): boolean {
  if (fix.accuracyM <= MAX_ACCURACY_M) return false;
  if (lastFix === null) return true;
  const ageMs = fix.ts - lastFix.ts;
  const minAgeMs = lastFix.accuracyM <= MAX_ACCURACY_M ? MAX_FIX_INTERVAL_MS : 0;
  const lastFixErrorM = lastFix.accuracyM + (ageMs / 1000) * POSITION_ERROR_GROWTH_MPS;
  return ageMs > minAgeMs && fix.accuracyM <= lastFixErrorM;
}
