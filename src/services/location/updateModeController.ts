import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { LocationBlocker, LocationAccess, LocationUpdateMode } from '../../types/location';
import { runInForeground } from '../runInForeground';
import type { ToastService } from '../toastService';

const SERVICES_POLL_INTERVAL_MS = 3000;
/** The phone can move any distance without updates, so its last position is not shown. */
const NO_POSITION = { lastFix: null, hasSignal: false, speedKmh: null };

export type LocationConsumer = 'map' | 'car' | 'recording' | 'navigation';

export interface UpdateModeDependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'locationProvider' | 'logger'
> {
  stores: Stores;
  toastService: ToastService;
}

/** Keeps the provider in the update mode that the active consumers need and the system permits. */
export class UpdateModeController {
  private readonly mutex = new Mutex();
  private readonly activeConsumers = new Set<LocationConsumer>();
  /** Null when the provider's mode is unknown and must be set again. */
  private appliedMode: LocationUpdateMode | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: UpdateModeDependencies) {}

  setConsumerActive(consumer: LocationConsumer, isActive: boolean): Promise<void> {
    if (isActive) this.activeConsumers.add(consumer);
    else this.activeConsumers.delete(consumer);
    return this.syncUpdateMode();
  }

  hasConsumers(): boolean {
    return this.activeConsumers.size > 0;
  }

  /** Never rejects. */
  restartUpdates(): Promise<void> {
    const { locationProvider, logger } = this.dependencies;
    return this.mutex
      .runExclusive(() => locationProvider.restartUpdates())
      .catch((error: unknown) => logger.logError('Failed to restart location updates', error));
  }

  /** Reads the current access into the store, then applies the update mode. Never rejects. */
  syncUpdateMode(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.readAccess();
      await this.applyMode(this.getRequiredMode());
      this.scheduleServicesPoll();
    });
  }

  private async readAccess(): Promise<void> {
    const { locationProvider, logger, stores } = this.dependencies;
    try {
      const access = await locationProvider.getAccess();
      if (isEqual(access, stores.location.getState().access)) return;
      const blocker = getBlocker(access);
      // Updates that were requested under a blocker do not start when it is removed.
      if (blocker === null && stores.location.getState().blocker !== null) this.appliedMode = null;
      const hasUpdates = blocker === null || blocker === 'approximate';
      stores.location.setState({ access, blocker, ...(hasUpdates ? {} : NO_POSITION) });
    } catch (error) {
      logger.logError('Failed to read location access', error);
    }
  }

  private getRequiredMode(): LocationUpdateMode {
    const permission = this.dependencies.stores.location.getState().access?.permission;
    // Other blockers leave the task running: Android cannot restart it from the background.
    const isPermitted = permission !== 'undetermined' && permission !== 'denied';
    if (!isPermitted || !this.hasConsumers()) return 'off';
    const isMapOnly = this.activeConsumers.size === 1 && this.activeConsumers.has('map');
    return isMapOnly ? 'foreground' : 'background';
  }

  private async applyMode(mode: LocationUpdateMode): Promise<void> {
    if (mode === this.appliedMode) return;
    const { locationProvider, logger, stores } = this.dependencies;
    try {
      await locationProvider.setUpdateMode(mode);
      this.appliedMode = mode;
    } catch (error) {
      logger.logError(`Failed to set the location update mode to ${mode}`, error);
      this.appliedMode = null;
    }
    const { blocker, hasStartFailed: hadStartFailed } = stores.location.getState();
    // A blocker has its own message, which names the cause.
    const hasStartFailed = this.appliedMode === null && mode !== 'off' && blocker === null;
    if (hasStartFailed !== hadStartFailed) stores.location.setState({ hasStartFailed });
    if (hasStartFailed) this.showStartFailure();
  }

  private showStartFailure(): void {
    const { appLifecycle, toastService } = this.dependencies;
    const toast = appLifecycle.isInForeground()
      ? {
          message: messages.recording.locationStartFailed,
          action: { label: messages.common.retry, onPress: () => void this.syncUpdateMode() },
        }
      : { message: messages.recording.locationStartDelayed };
    runInForeground(appLifecycle, () => toastService.showToast({ ...toast, tone: 'error' }));
  }

  /** Android's quick settings switch location services on without an app lifecycle event. */
  private scheduleServicesPoll(): void {
    const { appLifecycle, stores } = this.dependencies;
    clearTimeout(this.pollTimer);
    if (stores.location.getState().blocker === 'servicesOff' && appLifecycle.isInForeground()) {
      this.pollTimer = setTimeout(() => void this.syncUpdateMode(), SERVICES_POLL_INTERVAL_MS);
    }
  }
}

function getBlocker(access: LocationAccess): LocationBlocker | null {
  // iOS reports the permission as denied while location services are off.
  if (!access.isServiceEnabled) return 'servicesOff';
  if (access.permission === 'undetermined' || access.permission === 'denied') {
    return access.permission;
  }
  return access.isPrecise ? null : 'approximate';
}
