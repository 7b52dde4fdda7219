import { expect, it, vi } from 'vitest';

import { Database } from './database';
import { createSqlJsConnection, openSqlJsDatabase } from '../../../dev/sql/sqlJsConnection';
import { FakeLogger } from '../../../test/fakes/fakeDevices';

const CREATE_NOTES = 'CREATE TABLE notes (body TEXT);';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1;';

async function createDependencies() {
  const connection = createSqlJsConnection(await openSqlJsDatabase());
  return { logger: new FakeLogger(), openSqlConnection: vi.fn(async () => connection) };
}

it('keeps stored rows when it applies a later migration', async () => {
  const dependencies = await createDependencies();
  await new Database(dependencies, [CREATE_NOTES]).runStatement("INSERT INTO notes VALUES ('a')");

  const upgraded = new Database(dependencies, [CREATE_NOTES, ADD_COLUMN]);

  expect(await upgraded.selectRows('SELECT * FROM notes')).toEqual([{ body: 'a', priority: 1 }]);
});

it('rolls back a migration that fails part-way', async () => {
  const dependencies = await createDependencies();
  const broken = new Database(dependencies, [CREATE_NOTES, 'DROP TABLE notes; INVALID;']);
  await expect(broken.selectRows('SELECT 1')).rejects.toThrow('syntax error');

  const previous = new Database(dependencies, [CREATE_NOTES]);

  expect(await previous.selectRows('SELECT * FROM notes')).toEqual([]);
});

it('rejects a database written by a newer release', async () => {
  const dependencies = await createDependencies();
  await new Database(dependencies, [CREATE_NOTES, ADD_COLUMN]).selectRows('SELECT 1');

  await expect(new Database(dependencies, [CREATE_NOTES]).selectRows('SELECT 1')).rejects.toThrow(
    'user_version must be at most 1, received 2',
  );
});

it('retries a failed open on the next operation', async () => {
  const dependencies = await createDependencies();
  dependencies.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));
  const database = new Database(dependencies, [CREATE_NOTES]);
  await expect(database.selectRows('SELECT * FROM notes')).rejects.toThrow('disk I/O error');

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([]);
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  const database = new Database(await createDependencies(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await connection.runStatement("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('operation failed');
    }),
    database.runStatement("INSERT INTO notes VALUES ('concurrent')"),
  ]);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ body: 'concurrent' }]);
});

it('resolves when the write-ahead log cannot be truncated', async () => {
  const dependencies = await createDependencies();
  dependencies.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(new Database(dependencies).truncateWriteAheadLog()).resolves.toBeUndefined();
});
