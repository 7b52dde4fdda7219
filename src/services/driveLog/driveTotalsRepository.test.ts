import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DriveTotalsRepository } from './driveTotalsRepository';
import { buildDrive, insertDrives } from '../../../test/builders/drives';
import { createTestCore } from '../../../test/fakes/createTestCore';
import type { Drive } from '../../types/drive';
import { getMonthStartMs } from '../../utils/months';

const HOUR_MS = 3_600_000;

async function createRepository(drives: Drive[]) {
  const core = await createTestCore();
  await insertDrives(core, drives);
  return { database: core.database, repository: new DriveTotalsRepository(core.database) };
}

afterEach(() => vi.unstubAllEnvs());

describe('getTotals', () => {
  it('aggregates the saved drives', async () => {
    const { repository } = await createRepository([
      buildDrive({ id: 'a', distanceM: 1500, zeroToHundredS: 9.1, zeroToSixtyMphS: 8.7 }),
      buildDrive({ id: 'b', distanceM: 2000, zeroToHundredS: null, zeroToSixtyMphS: 8.1 }),
      buildDrive({ id: 'c', distanceM: 500, zeroToHundredS: 8.4, zeroToSixtyMphS: null }),
      buildDrive({ id: 'recording', status: 'recording' }),
    ]);
    expect(await repository.getTotals()).toEqual({
      driveCount: 3,
      distanceM: 4000,
      bestZeroToHundredS: 8.4,
      bestZeroToSixtyMphS: 8.1,
    });
  });

  it('is zero after every drive is deleted', async () => {
    const { database, repository } = await createRepository(
      [0.1, 0.2].map((distanceM) => buildDrive({ id: `${distanceM}`, distanceM })),
    );
    await database.runStatement('DELETE FROM drives');
    expect(await repository.getTotals()).toMatchObject({ driveCount: 0, distanceM: 0 });
  });

  it('includes a drive once its status changes to saved', async () => {
    const { database, repository } = await createRepository([buildDrive({ status: 'recording' })]);
    await database.runStatement("UPDATE drives SET status = 'saved', distanceM = 900");
    expect(await repository.getTotals()).toMatchObject({ driveCount: 1, distanceM: 900 });
  });

  it('reflects an update of the distanceM of a saved drive', async () => {
    const { database, repository } = await createRepository([buildDrive()]);
    await database.runStatement('UPDATE drives SET distanceM = 900');
    expect(await repository.getTotals()).toMatchObject({ driveCount: 1, distanceM: 900 });
  });
});

describe('getMonthTotals', () => {
  const UTC_BOUNDARIES_MS = [Date.UTC(2025, 2), Date.UTC(2025, 3)];
  const startTimeArbitrary = fc
    .tuple(fc.constantFrom(...UTC_BOUNDARIES_MS), fc.integer({ min: -60, max: 60 }))
    .map(([boundaryMs, quarterHourCount]) => boundaryMs + (quarterHourCount * HOUR_MS) / 4);
  const drives = fc.sample(startTimeArbitrary, { seed: 13, numRuns: 300 }).map((timeMs, index) =>
    buildDrive({
      id: `drive-${index}`,
      startedAt: new Date(timeMs).toISOString(),
      distanceM: 1000 + index,
      durationS: 60 + index,
    }),
  );

  it.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'sums the drives that started in the local month in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const { repository } = await createRepository(drives);
      const marchDrives = drives.filter(({ startedAt }) => new Date(startedAt).getMonth() === 2);

      expect(await repository.getMonthTotals(getMonthStartMs('2025-03-15'))).toEqual({
        driveCount: marchDrives.length,
        distanceM: marchDrives.reduce((sum, drive) => sum + drive.distanceM, 0),
        durationS: marchDrives.reduce((sum, drive) => sum + drive.durationS, 0),
      });
    },
  );
});
