import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqlValue } from '../../src/types/device';

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    // `database` is the file, which outlives each connection to it.
    async close() {},
  };
}
