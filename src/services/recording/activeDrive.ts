import type { DriveRepository } from './driveRepository';
import { buildDriveResult, type DriveResult } from './driveResult';
import { getDriveTitle } from './driveTitle';
import { MIN_MOVING_SPEED_KMH } from '../../domain/location';
import {
  addFix,
  createDriveAccumulator,
  type DriveAccumulator,
  getDriveDistanceM,
  getLiveDriveStats,
  getLiveTimerPhase,
} from '../../domain/recording';
import type { LiveDrive } from '../../stores/recordingState';
import type { AppDependencies } from '../../types/dependencies';
import type { TrackFix } from '../../types/location';
import type { Route } from '../../types/navigation';
import type { Core } from '../createCore';

/** Bounds the parameters of one INSERT, and the work that a failing write repeats. */
const MAX_FIXES_PER_WRITE = 100;
/** Longer than most tunnels. */
const SIGNAL_WARNING_DELAY_MS = 120_000;

type Dependencies = Pick<AppDependencies, 'clock' | 'createId' | 'logger'> &
  Pick<Core, 'stores' | 'timeline'>;

/** The drive being recorded: its running totals, and the fixes that are not stored yet. */
export class ActiveDrive {
  readonly id: string;
  readonly startedAt: string;
  private readonly startDateMs: number;
  private readonly unwrittenFixes: TrackFix[] = [];
  private lastWrite = Promise.resolve();
  private accumulator: DriveAccumulator;
  private endedAtMs: number | null = null;
  /** The route of the latest trip during this drive. */
  private route: Route | null = null;
  private storedTitle: string | null = null;
  private storedDistanceM = 0;
  private hasWriteFailed = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly repository: DriveRepository,
  ) {
    const { clock, createId, stores, timeline } = dependencies;
    const isMoving = (stores.location.getState().speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH;
    this.id = createId();
    this.startDateMs = Math.round(clock.getTimeMs());
    this.startedAt = new Date(this.startDateMs).toISOString();
    this.accumulator = createDriveAccumulator(timeline.getTimeMs(), isMoving);
  }

  /** Counts the fixes that lie within the drive and queues them for `writeProgress`. */
  addFixes(fixes: TrackFix[]): void {
    this.route = this.dependencies.stores.navigation.getState().trip?.route ?? this.route;
    for (const fix of fixes) {
      if (fix.ts < this.accumulator.startedAtMs) continue;
      this.accumulator = addFix(this.accumulator, fix);
      this.unwrittenFixes.push(fix);
    }
  }

  /** Stores what recovery needs. After a failure, the next call writes the same fixes again. */
  writeProgress(): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.writeChanges());
    return this.lastWrite;
  }

  getElapsedMs(): number {
    return this.getTimeMs() - this.accumulator.startedAtMs;
  }

  getLiveDrive(displayedDrive: LiveDrive | null): LiveDrive {
    const { accumulator } = this;
    const nowMs = this.getTimeMs();
    const isInTunnel = this.dependencies.stores.navigation.getState().trip?.isPositionEstimated;
    return {
      stats: getLiveDriveStats(accumulator, nowMs, displayedDrive?.stats ?? null),
      zeroToHundredPhase: getLiveTimerPhase(accumulator, nowMs),
      storedDistanceM: this.hasWriteFailed ? this.storedDistanceM : null,
      isSignalLost: !isInTunnel && nowMs - accumulator.countedUntilMs >= SIGNAL_WARNING_DELAY_MS,
    };
  }

  /** Later calls keep the first end time. */
  stopClock(): void {
    this.endedAtMs = this.getTimeMs();
  }

  buildResult(): DriveResult {
    const { id, startedAt, accumulator } = this;
    const title = getDriveTitle(accumulator, this.route);
    return buildDriveResult({ id, startedAt, title }, accumulator, this.getTimeMs());
  }

  private async writeChanges(): Promise<void> {
    const { id, repository, unwrittenFixes } = this;
    // Stored timestamps count from `startedAt`, because the timeline ends with the process.
    const offsetMs = this.startDateMs - this.accumulator.startedAtMs;
    try {
      while (unwrittenFixes.length > 0) {
        const distanceM = getDriveDistanceM(this.accumulator);
        const fixes = unwrittenFixes.slice(0, MAX_FIXES_PER_WRITE);
        await repository.insertTrackPoints(id, fixes, offsetMs);
        unwrittenFixes.splice(0, fixes.length);
        if (unwrittenFixes.length === 0) this.storedDistanceM = distanceM;
      }
      const title = getDriveTitle(this.accumulator, this.route);
      if (title !== this.storedTitle) await repository.updateTitle(id, title);
      this.storedTitle = title;
      this.hasWriteFailed = false;
    } catch (error) {
      this.hasWriteFailed = true;
      this.dependencies.logger.logError(`Failed to store progress of drive ${id}`, error);
    }
  }

  private getTimeMs(): number {
    const { timeline } = this.dependencies;
    return this.endedAtMs ?? Math.max(timeline.getTimeMs(), this.accumulator.countedUntilMs);
  }
}
