import type { LonLat, RouteResponse, RouteStep } from '@pacenote/contract';

import { buildGeometry, type Offset } from './geometries';
import { getBearingDeg, toCoordinate, wrapDegrees } from '../../src/domain/geo';
import {
  createRoute,
  createRoutePolyline,
  type RouteMetadata,
  type TripOptions,
} from '../../src/domain/navigation';
import type { Route } from '../../src/types/navigation';
import { START_TIME_MS } from '../builders/fixes';

/** A response at 10 m/s with a step every `stepInterval` points. Turn `n` leads onto "Street n". */
export function buildResponseForGeometry(geometry: LonLat[], stepInterval = 1): RouteResponse {
  const { geometryDistancesM, lengthM } = createRoutePolyline(geometry);
  const lastIndex = geometry.length - 1;
  const steps: RouteStep[] = [];
  for (let fromIndex = 0; fromIndex < lastIndex; fromIndex += stepInterval) {
    const toIndex = Math.min(lastIndex, fromIndex + stepInterval);
    const distanceM = geometryDistancesM[toIndex] - geometryDistancesM[fromIndex];
    steps.push({
      ...describeManeuver(geometry, fromIndex),
      fromIndex,
      distanceM,
      timeS: distanceM / 10,
    });
  }
  steps.push({
    instruction: 'Arrive',
    maneuverType: 'arrive',
    fromIndex: lastIndex,
    distanceM: 0,
    timeS: 0,
  });
  return { distanceM: lengthM, timeS: lengthM / 10, geometry, steps };
}

function describeManeuver(geometry: LonLat[], index: number) {
  if (index === 0) return { instruction: 'Head along Mill Lane', maneuverType: 'depart' };
  const [before, corner, after] = geometry.slice(index - 1, index + 2).map(toCoordinate);
  const angleDeg = wrapDegrees(getBearingDeg(corner, after) - getBearingDeg(before, corner));
  const side = angleDeg < 0 ? 'left' : 'right';
  const roadName = `Street ${index}`;
  return { instruction: `Turn ${side} onto ${roadName}`, maneuverType: `turn-${side}`, roadName };
}

export function buildResponse(offsets: Offset[]): RouteResponse {
  return buildResponseForGeometry(buildGeometry(offsets));
}

export function overrideStep(
  response: RouteResponse,
  stepIndex: number,
  overrides: Partial<RouteStep>,
): RouteResponse {
  const steps = response.steps.with(stepIndex, { ...response.steps[stepIndex], ...overrides });
  return { ...response, steps };
}

/** The destination is the last point of `response`. */
function buildTripOptions({ geometry }: RouteResponse): TripOptions {
  const [destLon, destLat] = geometry[geometry.length - 1];
  return { destLabel: 'Central Station', destLat, destLon, tracking: false };
}

export function buildRouteMetadata(id: string): RouteMetadata {
  return {
    id,
    createdAt: new Date(START_TIME_MS).toISOString(),
    arrivalInstruction: 'Arrive',
    roadEndInstruction: 'The route ends',
  };
}

export function buildRoute(response: RouteResponse, options: Partial<TripOptions> = {}): Route {
  return createRoute(response, {
    ...buildTripOptions(response),
    ...buildRouteMetadata('route-1'),
    ...options,
  });
}
