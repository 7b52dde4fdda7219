import type { Place, RouteOption } from '@pacenote/contract';

import type { ApiFailure } from '../types/api';

export interface ReadyPlan {
  status: 'ready';
  place: Place;
  /** One to three, the recommended route first. */
  routes: RouteOption[];
  selectedIndex: number;
}

export type RoutePlan =
  | { status: 'noLocation'; place: Place }
  | { status: 'routing'; place: Place }
  | { status: 'failed'; place: Place; failure: ApiFailure }
  | ReadyPlan;

export interface DestinationState {
  /** The destination being previewed. A trip in progress continues until this one starts. */
  plan: RoutePlan | null;
  /** Whether the plan starts as a tracked route. */
  isTracking: boolean;
  /** Newest first. */
  recentPlaces: Place[];
}

export const INITIAL_DESTINATION_STATE: DestinationState = {
  plan: null,
  isTracking: false,
  recentPlaces: [],
};
