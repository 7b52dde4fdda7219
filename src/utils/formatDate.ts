import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatClockTime, formatQuantity } from './format';
import { messages } from '../i18n';

// Each function takes an instant (ISO 8601 or epoch milliseconds) and formats it in the phone's time zone.

/** `January 2027`. */
export function formatMonth(instant: string | number): string {
  return format(instant, 'MMMM yyyy');
}

/** `Jan`. */
export function formatShortMonth(instant: string | number): string {
  return format(instant, 'MMM');
}

/** `10 Jan 2027`. */
export function formatDate(instant: string): string {
  return format(instant, 'd MMM yyyy');
}

/** `Sun 10 Jan 2027`. */
export function formatDateWithWeekday(instant: string): string {
  return format(instant, 'EEE d MMM yyyy');
}

/** `Today`, `Yesterday` or `Fri 8 Jan`. */
export function formatRelativeDay(instant: string, todayMs: number): string {
  const dayCount = differenceInCalendarDays(todayMs, instant);
  if (dayCount === 0) return messages.log.today;
  return dayCount === 1 ? messages.log.yesterday : format(instant, 'EEE d MMM');
}

/** `18:21` or `6:21 PM`. */
export function formatTimeOfDay(instant: string, is24Hour: boolean): string {
  return formatQuantity(formatClockTime(new Date(instant), is24Hour));
}
