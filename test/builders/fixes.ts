import type { Coordinate } from '@pacenote/contract';

import { offsetCoordinate } from '../../src/domain/geo';
import type { LocationFix } from '../../src/types/location';

export const ORIGIN: Coordinate = { lat: 47.14, lon: 9.52 };
export const START_TIME_MS = Date.UTC(2027, 0, 10, 9, 8);

/** The coordinate `northM` and `eastM` from `ORIGIN`. */
export function buildCoordinate(northM: number, eastM = 0): Coordinate {
  return offsetCoordinate(offsetCoordinate(ORIGIN, 0, northM), 90, eastM);
}

/** A stationary fix at `ORIGIN` and `START_TIME_MS`. */
export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ts: START_TIME_MS,
    ...ORIGIN,
    speedKmh: 0,
    accuracyM: 5,
    headingDeg: null,
    ...overrides,
  };
}

/** One fix per entry of `speedsKmh`, each 1 s after the last, in a straight line from `start`. */
export function buildFixSequence(
  start: LocationFix,
  speedsKmh: number[],
  headingDeg = 0,
): LocationFix[] {
  let fix = start;
  return speedsKmh.map((speedKmh) => {
    const position = offsetCoordinate(fix, headingDeg, speedKmh / 3.6);
    fix = { ...fix, ...position, ts: fix.ts + 1000, speedKmh, headingDeg };
    return fix;
  });
}

export function repeatSpeed(speedKmh: number, durationS: number): number[] {
  return Array(durationS).fill(speedKmh);
}

/** A first fix at `START_TIME_MS` with `speedsKmh[0]`, then one fix per second for the rest. */
export function buildDriveFixes([firstSpeedKmh, ...laterSpeedsKmh]: number[]): LocationFix[] {
  const firstFix = buildFix({ speedKmh: firstSpeedKmh });
  return [firstFix, ...buildFixSequence(firstFix, laterSpeedsKmh)];
}

/** A fix `elapsedS` after `START_TIME_MS` and `northM` from `ORIGIN`. */
export function buildFixAt(
  elapsedS: number,
  northM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return buildFix({
    ts: START_TIME_MS + elapsedS * 1000,
    ...buildCoordinate(northM),
    ...overrides,
  });
}
