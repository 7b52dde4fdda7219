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
