import { describe, expect, it } from 'vitest';

import { addFix, createDriveAccumulator } from './driveAccumulator';
import {
  buildDriveFixes,
  buildFix,
  buildFixAt,
  buildFixSequence,
  repeatSpeed,
  START_TIME_MS,
} from '../../../test/builders/fixes';
import { computeStats } from '../../../test/recording/computeStats';
import type { LocationFix } from '../../types/location';
import { filterFixes } from '../location';

/** Statistics of one fix per second at each of `positionsM`. */
function computePathStats(positionsM: number[], overrides: Partial<LocationFix> = {}) {
  return computeStats(positionsM.map((northM, index) => buildFixAt(index, northM, overrides)));
}

const MOVING = { speedKmh: 36 };

describe('distance', () => {
  it('is continuous across the antimeridian', () => {
    const start = buildFix({ lon: 179.999 });
    const fixes = [start, ...buildFixSequence(start, repeatSpeed(36, 20), 90)];

    expect(computeStats(fixes).distanceM).toBeCloseTo(200);
  });

  it('skips a fix with accuracyM above 30', () => {
    const fixes = [
      buildFixAt(0, 0),
      buildFixAt(1, 70, { accuracyM: 31 }),
      buildFixAt(2, 20, MOVING),
    ];

    expect(computeStats(fixes).distanceM).toBeCloseTo(20);
  });

  it('counts a segment just under 300 km/h', () => {
    expect(computePathStats([0, 83], { speedKmh: 299 }).distanceM).toBeCloseTo(83);
  });

  it.each([
    ['a jump just over 300 km/h', [0, 10, 94], 10],
    ['one jumped fix', [0, 10, 900, 30, 40], 40],
    ['a jumped fix within reach of the next fix', [0, 10, 100, 30, 40], 40],
    ['two jumped fixes that are consistent', [0, 10, 900, 910, 40], 40],
    ['three jumped fixes that are inconsistent', [0, 900, 2000, -900, 40], 40],
    ['both jumps of a long excursion', [0, 10, 900, 910, 920, 50, 60, 70], 50],
    ['a distant cached first fix', [-5000, 10, 20, 30, 40], 30],
    ['a cached first fix that becomes reachable after 2 s', [-140, 10, 20, 30, 40], 30],
  ])('excludes %s', (_description, positionsM, expectedDistanceM) => {
    expect(computePathStats(positionsM, MOVING).distanceM).toBeCloseTo(expectedDistanceM);
  });
});

describe('drift', () => {
  it('adds no distance within 10 m', () => {
    expect(computePathStats([0, 4, -3, 9, -5, 2]).distanceM).toBe(0);
  });

  it('adds no distance within a larger accuracy radius', () => {
    expect(computePathStats([0, 15, -4, 20], { accuracyM: 25 }).distanceM).toBe(0);
  });

  it('adds no distance when an accurate fix corrects a coarse one', () => {
    const fixes = [buildFixAt(0, 22, { accuracyM: 28 }), buildFixAt(1, 0), buildFixAt(2, 0)];

    expect(computeStats(fixes).distanceM).toBe(0);
  });

  it('counts the distance driven at 1.8 km/h', () => {
    const stats = computeStats(buildDriveFixes([...repeatSpeed(1.8, 101), 36]));

    expect(stats).toMatchObject({ distanceM: expect.closeTo(60), movingS: 1 });
  });
});

