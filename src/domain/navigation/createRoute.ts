import type { RouteOption, RouteStep } from '@pacenote/contract';

import { createRoutePolyline } from './routePolyline';
import type { Route, Step } from '../../types/navigation';

export type TripOptions = Pick<Route, 'destLabel' | 'destLat' | 'destLon' | 'tracking'> &
  Partial<Pick<Route, 'avoidsTolls'>>;

export interface RouteMetadata extends Pick<Route, 'id' | 'createdAt'> {
  /** Instruction of the final step when `option` has no `arrive` step. */
  arrivalInstruction: string;
}

export function createRoute(option: RouteOption, fields: TripOptions & RouteMetadata): Route {
  const { id, createdAt, destLabel, destLat, destLon, tracking, avoidsTolls = false } = fields;
  return {
    id,
    createdAt,
    destLabel,
    destLat,
    destLon,
    tracking,
    avoidsTolls,
    geometry: option.geometry,
    // Progress is measured on the geometry, so `option.distanceM` would never give exactly 100%.
    totalDistanceM: createRoutePolyline(option.geometry).lengthM,
    totalTimeS: Math.round(option.timeS),
    steps: createSteps(option, fields.arrivalInstruction),
    roadSegments: option.roadSegments ?? [],
    drivingSide: option.drivingSide ?? 'right',
    milestonesFired: [],
    completedDistanceM: 0,
  };
}

/** The steps in route order, always ending with an `arrive` step. */
function createSteps({ geometry, steps }: RouteOption, arrivalInstruction: string): Step[] {
  const orderedSteps = steps
    .map(normalizeArrivalType)
    .sort((first, second) => first.fromIndex - second.fromIndex);
  if (orderedSteps.at(-1)?.maneuverType !== 'arrive') {
    orderedSteps.push({
      instruction: arrivalInstruction,
      maneuverType: 'arrive',
      distanceM: 0,
      timeS: 0,
      fromIndex: geometry.length - 1,
    });
  }
  return orderedSteps.map((step, index) => ({ ...step, index }));
}

/** Some routers add the side of the road, as in `arrive-left`. */
function normalizeArrivalType(step: RouteStep): RouteStep {
  return step.maneuverType.startsWith('arrive') ? { ...step, maneuverType: 'arrive' } : step;
}
