import type { DriveTotals } from '../../stores/driveLogState';
import type { Drive } from '../../types/drive';
import type { Database } from '../database/database';

type DriveRow = Omit<Drive, 'speedProfileKmh'> & { speedProfileKmh: string };

export interface PersonalBests {
  isLongest: boolean;
  isQuickest: boolean;
}

const COLUMNS: (keyof DriveRow)[] = [
  'id',
  'status',
  'startedAt',
  'endedAt',
  'distanceM',
  'topSpeedKmh',
  'avgSpeedKmh',
  'movingS',
  'stoppedS',
  'durationS',
  'zeroToHundredS',
  'zeroToSixtyMphS',
  'noSignalS',
  'title',
  'speedProfileKmh',
];

const SAVED_DRIVES = "drives WHERE status = 'saved'";

/** Reads and deletes saved drives. No query matches a drive that is still recording. */
export class SavedDriveRepository {
  constructor(private readonly database: Database) {}

  /** Newest first, starting after `cursor`. The keyset makes every page one index range scan. */
  async listDrives(limit: number, cursor?: Pick<Drive, 'startedAt' | 'id'>): Promise<Drive[]> {
    const rows = await this.database.selectRows<DriveRow>(
      `SELECT * FROM ${SAVED_DRIVES} ${cursor ? 'AND (startedAt, id) < (?, ?)' : ''}
       ORDER BY startedAt DESC, id DESC LIMIT ?`,
      cursor ? [cursor.startedAt, cursor.id, limit] : [limit],
    );
    return rows.map(parseRow);
  }

  async findDrive(driveId: string): Promise<Drive | null> {
    const rows = await this.database.selectRows<DriveRow>(
      `SELECT * FROM ${SAVED_DRIVES} AND id = ?`,
      [driveId],
    );
    return rows.length > 0 ? parseRow(rows[0]) : null;
  }

  async getTotals(): Promise<DriveTotals> {
    const [totals] = await this.database.selectRows<DriveTotals>(
      `SELECT COUNT(*) AS driveCount, TOTAL(distanceM) AS distanceM,
              MIN(zeroToHundredS) AS bestZeroToHundredS
       FROM ${SAVED_DRIVES}`,
    );
    return totals;
  }

  /** A personal best beats every other drive's value, so at least one other value must exist. */
  async getPersonalBests(drive: Drive): Promise<PersonalBests> {
    const [row] = await this.database.selectRows<Record<keyof PersonalBests, number | null>>(
      `SELECT ? > MAX(distanceM) AS isLongest, ? < MIN(zeroToHundredS) AS isQuickest
       FROM ${SAVED_DRIVES} AND id != ?`,
      [drive.distanceM, drive.zeroToHundredS, drive.id],
    );
    return { isLongest: row.isLongest === 1, isQuickest: row.isQuickest === 1 };
  }

  /** Does nothing when a drive with the same `id` exists. */
  async insertDrive(drive: Drive): Promise<void> {
    const row: DriveRow = { ...drive, speedProfileKmh: JSON.stringify(drive.speedProfileKmh) };
    await this.database.runStatement(
      `INSERT INTO drives (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})
       ON CONFLICT (id) DO NOTHING`,
      COLUMNS.map((column) => row[column]),
    );
  }

  async deleteDrive(driveId: string): Promise<void> {
    await this.database.runStatement(`DELETE FROM ${SAVED_DRIVES} AND id = ?`, [driveId]);
  }

  async deleteAllDrives(): Promise<void> {
    await this.database.runStatement(`DELETE FROM ${SAVED_DRIVES}`);
  }
}

function parseRow(row: DriveRow): Drive {
  return { ...row, speedProfileKmh: JSON.parse(row.speedProfileKmh) as number[] };
}
