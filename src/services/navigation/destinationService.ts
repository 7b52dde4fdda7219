import type { Coordinate, Place } from '@pacenote/contract';

import type { NavigationService } from './navigationService';
import { RoutePlanner, type RoutePlannerDependencies } from './routePlanner';
import { wrapDegrees } from '../../domain/geo';
import type { Stores } from '../../stores';
import type { ReadyPlan, RoutePlan } from '../../stores/destinationState';
import type { AppDependencies } from '../../types/dependencies';
import { createPinPlace } from '../search/placeText';
import type { RecentPlacesService } from '../search/recentPlacesService';

interface Dependencies
  extends RoutePlannerDependencies, Pick<AppDependencies, 'appLifecycle' | 'carSurface'> {
  navigationService: Pick<NavigationService, 'startTrip'>;
  recentPlacesService: Pick<RecentPlacesService, 'addPlace'>;
  stores: Stores;
}

/** Holds the one plan of the phone and the car, until the driver starts or dismisses it. */
export class DestinationService {
  private planner: RoutePlanner | null = null;
  /** Start was pressed, and the trip begins with the next `ready` plan. */
  private isStartPending = false;

  constructor(private readonly dependencies: Dependencies) {}

  /**
   * An update can send the position to the backend, so a plan is updated only while it is displayed
   * or Start is pending.
   */
  async handlePositionChange(): Promise<void> {
    const { appLifecycle, carSurface } = this.dependencies;
    if (this.isStartPending || appLifecycle.isInForeground() || carSurface.isConnected()) {
      await this.planner?.handlePositionChange();
    }
  }

  async selectPlace(place: Place): Promise<void> {
    await Promise.all([
      this.planRoute(place),
      this.dependencies.recentPlacesService.addPlace(place),
    ]);
  }

  /** A long press can be accidental, so the pin is added to the recent places only at Start. */
  dropPin({ lat, lon }: Coordinate): Promise<void> {
    // A map panned across the antimeridian reports longitudes beyond ±180.
    return this.planRoute(createPinPlace({ lat, lon: wrapDegrees(lon) }));
  }

  async retryRoute(): Promise<void> {
    await this.planner?.refreshPlan();
  }

  selectRoute(routeIndex: number): void {
    this.planner?.selectRoute(routeIndex);
  }

  setTracking(isTracking: boolean): void {
    this.dependencies.stores.destination.setState({ isTracking });
  }

  clearPlan(): void {
    this.replacePlanner(null);
    this.dependencies.stores.destination.setState({ plan: null, isTracking: false });
  }

  /**
   * Does nothing unless the plan is `ready`. Sets the trip synchronously when the plan has a route
   * from the car's current position, and otherwise as soon as it has one.
   */
  async startPlannedTrip(): Promise<void> {
    const plan = this.getPlan();
    if (this.planner === null || plan?.status !== 'ready') return;
    // The route on screen is the driver's choice, also when it was preselected.
    this.planner.selectRoute(plan.selectedIndex);
    const refresh = this.planner.refreshPlan();
    const currentPlan = this.getPlan();
    if (currentPlan?.status === 'ready') return this.startTrip(currentPlan);
    this.isStartPending = true;
    await refresh;
  }

  private planRoute(place: Place): Promise<void> {
    const planner = new RoutePlanner(this.dependencies, place, (plan) => this.handlePlan(plan));
    this.replacePlanner(planner);
    return planner.refreshPlan();
  }

  private replacePlanner(planner: RoutePlanner | null): void {
    this.planner?.abortRequest();
    this.planner = planner;
    this.isStartPending = false;
  }

  private handlePlan(plan: RoutePlan): void {
    if (plan.status === 'failed') this.isStartPending = false;
    if (plan.status === 'ready' && this.isStartPending) void this.startTrip(plan);
    else this.dependencies.stores.destination.setState({ plan });
  }

  private getPlan(): RoutePlan | null {
    return this.dependencies.stores.destination.getState().plan;
  }

  private async startTrip({ place, routes, selectedIndex }: ReadyPlan): Promise<void> {
    const { navigationService, recentPlacesService, stores } = this.dependencies;
    const tripStart = navigationService.startTrip(routes[selectedIndex], {
      destLabel: place.name,
      destLat: place.lat,
      destLon: place.lon,
      tracking: stores.destination.getState().isTracking,
      avoidsTolls: this.planner?.getAvoidsTolls(),
    });
    this.clearPlan();
    await Promise.all([tripStart, recentPlacesService.addPlace(place)]);
  }
}
