import { expect, it } from 'vitest';

import { getSpeedReading } from './speedReading';

it.each([
  [100, 100, 'kmh', false],
  [100.4, 100, 'kmh', false],
  [100.5, 100, 'kmh', true],
  [49, 48, 'mph', false],
  [50, 48, 'mph', true],
  [null, 100, 'kmh', false],
  [200, null, 'kmh', false],
] as const)(
  'with speedKmh %s and limitKmh %s in %s, isOverLimit is %s',
  (speedKmh, limitKmh, speedUnit, expected) => {
    expect(getSpeedReading(speedKmh, limitKmh, speedUnit).isOverLimit).toBe(expected);
  },
);

it.each([15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80])(
  'shows a %i mph limit that was stored in whole km/h as posted',
  (limitMph) => {
    const { limit } = getSpeedReading(0, Math.round(limitMph * 1.609344), 'mph');

    expect(limit).toEqual({ value: String(limitMph), unit: 'mph' });
  },
);

it('has no limit when limitKmh is null', () => {
  expect(getSpeedReading(50, null, 'kmh').limit).toBeNull();
});
