import { formatDistances } from './format';
import { messages } from '../i18n';
import type { Drive } from '../types/drive';
import type { Quantity } from '../types/quantity';
import type { SpeedUnit } from '../types/settings';

/** The stored title, or one that names the time of day in the phone's time zone. */
export function formatDriveTitle({ title, startedAt }: Pick<Drive, 'title' | 'startedAt'>): string {
  if (title !== null) return title;
  const titles = messages.log.defaultTitles;
  const hour = new Date(startedAt).getHours();
  if (hour < 5 || hour >= 22) return titles.night;
  if (hour < 12) return titles.morning;
  return hour < 17 ? titles.afternoon : titles.evening;
}

/** `214 km`, or `0.4 km` for a month with under 10 km. */
export function formatMonthDistance(distanceM: number, speedUnit: SpeedUnit): Quantity {
  const fractionDigitCount = distanceM > 0 && distanceM < 10_000 ? 1 : 0;
  return formatDistances(distanceM, speedUnit, fractionDigitCount)[0];
}
