import { describe, expect, it } from 'vitest';

import { rankRoutes } from './routeChoice';
import { buildFix } from '../../../test/builders/fixes';
import { CORNER, startHarness } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';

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

  it('omits an opposed route on a one-way road', () => {
    const options = [buildOption('back', -500, 600, ONE_WAY), buildOption('ahead', 500, 3000)];

    expect(getRanking(options)).toEqual(['ahead']);
  });

  it.each([
    { oneWayM: 60, expected: ['ahead'] },
    { oneWayM: 90, expected: ['back', 'ahead'] },
  ])(
    'gives $expected at 50 km/h when the road is one-way in $oneWayM m',
    ({ oneWayM, expected }) => {
      const roadSegments = [{ fromIndex: 0 }, { fromIndex: 1, isOneWay: true }];
      const ahead = buildOption('ahead', oneWayM, 3000, { roadSegments });

      expect(getRanking([buildOption('back', -500, 600), ahead])).toEqual(expected);
    },
  );

  it('takes a toll road that is one-way before the car can stop, even with avoidsTolls', () => {
    const tollRoad = buildOption('toll', 500, 600, { ...ONE_WAY, hasToll: true });

    const ranking = getRanking([tollRoad, buildOption('back', -500, 700)], NORTHBOUND, true);

    expect(ranking).toEqual(['toll']);
  });

  it('returns the entry uTurn when the only route is opposed', () => {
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
