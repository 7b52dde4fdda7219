import type { Logger } from '../../types/device';
import type { Drive } from '../../types/drive';
import type { LocationFix } from '../../types/location';
import type { Database } from '../database/database';

export type UnfinishedDrive = Pick<Drive, 'id' | 'startedAt'>;

/** Stores a drive from Record until it is saved or discarded. Each write is atomic. */
export class DriveRepository {
  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  insertUnfinishedDrive({ id, startedAt }: UnfinishedDrive): Promise<void> {
    return this.database.runStatement(
      "INSERT INTO drives (id, status, startedAt) VALUES (?, 'recording', ?)",
      [id, startedAt],
    );
  }

  selectUnfinishedDrives(): Promise<UnfinishedDrive[]> {
    return this.database.selectRows(
      "SELECT id, startedAt FROM drives WHERE status = 'recording' ORDER BY startedAt",
    );
  }

  insertTrackPoints(driveId: string, fixes: LocationFix[]): Promise<void> {
    return this.database.runStatement(
      `INSERT INTO trackPoints (driveId, ts, lat, lon, speedKmh, accuracyM)
       VALUES ${fixes.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}
       ON CONFLICT (driveId, ts) DO NOTHING`,
      fixes.flatMap((fix) => [driveId, fix.ts, fix.lat, fix.lon, fix.speedKmh, fix.accuracyM]),
    );
  }

  selectTrackPoints(driveId: string): Promise<LocationFix[]> {
    return this.database.selectRows(
      `SELECT ts, lat, lon, speedKmh, accuracyM, NULL AS headingDeg
       FROM trackPoints WHERE driveId = ? ORDER BY ts`,
      [driveId],
    );
  }

  /** Writes the totals and deletes the track points in one transaction. */
  async saveDrive(drive: Drive): Promise<void> {
    await this.database.runTransaction(async (connection) => {
      await connection.runStatement(
        `UPDATE drives
         SET status = 'saved', endedAt = ?, distanceM = ?, topSpeedKmh = ?, avgSpeedKmh = ?,
           movingS = ?, stoppedS = ?, durationS = ?, zeroToHundredS = ?, speedProfileKmh = ?
         WHERE id = ?`,
        [
          drive.endedAt,
          drive.distanceM,
          drive.topSpeedKmh,
          drive.avgSpeedKmh,
          drive.movingS,
          drive.stoppedS,
          drive.durationS,
          drive.zeroToHundredS,
          JSON.stringify(drive.speedProfileKmh),
          drive.id,
        ],
      );
      await connection.runStatement('DELETE FROM trackPoints WHERE driveId = ?', [drive.id]);
    });
    await this.eraseDeletedCoordinates();
  }

  /** The foreign key deletes the drive's track points with it. */
  async deleteDrive(driveId: string): Promise<void> {
    await this.database.runStatement('DELETE FROM drives WHERE id = ?', [driveId]);
    await this.eraseDeletedCoordinates();
  }

  /** The preceding write is already committed, so a failure here is not reported as its failure. */
  private async eraseDeletedCoordinates(): Promise<void> {
    try {
      await this.database.truncateWriteAheadLog();
    } catch (error) {
      this.logger.logError('Failed to truncate the write-ahead log', error);
    }
  }
}
