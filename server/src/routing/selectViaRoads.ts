import type { Edge } from './decodeTrace';

type RouteEdges = Pick<Edge, 'name' | 'lengthKm'>[];

function sumLengthsByRoad(edges: RouteEdges): Map<string, number> {
  const lengthsKm = new Map<string, number>();
  for (const { name, lengthKm } of edges) {
    if (name) lengthsKm.set(name, (lengthsKm.get(name) ?? 0) + lengthKm);
  }
  return lengthsKm;
}

/**
 * Returns a road name for each route: the road with the greatest length on that route, minus its
 * minimum length on any route. A name is repeated only when a route has no other.
 */
export function selectViaRoads(routes: RouteEdges[]): (string | undefined)[] {
  const routeLengthsKm = routes.map(sumLengthsByRoad);
  const getSharedKm = (name: string): number =>
    Math.min(...routeLengthsKm.map((lengthsKm) => lengthsKm.get(name) ?? 0));

  const viaRoads: (string | undefined)[] = [];
  for (const lengthsKm of routeLengthsKm) {
    const names = [...lengthsKm]
      .map(([name, lengthKm]) => ({ name, lengthKm, exclusiveKm: lengthKm - getSharedKm(name) }))
      .sort(
        (first, second) =>
          second.exclusiveKm - first.exclusiveKm || second.lengthKm - first.lengthKm,
      )
      .map(({ name }) => name);
    viaRoads.push(names.find((name) => !viaRoads.includes(name)) ?? names[0]);
  }
  return viaRoads;
}
