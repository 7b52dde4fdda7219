import type { RoadSegment } from '@pacenote/contract';

import type { Edge } from './decodeTrace';

/** False flags are omitted from the response. */
function createSegment({ fromIndex, name, speedLimitKmh, isTunnel, isOneWay }: Edge): RoadSegment {
  return {
    fromIndex,
    name,
    speedLimitKmh,
    isTunnel: isTunnel || undefined,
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
    .filter((edge, index) => edge.fromIndex !== edges[index + 1]?.fromIndex)
    .map(createSegment)
    .filter((segment, index, all) => index === 0 || !hasSameAttributes(all[index - 1], segment));
}
