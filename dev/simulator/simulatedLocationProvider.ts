import { updateAccess, type World } from './world';
import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationProvider,
  LocationUpdateMode,
} from '../../src/types/location';

const APPROXIMATE_ACCURACY_M = 2000;

/** Delivers simulated fixes, or delegates to `deviceProvider` while `usesDeviceGps` is true. */
export class SimulatedLocationProvider implements LocationProvider {
  private fixHandler: FixHandler | null = null;
  private updateMode: LocationUpdateMode = 'off';

  constructor(
    private readonly world: World,
    private readonly deviceProvider?: LocationProvider,
  ) {}

  setFixHandler(handler: FixHandler): void {
    this.fixHandler = handler;
  }

  async setUpdateMode(mode: LocationUpdateMode): Promise<void> {
    this.updateMode = mode;
    await this.syncDeviceUpdateMode();
  }

  async restartUpdates(): Promise<void> {
    await this.getActiveDeviceProvider()?.restartUpdates();
  }

  async getAccess(): Promise<LocationAccess> {
    return this.getActiveDeviceProvider()?.getAccess() ?? this.world.getState().access;
  }

  async requestForegroundPermission(): Promise<void> {
    const deviceProvider = this.getActiveDeviceProvider();
    if (deviceProvider) await deviceProvider.requestForegroundPermission();
    else if (!this.hasPermission()) updateAccess(this.world, { permission: 'whileUsing' });
  }

  async requestBackgroundPermission(): Promise<void> {
    const deviceProvider = this.getActiveDeviceProvider();
    if (deviceProvider) await deviceProvider.requestBackgroundPermission();
    else updateAccess(this.world, { permission: 'always' });
  }

  /** Call when `usesDeviceGps` changes. */
  async syncDeviceUpdateMode(): Promise<void> {
    const { usesDeviceGps } = this.world.getState();
    await this.deviceProvider?.setUpdateMode(usesDeviceGps ? this.updateMode : 'off');
  }

  async deliverDeviceFixes(fixes: LocationFix[]): Promise<void> {
    if (this.world.getState().usesDeviceGps) await this.fixHandler?.(fixes);
  }

  async deliverSimulatedFixes(fixes: LocationFix[]): Promise<void> {
    const { access, hasGpsSignal } = this.world.getState();
    const isReceiving = hasGpsSignal && access.isServiceEnabled && this.hasPermission();
    if (!isReceiving || this.updateMode === 'off') return;
    await this.fixHandler?.(
      access.isPrecise
        ? fixes
        : fixes.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M })),
    );
  }

  private hasPermission(): boolean {
    return ['whileUsing', 'always'].includes(this.world.getState().access.permission);
  }

  private getActiveDeviceProvider(): LocationProvider | undefined {
    return this.world.getState().usesDeviceGps ? this.deviceProvider : undefined;
  }
}
