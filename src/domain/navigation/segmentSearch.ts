import type { Coordinate } from '@pacenote/contract';

import { findSegmentIndex, type RoutePolyline } from './routePolyline';
import { clamp } from '../../utils/math';
import {
  getDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  toCoordinate,
  wrapDegrees,
} from '../geo';

/** A segment is a candidate when it is at most this much farther away than the nearest one. */
const CANDIDATE_MARGIN_M = 25;

/** A range of distances along the route. */
interface SearchWindow {
  startM: number;
  endM: number;
}

/** The point of one segment, inside the search window, that is nearest to a coordinate. */
export interface SegmentProjection {
  alongTrackM: number;
  /** `alongTrackM` on the segment's infinite line, so equal for all segments of a straight road. */
  unclampedAlongTrackM: number;
  crossTrackDistanceM: number;
  bearingDeg: number;
}

export interface SegmentSearchResult {
  /** Never empty. */
  candidates: SegmentProjection[];
  nearestDistanceM: number;
}

/**
 * Branch-and-bound search, logarithmic in the size of `searchWindow`. It needs no spatial index: by
 * the triangle inequality, a part of the route with length L whose ends are A and B away from
 * `coordinate` comes no nearer than (A + B - L) / 2.
 */
export function findNearbySegments(
  routePolyline: RoutePolyline,
  searchWindow: SearchWindow,
  coordinate: Coordinate,
): SegmentSearchResult {
  const { points, pointDistancesM } = routePolyline;
  const candidates: SegmentProjection[] = [];
  let nearestDistanceM = Infinity;

  function getDistanceToPointM(pointIndex: number): number {
    return getDistanceM(coordinate, toCoordinate(points[pointIndex]));
  }

  function searchRange(
    startIndex: number,
    endIndex: number,
    toStartM: number,
    toEndM: number,
  ): void {
    const rangeLengthM = pointDistancesM[endIndex] - pointDistancesM[startIndex];
    if ((toStartM + toEndM - rangeLengthM) / 2 > nearestDistanceM + CANDIDATE_MARGIN_M) return;

    if (endIndex === startIndex + 1) {
      const projection = projectOntoSegment(routePolyline, startIndex, searchWindow, coordinate);
      nearestDistanceM = Math.min(nearestDistanceM, projection.crossTrackDistanceM);
      candidates.push(projection);
      return;
    }
    const middleIndex = (startIndex + endIndex) >> 1;
    const toMiddleM = getDistanceToPointM(middleIndex);
    // The nearer half is searched first, because its result prunes the other.
    if (toStartM <= toEndM) {
      searchRange(startIndex, middleIndex, toStartM, toMiddleM);
      searchRange(middleIndex, endIndex, toMiddleM, toEndM);
    } else {
      searchRange(middleIndex, endIndex, toMiddleM, toEndM);
      searchRange(startIndex, middleIndex, toStartM, toMiddleM);
    }
  }

  const firstIndex = findSegmentIndex(routePolyline, searchWindow.startM);
  const lastIndex = findSegmentIndex(routePolyline, searchWindow.endM) + 1;
  searchRange(
    firstIndex,
    lastIndex,
    getDistanceToPointM(firstIndex),
    getDistanceToPointM(lastIndex),
  );
  return { candidates, nearestDistanceM };
}

/** Works in a plane centered on `coordinate`, with x east and y north in meters. */
function projectOntoSegment(
  { points, pointDistancesM }: RoutePolyline,
  segmentIndex: number,
  searchWindow: SearchWindow,
  coordinate: Coordinate,
): SegmentProjection {
  const start = points[segmentIndex];
  const end = points[segmentIndex + 1];
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(coordinate.lat * RADIANS_PER_DEGREE);
  const startX = wrapDegrees(start[0] - coordinate.lon) * metersPerLonDegree;
  const startY = (start[1] - coordinate.lat) * METERS_PER_DEGREE;
  const deltaX = wrapDegrees(end[0] - start[0]) * metersPerLonDegree;
  const deltaY = (end[1] - start[1]) * METERS_PER_DEGREE;

  const startM = pointDistancesM[segmentIndex];
  const endM = pointDistancesM[segmentIndex + 1];
  const lengthM = endM - startM;
  const unclampedFraction =
    lengthM > 0 ? -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY) : 0;
  const unclampedAlongTrackM = startM + unclampedFraction * lengthM;
  const alongTrackM = clamp(
    unclampedAlongTrackM,
    Math.max(startM, searchWindow.startM),
    Math.min(endM, searchWindow.endM),
  );
  const fraction = lengthM > 0 ? (alongTrackM - startM) / lengthM : 0;
  return {
    alongTrackM,
    unclampedAlongTrackM,
    crossTrackDistanceM: Math.hypot(startX + deltaX * fraction, startY + deltaY * fraction),
    bearingDeg: Math.atan2(deltaX, deltaY) / RADIANS_PER_DEGREE,
  };
}
