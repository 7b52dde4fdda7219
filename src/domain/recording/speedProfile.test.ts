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
  const fixes = [
    [0, 0],
    [10, 200],
    [11, 225],
  ].map(([elapsedS, northM]) => buildFixAt(elapsedS, northM, { speedKmh: 90 }));

  expect(computeStats(fixes).speedProfileKmh).toEqual([...repeatSpeed(72, 10), 90]);
});

it('never exceeds the top speed', () => {
  expect(computeProfile([50, 50, 220, 50])).toEqual(repeatSpeed(50, 4));
});

it('includes a top speed that lasts 5 s of an hour', () => {
  const speedsKmh = [...repeatSpeed(60, 1800), ...repeatSpeed(122, 5), ...repeatSpeed(60, 1800)];

  expect(Math.max(...computeProfile(speedsKmh))).toBe(122);
});

it('keeps a peak below the top speed', () => {
  const speedsKmh = [120, 50, 90, 50].flatMap((speedKmh) =>
    repeatSpeed(speedKmh, speedKmh === 90 ? 5 : 1200),
  );

  expect(computeProfile(speedsKmh)).toContain(90);
});

it('keeps each stop that lasts 5 s of an hour', () => {
  const legKmh = [...repeatSpeed(60, 610), ...repeatSpeed(0, 5), ...repeatSpeed(60, 590)];

  expect(computeProfile([...legKmh, ...legKmh, ...legKmh]).filter((kmh) => kmh === 0)).toHaveLength(
    3,
  );
});
