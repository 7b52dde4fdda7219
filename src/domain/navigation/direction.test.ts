import { describe, expect, it } from 'vitest';

import { startGuidance } from './guidance';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { buildHairpins } from '../../../test/navigation/geometries';
import {
  CORNER,
  GUIDANCE_CONTEXT,
  GuidanceHarness,
  startHarness,
} from '../../../test/navigation/guidanceHarness';
import { buildResponse, buildRoute } from '../../../test/navigation/routeBuilders';

const U_TURN = 'Make a U-turn when possible';
const TWO_WAY = [{ fromIndex: 0 }];
const ONE_WAY = [{ fromIndex: 0, isOneWay: true }];

/** The route leads north. */
function startSouthbound(speedKmh, roadSegments = undefined) {
  const route = buildRoute({ ...buildResponse(CORNER), roadSegments });
  const fix = buildFix({ speedKmh, headingDeg: 180 });
  return new GuidanceHarness(startGuidance(route, fix, GUIDANCE_CONTEXT));
}

describe('a heading opposite to the route', () => {
  it('sets isUTurnRequired and speaks the U-turn prompt', () => {
    const harness = startSouthbound(50);

    expect(harness.trip.isUTurnRequired).toBe(true);
    expect(harness.spokenTexts).toEqual([U_TURN]);
  });

  it('has no snappedPosition', () => {
    expect(startSouthbound(50).trip.snappedPosition).toBeNull();
  });

  it('keeps isUTurnRequired after the car stops', () => {
    const harness = startSouthbound(50);

    harness.parkAt([-10, 0], 5);

    expect(harness.trip.isUTurnRequired).toBe(true);
  });

  it('clears isUTurnRequired and speaks the first maneuver after the U-turn', () => {
    const harness = startSouthbound(50);
    harness.parkAt([0, 0], 5);

    harness.driveTo(10);

    expect(harness.trip.isUTurnRequired).toBe(false);
    expect(harness.spokenTexts).toEqual([U_TURN, 'In 1 kilometre, turn right onto Street 1']);
  });
});

describe('a car that continues for 1 km after a U-turn instruction', () => {
  /** Each response leads back north. */
  function driveSouth() {
    const harness = startSouthbound(36);
    const trips = [];
    for (let northM = -10; northM >= -1000; northM -= 10) {
      harness.sendFix({ ...buildCoordinate(northM), speedKmh: 36, headingDeg: 180 });
      trips.push(harness.trip);
      if (harness.state.navState.state !== 'recalculating') continue;
      harness.receiveRoute([[northM, 0], ...CORNER.slice(1)]);
      trips.push(harness.trip);
    }
    return { harness, trips };
  }

  it('has isUTurnRequired and no snappedPosition at every fix', () => {
    const { trips } = driveSouth();

    expect(trips.filter((trip) => !trip.isUTurnRequired || trip.snappedPosition)).toEqual([]);
  });

  it('gets one U-turn prompt and no wentOffRoute event', () => {
    const { harness } = driveSouth();

    expect(harness.spokenTexts).toEqual([U_TURN]);
    expect(harness.getEvents('wentOffRoute')).toEqual([]);
  });

  it('requests at most one route per 300 m', () => {
    expect(driveSouth().harness.getEvents('requestRoute').length).toBeLessThanOrEqual(4);
  });
});

describe('on a divided road', () => {
  it('reroutes without a U-turn prompt after three opposed fixes', () => {
    const harness = startSouthbound(36, ONE_WAY);

    harness.driveStraight([0, 0], 180, 3);

    expect(harness.trip.isUTurnRequired).toBe(false);
    expect(harness.spokenTexts).toEqual(['Recalculating']);
  });

  it('rejects every new route that starts in the opposite direction', () => {
    const harness = startHarness();
    harness.driveStraight([0, 0], 90, 10);
    const westbound = buildResponse([[0, 100], ...CORNER]);

    for (let count = 0; count < 3; count++) {
      harness.receiveResponse({ ...westbound, roadSegments: ONE_WAY });
    }

    expect(harness.state.navState).toMatchObject({ routeId: 'route-1', state: 'offRoute' });
  });
});

it('speaks no U-turn prompt on a parallel street 40 m from the route', () => {
  const fix = buildFix({ ...buildCoordinate(500, 40), speedKmh: 20, headingDeg: 180 });
  const route = buildRoute(buildResponse(CORNER));
  const harness = new GuidanceHarness(startGuidance(route, fix, GUIDANCE_CONTEXT));

  harness.driveStraight([500, 40], 180, 5, 20);

  expect(harness.spokenTexts).not.toContain(U_TURN);
});

it('rejects a new route that leads back on a parallel street, without a second request', () => {
  const harness = startHarness();
  harness.driveStraight([0, 0], 90, 8);
  const westbound = buildResponse([[45, 80], [45, 0], ...CORNER.slice(1)]);

  harness.receiveResponse({ ...westbound, roadSegments: TWO_WAY });

  expect(harness.state.navState).toMatchObject({ routeId: 'route-1', state: 'offRoute' });
});

describe('a car that turns round 100 m before the route does', () => {
  function turnRoundEarly() {
    const harness = startHarness([
      [0, 0],
      [500, 0],
      [-1000, 0],
    ]);
    harness.driveTo(400);
    harness.driveStraight([400, 0], 180, 5);
    return harness;
  }

  it('gets no U-turn prompt', () => {
    expect(turnRoundEarly().spokenTexts).not.toContain(U_TURN);
  });

  it('continues on the way back', () => {
    expect(turnRoundEarly().trip.remainingDistanceM).toBeCloseTo(1350, -1);
  });

  it('has only the distance that it drove in tripDistanceM', () => {
    expect(turnRoundEarly().trip.tripDistanceM).toBeCloseTo(450, -1);
  });
});

it('ignores the heading of a stationary car', () => {
  expect(startSouthbound(0).trip.isUTurnRequired).toBe(false);
});

it('speaks no U-turn prompt in hairpin bends', () => {
  const harness = startHarness(buildHairpins(15));

  harness.driveTo(1500, 15);

  expect(harness.spokenTexts).not.toContain(U_TURN);
});
