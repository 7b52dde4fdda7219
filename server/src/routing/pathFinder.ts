import { type RouteRequest, U_TURN_PENALTY_S } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { findTurnaroundPath } from './findTurnaroundPath';
import { promoteFastestPath } from './promoteFastestPath';
import { decodeShape } from './shape';
import { MAX_ALTERNATE_COUNT, MAX_ROAD_DISTANCE_M } from './valhallaActor';
import {
  type Endpoints,
  locateEdges,
  type Location,
  type Path,
  requestPaths,
} from './valhallaRequests';
import { ApiError } from '../apiError';
import { getDistanceM, RADIANS_PER_DEGREE } from '../geo/geometry';

/** A path with the endpoints that it was found for. */
interface DirectedPath {
  endpoints: Endpoints;
  path: Path;
}

/** A car can start on a motorway, a slip road or a ferry, but it cannot stop there. */
const ORDINARY_ROAD = { max_road_class: 'trunk', exclude_ramp: true, exclude_ferry: true };
/** A destination above a tunnel is not reached through it. */
const SURFACE_ROAD = { ...ORDINARY_ROAD, exclude_tunnel: true };
/**
 * Snapping options in order of cost. The nearest road is the most exact and the fastest to find,
 * but a gate or the region's edge can disconnect it. `minimum_reachability` then requires a road
 * that leads to that many junctions, and `radius` includes every road within that many meters.
 */
const SNAP_ATTEMPTS = [
  { snap: { minimum_reachability: 0 }, destinationFilter: SURFACE_ROAD },
  { snap: { minimum_reachability: 50 }, destinationFilter: SURFACE_ROAD },
  { snap: { minimum_reachability: 0, radius: 200 }, destinationFilter: ORDINARY_ROAD },
  { snap: { minimum_reachability: 500, radius: 200 }, destinationFilter: ORDINARY_ROAD },
  { snap: { minimum_reachability: 500, radius: 200 }, destinationFilter: {} },
];

/** The search radius around the origin for the other carriageway of a divided road. */
const OPPOSITE_ROAD_RADIUS_M = 40;
const HEADING_TOLERANCE_DEG = 60;

const TOLL_FREE_OPTIONS = { costing_options: { auto: { exclude_tolls: true, use_tolls: 0 } } };

function getLastShapeIndex({ maneuvers }: Path): number {
  return maneuvers[maneuvers.length - 1].begin_shape_index;
}

/** Ignores the first point, which rounding moves when the origin is snapped a second time. */
function isSamePath(first: Path, second: Path): boolean {
  if (getLastShapeIndex(first) !== getLastShapeIndex(second)) return false;
  const [{ lats, lons }, other] = [decodeShape(first.shape), decodeShape(second.shape)];
  return lats.every(
    (lat, index) => index === 0 || (lat === other.lats[index] && lons[index] === other.lons[index]),
  );
}

function getDepartureBearingDeg(path: Path): number {
  return path.maneuvers[0].bearing_after ?? 0;
}

function departsTowards(path: Path, bearingDeg: number): boolean {
  return Math.cos((getDepartureBearingDeg(path) - bearingDeg) * RADIANS_PER_DEGREE) > 0;
}

/** The spread is not first, because V8 adds properties to a cloned object on a slow path. */
function addHeading(location: Location, headingDeg: number, radiusM: number): Location {
  return {
    heading: headingDeg,
    heading_tolerance: HEADING_TOLERANCE_DEG,
    ...location,
    radius: radiusM,
  };
}

/** Returns the nearest point to `origin` on a road that a car can leave along `bearingDeg`. */
async function findDeparturePoint(
  actor: Actor,
  origin: Location,
  bearingDeg: number,
): Promise<Location | undefined> {
  const edges = await locateEdges(actor, addHeading(origin, bearingDeg, OPPOSITE_ROAD_RADIUS_M));
  const [nearestPoint] = edges
    .filter((edge) => edge.percent_along < 1)
    .map((edge) => ({ lat: edge.correlated_lat, lon: edge.correlated_lon }))
    .sort((first, second) => getDistanceM(origin, first) - getDistanceM(origin, second));
  return nearestPoint && addHeading({ ...origin, ...nearestPoint }, bearingDeg, 0);
}

function isTollFree(path: Path): boolean {
  return !path.summary.has_toll;
}

