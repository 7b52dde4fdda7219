import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import type { Database } from './database';
import { createSqlJsConnection, openSqlJsDatabase } from '../../../dev/sql/sqlJsConnection';
import { createFakeDependencies, createTestApp } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import releasedDrives from '../../../test/fixtures/release-1.0.0/drives.json';
import releasedItems from '../../../test/fixtures/release-1.0.0/keyValueStorage.json';
import { createTestRecorder } from '../../../test/recording/createTestRecorder';
import { SavedDriveRepository } from '../driveLog/savedDriveRepository';

installFakeTimers();

// Release 1.0.0 wrote the fixture. It was killed 600 m into a recorded trip, after one position jump.
function readReleasedFile() {
  return new Uint8Array(readFileSync('test/fixtures/release-1.0.0/pacenote.db'));
}

async function launchUpgradedApp() {
  const device = await createFakeDependencies();
  const connection = createSqlJsConnection(await openSqlJsDatabase(readReleasedFile()));
  for (const [key, value] of Object.entries(releasedItems)) {
    await device.keyValueStorage.setItem(key, value);
  }
  return createTestApp({ ...device, openSqlConnection: async () => connection });
}

function listDrives(database: Database) {
  return new SavedDriveRepository(database).listDrives(10);
}

describe('the data of release 1.0.0', () => {
  it('keeps every saved drive unchanged', async () => {
    const [, ...savedDrives] = await listDrives((await launchUpgradedApp()).database);

    expect(savedDrives).toEqual(
      releasedDrives.map((drive) => ({
        ...drive,
        title: null,
        zeroToSixtyMphS: null,
        noSignalS: 0,
      })),
    );
  });

  it('counts every drive in the totals', async () => {
    const { driveLogService, stores } = await launchUpgradedApp();

    await driveLogService.reloadDrives();

    expect(stores.driveLog.getState().totals?.driveCount).toBe(releasedDrives.length + 1);
  });

  it('recovers the interrupted drive without its position jump', async () => {
    const [drive] = await listDrives((await launchUpgradedApp()).database);

    expect(drive).toMatchObject({ distanceM: expect.closeTo(600), movingS: 60 });
  });

  it('resumes the stored route at its progress', async () => {
    const { navigationService, stores } = await launchUpgradedApp();

    await navigationService.resumeTrip();

    expect(stores.navigation.getState().trip).toMatchObject({
      route: { destLabel: 'Central Station', tracking: true },
      navState: { progressM: expect.closeTo(600) },
    });
  });

  it('keeps the settings', async () => {
    const { stores } = await launchUpgradedApp();

    expect(stores.settings.getState()).toMatchObject({
      themeId: 'ember',
      routeUnits: 'mi',
      voiceOn: false,
    });
  });

  it('keeps the recent places', async () => {
    const { stores } = await launchUpgradedApp();

    expect(stores.destination.getState().recentPlaces).toEqual(
      JSON.parse(releasedItems.recentPlaces),
    );
  });

  it('keeps every drive after a kill at any statement of the migration', async () => {
    for (let statementLimit = 0, isKilled = true; isKilled; statementLimit++) {
      const killedApp = await createTestRecorder(readReleasedFile());
      killedApp.interceptSql.mockImplementation(() => {
        isKilled = killedApp.interceptSql.mock.calls.length > statementLimit;
        if (isKilled) throw new Error('process killed');
      });
      await Promise.allSettled([killedApp.database.selectRows('SELECT 1')]);

      const { database } = await createTestRecorder(killedApp.exportDatabaseFile());

      expect(await listDrives(database)).toMatchObject(releasedDrives);
    }
  });
});
