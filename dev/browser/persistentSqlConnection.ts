import type { FileStorage } from './storedDatabaseFiles';
import type { SqlConnection } from '../../src/types/device';
import { createSqlJsConnection, openSqlJsDatabase } from '../sql/sqlJsConnection';

/** An in-memory database whose writes resolve only after its file is in `storage`. */
export async function openPersistentSqlConnection(
  storage: FileStorage,
  fileName: string,
): Promise<SqlConnection> {
  const database = await openSqlJsDatabase(await storage.get(fileName));
  const connection = createSqlJsConnection(database);
  let pragmaScript = '';
  let isInTransaction = false;

  async function storeFile(): Promise<void> {
    // export() closes and reopens the database, which ends a transaction and resets pragmas.
    if (isInTransaction) return;
    const fileBytes = database.export();
    database.exec(pragmaScript);
    await storage.set(fileName, fileBytes);
  }

  return {
    ...connection,
    close: async () => database.close(),
    async executeScript(sql) {
      const keyword = sql.trim().split(/\W/)[0];
      if (keyword === 'PRAGMA') pragmaScript += `${sql};`;
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(keyword)) isInTransaction = keyword === 'BEGIN';
      await connection.executeScript(sql);
      await storeFile();
    },
    async runStatement(sql, parameters) {
      await connection.runStatement(sql, parameters);
      await storeFile();
    },
  };
}
