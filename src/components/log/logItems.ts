import { isSameMonth } from 'date-fns/isSameMonth';

import type { Drive } from '../../types/drive';
import { formatMonth } from '../../utils/formatDate';

export type LogItem = { type: 'month'; title: string } | { type: 'drive'; drive: Drive };

/** Inserts a heading before the first drive of each month. `drives` must be sorted by start. */
export function createLogItems(drives: Drive[]): LogItem[] {
  const items: LogItem[] = [];
  for (const [index, drive] of drives.entries()) {
    if (index === 0 || !isSameMonth(drive.startedAt, drives[index - 1].startedAt)) {
      items.push({ type: 'month', title: formatMonth(drive.startedAt) });
    }
    items.push({ type: 'drive', drive });
  }
  return items;
}

export function getLogItemKey(item: LogItem): string {
  return item.type === 'month' ? item.title : item.drive.id;
}
