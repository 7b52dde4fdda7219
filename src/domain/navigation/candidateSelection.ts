import type { SegmentProjection, SegmentSearchResult } from './segmentSearch';
import { RADIANS_PER_DEGREE } from '../geo';

const POSITION_SCALE_M = 10;
const ALONG_TRACK_SCALE_M = 25;
const ALONG_TRACK_WEIGHT = 1.5;
/** After a gap in fixes, the car's speed may have changed, so `expectedM` has less weight. */
const ALONG_TRACK_WEIGHT_AFTER_GAP = 0.6;
const HEADING_WEIGHT = 3.5;
/** A candidate stays plausible up to this much above the lowest cost. An opposite heading is not. */
const MAX_PLAUSIBLE_EXTRA_COST = 5;

/** The predicted position, from every input except the coordinates of the current fix. */
interface MotionPrediction {
  /** The car is known to have passed this point. */
  minimumM: number;
  expectedM: number;
  isAfterGap: boolean;
  headingDeg: number | null;
}

/** Selects the candidate that best fits the fix, its heading and the expected distance. */
export function selectCandidate(
  { candidates, nearestDistanceM }: SegmentSearchResult,
  prediction: MotionPrediction,
): SegmentProjection {
  let best = candidates[0];
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const cost = computeCost(candidate, nearestDistanceM, prediction);
    if (cost >= lowestCost) continue;
    best = candidate;
    lowestCost = cost;
  }
  return best;
}

/** The earliest position on any leg of the route that fits nearly as well as `best`. */
export function findEarliestPlausibleM(
  { candidates, nearestDistanceM }: SegmentSearchResult,
  prediction: MotionPrediction,
  best: SegmentProjection,
): number {
  const maxCost = computeCost(best, nearestDistanceM, prediction) + MAX_PLAUSIBLE_EXTRA_COST;
  const positionsM = candidates
    .filter((candidate) => computeCost(candidate, nearestDistanceM, prediction) <= maxCost)
    // A fix beyond the end of a segment is on the same leg, not at that end.
    .map(({ alongTrackM, unclampedAlongTrackM }) => Math.max(alongTrackM, unclampedAlongTrackM));
  return Math.min(best.alongTrackM, ...positionsM);
}

/** A negative log-likelihood. The position term is quadratic, so it dominates for a large error. */
function computeCost(
  { alongTrackM, bearingDeg, crossTrackDistanceM }: SegmentProjection,
  nearestDistanceM: number,
  { expectedM, headingDeg, isAfterGap, minimumM }: MotionPrediction,
): number {
  const positionErrorM = Math.hypot(
    crossTrackDistanceM - nearestDistanceM,
    Math.max(0, minimumM - alongTrackM),
  );
  const alongTrackWeight = isAfterGap ? ALONG_TRACK_WEIGHT_AFTER_GAP : ALONG_TRACK_WEIGHT;
  const alongTrackError = (alongTrackM - expectedM) / ALONG_TRACK_SCALE_M;
  const headingErrorDeg = headingDeg === null ? 0 : bearingDeg - headingDeg;
  return (
    (positionErrorM / POSITION_SCALE_M) ** 2 / 2 +
    alongTrackWeight * Math.log1p(alongTrackError ** 2) +
    HEADING_WEIGHT * (1 - Math.cos(headingErrorDeg * RADIANS_PER_DEGREE))
  );
}
