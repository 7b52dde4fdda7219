import type { Edge } from './traceEdges';

type RouteEdges = Pick<Edge, 'name' | 'lengthKm'>[];

function sumLengthsByRoad(edges: RouteEdges): Map<string, number> {
  const lengthsKm = new Map<string, number>();
  for (const { name, lengthKm } of edges) {
    if (name) lengthsKm.set(name, (lengthsKm.get(name) ?? 0) + lengthKm);
  }
  return lengthsKm;
}

/**
 * Returns a road name for each route: the road that it follows for the longest beyond what the
 * route with the least of it does. No name is repeated while a route has another.
 */
export function selectViaRoads(routes: RouteEdges[]): (string | undefined)[] {
  const routeLengthsKm = routes.map(sumLengthsByRoad);
  const getSharedKm = (name: string): number =>
    Math.min(...routeLengthsKm.map((lengthsKm) => lengthsKm.get(name) ?? 0));

  const viaRoads: (string | undefined)[] = [];
  for (const lengthsKm of routeLengthsKm) {
    const names = [...lengthsKm]
      .map(([name, lengthKm]) => ({ name, lengthKm, ownKm: lengthKm - getSharedKm(name) }))
      .sort((first, second) => second.ownKm - first.ownKm || second.lengthKm - first.lengthKm)
      .map(({ name }) => name);
    viaRoads.push(names.find((name) => !viaRoads.includes(name)) ?? names[0]);
  }
  return viaRoads;
}
