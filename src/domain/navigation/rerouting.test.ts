import { describe, expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { CORNER, startHarness } from '../../../test/navigation/guidanceHarness';

const OFF_ROUTE = [0, 80];

function startOffRoute() {
  const harness = startHarness();
  harness.parkAt(OFF_ROUTE, 3);
  return harness;
}

function failReroute(failure) {
  const harness = startOffRoute();
  harness.clearEvents();
  harness.dispatchInput({ type: 'rerouteFailed', failure, timeMs: harness.timeMs });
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

  it('needs the three fixes to be consecutive', () => {
    const harness = startHarness();

    harness.parkAt(OFF_ROUTE, 2);
    harness.parkAt([0, 49], 1);
    harness.parkAt(OFF_ROUTE, 2);

    expect(harness.getEvents('requestRoute')).toEqual([]);
  });

  it('keeps one request in flight however far the car drives on', () => {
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

  it('gets one reroute and one warning', () => {
    const harness = parkAfterReroute();

    expect(harness.state.navState.state).toBe('offRoute');
    expect(harness.getEvents('requestRoute')).toHaveLength(1);
    expect(harness.getEvents('wentOffRoute')).toHaveLength(1);
  });

  it('asks again after moving 50 m', () => {
    const harness = parkAfterReroute();

    harness.parkAt([0, 131], 1);

    expect(harness.getEvents('requestRoute')).toHaveLength(2);
  });
});

describe('a failed reroute', () => {
  it.each(['network', 'server'])('schedules a retry after a %s failure', (failure) => {
    const harness = failReroute(failure);

    expect(harness.state.navState).toMatchObject({ state: 'noSignal', retryCount: 1 });
    expect(harness.events).toEqual([{ type: 'scheduleRetry', delayMs: 2000 }]);
  });

  it.each([
    { elapsedS: 1, requestCount: 0 },
    { elapsedS: 2, requestCount: 1 },
    { elapsedS: 9, requestCount: 1 },
  ])(
    'has $requestCount retries after $elapsedS s of fixes without a timer',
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

  it('does not retry a refusal by itself', () => {
    const harness = failReroute('noRoute');

    harness.parkAt([0, 500], 60);

    expect(harness.trip).toMatchObject({
      navState: { state: 'offRoute' },
      rerouteFailure: 'noRoute',
    });
    expect([...harness.getEvents('requestRoute'), ...harness.getEvents('scheduleRetry')]).toEqual(
      [],
    );
  });

  it.each(['network', 'refused'])(
    'forgets a %s failure when the car rejoins the route',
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
