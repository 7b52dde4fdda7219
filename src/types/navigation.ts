import type { DrivingSide, LonLat, RoadSegment, RouteStep } from '@pacenote/contract';

export interface Step extends RouteStep {
  index: number;
  /** Set on the last step when the route ends over 100 m from the destination. */
  isRoadEnd?: boolean;
}

export type Milestone = 50 | 80;

export interface Route {
  id: string;
  destLabel: string;
  destLat: number;
  destLon: number;
  geometry: LonLat[];
  totalDistanceM: number;
  totalTimeS: number;
  steps: Step[];
  /** Empty when the backend sent none. */
  roadSegments: RoadSegment[];
  drivingSide: DrivingSide;
  tracking: boolean;
  /** Whether a reroute prefers a route without tolls. */
  avoidsTolls: boolean;
  milestonesFired: Milestone[];
  /** The distance driven on this trip, off the route too, minus the progress on this route. */
  completedDistanceM: number;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export interface NavState {
  routeId: string;
  progressM: number;
  /** Integer from 0 to 100, over the whole trip. */
  percent: number;
  state: 'idle' | 'routing' | 'navigating' | 'offRoute' | 'recalculating' | 'noSignal' | 'arrived';
  retryCount: number;
}

/**
 * A line as consecutive parts that share their end points. A part keeps its array identity while
 * it is unchanged, so the map converts only what a fix changed. A part can be empty.
 */
export type RouteLine = LonLat[][];

/** The route on either side of a maneuver's point, which both parts include. */
export interface TurnArrow {
  approach: LonLat[];
  exit: LonLat[];
}
