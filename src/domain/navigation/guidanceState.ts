import type { Coordinate } from '@pacenote/contract';

import type { Maneuver } from './maneuvers';
import type { RoadIndex } from './roads';
import type { TrimmedLine } from './routeLine';
import type { RouteMatch } from './routeMatching';
import type { RoutePolyline } from './routePolyline';
import type { VoicePrompt, VoiceState } from './voiceState';
import type { ApiFailure } from '../../types/api';
import type { LocationFix } from '../../types/location';
import type { Milestone, NavState, Route, TurnArrow } from '../../types/navigation';

export interface GuidanceState {
  route: Route;
  routePolyline: RoutePolyline;
  maneuvers: Maneuver[];
  roadIndex: RoadIndex;
  destinationGapM: number | null;

  /** The time of the latest input, on the timeline of `LocationFix.ts`. */
  timeMs: number;
  lastFix: LocationFix | null;
  match: RouteMatch;
  /** Follows fixes only. Milestones, arrival and storage read it. */
  navState: NavState;
  position: GuidancePosition;
  /** The recent maximum speed. It decays linearly towards the current speed. */
  recentTopSpeedMps: number;
  /** Consecutive fixes off the route. */
  offRouteFixCount: number;
  /** Consecutive fixes whose heading is opposite to the route's. A stop does not reset it. */
  opposedFixCount: number;
  /** Set from leaving the route until the car is on a route again. */
  detour: Detour | null;
  reroute: RerouteState;
  voice: VoiceState;

  /** The car has driven to within the arrival radius, and stayed on the route since. */
  hasReachedDestination: boolean;
  isFinished: boolean;
}

/**
 * The position for the banner, the route line and the prompts: the match, or an estimate in a
 * tunnel.
 */
export interface GuidancePosition {
  alongTrackM: number;
  isEstimated: boolean;
  nextManeuverIndex: number;
  turnArrow: TurnArrow | null;
  trimmedLine: TrimmedLine;
}

export interface Detour {
  /** The distance of the trip up to `anchor`. */
  tripDistanceM: number;
  /** Null before the first fix of a trip that starts wherever the car is. */
  anchor: Coordinate | null;
}

/**
 * A response that the car cannot follow leads to the next attempt.
 * - `first`: from the car.
 * - `lookahead`: from where the car will be when the response arrives, if the road is straight.
 * - `last`: from the car again.
 */
export type RerouteAttempt = 'first' | 'lookahead' | 'last';

export interface RerouteState {
  /** The latest request of this trip. */
  request: { from: Coordinate; sentAtMs: number; attempt: RerouteAttempt } | null;
  /** Set while a retry is scheduled. */
  retryAtMs: number | null;
  /** Set after a client error. */
  failure: ApiFailure | null;
}

export type GuidanceEvent =
  | { type: 'speak'; prompt: VoicePrompt }
  | { type: 'discardPendingPrompt' }
  | { type: 'routeReplaced' }
  | { type: 'milestone'; milestone: Milestone }
  | { type: 'wentOffRoute' }
  /** Replaces any request in flight. */
  | { type: 'requestRoute'; from: Coordinate; to: Coordinate }
  | { type: 'cancelReroute' }
  | { type: 'finished' };

export interface GuidanceUpdate {
  state: GuidanceState;
  /** Effects for the caller to execute, in order. */
  events: GuidanceEvent[];
}

export type Transition = (state: GuidanceState) => GuidanceUpdate;

/** Runs `transitions` in order after `update`, until one finishes guidance. */
export function applyTransitions(
  update: GuidanceUpdate,
  transitions: Transition[],
): GuidanceUpdate {
  let { state, events } = update;
  for (const transition of transitions) {
    if (state.isFinished) break;
    const result = transition(state);
    state = result.state;
    if (result.events.length > 0) events = events.concat(result.events);
  }
  return { state, events };
}
