import { DRIVE_COLUMNS, type DriveRow, getColumnValues, parseDriveRow } from './driveRow';
import type { SqlConnection } from '../../types/device';
import type { Drive } from '../../types/drive';
import type { Database } from '../database/database';
import { insertEarlierEnd } from '../recording/driveRepository';
import type { DriveResult } from '../recording/driveResult';

export interface PersonalBests {
  isLongest: boolean;
  isQuickestToHundred: boolean;
  isQuickestToSixtyMph: boolean;
}

/** Rows per statement. Times `DRIVE_COLUMNS.length`, it is under SQLite's 32,766 parameters. */
const BATCH_SIZE = 250;

const SAVED_DRIVES = "drives WHERE status = 'saved'";
const ROW_PLACEHOLDERS = `(${DRIVE_COLUMNS.map(() => '?').join(', ')})`;

/** The stored `startedAt` takes precedence, because `parseDriveRow` replaces an invalid one. */
const AFTER_CURSOR = `AND (startedAt, id) <
  (COALESCE((SELECT startedAt FROM drives WHERE id = ?), ?), ?)`;

/** Reads and changes saved drives. No query matches a drive that is still recording. */
export class SavedDriveRepository {
  constructor(private readonly database: Database) {}

  /** Newest first, starting after `cursor`. The keyset makes every page one index range scan. */
  async listDrives(limit: number, cursor?: Pick<Drive, 'startedAt' | 'id'>): Promise<Drive[]> {
    const rows = await this.database.selectRows<DriveRow>(
      `SELECT * FROM ${SAVED_DRIVES} ${cursor ? AFTER_CURSOR : ''}
       ORDER BY startedAt DESC, id DESC LIMIT ?`,
      cursor ? [cursor.id, cursor.startedAt, cursor.id, limit] : [limit],
    );
    return rows.map(parseDriveRow);
  }

  /** Passes every drive to `handleBatch`, newest first. Other queries can run between batches. */
  async readAllDrives(handleBatch: (drives: Drive[]) => void): Promise<void> {
    let drives = await this.listDrives(BATCH_SIZE);
    while (drives.length > 0) {
      handleBatch(drives);
      drives = await this.listDrives(BATCH_SIZE, drives.at(-1));
    }
  }

  async findDrive(driveId: string): Promise<Drive | null> {
    const rows = await this.database.selectRows<DriveRow>(
      `SELECT * FROM ${SAVED_DRIVES} AND id = ?`,
      [driveId],
    );
    return rows.length > 0 ? parseDriveRow(rows[0]) : null;
  }

  /** A personal best exceeds every other drive's value, so at least one other value must exist. */
  async getPersonalBests(drive: Drive): Promise<PersonalBests> {
    const [row] = await this.database.selectRows<Record<keyof PersonalBests, number | null>>(
      `SELECT ? > MAX(distanceM) AS isLongest, ? < MIN(zeroToHundredS) AS isQuickestToHundred,
              ? < MIN(zeroToSixtyMphS) AS isQuickestToSixtyMph
       FROM ${SAVED_DRIVES} AND id != ?`,
      [drive.distanceM, drive.zeroToHundredS, drive.zeroToSixtyMphS, drive.id],
    );
    return {
      isLongest: row.isLongest === 1,
      isQuickestToHundred: row.isQuickestToHundred === 1,
      isQuickestToSixtyMph: row.isQuickestToSixtyMph === 1,
    };
  }

  /** Inserts deleted drives again, each with its earlier end. */
  restoreDrives(results: DriveResult[]): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      await mergeDrives(
        connection,
        results.map(({ drive }) => drive),
      );
      for (const result of results) await insertEarlierEnd(connection, result);
    });
  }

  async deleteDrive(driveId: string): Promise<void> {
    await this.database.runStatement(`DELETE FROM ${SAVED_DRIVES} AND id = ?`, [driveId]);
  }

  async deleteAllDrives(): Promise<void> {
    await this.database.runStatement(`DELETE FROM ${SAVED_DRIVES}`);
  }
}

/**
 * Inserts each drive whose `id` is not stored, in the caller's transaction, and returns their
 * count. `onProgress` receives the number of drives processed so far.
 */
export async function mergeDrives(
  connection: SqlConnection,
  drives: Drive[],
  onProgress?: (processedCount: number) => void,
): Promise<number> {
  let insertedCount = 0;
  for (let startIndex = 0; startIndex < drives.length; startIndex += BATCH_SIZE) {
    const batch = drives.slice(startIndex, startIndex + BATCH_SIZE);
    await connection.runStatement(
      `INSERT INTO drives (${DRIVE_COLUMNS.join(', ')})
       VALUES ${batch.map(() => ROW_PLACEHOLDERS).join(', ')} ON CONFLICT (id) DO NOTHING`,
      batch.flatMap((drive) => getColumnValues(drive, DRIVE_COLUMNS)),
    );
    const [{ rowCount }] = await connection.selectRows<{ rowCount: number }>(
      'SELECT changes() AS rowCount',
    );
    insertedCount += rowCount;
    onProgress?.(startIndex + batch.length);
  }
  return insertedCount;
}
