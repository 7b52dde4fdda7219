import { DATABASE_FILE_NAME, type Database } from './database';
import { DatabaseDamagedError } from './databaseErrors';
import { readRecords } from './sqliteRecords';
import type { AppDependencies } from '../../types/dependencies';
import type { SqlConnection, SqlValue } from '../../types/device';

/** The damaged file has this name until its rows are copied, so that a kill loses none. */
const PENDING_FILE_NAME = 'pacenote-damaged.db';
/** The main file is renamed last: while it exists, an interrupted rename is repeated. */
const FILE_SUFFIXES = ['-shm', '-wal', ''];
/** A track point later than this after its drive's start has a damaged `ts`. */
const MAX_DRIVE_DURATION_MS = 7 * 24 * 3_600_000;

interface Dependencies extends Pick<AppDependencies, 'clock' | 'databaseFiles'> {
  database: Database;
}

/** Replaces a damaged database with a new one that holds every row that can still be read. */
export class DatabaseRepair {
  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects with `DatabaseDamagedError` when the file is damaged or a repair was interrupted. */
  async checkDatabase(): Promise<void> {
    const { database, databaseFiles } = this.dependencies;
    if (await databaseFiles.hasFile(PENDING_FILE_NAME)) {
      throw new DatabaseDamagedError(`The rows of ${PENDING_FILE_NAME} have not been copied`);
    }
    await database.selectRows('SELECT 1');
  }

  /** Keeps the damaged file under another name, and resolves to the number of drives copied. */
  async repairDatabase(): Promise<number> {
    const { clock, database, databaseFiles } = this.dependencies;
    if (!(await databaseFiles.hasFile(PENDING_FILE_NAME))) {
      await this.renameFiles(DATABASE_FILE_NAME, PENDING_FILE_NAME);
    }
    const records = readRecords(
      await this.readFile(PENDING_FILE_NAME),
      await this.readFile(`${PENDING_FILE_NAME}-wal`),
    );
    const drives = records.filter(isDrive);
    const interruptedDrives = drives.filter(([, status]) => status === 'recording');
    const trackPoints = records.filter((record) =>
      interruptedDrives.some((drive) => isTrackPointOf(record, drive)),
    );
    await database.runTransaction(async (connection) => {
      await insertRecords(connection, 'drives', drives);
      await insertRecords(connection, 'savedPlaces', records.filter(isSavedPlace));
      await insertRecords(connection, 'trackPoints', trackPoints);
    });
    await this.renameFiles(PENDING_FILE_NAME, `pacenote-damaged-${clock.getTimeMs()}.db`);
    return new Set(drives.map(([id]) => id)).size;
  }

  private async readFile(name: string): Promise<Uint8Array> {
    const { databaseFiles } = this.dependencies;
    return (await databaseFiles.hasFile(name)) ? databaseFiles.readFile(name) : new Uint8Array();
  }

  private async renameFiles(name: string, newName: string): Promise<void> {
    const { databaseFiles } = this.dependencies;
    for (const suffix of FILE_SUFFIXES) {
      if (await databaseFiles.hasFile(name + suffix)) {
        await databaseFiles.renameFile(name + suffix, newName + suffix);
      }
    }
  }
}

// A record does not name its table, so each table is recognized by its leading columns.

function isDrive([id, status, startedAt, , distanceM]: SqlValue[]): boolean {
  // The totals of an interrupted drive are computed from its `startedAt`.
  const isRecoverable = status === 'recording' && !Number.isNaN(Date.parse(String(startedAt)));
  const isUsable = status === 'saved' || isRecoverable;
  return typeof id === 'string' && isUsable && typeof distanceM === 'number';
}

function isTrackPointOf([id, driveId, ts]: SqlValue[], drive: SqlValue[]): boolean {
  const [expectedDriveId, , startedAt] = drive;
  if (id !== null || driveId !== expectedDriveId) return false;
  const elapsedMs = Number(ts) - Date.parse(String(startedAt));
  return elapsedMs >= 0 && elapsedMs <= MAX_DRIVE_DURATION_MS;
}

function isSavedPlace(record: SqlValue[]): boolean {
  const types = record.slice(0, 6).map((value) => typeof value);
  return !isDrive(record) && types.join() === 'string,string,string,string,number,number';
}

/** Migrations only append columns, so a shorter record comes from an earlier version. */
async function insertRecords(
  connection: SqlConnection,
  table: string,
  records: SqlValue[][],
): Promise<void> {
  const columns = await connection.selectRows<{ name: string }>(`PRAGMA table_info(${table})`);
  for (const record of records) {
    const names = columns.slice(0, record.length).map(({ name }) => name);
    await connection.runStatement(
      `INSERT OR IGNORE INTO ${table} (${names.join(', ')})
       VALUES (${names.map(() => '?').join(', ')})`,
      record.slice(0, names.length),
    );
  }
}
