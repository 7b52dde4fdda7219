import { expect, it } from 'vitest';

import { filterFixes } from './track';
import { buildFix } from '../../../test/builders/fixes';
import type { LocationFix } from '../../types/location';

function acceptFixes(overrides: Partial<LocationFix>[]) {
  return filterFixes(overrides.map(buildFix));
}

function acceptTimestamps(timestamps: number[]) {
  return acceptFixes(timestamps.map((ts) => ({ ts }))).map((fix) => fix.ts);
}

it('sorts a batch by timestamp', () => {
  expect(acceptTimestamps([3000, 1000, 2000])).toEqual([1000, 2000, 3000]);
});

it('drops a repeated timestamp', () => {
  expect(acceptTimestamps([1000, 2000, 1000])).toEqual([1000, 2000]);
});

it('rounds fractional timestamps before comparing them', () => {
  expect(acceptTimestamps([999.7, 1000.2, 2000.6])).toEqual([1000, 2001]);
});

it('accepts a fix with accuracyM of exactly 30', () => {
  expect(acceptFixes([{ accuracyM: 30 }])).toHaveLength(1);
});

it('keeps an accurate fix that shares its timestamp with an inaccurate one', () => {
  expect(acceptFixes([{ accuracyM: 65 }, { accuracyM: 5 }])).toMatchObject([{ accuracyM: 5 }]);
});

it.each([
  { accuracyM: 30.01 },
  { accuracyM: 0 },
  { accuracyM: -1 },
  { accuracyM: NaN },
  { lat: 91 },
  { lon: NaN },
  { ts: NaN },
])('rejects a fix with %o', (overrides) => {
  expect(acceptFixes([overrides])).toEqual([]);
});

it.each([-3.6, NaN, Infinity, 301])('treats speedKmh %d as missing', (speedKmh) => {
  expect(acceptFixes([{ speedKmh }])).toMatchObject([{ speedKmh: null }]);
});
