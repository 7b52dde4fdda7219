import type { Coordinate, Lane } from '@pacenote/contract';

import type { ApiFailure } from '../types/api';
import type { NavState, Route, RouteLine, Step, TurnArrow } from '../types/navigation';

/** The displayed state of the trip in progress, for the phone and the car. */
export interface Trip {
  route: Route;
  navState: NavState;
  /** The route from the matched position onwards. */
  routeLine: RouteLine;
  /** The next maneuver ahead, or the roundabout that the car is on. */
  nextStep: Step;
  /** The maneuver after `nextStep`, when it follows closely. */
  thenStep: Step | null;
  /** On a roundabout, the distance to its exit. */
  distanceToManeuverM: number;
  /** The lanes of `nextStep`, from when the junction is near until it is reached. */
  lanes: Lane[] | null;
  /** Null while `nextStep` is far away, and for arrival. Keeps its identity for one maneuver. */
  turnArrow: TurnArrow | null;
  /** Of the road that the car is on. Null when the map has none, and off the route. */
  roadName: string | null;
  speedLimitKmh: number | null;
  remainingDistanceM: number;
  remainingTimeS: number;
  /** The distance driven since Start, off the route too. */
  tripDistanceM: number;
  /** How far the route ends from the destination, when that is over 100 m. */
  destinationGapM: number | null;
  /**
   * The position on the line. Null before the first fix, off the line and while the heading is
   * opposite to the route.
   */
  snappedPosition: (Coordinate & { bearingDeg: number }) | null;
  /** True in a tunnel without fixes. Every field but `navState` then derives from the estimate. */
  isPositionEstimated: boolean;
  /** True while the heading is opposite to the route, in any `navState.state`. */
  isUTurnRequired: boolean;
  /** Set when a reroute failed with a client error, which is not retried on a timer. */
  rerouteFailure: ApiFailure | null;
  /** True once the route's end is reached. `arrived` can begin earlier. */
  isGuidanceFinished: boolean;
}

export interface NavigationState {
  trip: Trip | null;
  /** The route that was active when the app was last killed. */
  resumableRoute: Route | null;
}

export const INITIAL_NAVIGATION_STATE: NavigationState = { trip: null, resumableRoute: null };
