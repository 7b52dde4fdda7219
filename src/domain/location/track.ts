import { isAccurateFix, MAX_FIX_INTERVAL_MS, MAX_SPEED_KMH, normalizeFixes } from './fixValidation';
import {
  getDisplacementSpeedKmh,
  getPositionErrorM,
  getSpeedKmh,
  getTravelDistanceM,
} from './motion';
import { deriveSpeedKmh } from './speedEstimate';
import type { LocationFix, TrackFix } from '../../types/location';
import { getDistanceM, RADIANS_PER_DEGREE } from '../geo';

/** This many consecutive pending fixes are confirmed at any position. */
const MAX_PENDING_FIX_COUNT = 3;
const RECENT_FIX_COUNT = 5;
/** Downsamples a receiver faster than 1 Hz, so that `recentFixes` spans several seconds. */
const MIN_RECENT_FIX_SPACING_MS = 800;

/**
 * State of the filter that removes outliers and fills in missing speeds. A fix at the predicted
 * position is confirmed immediately. Any other is pending until later fixes confirm or drop it.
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

/** `fixes` must be normalized, accurate, and each later than every fix before it. */
export function advanceTrack(initialTrack: Track, fixes: LocationFix[]): TrackUpdate {
  // The helpers below mutate this copy.
  const track = { ...initialTrack, recentFixes: initialTrack.recentFixes.slice() };
  const confirmedFixes: TrackFix[] = [];
  for (const fix of fixes) {
    for (const confirmedFix of selectConfirmedFixes(track, fix)) {
      const trackFix = createTrackFix(track.recentFixes, confirmedFix);
      appendRecentFix(track.recentFixes, trackFix);
      confirmedFixes.push(trackFix);
    }
  }
  return { track, confirmedFixes };
}

/** Returns the fixes that `fix` confirms, itself included, and leaves the others pending. */
function selectConfirmedFixes(track: Track, fix: LocationFix): LocationFix[] {
  const referenceFix = track.recentFixes.at(-1);
  const lastPendingFix = track.pendingFixes.at(-1);
  const followsPendingFix = lastPendingFix !== undefined && isExpected(lastPendingFix, fix, track);
  if (referenceFix === undefined || (!followsPendingFix && continuesTrack(track, fix))) {
    track.pendingFixes = [];
    return [fix];
  }

  const fixes = appendPendingFix(track, fix, followsPendingFix);
  const isJump = !isReachable(referenceFix, fixes[0]);
  const isConfirmed = fixes.length === MAX_PENDING_FIX_COUNT || (followsPendingFix && !isJump);
  track.pendingFixes = isConfirmed ? [] : fixes;
  if (isConfirmed && isJump) track.recentFixes = [];
  return isConfirmed ? fixes : [];
}

/** Runs the filter over raw fixes whose timestamps all come from one clock. */
export function filterFixes(rawFixes: LocationFix[]): TrackFix[] {
  const orderedFixes = normalizeFixes(rawFixes)
    .filter(isAccurateFix)
    .filter((fix, index, fixes) => index === 0 || fix.ts > fixes[index - 1].ts);
  return advanceTrack(EMPTY_TRACK, orderedFixes).confirmedFixes;
}

export function isReachable(from: LocationFix, to: LocationFix): boolean {
  return getDisplacementSpeedKmh(from, to) <= MAX_SPEED_KMH;
}

/**
 * True when `distanceM` is at most the travel at the highest known speed plus the position error.
 */
function isExpected(
  from: LocationFix,
  to: LocationFix,
  { recentFixes }: Track,
  distanceM = getDistanceM(from, to),
): boolean {
  const intervalMs = to.ts - from.ts;
  const trackSpeedKmh = recentFixes[recentFixes.length - 1].speedKmh;
  const speedKmh = Math.max(from.speedKmh ?? 0, to.speedKmh ?? 0, trackSpeedKmh ?? 0);
  return (
    distanceM <= getTravelDistanceM(speedKmh, intervalMs) + getPositionErrorM(from, to) &&
    getSpeedKmh(distanceM, intervalMs) <= MAX_SPEED_KMH
  );
}

/**
 * True when `fix` needs no confirmation: it is within the position error or the expected travel
 * distance of the reference fix.
 */
function continuesTrack(track: Track, fix: LocationFix): boolean {
  const { recentFixes } = track;
  const referenceFix = recentFixes[recentFixes.length - 1];
  const distanceM = getDistanceM(referenceFix, fix);
  if (!isExpected(referenceFix, fix, track, distanceM)) return false;
  if (distanceM <= getPositionErrorM(referenceFix, fix)) return true;
  const isGap = fix.ts - referenceFix.ts > MAX_FIX_INTERVAL_MS;
  return !isGap && !isReversal(recentFixes.at(-2) ?? referenceFix, referenceFix, fix);
}

/** True when the path through three nearby fixes turns by more than 90°. */
function isReversal(first: LocationFix, second: LocationFix, third: LocationFix): boolean {
  const lonScale = Math.cos(second.lat * RADIANS_PER_DEGREE);
  const northProduct = (second.lat - first.lat) * (third.lat - second.lat);
  const eastProduct = (second.lon - first.lon) * (third.lon - second.lon) * lonScale ** 2;
  return northProduct + eastProduct < 0;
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

function appendRecentFix(recentFixes: TrackFix[], fix: TrackFix): void {
  const lastIndex = recentFixes.length - 1;
  const isLastFixRedundant =
    lastIndex > 0 &&
    recentFixes[lastIndex].ts - recentFixes[lastIndex - 1].ts < MIN_RECENT_FIX_SPACING_MS;
  if (isLastFixRedundant) recentFixes.pop();
  if (recentFixes.length === RECENT_FIX_COUNT) recentFixes.shift();
  recentFixes.push(fix);
}
