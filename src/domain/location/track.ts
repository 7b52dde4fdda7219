import { isAccurateFix, MAX_FIX_INTERVAL_MS, MAX_SPEED_KMH, normalizeFixes } from './fixValidation';
import { getDisplacementSpeedKmh, getPositionErrorM, getTravelDistanceM } from './motion';
import { deriveSpeedKmh } from './speedEstimate';
import type { LocationFix, TrackFix } from '../../types/location';
import { getDistanceM } from '../geo';

/** This many consecutive pending fixes are confirmed wherever they lie. */
const MAX_PENDING_FIX_COUNT = 3;
const RECENT_FIX_COUNT = 5;
/** Thins a receiver faster than 1 Hz, so that `recentFixes` spans several seconds. */
const MIN_RECENT_FIX_SPACING_MS = 800;

/**
 * State of the filter that removes outliers and fills in missing speeds. A fix where
 * the car is expected passes at once. Any other is pending until later fixes confirm or drop it.
 */
interface Track {
  /** Confirmed fixes, oldest first. The last one is the reference fix. */
  recentFixes: TrackFix[];
  /** Consecutive unconfirmed fixes, each reachable from the one before. */
  pendingFixes: LocationFix[];
}

interface TrackUpdate {
  track: Track;
  confirmedFixes: TrackFix[];
}

export const EMPTY_TRACK: Track = { recentFixes: [], pendingFixes: [] };

/** `fix` must be normalized, accurate, and later than every fix passed before. */
export function advanceTrack(track: Track, fix: LocationFix): TrackUpdate {
  const { recentFixes } = track;
  const referenceFix = recentFixes.at(-1);
  if (referenceFix === undefined) return confirmFixes([], [fix]);

  const lastPendingFix = track.pendingFixes.at(-1);
  const followsPendingFix = lastPendingFix !== undefined && isExpected(lastPendingFix, fix, track);
  if (!followsPendingFix && continuesTrack(track, fix)) return confirmFixes(recentFixes, [fix]);

  const pendingFixes = appendPendingFix(track, fix, followsPendingFix);
  const isJump = !isReachable(referenceFix, pendingFixes[0]);
  if (pendingFixes.length === MAX_PENDING_FIX_COUNT || (followsPendingFix && !isJump)) {
    return confirmFixes(isJump ? [] : recentFixes, pendingFixes);
  }
  return { track: { recentFixes, pendingFixes }, confirmedFixes: [] };
}

/** Runs the filter over raw fixes whose timestamps all come from one clock. */
export function filterFixes(rawFixes: LocationFix[]): TrackFix[] {
  let track = EMPTY_TRACK;
  return normalizeFixes(rawFixes)
    .filter(isAccurateFix)
    .filter((fix, index, fixes) => index === 0 || fix.ts > fixes[index - 1].ts)
    .flatMap((fix) => {
      const update = advanceTrack(track, fix);
      track = update.track;
      return update.confirmedFixes;
    });
}

export function isReachable(from: LocationFix, to: LocationFix): boolean {
  return getDisplacementSpeedKmh(from, to) <= MAX_SPEED_KMH;
}

/** True when the highest known speed and the position error explain the distance between fixes. */
function isExpected(from: LocationFix, to: LocationFix, { recentFixes }: Track): boolean {
  const intervalMs = to.ts - from.ts;
  const trackSpeedKmh = recentFixes[recentFixes.length - 1].speedKmh;
  const speedKmh = Math.max(from.speedKmh ?? 0, to.speedKmh ?? 0, trackSpeedKmh ?? 0);
  const maxDistanceM = Math.min(
    getTravelDistanceM(speedKmh, intervalMs) + getPositionErrorM(from, to),
    getTravelDistanceM(MAX_SPEED_KMH, intervalMs),
  );
  return getDistanceM(from, to) <= maxDistanceM;
}

/** True when `fix` needs no confirmation: it is where the car stood, or the expected distance on. */
function continuesTrack(track: Track, fix: LocationFix): boolean {
  const { recentFixes } = track;
  const referenceFix = recentFixes[recentFixes.length - 1];
  const errorM = getPositionErrorM(referenceFix, fix);
  if (fix.ts - referenceFix.ts > MAX_FIX_INTERVAL_MS)
    return getDistanceM(referenceFix, fix) <= errorM;
  const earlierFix = recentFixes.at(-2) ?? referenceFix;
  const reversalM = getDistanceM(earlierFix, referenceFix) - getDistanceM(earlierFix, fix);
  return isExpected(referenceFix, fix, track) && reversalM <= errorM;
}

function appendPendingFix(
  track: Track,
  fix: LocationFix,
  followsPendingFix: boolean,
): LocationFix[] {
  const { pendingFixes } = track;
  const lastPendingFix = pendingFixes.at(-1);
  if (lastPendingFix === undefined || !isReachable(lastPendingFix, fix)) return [fix];
  const isFirstFixOutlier =
    followsPendingFix &&
    pendingFixes.length > 1 &&
    !isExpected(pendingFixes[0], lastPendingFix, track);
  return isFirstFixOutlier ? [lastPendingFix, fix] : [...pendingFixes, fix];
}

function confirmFixes(earlierFixes: TrackFix[], fixes: LocationFix[]): TrackUpdate {
  let recentFixes = earlierFixes;
  const confirmedFixes = fixes.map((fix) => {
    const trackFix = createTrackFix(recentFixes, fix);
    recentFixes = appendRecentFix(recentFixes, trackFix);
    return trackFix;
  });
  return { track: { recentFixes, pendingFixes: [] }, confirmedFixes };
}

function createTrackFix(recentFixes: TrackFix[], fix: LocationFix): TrackFix {
  const previousFix = recentFixes.at(-1);
  const derivedSpeedKmh = previousFix ? deriveSpeedKmh(recentFixes, fix) : null;
  return {
    ts: fix.ts,
    lat: fix.lat,
    lon: fix.lon,
    speedKmh: derivedSpeedKmh ?? fix.speedKmh,
    accuracyM: fix.accuracyM,
    headingDeg: fix.headingDeg,
    isSpeedDerived: derivedSpeedKmh !== null,
    isSegmentStart: previousFix === undefined,
  };
}

function appendRecentFix(recentFixes: TrackFix[], fix: TrackFix): TrackFix[] {
  const lastIndex = recentFixes.length - 1;
  const isLastFixRedundant =
    lastIndex > 0 &&
    recentFixes[lastIndex].ts - recentFixes[lastIndex - 1].ts < MIN_RECENT_FIX_SPACING_MS;
  const keptFixes = isLastFixRedundant ? recentFixes.slice(0, lastIndex) : recentFixes;
  return [...keptFixes, fix].slice(-RECENT_FIX_COUNT);
}
