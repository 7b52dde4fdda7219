import type { Edge } from './decodeTrace';

type RouteEdges = Pick<Edge, 'name' | 'lengthKm'>[];

interface Candidate {
  name: string;
  isUnused: boolean;
  exclusiveKm: number;
  lengthKm: number;
}

function sumLengthsByRoad(edges: RouteEdges): Map<string, number> {
  const lengthsKm = new Map<string, number>();
  for (const { name, lengthKm } of edges) {
    if (name) lengthsKm.set(name, (lengthsKm.get(name) ?? 0) + lengthKm);
  }
  return lengthsKm;
}

function getSharedKm(name: string, routeLengthsKm: Map<string, number>[]): number {
  return routeLengthsKm.reduce(
    (minKm, lengthsKm) => Math.min(minKm, lengthsKm.get(name) ?? 0),
    Infinity,
  );
}

/** Positive when `first` is the better name. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(first.isUnused) - Number(second.isUnused) ||
    first.exclusiveKm - second.exclusiveKm ||
    first.lengthKm - second.lengthKm
  );
}

/**
 * Returns a road name for each route: the road with the greatest length on that route, minus its
 * minimum length on any route. A name is repeated only when a route has no other.
 */
export function selectViaRoads(routes: RouteEdges[]): (string | undefined)[] {
  const routeLengthsKm = routes.map(sumLengthsByRoad);
  const viaRoads: (string | undefined)[] = [];
  for (const lengthsKm of routeLengthsKm) {
    let best: Candidate | undefined;
    for (const [name, lengthKm] of lengthsKm) {
      const exclusiveKm = lengthKm - getSharedKm(name, routeLengthsKm);
      const candidate = { name, isUnused: !viaRoads.includes(name), exclusiveKm, lengthKm };
      if (!best || compareCandidates(candidate, best) > 0) best = candidate;
    }
    viaRoads.push(best?.name);
  }
  return viaRoads;
}
