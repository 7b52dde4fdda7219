import polyline from '@mapbox/polyline';
import type { Coordinate, DrivingSide, RouteRequest, RouteResponse } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { buildSteps } from './buildSteps';
import type { ValhallaManeuver } from './maneuver';
import { createValhallaActor, MAX_ROAD_DISTANCE_M } from './valhallaActor';
import { ApiError } from '../apiError';
import { getDistanceM } from '../geo/geometry';

interface ValhallaLeg {
  /** Polyline with 6 decimals, latitude first. */
  shape: string;
  maneuvers: ValhallaManeuver[];
}

const SHAPE_PRECISION = 6;
/** Distance limit exceeded, disconnected regions, no road nearby, unreachable, no path. */
const NO_ROUTE_CODES: unknown[] = [154, 170, 171, 441, 442, 443];
const ANY_NEARBY_ROAD = { radius: 200, search_filter: { exclude_tunnel: false } };
/**
 * Location options, cheapest first. The nearest road is the most exact and the cheapest to find,
 * but a gate or the edge of the region can cut it off. `minimum_reachability` then asks for a road
 * that leads to that many junctions, and `radius` admits every road within that many meters.
 */
const SNAP_ATTEMPTS = [
  { minimum_reachability: 0 },
  { minimum_reachability: 50 },
  { minimum_reachability: 0, ...ANY_NEARBY_ROAD },
  { minimum_reachability: 500, ...ANY_NEARBY_ROAD },
];
/** A car can start in a tunnel, but a destination above one is not reached through it. */
const SURFACE_ONLY = { search_filter: { exclude_tunnel: true } };
const MAX_SHORT_TRIP_M = 5000;
/**
 * `threshold_delta` is how many seconds of cost the search continues past its best path. Valhalla's
 * default of 420 suits long motorway edges; on a short trip it searches the whole town.
 */
const SHORT_TRIP_SEARCH_CONFIG = { bidirectional_astar: { threshold_delta: 180 } };
/** Several per worker thread, each of which opens the graph on its first call. */
const WARM_UP_CALL_COUNT = 16;

export class Router {
  private readonly actor: Actor;
  private readonly shortTripActor: Actor;

  constructor(
    graphPath: string,
    private readonly drivingSide: DrivingSide,
  ) {
    this.actor = createValhallaActor(graphPath);
    this.shortTripActor = createValhallaActor(graphPath, SHORT_TRIP_SEARCH_CONFIG);
  }

  /** Rejects when the graph has no road at `roadPoint`, which means that it is damaged. */
  async warmUp(roadPoint: Coordinate): Promise<void> {
    const legs = await Promise.all(
      [this.actor, this.shortTripActor].flatMap((actor) =>
        Array.from({ length: WARM_UP_CALL_COUNT }, () => requestLeg(actor, [roadPoint, roadPoint])),
      ),
    );
    if (legs.includes(undefined)) {
      throw new Error('the routing graph has no road at the region center');
    }
  }

  async findRoute(request: RouteRequest): Promise<RouteResponse> {
    const leg = await this.findLeg(request);
    const steps = buildSteps(leg.maneuvers);
    return {
      distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
      timeS: steps.reduce((sum, step) => sum + step.timeS, 0),
      geometry: polyline.decode(leg.shape, SHAPE_PRECISION).map(([lat, lon]) => [lon, lat]),
      steps,
      drivingSide: this.drivingSide,
    };
  }

  private async findLeg({ from, to }: RouteRequest): Promise<ValhallaLeg> {
    const actor = getDistanceM(from, to) <= MAX_SHORT_TRIP_M ? this.shortTripActor : this.actor;
    for (const snap of SNAP_ATTEMPTS) {
      const leg = await requestLeg(actor, [
        { ...from, ...snap },
        { ...to, ...SURFACE_ONLY, ...snap },
      ]);
      if (leg) return leg;
    }

    const noRoadMessage = `has no road within ${MAX_ROAD_DISTANCE_M} m`;
    if (!(await this.hasRoadNearby(from))) {
      throw new ApiError('no_road_near_origin', `from ${noRoadMessage}`);
    }
    if (!(await this.hasRoadNearby(to))) {
      throw new ApiError('no_road_near_destination', `to ${noRoadMessage}`);
    }
    throw new ApiError('no_route', 'no drivable path connects from and to');
  }

  private async hasRoadNearby(point: Coordinate): Promise<boolean> {
    const locations = await this.actor.locate({ locations: [point], costing: 'auto' });
    return locations[0].edges?.length > 0;
  }
}

async function requestLeg(actor: Actor, locations: object[]): Promise<ValhallaLeg | undefined> {
  try {
    const request = { locations, costing: 'auto', directions_type: 'maneuvers' };
    return (await actor.route(request)).trip.legs[0];
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code?: unknown }).code)) return undefined;
    throw error;
  }
}
