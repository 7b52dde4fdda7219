import { expect, it } from 'vitest';

import { formatDriveTitle } from './formatDrive';

it.each([
  [4, 'Night drive'],
  [5, 'Morning drive'],
  [12, 'Afternoon drive'],
  [17, 'Evening drive'],
  [22, 'Night drive'],
])('titles an untitled drive that started at %d:00 "%s"', (hour, expectedTitle) => {
  const startedAt = new Date(2025, 0, 10, hour).toISOString();
  expect(formatDriveTitle({ title: null, startedAt })).toBe(expectedTitle);
});

it('returns a stored title unchanged', () => {
  expect(formatDriveTitle({ title: 'To Work', startedAt: '2025-01-10T08:00:00Z' })).toBe('To Work');
});
