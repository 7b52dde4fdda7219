import { Mutex } from 'async-mutex';

import { DriveTotalsRepository } from './driveTotalsRepository';
import { type PersonalBests, SavedDriveRepository } from './savedDriveRepository';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { MonthTotals } from '../../stores/driveLogState';
import type { Toast } from '../../stores/toastState';
import type { Clock, Logger } from '../../types/device';
import type { Drive, FinalDriveStats } from '../../types/drive';
import { getMonthStartMs, listRecentMonthStartsMs } from '../../utils/months';
import type { Database } from '../database/database';
import type { Timeline } from '../location/timeline';
import { DriveRepository } from '../recording/driveRepository';
import type { ToastService } from '../toastService';

export const PAGE_SIZE = 30;
export const MAX_TITLE_LENGTH = 60;
/** A deletion within this time of the previous one shares its Undo. */
const UNDO_WINDOW_MS = 5000;

export interface DriveSummary {
  drive: Drive;
  personalBests: PersonalBests;
}

type DriveSummaryResult =
  | ({ status: 'ready'; earlierEnd: FinalDriveStats | null } & DriveSummary)
  | { status: 'notFound' | 'failed' };

interface Dependencies {
  clock: Clock;
  database: Database;
  logger: Logger;
  stores: Stores;
  timeline: Timeline;
  toastService: ToastService;
}

