import { describe, expect, it } from 'vitest';

import { fitRouteToCar, rankRoutes } from './routeChoice';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { CORNER, startHarness } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';
import { getDistanceM, toCoordinate } from '../geo';

const NORTHBOUND = buildFix({ speedKmh: 50, headingDeg: 0 });
const ONE_WAY = { roadSegments: [{ fromIndex: 0, isOneWay: true }] };

/** Leaves the origin northwards, or southwards for a negative `northM`. */
function buildOption(via, northM, timeS, overrides = {}) {
  const response = buildResponse([
    [0, 0],
    [northM, 0],
    [northM, 1000],
  ]);
  return { ...response, via, timeS, ...overrides };
}

function getRanking([mainRoute, ...alternatives], fix = NORTHBOUND, avoidsTolls = false) {
  return rankRoutes({ ...mainRoute, alternatives }, fix, avoidsTolls).map(({ route }) => route.via);
}

describe('rankRoutes', () => {
  it.each([
    { aheadS: 609, expected: ['ahead'] },
    { aheadS: 779, expected: ['ahead'] },
    { aheadS: 781, expected: ['back', 'ahead'] },
  ])('gives $expected for 600 s back and $aheadS s ahead', ({ aheadS, expected }) => {
    const options = [buildOption('back', -500, 600), buildOption('ahead', 500, aheadS)];

    expect(getRanking(options)).toEqual(expected);
  });

  it('never turns round on a divided road', () => {
    const options = [buildOption('back', -500, 600, ONE_WAY), buildOption('ahead', 500, 3000)];

    expect(getRanking(options)).toEqual(['ahead']);
  });

  it('turns round when no way leads on', () => {
    const [{ entry }] = rankRoutes(buildOption('back', -500, 600), NORTHBOUND, false);

    expect(entry).toBe('uTurn');
  });

  it('prefers a slower route to one whose first turn is too near', () => {
    const options = [buildOption('near', 20, 600), buildOption('far', 500, 700)];

    expect(getRanking(options)).toEqual(['far']);
  });

  it.each([null, buildFix({ speedKmh: 0, headingDeg: 0 })])(
    'keeps the main route first, then orders by time, without a direction of travel',
    (fix) => {
      const options = [
        buildOption('main', -500, 600),
        buildOption('slow', 500, 700),
        buildOption('fast', 600, 595),
      ];

      expect(getRanking(options, fix)).toEqual(['main', 'fast', 'slow']);
    },
  );

  it.each([
    { avoidsTolls: false, expected: ['toll', 'free'] },
    { avoidsTolls: true, expected: ['free', 'toll'] },
  ])('gives $expected when avoidsTolls is $avoidsTolls', ({ avoidsTolls, expected }) => {
    const options = [
      buildOption('toll', 500, 600, { hasToll: true }),
      buildOption('free', 600, 2000),
    ];

    expect(getRanking(options, NORTHBOUND, avoidsTolls)).toEqual(expected);
  });
});

it('keeps a toll-free route across two reroutes', () => {
  const harness = startHarness(CORNER, { avoidsTolls: true });

  for (const eastM of [100, 200]) {
    const start = [0, eastM];
    const toll = { ...buildResponse([start, [1000, eastM]]), hasToll: true };
    const free = buildResponse([start, [3000, eastM]]);
    harness.parkAt(start, 3);
    harness.receiveResponse({ ...toll, alternatives: [free] });
  }

  expect(harness.trip.remainingDistanceM).toBeCloseTo(3000, 0);
});

describe('fitRouteToCar, for a car 300 m after the first turn', () => {
  const fix = buildFix({ ...buildCoordinate(1000, 300), speedKmh: 50, headingDeg: 90 });
  const roadSegments = [
    { fromIndex: 0, name: 'Mill Lane' },
    { fromIndex: 1, name: 'Street 1' },
    { fromIndex: 2, name: 'Street 2' },
  ];
  const { route } = fitRouteToCar(
    { ...buildResponse([...CORNER, [2000, 1000]]), roadSegments },
    fix,
  );

  it('starts the geometry at the car', () => {
    expect(getDistanceM(toCoordinate(route.geometry[0]), fix)).toBeLessThan(1);
  });

  it('gives the remaining distance and time', () => {
    expect(route.distanceM).toBeCloseTo(1700, 0);
    expect(route.timeS).toBeCloseTo(170, 0);
  });

  it('makes the step in progress the departure', () => {
    expect(route.steps).toMatchObject([
      { maneuverType: 'depart', fromIndex: 0, roadName: 'Street 1' },
      { maneuverType: 'turn-left', fromIndex: 1 },
      { maneuverType: 'arrive', fromIndex: 2 },
    ]);
  });

  it('renumbers the road segments', () => {
    expect(route.roadSegments).toEqual([
      { fromIndex: 0, name: 'Street 1' },
      { fromIndex: 1, name: 'Street 2' },
    ]);
  });
});

it('skips the start of a route that leaves on the other carriageway and returns', () => {
  const option = buildResponse([
    [0, -15],
    [-2000, -15],
    [-2000, 0],
    [3000, 0],
  ]);

  const { entry, route } = fitRouteToCar({ ...option, ...ONE_WAY }, NORTHBOUND);

  expect(entry).toBe('ahead');
  expect(route.distanceM).toBeCloseTo(3000, 0);
});
