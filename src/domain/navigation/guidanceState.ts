import type { Coordinate } from '@pacenote/contract';

import type { Maneuver } from './maneuvers';
import type { RoadIndex } from './roads';
import type { TrimmedLine } from './routeLine';
import type { RouteMatch } from './routeMatching';
import type { RoutePolyline } from './routePolyline';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { Milestone, NavState, Route, Step, TurnArrow } from '../../types/navigation';

export interface GuidanceState {
  route: Route;
  routePolyline: RoutePolyline;
  maneuvers: Maneuver[];
  roadIndex: RoadIndex;
  destinationGapM: number | null;

  navState: NavState;
  lastFix: LocationFix | null;
  /** The smallest age of a fix on arrival, which is the offset between the clock and `ts`. */
  minFixAgeMs: number;
  match: RouteMatch;
  nextManeuverIndex: number;
  turnArrow: TurnArrow | null;
  trimmedLine: TrimmedLine;
  voice: VoiceState;

  offRouteFixCount: number;
  /** Where the car was at the latest reroute request of this trip. */
  rerouteOrigin: Coordinate | null;
  /** Set while a retry is scheduled. */
  retryAtMs: number | null;
  rerouteFailure: ApiFailure | null;

  /** The car has driven to within the arrival radius, and stayed on the route since. */
  hasReachedDestination: boolean;
  isFinished: boolean;
}

interface VoiceState {
  /** The maneuver that was next at the previous update on the route. */
  maneuverIndex: number | null;
  /** Distance at which its next prompt is due: 0 before the final prompt, and null after it. */
  thresholdM: number | null;
  /** Announce the next maneuver however far away it is, because nothing was said of this route. */
  isOpeningDue: boolean;
  /** The driver was told to make a U-turn, and has not followed a route since. */
  isUTurnPending: boolean;
}

export type VoicePrompt =
  | { kind: 'depart'; step: Step }
  | { kind: 'uTurn' }
  /** `distanceM` is null at the maneuver itself. */
  | { kind: 'maneuver'; step: Step; distanceM: number | null; thenSteps: Step[] }
  | { kind: 'arrival' };

export type GuidanceEvent =
  | { type: 'routeStarted' }
  | { type: 'speak'; prompt: VoicePrompt }
  | { type: 'discardWaitingPrompt' }
  | { type: 'milestone'; milestone: Milestone }
  | { type: 'wentOffRoute' }
  /** Replaces any request in flight or scheduled retry. */
  | { type: 'requestRoute'; from: Coordinate; to: Coordinate }
  | { type: 'scheduleRetry'; delayMs: number }
  | { type: 'cancelReroute' }
  | { type: 'finished' };

export interface GuidanceUpdate {
  state: GuidanceState;
  /** Effects for the caller to carry out, in order. */
  events: GuidanceEvent[];
}
