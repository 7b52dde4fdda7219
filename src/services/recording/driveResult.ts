import { type DriveAccumulator, findEarlierEnd, finishDrive } from '../../domain/recording';
import type { Drive, FinalDriveStats } from '../../types/drive';

export type UnfinishedDrive = Pick<Drive, 'id' | 'startedAt' | 'title'>;

export interface DriveResult {
  drive: Drive;
  /** The totals at the parking time, when recording continued for 15 min or more after it. */
  earlierEnd: FinalDriveStats | null;
}

export function buildDriveResult(
  { id, startedAt, title }: UnfinishedDrive,
  accumulator: DriveAccumulator,
  endedAtMs: number,
): DriveResult {
  const totals = finishDrive(accumulator, endedAtMs);
  return {
    drive: {
      id,
      status: 'saved',
      title,
      startedAt,
      endedAt: getEndedAt(startedAt, totals),
      ...totals,
    },
    earlierEnd: findEarlierEnd(accumulator, endedAtMs),
  };
}

export function getEndedAt(startedAt: string, { durationS }: FinalDriveStats): string {
  return new Date(Date.parse(startedAt) + durationS * 1000).toISOString();
}
