import { describe, expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { buildLoop, buildOutAndBack } from '../../../test/navigation/geometries';
import { CORNER, startHarness } from '../../../test/navigation/guidanceHarness';

const ARRIVAL = 'You have arrived at your destination';
const NAVIGATING = { navState: { state: 'navigating' }, isGuidanceFinished: false };
const ARRIVED_EARLY = { navState: { state: 'arrived' }, isGuidanceFinished: false };
const FINISHED = {
  navState: { state: 'arrived', percent: 100 },
  remainingDistanceM: 0,
  remainingTimeS: 0,
  isGuidanceFinished: true,
};

function startTowards(northM, eastM) {
  const { lat, lon } = buildCoordinate(northM, eastM);
  return startHarness(CORNER, { destLat: lat, destLon: lon });
}

it.each([
  { progressM: 1969, expected: NAVIGATING },
  { progressM: 1971, expected: FINISHED },
])(
  'is $expected.navState.state at $progressM m of 2 km, for a place 400 m from the road',
  ({ progressM, expected }) => {
    const harness = startTowards(1400, 1000);

    harness.driveTo(progressM);

    expect(harness.trip).toMatchObject(expected);
  },
);

it('arrives without a reroute when the car parks at a destination off the route', () => {
  const harness = startTowards(1200, 1000);

  harness.parkAt([1180, 1000], 10);

  expect(harness.trip).toMatchObject(ARRIVED_EARLY);
  expect(harness.getEvents('requestRoute')).toEqual([]);
});

it('is arrived at 99% of a 50 km route, before guidance finishes', () => {
  const harness = startHarness([
    [0, 0],
    [50_000, 0],
  ]);

  harness.driveTo(49_510, 120);

  expect(harness.trip).toMatchObject(ARRIVED_EARLY);
});

it('ignores fixes after guidance has finished', () => {
  const harness = startHarness();
  harness.driveTo(1980);
  harness.clearEvents();

  harness.parkAt([1300, 1000], 10);

  expect(harness.events).toEqual([]);
});

describe.each([1, 2])('a zero-length route of %i points', (pointCount) => {
  const startTrip = () => startHarness(Array(pointCount).fill([0, 0]), { tracking: true });

  it('finishes immediately', () => {
    expect(startTrip().trip).toMatchObject(FINISHED);
  });

  it('speaks only the arrival prompt', () => {
    expect(startTrip().spokenTexts).toEqual([ARRIVAL]);
  });

  it('fires no milestone', () => {
    expect(startTrip().getEvents('milestone')).toEqual([]);
  });
});

describe('a destination 20 m away across a divided road', () => {
  function passDestination() {
    const harness = startHarness([...buildOutAndBack(1000, 20).slice(0, 3), [600, 20]]);
    harness.driveTo(700);
    return harness;
  }

  it('stays arrived and updates distanceToManeuverM', () => {
    const { trip } = passDestination();

    expect(trip).toMatchObject(ARRIVED_EARLY);
    expect(trip.distanceToManeuverM).toBeCloseTo(300);
  });

  it('speaks the remaining turns', () => {
    const harness = passDestination();

    harness.driveTo(1420);

    expect(harness.spokenTexts).toContain('Turn right, then turn right');
  });

  it('speaks the arrival prompt only at the end of the route', () => {
    const harness = passDestination();

    harness.driveTo(1420);

    expect(harness.spokenTexts.indexOf(ARRIVAL)).toBe(harness.spokenTexts.length - 1);
  });

  it('changes from arrived to recalculating off the route', () => {
    const harness = passDestination();

    harness.parkAt([700, -80], 3);

    expect(harness.state.navState.state).toBe('recalculating');
  });
});

it.each([
  { progressM: 50, expected: NAVIGATING },
  { progressM: 1980, expected: FINISHED },
])(
  'is $expected.navState.state after $progressM m of a 2 km round trip',
  ({ progressM, expected }) => {
    const harness = startHarness(buildLoop(500));

    harness.driveTo(progressM);

    expect(harness.trip).toMatchObject(expected);
  },
);

describe('a place 946 m from the end of the route', () => {
  it('has a destinationGapM of 946', () => {
    expect(startTowards(1946, 1000).trip.destinationGapM).toBeCloseTo(946, 0);
  });

  it('announces the end of the route instead of the destination', () => {
    const harness = startTowards(1946, 1000);

    harness.driveTo(2000);

    expect(harness.spokenTexts).toContain('In 100 metres, the route ends');
  });

  it('has roadEndInstruction as its last instruction', () => {
    expect(startTowards(1946, 1000).trip.route.steps.at(-1)?.instruction).toBe('The route ends');
  });

  it('gets a prompt with the remaining distance instead of the arrival prompt', () => {
    const harness = startTowards(1946, 1000);

    harness.driveTo(2000);

    expect(harness.spokenTexts.at(-1)).toBe(
      'The route ends here. Your destination is 950 metres away',
    );
  });
});

it('has a destinationGapM of null for a place within 100 m of the end of the route', () => {
  expect(startTowards(1099, 1000).trip.destinationGapM).toBeNull();
});
