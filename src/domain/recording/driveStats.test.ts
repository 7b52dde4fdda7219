import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeDriveStats, isDriveTooShort } from './driveStats';
import {
  buildDriveFixes,
  buildFixAt,
  repeatSpeed,
  START_TIME_MS,
} from '../../../test/builders/fixes';
import { computeStats } from '../../../test/recording/computeStats';
import { fixSequenceArbitrary } from '../../../test/recording/fixArbitraries';
import type { LocationFix } from '../../types/location';
import { offsetCoordinate } from '../geo';

const DRIVE_WITH_STOP = buildDriveFixes([60, ...repeatSpeed(60, 120), ...repeatSpeed(0, 60)]);
const TEN_SECOND_DRIVE = buildDriveFixes(repeatSpeed(36, 11));

it.each([0, 1])(
  'totals 120 s at 60 km/h and 60 s at rest with the first fix at %i s',
  (firstIndex) => {
    expect(computeStats(DRIVE_WITH_STOP.slice(firstIndex))).toMatchObject({
      distanceM: expect.closeTo(2000),
      movingS: 120,
      stoppedS: 60,
      durationS: 180,
      avgSpeedKmh: expect.closeTo(60),
      topSpeedKmh: 60,
      zeroToHundredS: null,
    });
  },
);

it('gives the same totals for repeated and reordered fixes', () => {
  const fixes = [...[...DRIVE_WITH_STOP].reverse(), ...DRIVE_WITH_STOP];

  expect(computeStats(fixes)).toEqual(computeStats(DRIVE_WITH_STOP));
});

it.each([0.3, 0.7])('keeps the first and last fix when timestamps end in %d ms', (fractionMs) => {
  const fixes = TEN_SECOND_DRIVE.map((fix) => ({ ...fix, ts: fix.ts + fractionMs }));

  expect(computeDriveStats(fixes, fixes[0].ts, fixes[10].ts)).toEqual(
    computeStats(TEN_SECOND_DRIVE),
  );
});

it('ignores fixes from before and after the drive', () => {
  const fixes = [buildFixAt(-60, -900), ...TEN_SECOND_DRIVE, buildFixAt(60, 900)];

  expect(computeDriveStats(fixes, START_TIME_MS, START_TIME_MS + 10_000).distanceM).toBeCloseTo(
    100,
  );
});

it.each([2, 3, 20])('ignores %i consecutive outliers after a gap', (outlierCount) => {
  const fixes = buildDriveFixes(repeatSpeed(60, 121));
  const outliers = fixes
    .slice(80, 80 + outlierCount)
    .map((fix) => ({ ...fix, ...offsetCoordinate(fix, 90, 2000) }));

  const stats = computeStats([
    ...fixes.slice(0, 40),
    ...outliers,
    ...fixes.slice(80 + outlierCount),
  ]);

  expect(stats).toMatchObject({ distanceM: expect.closeTo(2000), topSpeedKmh: expect.closeTo(60) });
});

it('counts a drive without fixes as stopped, with an average speed of 0', () => {
  const stats = computeDriveStats([], START_TIME_MS, START_TIME_MS + 30_000);

  expect(stats).toMatchObject({ stoppedS: 30, durationS: 30, avgSpeedKmh: 0 });
});

it('counts the time after the signal was lost as stopped', () => {
  const stats = computeDriveStats(TEN_SECOND_DRIVE, START_TIME_MS, START_TIME_MS + 14_000);

  expect(stats).toMatchObject({ movingS: 10, stoppedS: 4 });
});

it('counts the gaps before, between and after the fixes as noSignalS', () => {
  const fixes = [20, 21, 51, 52].map((elapsedS) => buildFixAt(elapsedS, 0));

  expect(computeDriveStats(fixes, START_TIME_MS, START_TIME_MS + 92_000).noSignalS).toBe(
    20 + 30 + 40,
  );
});

it('adds no stopped time when a moving drive ends between two fixes', () => {
  const stats = computeDriveStats(TEN_SECOND_DRIVE, START_TIME_MS - 300, START_TIME_MS + 10_900);

  expect(stats).toMatchObject({ movingS: 11, stoppedS: 0 });
});

it.each([
  { durationS: 9, distanceM: 500, isTooShort: true },
  { durationS: 600, distanceM: 19.9, isTooShort: true },
  { durationS: 10, distanceM: 20, isTooShort: false },
])(
  'isDriveTooShort is $isTooShort for $durationS s and $distanceM m',
  ({ isTooShort, ...totals }) => {
    expect(isDriveTooShort({ ...computeStats(TEN_SECOND_DRIVE), ...totals })).toBe(isTooShort);
  },
);

describe('for any sequence of fixes', () => {
  function assertProperty(assertFixes: (fixes: LocationFix[]) => void) {
    fc.assert(fc.property(fixSequenceArbitrary, assertFixes), { seed: 1, numRuns: 100 });
  }

  it('every value is finite and not negative', () => {
    assertProperty((fixes) => {
      const values = Object.values(computeStats(fixes)).flat().map(Number);
      expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
    });
  });

  it('durationS is the sum of integer movingS and stoppedS', () => {
    assertProperty((fixes) => {
      const { movingS, stoppedS, durationS } = computeStats(fixes);
      expect(Math.floor(movingS) + Math.floor(stoppedS)).toBe(durationS);
    });
  });

  it('the average does not exceed the top speed', () => {
    assertProperty((fixes) => {
      const { avgSpeedKmh, topSpeedKmh } = computeStats(fixes);
      expect(avgSpeedKmh).toBeLessThanOrEqual(topSpeedKmh);
    });
  });

  it('the distance is reachable at 300 km/h', () => {
    assertProperty((fixes) => {
      const { distanceM, durationS } = computeStats(fixes);
      expect(distanceM).toBeLessThanOrEqual(((durationS + 1) * 300) / 3.6);
    });
  });
});
