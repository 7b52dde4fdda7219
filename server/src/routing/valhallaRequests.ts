import type { Coordinate } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import type { ValhallaManeuver } from './maneuver';

/** The fields used of a leg in Valhalla's `route` response. */
export interface Path {
  /** Polyline with 6 decimals, latitude first. */
  shape: string;
  maneuvers: ValhallaManeuver[];
  /** `time` is in seconds. */
  summary: { time: number; has_toll: boolean; has_ferry: boolean };
  /** Not Valhalla's: the index into `shape` at which the path turns round in a side road. */
  turningIndex?: number;
}

/** A coordinate with Valhalla's options for snapping it to a road. */
export type Location = Coordinate & Record<string, unknown>;

type LocatedEdge = Record<'correlated_lat' | 'correlated_lon' | 'percent_along', number>;

export interface Endpoints {
  origin: Location;
  destination: Location;
}

/** Distance limit exceeded, disconnected regions, no road nearby, unreachable, no path. */
const NO_ROUTE_CODES: unknown[] = [154, 170, 171, 441, 442, 443];

const ROUTE_OPTIONS = {
  costing: 'auto',
  directions_type: 'maneuvers',
  turn_lanes: true,
  // Departing now applies timed restrictions. Only the bidirectional search finds alternates.
  date_time: { type: 0 },
  prioritize_bidirectional: true,
};

/** Returns the best path and then its alternates, or no path when none exists. */
export async function requestPaths(
  actor: Actor,
  { origin, destination }: Endpoints,
  options: object = {},
): Promise<Path[]> {
  try {
    const request = { locations: [origin, destination], ...ROUTE_OPTIONS, ...options };
    const { trip, alternates = [] } = await actor.route(request);
    return [{ trip }, ...alternates].map((route) => route.trip.legs[0]);
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code?: unknown }).code)) return [];
    throw error;
  }
}

/** Returns where `location` snaps to, once for each direction of each road. */
export async function locateEdges<Edge = LocatedEdge>(
  actor: Actor,
  location: Location,
  options: object = {},
): Promise<Edge[]> {
  const results = await actor.locate({ locations: [location], costing: 'auto', ...options });
  return results[0].edges ?? [];
}

/** Returns `attributes` of the roads along the line in `options`, unless it matches no roads. */
export async function requestTrace<Trace>(
  actor: Actor,
  options: object,
  attributes: string[],
): Promise<Trace | undefined> {
  try {
    const trace = await actor.traceAttributes({
      costing: 'auto',
      // The exact walk fails on about 1% of routes, which map matching then handles.
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes },
      ...options,
    });
    return trace as Trace;
  } catch (error) {
    if ((error as Error).name === 'ValhallaError') return undefined;
    throw error;
  }
}
