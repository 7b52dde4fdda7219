import type { Coordinate } from '@pacenote/contract';

import type { RoutePolyline } from './routePolyline';
import { findNearbySegments, type SegmentProjection } from './segmentSearch';

/** The point of the whole route that is nearest to `coordinate`. */
export function findNearestPoint(
  routePolyline: RoutePolyline,
  coordinate: Coordinate,
): SegmentProjection {
  const searchWindow = { startM: 0, endM: routePolyline.lengthM };
  return findNearbySegments(routePolyline, searchWindow, coordinate).candidates.reduce(
    (nearest, candidate) =>
      candidate.crossTrackDistanceM < nearest.crossTrackDistanceM ? candidate : nearest,
  );
}

export function getDistanceToRouteM(routePolyline: RoutePolyline, coordinate: Coordinate): number {
  return findNearestPoint(routePolyline, coordinate).crossTrackDistanceM;
}
