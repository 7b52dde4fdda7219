import { expect, it } from 'vitest';

import { formatRelativeDay, formatTimeOfDay } from './formatDate';

const TODAY_MS = new Date(2027, 0, 10).getTime();

it.each([
  ['Today', new Date(2027, 0, 10, 23, 59)],
  ['Yesterday', new Date(2027, 0, 9, 0, 0)],
  ['Fri 8 Jan', new Date(2027, 0, 8, 23, 59)],
  ['Mon 11 Jan', new Date(2027, 0, 11, 0, 0)],
])('formats the local calendar day as %s', (expectedText, date) => {
  expect(formatRelativeDay(date.toISOString(), TODAY_MS)).toBe(expectedText);
});

it.each([
  ['18:21', true],
  ['6:21 PM', false],
])('formats the time as %s when is24Hour is %s', (expectedText, is24Hour) => {
  expect(formatTimeOfDay(new Date(2027, 0, 10, 18, 21).toISOString(), is24Hour)).toBe(expectedText);
});
