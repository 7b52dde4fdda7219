import type { RouteOption, RouteStep } from '@pacenote/contract';

import { getDestinationGapM } from './destination';
import { createRoutePolyline } from './routePolyline';
import type { Route, Step } from '../../types/navigation';

export type TripOptions = Pick<Route, 'destLabel' | 'destLat' | 'destLon' | 'tracking'> &
  Partial<Pick<Route, 'avoidsTolls'>>;

export interface RouteMetadata extends Pick<Route, 'id' | 'createdAt'> {
  /** Instruction of the final step when `option` has no `arrive` step. */
  arrivalInstruction: string;
  /** Instruction of the final step when the route ends over 100 m from the destination. */
  roadEndInstruction: string;
}

export function createRoute(option: RouteOption, fields: TripOptions & RouteMetadata): Route {
  const { id, createdAt, destLabel, destLat, destLon, tracking, avoidsTolls = false } = fields;
  const steps = createSteps(option, fields.arrivalInstruction);
  const gapM = getDestinationGapM(option.geometry, { lat: destLat, lon: destLon });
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
    steps: gapM === null ? steps : markRoadEnd(steps, fields.roadEndInstruction),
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

function markRoadEnd(steps: Step[], instruction: string): Step[] {
  return steps.map((step) =>
    step.maneuverType === 'arrive' ? { ...step, instruction, isRoadEnd: true } : step,
  );
}

/** Some routers add the side of the road, as in `arrive-left`. */
function normalizeArrivalType(step: RouteStep): RouteStep {
  return step.maneuverType.startsWith('arrive') ? { ...step, maneuverType: 'arrive' } : step;
}