/** Searches for a toll-free path along `bearingDeg`, unless `knownPaths` has one. */
async function findTollFreePaths(
  actor: Actor,
  { origin, destination }: Endpoints,
  bearingDeg: number,
  knownPaths: Path[],
): Promise<Path[]> {
  if (knownPaths.some((path) => isTollFree(path) && departsTowards(path, bearingDeg))) return [];
  const endpoints = { origin: { ...origin, heading: bearingDeg }, destination };
  return (await requestPaths(actor, endpoints, TOLL_FREE_OPTIONS)).filter(isTollFree);
}

/** Returns the best path along `bearingDeg`. */
async function findDirectedPath(
  actor: Actor,
  { origin, destination }: Endpoints,
  bearingDeg: number,
): Promise<DirectedPath | undefined> {
  const departurePoint = await findDeparturePoint(actor, origin, bearingDeg);
  if (!departurePoint) return undefined;
  const endpoints = { origin: departurePoint, destination };
  const [path] = await requestPaths(actor, endpoints);
  // Valhalla ignores `heading` when no path satisfies it.
  return path && departsTowards(path, bearingDeg) ? { endpoints, path } : undefined;
}

/**
 * Valhalla reverses only at a dead end, so driving on can mean a long detour. This searches for a
 * path that turns round in a side road, unless `knownPaths` has a short one along `bearingDeg`.
 */
async function findDetourReplacement(
  actor: Actor,
  { endpoints, path }: DirectedPath,
  bearingDeg: number,
  knownPaths: Path[],
): Promise<Path | undefined> {
  const maxTimeS = Math.min(...knownPaths.map(({ summary }) => summary.time)) + U_TURN_PENALTY_S;
  const isUsable = (candidate: Path): boolean =>
    candidate.summary.time <= maxTimeS && departsTowards(candidate, bearingDeg);
  return knownPaths.some(isUsable)
    ? undefined
    : findTurnaroundPath(actor, endpoints, path, isUsable);
}

async function createNoRouteError(actor: Actor, { from, to }: RouteRequest): Promise<ApiError> {
  const noRoadMessage = `has no road within ${MAX_ROAD_DISTANCE_M} m`;
  if ((await locateEdges(actor, from)).length === 0) {
    return new ApiError('no_road_near_origin', `from ${noRoadMessage}`);
  }
  if ((await locateEdges(actor, to)).length === 0) {
    return new ApiError('no_road_near_destination', `to ${noRoadMessage}`);
  }
  return new ApiError('no_route', 'no drivable path connects from and to');
}

/** Returns the best path and its alternates, with the endpoints that they were found for. */
export async function findBestPaths(
  actor: Actor,
  request: RouteRequest,
): Promise<{ endpoints: Endpoints; bestPaths: Path[] }> {
  for (const { snap, destinationFilter } of SNAP_ATTEMPTS) {
    const endpoints = {
      // Snapped to a junction, the origin would lose the direction of the road that the car is on.
      origin: { node_snap_tolerance: 0, ...request.from, ...snap },
      destination: { search_filter: destinationFilter, ...request.to, ...snap },
    };
    const paths = await requestPaths(actor, endpoints, { alternates: MAX_ALTERNATE_COUNT });
    if (paths.length > 0) return { endpoints, bestPaths: promoteFastestPath(paths) };
  }
  throw await createNoRouteError(actor, request);
}

/**
 * The request has no heading and no preference, so this adds to `bestPaths`: the best path in the
 * opposite direction, one that turns round in a side road when that is a long detour, and a
 * toll-free path for each direction that has none.
 */
export async function findAdditionalPaths(
  actor: Actor,
  endpoints: Endpoints,
  bestPaths: Path[],
): Promise<Path[]> {
  const bearingDeg = getDepartureBearingDeg(bestPaths[0]);
  const oppositeDeg = (bearingDeg + 180) % 360;
  const [tollFreePaths, opposite] = await Promise.all([
    findTollFreePaths(actor, endpoints, bearingDeg, bestPaths),
    findDirectedPath(actor, endpoints, oppositeDeg),
  ]);

  const paths = [...bestPaths, ...tollFreePaths];
  if (opposite) {
    paths.push(opposite.path);
    const turnaroundPath = await findDetourReplacement(actor, opposite, oppositeDeg, paths);
    if (turnaroundPath) paths.push(turnaroundPath);
    // A failed search is the slowest, so it is skipped when no path in `paths` is toll-free.
    if (paths.some(isTollFree)) {
      paths.push(...(await findTollFreePaths(actor, opposite.endpoints, oppositeDeg, paths)));
    }
  }
  return paths.filter(
    (path, index) =>
      index >= bestPaths.length && !paths.slice(0, index).some((other) => isSamePath(other, path)),
  );
}
