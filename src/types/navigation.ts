import type { DrivingSide, LonLat, RouteStep } from '@pacenote/contract';

export interface Step extends RouteStep {
  index: number;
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
  drivingSide: DrivingSide;
  tracking: boolean;
  milestonesFired: Milestone[];
  /** Progress made on the earlier routes of the same trip. */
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
