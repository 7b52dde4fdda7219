import { lightFormat } from 'date-fns/lightFormat';

import { pickValidPreferences, serializeBackup } from './backupFormat';
import { DriveCsvBuilder } from './driveCsv';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { Drive } from '../../types/drive';
import type { ProgressListener, SharedFile } from '../../types/files';
import type { Database } from '../database/database';
import { DriveTotalsRepository } from '../driveLog/driveTotalsRepository';
import { SavedDriveRepository } from '../driveLog/savedDriveRepository';
import { SavedPlaceRepository } from '../search/savedPlaceRepository';
import type { ToastService } from '../toastService';

interface Dependencies extends Pick<
  AppDependencies,
  'clock' | 'fileAccess' | 'logger' | 'operatingSystem'
> {
  database: Database;
  stores: Stores;
  toastService: ToastService;
}

/** Writes the user's data to a file and opens the share sheet. A failure shows a toast. */
export class ExportService {
  constructor(private readonly dependencies: Dependencies) {}

  shareCsv(onProgress: ProgressListener): Promise<void> {
    return this.shareFile(() => this.createCsvFile(onProgress), messages.backup.exportFailed);
  }

  shareBackup(onProgress: ProgressListener): Promise<void> {
    return this.shareFile(() => this.createBackupFile(onProgress), messages.backup.backupFailed);
  }

  private async shareFile(
    createFile: () => Promise<SharedFile>,
    failureMessage: string,
  ): Promise<void> {
    const { fileAccess, logger, toastService } = this.dependencies;
    try {
      await fileAccess.shareFile(await createFile());
    } catch (error) {
      logger.logError('Failed to create or share an exported file', error);
      toastService.showToast({ message: failureMessage, tone: 'error' });
    }
  }

  private async createCsvFile(onProgress: ProgressListener): Promise<SharedFile> {
    const { operatingSystem, stores } = this.dependencies;
    const builder = new DriveCsvBuilder({
      speedUnit: stores.settings.getState().speedUnit,
      decimalSeparator: operatingSystem.getDecimalSeparator(),
    });
    await this.readDrives((batch) => builder.addDrives(batch), onProgress);
    const name = `pacenote-log-${this.formatToday()}.csv`;
    return { name, mimeType: 'text/csv', text: builder.getText() };
  }

  private async createBackupFile(onProgress: ProgressListener): Promise<SharedFile> {
    const { clock, database, stores } = this.dependencies;
    const drives: Drive[] = [];
    await this.readDrives((batch) => drives.push(...batch), onProgress);
    const savedPlaces = await new SavedPlaceRepository(database).listPlaces();
    const settings = pickValidPreferences(stores.settings.getState());
    const createdAt = new Date(clock.getTimeMs()).toISOString();
    return {
      name: `pacenote-backup-${this.formatToday()}.json`,
      mimeType: 'application/json',
      text: serializeBackup({ settings, savedPlaces, drives }, createdAt),
    };
  }

  private async readDrives(
    handleBatch: (drives: Drive[]) => void,
    onProgress: ProgressListener,
  ): Promise<void> {
    const { database } = this.dependencies;
    onProgress(0);
    const { driveCount } = await new DriveTotalsRepository(database).getTotals();
    let readCount = 0;
    await new SavedDriveRepository(database).readAllDrives((batch) => {
      handleBatch(batch);
      readCount += batch.length;
      onProgress(Math.min(1, readCount / driveCount));
    });
  }

  private formatToday(): string {
    return lightFormat(this.dependencies.clock.getTimeMs(), 'yyyy-MM-dd');
  }
}
