import type { Coordinate, DrivingSide, RouteRequest } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { buildSteps } from './buildSteps';
import type { Edge } from './decodeTrace';
import { findAdditionalPaths, findBestPaths } from './pathFinder';
import { buildRoadSegments } from './roadSegments';
import { selectViaRoads } from './selectViaRoads';
import type { EncodedRoute } from './serializeRoutes';
import { traceEdges } from './traceEdges';
import { createValhallaActor } from './valhallaActor';
import { type Path, requestPaths } from './valhallaRequests';
import { getDistanceM } from '../geo/geometry';

interface TracedPath {
  path: Path;
  edges: Edge[];
}

const MAX_SHORT_TRIP_M = 5000;
/**
 * `threshold_delta` is how many seconds of cost the search continues past its best path. Valhalla's
 * default of 420 suits long motorway edges; on a short trip it searches the whole town.
 */
const SHORT_TRIP_SEARCH_CONFIG = { bidirectional_astar: { threshold_delta: 180 } };
/** Several per worker thread, each of which opens the graph on its first call. */
const WARM_UP_CALL_COUNT = 16;

function tracePaths(actor: Actor, paths: Path[]): Promise<TracedPath[]> {
  return Promise.all(paths.map(async (path) => ({ path, edges: await traceEdges(actor, path) })));
}

export class Router {
  private readonly actor: Actor;
  private readonly shortTripActor: Actor;

  constructor(
    graphPath: string,
    private readonly regionSide: DrivingSide,
  ) {
    this.actor = createValhallaActor(graphPath);
    this.shortTripActor = createValhallaActor(graphPath, SHORT_TRIP_SEARCH_CONFIG);
  }

  /** Rejects when the graph has no road at `roadPoint`, which means that it is damaged. */
  async warmUp(roadPoint: Coordinate): Promise<void> {
    const endpoints = { origin: roadPoint, destination: roadPoint };
    const results = await Promise.all(
      [this.actor, this.shortTripActor].flatMap((actor) =>
        Array.from({ length: WARM_UP_CALL_COUNT }, () => requestPaths(actor, endpoints)),
      ),
    );
    if (results.some((paths) => paths.length === 0)) {
      throw new Error('the routing graph has no road at the region center');
    }
  }

  /** Returns the best route and then its alternatives. */
  async findRoutes(request: RouteRequest): Promise<EncodedRoute[]> {
    const isShortTrip = getDistanceM(request.from, request.to) <= MAX_SHORT_TRIP_M;
    const actor = isShortTrip ? this.shortTripActor : this.actor;
    const { endpoints, bestPaths } = await findBestPaths(actor, request);
    const pathGroups = await Promise.all([
      tracePaths(actor, bestPaths),
      findAdditionalPaths(actor, endpoints, bestPaths).then((paths) => tracePaths(actor, paths)),
    ]);

    const paths = pathGroups.flat();
    const viaRoads = selectViaRoads(paths.map(({ edges }) => edges));
    return paths.map((path, index) => this.buildRoute(path, viaRoads[index]));
  }

  private buildRoute({ path, edges }: TracedPath, via: string | undefined): EncodedRoute {
    const { shape, maneuvers, summary } = path;
    const steps = buildSteps(maneuvers, edges);
    const fields = {
      distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
      timeS: steps.reduce((sum, step) => sum + step.timeS, 0),
      steps,
      drivingSide: edges[0]?.drivingSide ?? this.regionSide,
      roadSegments: buildRoadSegments(edges),
      hasToll: summary.has_toll,
      hasFerry: summary.has_ferry,
      via,
    };
    return { shape, fields };
  }
}
