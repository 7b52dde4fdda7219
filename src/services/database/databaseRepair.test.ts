import { beforeAll, describe, expect, it, vi } from 'vitest';

import { buildDrives, insertDrives } from '../../../test/builders/drives';
import { repeatSpeed } from '../../../test/builders/fixes';
import { createFileBackedDependencies } from '../../../test/fakes/createFileBackedDependencies';
import { createTestApp } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { createTestRecorder, startTestDrive } from '../../../test/recording/createTestRecorder';
import { SavedDriveRepository } from '../driveLog/savedDriveRepository';

const PAGE_SIZE = 4096;
const DRIVES = buildDrives(100).map((drive) => ({ ...drive, title: 'To Café Zürich' }));
let intactFile: Uint8Array;

installFakeTimers();

beforeAll(async () => {
  const recorder = await createTestRecorder();
  await insertDrives(recorder, DRIVES);
  await recorder.database.runStatement(
    "INSERT INTO savedPlaces (id, label, name, address, lat, lon) VALUES ('home', 'Home', 'A', 'B', 47.1, -9)",
  );
  intactFile = recorder.exportDatabaseFile();
});

function eraseBytes(fileBytes: Uint8Array, start: number, length: number) {
  return fileBytes.slice().fill(0, start, start + length);
}

function replaceFirstText(fileBytes: Uint8Array, text: string, newText: string) {
  const buffer = Buffer.from(fileBytes);
  buffer.write(newText, buffer.indexOf(text));
  return new Uint8Array(buffer);
}

function recordInterruptedDrive() {
  return startTestDrive(repeatSpeed(36, 20));
}

async function launchApp(fileBytes: Uint8Array) {
  return createTestApp(await createFileBackedDependencies(fileBytes));
}

async function launchAndRepair(fileBytes: Uint8Array) {
  const app = await launchApp(fileBytes);
  await app.startupService.repairAndStartApp();
  return app;
}

function listDrives({ database }) {
  return new SavedDriveRepository(database).listDrives(1000);
}

it.each([
  ['its last 4 KB missing', () => intactFile.slice(0, -PAGE_SIZE)],
  ['an erased header', () => eraseBytes(intactFile, 0, 100)],
  ['an invalid page size', () => intactFile.with(16, 3)],
  ['an invalid write version', () => intactFile.with(18, 9)],
  ['an invalid schema format', () => intactFile.with(47, 9)],
  ['an erased user_version', () => eraseBytes(intactFile, 60, 4)],
  ['an implausible user_version', () => intactFile.with(61, 9)],
  ['an erased page', () => eraseBytes(intactFile, PAGE_SIZE, PAGE_SIZE)],
  ['a row that its index lacks', () => replaceFirstText(intactFile, DRIVES[50].startedAt, '1')],
])('a file with %s is reported as damaged', async (_damage, damageFile) => {
  const { stores } = await launchApp(damageFile());

  expect(stores.startup.getState().status).toBe('databaseDamaged');
});

it('a file from a newer release is not reported as damaged', async () => {
  const { stores } = await launchApp(intactFile.with(63, 100));

  expect(stores.startup.getState().status).toBe('databaseTooNew');
});

it('a damaged file is unchanged until the repair is confirmed', async () => {
  const damagedFile = eraseBytes(intactFile, 0, 100);

  const { storage } = await launchApp(damagedFile.slice());

  expect([...storage.files.keys()]).toEqual(['pacenote.db']);
  expect(Buffer.compare(storage.files.get('pacenote.db'), damagedFile)).toBe(0);
});

describe('a repair', () => {
  it('recovers every field of each drive when the whole first page is erased', async () => {
    expect(await listDrives(await launchAndRepair(eraseBytes(intactFile, 0, PAGE_SIZE)))).toEqual(
      DRIVES,
    );
  });

  it('recovers saved places', async () => {
    const { database } = await launchAndRepair(eraseBytes(intactFile, 0, 100));

    expect(await database.selectRows('SELECT id, lon FROM savedPlaces')).toEqual([
      { id: 'home', lon: -9 },
    ]);
  });

  it('starts the app and reports the drives that precede a truncation', async () => {
    const lastDriveOffset = Buffer.from(intactFile).lastIndexOf('To Café');
    const app = await launchAndRepair(intactFile.slice(0, lastDriveOffset));

    const driveCount = (await listDrives(app)).length;

    expect(driveCount).toBeGreaterThan(70);
    expect(app.stores.startup.getState()).toEqual({
      status: 'ready',
      repairedDriveCount: driveCount,
    });
  });

  it('starts the app with no drives from a file of arbitrary bytes', async () => {
    const fileBytes = Uint8Array.from(
      { length: 20 * PAGE_SIZE },
      (_, index) => (index * index + 13) % 256,
    );

    const { stores } = await launchAndRepair(fileBytes);

    expect(stores.startup.getState()).toEqual({ status: 'ready', repairedDriveCount: 0 });
  });

  it('keeps the damaged file under another name', async () => {
    const damagedFile = eraseBytes(intactFile, 0, 100);

    const { storage } = await launchAndRepair(damagedFile.slice());

    const name = [...storage.files.keys()].find((key) => /^pacenote-damaged-\d+\.db$/.test(key));
    expect(Buffer.compare(storage.files.get(name), damagedFile)).toBe(0);
  });

  it('saves a drive that was being recorded', async () => {
    const fileBytes = (await recordInterruptedDrive()).exportDatabaseFile();

    const app = await launchAndRepair(eraseBytes(fileBytes, 0, 100));

    expect(await listDrives(app)).toMatchObject([{ distanceM: expect.closeTo(200) }]);
  });

  it('starts the app when the startedAt of an interrupted drive is damaged', async () => {
    const recorder = await recordInterruptedDrive();
    await recorder.database.runStatement("UPDATE drives SET startedAt = 'invalid'");

    const { stores } = await launchAndRepair(eraseBytes(recorder.exportDatabaseFile(), 0, 100));

    expect(stores.startup.getState().status).toBe('ready');
  });

  it('omits a track point whose ts is damaged', async () => {
    const recorder = await recordInterruptedDrive();
    await recorder.database.runStatement('UPDATE trackPoints SET ts = ts * 2 WHERE id = 10');

    const app = await launchAndRepair(eraseBytes(recorder.exportDatabaseFile(), 0, 100));

    expect(await listDrives(app)).toMatchObject([{ durationS: 20 }]);
  });

  it('is completed by the next launch when it was interrupted', async () => {
    const device = await createFileBackedDependencies(eraseBytes(intactFile, 0, 100));
    const killedApp = await createTestApp(device);
    vi.spyOn(killedApp.database, 'runTransaction').mockRejectedValue(new Error('process killed'));
    await killedApp.startupService.repairAndStartApp();
    const app = await createTestApp(device);
    expect(app.stores.startup.getState().status).toBe('databaseDamaged');

    await app.startupService.repairAndStartApp();

    expect(await listDrives(app)).toEqual(DRIVES);
  });
});
