import { assert, constantFrom, integer, property, record } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRoutePolyline, matchFixToRoute, type RouteMatch } from '.';
import { createRandom } from '../../../dev/servers/sampleTown/random';
import { buildCoordinate, buildFix, START_TIME_MS } from '../../../test/builders/fixes';
import { simulateDrive } from '../../../test/navigation/driveSimulation';
import {
  buildGeometry,
  buildHairpins,
  buildLoop,
  buildOutAndBack,
  buildSelfCrossing,
  buildWindingGeometry,
} from '../../../test/navigation/geometries';
import { offsetCoordinate } from '../geo';

const MAX_PROGRESS_ERROR_M = 35;

const SHAPES = {
  'a road that doubles back on itself': buildOutAndBack(1000, 0),
  'a divided road': buildOutAndBack(1000, 12),
  hairpins: buildHairpins(20),
  'a route that crosses itself': buildSelfCrossing(40),
  'a loop': buildLoop(200),
  'repeated points': buildHairpins(30).flatMap((offset) => [offset, offset, offset]),
};

const drives = record({
  origin: record({
    lat: integer({ min: -75, max: 75 }),
    lon: constantFrom(-122, 0, 139, 179.9999),
  }),
  speedKmh: integer({ min: 25, max: 120 }),
  seed: integer({ min: 1, max: 1e9 }),
});

/** Uniform over a disc of 15 m. */
function getErrorM(random) {
  return 15 * Math.sqrt(random(0, 1));
}

function getMaxProgressErrorM(routePolyline, samples) {
  let match: RouteMatch | null = null;
  const errorsM = samples.map(({ fix, trueProgressM }) => {
    match = matchFixToRoute(routePolyline, match, fix);
    return Math.abs(match.progressM - trueProgressM);
  });
  return Math.max(...errorsM);
}

function countFailures(maxErrorsM) {
  return maxErrorsM.filter((errorM) => errorM >= MAX_PROGRESS_ERROR_M).length;
}

describe.each([
  { label: 'with speed and heading', reportsMotion: true },
  { label: 'without speed or heading', reportsMotion: false },
])('15 m of error, $label', ({ reportsMotion }) => {
  it.each(Object.entries(SHAPES))('keeps progress within 35 m on %s', (_name, offsets) => {
    const isAccurate = property(drives, ({ origin, ...drive }) => {
      const routePolyline = createRoutePolyline(buildGeometry(offsets, origin));
      const options = { ...drive, getErrorM, reportsMotion, slowsForCorners: reportsMotion };

      const maxErrorM = getMaxProgressErrorM(routePolyline, simulateDrive(routePolyline, options));

      expect(maxErrorM).toBeLessThan(MAX_PROGRESS_ERROR_M);
    });
    assert(isAccurate, { seed: 1, numRuns: 30 });
  });

  it.each([
    ['a winding road', buildWindingGeometry(500)],
    ['a road that doubles back inside it', buildGeometry(buildOutAndBack(5000, 10))],
    ['a road that doubles back after it', buildGeometry(buildOutAndBack(9000, 10))],
  ])('keeps 98 of 100 drives within 35 m after a 5-minute tunnel on %s', (_name, geometry) => {
    const routePolyline = createRoutePolyline(geometry);
    const maxErrorsM = Array.from({ length: 100 }, (_, index) => {
      const options = { speedKmh: 80, getErrorM, reportsMotion, seed: index + 1 };
      const samples = simulateDrive(routePolyline, options);
      return getMaxProgressErrorM(routePolyline, [
        ...samples.slice(0, 30),
        ...samples.slice(330, 370),
      ]);
    });

    expect(countFailures(maxErrorsM)).toBeLessThanOrEqual(2);
  });

  it('does not advance around a hairpin during a 10-minute stop 20 m before it', () => {
    const random = createRandom(12_345);
    const samples = Array.from({ length: 600 }, (_, timeS) => ({
      trueProgressM: 180,
      fix: buildFix({
        ...offsetCoordinate(
          buildCoordinate(180),
          random(0, 360),
          timeS === 0 ? 0 : getErrorM(random),
        ),
        ts: START_TIME_MS + timeS * 1000,
        speedKmh: reportsMotion ? random(0, 2) : null,
        headingDeg: reportsMotion ? random(0, 360) : null,
      }),
    }));

    const maxErrorM = getMaxProgressErrorM(
      createRoutePolyline(buildGeometry(buildHairpins(20))),
      samples,
    );

    expect(maxErrorM).toBeLessThan(reportsMotion ? 1 : MAX_PROGRESS_ERROR_M);
  });
});

it('keeps 99% of drives within 35 m when the car brakes for turns without speed or heading', () => {
  const maxErrorsM = Object.values(SHAPES).flatMap((offsets) => {
    const routePolyline = createRoutePolyline(buildGeometry(offsets));
    const options = { speedKmh: 60, getErrorM, reportsMotion: false, slowsForCorners: true };
    return Array.from({ length: 50 }, (_, index) =>
      getMaxProgressErrorM(
        routePolyline,
        simulateDrive(routePolyline, { ...options, seed: index + 1 }),
      ),
    );
  });

  expect(countFailures(maxErrorsM) / maxErrorsM.length).toBeLessThanOrEqual(0.01);
});
