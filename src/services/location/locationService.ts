import { Mutex } from 'async-mutex';

import {
  type LocationConsumer,
  UpdateModeController,
  type UpdateModeDependencies,
} from './updateModeController';
import {
  INITIAL_LIVE_POSITION,
  MAX_FIX_INTERVAL_MS,
  updateLivePosition,
} from '../../domain/location';
import { messages } from '../../i18n';
import type { Clock, Unsubscribe } from '../../types/device';
import type { FixHandler, LocationFix } from '../../types/location';

const MAX_RECENT_FIX_AGE_MS = 15_000;

type FilteredFixListener = (fixes: LocationFix[]) => void;

interface Dependencies extends UpdateModeDependencies {
  clock: Clock;
}

/** Shares one stream of location updates between the map, the car, recording and navigation. */
export class LocationService {
  private readonly modeController: UpdateModeController;
  /** One queue per listener, so a slow listener does not delay the others. */
  private readonly listenerQueues = new Map<FixHandler, Mutex>();
  private readonly filteredFixListeners = new Set<FilteredFixListener>();
  private position = INITIAL_LIVE_POSITION;
  private speedExpiresAtMs = Infinity;
  private speedExpiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const { appLifecycle, clock, locationProvider, stores } = dependencies;
    this.modeController = new UpdateModeController(dependencies);
    locationProvider.setFixHandler((rawFixes) => this.handleFixes(rawFixes));
    appLifecycle.addChangeListener((isInForeground) => {
      if (!isInForeground) return;
      // Android suspends the expiry timer in the background.
      if (clock.getTimeMs() >= this.speedExpiresAtMs) this.clearSpeed();
      void this.refreshAccess();
    });
    stores.location.subscribe(({ blocker }, previous) => {
      const hasNoUpdates = blocker !== null && blocker !== 'approximate';
      if (hasNoUpdates && blocker !== previous.blocker) this.clearPosition();
    });
  }

  /** Also applies the update mode, so the first call stops a task left by a killed process. */
  refreshAccess(): Promise<void> {
    return this.modeController.syncUpdateMode();
  }

  requestForegroundPermission(): Promise<void> {
    return this.requestPermission('requestForegroundPermission');
  }

  requestBackgroundPermission(): Promise<void> {
    return this.requestPermission('requestBackgroundPermission');
  }

  /** The position to start a route from, or null when the last one is too old. */
  getRecentFix(): LocationFix | null {
    const { clock, stores } = this.dependencies;
    const { lastFix } = stores.location.getState();
    return lastFix && clock.getTimeMs() - lastFix.ts <= MAX_RECENT_FIX_AGE_MS ? lastFix : null;
  }

  /** `map` needs foreground updates; every other consumer needs background updates. */
  setConsumerActive(consumer: LocationConsumer, isActive: boolean): Promise<void> {
    return this.modeController.setConsumerActive(consumer, isActive);
  }

  /**
   * `listener` receives accepted fixes, one batch at a time: accurate to 30 m, with an integer `ts`
   * that increases unless the clock steps backwards. Position jumps are not removed.
   */
  addFixListener(listener: FixHandler): Unsubscribe {
    this.listenerQueues.set(listener, new Mutex());
    return () => this.listenerQueues.delete(listener);
  }

  /** `listener` receives the accepted fixes that are not position jumps. */
  addFilteredFixListener(listener: FilteredFixListener): void {
    this.filteredFixListeners.add(listener);
  }

  /** Resolves once `listener` has handled every batch received so far. */
  async waitForQueuedFixes(listener: FixHandler): Promise<void> {
    await this.listenerQueues.get(listener)?.runExclusive(() => undefined);
  }

  private async requestPermission(
    method: 'requestForegroundPermission' | 'requestBackgroundPermission',
  ): Promise<void> {
    const { locationProvider, logger, toastService } = this.dependencies;
    try {
      await locationProvider[method]();
    } catch (error) {
      logger.logError(`LocationProvider.${method} failed`, error);
      toastService.showToast({
        message: messages.recording.permissionRequestFailed,
        tone: 'error',
      });
    }
    await this.refreshAccess();
  }

  private async handleFixes(rawFixes: LocationFix[]): Promise<void> {
    const { clock, stores } = this.dependencies;
    const nowMs = clock.getTimeMs();
    const { position, acceptedFixes, filteredFixes, currentSpeedKmh } = updateLivePosition(
      this.position,
      rawFixes,
      nowMs,
    );
    const hasNewPosition = position.lastFix !== null && position.lastFix !== this.position.lastFix;
    this.position = position;
    if (currentSpeedKmh !== null) this.scheduleSpeedExpiry(nowMs);
    if (hasNewPosition) {
      const { lastFix, headingDeg } = position;
      stores.location.setState({
        lastFix,
        headingDeg,
        hasSignal: currentSpeedKmh !== null,
        speedKmh: currentSpeedKmh,
      });
    }
    if (filteredFixes.length > 0) this.notifyFilteredFixListeners(filteredFixes);
    if (acceptedFixes.length > 0) await this.notifyListeners(acceptedFixes);
  }

  private notifyFilteredFixListeners(fixes: LocationFix[]): void {
    for (const listener of this.filteredFixListeners) {
      try {
        listener(fixes);
      } catch (error) {
        this.dependencies.logger.logError('A filtered fix listener failed', error);
      }
    }
  }

  private async notifyListeners(fixes: LocationFix[]): Promise<void> {
    const deliveries = Array.from(this.listenerQueues, async ([listener, queue]) => {
      try {
        await queue.runExclusive(async () => {
          if (this.listenerQueues.has(listener)) await listener(fixes);
        });
      } catch (error) {
        this.dependencies.logger.logError('A fix listener failed', error);
      }
    });
    await Promise.all(deliveries);
  }

  private scheduleSpeedExpiry(nowMs: number): void {
    clearTimeout(this.speedExpiryTimer);
    this.speedExpiresAtMs = nowMs + MAX_FIX_INTERVAL_MS;
    this.speedExpiryTimer = setTimeout(() => {
      this.clearSpeed();
      // Fixes also stop when location services are switched off, which raises no event.
      void this.refreshAccess();
    }, MAX_FIX_INTERVAL_MS);
  }

  /** The phone can move any distance without updates, so no route may start from `lastFix`. */
  private clearPosition(): void {
    this.position = { ...INITIAL_LIVE_POSITION, acceptedUntilMs: this.position.acceptedUntilMs };
    this.dependencies.stores.location.setState({ lastFix: null, hasSignal: false, speedKmh: null });
  }

  private clearSpeed(): void {
    clearTimeout(this.speedExpiryTimer);
    this.speedExpiresAtMs = Infinity;
    this.dependencies.stores.location.setState({ hasSignal: false, speedKmh: null });
  }
}
