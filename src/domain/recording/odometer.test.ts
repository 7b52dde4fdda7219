import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildCoordinate,
  buildDriveFixes,
  buildFixAt,
  repeatSpeed,
} from '../../../test/builders/fixes';
import { computeStats } from '../../../test/recording/computeStats';
import { offsetCoordinate } from '../geo';

type Drift = (elapsedS: number) => [northM: number, eastM: number];

const DRIFTS: [string, Drift][] = [
  ['alternates by 60 m every second', (elapsedS) => [(elapsedS % 2) * 60, 0]],
  ['alternates by 60 m every 20 s', (elapsedS) => [(Math.floor(elapsedS / 20) % 2) * 60, 0]],
  [
    'drifts smoothly by 18 m',
    (elapsedS) => [18 * Math.sin(elapsedS / 9), 12 * Math.sin(elapsedS / 14)],
  ],
  ['scatters by 25 m', (elapsedS) => [25 * Math.sin(elapsedS ** 2), 25 * Math.cos(elapsedS ** 3)]],
  [
    'jumps around a circle of 150 m every 10 s',
    (elapsedS) => {
      const angle = Math.floor(elapsedS / 10);
      return [75 * Math.sin(angle) + (elapsedS % 2), 75 * Math.cos(angle)];
    },
  ],
  ['has one outlier of 25 m', (elapsedS) => [elapsedS === 30 ? 25 : 0, 0]],
];

describe.each([
  ['0', () => 0],
  ['missing', () => null],
  ['noise with spikes', (elapsedS) => (elapsedS % 50 === 7 ? 6 : (elapsedS % 4) / 2)],
])('a parked phone whose speed is %s', (_speed, getSpeedKmh) => {
  it.each(DRIFTS)('adds no distance when its position %s', (_drift, getOffset) => {
    const fixes = Array.from({ length: 600 }, (_, elapsedS) =>
      buildFixAt(elapsedS, 0, {
        ...buildCoordinate(...getOffset(elapsedS)),
        speedKmh: getSpeedKmh(elapsedS),
      }),
    );

    expect(computeStats(fixes).distanceM).toBe(0);
  });
});

it.each([2, 4, 10])(
  'adds no distance for a parked phone that jumps by 150 m in %i s',
  (intervalS) => {
    const fixes = Array.from({ length: 60 }, (_, index) =>
      buildFixAt(index * intervalS, (Math.floor(index / 5) % 2) * 150),
    );

    expect(computeStats(fixes).distanceM).toBe(0);
  },
);

it('adds a gap of 5 km that follows a jump at a standstill', () => {
  const fixes = [
    ...[0, 0, 50, 50, 50].map((northM, elapsedS) => buildFixAt(elapsedS, northM)),
    ...[7200, 7201].map((elapsedS) => buildFixAt(elapsedS, 5000)),
  ];

  expect(computeStats(fixes).distanceM).toBeCloseTo(5000, 0);
});

describe('a section at 2.5 km/h between two sections at 20 km/h', () => {
  const fixes = buildDriveFixes([
    20,
    ...repeatSpeed(20, 45),
    ...repeatSpeed(2.5, 300),
    ...repeatSpeed(20, 45),
  ]);

  it('adds its distance', () => {
    expect(computeStats(fixes).distanceM).toBeCloseTo(708, 0);
  });

  it('leaves the average at the top speed', () => {
    expect(computeStats(fixes)).toMatchObject({ avgSpeedKmh: 20, topSpeedKmh: 20 });
  });
});

it('measures a drive at 1.8 km/h to within 10 m', () => {
  expect(computeStats(buildDriveFixes(repeatSpeed(1.8, 301))).distanceM).toBeGreaterThan(139);
});

it.each([2000, 60])('ignores a first fix after a gap that is %i m off', (errorM) => {
  const fixes = buildDriveFixes(repeatSpeed(50, 200)).filter(
    (_, index) => index < 60 || index >= 120,
  );
  fixes[60] = { ...fixes[60], ...offsetCoordinate(fixes[60], 90, errorM) };

  expect(computeStats(fixes).distanceM).toBeCloseTo(2764, 0);
});

it.each([5, 30])(
  'keeps the top speed without speeds when a fix with accuracyM %i is 25 m to the side',
  (accuracyM) => {
    const fixes = buildDriveFixes(repeatSpeed(50, 60)).map((fix) => ({
      ...fix,
      speedKmh: null,
      accuracyM,
    }));
    fixes[30] = { ...fixes[30], ...offsetCoordinate(fixes[30], 90, 25) };

    expect(computeStats(fixes).topSpeedKmh).toBeCloseTo(50, 0);
  },
);

it('changes the distance of a 5 min drive by under 1% for any one outlier', () => {
  const property = fc.property(
    fc.record({
      speedKmh: fc.integer({ min: 40, max: 130 }),
      hasSpeeds: fc.boolean(),
      index: fc.nat(299),
      errorM: fc.oneof(fc.nat(150), fc.nat(50_000)),
      bearingDeg: fc.nat(359),
    }),
    ({ speedKmh, hasSpeeds, index, errorM, bearingDeg }) => {
      const fixes = buildDriveFixes(repeatSpeed(speedKmh, 300)).map((fix) =>
        hasSpeeds ? fix : { ...fix, speedKmh: null },
      );
      const position = offsetCoordinate(fixes[index], bearingDeg, errorM);
      const outlier = { ...fixes[index], ...position, ts: fixes[index].ts + 500 };

      const { distanceM } = computeStats(fixes.toSpliced(index + 1, 0, outlier));

      expect(Math.abs(distanceM / computeStats(fixes).distanceM - 1)).toBeLessThan(0.01);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
