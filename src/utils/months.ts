import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

const RECENT_MONTH_COUNT = 6;

/** The start of the month in the phone's time zone, which identifies the month. */
export function getMonthStartMs(instant: string | number): number {
  return startOfMonth(instant).getTime();
}

/** The starts of the six months up to and including that of `timeMs`, oldest first. */
export function listRecentMonthStartsMs(timeMs: number): number[] {
  return Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
    startOfMonth(subMonths(timeMs, RECENT_MONTH_COUNT - 1 - index)).getTime(),
  );
}
