import { type RoutePolyline, slicePolyline } from './routePolyline';
import type { Route, Step, TurnArrow } from '../../types/navigation';

/** A maneuver stays current this far beyond its end, so noise at a stop line cannot skip it. */
const COMPLETION_DISTANCE_M = 10;
/** Assumed for a roundabout step without `roundaboutExitIndex`. */
const DEFAULT_ROUNDABOUT_LENGTH_M = 40;
const CLOSE_MANEUVER_DISTANCE_M = 150;
const TURN_ARROW_PART_LENGTH_M = 150;

/** A step located on the route's polyline. `maneuvers[i]` belongs to `steps[i]`. */
export interface Maneuver {
  step: Step;
  alongTrackM: number;
  /** The exit of a roundabout, or `alongTrackM`. */
  exitM: number;
  /** Where the following maneuver becomes the next one. */
  completionM: number;
  /** Travel time from this maneuver to the end of the route. */
  remainingTimeS: number;
}

export function createManeuvers(route: Route, routePolyline: RoutePolyline): Maneuver[] {
  const { geometryDistancesM, lengthM } = routePolyline;
  let stepsTimeS = route.steps.reduce((sumS, step) => sumS + step.timeS, 0);
  // The part of `totalTimeS` that belongs to no step is distributed evenly over the route.
  const unassignedTimeS = Math.max(0, route.totalTimeS - stepsTimeS);

  return route.steps.map((step, index) => {
    const alongTrackM = geometryDistancesM[step.fromIndex];
    const exitM = geometryDistancesM[step.roundaboutExitIndex ?? step.fromIndex];
    const followingM = geometryDistancesM[route.steps[index + 1]?.fromIndex] ?? Infinity;
    const completionM = Math.min(exitM + getCompletionDistanceM(step), (exitM + followingM) / 2);
    const remainingFraction = lengthM > 0 ? 1 - alongTrackM / lengthM : 0;
    const remainingTimeS = stepsTimeS + unassignedTimeS * remainingFraction;
    stepsTimeS -= step.timeS;
    return { step, alongTrackM, exitM, completionM, remainingTimeS };
  });
}

function getCompletionDistanceM({ maneuverType, roundaboutExitIndex }: Step): number {
  if (maneuverType === 'depart') return 0;
  const isExitUnknown = maneuverType === 'roundabout' && roundaboutExitIndex === undefined;
  return COMPLETION_DISTANCE_M + (isExitUnknown ? DEFAULT_ROUNDABOUT_LENGTH_M : 0);
}

/** The first maneuver that is not complete at `progressM`, searched outwards from `startIndex`. */
export function findNextManeuverIndex(
  maneuvers: Maneuver[],
  startIndex: number,
  progressM: number,
): number {
  let index = startIndex;
  while (index > 0 && progressM < maneuvers[index - 1].completionM) index -= 1;
  while (index < maneuvers.length - 1 && progressM >= maneuvers[index].completionM) index += 1;
  return index;
}

/** Distance from the exit of a maneuver to the following one, or `Infinity` for the last one. */
export function getStepLengthM(maneuvers: Maneuver[], index: number): number {
  return index + 1 < maneuvers.length
    ? maneuvers[index + 1].alongTrackM - maneuvers[index].exitM
    : Infinity;
}

/** The step after `index`, when it follows closely. */
export function getThenStep(maneuvers: Maneuver[], index: number): Step | null {
  return getStepLengthM(maneuvers, index) <= CLOSE_MANEUVER_DISTANCE_M
    ? maneuvers[index + 1].step
    : null;
}

export function createTurnArrow(
  routePolyline: RoutePolyline,
  maneuvers: Maneuver[],
  index: number,
): TurnArrow | null {
  const { step, alongTrackM, exitM } = maneuvers[index];
  if (step.maneuverType === 'arrive' || exitM === 0 || exitM === routePolyline.lengthM) return null;
  const startM = Math.min(alongTrackM, exitM - TURN_ARROW_PART_LENGTH_M);
  // Beyond a U-turn, the arrow would overlap itself and its head would point backwards.
  const next = maneuvers.at(index + 1);
  const isBeforeUTurn =
    next !== undefined && next.step.maneuverType.startsWith('uturn') && next.alongTrackM > exitM;
  const endM = Math.min(
    exitM + TURN_ARROW_PART_LENGTH_M,
    isBeforeUTurn ? next.alongTrackM : Infinity,
  );
  return {
    approach: slicePolyline(routePolyline, startM, exitM),
    exit: slicePolyline(routePolyline, exitM, endM),
  };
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
