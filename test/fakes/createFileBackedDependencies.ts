import { createFakeDependencies } from './createTestApp';
import { FakeFileStorage } from './fakeFileStorage';
import { openPersistentSqlConnection } from '../../dev/browser/persistentSqlConnection';
import { createDatabaseFiles } from '../../dev/browser/storedDatabaseFiles';
import { DATABASE_FILE_NAME } from '../../src/services/database/database';

/** A fake phone whose database is the file `fileBytes`, which the app can rename. */
export async function createFileBackedDependencies(fileBytes: Uint8Array) {
  const storage = new FakeFileStorage();
  await storage.set(DATABASE_FILE_NAME, fileBytes);
  return {
    ...(await createFakeDependencies()),
    databaseFiles: createDatabaseFiles(storage),
    openSqlConnection: (fileName: string) => openPersistentSqlConnection(storage, fileName),
    storage,
  };
}
