import { describe, expect, it } from 'vitest';

import { Autopilot } from './autopilot';
import { Vehicle } from './vehicle';
import { createWorld } from './world';
import { getDistanceM, toLonLat, wrapDegrees } from '../../src/domain/geo';
import { buildCoordinate, ORIGIN } from '../../test/builders/fixes';
import { buildCornerRoute } from '../../test/builders/routes';

const TWO_WAY = [{ fromIndex: 0 }];
const ONE_WAY = [{ fromIndex: 0, isOneWay: true }];

/** `offsets` are meters north and east of the origin. */
function buildTrip(id, offsets, { roadSegments = TWO_WAY, isUTurnRequired = false } = {}) {
  const geometry = offsets.map((offset) => toLonLat(buildCoordinate(...offset)));
  const steps = geometry.map((_, fromIndex) => ({ fromIndex }));
  return {
    route: { id, geometry, steps, roadSegments },
    navState: { progressM: 0 },
    isUTurnRequired,
  };
}

/** A car at 50 km/h, about 240 m along a route that turns right after 1 km northwards. */
async function startDriving(roadSegments = TWO_WAY) {
  const vehicle = new Vehicle({ ...ORIGIN, headingDeg: 0 });
  const world = createWorld();
  const routeSource = {
    requestRoute: async (from, to) => ({ status: 'ok', value: buildCornerRoute(from, to) }),
  };
  const autopilot = new Autopilot({ logger: console, routeSource, vehicle, world });

  async function driveSeconds(durationS) {
    const samples = [];
    while (samples.length < durationS) {
      await new Promise(setImmediate);
      autopilot.advanceOneSecond();
      samples.push({ ...vehicle.pose, speedKmh: vehicle.speedKmh });
    }
    return samples;
  }

  const offsets = [
    [0, 0],
    [1000, 0],
    [1000, 500],
  ];
  autopilot.setTrip(buildTrip('first', offsets, { roadSegments }));
  autopilot.driveRoute();
  await driveSeconds(20);
  return { autopilot, driveSeconds, routeSource, world };
}

function isNorthbound({ headingDeg }) {
  return Math.abs(wrapDegrees(headingDeg)) < 1;
}

describe('a new route that starts behind the car', () => {
  const SOUTHWARDS = [
    [230, 0],
    [-500, 0],
  ];

  it('is not followed unless isUTurnRequired is true', async () => {
    const { autopilot, driveSeconds } = await startDriving();

    autopilot.setTrip(buildTrip('second', SOUTHWARDS));

    expect((await driveSeconds(20)).every(isNorthbound)).toBe(true);
  });

  it('is not followed on a one-way road', async () => {
    const { autopilot, driveSeconds } = await startDriving(ONE_WAY);

    autopilot.setTrip(buildTrip('second', SOUTHWARDS, { isUTurnRequired: true }));

    expect((await driveSeconds(20)).every(isNorthbound)).toBe(true);
  });

  it('is reached by a U-turn that lasts at least 4 s at no more than 10 km/h', async () => {
    const { autopilot, driveSeconds } = await startDriving();

    autopilot.setTrip(buildTrip('second', SOUTHWARDS, { isUTurnRequired: true }));

    const turnSpeedsKmh = (await driveSeconds(30))
      .filter(({ headingDeg }) => Math.abs(Math.sin((headingDeg * Math.PI) / 180)) > 0.25)
      .map(({ speedKmh }) => speedKmh);
    expect(turnSpeedsKmh.slice(0, 4)).toEqual([10, 10, 10, 10]);
  });

  it('is driven to its end after the U-turn', async () => {
    const { autopilot, driveSeconds } = await startDriving();

    autopilot.setTrip(buildTrip('second', SOUTHWARDS, { isUTurnRequired: true }));

    expect(getDistanceM((await driveSeconds(90)).at(-1), buildCoordinate(-500))).toBeLessThan(1);
  });
});

it('joins a new route ahead without braking', async () => {
  const { autopilot, driveSeconds } = await startDriving();
  const offsets = [
    [200, 0],
    [3000, 0],
  ];

  autopilot.setTrip(buildTrip('second', offsets));

  expect((await driveSeconds(90)).map(({ speedKmh }) => speedKmh)).toEqual(Array(90).fill(50));
});

describe('missNextTurn', () => {
  it('continues on the road that the router returns beyond the junction', async () => {
    const { autopilot, driveSeconds } = await startDriving();

    autopilot.missNextTurn();

    expect(getDistanceM((await driveSeconds(70)).at(-1), buildCoordinate(1210))).toBeLessThan(15);
  });

  it('follows the route when no other road leaves the junction', async () => {
    const { autopilot, driveSeconds, routeSource } = await startDriving();
    routeSource.requestRoute = async () => ({ status: 'failed', failure: 'noRoute' });

    autopilot.missNextTurn();

    const lastSample = (await driveSeconds(120)).at(-1);
    expect(getDistanceM(lastSample, buildCoordinate(1000, 500))).toBeLessThan(1);
  });
});
