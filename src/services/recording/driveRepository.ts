import { type DriveResult, getEndedAt, type UnfinishedDrive } from './driveResult';
import { filterFixes } from '../../domain/location';
import type { SqlConnection } from '../../types/device';
import type { Drive, FinalDriveStats } from '../../types/drive';
import type { LocationFix, TrackFix } from '../../types/location';
import type { Database } from '../database/database';
import { DRIVE_COLUMNS, getColumnValues } from '../driveLog/driveRow';

interface TrackPointRow extends LocationFix {
  isSpeedDerived: number | null;
  isSegmentStart: number | null;
}

/** The title is excluded because it can change after a `Drive` object was read. */
const RESULT_COLUMNS = DRIVE_COLUMNS.filter((column) => column !== 'id' && column !== 'title');

/** Stores a drive from Record until its end time is final. Each write is atomic. */
export class DriveRepository {
  constructor(private readonly database: Database) {}

  insertUnfinishedDrive({ id, startedAt }: Pick<Drive, 'id' | 'startedAt'>): Promise<void> {
    return this.database.runStatement(
      "INSERT INTO drives (id, status, startedAt) VALUES (?, 'recording', ?)",
      [id, startedAt],
    );
  }

  selectUnfinishedDrives(): Promise<UnfinishedDrive[]> {
    return this.database.selectRows(
      "SELECT id, startedAt, title FROM drives WHERE status = 'recording' ORDER BY startedAt",
    );
  }

  updateTitle(driveId: string, title: string | null): Promise<void> {
    return this.database.runStatement('UPDATE drives SET title = ? WHERE id = ?', [title, driveId]);
  }

  /** Adds `offsetMs` to each `ts`. */
  insertTrackPoints(driveId: string, fixes: TrackFix[], offsetMs: number): Promise<void> {
    return this.database.runStatement(
      `INSERT OR IGNORE INTO trackPoints
         (driveId, ts, lat, lon, speedKmh, accuracyM, isSpeedDerived, isSegmentStart)
       VALUES ${fixes.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      fixes.flatMap((fix) => [
        driveId,
        fix.ts + offsetMs,
        fix.lat,
        fix.lon,
        fix.speedKmh,
        fix.accuracyM,
        Number(fix.isSpeedDerived),
        Number(fix.isSegmentStart),
      ]),
    );
  }

  async selectTrackPoints(driveId: string): Promise<TrackFix[]> {
    const rows = await this.database.selectRows<TrackPointRow>(
      `SELECT ts, lat, lon, speedKmh, accuracyM, NULL AS headingDeg, isSpeedDerived, isSegmentStart
       FROM trackPoints WHERE driveId = ? ORDER BY ts`,
      [driveId],
    );
    // Database version 1 stored points before the track filter.
    if (rows.at(0)?.isSegmentStart === null) return filterFixes(rows);
    return rows.map((row) => ({
      ...row,
      isSpeedDerived: row.isSpeedDerived === 1,
      isSegmentStart: row.isSegmentStart === 1,
    }));
  }

  /** Writes the totals and deletes the track points in one transaction. */
  async saveDrive({ drive, earlierEnd }: DriveResult): Promise<void> {
    await this.database.runTransaction(async (connection) => {
      await updateColumns(connection, drive, [...RESULT_COLUMNS, 'title']);
      await connection.runStatement('DELETE FROM trackPoints WHERE driveId = ?', [drive.id]);
      await insertEarlierEnd(connection, { drive, earlierEnd });
    });
    await this.database.truncateWriteAheadLog();
  }

  async findEarlierEnd(driveId: string): Promise<FinalDriveStats | null> {
    const rows = await this.database.selectRows<{ totals: string }>(
      'SELECT totals FROM earlierEnds WHERE driveId = ?',
      [driveId],
    );
    return rows.length > 0 ? (JSON.parse(rows[0].totals) as FinalDriveStats) : null;
  }

  /** Stores the chosen `totals` and deletes the drive's earlier end, in one transaction. */
  chooseEnd(drive: Drive, totals: FinalDriveStats): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      const endedAt = getEndedAt(drive.startedAt, totals);
      await updateColumns(connection, { ...drive, ...totals, endedAt }, RESULT_COLUMNS);
      await connection.runStatement('DELETE FROM earlierEnds WHERE driveId = ?', [drive.id]);
    });
  }

  /** The foreign key deletes the drive's track points with it. */
  async deleteDrive(driveId: string): Promise<void> {
    await this.database.runStatement('DELETE FROM drives WHERE id = ?', [driveId]);
    await this.database.truncateWriteAheadLog();
  }
}

/** Does nothing when `earlierEnd` is null. */
export async function insertEarlierEnd(
  connection: SqlConnection,
  { drive, earlierEnd }: DriveResult,
): Promise<void> {
  if (earlierEnd === null) return;
  await connection.runStatement('REPLACE INTO earlierEnds (driveId, totals) VALUES (?, ?)', [
    drive.id,
    JSON.stringify(earlierEnd),
  ]);
}

function updateColumns(
  connection: SqlConnection,
  drive: Drive,
  columns: (keyof Drive)[],
): Promise<void> {
  return connection.runStatement(
    `UPDATE drives SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...getColumnValues(drive, columns), drive.id],
  );
}
