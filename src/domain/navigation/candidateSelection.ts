import type { SegmentProjection } from './segmentSearch';
import { RADIANS_PER_DEGREE } from '../geo';

const POSITION_ERROR_M = 10;
const ALONG_TRACK_WEIGHT = 3;
const HEADING_WEIGHT = 3;

/** Where the car should be, judging by everything but the position of the current fix. */
export interface MotionPrediction {
  /** Progress so far. A car does not drive a route backwards. */
  minimumM: number;
  expectedM: number;
  /** Scale of the error in `expectedM`. */
  uncertaintyM: number;
  headingDeg: number | null;
}

/** Picks the most likely candidate where a route passes the same spot more than once. */
export function selectCandidate(
  candidates: SegmentProjection[],
  prediction: MotionPrediction,
): SegmentProjection {
  let bestCandidate = candidates[0];
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const cost = computeCost(candidate, prediction);
    if (cost < lowestCost) {
      bestCandidate = candidate;
      lowestCost = cost;
    }
  }
  return bestCandidate;
}

/**
 * Negative log-likelihood. Position error is Gaussian, while the along-track term is heavy-tailed
 * and the heading term is bounded, so a wrong speed or heading cannot outweigh a clear position.
 */
function computeCost(candidate: SegmentProjection, prediction: MotionPrediction): number {
  const { minimumM, expectedM, uncertaintyM, headingDeg } = prediction;
  const backwardM = Math.max(0, minimumM - candidate.unclampedAlongTrackM);
  const positionCost =
    (candidate.crossTrackDistanceM ** 2 + backwardM ** 2) / (2 * POSITION_ERROR_M ** 2);
  const alongTrackErrorM = Math.abs(candidate.unclampedAlongTrackM - expectedM);
  const alongTrackCost = Math.log1p(alongTrackErrorM / uncertaintyM);
  const headingCost =
    headingDeg === null
      ? 0
      : 1 - Math.cos((candidate.bearingDeg - headingDeg) * RADIANS_PER_DEGREE);
  return positionCost + ALONG_TRACK_WEIGHT * alongTrackCost + HEADING_WEIGHT * headingCost;
}
