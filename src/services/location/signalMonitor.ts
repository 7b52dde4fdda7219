import type { Timeline } from './timeline';
import type { UpdateModeController } from './updateModeController';
import { MAX_FIX_INTERVAL_MS } from '../../domain/location';
import type { Stores } from '../../stores';

const RESTART_INTERVAL_MS = 60_000;

/**
 * Clears `hasSignal` when fixes stop, and restarts a source that delivers no fix for
 * `RESTART_INTERVAL_MS`.
 */
export class SignalMonitor {
  private signalExpiresAtMs = Infinity;
  private restartAtMs = Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: { stores: Stores; timeline: Timeline },
    private readonly modeController: UpdateModeController,
  ) {}

  recordFix(nowMs: number): void {
    const hadSignal = this.signalExpiresAtMs !== Infinity;
    this.signalExpiresAtMs = nowMs + MAX_FIX_INTERVAL_MS;
    this.restartAtMs = nowMs + RESTART_INTERVAL_MS;
    // The check scheduled for an earlier expiry schedules the next one.
    if (!hadSignal) this.scheduleCheck(nowMs);
  }

  /** Call after updates have been requested or stopped. */
  postponeRestart(): void {
    const nowMs = this.dependencies.timeline.getTimeMs();
    this.restartAtMs = this.modeController.hasConsumers() ? nowMs + RESTART_INTERVAL_MS : Infinity;
    this.scheduleCheck(nowMs);
  }

  /** Call on each lifecycle change too, because timers are suspended with the app. */
  checkDeadlines(): void {
    const { stores, timeline } = this.dependencies;
    const nowMs = timeline.getTimeMs();
    if (nowMs >= this.signalExpiresAtMs) {
      this.signalExpiresAtMs = Infinity;
      stores.location.setState({ hasSignal: false, speedKmh: null });
      // Fixes also stop when location services are switched off, which raises no event.
      void this.modeController.syncUpdateMode();
    }
    if (nowMs >= this.restartAtMs) {
      void this.modeController.restartUpdates();
      this.postponeRestart();
    }
    this.scheduleCheck(nowMs);
  }

  private scheduleCheck(nowMs: number): void {
    clearTimeout(this.timer);
    const deadlineMs = Math.min(this.signalExpiresAtMs, this.restartAtMs);
    if (deadlineMs === Infinity) return;
    this.timer = setTimeout(() => this.checkDeadlines(), deadlineMs - nowMs);
  }
}
