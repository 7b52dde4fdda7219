import { expect, it } from 'vitest';

import { formatSpokenDistance } from './formatSpokenDistance';

it.each([
  [183, 'km', '180 metres'],
  [996, 'km', '1 kilometre'],
  [2440, 'km', '2.4 kilometres'],
  [12_300, 'km', '12 kilometres'],
  [50, 'mi', '150 feet'],
  [100, 'mi', '300 feet'],
  [321, 'mi', 'a quarter of a mile'],
  [500, 'mi', 'a quarter of a mile'],
  [800, 'mi', 'half a mile'],
  [1610, 'mi', '1 mile'],
  [2000, 'mi', '1 and a quarter miles'],
  [12_300, 'mi', '8 miles'],
])('speaks %i m in %s as "%s"', (distanceM, routeUnits, expected) => {
  expect(formatSpokenDistance(distanceM, routeUnits)).toBe(expected);
});
