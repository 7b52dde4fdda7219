import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MAX_BACKUP_SIZE_BYTES } from './backupFormat';
import { buildDrive, buildDrives, insertDrives } from '../../../test/builders/drives';
import { createTestApp, type TestApp } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { SavedDriveRepository } from '../driveLog/savedDriveRepository';

const HOME = { name: 'Rua das Flores 12', address: 'Porto', lat: 41.1438, lon: -8.6131 };
const DRIVES = [
  buildDrive({
    id: 'titled',
    title: 'To Café “São João” 🚗',
    startedAt: '2025-02-01T08:00:00.123Z',
    distanceM: 1234.567890123,
    zeroToHundredS: null,
    noSignalS: 75,
  }),
  ...buildDrives(2),
];

let backupText: string;
let app: TestApp;

const listDrives = () => new SavedDriveRepository(app.database).listDrives(1000);
const editBackup = (changes: object) => JSON.stringify({ ...JSON.parse(backupText), ...changes });

function restoreContent(content: string | Uint8Array, onProgress = (_fraction: number) => {}) {
  app.fileAccess.pickedContent = content;
  return app.restoreService.restoreFromFile(onProgress);
}

installFakeTimers();

beforeAll(async () => {
  const sourceApp = await createTestApp();
  await insertDrives(sourceApp, DRIVES);
  await sourceApp.savedPlacesService.setPreset('home', HOME);
  await sourceApp.settingsService.updateSetting('speedUnit', 'mph');
  await sourceApp.exportService.shareBackup(() => {});
  backupText = sourceApp.fileAccess.sharedFiles[0].text;
});

beforeEach(async () => {
  app = await createTestApp();
});

