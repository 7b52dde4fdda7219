import { expect, it } from 'vitest';

import { buildDriveFixes, buildFixAt, repeatSpeed } from '../../../test/builders/fixes';
import { computeStats } from '../../../test/recording/computeStats';

function computeProfile(speedsKmh: number[]) {
  return computeStats(buildDriveFixes([0, ...speedsKmh])).speedProfileKmh;
}

it('has one sample per second for a short drive', () => {
  expect(computeProfile([10, 30, 30, 20])).toEqual([10, 30, 30, 20]);
});

it.each([119, 120, 121, 239, 240, 241, 7679])('has 60 to 120 samples for %i s', (durationS) => {
  const sampleCount = computeProfile(repeatSpeed(50, durationS)).length;

  expect(sampleCount).toBeGreaterThanOrEqual(60);
  expect(sampleCount).toBeLessThanOrEqual(120);
});

it('spaces the samples of a long drive evenly in time', () => {
  const profile = computeProfile([...repeatSpeed(60, 600), ...repeatSpeed(0, 200)]);

  expect(profile).toEqual([...repeatSpeed(60, 75), ...repeatSpeed(0, 25)]);
});

it('fills a tunnel with its mean speed', () => {
  const fixes = [buildFixAt(0, 0, { speedKmh: 90 }), buildFixAt(10, 200, { speedKmh: 90 })];

  expect(computeStats(fixes).speedProfileKmh).toEqual(repeatSpeed(72, 10));
});

it('never exceeds the top speed', () => {
  expect(computeProfile([50, 50, 220, 50])).toEqual(repeatSpeed(50, 4));
});
