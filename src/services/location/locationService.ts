import { SignalMonitor } from './signalMonitor';
import type { Timeline } from './timeline';
import {
  type LocationConsumer,
  UpdateModeController,
  type UpdateModeDependencies,
} from './updateModeController';
import {
  advanceTrack,
  EMPTY_TRACK,
  estimateHeadingDeg,
  isAccurateFix,
  isCoarseFixBetter,
  MAX_FIX_INTERVAL_MS,
  normalizeFixes,
} from '../../domain/location';
import { messages } from '../../i18n';
import type { Unsubscribe } from '../../types/device';
import type { LocationFix, TrackFix } from '../../types/location';

const MAX_RECENT_FIX_AGE_MS = 15_000;

/** The provider's task awaits a returned promise. Calls overlap while one is pending. */
type FixListener = (fixes: TrackFix[]) => void | Promise<void>;

interface Dependencies extends UpdateModeDependencies {
  timeline: Timeline;
}

/** Orders, time-maps and filters fixes once, for the map, the car, recording and navigation. */
export class LocationService {
  private readonly modeController: UpdateModeController;
  private readonly signalMonitor: SignalMonitor;
  private readonly listeners = new Set<FixListener>();
  private track = EMPTY_TRACK;

  constructor(private readonly dependencies: Dependencies) {
    this.modeController = new UpdateModeController(dependencies);
    this.signalMonitor = new SignalMonitor(dependencies, this.modeController);
  }

  async handleFixes(rawFixes: LocationFix[]): Promise<void> {
    const fixes = normalizeFixes(rawFixes);
    const previousFix = this.track.recentFixes.at(-1) ?? null;
    const mappedFixes = this.dependencies.timeline.mapFixes(fixes.filter(isAccurateFix));
    const { track, confirmedFixes } = advanceTrack(this.track, mappedFixes);
    this.track = track;

    if (confirmedFixes.length > 0) {
      this.publishFixes(previousFix, confirmedFixes);
      await Promise.all(
        [...this.listeners].map((listener) => this.notifyListener(listener, confirmedFixes)),
      );
      return;
    }
    const latestFix = fixes.at(-1);
    if (latestFix && !isAccurateFix(latestFix)) this.publishCoarseFix(latestFix);
  }

  handleLifecycleChange(isInForeground: boolean): void {
    this.signalMonitor.checkDeadlines();
    if (isInForeground) void this.refreshAccess();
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
    const { stores, timeline } = this.dependencies;
    const { lastFix } = stores.location.getState();
    return lastFix && timeline.getTimeMs() - lastFix.ts <= MAX_RECENT_FIX_AGE_MS ? lastFix : null;
  }

  /** `map` needs foreground updates; every other consumer needs background updates. */
  async setConsumerActive(consumer: LocationConsumer, isActive: boolean): Promise<void> {
    await this.modeController.setConsumerActive(consumer, isActive);
    this.signalMonitor.postponeRestart();
  }

  /** `listener` receives the confirmed fixes of each batch, with strictly increasing `ts`. */
  addFixListener(listener: FixListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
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

  private publishFixes(previousFix: TrackFix | null, fixes: TrackFix[]): void {
    const { stores, timeline } = this.dependencies;
    const lastFix = fixes[fixes.length - 1];
    const nowMs = timeline.getTimeMs();
    const hasSignal = nowMs - lastFix.ts <= MAX_FIX_INTERVAL_MS;
    this.signalMonitor.recordFix(nowMs);
    stores.location.setState((state) => ({
      lastFix,
      hasSignal,
      speedKmh: hasSignal ? lastFix.speedKmh : null,
      headingDeg: estimateHeadingDeg(fixes.at(-2) ?? previousFix, lastFix) ?? state.headingDeg,
    }));
  }

  /** Wi-Fi and cell positions can have another clock than GPS, so they get the time of receipt. */
  private publishCoarseFix(fix: LocationFix): void {
    const { stores, timeline } = this.dependencies;
    const { hasSignal, lastFix } = stores.location.getState();
    const coarseFix = { ...fix, ts: timeline.getTimeMs() };
    if (!hasSignal && isCoarseFixBetter(coarseFix, lastFix)) {
      stores.location.setState({ lastFix: coarseFix });
    }
  }

  private async notifyListener(listener: FixListener, fixes: TrackFix[]): Promise<void> {
    try {
      await listener(fixes);
    } catch (error) {
      this.dependencies.logger.logError('A fix listener failed', error);
    }
  }
}
