import type { Coordinate, LonLat } from '@pacenote/contract';

import { findLastIndexAtMost } from '../../utils/binarySearch';
import { clamp } from '../../utils/math';
import { getBearingDeg, getDistanceM, toCoordinate, toLonLat, wrapDegrees } from '../geo';

/** Points closer together than this are one repeated point. */
const MIN_SEGMENT_LENGTH_M = 0.001;

/** A route's geometry, indexed by distance. Segment `i` runs from `points[i]` to `points[i + 1]`. */
export interface RoutePolyline {
  /** At least two. Consecutive points differ, unless `lengthM` is 0. */
  points: LonLat[];
  /** Distance from the start to each of `points`. */
  pointDistancesM: number[];
  /** Distance from the start to each entry of the original geometry, repeated points included. */
  geometryDistancesM: number[];
  lengthM: number;
}

export type RoutePosition = Coordinate & { bearingDeg: number };

export function createRoutePolyline(geometry: LonLat[]): RoutePolyline {
  if (geometry.length === 0) {
    throw new RangeError('geometry must have at least 1 point, received 0');
  }

  const points = [geometry[0]];
  const pointDistancesM = [0];
  const geometryDistancesM = [];
  let previousCoordinate = toCoordinate(geometry[0]);
  let lengthM = 0;
  for (const point of geometry) {
    const coordinate = toCoordinate(point);
    const segmentLengthM = getDistanceM(previousCoordinate, coordinate);
    if (segmentLengthM >= MIN_SEGMENT_LENGTH_M) {
      lengthM += segmentLengthM;
      points.push(point);
      pointDistancesM.push(lengthM);
      previousCoordinate = coordinate;
    }
    geometryDistancesM.push(lengthM);
  }
  if (points.length === 1) {
    points.push(points[0]);
    pointDistancesM.push(0);
  }
  return { points, pointDistancesM, geometryDistancesM, lengthM };
}

/** The segment that contains `distanceM`, or the nearer end segment. */
export function findSegmentIndex({ pointDistancesM }: RoutePolyline, distanceM: number): number {
  const pointIndex = findLastIndexAtMost(pointDistancesM, distanceM);
  return Math.max(0, Math.min(pointIndex, pointDistancesM.length - 2));
}

/** `distanceM` is clamped to the route. As in GeoJSON, a segment is linear in lon and lat. */
export function getPositionAtDistance(
  routePolyline: RoutePolyline,
  distanceM: number,
): RoutePosition {
  const { points, pointDistancesM } = routePolyline;
  const segmentIndex = findSegmentIndex(routePolyline, distanceM);
  const start = toCoordinate(points[segmentIndex]);
  const end = toCoordinate(points[segmentIndex + 1]);
  const startM = pointDistancesM[segmentIndex];
  const segmentLengthM = pointDistancesM[segmentIndex + 1] - startM;
  const fraction = segmentLengthM > 0 ? clamp((distanceM - startM) / segmentLengthM, 0, 1) : 0;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: wrapDegrees(start.lon + wrapDegrees(end.lon - start.lon) * fraction),
    bearingDeg: getBearingDeg(start, end),
  };
}

/** The part of the route from `startM` to `endM`, both clamped to it. */
export function slicePolyline(
  routePolyline: RoutePolyline,
  startM: number,
  endM: number,
): LonLat[] {
  const { points, pointDistancesM } = routePolyline;
  const endIndex = findSegmentIndex(routePolyline, endM);
  const lastInnerIndex = pointDistancesM[endIndex] < endM ? endIndex : endIndex - 1;
  return [
    toLonLat(getPositionAtDistance(routePolyline, startM)),
    ...points.slice(findSegmentIndex(routePolyline, startM) + 1, lastInnerIndex + 1),
    toLonLat(getPositionAtDistance(routePolyline, endM)),
  ];
}
