// Route matching, in four steps for each fix:
//
// 1. Window. Only the part of the route that the car could have reached is searched: from 30 m
//    behind the last match to as far as 300 km/h allows. After a gap it narrows again gradually,
//    so that a match on the wrong leg can be corrected.
// 2. Candidates (`segmentSearch`). The segments of the window that are near the fix.
// 3. Selection (`candidateSelection`). Where the route overlaps itself, it is the candidate that
//    best fits the position, the heading and the distance that `motionFilter` expects.
// 4. Progress. It never decreases, so it advances only when that is safe: not off the route, not
//    on the noise of a stationary car, and not fully while an earlier leg is plausible too.
import { findEarliestPlausibleM, selectCandidate } from './candidateSelection';
import { getTravelHeadingDeg, isStationary } from './heading';
import {
  correctMotion,
  createMotionEstimate,
  type MotionEstimate,
  predictMotion,
} from './motionFilter';
import { getPositionAtDistance, type RoutePolyline } from './routePolyline';
import { findNearbySegments } from './segmentSearch';
import type { LocationFix } from '../../types/location';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';
import { getDistanceM } from '../geo';
import { MAX_ACCURACY_M, MAX_FIX_INTERVAL_MS, MAX_SPEED_KMH } from '../location/fixValidation';

const OFF_ROUTE_DISTANCE_M = 50;
const MAX_SPEED_MPS = MAX_SPEED_KMH / KMH_PER_MPS;
/** How far noise moves a fix, and therefore how far `progressM` can be ahead of the car. */
const POSITION_NOISE_M = 15;
const MIN_STATIONARY_ADVANCE_M = 12;
const WINDOW_DECAY_PER_FIX = 0.8;
/** Assumed when the time of the last match is unknown. Long enough to reach any point of a route. */
const UNKNOWN_GAP_S = 86_400;

export interface RouteMatch {
  /** Distance along the geometry. Never decreases, and off-route fixes do not advance it. */
  progressM: number;
  /** Distance from the fix to the part of the route that the car could have reached. */
  crossTrackDistanceM: number;
  /** The direction of that part. */
  bearingDeg: number;
  /** Whether the fix was located on the route. */
  isMatched: boolean;
  /** `ts` of the last matched fix. */
  matchedAtMs: number | null;
  motion: MotionEstimate;
  /** The driving time that the search window covered. */
  windowDurationS: number;
}

/** The match before any fix: the car is at `progressM` or anywhere beyond it. */
export function createInitialMatch(progressM: number): RouteMatch {
  return {
    progressM,
    crossTrackDistanceM: 0,
    bearingDeg: 0,
    isMatched: false,
    matchedAtMs: null,
    motion: createMotionEstimate(progressM),
    windowDurationS: 0,
  };
}

export function isOffRoute({ crossTrackDistanceM }: { crossTrackDistanceM: number }): boolean {
  return crossTrackDistanceM > OFF_ROUTE_DISTANCE_M;
}

/** Locates `fix` on the part of the route that the car could have reached since `previousMatch`. */
export function matchFixToRoute(
  routePolyline: RoutePolyline,
  previousMatch: RouteMatch | null,
  fix: LocationFix,
): RouteMatch {
  const previous = previousMatch ?? createInitialMatch(0);
  const elapsedS = getTimeSinceMatchS(routePolyline, previous, fix);
  const windowDurationS = Math.max(elapsedS, previous.windowDurationS * WINDOW_DECAY_PER_FIX);
  const searchWindow = {
    startM: previous.progressM - MAX_ACCURACY_M,
    endM: previous.progressM + MAX_ACCURACY_M + MAX_SPEED_MPS * windowDurationS,
  };
  const searchResult = findNearbySegments(routePolyline, searchWindow, fix);
  const crossTrackDistanceM = searchResult.nearestDistanceM;

  // Distance driven away from the route does not move the expected position.
  const expected = previous.isMatched ? predictMotion(previous.motion, elapsedS) : previous.motion;
  const prediction = {
    minimumM: previous.progressM - POSITION_NOISE_M,
    expectedM: expected.alongTrackM,
    isAfterGap: windowDurationS * 1000 > MAX_FIX_INTERVAL_MS,
    headingDeg: getTravelHeadingDeg(fix),
  };
  const candidate = selectCandidate(searchResult, prediction);
  if (isOffRoute(candidate)) {
    return {
      ...previous,
      crossTrackDistanceM,
      bearingDeg: candidate.bearingDeg,
      isMatched: false,
      motion: expected,
      windowDurationS,
    };
  }

  const { alongTrackM } = candidate;
  const motion = previous.isMatched
    ? correctMotion(expected, alongTrackM, elapsedS)
    : createMotionEstimate(alongTrackM);
  // Without a reported speed, the prediction overshoots a car that brakes for a turn.
  const mayOvershoot = previous.isMatched && fix.speedKmh === null;
  const marginM = mayOvershoot
    ? getAmbiguityMarginM(alongTrackM, findEarliestPlausibleM(searchResult, prediction, candidate))
    : 0;
  const progressM = alongTrackM - marginM;
  return {
    progressM: hasAdvanced(previous, fix, progressM, motion) ? progressM : previous.progressM,
    crossTrackDistanceM,
    bearingDeg: candidate.bearingDeg,
    isMatched: true,
    matchedAtMs: fix.ts,
    motion: fix.speedKmh === null ? motion : { ...motion, speedMps: fix.speedKmh / KMH_PER_MPS },
    windowDurationS,
  };
}

/** `progressM` cannot decrease, so it stays behind a match that may belong to an earlier leg. */
function getAmbiguityMarginM(alongTrackM: number, earliestPlausibleM: number): number {
  return clamp(alongTrackM - earliestPlausibleM - POSITION_NOISE_M, 0, POSITION_NOISE_M);
}

/** A stationary car advances only when its filtered position has, or one fix is far ahead. */
function hasAdvanced(
  previous: RouteMatch,
  fix: LocationFix,
  alongTrackM: number,
  motion: MotionEstimate,
): boolean {
  const advanceM = alongTrackM - previous.progressM;
  if (advanceM <= 0) return false;
  if (!isStationary(fix)) return true;
  const filteredAdvanceM = previous.isMatched ? motion.alongTrackM - previous.progressM : 0;
  return filteredAdvanceM > MIN_STATIONARY_ADVANCE_M || advanceM > MAX_ACCURACY_M;
}

function getTimeSinceMatchS(
  routePolyline: RoutePolyline,
  previous: RouteMatch,
  fix: LocationFix,
): number {
  if (previous.matchedAtMs !== null) return Math.max(0, fix.ts - previous.matchedAtMs) / 1000;
  // A car at the initial position has not left it, even if the route returns there later.
  const initialPosition = getPositionAtDistance(routePolyline, previous.progressM);
  return getDistanceM(initialPosition, fix) <= MAX_ACCURACY_M ? 0 : UNKNOWN_GAP_S;
}
