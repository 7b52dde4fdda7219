import { describe, expect, it } from 'vitest';

import { getDeadlineMs } from './guidance';
import { buildCoordinate } from '../../../test/builders/fixes';
import { CORNER, startHarness } from '../../../test/navigation/guidanceHarness';
import { getDistanceM } from '../geo';

const OFF_ROUTE = [0, 80];

function startOffRoute() {
  const harness = startHarness();
  harness.parkAt(OFF_ROUTE, 3);
  return harness;
}

function failReroute(failure) {
  const harness = startOffRoute();
  harness.clearEvents();
  harness.dispatchInput({ type: 'rerouteFailed', failure });
  return harness;
}

describe('going off the route', () => {
  it('requests a route from the position of the third fix', () => {
    const harness = startOffRoute();

    expect(harness.state.navState.state).toBe('recalculating');
    expect(harness.getEvents('requestRoute')).toEqual([
      { type: 'requestRoute', from: buildCoordinate(0, 80), to: buildCoordinate(1000, 1000) },
    ]);
  });

  it('requests no route when the off-route fixes are not consecutive', () => {
    const harness = startHarness();

    harness.parkAt(OFF_ROUTE, 2);
    harness.parkAt([0, 49], 1);
    harness.parkAt(OFF_ROUTE, 2);

    expect(harness.getEvents('requestRoute')).toEqual([]);
  });

  it('sends no second request while one is in flight', () => {
    const harness = startOffRoute();

    harness.parkAt([0, 300], 5);
    harness.dispatchInput({ type: 'retryReroute' });

    expect(harness.getEvents('requestRoute')).toHaveLength(1);
  });

  it('stops snapping the position to the line', () => {
    expect(startOffRoute().trip.snappedPosition).toBeNull();
  });
});

describe('a car parked away from any road', () => {
  function parkAfterReroute() {
    const harness = startOffRoute();
    harness.receiveRoute(CORNER);
    harness.parkAt([0, 129], 120);
    return harness;
  }

  it('stays offRoute after one request', () => {
    const harness = parkAfterReroute();

    expect(harness.state.navState.state).toBe('offRoute');
    expect(harness.getEvents('requestRoute')).toHaveLength(1);
  });

  it('gets one wentOffRoute event', () => {
    expect(parkAfterReroute().getEvents('wentOffRoute')).toHaveLength(1);
  });

  it('requests another route after moving 50 m', () => {
    const harness = parkAfterReroute();

    harness.parkAt([0, 131], 1);

    expect(harness.getEvents('requestRoute')).toHaveLength(2);
  });
});

describe('a failed reroute', () => {
  it.each(['network', 'server'])('schedules a retry after a %s failure', (failure) => {
    const harness = failReroute(failure);

    expect(harness.state.navState).toMatchObject({ state: 'noSignal', retryCount: 1 });
    expect(getDeadlineMs(harness.state)).toBe(harness.timeMs + 2000);
  });

  it.each([
    { elapsedS: 1, requestCount: 0 },
    { elapsedS: 2, requestCount: 1 },
    { elapsedS: 9, requestCount: 1 },
  ])(
    'has $requestCount retries after $elapsedS s of fixes, with the timer suspended',
    ({ elapsedS, requestCount }) => {
      const harness = failReroute('network');

      harness.parkAt(OFF_ROUTE, elapsedS);

      expect(harness.getEvents('requestRoute')).toHaveLength(requestCount);
    },
  );

  it('stays in noSignal during a retry', () => {
    const harness = failReroute('network');

    harness.dispatchInput({ type: 'retryReroute' });

    expect(harness.getEvents('requestRoute')).toHaveLength(1);
    expect(harness.state.navState.state).toBe('noSignal');
  });

  it('does not retry a client error within 500 m', () => {
    const harness = failReroute('noRoute');

    harness.parkAt([0, 570], 60);
    harness.advanceSeconds(60);

    expect(harness.trip).toMatchObject({
      navState: { state: 'offRoute' },
      rerouteFailure: 'noRoute',
    });
    expect(harness.getEvents('requestRoute')).toEqual([]);
  });

  it('makes a new request from 500 m after a client error', () => {
    const harness = failReroute('noRoute');

    harness.parkAt([0, 590], 1);

    expect(harness.getEvents('requestRoute')).toMatchObject([{ from: buildCoordinate(0, 590) }]);
  });

  it.each(['network', 'rejected'])(
    'clears a %s failure when the car rejoins the route',
    (failure) => {
      const harness = failReroute(failure);

      harness.driveTo(100);

      expect(harness.trip).toMatchObject({
        navState: { state: 'navigating', retryCount: 0 },
        rerouteFailure: null,
      });
      expect(harness.getEvents('requestRoute')).toEqual([]);
    },
  );
});

