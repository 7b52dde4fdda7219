import type { Coordinate, RouteOption, RouteResponse } from '@pacenote/contract';

import { toLonLat } from '../../src/domain/geo';
import { createRoutePolyline } from '../../src/domain/navigation';
import { buildCoordinate } from '../builders/fixes';

const ROUTE_SPEED_MPS = 20;

export const AIRPORT = { name: 'Airport', address: '', ...buildCoordinate(6000, 2000) };

export function buildRouteOption(
  waypoints: Coordinate[],
  fields: Partial<RouteOption> = {},
): RouteOption {
  const geometry = waypoints.map(toLonLat);
  const { lengthM: distanceM } = createRoutePolyline(geometry);
  const timeS = distanceM / ROUTE_SPEED_MPS;
  const steps = [
    { instruction: 'Drive on', maneuverType: 'depart', distanceM, timeS, fromIndex: 0 },
  ];
  return { distanceM, timeS, geometry, steps, ...fields };
}

/** North to `turnM` from the origin, east, then north to `AIRPORT`. A later turn is slower. */
export function buildAirportRoute(from: Coordinate, turnM: number, fields: Partial<RouteOption>) {
  const corner = { lat: buildCoordinate(turnM).lat, lon: from.lon };
  const route = buildRouteOption([from, corner, { ...corner, lon: AIRPORT.lon }, AIRPORT]);
  return { ...route, timeS: route.timeS + turnM / 100, ...fields };
}

/** Three routes of 8 km from the origin, which share their first 3 km. The first has a toll. */
export function buildAirportResponse({ from }: { from: Coordinate }): RouteResponse {
  return {
    ...buildAirportRoute(from, 3000, { via: 'A1', hasToll: true }),
    alternatives: [
      buildAirportRoute(from, 4000, { via: 'B2' }),
      buildAirportRoute(from, 5000, { via: 'C3', hasFerry: true }),
    ],
  };
}
