import { describe, expect, it } from 'vitest';

import { fitRouteToCar } from './routeEntry';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { CORNER } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';
import { getDistanceM, toCoordinate } from '../geo';

const NORTHBOUND = buildFix({ speedKmh: 50, headingDeg: 0 });
const TWO_WAY = { roadSegments: [{ fromIndex: 0 }] };
const ONE_WAY = { roadSegments: [{ fromIndex: 0, isOneWay: true }] };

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

  it('returns the remaining distance and time', () => {
    expect(route.distanceM).toBeCloseTo(1700, 0);
    expect(route.timeS).toBeCloseTo(170, 0);
  });

  it('converts the step in progress to a depart step', () => {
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

it.each([5, 20])(
  'sets entry to missed for a car %i m straight past the first turn',
  (distanceM) => {
    const fix = { ...NORTHBOUND, ...buildCoordinate(1000 + distanceM) };

    expect(fitRouteToCar(buildResponse(CORNER), fix).entry).toBe('missed');
  },
);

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

it('extends a route that leads back from 80 m behind the car to the car', () => {
  const option = buildResponse([
    [-80, 0],
    [-1000, 0],
  ]);

  const { entry, route } = fitRouteToCar(option, NORTHBOUND);

  expect(entry).toBe('uTurn');
  expect(route.distanceM).toBeCloseTo(1000, 0);
});

it('gives the entry missed to a route that turns off behind the car and loops back to it', () => {
  const option = buildResponse([
    [-80, 0],
    [-50, 0],
    [-50, 200],
    [200, 200],
    [200, 0],
    [-1000, 0],
  ]);

  expect(fitRouteToCar(option, NORTHBOUND).entry).toBe('missed');
});

it('gives the entry opposedRoad to an opposed route on a parallel street', () => {
  const option = buildResponse([
    [0, 45],
    [-1000, 45],
  ]);

  expect(fitRouteToCar({ ...option, ...TWO_WAY }, NORTHBOUND).entry).toBe('opposedRoad');
});

it('gives the entry uTurn to a route that leads back from 200 m behind a slow car on an unmapped road', () => {
  const option = buildResponse([
    [-200, 0],
    [-1000, 0],
  ]);

  expect(fitRouteToCar({ ...option, ...TWO_WAY }, { ...NORTHBOUND, speedKmh: 7 }).entry).toBe(
    'uTurn',
  );
});

it('extends a straight line that leads back at 125° from 35 m behind the car', () => {
  const option = buildResponse([
    [-35, 0],
    [-609, 819],
  ]);

  const { entry, route } = fitRouteToCar(option, NORTHBOUND);

  expect(entry).toBe('uTurn');
  expect(getDistanceM(NORTHBOUND, toCoordinate(route.geometry[0]))).toBeCloseTo(0);
});

it('keeps a turn 2 m from the start when the fix of a parked car is 20 m beyond it', () => {
  const option = buildResponse([
    [0, 0],
    [2, 0],
    [2, 1000],
  ]);

  expect(fitRouteToCar(option, buildFix(buildCoordinate(2, 20))).route).toBe(option);
});
