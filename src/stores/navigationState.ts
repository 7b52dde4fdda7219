import type { Coordinate } from '@pacenote/contract';

import type { ApiFailure } from '../types/api';
import type { NavState, Route, RouteLine, Step } from '../types/navigation';

/** What the phone and the car display show of the trip in progress. */
export interface Trip {
  route: Route;
  navState: NavState;
  /** The route from the matched position onwards. */
  routeLine: RouteLine;
  /** The next maneuver ahead. */
  nextStep: Step;
  /** The maneuver after `nextStep`, when it follows closely. */
  thenStep: Step | null;
  distanceToManeuverM: number;
  remainingDistanceM: number;
  remainingTimeS: number;
  /** The car's position on the line. Null before the first fix and while away from the line. */
  snappedPosition: (Coordinate & { bearingDeg: number }) | null;
  /** Set when the backend refused a reroute, which only the driver retries. */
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
