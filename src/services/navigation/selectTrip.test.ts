import { describe, expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import {
  CORNER,
  startHarness,
  startHarnessWithResponse,
} from '../../../test/navigation/guidanceHarness';
import { buildResponse, overrideStep } from '../../../test/navigation/routeBuilders';
import { getDistanceM, toCoordinate } from '../../domain/geo';

const LANES = [
  { directions: ['straight'], isValid: false },
  { directions: ['right'], isValid: true },
];

describe('the current road', () => {
  function startOnNamedRoads() {
    const roadSegments = [
      { fromIndex: 0, name: 'Mill Lane', speedLimitKmh: 50 },
      { fromIndex: 1, name: 'Street 1' },
    ];
    return startHarnessWithResponse({ ...buildResponse(CORNER), roadSegments });
  }

  it.each([
    { progressM: 990, roadName: 'Mill Lane', speedLimitKmh: 50 },
    { progressM: 1010, roadName: 'Street 1', speedLimitKmh: null },
  ])('is $roadName with the limit $speedLimitKmh at $progressM m', ({ progressM, ...expected }) => {
    const harness = startOnNamedRoads();

    harness.driveTo(progressM);

    expect(harness.trip).toMatchObject(expected);
  });

  it('is unknown off the route', () => {
    const harness = startOnNamedRoads();

    harness.parkAt([0, 80], 3);

    expect(harness.trip).toMatchObject({ roadName: null, speedLimitKmh: null });
  });
});

it.each([
  { maneuverType: 'turn-right', progressM: 500, expected: null },
  { maneuverType: 'turn-right', progressM: 700, expected: LANES },
  { maneuverType: 'exit-right', progressM: 100, expected: LANES },
  { maneuverType: 'roundabout', progressM: 1020, expected: null },
])('selects the lanes of a $maneuverType at $progressM m of 1 km', (testCase) => {
  const { maneuverType, progressM, expected } = testCase;
  const harness = startHarnessWithResponse(
    overrideStep(buildResponse(CORNER), 1, { maneuverType, lanes: LANES }),
  );

  harness.driveTo(progressM);

  expect(harness.trip.lanes).toEqual(expected);
});

describe('the turn arrow', () => {
  it('runs from 150 m before the turn to 150 m after it', () => {
    const harness = startHarness();
    harness.driveTo(500);

    const { approach, exit } = harness.trip.turnArrow;

    expect(getDistanceM(toCoordinate(approach[0]), buildCoordinate(850))).toBeLessThan(1);
    expect(approach.at(-1)).toEqual(exit[0]);
    expect(getDistanceM(toCoordinate(exit.at(-1)), buildCoordinate(1000, 150))).toBeLessThan(1);
  });

  it('ends at a U-turn 15 m after the turn', () => {
    const response = buildResponse([
      [0, 0],
      [500, 0],
      [500, 15],
      [500, 0],
      [-500, 0],
    ]);
    const harness = startHarnessWithResponse(
      overrideStep(response, 2, { maneuverType: 'uturn-left' }),
    );
    harness.driveTo(400);

    const { exit } = harness.trip.turnArrow;

    expect(getDistanceM(toCoordinate(exit.at(-1)), buildCoordinate(500, 15))).toBeLessThan(1);
  });

  it('keeps its identity across fixes', () => {
    const harness = startHarness();
    harness.driveTo(500);
    const expected = harness.trip.turnArrow;

    harness.driveTo(600);

    expect(harness.trip.turnArrow).toBe(expected);
  });

  it('is absent for arrival', () => {
    const harness = startHarness();

    harness.driveTo(1900);

    expect(harness.trip.turnArrow).toBeNull();
  });
});
