import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  getBearingDeg,
  getDistanceM,
  offsetCoordinate,
  projectCoordinate,
  unprojectPoint,
  wrapDegrees,
} from '.';

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -179.9, max: 179.9, noNaN: true }),
});

it('measures London to Paris as 343.6 km', () => {
  const distanceM = getDistanceM({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 });
  expect(distanceM / 1000).toBeCloseTo(343.6, 1);
});

it('measures 0.001° across the antimeridian as 111.2 m', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
});

it('reports due west as bearing 270', () => {
  expect(getBearingDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBeCloseTo(270);
});

it.each([
  [190, -170],
  [-190, 170],
  [720, 0],
])('wraps %d degrees to %d', (angleDeg, expectedDeg) => {
  expect(wrapDegrees(angleDeg)).toBe(expectedDeg);
});

it('offsets a coordinate by the given distance on any bearing', () => {
  fc.assert(
    fc.property(coordinateArbitrary, fc.integer({ min: 0, max: 359 }), (origin, bearingDeg) => {
      expect(getDistanceM(origin, offsetCoordinate(origin, bearingDeg, 5000))).toBeCloseTo(5000, 2);
    }),
    { seed: 1 },
  );
});

it('unprojects a projected coordinate to itself', () => {
  fc.assert(
    fc.property(coordinateArbitrary, (coordinate) => {
      const result = unprojectPoint(projectCoordinate(coordinate));
      expect(getDistanceM(coordinate, result)).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});
