import type { Drive } from '../../types/drive';
import { getMonthStartMs } from '../../utils/months';

export type LogItem = { key: string } & (
  { type: 'month'; monthStartMs: number } | { type: 'drive'; drive: Drive }
);

/** Inserts a heading before the first drive of each month. `drives` must be sorted by start. */
export function createLogItems(drives: Drive[]): LogItem[] {
  const items: LogItem[] = [];
  let previousMonthStartMs: number | null = null;
  for (const drive of drives) {
    const monthStartMs = getMonthStartMs(drive.startedAt);
    if (monthStartMs !== previousMonthStartMs) {
      items.push({ key: `month-${drive.id}`, type: 'month', monthStartMs });
    }
    items.push({ key: drive.id, type: 'drive', drive });
    previousMonthStartMs = monthStartMs;
  }
  return items;
}
