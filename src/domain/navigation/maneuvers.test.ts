import { describe, expect, it } from 'vitest';

import { buildDoubleTurn } from '../../../test/navigation/geometries';
import {
  CORNER,
  startHarness,
  startHarnessWithResponse,
} from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';

const response = buildResponse(CORNER);
const [depart, turn, arrive] = response.steps;

function startWithResponse(overrides) {
  return startHarnessWithResponse({ ...response, ...overrides });
}

describe('the next step', () => {
  it('is the maneuver ahead, at the distance of its fromIndex', () => {
    const harness = startHarness();

    harness.driveTo(300);

    expect(harness.trip.nextStep.instruction).toBe('Turn right onto Street 1');
    expect(harness.trip.distanceToManeuverM).toBeCloseTo(700);
  });

  it.each([
    { maneuverType: 'turn-right', progressM: 1005, expectedIndex: 1 },
    { maneuverType: 'turn-right', progressM: 1015, expectedIndex: 2 },
    { maneuverType: 'roundabout', progressM: 1040, expectedIndex: 1 },
    { maneuverType: 'roundabout', progressM: 1060, expectedIndex: 2 },
    { maneuverType: 'jughandle', progressM: 900, expectedIndex: 1 },
  ])(
    'is step $expectedIndex at $progressM m, for a $maneuverType at 1000 m',
    ({ maneuverType, progressM, expectedIndex }) => {
      const harness = startWithResponse({ steps: [depart, { ...turn, maneuverType }, arrive] });

      harness.driveTo(progressM);

      expect(harness.trip.nextStep.index).toBe(expectedIndex);
    },
  );

  it.each([
    { stepLengthM: 80, expected: 'Turn left onto Street 2' },
    { stepLengthM: 400, expected: undefined },
  ])('has the thenStep $expected when it is $stepLengthM m long', ({ stepLengthM, expected }) => {
    const { trip } = startHarness(buildDoubleTurn(stepLengthM));

    expect(trip.thenStep?.instruction).toBe(expected);
  });
});

describe('remaining time', () => {
  it('is derived from the timeS of the remaining steps', () => {
    const steps = [{ ...depart, timeS: 40 }, { ...turn, timeS: 300 }, arrive];
    const harness = startWithResponse({ timeS: 340, steps });

    harness.driveTo(750);

    expect(harness.trip.remainingTimeS).toBeCloseTo(310);
  });

  it('is proportional to the remaining distance when the route has no steps', () => {
    const harness = startWithResponse({ timeS: 400, steps: [] });

    harness.driveTo(500);

    expect(harness.trip.remainingTimeS).toBeCloseTo(300);
  });
});

describe('a sparse response', () => {
  const onlyStep = {
    instruction: 'Turn left',
    maneuverType: 'turn-left',
    distanceM: 300,
    timeS: 40,
    fromIndex: 0,
  };

  it('has arrive as the next step when it has no steps', () => {
    const harness = startWithResponse({ steps: [] });

    expect(harness.trip.nextStep.maneuverType).toBe('arrive');
    expect(harness.spokenTexts).toEqual(['In 2 kilometres, you will arrive']);
  });

  it('starts with its only step when that is a turn at the first point', () => {
    const harness = startWithResponse({ timeS: 960, steps: [onlyStep] });

    expect(harness.trip).toMatchObject({ nextStep: onlyStep, remainingTimeS: 960 });
    expect(harness.spokenTexts).toEqual(['Turn left']);
  });

  it('has arrive as the next step after its only step', () => {
    const harness = startWithResponse({ steps: [onlyStep] });

    harness.driveTo(100);

    expect(harness.trip.nextStep.maneuverType).toBe('arrive');
    expect(harness.trip.distanceToManeuverM).toBeCloseTo(1900);
  });

  it('gets no second arrival after an arrive-left step', () => {
    const steps = [depart, turn, { ...arrive, maneuverType: 'arrive-left' }];

    expect(startWithResponse({ steps }).trip.route.steps).toMatchObject([depart, turn, arrive]);
  });

  it('has its steps sorted by fromIndex', () => {
    const { route } = startWithResponse({ steps: [arrive, turn, depart] }).trip;

    expect(route.steps).toMatchObject([depart, turn, arrive]);
  });
});
