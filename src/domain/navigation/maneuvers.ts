import type { RoutePolyline } from './routePolyline';
import type { Route, Step } from '../../types/navigation';

/** A maneuver stays current this far beyond its point, so noise at a stop line cannot skip it. */
export const MANEUVER_LENGTH_M = 10;
/** A roundabout's point is its entry, and the driver needs the exit number until leaving it. */
const ROUNDABOUT_LENGTH_M = 50;
const CLOSE_MANEUVER_DISTANCE_M = 150;

/** A step located on the route's polyline. `maneuvers[i]` belongs to `steps[i]`. */
export interface Maneuver {
  step: Step;
  alongTrackM: number;
  /** Travel time from this maneuver to the end of the route. */
  remainingTimeS: number;
}

export function createManeuvers(route: Route, routePolyline: RoutePolyline): Maneuver[] {
  const { geometryDistancesM, lengthM } = routePolyline;
  let stepsTimeS = route.steps.reduce((sumS, step) => sumS + step.timeS, 0);
  // Time that no step accounts for is spread evenly over the route.
  const unassignedTimeS = Math.max(0, route.totalTimeS - stepsTimeS);

  return route.steps.map((step) => {
    const alongTrackM = geometryDistancesM[step.fromIndex];
    const remainingFraction = lengthM > 0 ? 1 - alongTrackM / lengthM : 0;
    const remainingTimeS = stepsTimeS + unassignedTimeS * remainingFraction;
    stepsTimeS -= step.timeS;
    return { step, alongTrackM, remainingTimeS };
  });
}

/** The first maneuver from `startIndex` that is not complete. The last one never completes. */
export function findNextManeuverIndex(
  maneuvers: Maneuver[],
  startIndex: number,
  progressM: number,
): number {
  let index = startIndex;
  while (index < maneuvers.length - 1 && progressM >= getCompletionDistanceM(maneuvers, index)) {
    index += 1;
  }
  return index;
}

function getCompletionDistanceM(maneuvers: Maneuver[], index: number): number {
  const { step, alongTrackM } = maneuvers[index];
  if (step.maneuverType === 'depart') return alongTrackM;
  const lengthM = step.maneuverType === 'roundabout' ? ROUNDABOUT_LENGTH_M : MANEUVER_LENGTH_M;
  return alongTrackM + Math.min(lengthM, getStepLengthM(maneuvers, index) / 2);
}

/** Distance to the following maneuver, or `Infinity` for the last one. */
export function getStepLengthM(maneuvers: Maneuver[], index: number): number {
  return index + 1 < maneuvers.length
    ? maneuvers[index + 1].alongTrackM - maneuvers[index].alongTrackM
    : Infinity;
}

/** The step after `index`, when it follows closely. */
export function getThenStep(maneuvers: Maneuver[], index: number): Step | null {
  return getStepLengthM(maneuvers, index) <= CLOSE_MANEUVER_DISTANCE_M
    ? maneuvers[index + 1].step
    : null;
}

/** Interpolates between the maneuvers on either side of `progressM`. */
export function getRemainingTimeS(
  route: Route,
  maneuvers: Maneuver[],
  nextIndex: number,
  progressM: number,
): number {
  const aheadIndex = progressM < maneuvers[nextIndex].alongTrackM ? nextIndex : nextIndex + 1;
  if (aheadIndex === maneuvers.length) return 0;
  const ahead = maneuvers[aheadIndex];
  const behind =
    aheadIndex > 0
      ? maneuvers[aheadIndex - 1]
      : { alongTrackM: 0, remainingTimeS: route.totalTimeS };
  const fraction = (progressM - behind.alongTrackM) / (ahead.alongTrackM - behind.alongTrackM);
  return behind.remainingTimeS + (ahead.remainingTimeS - behind.remainingTimeS) * fraction;
}
