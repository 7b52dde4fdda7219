import { expect, it } from 'vitest';

import {
  formatClockTime,
  formatDuration,
  formatKilometers,
  formatMiles,
  formatQuantity,
  formatRouteDistance,
  formatSpeed,
  formatTravelTime,
  formatRunTime,
} from './format';

it('formats kilometers with two decimals', () => {
  expect(formatQuantity(formatKilometers(2000))).toBe('2.00 km');
});

it('formats miles with two decimals', () => {
  expect(formatQuantity(formatMiles(2000))).toBe('1.24 mi');
});

it('groups the thousands of a distance', () => {
  expect(formatQuantity(formatKilometers(3_412_600))).toBe('3,412.60 km');
});

it('rounds a speed to a whole number', () => {
  expect(formatQuantity(formatSpeed(46.7, 'kmh'))).toBe('47 km/h');
});

it('converts a speed to mph before rounding', () => {
  expect(formatQuantity(formatSpeed(112.65, 'mph'))).toBe('70 mph');
});

it('formats a missing 0–100 time as a dash with no unit', () => {
  expect(formatQuantity(formatRunTime(null))).toBe('—');
});

it.each([
  [0, '0:00'],
  [120, '2:00'],
  [3599, '59:59'],
  [3661, '1:01:01'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatQuantity(formatDuration(durationS))).toBe(expected);
});

it.each([
  [5, '1 min'],
  [960, '16 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats a travel time of %d s as %s', (timeS, expected) => {
  expect(formatQuantity(formatTravelTime(timeS))).toBe(expected);
});

it.each([
  [283, 'km', '280 m'],
  [996, 'km', '1.0 km'],
  [8200, 'km', '8.2 km'],
  [99_970, 'km', '100 km'],
  [100, 'mi', '350 ft'],
  [500, 'mi', '0.3 mi'],
  [234_000, 'mi', '145 mi'],
] as const)('formats a route distance of %d m in %s as %s', (distanceM, routeUnits, expected) => {
  expect(formatQuantity(formatRouteDistance(distanceM, routeUnits))).toBe(expected);
});

it.each([
  [true, '18:05'],
  [false, '6:05 PM'],
])('formats a clock time with is24Hour %s as %s', (is24Hour, expected) => {
  expect(formatQuantity(formatClockTime(new Date(2027, 0, 10, 18, 5), is24Hour))).toBe(expected);
});
