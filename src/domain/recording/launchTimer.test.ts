import { describe, expect, it } from 'vitest';

import { buildDriveFixes, buildFixAt, repeatSpeed } from '../../../test/builders/fixes';
import { computeStats } from '../../../test/recording/computeStats';

const RAMP_KMH = [12.5, 25, 37.5, 50, 62.5, 75, 87.5, 100];
/** From 2 to 100 km/h at 12.5 km/h per second. */
const RAMP_TIME_S = 7.84;
const LAUNCH_OFFSETS_S = Array.from({ length: 25 }, (_, index) => index / 25);

/** Speed at `progress`, which is 0 at the launch and 1 at 100 km/h. */
type SpeedCurve = (progress: number) => number;

function timeRun(speedsKmh: number[]) {
  return computeStats(buildDriveFixes(speedsKmh)).zeroToHundredS;
}

function buildRampFixes() {
  return buildDriveFixes([0, 0, 0, ...RAMP_KMH, 112.5]);
}

/** The largest error against the true 2→100 km/h time, over launches anywhere between two fixes. */
function getMaxErrorS(getSpeedKmh: SpeedCurve, durationS: number) {
  let startProgress = 0;
  while (getSpeedKmh(startProgress) < 2) startProgress += 1e-4;
  const expectedTimeS = (1 - startProgress) * durationS;
  const errorsS = LAUNCH_OFFSETS_S.map((offsetS) => {
    const speedsKmh = Array.from({ length: durationS + 4 }, (_, elapsedS) =>
      getSpeedKmh(Math.max(0, elapsedS - 2 - offsetS) / durationS),
    );
    return Math.abs((timeRun(speedsKmh) ?? Infinity) - expectedTimeS);
  });
  return Math.max(...errorsS);
}

function createExponentialCurve(limitKmh: number): SpeedCurve {
  return (progress) => limitKmh * (1 - (1 - 100 / limitKmh) ** progress);
}

/** Constant acceleration up to 40 km/h, then constant power. */
function getPowerLimitedSpeedKmh(progress: number) {
  const tractionProgress = progress * 3.625;
  return 40 * (tractionProgress < 1 ? tractionProgress : Math.sqrt(2 * tractionProgress - 1));
}

describe('accuracy at 1 Hz', () => {
  it('times a ramp that ends at exactly 100 km/h', () => {
    expect(timeRun([0, 0, ...RAMP_KMH])).toBe(RAMP_TIME_S);
  });

  it('times a ramp that continues past 100 km/h at every offset', () => {
    expect(getMaxErrorS((progress) => 100 * progress, 8)).toBeLessThan(0.01);
  });

  it('times a ramp that holds 100 km/h at every offset', () => {
    expect(getMaxErrorS((progress) => 100 * Math.min(progress, 1), 8)).toBeLessThan(0.01);
  });

  it.each<[string, SpeedCurve]>([
    ['towards a limit of 110 km/h', createExponentialCurve(110)],
    ['towards a limit of 120 km/h', createExponentialCurve(120)],
    ['towards a limit of 160 km/h', createExponentialCurve(160)],
    ['towards a limit of 250 km/h', createExponentialCurve(250)],
    ['with drag', (progress) => 130 * Math.tanh(progress * Math.atanh(100 / 130))],
    ['at constant power', getPowerLimitedSpeedKmh],
  ])(
    'is within 0.2 s for launches of 4 to 11 s with acceleration that decreases %s',
    (_description, getSpeedKmh) => {
      const errorsS = [4, 5, 6, 7, 8, 9, 10, 11].map((durationS) =>
        getMaxErrorS(getSpeedKmh, durationS),
      );

      expect(Math.max(...errorsS)).toBeLessThan(0.2);
    },
  );
});

