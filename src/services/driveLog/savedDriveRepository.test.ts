import { describe, expect, it } from 'vitest';

import { SavedDriveRepository } from './savedDriveRepository';
import { buildDrive, insertDrives } from '../../../test/builders/drives';
import { createTestCore } from '../../../test/fakes/createTestCore';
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

describe('getTotals', () => {
  it('aggregates the saved drives', async () => {
    const repository = await createRepository([
      buildDrive({ id: 'a', distanceM: 1500, zeroToHundredS: 9.1 }),
      buildDrive({ id: 'b', distanceM: 2000, zeroToHundredS: null }),
      buildDrive({ id: 'c', distanceM: 500, zeroToHundredS: 8.4 }),
      RECORDING_DRIVE,
    ]);
    const expectedTotals = { driveCount: 3, distanceM: 4000, bestZeroToHundredS: 8.4 };
    expect(await repository.getTotals()).toEqual(expectedTotals);
  });

  it('is zero with no drives', async () => {
    const repository = await createRepository([]);
    const expectedTotals = { driveCount: 0, distanceM: 0, bestZeroToHundredS: null };
    expect(await repository.getTotals()).toEqual(expectedTotals);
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

  it('marks the longest drive', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [QUICK_DRIVE])).toEqual(['isLongest']);
  });

  it('marks the quickest 0–100', async () => {
    expect(await listPersonalBests(QUICK_DRIVE, [LONG_DRIVE])).toEqual(['isQuickest']);
  });

  it('marks nothing for an only drive', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [RECORDING_DRIVE])).toEqual([]);
  });

  it('marks nothing for a tie', async () => {
    expect(await listPersonalBests(LONG_DRIVE, [{ ...LONG_DRIVE, id: 'copy' }])).toEqual([]);
  });

  it('does not treat a missing 0–100 as the quickest', async () => {
    expect(await listPersonalBests(UNTIMED_DRIVE, [QUICK_DRIVE])).toEqual([]);
  });
});
