import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../types/device';

/** Holds every user's drives: a different name would open an empty database. */
const DATABASE_NAME = 'pacenote.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  // A retried open would otherwise share the native handle of the failed one, which Android closes
  // when that object is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
