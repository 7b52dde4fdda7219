import { Mutex } from 'async-mutex';

import { DriveLogLoader, type DriveLogLoaderDependencies } from './driveLogLoader';
import { type PersonalBests, SavedDriveRepository } from './savedDriveRepository';
import { messages } from '../../i18n';
import type { Toast } from '../../stores/toastState';
import type { Drive, FinalDriveStats } from '../../types/drive';
import type { Timeline } from '../location/timeline';
import { DriveRepository } from '../recording/driveRepository';
import type { DriveResult } from '../recording/driveResult';
import type { ToastService } from '../toastService';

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

interface Dependencies extends DriveLogLoaderDependencies {
  timeline: Timeline;
  toastService: ToastService;
}

/** Changes saved drives, and reloads the `driveLog` store after each change. */
export class DriveLogService {
  private readonly repository: SavedDriveRepository;
  private readonly recordingRepository: DriveRepository;
  private readonly loader: DriveLogLoader;
  /** Serializes operations, so `drives` cannot change while a page is being read. */
  private readonly mutex = new Mutex();
  /** The drives that Undo inserts again, by `id`. */
  private readonly deletedDrives = new Map<string, DriveResult>();
  private lastDeletionTimeMs = -Infinity;

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new SavedDriveRepository(dependencies.database);
    this.recordingRepository = new DriveRepository(dependencies.database);
    this.loader = new DriveLogLoader(dependencies);
  }

  reloadDrives(): Promise<void> {
    return this.mutex.runExclusive(() => this.loader.reloadDrives());
  }

  loadNextPage(): Promise<void> {
    return this.mutex.runExclusive(() => this.loader.loadNextPage());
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
      await this.loader.reloadDrives();
      return true;
    });
  }

  /** A blank `text` restores the time-of-day title. Resolves to the stored drive, or null on failure. */
  renameDrive(drive: Drive, text: string): Promise<Drive | null> {
    const title = text.replace(/\s+/g, ' ').trim() || null;
    return this.mutex.runExclusive(async () => {
      try {
        await this.recordingRepository.updateTitle(drive.id, title);
      } catch (error) {
        this.dependencies.logger.logError(`Failed to update the title of drive ${drive.id}`, error);
        return null;
      }
      await this.reloadAndTruncateWal();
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
        const earlierEnd = await this.recordingRepository.findEarlierEnd(drive.id);
        await this.repository.deleteDrive(drive.id);
        this.addDeletedDrive({ drive, earlierEnd });
      } catch (error) {
        logger.logError(`Failed to delete drive ${drive.id}`, error);
        toastService.showToast({ message: messages.log.deleteFailed, tone: 'error' });
        return;
      }
      toastService.showToast({
        message: messages.log.deleted(this.deletedDrives.size),
        action: this.createUndoAction(messages.log.undo),
      });
      await this.reloadAndTruncateWal();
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
      await this.reloadAndTruncateWal();
    });
  }

  private addDeletedDrive(result: DriveResult): void {
    const timeMs = this.dependencies.timeline.getTimeMs();
    if (timeMs - this.lastDeletionTimeMs >= UNDO_WINDOW_MS) this.deletedDrives.clear();
    this.deletedDrives.set(result.drive.id, result);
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
        await this.repository.restoreDrives(drives);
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
      await this.loader.reloadDrives();
    });
  }

  /** Runs after a drive or a title is removed, which must not remain in the write-ahead log. */
  private async reloadAndTruncateWal(): Promise<void> {
    await this.loader.reloadDrives();
    await this.dependencies.database.truncateWriteAheadLog();
  }
}
