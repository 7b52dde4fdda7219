import type { Coordinate, LonLat } from '@pacenote/contract';

import { getMetersPerPoint } from '../geo';
import { getDistanceToRouteM } from '../navigation/nearestPoint';
import { createRoutePolyline } from '../navigation/routePolyline';

/** Half of the minimum touch target, in points. */
const HIT_RADIUS = 22;
/** In points. Lines that are this close together are drawn as one. */
const OVERLAP_TOLERANCE = 2;

/**
 * The index of the line nearest to a press, or null when none is within `HIT_RADIUS`. Where lines
 * overlap, `topIndex` takes precedence.
 */
export function findPressedLineIndex(
  lines: LonLat[][],
  topIndex: number,
  coordinate: Coordinate,
  zoom: number,
): number | null {
  const metersPerPoint = getMetersPerPoint(zoom, coordinate.lat);
  const distances = lines.map(
    (line) => getDistanceToRouteM(createRoutePolyline(line), coordinate) / metersPerPoint,
  );
  const nearestDistance = Math.min(...distances);
  if (nearestDistance > HIT_RADIUS) return null;
  const isTopLineHit = distances[topIndex] <= nearestDistance + OVERLAP_TOLERANCE;
  return isTopLineHit ? topIndex : distances.indexOf(nearestDistance);
}