describe('restoring on a new install', () => {
  it('restores every field of each drive', async () => {
    await restoreContent(backupText);
    expect(app.stores.driveLog.getState().drives).toEqual(DRIVES);
  });

  it('lists the saved places', async () => {
    await restoreContent(backupText);
    const expectedPlace = { ...HOME, id: 'home', label: 'Home' };
    expect(app.stores.savedPlaces.getState().places).toEqual([expectedPlace]);
  });

  it('stores the settings', async () => {
    await restoreContent(backupText);
    expect(await app.keyValueStorage.getItem('settings.speedUnit')).toBe('"mph"');
  });

  it('returns the counts of added drives, places and settings', async () => {
    expect(await restoreContent(backupText)).toEqual({
      outcome: 'restored',
      addedDriveCount: 3,
      existingDriveCount: 0,
      addedPlaceCount: 1,
      changedSettingCount: 1,
    });
  });

  it('reports progress after each batch', async () => {
    const onProgress = vi.fn();
    await restoreContent(editBackup({ drives: buildDrives(500) }), onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it.each([
    ['a byte-order mark', (text: string) => `\uFEFF${text}`],
    [
      'indentation and CRLF',
      (text: string) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
    ],
    ['Latin-1', (text: string) => Buffer.from(text, 'latin1')],
  ])('reads a backup that an editor saved with %s', async (_, convertText) => {
    await restoreContent(convertText(backupText));
    expect(await listDrives()).toEqual(DRIVES);
  });
});

it('converts a startedAt with a UTC offset to UTC', async () => {
  await restoreContent(
    editBackup({ drives: [{ ...DRIVES[0], startedAt: '2025-02-01T13:30:00.123+05:30' }] }),
  );
  expect(await listDrives()).toEqual([DRIVES[0]]);
});

describe('merging', () => {
  it('adds nothing on a second restore', async () => {
    await restoreContent(backupText);
    expect(await restoreContent(backupText)).toMatchObject({
      addedDriveCount: 0,
      existingDriveCount: 3,
      addedPlaceCount: 0,
      changedSettingCount: 0,
    });
  });

  it('keeps a stored drive that has the same id', async () => {
    const renamedDrive = { ...DRIVES[0], title: 'Renamed since' };
    await insertDrives(app, [renamedDrive]);
    await restoreContent(backupText);
    expect(await listDrives()).toEqual([renamedDrive, ...DRIVES.slice(1)]);
  });

  it('keeps a stored drive that the backup lacks', async () => {
    const newDrive = buildDrive({ id: 'new', startedAt: '2025-03-01T08:00:00.000Z' });
    await insertDrives(app, [newDrive]);
    await restoreContent(backupText);
    expect(await listDrives()).toEqual([newDrive, ...DRIVES]);
  });

  it('ignores device settings and unknown values', async () => {
    const expectedSettings = { ...app.stores.settings.getState(), voiceOn: false };
    const settings = {
      voiceOn: false,
      themeId: 'neon',
      lastCenter: HOME,
      hasRequestedBackgroundLocation: true,
    };
    await restoreContent(editBackup({ settings }));
    expect(app.stores.settings.getState()).toEqual(expectedSettings);
  });

  it('ignores an entitlement in the file', async () => {
    const expectedState = app.stores.subscription.getState();
    const entitlement = { carActive: true, expiresAt: null, checkedAt: new Date().toISOString() };
    await restoreContent(editBackup({ entitlement, settings: entitlement }));
    expect(app.stores.subscription.getState()).toEqual(expectedState);
  });
});

describe('failures', () => {
  it.each([
    ['notBackup', 'a CSV file', () => 'Date,Title\r\n2025-01-10,To Work'],
    ['notBackup', 'other JSON', () => '{"version": 1, "drives": []}'],
    ['notBackup', 'an image', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0xff)],
    ['notUtf8', 'a UTF-16LE backup', () => Buffer.from(`\uFEFF${backupText}`, 'utf16le')],
    ['notUtf8', 'a UTF-16BE backup', () => Buffer.from(backupText, 'utf16le').swap16()],
    ['empty', '0 bytes', () => ''],
    ['malformed', 'a backup without its last byte', () => backupText.slice(0, -1)],
    ['malformed', 'the first 12 bytes of a backup', () => backupText.slice(0, 12)],
    ['newerVersion', 'version 2', () => editBackup({ version: 2, drives: {} })],
    ['tooLarge', 'one byte over 50 MB', () => new Uint8Array(MAX_BACKUP_SIZE_BYTES + 1)],
  ])('reports %s for %s', async (cause, _, createContent) => {
    expect(await restoreContent(createContent())).toEqual({ outcome: 'failed', cause });
  });

  it.each([
    ['distanceM', -1],
    ['startedAt', 'yesterday'],
    ['status', 'recording'],
    ['speedProfileKmh', ['fast']],
  ])('reports the path of %s when its value is %j', async (field, value) => {
    const drives = [DRIVES[0], { ...DRIVES[1], [field]: value }];
    expect(await restoreContent(editBackup({ drives }))).toEqual({
      outcome: 'failed',
      cause: 'invalidValue',
      path: `drives[1].${field}`,
    });
  });

  it('resolves to null when the picker is cancelled', async () => {
    expect(await app.restoreService.restoreFromFile(() => {})).toBeNull();
  });

  it('reports readFailed when the picker rejects', async () => {
    vi.spyOn(app.fileAccess, 'pickFile').mockRejectedValue(new Error('provider unavailable'));
    expect(await restoreContent(backupText)).toEqual({ outcome: 'failed', cause: 'readFailed' });
  });

  it('changes nothing when the second batch cannot be written', async () => {
    const { runStatement } = app.sqlConnection;
    vi.spyOn(app.sqlConnection, 'runStatement')
      .mockImplementationOnce(runStatement)
      .mockRejectedValueOnce(new Error('disk full'));

    const result = await restoreContent(editBackup({ drives: buildDrives(300) }));

    expect({
      result,
      drives: await listDrives(),
      places: await app.database.selectRows('SELECT id FROM savedPlaces'),
      speedUnit: app.stores.settings.getState().speedUnit,
    }).toEqual({
      result: { outcome: 'failed', cause: 'writeFailed' },
      drives: [],
      places: [],
      speedUnit: 'kmh',
    });
  });
});
