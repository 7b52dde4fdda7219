import {
  type Backup,
  type BackupRejection,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
} from './backupFormat';
import type { AppDependencies } from '../../types/dependencies';
import type { ProgressListener } from '../../types/files';
import type { Database } from '../database/database';
import type { DriveLogService } from '../driveLog/driveLogService';
import { mergeDrives } from '../driveLog/savedDriveRepository';
import { mergeSavedPlaces } from '../search/savedPlaceRepository';
import type { SavedPlacesService } from '../search/savedPlacesService';
import type { SettingsService } from '../settingsService';

export interface RestoreCounts {
  addedDriveCount: number;
  /** Drives of the backup whose `id` was already stored. */
  existingDriveCount: number;
  addedPlaceCount: number;
  changedSettingCount: number;
}

export type RestoreFailure = BackupRejection | { cause: 'readFailed' | 'writeFailed' };

export type RestoreResult =
  ({ outcome: 'restored' } & RestoreCounts) | ({ outcome: 'failed' } & RestoreFailure);

interface Dependencies extends Pick<AppDependencies, 'fileAccess' | 'logger'> {
  database: Database;
  driveLogService: DriveLogService;
  savedPlacesService: SavedPlacesService;
  settingsService: SettingsService;
}

/** Merges a backup file by `id`. A stored drive or place is never changed or removed. */
export class RestoreService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves to null when the user cancels the picker. After a failure, nothing has changed. */
  async restoreFromFile(onProgress: ProgressListener): Promise<RestoreResult | null> {
    const { fileAccess, logger } = this.dependencies;
    let text: string;
    try {
      const file = await fileAccess.pickFile();
      if (file === null) return null;
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { outcome: 'failed', cause: 'tooLarge' };
      onProgress(0);
      text = await file.readText();
    } catch (error) {
      logger.logError('Failed to read the picked file', error);
      return { outcome: 'failed', cause: 'readFailed' };
    }
    const result = parseBackup(text);
    if ('rejection' in result) return { outcome: 'failed', ...result.rejection };
    return this.mergeBackup(result.backup, onProgress);
  }

  private async mergeBackup(
    { drives, savedPlaces, settings }: Backup,
    onProgress: ProgressListener,
  ): Promise<RestoreResult> {
    const { database, logger, settingsService } = this.dependencies;
    let addedDriveCount = 0;
    let addedPlaceCount = 0;
    try {
      await database.runTransaction(async (connection) => {
        addedPlaceCount = await mergeSavedPlaces(connection, savedPlaces);
        addedDriveCount = await mergeDrives(connection, drives, (processedCount) =>
          onProgress(processedCount / drives.length),
        );
      });
    } catch (error) {
      logger.logError(`Failed to merge a backup of ${drives.length} drives`, error);
      return { outcome: 'failed', cause: 'writeFailed' };
    }
    const changedSettingCount = await settingsService.updateSettings(settings);
    await this.reloadStores();
    return {
      outcome: 'restored',
      addedDriveCount,
      existingDriveCount: drives.length - addedDriveCount,
      addedPlaceCount,
      changedSettingCount,
    };
  }

  private async reloadStores(): Promise<void> {
    const { driveLogService, logger, savedPlacesService } = this.dependencies;
    await driveLogService.reloadDrives();
    try {
      await savedPlacesService.loadPlaces();
    } catch (error) {
      logger.logError('Failed to read savedPlaces after a restore', error);
    }
  }
}
