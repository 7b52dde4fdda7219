import { selectCandidate } from './candidateSelection';
import { getPositionAtDistance, type RoutePolyline } from './routePolyline';
import { findNearbySegments } from './segmentSearch';
import type { LocationFix } from '../../types/location';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';
import { getDistanceM } from '../geo';

const OFF_ROUTE_DISTANCE_M = 50;
const MAX_SPEED_MPS = 300 / KMH_PER_MPS;
const MAX_POSITION_ERROR_M = 30;
/** Below this speed a fix's heading is noise, and so is a small change of its position. */
const MIN_TRAVEL_SPEED_KMH = 5;
const STATIONARY_DRIFT_M = 15;
const BASE_UNCERTAINTY_M = 20;
const UNCERTAINTY_GROWTH_MPS = 0.5;
const MAX_UNCERTAINTY_M = 500;
const SMOOTHING_TIME_S = 2;
/** The window narrows gradually after a gap, so a first match on the wrong leg is corrected. */
const WINDOW_DECAY_PER_FIX = 0.8;
/** Assumed when the time of the last match is unknown. Long enough to reach any point of a route. */
const UNKNOWN_GAP_S = 86_400;

export interface RouteMatch {
  /** Distance along the geometry. Never decreases, and off-route fixes do not advance it. */
  progressM: number;
  /** Distance from the fix to the part of the route that the car could have reached. */
  crossTrackDistanceM: number;
  /** Whether the fix was located on the route. */
  isMatched: boolean;
  /** `ts` of the last matched fix. */
  matchedAtMs: number | null;
  /** Low-pass filtered position. Unlike `progressM` it can decrease, so noise averages out. */
  smoothedProgressM: number;
  /** The fix's speed, or an estimate from progress when it has none. */
  speedMps: number;
  /** The driving time that the search window covered. */
  windowDurationS: number;
}

/** The match before any fix: the car is at `progressM` or anywhere beyond it. */
export function createInitialMatch(progressM: number): RouteMatch {
  return {
    progressM,
    crossTrackDistanceM: 0,
    isMatched: false,
    matchedAtMs: null,
    smoothedProgressM: progressM,
    speedMps: 0,
    windowDurationS: 0,
  };
}

export function isOffRoute({ crossTrackDistanceM }: { crossTrackDistanceM: number }): boolean {
  return crossTrackDistanceM > OFF_ROUTE_DISTANCE_M;
}

export function getTravelHeadingDeg(fix: LocationFix): number | null {
  return isStationary(fix) ? null : fix.headingDeg;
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
    startM: previous.progressM - MAX_POSITION_ERROR_M,
    endM: previous.progressM + MAX_POSITION_ERROR_M + MAX_SPEED_MPS * windowDurationS,
  };
  const { candidates, nearestDistanceM } = findNearbySegments(routePolyline, searchWindow, fix);
  const expectedM = predictProgressM(previous, fix, elapsedS);
  const candidate = selectCandidate(candidates, {
    minimumM: previous.progressM,
    expectedM,
    uncertaintyM: Math.min(
      BASE_UNCERTAINTY_M + UNCERTAINTY_GROWTH_MPS * elapsedS,
      MAX_UNCERTAINTY_M,
    ),
    headingDeg: getTravelHeadingDeg(fix),
  });
  if (isOffRoute(candidate)) {
    return {
      ...previous,
      crossTrackDistanceM: nearestDistanceM,
      isMatched: false,
      smoothedProgressM: expectedM,
      windowDurationS,
    };
  }

  const minimumAdvanceM = previous.isMatched && isStationary(fix) ? STATIONARY_DRIFT_M : 0;
  const hasAdvanced = candidate.alongTrackM > previous.progressM + minimumAdvanceM;
  const gain = previous.isMatched ? 1 - Math.exp(-elapsedS / SMOOTHING_TIME_S) : 1;
  const smoothedProgressM = expectedM + gain * (candidate.alongTrackM - expectedM);
  return {
    progressM: hasAdvanced ? candidate.alongTrackM : previous.progressM,
    crossTrackDistanceM: nearestDistanceM,
    isMatched: true,
    matchedAtMs: fix.ts,
    smoothedProgressM,
    speedMps: estimateSpeedMps(previous, fix, gain * (smoothedProgressM - expectedM), elapsedS),
    windowDurationS,
  };
}

function isStationary(fix: LocationFix): boolean {
  return fix.speedKmh !== null && fix.speedKmh < MIN_TRAVEL_SPEED_KMH;
}

function getTimeSinceMatchS(
  routePolyline: RoutePolyline,
  previous: RouteMatch,
  fix: LocationFix,
): number {
  if (previous.matchedAtMs !== null) return Math.max(0, fix.ts - previous.matchedAtMs) / 1000;
  // A car at the initial position has not left it, even if the route returns there later.
  const initialPosition = getPositionAtDistance(routePolyline, previous.progressM);
  return getDistanceM(initialPosition, fix) <= MAX_POSITION_ERROR_M ? 0 : UNKNOWN_GAP_S;
}

/** Dead reckoning. Distance driven away from the route does not count. */
function predictProgressM(previous: RouteMatch, fix: LocationFix, elapsedS: number): number {
  if (!previous.isMatched) return previous.smoothedProgressM;
  const speedMps = fix.speedKmh === null ? previous.speedMps : fix.speedKmh / KMH_PER_MPS;
  return previous.smoothedProgressM + ((previous.speedMps + speedMps) / 2) * elapsedS;
}

/** Without a reported speed, this is the velocity update of an alpha-beta filter. */
function estimateSpeedMps(
  previous: RouteMatch,
  fix: LocationFix,
  correctionM: number,
  elapsedS: number,
): number {
  if (fix.speedKmh !== null) return fix.speedKmh / KMH_PER_MPS;
  if (!previous.isMatched || elapsedS === 0) return previous.speedMps;
  return clamp(previous.speedMps + correctionM / elapsedS, 0, MAX_SPEED_MPS);
}
