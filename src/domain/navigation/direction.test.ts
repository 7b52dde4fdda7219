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
const ONE_WAY = [{ fromIndex: 0, isOneWay: true }];

/** The route leads north. */
function startSouthbound(speedKmh, roadSegments = undefined) {
  const route = buildRoute({ ...buildResponse(CORNER), roadSegments });
  const fix = buildFix({ speedKmh, headingDeg: 180 });
  return new GuidanceHarness(startGuidance(route, fix, GUIDANCE_CONTEXT));
}

describe('a car that faces against its route', () => {
  it('is told to turn round by banner and voice', () => {
    const harness = startSouthbound(50);

    expect(harness.trip.mustTurnRound).toBe(true);
    expect(harness.spokenTexts).toEqual([U_TURN]);
  });

  it('is not snapped to the line', () => {
    expect(startSouthbound(50).trip.snappedPosition).toBeNull();
  });

  it('is still told to turn round after it stops', () => {
    const harness = startSouthbound(50);

    harness.parkAt([-10, 0], 5);

    expect(harness.trip.mustTurnRound).toBe(true);
  });

  it('hears its first turn once it has turned round', () => {
    const harness = startSouthbound(50);
    harness.parkAt([0, 0], 5);

    harness.driveTo(10);

    expect(harness.trip.mustTurnRound).toBe(false);
    expect(harness.spokenTexts).toEqual([U_TURN, 'In 1 kilometre, turn right onto Street 1']);
  });
});

describe('a car that drives on for 1 km after a U-turn instruction', () => {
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

  it('keeps the instruction and its real heading throughout', () => {
    const { trips } = driveSouth();

    expect(trips.filter((trip) => !trip.mustTurnRound || trip.snappedPosition)).toEqual([]);
  });

  it('hears it once, without a vibration', () => {
    const { harness } = driveSouth();

    expect(harness.spokenTexts).toEqual([U_TURN]);
    expect(harness.getEvents('wentOffRoute')).toEqual([]);
  });

  it('requests a route every 300 m', () => {
    expect(driveSouth().harness.getEvents('requestRoute').length).toBeLessThanOrEqual(4);
  });
});

describe('on a divided road', () => {
  it('asks for no U-turn at Start, and requests a route after three fixes', () => {
    const harness = startSouthbound(36, ONE_WAY);

    harness.driveStraight([0, 0], 180, 3);

    expect(harness.trip.mustTurnRound).toBe(false);
    expect(harness.spokenTexts).toEqual(['Recalculating']);
  });

  it('never follows a new route that starts in the opposite direction', () => {
    const harness = startHarness();
    harness.driveStraight([0, 0], 90, 10);
    const westbound = buildResponse([[0, 100], ...CORNER]);

    for (let count = 0; count < 3; count++)
      harness.receiveResponse({ ...westbound, roadSegments: ONE_WAY });

    expect(harness.state.navState).toMatchObject({ routeId: 'route-1', state: 'offRoute' });
  });
});

it('ignores the heading of a stationary car', () => {
  expect(startSouthbound(0).trip.mustTurnRound).toBe(false);
});

it('asks for no U-turn in hairpin bends', () => {
  const harness = startHarness(buildHairpins(15));

  harness.driveTo(1500, 15);

  expect(harness.spokenTexts).not.toContain(U_TURN);
});
