import { Mutex } from 'async-mutex';

import { type PersonalBests, SavedDriveRepository } from './savedDriveRepository';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { Toast } from '../../stores/toastState';
import type { Logger } from '../../types/device';
import type { Drive } from '../../types/drive';
import type { Database } from '../database/database';
import type { ToastService } from '../toastService';

export const PAGE_SIZE = 30;

export interface DriveSummary {
  drive: Drive;
  personalBests: PersonalBests;
}

type DriveSummaryResult = ({ status: 'ready' } & DriveSummary) | { status: 'notFound' | 'failed' };

interface Dependencies {
  database: Database;
  logger: Logger;
  stores: Stores;
  toastService: ToastService;
}

/** Keeps the `driveLog` store equal to the saved drives in the database. */
export class DriveLogService {
  private readonly repository: SavedDriveRepository;
  /** Operations run in call order, so a page never lands on a list that has since changed. */
  private readonly mutex = new Mutex();
  /** The drives that Undo can still restore. */
  private readonly deletedDriveIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    this.repository = new SavedDriveRepository(dependencies.database);
    dependencies.stores.recording.subscribe(({ recoveredDriveId, stopResult }, previousState) => {
      const isSaved = stopResult !== previousState.stopResult && stopResult?.outcome === 'saved';
      const isRecovered = recoveredDriveId !== previousState.recoveredDriveId;
      if (isSaved || isRecovered) void this.reloadDrives();
    });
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
      }
    });
  }

  async loadDriveSummary(driveId: string): Promise<DriveSummaryResult> {
    try {
      const drive = await this.repository.findDrive(driveId);
      if (drive === null) return { status: 'notFound' };
      const personalBests = await this.repository.getPersonalBests(drive);
      return { status: 'ready', drive, personalBests };
    } catch (error) {
      this.dependencies.logger.logError(`Failed to read drive ${driveId}`, error);
      return { status: 'failed' };
    }
  }

  /** Deletes at once, so the deletion survives a kill. Undo inserts the drive again. */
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
      this.deletedDriveIds.add(drive.id);
      toastService.showToast({
        message: messages.log.deleted,
        action: this.createRestoreAction(messages.log.undo, drive),
      });
      await this.finishDeletion();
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
      this.deletedDriveIds.clear();
      toastService.showToast({ message: messages.log.cleared, tone: 'success' });
      await this.finishDeletion();
    });
  }

  private createRestoreAction(label: string, drive: Drive): Toast['action'] {
    return { label, onPress: () => void this.restoreDrive(drive) };
  }

  private restoreDrive(drive: Drive): Promise<void> {
    const { logger, toastService } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      if (!this.deletedDriveIds.has(drive.id)) return;
      try {
        await this.repository.insertDrive(drive);
      } catch (error) {
        logger.logError(`Failed to restore drive ${drive.id}`, error);
        toastService.showToast({
          message: messages.log.undoFailed,
          tone: 'error',
          action: this.createRestoreAction(messages.common.retry, drive),
        });
        return;
      }
      this.deletedDriveIds.delete(drive.id);
      await this.refreshStore();
    });
  }

  private async finishDeletion(): Promise<void> {
    const { database, logger } = this.dependencies;
    await this.refreshStore();
    try {
      await database.truncateWriteAheadLog();
    } catch (error) {
      logger.logError('Failed to truncate the write-ahead log after deleting drives', error);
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
    try {
      stores.driveLog.setState({ totals: await this.repository.getTotals() });
    } catch (error) {
      logger.logError('Failed to read the drive totals', error);
      stores.driveLog.setState({ totals: null });
    }
  }

  /** Publishes `newerDrives` followed by the next `rowCount` rows. */
  private async appendDrives(newerDrives: Drive[], rowCount: number): Promise<void> {
    // One extra row tells whether another page exists.
    const rows = await this.repository.listDrives(rowCount + 1, newerDrives.at(-1));
    this.dependencies.stores.driveLog.setState({
      status: 'ready',
      drives: newerDrives.concat(rows.slice(0, rowCount)),
      nextPageStatus: rows.length > rowCount ? 'available' : 'none',
    });
  }
}
