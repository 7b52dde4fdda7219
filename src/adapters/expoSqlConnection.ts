import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../types/device';

export async function openExpoSqlConnection(fileName: string): Promise<SqlConnection> {
  // A retried open would otherwise share the native handle of the failed one, which Android closes
  // when that object is garbage-collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
