import { readFileSync } from 'node:fs';

import Sqlite from 'libsql';
import { afterAll, expect, it } from 'vitest';

import { readRecords } from './sqliteRecords';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
afterAll(() => directory.remove());

/** Runs `script` on a real file in WAL mode, and reads its records before any checkpoint. */
function readRecordsAfter(script: string) {
  const filePath = directory.createPath('test.db');
  const database = new Sqlite(filePath);
  database.exec(`PRAGMA journal_mode = WAL; CREATE TABLE items (value); ${script}`);
  const records = readRecords(readFileSync(filePath), readFileSync(`${filePath}-wal`));
  database.close();
  return records.flat();
}

it('decodes each storage class', () => {
  const script =
    "INSERT INTO items VALUES (NULL), (0), (1), (-300), (1799571480000), (2.5), ('Zürich')";

  expect(readRecordsAfter(script)).toEqual([null, 0, 1, -300, 1799571480000, 2.5, 'Zürich']);
});

it('applies a deletion that is only in the write-ahead log', () => {
  const script = `INSERT INTO items VALUES ('deleted'), ('kept'); PRAGMA wal_checkpoint(RESTART);
    DELETE FROM items WHERE value = 'deleted'`;

  expect(readRecordsAfter(script)).toEqual(['kept']);
});
