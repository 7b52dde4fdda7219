import { Database } from '../../src/services/database/database';
import { mergeDrives } from '../../src/services/driveLog/savedDriveRepository';
import type { AppDependencies } from '../../src/types/dependencies';
import type { Drive } from '../../src/types/drive';

/** Starts on 10 January 2025 at 9:08 local time, unless `startedAt` is given. */
export function buildDrive(overrides: Partial<Drive> = {}): Drive {
  const { startedAt = new Date(2025, 0, 10, 9, 8).toISOString(), durationS = 1924 } = overrides;
  return {
    id: 'drive',
    status: 'saved',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationS * 1000).toISOString(),
    distanceM: 24_860,
    topSpeedKmh: 112,
    avgSpeedKmh: 57,
    movingS: 1570,
    stoppedS: 354,
    durationS,
    zeroToHundredS: 7.8,
    zeroToSixtyMphS: 7.4,
    noSignalS: 0,
    title: null,
    speedProfileKmh: [0, 48, 112, 60, 0],
    ...overrides,
  };
}

/** One drive a day, newest first. `drive-1` covers 1 km, `drive-2` covers 2 km, and so on. */
export function buildDrives(driveCount: number): Drive[] {
  return Array.from({ length: driveCount }, (_, index) =>
    buildDrive({
      id: `drive-${index + 1}`,
      startedAt: new Date(2025, 0, 10 - index, 9, 8).toISOString(),
      distanceM: (index + 1) * 1000,
    }),
  );
}

/** Writes to the device's database, as an earlier launch would have. */
export async function insertDrives(
  device: Pick<AppDependencies, 'logger' | 'openSqlConnection'>,
  drives: Drive[],
): Promise<void> {
  await new Database(device).runTransaction(async (connection) => {
    await mergeDrives(connection, drives);
  });
}
