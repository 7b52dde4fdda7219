import { computeDriveStats } from '../../src/domain/recording';
import type { LocationFix } from '../../src/types/location';
import { START_TIME_MS } from '../builders/fixes';

/** Statistics of a drive from `START_TIME_MS` to its last fix. */
export function computeStats(fixes: LocationFix[]) {
  return computeDriveStats(fixes, START_TIME_MS, fixes[fixes.length - 1].ts);
}
