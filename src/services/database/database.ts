import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlValue } from '../../types/device';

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
    private readonly openConnection: () => Promise<SqlConnection>,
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

  /** Call after deleting coordinates: `secure_delete` does not erase copies in the write-ahead log. */
  async truncateWriteAheadLog(): Promise<void> {
    await this.selectRows('PRAGMA wal_checkpoint(TRUNCATE)');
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
    const connection = await this.openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    const [{ user_version: storedVersion }] = await connection.selectRows<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (storedVersion > this.migrations.length) {
      throw new Error(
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
    return connection;
  }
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
