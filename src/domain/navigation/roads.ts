import type { RoadSegment } from '@pacenote/contract';

import type { RoutePolyline } from './routePolyline';
import { findLastIndexAtMost } from '../../utils/binarySearch';

/** A receiver gets no fix in a shorter gap between two tunnels, so they count as one. */
const MIN_TUNNEL_GAP_M = 100;

interface Tunnel {
  startM: number;
  endM: number;
}

/** A route's road segments and tunnels, indexed by distance along the route. */
export interface RoadIndex {
  segments: RoadSegment[];
  segmentStartsM: number[];
  tunnels: Tunnel[];
  tunnelEndsM: number[];
}

export function createRoadIndex(
  segments: RoadSegment[],
  { geometryDistancesM, lengthM }: RoutePolyline,
): RoadIndex {
  const segmentStartsM = segments.map(({ fromIndex }) => geometryDistancesM[fromIndex]);
  const tunnels: Tunnel[] = [];
  segments.forEach(({ isTunnel }, index) => {
    if (!isTunnel) return;
    const startM = segmentStartsM[index];
    const endM = segmentStartsM[index + 1] ?? lengthM;
    const previous = tunnels.at(-1);
    if (previous && startM - previous.endM < MIN_TUNNEL_GAP_M) previous.endM = endM;
    else tunnels.push({ startM, endM });
  });
  return { segments, segmentStartsM, tunnels, tunnelEndsM: tunnels.map(({ endM }) => endM) };
}

export function findRoadSegment(roadIndex: RoadIndex, alongTrackM: number): RoadSegment | null {
  return roadIndex.segments[findLastIndexAtMost(roadIndex.segmentStartsM, alongTrackM)] ?? null;
}

/** The first tunnel that ends after `alongTrackM`. */
export function findNextTunnel(roadIndex: RoadIndex, alongTrackM: number): Tunnel | null {
  return roadIndex.tunnels[findLastIndexAtMost(roadIndex.tunnelEndsM, alongTrackM) + 1] ?? null;
}