describe('a run counts', () => {
  it.each([
    ['from a standstill at exactly 2 km/h', [20, 2, 2, ...RAMP_KMH]],
    ['with a drop of exactly 5 km/h', [0, 0, 25, 50, 45, 70, 90, 105]],
    ['after an aborted launch and a new standstill', [0, 0, 4, 1, 0, ...RAMP_KMH]],
    ['when it takes just under 20 s', [0, 0, 25, 50, ...repeatSpeed(75, 17), 100]],
  ])('%s', (_description, speedsKmh) => {
    expect(timeRun(speedsKmh)).not.toBeNull();
  });

  it('with one missed fix', () => {
    const fixes = buildRampFixes().filter((_, index) => index !== 6);

    expect(computeStats(fixes).zeroToHundredS).toBe(RAMP_TIME_S);
  });

  it('from speeds derived from accurate positions', () => {
    const fixes = buildRampFixes().map((fix) => ({ ...fix, speedKmh: null }));

    expect(computeStats(fixes).zeroToHundredS).toBe(RAMP_TIME_S);
  });

  it('only when it is the best of the drive', () => {
    const slowRunKmh = [0, 0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

    expect(timeRun([...slowRunKmh, 0, 0, ...RAMP_KMH, ...slowRunKmh])).toBe(RAMP_TIME_S);
  });
});

describe('a run does not count', () => {
  it.each([
    ['from a steady 40 km/h', [40, 40, 40, 55, 70, 85, 100, 110]],
    ['from a steady 2.5 km/h', [2.5, 2.5, 2.5, ...RAMP_KMH]],
    ['from a standstill shorter than 1 s', [20, 10, 0, ...RAMP_KMH]],
    ['after an aborted launch without a new standstill', [0, 0, 4, 1, ...RAMP_KMH]],
    ['below 100 km/h', [0, 0, 25, 50, 75, 99.9, 99]],
    ['after a drop of more than 5 km/h', [0, 0, 25, 50, 44.9, 70, 90, 105]],
    ['after small drops that total over 5 km/h', [0, 0, 25, 50, 47, 44, 70, 90, 105]],
    ['when it takes just over 20 s', [0, 0, 25, 50, ...repeatSpeed(75, 18), 100]],
    ['with an acceleration over 55 km/h per second', [0, 0, 20, 76, 90, 105]],
    ['when the speed drops to 0 at full speed', [110, 0, 0, 0, 110, 112]],
    ['when a speed spike reaches 100 km/h', [0, 0, 15, 30, 45, 55, 60, 108, 62]],
  ])('%s', (_description, speedsKmh) => {
    expect(timeRun(speedsKmh)).toBeNull();
  });

  it.each([
    ['at the launch', 3],
    ['during the run', 6],
  ])('with a gap %s', (_description, gapIndex) => {
    const fixes = buildRampFixes();
    fixes.splice(gapIndex, 2);

    expect(computeStats(fixes).zeroToHundredS).toBeNull();
  });

  it('when a moving car reports a speed of 0', () => {
    const fixes = buildDriveFixes([30, 30, 30, 30, 50, 70, 90, 105]);
    fixes[1].speedKmh = 0;
    fixes[2].speedKmh = 0;

    expect(computeStats(fixes).zeroToHundredS).toBeNull();
  });

  it('when the standstill was a cached position', () => {
    const movingFixes = buildDriveFixes([0, 0, 40, 60, 80, 105]).slice(2);
    const fixes = [buildFixAt(0, -5000), buildFixAt(1, -5000), ...movingFixes];

    expect(computeStats(fixes).zeroToHundredS).toBeNull();
  });

  it('from speeds derived from coarse positions', () => {
    const fixes = buildRampFixes().map((fix) => ({ ...fix, speedKmh: null, accuracyM: 15 }));

    expect(computeStats(fixes).zeroToHundredS).toBeNull();
  });
});

describe('0–60 mph', () => {
  it('ends at 96.56 km/h of the same launch', () => {
    expect(computeStats(buildRampFixes()).zeroToSixtyMphS).toBe(7.56);
  });

  it('counts for a launch that stays below 100 km/h', () => {
    expect(computeStats(buildDriveFixes([0, 0, 24.5, 49, 73.5, 98, 98, 80]))).toMatchObject({
      zeroToSixtyMphS: 3.86,
      zeroToHundredS: null,
    });
  });
});
