import type { LonLat } from '@pacenote/contract';

import { findCruisePath, type RouteSource } from './cruisePath';
import { findDetourPath } from './detourPath';
import { MAX_BRAKING_KMH_PER_S, type Vehicle } from './vehicle';
import type { DriveMode, World } from './world';
import type { Trip } from '../../src/stores/navigationState';

/** A standstill long enough to arm the timer, then 100 km/h in about 7 s. */
const LAUNCH_SPEEDS_KMH = [0, 0, 0, 19, 37, 53, 67, 79, 90, 99, 107];

interface Dependencies {
  world: World;
  vehicle: Vehicle;
  routeSource: RouteSource;
}

/** Chooses the vehicle's path and speed. */
export class Autopilot {
  private trip: Trip | null = null;
  private scriptedSpeedsKmh: number[] = [];
  private isOnDetour = false;
  private cruiseRequest: Promise<LonLat[]> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** In `route` mode the vehicle follows each new route, and parks when the trip ends. */
  setTrip(trip: Trip | null): void {
    const isNewRoute = trip?.route.id !== this.trip?.route.id;
    this.trip = trip;
    if (isNewRoute && this.dependencies.world.getState().driveMode === 'route') this.driveRoute();
  }

  driveRoute(): void {
    this.setMode(this.trip ? 'route' : 'parked');
    if (this.trip) this.dependencies.vehicle.setPath(this.trip.routeLine.flat());
  }

  /** Drives off the route, then waits for a new route. */
  leaveRoute(): void {
    if (this.trip === null) return;
    const { vehicle } = this.dependencies;
    this.setMode('route');
    this.isOnDetour = true;
    vehicle.setPath(findDetourPath(vehicle.pose, this.trip.route.geometry));
  }

  cruiseRoads(): void {
    this.setMode('cruise');
    void this.loadCruisePath();
  }

  /** Brakes to a standstill, accelerates past 100 km/h, then drives on. */
  startLaunch(): void {
    if (this.trip) this.driveRoute();
    else this.cruiseRoads();
    const { speedKmh } = this.dependencies.vehicle;
    const brakingSpeedsKmh = Array.from(
      { length: Math.floor(speedKmh / MAX_BRAKING_KMH_PER_S) },
      (_, index) => speedKmh - (index + 1) * MAX_BRAKING_KMH_PER_S,
    );
    this.scriptedSpeedsKmh = [...brakingSpeedsKmh, ...LAUNCH_SPEEDS_KMH];
  }

  /** Also cancels a launch, a detour and a pending cruise request. */
  setMode(driveMode: DriveMode): void {
    this.scriptedSpeedsKmh = [];
    this.isOnDetour = false;
    this.cruiseRequest = null;
    this.dependencies.world.setState({ driveMode });
  }

  advanceOneSecond(): void {
    const { vehicle, world } = this.dependencies;
    const { driveMode, targetSpeedKmh } = world.getState();
    const scriptedSpeedKmh = this.scriptedSpeedsKmh.shift();
    if (scriptedSpeedKmh !== undefined) {
      vehicle.moveOneSecond(scriptedSpeedKmh);
      return;
    }
    vehicle.driveOneSecond(driveMode === 'parked' ? 0 : targetSpeedKmh);
    if (vehicle.getRemainingDistanceM() > 0) return;
    if (driveMode === 'cruise' && this.cruiseRequest === null) void this.loadCruisePath();
    if (driveMode === 'route' && !this.isOnDetour) this.setMode('parked');
  }

  private async loadCruisePath(): Promise<void> {
    const { routeSource, vehicle } = this.dependencies;
    const request = findCruisePath(routeSource, vehicle.pose);
    this.cruiseRequest = request;
    const geometry = await request;
    if (this.cruiseRequest !== request) return;
    this.cruiseRequest = null;
    vehicle.setPath(geometry);
  }
}
