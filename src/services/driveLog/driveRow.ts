import { driveSchema } from './driveSchema';
import type { SqlValue } from '../../types/device';
import type { Drive } from '../../types/drive';

/** SQLite does not enforce column types, so any column can hold any value. */
export type DriveRow = Record<keyof Drive, SqlValue>;

export const DRIVE_COLUMNS = driveSchema.keyof().options;

const FALLBACK_DRIVE: Drive = {
  id: 'invalid',
  status: 'saved',
  title: null,
  startedAt: new Date(0).toISOString(),
  endedAt: new Date(0).toISOString(),
  distanceM: 0,
  topSpeedKmh: 0,
  avgSpeedKmh: 0,
  movingS: 0,
  stoppedS: 0,
  durationS: 0,
  noSignalS: 0,
  zeroToHundredS: null,
  zeroToSixtyMphS: null,
  speedProfileKmh: [],
};

export function getColumnValues(drive: Drive, columns: (keyof Drive)[]): SqlValue[] {
  const row: DriveRow = { ...drive, speedProfileKmh: JSON.stringify(drive.speedProfileKmh) };
  return columns.map((column) => row[column]);
}

/**
 * Never throws. An invalid timestamp is replaced by the other timestamp, and any other invalid
 * column by its value in `FALLBACK_DRIVE`. The valid columns are kept.
 */
export function parseDriveRow(row: DriveRow): Drive {
  const fields = { ...row, speedProfileKmh: parseJson(row.speedProfileKmh) };
  const result = driveSchema.safeParse(fields);
  if (result.success) return result.data;

  const validFields: Partial<Drive> = Object.fromEntries(
    DRIVE_COLUMNS.filter(
      (column) => driveSchema.shape[column].safeParse(fields[column]).success,
    ).map((column) => [column, fields[column]]),
  );
  const timestamp = validFields.startedAt ?? validFields.endedAt ?? FALLBACK_DRIVE.startedAt;
  return { ...FALLBACK_DRIVE, startedAt: timestamp, endedAt: timestamp, ...validFields };
}

function parseJson(value: SqlValue): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return null;
  }
}
