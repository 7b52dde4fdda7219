import fc from 'fast-check';

import { offsetCoordinate } from '../../src/domain/geo';
import type { LocationFix } from '../../src/types/location';
import { buildFix } from '../builders/fixes';

function mixArbitraries<Value>(common: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: common, weight: 6 }, { arbitrary: rare, weight: 1 });
}

const stepArbitrary = fc.record({
  intervalMs: mixArbitraries(
    fc.integer({ min: 900, max: 1100 }),
    fc.constantFrom(0, 0.4, 10, 5001, 600_000),
  ),
  distanceM: mixArbitraries(fc.nat(40), fc.nat(100_000)),
  headingDeg: fc.nat(359),
  speedKmh: mixArbitraries(
    fc.constantFrom(0, 0, 0, 2, 30, 55, 80, 100, 105),
    fc.option(fc.double(), { freq: 2 }),
  ),
  accuracyM: mixArbitraries(fc.integer({ min: 1, max: 31 }), fc.double()),
});

/** Fixes in time order, with repeats, gaps, jumps, and missing or invalid values. */
export const fixSequenceArbitrary: fc.Arbitrary<LocationFix[]> = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 150, size: 'max' })
  .map((steps) => {
    let fix = buildFix();
    return steps.map(({ intervalMs, distanceM, ...values }) => {
      const coordinate = offsetCoordinate(fix, values.headingDeg, distanceM);
      fix = { ...values, ...coordinate, ts: fix.ts + intervalMs };
      return fix;
    });
  });