/** Keeps the `driveLog` store equal to the saved drives in the database. */
export class DriveLogService {
  private readonly repository: SavedDriveRepository;
  private readonly recordingRepository: DriveRepository;
  private readonly totalsRepository: DriveTotalsRepository;
  /** Serializes operations, so `drives` cannot change while a page is being read. */
  private readonly mutex = new Mutex();
  /** The drives that Undo inserts again, by `id`. */
  private readonly deletedDrives = new Map<string, Drive>();
  private lastDeletionTimeMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new SavedDriveRepository(dependencies.database);
    this.recordingRepository = new DriveRepository(dependencies.database, dependencies.logger);
    this.totalsRepository = new DriveTotalsRepository(dependencies.database);
  }

  reloadDrives(): Promise<void> {
    return this.mutex.runExclusive(() => this.refreshStore());
  }

  loadNextPage(): Promise<void> {
    const { logger, stores } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const { drives, nextPageStatus } = stores.driveLog.getState();
      if (nextPageStatus === 'none') return;
      try {
        await this.appendDrives(drives, PAGE_SIZE);
      } catch (error) {
        logger.logError(`Failed to read the drives after row ${drives.length}`, error);
        stores.driveLog.setState({ nextPageStatus: 'failed' });
        return;
      }
      await this.loadTotals(stores.driveLog.getState().monthTotals);
    });
  }

  async loadDriveSummary(driveId: string): Promise<DriveSummaryResult> {
    try {
      const drive = await this.repository.findDrive(driveId);
      if (drive === null) return { status: 'notFound' };
      const personalBests = await this.repository.getPersonalBests(drive);
      const earlierEnd = await this.recordingRepository.findEarlierEnd(driveId);
      return { status: 'ready', drive, personalBests, earlierEnd };
    } catch (error) {
      this.dependencies.logger.logError(`Failed to read drive ${driveId}`, error);
      return { status: 'failed' };
    }
  }

  /** `stats` are the drive's own or those of its earlier end. Resolves to false on failure. */
  chooseDriveEnd(drive: Drive, stats: FinalDriveStats): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.recordingRepository.chooseEnd(drive, stats);
      } catch (error) {
        this.dependencies.logger.logError(`Failed to update the end of drive ${drive.id}`, error);
        return false;
      }
      await this.refreshStore();
      return true;
    });
  }

  /** A blank `text` restores the time-of-day title. Resolves to the stored drive, or null on failure. */
  renameDrive(drive: Drive, text: string): Promise<Drive | null> {
    const title = text.replace(/\s+/g, ' ').trim() || null;
    return this.mutex.runExclusive(async () => {
      try {
        await this.repository.updateTitle(drive.id, title);
      } catch (error) {
        this.dependencies.logger.logError(`Failed to update the title of drive ${drive.id}`, error);
        return null;
      }
      await this.refreshStoreAndTruncateWal();
      return { ...drive, title };
    });
  }

  /**
   * Deletes the row immediately, so the deletion persists if the process is killed. Undo inserts
   * the drive again.
   */
  deleteDrive(drive: Drive): Promise<void> {
    const { logger, toastService } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      try {
        await this.repository.deleteDrive(drive.id);
      } catch (error) {
        logger.logError(`Failed to delete drive ${drive.id}`, error);
        toastService.showToast({ message: messages.log.deleteFailed, tone: 'error' });
        return;
      }
      this.addDeletedDrive(drive);
      toastService.showToast({
        message: messages.log.deleted(this.deletedDrives.size),
        action: this.createUndoAction(messages.log.undo),
      });
      await this.refreshStoreAndTruncateWal();
    });
  }

  clearHistory(): Promise<void> {
    const { logger, toastService } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      try {
        await this.repository.deleteAllDrives();
      } catch (error) {
        logger.logError('Failed to delete all saved drives', error);
        toastService.showToast({ message: messages.log.clearFailed, tone: 'error' });
        return;
      }
      this.deletedDrives.clear();
      toastService.showToast({ message: messages.log.cleared, tone: 'success' });
      await this.refreshStoreAndTruncateWal();
    });
  }

  private addDeletedDrive(drive: Drive): void {
    const timeMs = this.dependencies.timeline.getTimeMs();
    if (timeMs - this.lastDeletionTimeMs >= UNDO_WINDOW_MS) this.deletedDrives.clear();
    this.deletedDrives.set(drive.id, drive);
    this.lastDeletionTimeMs = timeMs;
  }

  private createUndoAction(label: string): Toast['action'] {
    return { label, onPress: () => void this.undoDeletions() };
  }

  private undoDeletions(): Promise<void> {
    const { logger, toastService } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const drives = [...this.deletedDrives.values()];
      try {
        await this.repository.insertDrives(drives);
      } catch (error) {
        logger.logError(`Failed to insert ${drives.length} deleted drives again`, error);
        toastService.showToast({
          message: messages.log.undoFailed(drives.length),
          tone: 'error',
          action: this.createUndoAction(messages.common.retry),
        });
        return;
      }
      this.deletedDrives.clear();
      await this.refreshStore();
    });
  }

  /** Runs after a drive or a title is removed, which must not remain in the write-ahead log. */
  private async refreshStoreAndTruncateWal(): Promise<void> {
    const { database, logger } = this.dependencies;
    await this.refreshStore();
    try {
      await database.truncateWriteAheadLog();
    } catch (error) {
      logger.logError('Failed to truncate the write-ahead log after changing drives', error);
    }
  }

  /** Reads the loaded rows again, plus one for an added drive, and only then the totals. */
  private async refreshStore(): Promise<void> {
    const { logger, stores } = this.dependencies;
    try {
      await this.appendDrives(
        [],
        Math.max(PAGE_SIZE, stores.driveLog.getState().drives.length + 1),
      );
    } catch (error) {
      logger.logError('Failed to read the saved drives', error);
      stores.driveLog.setState({ status: 'failed' });
      return;
    }
    await this.loadTotals(new Map());
  }

  /** Reads the overall totals, and those of each displayed month that `cachedMonthTotals` lacks. */
  private async loadTotals(cachedMonthTotals: ReadonlyMap<number, MonthTotals>): Promise<void> {
    const { clock, logger, stores } = this.dependencies;
    const monthStartsMs = [
      ...listRecentMonthStartsMs(clock.getTimeMs()),
      ...stores.driveLog.getState().drives.map((drive) => getMonthStartMs(drive.startedAt)),
    ];
    try {
      const monthTotals = new Map(cachedMonthTotals);
      for (const monthStartMs of monthStartsMs) {
        if (monthTotals.has(monthStartMs)) continue;
        monthTotals.set(monthStartMs, await this.totalsRepository.getMonthTotals(monthStartMs));
      }
      stores.driveLog.setState({ totals: await this.totalsRepository.getTotals(), monthTotals });
    } catch (error) {
      logger.logError('Failed to read the drive totals', error);
      stores.driveLog.setState({ totals: null, monthTotals: new Map() });
    }
  }

  /** Publishes `newerDrives` followed by the next `rowCount` rows. */
  private async appendDrives(newerDrives: Drive[], rowCount: number): Promise<void> {
    // One extra row indicates whether another page exists.
    const rows = await this.repository.listDrives(rowCount + 1, newerDrives.at(-1));
    this.dependencies.stores.driveLog.setState({
      status: 'ready',
      drives: newerDrives.concat(rows.slice(0, rowCount)),
      nextPageStatus: rows.length > rowCount ? 'available' : 'none',
    });
  }
}
