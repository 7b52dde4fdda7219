import { isReachable, MAX_FIX_INTERVAL_MS } from '../../domain/location';
import type { AppDependencies } from '../../types/dependencies';
import type { LocationFix } from '../../types/location';

/** Reading two clocks one after the other gives differences up to this. */
const MAX_CLOCK_JITTER_MS = 50;
/** Variation in delivery latency, which needs no correction of `fixOffsetMs`. */
const MAX_LATENCY_JITTER_MS = 2000;

/** A batch whose timestamps lag the timeline: a late delivery, or a fix clock that is behind. */
interface LaggingBatch {
  latestTs: number;
  receivedAtMs: number;
  /** Fixes that cannot be mapped until the next batch shows which of the two it is. */
  deferredFixes: LocationFix[];
}

/**
 * The app's time base for intervals and deadlines, and the only code that compares clocks. It
 * starts at the phone's clock and then follows the monotonic clock, so it never steps.
 */
export class Timeline {
  /** The phone's clock minus the monotonic clock, at the latest reading. */
  private clockOffsetMs: number;
  /** The timeline minus the monotonic clock. */
  private timelineOffsetMs: number;
  /** The timeline minus the fixes' clock. */
  private fixOffsetMs = 0;
  private isCalibrated = false;
  private wasInForeground = true;
  /** Steps of the phone's clock since the latest batch. The fixes' clock may have followed them. */
  private clockStepMs = 0;
  /** The part of `clockStepMs` that may be sleep, which pauses the monotonic clock. */
  private possibleSleepMs = 0;
  private lastBatchAtMs = -Infinity;
  private lastFix: LocationFix | null = null;
  private laggingBatch: LaggingBatch | null = null;

  constructor(private readonly dependencies: Pick<AppDependencies, 'appLifecycle' | 'clock'>) {
    const { clock } = dependencies;
    this.clockOffsetMs = clock.getTimeMs() - clock.getMonotonicTimeMs();
    this.timelineOffsetMs = this.clockOffsetMs;
  }

  /** Must also be called on each lifecycle change, which bounds when the phone can have slept. */
  getTimeMs(): number {
    const { appLifecycle, clock } = this.dependencies;
    const monotonicMs = clock.getMonotonicTimeMs();
    const stepMs = clock.getTimeMs() - monotonicMs - this.clockOffsetMs;
    if (Math.abs(stepMs) > MAX_CLOCK_JITTER_MS) {
      this.clockOffsetMs += stepMs;
      this.clockStepMs += stepMs;
      if (stepMs > 0 && !this.wasInForeground) this.possibleSleepMs += stepMs;
    }
    this.wasInForeground = appLifecycle.isInForeground();

    // While fixes keep arriving, the phone sleeps only briefly between them.
    const timeSinceBatchMs = monotonicMs + this.timelineOffsetMs - this.lastBatchAtMs;
    if (timeSinceBatchMs > MAX_FIX_INTERVAL_MS || this.possibleSleepMs <= MAX_LATENCY_JITTER_MS) {
      this.addSleep();
    }
    return Math.round(monotonicMs + this.timelineOffsetMs);
  }

  /**
   * Takes one normalized batch as it arrives, and returns the new fixes with `ts` on the timeline,
   * strictly increasing across calls.
   */
  mapFixes(fixes: LocationFix[]): LocationFix[] {
    const latestFix = fixes.at(-1);
    if (latestFix === undefined) return [];
    let nowMs = this.getTimeMs();
    if (this.clockStepMs !== 0) nowMs = this.resolveClockStep(fixes[0], latestFix, nowMs);
    this.lastBatchAtMs = nowMs;
    const lagMs = nowMs - (latestFix.ts + this.fixOffsetMs);
    const isStale = latestFix.ts + this.fixOffsetMs <= (this.lastFix?.ts ?? -Infinity);
    const isLagging =
      isStale || lagMs > (this.isCalibrated ? MAX_FIX_INTERVAL_MS : MAX_LATENCY_JITTER_MS);
    const previousBatch = this.laggingBatch;
    const deferredFixes = previousBatch?.deferredFixes ?? [];
    this.laggingBatch = null;

    if (isLagging && !(previousBatch && hasSameLag(previousBatch, latestFix.ts, nowMs))) {
      // A late backlog is not deferred, because it would be lost if no batch followed it.
      const isDeferred = !this.isCalibrated || fixes.length === 1;
      this.laggingBatch = {
        latestTs: latestFix.ts,
        receivedAtMs: nowMs,
        deferredFixes: isDeferred ? fixes : [],
      };
      return this.shiftFixes(isDeferred ? deferredFixes : [...deferredFixes, ...fixes], nowMs);
    }
    if (isLagging || !this.isCalibrated) this.fixOffsetMs += lagMs;
    this.isCalibrated = true;
    return this.shiftFixes([...deferredFixes, ...fixes], nowMs);
  }

  /** Applies `clockStepMs` to whichever clock the batch shows it belongs to, and returns the time. */
  private resolveClockStep(firstFix: LocationFix, latestFix: LocationFix, nowMs: number): number {
    const leadMs = latestFix.ts + this.fixOffsetMs - nowMs;
    if (Math.abs(leadMs - this.clockStepMs) < Math.abs(leadMs)) {
      const ts = firstFix.ts + this.fixOffsetMs - this.clockStepMs;
      const { lastFix } = this;
      // After a clock step the fixes continue the track. After sleep they cover the missing time.
      if (lastFix && (ts <= lastFix.ts || !isReachable(lastFix, { ...firstFix, ts }))) {
        this.addSleep();
      }
      this.fixOffsetMs -= Math.round(this.clockStepMs);
    }
    this.clockStepMs = 0;
    this.possibleSleepMs = 0;
    return this.getTimeMs();
  }

  private addSleep(): void {
    this.timelineOffsetMs += this.possibleSleepMs;
    this.clockStepMs -= this.possibleSleepMs;
    this.possibleSleepMs = 0;
  }

  private shiftFixes(fixes: LocationFix[], nowMs: number): LocationFix[] {
    const shiftedFixes: LocationFix[] = [];
    for (const fix of fixes) {
      // A `ts` in the future means that the fixes' clock has stepped forwards.
      if (fix.ts + this.fixOffsetMs > nowMs + MAX_LATENCY_JITTER_MS) {
        this.fixOffsetMs = nowMs - fixes[fixes.length - 1].ts;
      }
      if (fix.ts + this.fixOffsetMs <= (this.lastFix?.ts ?? -Infinity)) continue;
      this.lastFix = { ...fix, ts: fix.ts + this.fixOffsetMs };
      shiftedFixes.push(this.lastFix);
    }
    return shiftedFixes;
  }
}

/** True when the fixes' clock has advanced as far as the timeline since `previousBatch`. */
function hasSameLag(previousBatch: LaggingBatch, latestTs: number, nowMs: number): boolean {
  const fixIntervalMs = latestTs - previousBatch.latestTs;
  const differenceMs = Math.abs(nowMs - previousBatch.receivedAtMs - fixIntervalMs);
  return differenceMs < Math.min(fixIntervalMs / 2, MAX_LATENCY_JITTER_MS);
}
