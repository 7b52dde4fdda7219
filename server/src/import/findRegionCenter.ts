import type { Coordinate } from '@pacenote/contract';

import type { Extract } from './readExtract';
import { findCentralPoint } from '../geo/geometry';
import { PointIndex } from '../geo/pointIndex';

/** A settlement farther than this from any road lies outside a clipped extract. */
const MAX_ROAD_DISTANCE_M = 300;

/** Returns a road point in the most important settlement, or else in the middle of the roads. */
export function findRegionCenter({ features, roadPoints }: Extract): Coordinate {
  const roadIndex = new PointIndex(roadPoints);
  const settlementRoadPoint = features
    .filter(({ category, kind }) => category === 'settlement' && /^(city|town|village)$/.test(kind))
    .sort((first, second) => second.importance - first.importance)
    .map((settlement) => roadIndex.findNearest(settlement, MAX_ROAD_DISTANCE_M))
    .find((roadPoint) => roadPoint !== undefined);
  return settlementRoadPoint ?? findCentralPoint(roadPoints);
}