describe('a car that gets no new route', () => {
  /** Leaves the route at 800 m, and drives back to its start on a road 100 m to the west. */
  function returnToStartOffline() {
    const harness = startHarness(CORNER, { tracking: true });
    harness.driveTo(800);
    harness.driveStraight([800, 0], 270, 10);
    harness.dispatchInput({ type: 'rerouteFailed', failure: 'network' });
    harness.driveStraight([800, -100], 180, 80);
    harness.driveStraight([0, -100], 90, 10);
    return harness;
  }

  it('rejoins the route at an earlier point', () => {
    const harness = returnToStartOffline();

    harness.driveStraight([0, 0], 0, 5);

    expect(harness.state.navState.state).toBe('navigating');
    expect(harness.trip.distanceToManeuverM).toBeCloseTo(950, 0);
  });

  it('does not rejoin an earlier part that it drives in the opposite direction', () => {
    const harness = returnToStartOffline();

    harness.driveStraight([400, 0], 180, 10);

    expect(harness.state.navState.state).toBe('noSignal');
  });

  it('includes the distance off the route in tripDistanceM', () => {
    const harness = returnToStartOffline();

    harness.driveStraight([0, 0], 0, 5);
    harness.driveTo(2000);

    expect(harness.trip.tripDistanceM / 3800).toBeCloseTo(1, 1);
  });
});

describe('a response that takes 5 s at 60 km/h', () => {
  /** The request is sent 100 m east of the start, and the car is then at 183 m. */
  function waitForResponse() {
    const harness = startHarness();
    harness.driveStraight([0, 0], 90, 11, 59.9);
    harness.clearEvents();
    return harness;
  }

  function buildTurnAt(startM, turnM) {
    return [
      [0, startM],
      [0, turnM],
      [1000, turnM],
    ];
  }

  it('is trimmed to start at the position of the car', () => {
    const harness = waitForResponse();

    harness.receiveRoute(buildTurnAt(100, 600));

    expect(harness.state.navState.progressM).toBeCloseTo(0);
    expect(harness.trip.remainingDistanceM).toBeCloseTo(1417, 0);
    expect(harness.trip.tripDistanceM).toBeCloseTo(183, 0);
  });

  it.each([
    ['has passed', 120],
    ['cannot brake for', 210],
  ])('is replaced by a lookahead request when the car %s its first turn', (_label, turnM) => {
    const harness = waitForResponse();

    harness.receiveRoute(buildTurnAt(100, turnM));

    const [{ from }] = harness.getEvents('requestRoute');
    expect(getDistanceM(from, buildCoordinate(0, 340))).toBeLessThan(20);
    expect(harness.state.navState.state).toBe('recalculating');
    expect(harness.spokenTexts).toEqual([]);
  });

  it('is extended back to the car when it starts ahead', () => {
    const harness = waitForResponse();
    harness.receiveRoute(buildTurnAt(100, 120));

    harness.receiveRoute(buildTurnAt(260, 303));

    expect(harness.spokenTexts).toEqual(['In 120 metres, turn left onto Street 1']);
  });

  it('is requested from the car again when the lookahead route is also rejected', () => {
    const harness = waitForResponse();

    harness.receiveRoute(buildTurnAt(100, 120));
    harness.receiveRoute(buildTurnAt(100, 120));

    const { from } = harness.getEvents('requestRoute')[1];
    expect(getDistanceM(from, buildCoordinate(0, 183))).toBeLessThan(1);
  });

  it('is replaced by a lookahead request when it starts with a U-turn', () => {
    const harness = waitForResponse();

    harness.receiveRoute(buildTurnAt(100, -500));

    expect(harness.getEvents('requestRoute')).toHaveLength(1);
    expect(harness.spokenTexts).toEqual([]);
  });

  it('is accepted with a U-turn at the third attempt', () => {
    const harness = waitForResponse();

    for (let count = 0; count < 3; count++) harness.receiveRoute(buildTurnAt(100, -500));

    expect(harness.spokenTexts).toEqual(['Make a U-turn when possible']);
  });

  it('is accepted at the third attempt, even when its first turn is too near', () => {
    const harness = waitForResponse();

    for (let count = 0; count < 3; count++) harness.receiveRoute(buildTurnAt(100, 210));

    expect(harness.state.route.id).toBe('route-2');
  });
});

it('accepts a straight-line route that starts at a right angle, with one request', () => {
  const harness = startHarness();
  harness.driveStraight([0, 80], 0, 3);

  harness.receiveRoute([
    [30, 80],
    [30, 1000],
  ]);

  expect(harness.state.route.id).toBe('route-2');
  expect(harness.getEvents('requestRoute')).toHaveLength(1);
});
