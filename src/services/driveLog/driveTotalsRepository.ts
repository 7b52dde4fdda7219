import type { DriveTotals, MonthTotals } from '../../stores/driveLogState';
import type { Database } from '../database/database';

/** Selects the drives that started in the range of its two parameters, the second exclusive. */
const DRIVES_IN_RANGE = "drives WHERE status = 'saved' AND startedAt >= ? AND startedAt < ?";

/**
 * Reads `utcMonthTotals`, which triggers keep equal to the saved drives, so the cost of a query
 * does not grow with the number of drives.
 */
export class DriveTotalsRepository {
  constructor(private readonly database: Database) {}

  async getTotals(): Promise<DriveTotals> {
    const [totals] = await this.database.selectRows<DriveTotals>(
      `SELECT TOTAL(driveCount) AS driveCount, MAX(0, TOTAL(distanceM)) AS distanceM,
              (${selectBestTime('zeroToHundredS')}) AS bestZeroToHundredS,
              (${selectBestTime('zeroToSixtyMphS')}) AS bestZeroToSixtyMphS
       FROM utcMonthTotals`,
    );
    return totals;
  }

  /**
   * The totals of the month that starts at `monthStartMs` in the phone's time zone: those of the
   * UTC month, corrected by the drives between the local and the UTC boundary at each end.
   */
  async getMonthTotals(monthStartMs: number): Promise<MonthTotals> {
    const month = new Date(monthStartMs);
    const localStart = month.toISOString();
    const localEnd = new Date(month.getFullYear(), month.getMonth() + 1).toISOString();
    const utcStart = new Date(Date.UTC(month.getFullYear(), month.getMonth())).toISOString();
    const utcEnd = new Date(Date.UTC(month.getFullYear(), month.getMonth() + 1)).toISOString();
    const addedRanges = [localStart, utcStart, utcEnd, localEnd];
    const subtractedRanges = [utcStart, localStart, localEnd, utcEnd];

    const [totals] = await this.database.selectRows<MonthTotals>(
      `SELECT TOTAL(driveCount) AS driveCount, MAX(0, TOTAL(distanceM)) AS distanceM,
              TOTAL(durationS) AS durationS
       FROM (
         SELECT driveCount, distanceM, durationS FROM utcMonthTotals WHERE month = ?
         UNION ALL SELECT 1, distanceM, durationS FROM ${DRIVES_IN_RANGE}
         UNION ALL SELECT 1, distanceM, durationS FROM ${DRIVES_IN_RANGE}
         UNION ALL SELECT -1, -distanceM, -durationS FROM ${DRIVES_IN_RANGE}
         UNION ALL SELECT -1, -distanceM, -durationS FROM ${DRIVES_IN_RANGE}
       )`,
      [utcStart.slice(0, 'yyyy-MM'.length), ...addedRanges, ...subtractedRanges],
    );
    return totals;
  }
}

/** The range excludes a negative or non-numeric value in a damaged row. */
function selectBestTime(column: 'zeroToHundredS' | 'zeroToSixtyMphS'): string {
  return `SELECT MIN(${column}) FROM drives WHERE status = 'saved' AND ${column} BETWEEN 0 AND 1e9`;
}
