import { Mutex } from 'async-mutex';

import { classifyOpenError, DatabaseDamagedError, DatabaseTooNewError } from './databaseErrors';
import { MIGRATIONS } from './migrations';
import type { AppDependencies } from '../../types/dependencies';
import type { SqlConnection, SqlValue } from '../../types/device';

/** Holds every user's drives: a different name would open an empty database. */
export const DATABASE_FILE_NAME = 'pacenote.db';
/** A higher `user_version` comes from a damaged header, not from a newer release. */
const MAX_PLAUSIBLE_VERSION = 200;

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/**
 * One connection, opened and migrated on first use. Operations run one at a time in call order,
 * so a transaction never includes another caller's statements. A failed open is retried by the
 * next operation.
 */
export class Database {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(
    private readonly dependencies: Pick<AppDependencies, 'logger' | 'openSqlConnection'>,
    private readonly migrations: string[] = MIGRATIONS,
  ) {}

  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusive((connection) => connection.selectRows<Row>(sql, parameters));
  }

  runStatement(sql: string, parameters?: SqlValue[]): Promise<void> {
    return this.runExclusive((connection) => connection.runStatement(sql, parameters));
  }

  /** `operation` must use the given connection: a call to this `Database` would deadlock. */
  runTransaction(operation: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return this.runExclusive((connection) => runInTransaction(connection, operation));
  }

  /**
   * Call after deleting private data: `secure_delete` does not erase copies in the write-ahead log.
   * The deletion is already committed, so a failure is logged and does not reject.
   */
  async truncateWriteAheadLog(): Promise<void> {
    try {
      await this.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
    } catch (error) {
      this.dependencies.logger.logError('Failed to truncate the write-ahead log', error);
    }
  }

  private runExclusive<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await this.openAndMigrate();
      return operation(this.connection);
    });
  }

  private async openAndMigrate(): Promise<SqlConnection> {
    const connection = await this.dependencies.openSqlConnection(DATABASE_FILE_NAME);
    try {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await this.migrateSchema(connection, await readVerifiedVersion(connection));
      return connection;
    } catch (error) {
      // A repair renames the file, which must not be open then.
      await Promise.allSettled([connection.close()]);
      throw classifyOpenError(error);
    }
  }

  private async migrateSchema(connection: SqlConnection, storedVersion: number): Promise<void> {
    if (storedVersion > this.migrations.length) {
      throw new DatabaseTooNewError(
        `Database user_version must be at most ${this.migrations.length}, received ${storedVersion}`,
      );
    }
    for (let version = storedVersion; version < this.migrations.length; version++) {
      await runInTransaction(connection, () =>
        connection.executeScript(
          `${this.migrations[version]} PRAGMA user_version = ${version + 1};`,
        ),
      );
    }
  }
}

/**
 * Rejects with `DatabaseDamagedError` unless every page and the version are valid. `quick_check`
 * would accept an index that differs from its table, on which reads and saves then fail.
 */
async function readVerifiedVersion(connection: SqlConnection): Promise<number> {
  const [{ result, version }] = await connection.selectRows<{ result: string; version: number }>(
    `SELECT integrity_check AS result, user_version AS version
     FROM pragma_integrity_check, pragma_user_version LIMIT 1`,
  );
  if (result === 'ok' && version >= 0 && version <= MAX_PLAUSIBLE_VERSION) return version;
  throw new DatabaseDamagedError(`integrity_check returned "${result}" at user_version ${version}`);
}

async function runInTransaction(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<void>,
): Promise<void> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    await operation(connection);
    await connection.executeScript('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
