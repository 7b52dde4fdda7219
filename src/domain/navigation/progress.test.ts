import { describe, expect, it } from 'vitest';

import {
  CORNER,
  startHarness,
  startHarnessWithResponse,
} from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';

function getMilestones(harness) {
  return harness.getEvents('milestone').map(({ milestone }) => milestone);
}

/** Leaves the 2 km route after 1,210 m, drives 100 m, and gets a new route of 2,790 m. */
function startDetour() {
  const harness = startHarness(CORNER, { tracking: true });
  harness.driveTo(1210);
  harness.parkAt([1100, 210], 3);
  harness.receiveRoute([
    [1100, 210],
    [1100, 3000],
  ]);
  return harness;
}

describe('percent', () => {
  it.each([0, 1500, 2000, 8200])(
    'is the floored fraction of the geometry when distanceM is %i',
    (distanceM) => {
      const harness = startHarnessWithResponse({ ...buildResponse(CORNER), distanceM });

      harness.driveTo(519);

      expect(harness.state.navState.percent).toBe(25);
    },
  );

  it('includes the distance driven on and off earlier routes', () => {
    const harness = startDetour();

    harness.driveTo(400);

    expect(harness.state.route.completedDistanceM).toBeCloseTo(1310, 0);
    expect(harness.state.navState.percent).toBe(41);
  });
});

describe('milestones', () => {
  it.each([
    { progressM: 995, expected: [] },
    { progressM: 1005, expected: [50] },
    { progressM: 1595, expected: [50] },
    { progressM: 1605, expected: [50, 80] },
    { progressM: 2000, expected: [50, 80] },
  ])('are $expected after $progressM m of 2 km', ({ progressM, expected }) => {
    const harness = startHarness(CORNER, { tracking: true });

    harness.driveTo(progressM);

    expect(getMilestones(harness)).toEqual(expected);
  });

  it('do not fire without tracking', () => {
    const harness = startHarness();

    harness.driveTo(2000);

    expect(getMilestones(harness)).toEqual([]);
  });

  it('fire once per trip when a detour reduces percent to below 50', () => {
    const harness = startDetour();

    harness.driveTo(2790);

    expect(getMilestones(harness)).toEqual([50, 80]);
  });

  it('announce only the later one when a batch passes both', () => {
    const harness = startHarness(CORNER, { tracking: true });

    harness.sendBatch(170);
    harness.driveTo(1800);

    expect(getMilestones(harness)).toEqual([80]);
  });
});
