import { describe, expect, it } from 'vitest';

import { filterFixes } from './track';
import { buildFixAt } from '../../../test/builders/fixes';

/** Estimates the last of a 1 Hz sequence of fixes. */
function estimateLastSpeedKmh(
  positionsM: number[],
  speedKmh: number | null,
  earlierSpeedKmh = speedKmh,
) {
  const fixes = positionsM.map((northM, index) =>
    buildFixAt(index, northM, { speedKmh: earlierSpeedKmh }),
  );
  fixes[fixes.length - 1].speedKmh = speedKmh;
  return filterFixes(fixes).find(({ ts }) => ts === fixes.at(-1).ts).speedKmh;
}

it('prefers the reported speed to displacement', () => {
  expect(estimateLastSpeedKmh([0, 10], 50)).toBe(50);
});

describe('a missing speed', () => {
  it('is derived from the latest interval', () => {
    expect(estimateLastSpeedKmh([0, 5, 15], null)).toBeCloseTo(36);
  });

  it('is 0 when the positions scatter around one point', () => {
    expect(estimateLastSpeedKmh([0, 3, -2, 2, -1, 4], null)).toBe(0);
  });

  it('is the mean of the window after a position outlier', () => {
    expect(estimateLastSpeedKmh([0, 10, 20, 90, 40], null)).toBeCloseTo(36);
  });
});

describe('a reported speed of 0', () => {
  it('is replaced when the car covered a full interval of distance', () => {
    expect(estimateLastSpeedKmh([0, 20, 40], 0, 72)).toBeCloseTo(72);
  });

  it('is replaced after four intervals of progress in one direction', () => {
    expect(estimateLastSpeedKmh([0, 5, 10, 15, 20], 0)).toBeCloseTo(18);
  });

  it('is still replaced after the car slows to 3.6 km/h', () => {
    expect(estimateLastSpeedKmh([0, 5, 10, 15, 20, 21, 22, 23, 24, 25, 26], 0)).toBeCloseTo(3.6);
  });

  it('is kept when the distance matches braking to a stop', () => {
    expect(estimateLastSpeedKmh([0, 20, 30], 0, 72)).toBe(0);
  });

  it('is kept while the position drifts slowly', () => {
    expect(estimateLastSpeedKmh([0, 1.6, 3.2, 4.8, 6.4, 8], 0)).toBe(0);
  });

  it('is kept when the position of a parked car is corrected once', () => {
    expect(estimateLastSpeedKmh([0, 0, 0, 25, 25], 0)).toBe(0);
  });
});
