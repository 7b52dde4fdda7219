import type { RoadSegment } from '@pacenote/contract';

import { selectRoadName } from './roadName';
import type { Edge } from './traceEdges';

function createSegment(edge: Edge): RoadSegment {
  const isOneWay = edge.traversability === 'forward' || edge.traversability === 'backward';
  return {
    fromIndex: edge.begin_shape_index,
    name: selectRoadName(edge.names),
    speedLimitKmh: edge.speed_limit === 'unlimited' ? undefined : edge.speed_limit,
    isTunnel: edge.tunnel || undefined,
    isOneWay: isOneWay || undefined,
  };
}

function hasSameAttributes(first: RoadSegment, second: RoadSegment): boolean {
  return (
    first.name === second.name &&
    first.speedLimitKmh === second.speedLimitKmh &&
    first.isTunnel === second.isTunnel &&
    first.isOneWay === second.isOneWay
  );
}

/** Returns one segment for each change of attributes along `edges`, and at least one. */
export function buildRoadSegments(edges: Edge[]): RoadSegment[] {
  if (edges.length === 0) return [{ fromIndex: 0 }];
  return edges
    .filter((edge, index) => edge.begin_shape_index !== edges[index + 1]?.begin_shape_index)
    .map(createSegment)
    .filter((segment, index, all) => index === 0 || !hasSameAttributes(all[index - 1], segment));
}
