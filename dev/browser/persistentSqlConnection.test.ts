import { describe, expect, it } from 'vitest';

import { openPersistentSqlConnection } from './persistentSqlConnection';
import { Database } from '../../src/services/database/database';
import { FakeLogger } from '../../test/fakes/fakeDevices';
import { FakeFileStorage } from '../../test/fakes/fakeFileStorage';

const INSERT_NOTE = "INSERT INTO notes VALUES ('first')";

function createDatabaseOpener() {
  const storage = new FakeFileStorage();
  return () =>
    new Database(
      {
        logger: new FakeLogger(),
        openSqlConnection: (fileName) => openPersistentSqlConnection(storage, fileName),
      },
      ['CREATE TABLE notes (text);'],
    );
}

describe('openPersistentSqlConnection', () => {
  it('persists a statement before it resolves', async () => {
    const openDatabase = createDatabaseOpener();
    await openDatabase().runStatement(INSERT_NOTE);
    expect(await openDatabase().selectRows('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
  });

  it('persists a transaction before it resolves', async () => {
    const openDatabase = createDatabaseOpener();
    await openDatabase().runTransaction((connection) => connection.runStatement(INSERT_NOTE));
    expect(await openDatabase().selectRows('SELECT * FROM notes')).toHaveLength(1);
  });

  it('persists no row of a failed transaction', async () => {
    const openDatabase = createDatabaseOpener();
    const transaction = openDatabase().runTransaction(async (connection) => {
      await connection.runStatement(INSERT_NOTE);
      throw new Error('Aborted');
    });
    await expect(transaction).rejects.toThrow('Aborted');
    expect(await openDatabase().selectRows('SELECT * FROM notes')).toEqual([]);
  });

  it('keeps the connection pragmas after a write', async () => {
    const database = createDatabaseOpener()();
    await database.runStatement(INSERT_NOTE);
    expect(await database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
