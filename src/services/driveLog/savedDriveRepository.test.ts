import { describe, expect, it } from 'vitest';

import { SavedDriveRepository } from './savedDriveRepository';
import { buildDrive, buildDrives, insertDrives } from '../../../test/builders/drives';
import { createTestCore } from '../../../test/fakes/createTestCore';
import type { SqlValue } from '../../types/device';
import type { Drive } from '../../types/drive';

const RECORDING_DRIVE = buildDrive({ id: 'recording', status: 'recording' });

async function createRepository(drives: Drive[]) {
  const core = await createTestCore();
  await insertDrives(core, drives);
  return new SavedDriveRepository(core.database);
}

it('reads back every field of an inserted drive', async () => {
  const drive = buildDrive({ zeroToHundredS: null });
  const repository = await createRepository([drive]);
  expect(await repository.findDrive(drive.id)).toEqual(drive);
});

it('stores a drive once when it is inserted twice', async () => {
  const repository = await createRepository([buildDrive(), buildDrive()]);
  expect(await repository.listDrives(10)).toHaveLength(1);
});

it('does not list a drive that is recording', async () => {
  const repository = await createRepository([RECORDING_DRIVE]);
  expect(await repository.listDrives(10)).toEqual([]);
});

it('continues a page between drives with the same startedAt', async () => {
  const repository = await createRepository(['a', 'b', 'c'].map((id) => buildDrive({ id })));
  const firstPage = await repository.listDrives(2);
  const secondPage = await repository.listDrives(2, firstPage[1]);
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

it('reads every drive once in batches', async () => {
  const drives = buildDrives(600);
  const repository = await createRepository(drives);
  const batches: Drive[][] = [];
  await repository.readAllDrives((batch) => batches.push(batch));
  expect(batches.flat()).toEqual(drives);
});

describe('a row with an invalid column', () => {
  const DRIVES = buildDrives(3);

  async function createDamagedRepository(column: string, value: SqlValue) {
    const core = await createTestCore();
    await insertDrives(core, DRIVES);
    await core.database.runStatement(`UPDATE drives SET ${column} = ? WHERE id = 'drive-2'`, [
      value,
    ]);
    return new SavedDriveRepository(core.database);
  }

  it.each([
    ['speedProfileKmh', '[0, 48,', []],
    ['speedProfileKmh', 'null', []],
    ['speedProfileKmh', '{"length": 3}', []],
    ['speedProfileKmh', '[0, "fast", null]', []],
    ['distanceM', 'far', 0],
    ['durationS', -5, 0],
    ['zeroToHundredS', 'quick', null],
    ['title', '', null],
    ['endedAt', null, DRIVES[1].startedAt],
  ])('replaces only %s when it holds %j', async (column, value, expectedValue) => {
    const repository = await createDamagedRepository(column, value);
    const expectedDrive = { ...DRIVES[1], [column]: expectedValue };
    expect(await repository.listDrives(10)).toEqual([DRIVES[0], expectedDrive, DRIVES[2]]);
  });

  it('continues the next page after a row with an invalid startedAt', async () => {
    const repository = await createDamagedRepository('startedAt', 'unknown');
    const [damagedDrive] = await repository.listDrives(1);
    expect(await repository.listDrives(10, damagedDrive)).toEqual([DRIVES[0], DRIVES[2]]);
  });
});

describe('getPersonalBests', () => {
  const LONG_DRIVE = buildDrive({ id: 'long', distanceM: 90_000, zeroToHundredS: 11 });
  const QUICK_DRIVE = buildDrive({ id: 'quick', distanceM: 3000, zeroToHundredS: 6 });
  const UNTIMED_DRIVE = buildDrive({ id: 'untimed', distanceM: 1000, zeroToHundredS: null });

  async function listPersonalBests(drive: Drive, otherDrives: Drive[]) {
    const repository = await createRepository([drive, ...otherDrives]);
    const personalBests = await repository.getPersonalBests(drive);
    return Object.entries(personalBests).flatMap(([name, isSet]) => (isSet ? [name] : []));
  }

  it('sets isLongest for the longest drive', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [QUICK_DRIVE])).toEqual(['isLongest']);
  });

  it('sets isQuickestToHundred for the lowest zeroToHundredS', async () => {
    expect(await listPersonalBests(QUICK_DRIVE, [LONG_DRIVE])).toEqual(['isQuickestToHundred']);
  });

  it('sets isQuickestToSixtyMph for the lowest zeroToSixtyMphS', async () => {
    const drive = { ...UNTIMED_DRIVE, zeroToSixtyMphS: 5 };
    expect(await listPersonalBests(drive, [QUICK_DRIVE])).toEqual(['isQuickestToSixtyMph']);
  });

  it('sets no flag when no other drive is saved', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [RECORDING_DRIVE])).toEqual([]);
  });

  it('sets no flag for equal values', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [{ ...LONG_DRIVE, id: 'copy' }])).toEqual([]);
  });

  it('sets no flag for a zeroToHundredS of null', async () => {
    expect(await listPersonalBests(UNTIMED_DRIVE, [QUICK_DRIVE])).toEqual([]);
  });
});
