import type { DriveRepository } from './driveRepository';
import { MIN_MOVING_SPEED_KMH } from '../../domain/location';
import {
  addFix,
  createDriveAccumulator,
  type DriveAccumulator,
  finishDrive,
  getLiveDriveStats,
  getLiveTimerPhase,
} from '../../domain/recording';
import type { LiveDrive } from '../../stores/recordingState';
import type { Clock } from '../../types/device';
import type { Drive } from '../../types/drive';
import type { LocationFix } from '../../types/location';

/** Bounds the parameters of one INSERT, and the work that a failing write repeats. */
const MAX_FIXES_PER_WRITE = 100;

/**
 * The drive being recorded. Its times are drive time: the clock plus every backward step that the
 * clock has made since Record, so they never decrease.
 */
export class ActiveDrive {
  readonly startedAt: string;
  private accumulator: DriveAccumulator;
  private readonly unwrittenFixes: LocationFix[] = [];
  private lastClockTimeMs: number;
  private clockOffsetMs = 0;
  private lastFixTimeMs: number;
  private endedAtMs: number | null = null;

  constructor(
    readonly id: string,
    initialSpeedKmh: number,
    private readonly clock: Clock,
    private readonly repository: DriveRepository,
  ) {
    const startedAtMs = Math.round(clock.getTimeMs());
    this.startedAt = new Date(startedAtMs).toISOString();
    this.accumulator = createDriveAccumulator(startedAtMs, initialSpeedKmh >= MIN_MOVING_SPEED_KMH);
    this.lastClockTimeMs = startedAtMs;
    this.lastFixTimeMs = startedAtMs - 1;
  }

  /** Counts the fixes that lie within the drive and queues them for `writeTrackPoints`. */
  addFixes(fixes: LocationFix[]): void {
    this.syncClock();
    for (const receivedFix of fixes) {
      const fix = { ...receivedFix, ts: receivedFix.ts + this.clockOffsetMs };
      if (fix.ts <= this.lastFixTimeMs || fix.ts > (this.endedAtMs ?? Infinity)) continue;
      this.lastFixTimeMs = fix.ts;
      this.accumulator = addFix(this.accumulator, fix);
      this.unwrittenFixes.push(fix);
    }
  }

  /** Calls must not overlap. After a rejection, the next call writes the remaining fixes. */
  async writeTrackPoints(): Promise<void> {
    while (this.unwrittenFixes.length > 0) {
      const fixes = this.unwrittenFixes.slice(0, MAX_FIXES_PER_WRITE);
      await this.repository.insertTrackPoints(this.id, fixes);
      this.unwrittenFixes.splice(0, fixes.length);
    }
  }

  getElapsedMs(): number {
    return this.getTimeMs() - this.accumulator.startedAtMs;
  }

  getLiveDrive(displayedDrive: LiveDrive | null): LiveDrive {
    const nowMs = this.getTimeMs();
    return {
      stats: getLiveDriveStats(this.accumulator, nowMs, displayedDrive?.stats ?? null),
      zeroToHundredPhase: getLiveTimerPhase(this.accumulator, nowMs),
    };
  }

  /** Freezes drive time. Later calls keep the first end time. */
  stopClock(): void {
    this.endedAtMs = this.getTimeMs();
  }

  buildSavedDrive(): Drive {
    const endedAtMs = this.getTimeMs();
    return {
      id: this.id,
      status: 'saved',
      title: null,
      startedAt: this.startedAt,
      endedAt: new Date(endedAtMs).toISOString(),
      ...finishDrive(this.accumulator, endedAtMs),
    };
  }

  private getTimeMs(): number {
    this.syncClock();
    return (
      this.endedAtMs ?? Math.max(this.lastClockTimeMs + this.clockOffsetMs, this.lastFixTimeMs)
    );
  }

  private syncClock(): void {
    const clockTimeMs = Math.round(this.clock.getTimeMs());
    this.clockOffsetMs += Math.max(0, this.lastClockTimeMs - clockTimeMs);
    this.lastClockTimeMs = clockTimeMs;
  }
}
