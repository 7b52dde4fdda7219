import type { Coordinate, Place } from '@pacenote/contract';

import { getDistanceM } from '../../domain/geo';
import {
  createSelection,
  MAX_ORIGIN_DISTANCE_M,
  offerRoutes,
  type RouteCalculation,
  type RouteSelection,
} from '../../domain/navigation/routeOffer';
import type { RoutePlan } from '../../stores/destinationState';
import type { LocationFix } from '../../types/location';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import type { LocationService } from '../location/locationService';

/** The car moves this far between two updates of the plan from the stored response. */
const MIN_UPDATE_DISTANCE_M = 50;
/** An update costs time in proportion to the route, so a longer route is updated less often. */
const UPDATE_DISTANCE_FRACTION = 0.005;
/**
 * While the car is on an offered route, or after a failure, only every tenth update sends a
 * request.
 */
const UPDATES_PER_REQUEST = 10;

export interface RoutePlannerDependencies {
  apiClient: Pick<ApiClient, 'requestRoute'>;
  locationService: Pick<LocationService, 'getRecentFix'>;
}

/** Keeps the routes to one place, and the driver's choice among them, current as the car moves. */
export class RoutePlanner {
  private readonly routeRequest = new LatestRequest();
  private plan: RoutePlan;
  private calculation: RouteCalculation | null = null;
  private selection: RouteSelection | null = null;
  private isRequestInFlight = false;
  /** The car's position at the last request, the last update and the last offer. */
  private requestPosition: Coordinate | null = null;
  private updatePosition: Coordinate | null = null;
  private offerPosition: Coordinate | null = null;

  constructor(
    private readonly dependencies: RoutePlannerDependencies,
    private readonly place: Place,
    private readonly onPlanChange: (plan: RoutePlan) => void,
  ) {
    this.plan = { status: 'noLocation', place };
  }

  /** Publishes the routes from the current position, or that they are pending, synchronously. */
  async refreshPlan(): Promise<void> {
    const fix = this.dependencies.locationService.getRecentFix();
    if (fix === null) return this.setPlan({ status: 'noLocation', place: this.place });
    if (this.publishOffer(fix)) return;
    this.setPlan({ status: 'routing', place: this.place });
    await this.requestRoutes(fix);
  }

  async handlePositionChange(): Promise<void> {
    const fix = this.dependencies.locationService.getRecentFix();
    if (fix === null || this.plan.status === 'routing') return;
    if (this.plan.status === 'noLocation') return this.refreshPlan();

    const updateDistanceM = this.getUpdateDistanceM();
    if (isWithinDistance(fix, this.updatePosition, updateDistanceM)) return;
    this.updatePosition = fix;
    const hasOffer = this.publishOffer(fix);
    if (!hasOffer && this.plan.status === 'ready') {
      // The last offer stays on screen during the request, so the sheet does not flicker.
      const isOfferRecent = isWithinDistance(
        fix,
        this.offerPosition,
        updateDistanceM + MAX_ORIGIN_DISTANCE_M,
      );
      return isOfferRecent ? this.requestRoutes(fix) : this.refreshPlan();
    }
    if (this.plan.status === 'failed' && this.plan.failure === 'noRoadNearDestination') return;
    if (!isWithinDistance(fix, this.requestPosition, updateDistanceM * UPDATES_PER_REQUEST)) {
      await this.requestRoutes(fix);
    }
  }

  selectRoute(selectedIndex: number): void {
    if (this.plan.status !== 'ready' || !(selectedIndex in this.plan.routes)) return;
    const plan = { ...this.plan, selectedIndex };
    this.selection = createSelection(plan, this.selection);
    this.setPlan(plan);
  }

  getAvoidsTolls(): boolean {
    return this.selection?.avoidsTolls ?? false;
  }

  abortRequest(): void {
    this.routeRequest.abortRequest();
  }

  private async requestRoutes(origin: LocationFix): Promise<void> {
    if (this.isRequestInFlight) return;
    const { apiClient } = this.dependencies;
    this.isRequestInFlight = true;
    this.requestPosition = origin;
    await this.routeRequest.sendRequest(
      (signal) => apiClient.requestRoute(origin, this.place, signal),
      (result) => {
        this.isRequestInFlight = false;
        if (result.status === 'ok') {
          this.calculation = { origin, response: result.value };
          void this.refreshPlan();
        } else if (this.plan.status !== 'ready') {
          this.setPlan({ status: 'failed', place: this.place, failure: result.failure });
        }
      },
    );
  }

  /** Returns false when the stored response has no route from `fix`. */
  private publishOffer(fix: LocationFix): boolean {
    const offer = this.calculation && offerRoutes(this.calculation, fix, this.selection);
    if (offer === null) return false;
    this.updatePosition = fix;
    this.offerPosition = fix;
    this.setPlan({ status: 'ready', place: this.place, ...offer });
    return true;
  }

  private getUpdateDistanceM(): number {
    const routeDistanceM = this.calculation?.response.distanceM ?? 0;
    return Math.max(MIN_UPDATE_DISTANCE_M, routeDistanceM * UPDATE_DISTANCE_FRACTION);
  }

  private setPlan(plan: RoutePlan): void {
    this.plan = plan;
    this.onPlanChange(plan);
  }
}

function isWithinDistance(from: Coordinate, to: Coordinate | null, distanceM: number): boolean {
  return to !== null && getDistanceM(from, to) < distanceM;
}
