import { coordinateSchema } from '@pacenote/contract';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { Autopilot } from './autopilot';
import type { RouteSource } from './cruiseRoad';
import { GpsReceiver } from './gpsReceiver';
import { SimulatedClock } from './simulatedClock';
import { SimulatedLocationProvider } from './simulatedLocationProvider';
import { rebaseTrace } from './trace';
import { Vehicle } from './vehicle';
import type { World } from './world';
import type { App } from '../../src/services/createApp';
import { readStoredValue } from '../../src/services/storedValue';
import type { AppDependencies } from '../../src/types/dependencies';
import type { LocationFix, LocationProvider } from '../../src/types/location';

const FIX_INTERVAL_MS = 1000;
const TICK_INTERVAL_MS = 200;
/** A tick generates fixes for at most this duration, for example after a system suspend. */
const MAX_CATCH_UP_MS = 120_000;
const STORAGE_KEY = 'dev.simulator';

const snapshotSchema = z.object({
  /** The region's center when `pose` was stored. */
  regionCenter: coordinateSchema,
  pose: z.object({ lat: z.number(), lon: z.number(), headingDeg: z.number() }),
  clockOffsetMs: z.number(),
  access: z.object({
    permission: z.enum(['undetermined', 'denied', 'whileUsing', 'always']),
    isPrecise: z.boolean(),
    isServiceEnabled: z.boolean(),
  }),
});

interface Dependencies extends Pick<AppDependencies, 'config' | 'keyValueStorage' | 'logger'> {
  world: World;
  routeSource: RouteSource;
  /** The device's location provider, on the phone entry only. */
  locationProvider?: LocationProvider;
}

/** Advances the clock and produces one fix for each of its seconds. */
export class Simulator {
  readonly clock = new SimulatedClock();
  readonly locationProvider: SimulatedLocationProvider;
  readonly autopilot: Autopilot;
  readonly gpsReceiver: GpsReceiver;
  private readonly vehicle: Vehicle;
  private lastFixTimeMs = 0;
  private pendingTraceFixes: LocationFix[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { config, locationProvider: deviceProvider, logger, routeSource, world } = dependencies;
    this.vehicle = new Vehicle({ ...config.defaultCenter, headingDeg: 0 });
    this.autopilot = new Autopilot({ logger, routeSource, vehicle: this.vehicle, world });
    this.gpsReceiver = new GpsReceiver(world);
    this.locationProvider = new SimulatedLocationProvider(world, deviceProvider);
    deviceProvider?.setFixHandler((fixes) =>
      this.locationProvider.deliverDeviceFixes(
        fixes.map((fix) => ({ ...fix, ts: fix.ts + this.clock.offsetMs })),
      ),
    );
  }

  /** Restores the state of the previous launch and starts the fixes. */
  async startSimulation(app: Pick<App, 'locationService' | 'stores'>): Promise<void> {
    const { logger, world } = this.dependencies;
    app.stores.navigation.subscribe(({ trip }) => this.autopilot.setTrip(trip));
    world.subscribe(({ access, usesDeviceGps }, previous) => {
      if (access === previous.access && usesDeviceGps === previous.usesDeviceGps) return;
      Promise.all([this.storeSnapshot(), app.locationService.refreshAccess()])
        .then(() => this.locationProvider.syncDeviceUpdateMode())
        .catch((error) => logger.logError('Failed to apply simulated location access', error));
    });
    await this.restoreSnapshot();
    this.lastFixTimeMs = this.clock.getTrueTimeMs();
    this.scheduleTick();
  }

  replayTrace(fixes: LocationFix[]): void {
    this.pendingTraceFixes = rebaseTrace(fixes, this.lastFixTimeMs);
    this.autopilot.setMode('trace');
  }

  /** Jumps to the region's center. */
  resetPosition(): void {
    this.autopilot.setMode('parked');
    this.vehicle.jumpToPose({ ...this.dependencies.config.defaultCenter, headingDeg: 0 });
  }

  /** A tick starts after the app has handled the last, so a slow machine slows the time scale. */
  private scheduleTick(): void {
    setTimeout(() => {
      this.runTick()
        .catch((error) => this.dependencies.logger.logError('Simulator tick failed', error))
        .finally(() => this.scheduleTick());
    }, TICK_INTERVAL_MS);
  }

  private async runTick(): Promise<void> {
    const { driveMode, timeScale, usesDeviceGps } = this.dependencies.world.getState();
    if (usesDeviceGps) {
      this.lastFixTimeMs = this.clock.getTrueTimeMs();
      return;
    }
    this.clock.offsetMs += TICK_INTERVAL_MS * (timeScale - 1);
    const timeMs = this.clock.getTrueTimeMs();
    const previousFixTimeMs = this.lastFixTimeMs;
    const fixes =
      driveMode === 'trace' ? this.dequeueTraceFixes(timeMs) : this.driveVehicle(timeMs);
    if (this.lastFixTimeMs === previousFixTimeMs) return;
    await this.storeSnapshot();
    if (fixes.length > 0) await this.locationProvider.deliverSimulatedFixes(fixes);
  }

  private driveVehicle(untilMs: number): LocationFix[] {
    const fixes: LocationFix[] = [];
    this.lastFixTimeMs = Math.max(this.lastFixTimeMs, untilMs - MAX_CATCH_UP_MS);
    while (this.lastFixTimeMs + FIX_INTERVAL_MS <= untilMs) {
      this.lastFixTimeMs += FIX_INTERVAL_MS;
      this.autopilot.advanceOneSecond();
      const { pose, speedKmh } = this.vehicle;
      if (!this.isInTunnel()) {
        fixes.push(this.gpsReceiver.measureFix(pose, speedKmh, this.lastFixTimeMs));
      }
    }
    const { world } = this.dependencies;
    if (this.isInTunnel() !== world.getState().isInTunnel) {
      world.setState({ isInTunnel: this.isInTunnel() });
    }
    return fixes;
  }

  private isInTunnel(): boolean {
    return this.vehicle.getRoadSegment()?.isTunnel === true;
  }

  private dequeueTraceFixes(untilMs: number): LocationFix[] {
    const nextIndex = this.pendingTraceFixes.findIndex((fix) => fix.ts > untilMs);
    const fixes = this.pendingTraceFixes.splice(0, nextIndex === -1 ? Infinity : nextIndex);
    if (nextIndex === -1) this.autopilot.setMode('parked');
    const lastFix = fixes.at(-1);
    if (lastFix) {
      const { ts, lat, lon, headingDeg } = lastFix;
      this.lastFixTimeMs = ts;
      this.vehicle.jumpToPose({ lat, lon, headingDeg: headingDeg ?? 0 });
    }
    return fixes;
  }

  private async storeSnapshot(): Promise<void> {
    const { config, keyValueStorage, world } = this.dependencies;
    const snapshot: z.infer<typeof snapshotSchema> = {
      regionCenter: config.defaultCenter,
      pose: this.vehicle.pose,
      clockOffsetMs: this.clock.offsetMs,
      access: world.getState().access,
    };
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  }

  private async restoreSnapshot(): Promise<void> {
    const { config, world } = this.dependencies;
    const snapshot = await readStoredValue(this.dependencies, STORAGE_KEY, snapshotSchema);
    if (snapshot.status !== 'valid') return;
    const { access, clockOffsetMs, pose, regionCenter } = snapshot.value;
    this.clock.offsetMs = clockOffsetMs;
    if (isEqual(regionCenter, config.defaultCenter)) this.vehicle.jumpToPose(pose);
    world.setState({ access });
  }
}
