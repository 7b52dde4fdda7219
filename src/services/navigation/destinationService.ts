import type { Coordinate, Place } from '@pacenote/contract';

import type { NavigationService } from './navigationService';
import { getDistanceM, wrapDegrees } from '../../domain/geo';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { RoutePlan } from '../../stores/destinationState';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import type { RecentPlacesService } from '../search/recentPlacesService';

/** Five decimals of a degree are about 1 m. */
const PIN_DECIMALS = 5;
/** A larger step between two positions means that the first was cached or coarse. */
const MAX_ORIGIN_SHIFT_M = 200;

interface Dependencies {
  apiClient: Pick<ApiClient, 'requestRoute'>;
  navigationService: Pick<NavigationService, 'startTrip'>;
  recentPlacesService: Pick<RecentPlacesService, 'addPlace'>;
  stores: Stores;
}

/** Plans the route to a destination, until the driver starts or dismisses it. */
export class DestinationService {
  private readonly routeRequest = new LatestRequest();

  constructor(private readonly dependencies: Dependencies) {
    dependencies.stores.location.subscribe(({ lastFix }, { lastFix: previousFix }) => {
      if (lastFix === null) return;
      const isOriginOutdated =
        previousFix === null || getDistanceM(previousFix, lastFix) > MAX_ORIGIN_SHIFT_M;
      if (isOriginOutdated) void this.retryRoute();
    });
  }

  async selectPlace(place: Place): Promise<void> {
    await Promise.all([
      this.planRoute(place),
      this.dependencies.recentPlacesService.addPlace(place),
    ]);
  }

  /** A long press can be accidental, so the pin joins the recent places only when started. */
  dropPin({ lat, lon: mapLon }: Coordinate): Promise<void> {
    // A map panned across the antimeridian reports longitudes beyond ±180.
    const lon = wrapDegrees(mapLon);
    const address = `${lat.toFixed(PIN_DECIMALS)}, ${lon.toFixed(PIN_DECIMALS)}`;
    return this.planRoute({ name: messages.navigation.droppedPin, address, lat, lon });
  }

  async retryRoute(): Promise<void> {
    const plan = this.getPlan();
    if (plan !== null) await this.planRoute(plan.place);
  }

  selectRoute(selectedIndex: number): void {
    const plan = this.getPlan();
    if (plan?.status === 'ready') this.setPlan({ ...plan, selectedIndex });
  }

  clearPlan(): void {
    this.routeRequest.abortRequest();
    this.setPlan(null);
  }

  /** Sets the trip synchronously. Does nothing unless the plan is `ready`. */
  async startPlannedTrip(tracking: boolean): Promise<void> {
    const { navigationService, recentPlacesService } = this.dependencies;
    const plan = this.getPlan();
    if (plan?.status !== 'ready') return;

    const { place } = plan;
    const route = plan.routes[plan.selectedIndex];
    const options = { destLabel: place.name, destLat: place.lat, destLon: place.lon, tracking };
    const tripStart = navigationService.startTrip(route, options);
    this.clearPlan();
    await Promise.all([tripStart, recentPlacesService.addPlace(place)]);
  }

  private async planRoute(place: Place): Promise<void> {
    const { apiClient, stores } = this.dependencies;
    const { lastFix } = stores.location.getState();
    if (lastFix === null) {
      this.routeRequest.abortRequest();
      this.setPlan({ status: 'noLocation', place });
      return;
    }
    this.setPlan({ status: 'routing', place });
    await this.routeRequest.sendRequest(
      (signal) => apiClient.requestRoute(lastFix, place, signal),
      (result) =>
        this.setPlan(
          result.status === 'ok'
            ? { status: 'ready', place, routes: [result.value], selectedIndex: 0 }
            : { status: 'failed', place, failure: result.failure },
        ),
    );
  }

  private getPlan(): RoutePlan | null {
    return this.dependencies.stores.destination.getState().plan;
  }

  private setPlan(plan: RoutePlan | null): void {
    this.dependencies.stores.destination.setState({ plan });
  }
}
