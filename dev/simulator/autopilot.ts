import { findCruiseRoad, type RouteSource } from './cruiseRoad';
import { findDetourRoad } from './detourRoad';
import { findMissedTurnRoad } from './missedTurnRoad';
import { createRoad, findPositionOnRoadM, type Road } from './road';
import { MAX_BRAKING_KMH_PER_S, MAX_TURNING_SPEED_KMH, type Vehicle } from './vehicle';
import type { DriveMode, World } from './world';
import type { Trip } from '../../src/stores/navigationState';
import type { AppDependencies } from '../../src/types/dependencies';
import { createRandom } from '../servers/sampleTown/random';

/** A standstill long enough to arm the timer, then 100 km/h in about 7 s. */
const LAUNCH_SPEEDS_KMH = [0, 0, 0, 19, 37, 53, 67, 79, 90, 99, 107];

interface Dependencies extends Pick<AppDependencies, 'logger'> {
  world: World;
  vehicle: Vehicle;
  routeSource: RouteSource;
}

interface Leg {
  road: Road;
  /** The action at the end of `road`. With `wait` the car is stationary until the route changes. */
  endAction: 'park' | 'wait' | 'cruise';
}

/**
 * Chooses the vehicle's road and speed. The car changes to a new road where it already drives along
 * it. Otherwise it drives on, and steers towards the new road only when `canTurn` allows it.
 */
export class Autopilot {
  private readonly getRandom = createRandom(1_299_709);
  private trip: Trip | null = null;
  private scriptedSpeedsKmh: number[] = [];
  private pendingLeg: Leg | null = null;
  private endAction: Leg['endAction'] = 'park';
  /** The road that leaves the route at the turn to miss. The car joins it once aligned with it. */
  private missedTurnRoad: Road | null = null;
  private roadRequest: Promise<Road | null> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** While it drives a trip, the vehicle follows each new route, and parks when the trip ends. */
  setTrip(trip: Trip | null): void {
    const { driveMode } = this.dependencies.world.getState();
    const isNewRoute = trip?.route.id !== this.trip?.route.id;
    this.trip = trip;
    if (isNewRoute && (driveMode === 'route' || driveMode === 'missTurn')) this.driveRoute();
  }

  driveRoute(): void {
    this.setMode(this.trip ? 'route' : 'parked');
    if (this.trip) this.pendingLeg = { road: createRoad(this.trip.route), endAction: 'park' };
  }

  /** Takes another real road at the next junction, and drives on until there is a new route. */
  missNextTurn(): void {
    if (this.trip === null) return;
    const { routeSource, world } = this.dependencies;
    const { route, navState } = this.trip;
    this.driveRoute();
    world.setState({ driveMode: 'missTurn' });
    this.loadRoad(findMissedTurnRoad(routeSource, route, navState.progressM), (road) => {
      this.missedTurnRoad = road;
      if (road === null) world.setState({ driveMode: 'route' });
    });
  }

  /** Drives off the road, as into a car park, then waits for a new route. */
  leaveRoute(): void {
    if (this.trip === null) return;
    const { vehicle } = this.dependencies;
    this.setMode('route');
    vehicle.joinRoad(findDetourRoad(vehicle.pose, this.trip.route), 0);
    this.endAction = 'wait';
  }

  cruiseRoads(): void {
    this.setMode('cruise');
    this.endAction = 'cruise';
    if (this.dependencies.vehicle.getRemainingDistanceM() === 0) this.loadCruiseRoad();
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

  /** Also cancels a launch and every road that the car has not joined yet. */
  setMode(driveMode: DriveMode): void {
    this.scriptedSpeedsKmh = [];
    this.pendingLeg = null;
    this.missedTurnRoad = null;
    this.roadRequest = null;
    this.dependencies.world.setState({ driveMode });
  }

  advanceOneSecond(): void {
    const { vehicle, world } = this.dependencies;
    this.joinPendingLeg();
    if (this.missedTurnRoad && this.joinWhereAligned(this.missedTurnRoad)) {
      this.missedTurnRoad = null;
      this.endAction = 'cruise';
    }
    const scriptedSpeedKmh = this.scriptedSpeedsKmh.shift();
    if (scriptedSpeedKmh !== undefined) return vehicle.moveOneSecond(scriptedSpeedKmh);

    const { driveMode, targetSpeedKmh } = world.getState();
    if (driveMode === 'parked') return vehicle.driveOneSecond(0);
    const isBrakingToTurn = this.pendingLeg !== null && this.canTurn(this.pendingLeg.road);
    vehicle.driveOneSecond(isBrakingToTurn ? MAX_TURNING_SPEED_KMH : targetSpeedKmh);
    if (vehicle.getRemainingDistanceM() === 0) this.handleRoadEnd();
  }

  private joinPendingLeg(): void {
    if (this.pendingLeg === null) return;
    const { vehicle } = this.dependencies;
    const { road, endAction } = this.pendingLeg;
    if (!this.joinWhereAligned(road)) {
      if (!this.canTurn(road) || vehicle.speedKmh > MAX_TURNING_SPEED_KMH) return;
      vehicle.turnOntoRoad(road);
    }
    this.pendingLeg = null;
    this.endAction = endAction;
  }

  /** Returns false when the car is not driving along `road`. */
  private joinWhereAligned(road: Road): boolean {
    const { vehicle } = this.dependencies;
    const positionM = findPositionOnRoadM(road, vehicle.pose);
    if (positionM !== null) vehicle.joinRoad(road, positionM);
    return positionM !== null;
  }

  /** A `road` without segments is a line across open ground, as the fake backend returns. */
  private canTurn(road: Road): boolean {
    const { vehicle } = this.dependencies;
    if (road.roadIndex.segments.length === 0 || vehicle.getRemainingDistanceM() === 0) return true;
    if (vehicle.getRoadSegment()?.isOneWay) return false;
    return vehicle.speedKmh === 0 || this.trip?.isUTurnRequired === true;
  }

  private handleRoadEnd(): void {
    if (this.pendingLeg !== null || this.roadRequest !== null) return;
    if (this.endAction === 'park') this.setMode('parked');
    if (this.endAction === 'cruise') this.loadCruiseRoad();
  }

  private loadCruiseRoad(): void {
    const { routeSource, vehicle } = this.dependencies;
    this.loadRoad(findCruiseRoad(routeSource, vehicle.pose, this.getRandom), (road) => {
      this.pendingLeg = { road, endAction: 'cruise' };
    });
  }

  /** `handleRoad` runs unless the mode has been set again in the meantime. */
  private loadRoad<Result extends Road | null>(
    request: Promise<Result>,
    handleRoad: (road: Result) => void,
  ): void {
    this.roadRequest = request;
    request.then(
      (road) => {
        if (this.roadRequest !== request) return;
        this.roadRequest = null;
        handleRoad(road);
      },
      (error: unknown) => this.dependencies.logger.logError('Failed to find a road', error),
    );
  }
}
