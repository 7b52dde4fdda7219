import { POSITION_VARIANCE } from './motionFilter';
import type { SegmentProjection, SegmentSearchResult } from './segmentSearch';
import { clamp } from '../../utils/math';
import { RADIANS_PER_DEGREE } from '../geo';

const OUTLIER_SCALE_M = 4;
const ALONG_TRACK_SCALE_M = 25;
const MAX_ALONG_TRACK_WEIGHT = 3;
const MIN_ALONG_TRACK_WEIGHT = 0.6;
/** Dead reckoning over a longer time counts for less. */
const RELIABLE_PREDICTION_S = 5;
/** Allows for an earlier match having been wrong by any distance. */
const MAX_ALONG_TRACK_COST = 12;
const HEADING_WEIGHT = 3.5;
/** A candidate stays plausible up to this much above the lowest cost. An opposite heading is not. */
const MAX_PLAUSIBLE_EXTRA_COST = 5;

/** Where the car should be, judging by everything but the position of the current fix. */
interface MotionPrediction {
  /** The car is known to have passed this point. */
  minimumM: number;
  expectedM: number;
  /** The time over which `expectedM` is extrapolated. */
  elapsedS: number;
  headingDeg: number | null;
  /** The position cost rises steeply beyond this distance. */
  errorRadiusM: number;
}

interface CandidateSelection {
  candidate: SegmentProjection;
  /** The earliest position on any leg of the route where the car could plausibly be. */
  earliestPlausibleM: number;
}

/** Picks the most likely candidate, which matters where a route passes a spot more than once. */
export function selectCandidate(
  { candidates, nearestDistanceM }: SegmentSearchResult,
  prediction: MotionPrediction,
): CandidateSelection {
  const costs = candidates.map((candidate) => computeCost(candidate, nearestDistanceM, prediction));
  const lowestCost = costs.reduce((lowest, cost) => Math.min(lowest, cost));
  const candidate = candidates[costs.indexOf(lowestCost)];
  let earliestPlausibleM = candidate.alongTrackM;
  candidates.forEach(({ alongTrackM, unclampedAlongTrackM }, index) => {
    if (costs[index] > lowestCost + MAX_PLAUSIBLE_EXTRA_COST) return;
    // A fix beyond the end of a segment is on the same leg, not at that end.
    earliestPlausibleM = Math.min(earliestPlausibleM, Math.max(alongTrackM, unclampedAlongTrackM));
  });
  return { candidate, earliestPlausibleM };
}

/**
 * Negative log-likelihood. Only the position term is unbounded, so a wrong speed or heading cannot
 * outweigh a clear position.
 */
function computeCost(
  candidate: SegmentProjection,
  nearestDistanceM: number,
  { minimumM, expectedM, elapsedS, headingDeg, errorRadiusM }: MotionPrediction,
): number {
  const excessDistanceM = candidate.crossTrackDistanceM - nearestDistanceM;
  const backwardM = Math.max(0, minimumM - candidate.alongTrackM);
  const positionCost =
    (excessDistanceM ** 2 + backwardM ** 2) / (2 * POSITION_VARIANCE) +
    (Math.max(0, excessDistanceM - errorRadiusM) / OUTLIER_SCALE_M) ** 2;

  const alongTrackError = (candidate.unclampedAlongTrackM - expectedM) / ALONG_TRACK_SCALE_M;
  const alongTrackCost = getAlongTrackWeight(elapsedS) * Math.log1p(alongTrackError ** 2);

  const headingErrorDeg = headingDeg === null ? 0 : candidate.bearingDeg - headingDeg;
  const headingCost = HEADING_WEIGHT * (1 - Math.cos(headingErrorDeg * RADIANS_PER_DEGREE));
  return positionCost + Math.min(alongTrackCost, MAX_ALONG_TRACK_COST) + headingCost;
}

function getAlongTrackWeight(elapsedS: number): number {
  const weight = (MAX_ALONG_TRACK_WEIGHT * RELIABLE_PREDICTION_S) / elapsedS;
  return clamp(weight, MIN_ALONG_TRACK_WEIGHT, MAX_ALONG_TRACK_WEIGHT);
}
