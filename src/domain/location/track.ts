import { getDisplacementSpeedKmh } from './displacement';
import { MAX_SPEED_KMH } from './fixValidation';
import { estimateSpeedKmh } from './speedEstimate';
import type { LocationFix } from '../../types/location';

/** This many consecutive jumped fixes that agree with each other replace the reference fix. */
const REPLACEMENT_FIX_COUNT = 3;
const RECENT_FIX_COUNT = 5;
/** Thins a receiver faster than 1 Hz, so that `recentFixes` spans several seconds. */
const MIN_RECENT_FIX_SPACING_MS = 800;

/** State of the filter that removes position jumps and fills in missing speeds. */
export interface Track {
  /** Oldest first. The last one is the reference fix, against which a jump is measured. */
  recentFixes: LocationFix[];
  /** Speed at the reference fix. */
  speedKmh: number | null;
  /** Consecutive fixes that agree with each other but not with the reference fix. */
  jumpedFixes: LocationFix[];
}

export interface TrackStep {
  fix: LocationFix;
  /** Null for the first fix, and for the first one after the reference fix was replaced. */
  previousFix: LocationFix | null;
  /** Null when the speed is missing and there is no `previousFix` to derive it from. */
  speedKmh: number | null;
}

interface TrackUpdate {
  track: Track;
  /** Empty for a jump. Holds every jumped fix once they replace the reference fix. */
  steps: TrackStep[];
}

export const EMPTY_TRACK: Track = { recentFixes: [], speedKmh: null, jumpedFixes: [] };

/** `fix` must be an accepted fix that is later than every fix passed before. */
export function advanceTrack(track: Track, fix: LocationFix): TrackUpdate {
  const { recentFixes, jumpedFixes } = track;
  if (recentFixes.length === 0) return appendFixes(track, [fix]);

  const speedFromReferenceKmh = getSpeedFromLastFixKmh(recentFixes, fix);
  const speedFromJumpKmh = getSpeedFromLastFixKmh(jumpedFixes, fix);
  // A wrong reference fix becomes reachable as time passes, so the lower speed decides.
  if (speedFromReferenceKmh <= Math.min(MAX_SPEED_KMH, speedFromJumpKmh)) {
    return appendFixes(track, [fix]);
  }

  const agreeingFixes = speedFromJumpKmh <= MAX_SPEED_KMH ? [...jumpedFixes, fix] : [fix];
  return agreeingFixes.length < REPLACEMENT_FIX_COUNT
    ? { track: { ...track, jumpedFixes: agreeingFixes }, steps: [] }
    : appendFixes(EMPTY_TRACK, agreeingFixes);
}

function getSpeedFromLastFixKmh(fixes: LocationFix[], fix: LocationFix): number {
  return fixes.length === 0 ? Infinity : getDisplacementSpeedKmh(fixes[fixes.length - 1], fix);
}

function appendFixes(track: Track, fixes: LocationFix[]): TrackUpdate {
  const steps: TrackStep[] = [];
  let { recentFixes, speedKmh } = track;
  for (const fix of fixes) {
    const previousFix = recentFixes.at(-1) ?? null;
    speedKmh = previousFix ? estimateSpeedKmh(recentFixes, speedKmh ?? 0, fix) : fix.speedKmh;
    steps.push({ fix, previousFix, speedKmh });
    recentFixes = appendRecentFix(recentFixes, fix);
  }
  return { track: { recentFixes, speedKmh, jumpedFixes: [] }, steps };
}

function appendRecentFix(recentFixes: LocationFix[], fix: LocationFix): LocationFix[] {
  const lastIndex = recentFixes.length - 1;
  const isLastFixRedundant =
    lastIndex > 0 &&
    recentFixes[lastIndex].ts - recentFixes[lastIndex - 1].ts < MIN_RECENT_FIX_SPACING_MS;
  const keptFixes = isLastFixRedundant ? recentFixes.slice(0, lastIndex) : recentFixes;
  return [...keptFixes, fix].slice(-RECENT_FIX_COUNT);
}