describe('moving time', () => {
  it('starts at 3 km/h', () => {
    expect(computeStats(buildDriveFixes([0, 2.9, 3, 3]))).toMatchObject({
      movingS: 2,
      stoppedS: 1,
    });
  });

  it('classifies an interval of up to 5 s by the speed of its last fix', () => {
    const fixes = [buildFixAt(0, 0), buildFixAt(5, 2, MOVING), buildFixAt(7, 9)];

    expect(computeStats(fixes)).toMatchObject({ movingS: 5, stoppedS: 2 });
  });

  it('does not depend on the fix rate', () => {
    const fixes = Array.from({ length: 251 }, (_, index) =>
      buildFixAt(index / 25, index * 0.4, MOVING),
    );

    expect(computeStats(fixes)).toMatchObject({ movingS: 10, distanceM: expect.closeTo(100) });
  });

  it('is derived from displacement when every speed is missing', () => {
    expect(computePathStats([0, 20, 40, 60, 60], { speedKmh: null })).toMatchObject({
      movingS: 3,
      stoppedS: 1,
    });
  });

  it('is derived from displacement from the fourth interval on when every speed is 0', () => {
    expect(computePathStats([0, 20, 40, 60, 80, 100, 100], { speedKmh: 0 })).toMatchObject({
      movingS: 2,
      stoppedS: 4,
    });
  });

  it('includes the intervals around a replaced reference fix', () => {
    expect(computePathStats([-5000, 10, 20, 30, 40], MOVING).movingS).toBe(4);
  });

  it('includes a 60 s gap of 900 m that ends at 1 km/h', () => {
    const fixes = [
      buildFixAt(0, 0, MOVING),
      buildFixAt(60, 900, { speedKmh: 1 }),
      buildFixAt(61, 900),
    ];

    expect(computeStats(fixes)).toMatchObject({ movingS: 60, distanceM: expect.closeTo(900) });
  });

  it('is the travel time at the slower end speed for a 1 h gap of 80 m', () => {
    const exitFixes = [buildFixAt(3600, 80, MOVING), buildFixAt(3601, 90, MOVING)];

    expect(computeStats([buildFixAt(0, 0, { speedKmh: 50 }), ...exitFixes]).movingS).toBe(8 + 1);
  });

  it('excludes drift across a short gap', () => {
    expect(computeStats([buildFixAt(0, 0), buildFixAt(6, 30), buildFixAt(7, 30)]).movingS).toBe(0);
  });
});

describe('the time before the first fix', () => {
  it('counts at the speed of that fix when it is short', () => {
    const stats = computeStats([buildFixAt(2, 0, MOVING), buildFixAt(3, 10, MOVING)]);

    expect(stats).toMatchObject({ movingS: 3, distanceM: expect.closeTo(30) });
  });

  it('adds no distance when the speed of that fix is a spike', () => {
    const fixes = [buildFixAt(4, 0, { speedKmh: 90 }), buildFixAt(5, 1), buildFixAt(6, 0)];

    expect(computeStats(fixes).distanceM).toBe(0);
  });

  it('adds no distance when that fix is a cached position', () => {
    const cachedFix = buildFixAt(4, -5000, MOVING);
    const parkedFixes = [5, 6, 7, 8].map((elapsedS) => buildFixAt(elapsedS, 0));

    expect(computeStats([cachedFix, ...parkedFixes]).distanceM).toBe(0);
  });

  it('is stopped time when it exceeds 5 s', () => {
    expect(computeStats([buildFixAt(30, 0, MOVING)])).toMatchObject({ stoppedS: 30, distanceM: 0 });
  });
});

describe('top speed', () => {
  it('is the highest median of three consecutive fixes', () => {
    expect(computeStats(buildDriveFixes([70, 80, 90, 85, 60])).topSpeedKmh).toBe(85);
  });

  it('is 100 km/h after a timed run that brakes immediately', () => {
    const stats = computeStats(buildDriveFixes([0, 0, 25, 50, 75, 98, 101, 80]));

    expect(stats).toMatchObject({ zeroToHundredS: expect.any(Number), topSpeedKmh: 100 });
  });

  it('is the mean speed across a tunnel that is entered and left slowly', () => {
    const exitFixes = [buildFixAt(60, 1500, MOVING), buildFixAt(61, 1510, MOVING)];

    expect(computeStats([buildFixAt(0, 0, MOVING), ...exitFixes]).topSpeedKmh).toBeCloseTo(90);
  });

  it.each([0, 2, 4])('ignores a spike at fix %i', (spikeIndex) => {
    const fixes = buildDriveFixes(repeatSpeed(50, 5));
    fixes[spikeIndex].speedKmh = 220;

    expect(computeStats(fixes).topSpeedKmh).toBe(50);
  });
});

describe('the accumulator', () => {
  function accumulateFixes(fixes: LocationFix[]) {
    return filterFixes(fixes).reduce(addFix, createDriveAccumulator(START_TIME_MS));
  }

  it('is not mutated by an update', () => {
    const fixes = buildDriveFixes([0, 0, 20, 40, 60, 80, 100]);
    const accumulator = accumulateFixes(fixes.slice(0, 3));
    const expectedAccumulator = structuredClone(accumulator);

    filterFixes(fixes).slice(3).reduce(addFix, accumulator);

    expect(accumulator).toEqual(expectedAccumulator);
  });

  it('stays under 4 kB for a ten-hour drive', () => {
    const speedsKmh = Array.from({ length: 36_000 }, (_, index) => 60 + 50 * Math.sin(index / 50));

    expect(JSON.stringify(accumulateFixes(buildDriveFixes(speedsKmh))).length).toBeLessThan(4000);
  });
});
