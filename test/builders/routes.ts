import type { Coordinate, RouteResponse } from '@pacenote/contract';

import { getDistanceM, toLonLat } from '../../src/domain/geo';

const ROUTE_SPEED_MPS = 12.5;

/** A route that runs north or south from `from`, then makes one turn east or west to `to`. */
export function buildCornerRoute(from: Coordinate, to: Coordinate): RouteResponse {
  const corner = { lat: to.lat, lon: from.lon };
  const side = (to.lat - from.lat) * (to.lon - from.lon) > 0 ? 'right' : 'left';
  const steps = [
    {
      instruction: 'Drive along Mill Lane',
      maneuverType: 'depart',
      distanceM: getDistanceM(from, corner),
    },
    {
      instruction: `Turn ${side} onto Station Road`,
      maneuverType: `turn-${side}`,
      distanceM: getDistanceM(corner, to),
    },
    { instruction: 'Arrive at your destination', maneuverType: 'arrive', distanceM: 0 },
  ].map((step, fromIndex) => ({
    ...step,
    fromIndex,
    timeS: Math.round(step.distanceM / ROUTE_SPEED_MPS),
  }));

  return {
    distanceM: steps[0].distanceM + steps[1].distanceM,
    timeS: steps[0].timeS + steps[1].timeS,
    geometry: [from, corner, to].map(toLonLat),
    steps,
  };
}

/**
 * `buildCornerRoute` as a motorway exit: the first leg is the A27 with a 100 km/h limit, and the
 * turn has a signpost and three lanes. The second leg has no name and no limit.
 */
export function buildMotorwayRoute(from: Coordinate, to: Coordinate): RouteResponse {
  const route = buildCornerRoute(from, to);
  const [departure, turn, arrival] = route.steps;
  const exit = {
    ...turn,
    exitNumber: '31',
    roadRefs: ['N230'],
    towards: ['Ring Utrecht', 'Maarssen'],
    lanes: [
      { directions: ['straight'], isValid: false },
      { directions: ['straight', 'right'], isValid: true, validDirection: 'right' },
      { directions: ['right'], isValid: true, validDirection: 'right' },
    ],
  };
  return {
    ...route,
    steps: [departure, exit, arrival],
    roadSegments: [{ fromIndex: 0, name: 'A27', speedLimitKmh: 100 }, { fromIndex: 1 }],
  };
}

/** `buildCornerRoute` with the whole first leg in a tunnel. */
export function buildTunnelRoute(from: Coordinate, to: Coordinate): RouteResponse {
  return {
    ...buildCornerRoute(from, to),
    roadSegments: [{ fromIndex: 0, isTunnel: true }, { fromIndex: 1 }],
  };
}
