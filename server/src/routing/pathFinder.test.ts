import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { Router } from './router';
import type { Point } from '../../../dev/servers/planarGeometry';
import { toCoordinate } from '../../../dev/servers/sampleTown/landmarks';
import { OsmBuilder } from '../../../dev/servers/sampleTown/osmBuilder';
import { findRoute } from '../../../test/server/findRoute';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { openRegion } from '../region/openRegion';

/** An import is slow, so all road networks share one region, disconnected and this far apart. */
const NETWORK_SPACING_M = 10_000;
const MOTORWAY = { highway: 'motorway', oneway: 'yes' };

const directory = new TemporaryDirectory();
const builder = new OsmBuilder();
let networkCount = 0;
let router: Router;

beforeAll(async () => {
  ({ router } = await openRegion(await directory.createRegion(builder.data)));
});
afterAll(() => directory.remove());

/** Adds roads that join at shared points. Returns a function that lists the routes between two. */
function addNetwork(...roads: [tags: Record<string, string>, ...points: Point[]][]) {
  const offsetM = networkCount++ * NETWORK_SPACING_M;
  const shiftPoint = ([x, y]: Point): Point => [x, y - offsetM];
  for (const [tags, ...points] of roads) {
    builder.addWay({ tags: { highway: 'secondary', ...tags }, points: points.map(shiftPoint) });
  }
  return async (...endpoints: Point[]) => {
    const [from, to] = endpoints.map(shiftPoint).map(toCoordinate);
    const route = await findRoute(router, { from, to });
    return [route, ...route.alternatives];
  };
}

/** High Street runs east for 1 km. Long Lane is a detour of 9 km between its ends. */
function addBlock(middleTags: Record<string, string> = {}) {
  // prettier-ignore
  return addNetwork(
    [{ name: 'High Street' }, [0, 0], [400, 0]],
    [{ name: 'High Street', ...middleTags }, [400, 0], [600, 0]],
    [{ name: 'High Street' }, [600, 0], [800, 0]],
    [{ name: 'High Street' }, [800, 0], [1000, 0]],
    [{ name: 'Long Lane' }, [0, 0], [0, 4000], [1000, 4000], [1000, 0]],
  );
}

function getDepartures(routes) {
  return routes.map(({ steps }) => steps[0].instruction);
}

describe('the opposite direction', () => {
  const findBlockRoutes = addBlock();
  const findOneWayRoutes = addNetwork([{ name: 'Quay', oneway: 'yes' }, [0, 0], [1000, 0]]);
  // prettier-ignore
  const findMotorwayRoutes = addNetwork(
    [{ ...MOTORWAY, ref: 'A12' }, [0, 0], [2000, 0]],
    [{ ...MOTORWAY, ref: 'A12' }, [2000, 24], [0, 24]],
    [{ name: 'West Road' }, [0, -300], [0, 0], [0, 24], [0, 300]],
    [{ name: 'East Road' }, [2000, 0], [2000, 24]],
  );

  it('is returned on a two-way road although it is a 9 km detour', async () => {
    expect(getDepartures(await findBlockRoutes([200, 0], [900, 0]))).toEqual([
      'Head east on High Street',
      'Head west on High Street',
    ]);
  });

  it('starts on the other carriageway of a divided road', async () => {
    expect(getDepartures(await findMotorwayRoutes([1000, 14], [0, 250]))).toEqual([
      'Head west on A12',
      'Head east on A12',
    ]);
  });

  it('is not returned on a one-way street', async () => {
    expect(getDepartures(await findOneWayRoutes([200, 0], [900, 0]))).toEqual([
      'Head east on Quay',
    ]);
  });

  it('has isOneWay on a divided road and not on a two-way road', async () => {
    const [[dividedRoute], [twoWayRoute]] = await Promise.all([
      findMotorwayRoutes([1000, 14], [0, 250]),
      findBlockRoutes([200, 0], [900, 0]),
    ]);
    expect(dividedRoute.roadSegments[0].isOneWay).toBe(true);
    expect(twoWayRoute.roadSegments[0].isOneWay).toBeUndefined();
  });
});

describe('a route that turns round in a side road', () => {
  /** High Street runs east. Without Mill Lane, a westbound car turns round at `westEndM`. */
  function addSideRoad(sideRoadM: number, tags = {}, westEndM = -5000) {
    // prettier-ignore
    return addNetwork(
      [{ name: 'High Street' }, [westEndM, 0], [sideRoadM, 0]],
      [{ name: 'High Street' }, [sideRoadM, 0], [1000, 0]],
      [{ name: 'Mill Lane', highway: 'residential', ...tags }, [sideRoadM, 0], [sideRoadM, 3000]],
    );
  }

  function addGatedSideRoad() {
    const gate: Point = [-400, 6 - networkCount * NETWORK_SPACING_M];
    builder.setVertexTags(gate, { barrier: 'gate', access: 'private' });
    // prettier-ignore
    return addNetwork(
      [{}, [-5000, 0], [-400, 0], [1000, 0]],
      [{ highway: 'residential' }, [-400, 0], [-400, 6], [-400, 3000]],
    );
  }

  function addSideRoadWithoutLeftTurnOut() {
    const junction: Point = [-400, -networkCount * NETWORK_SPACING_M];
    const findNetworkRoutes = addSideRoad(-400);
    const [highStreet, millLane] = builder.data.ways.slice(-2);
    builder.addTurnRestriction('no_left_turn', millLane.id, junction, highStreet.id);
    return findNetworkRoutes;
  }

  const findRoutes = addSideRoad(-400);
  // prettier-ignore
  const findShallowBranchRoutes = addNetwork(
    [{}, [-5000, 0], [-400, 0], [1000, 0]],
    [{ highway: 'residential' }, [-400, 0], [-3400, 530]],
  );
  // prettier-ignore
  const findSecondSideRoadRoutes = addNetwork(
    [{ name: 'High Street' }, [-5000, 0], [-600, 0], [-400, 0], [1000, 0]],
    [{ highway: 'residential', access: 'private' }, [-400, 0], [-400, 3000]],
    [{ name: 'Mill Lane', highway: 'residential' }, [-600, 0], [-600, -3000]],
  );

  it('is returned when driving on takes over 3 minutes more', async () => {
    const routes = await findRoutes([0, 0], [900, 0]);
    expect(routes.at(-1).steps.map(({ instruction }) => instruction)).toEqual([
      'Head west on High Street',
      'Turn right onto Mill Lane',
      'Make a U-turn to stay on Mill Lane',
      'Turn left onto High Street',
      'Arrive at your destination',
    ]);
  });

  it('turns 15 m into the side road', async () => {
    const routes = await findRoutes([0, 0], [900, 0]);
    expect(routes.at(-1).steps[1].distanceM).toBe(15);
  });

  it('has a road segment for the side road', async () => {
    const routes = await findRoutes([0, 0], [900, 0]);
    const names = routes.at(-1).roadSegments.map(({ name }) => name);
    expect(names).toEqual(['High Street', 'Mill Lane', 'High Street']);
  });

  it('uses the second side road when the first is private', async () => {
    const routes = await findSecondSideRoadRoutes([0, 0], [900, 0]);
    expect(routes.at(-1).steps[1].instruction).toBe('Turn left onto Mill Lane');
  });

  it.each([
    ['driving on takes under 3 minutes more', addSideRoad(-400, {}, -700)],
    ['the side road is too near to announce', addSideRoad(-60)],
    ['the side road is over 90 s away', addSideRoad(-3000)],
    ['the side road is one-way', addSideRoad(-400, { oneway: 'yes' })],
    ['the side road is a driveway', addSideRoad(-400, { highway: 'service', service: 'driveway' })],
    ['the side road is private', addSideRoad(-400, { access: 'private' })],
    ['the side road is a tunnel', addSideRoad(-400, { tunnel: 'yes' })],
    ['the side road is mud', addSideRoad(-400, { surface: 'mud' })],
    ['the side road branches off at 10°', findShallowBranchRoutes],
    ['the side road has a gate 6 m in', addGatedSideRoad()],
    ['the turn out of the side road is forbidden', addSideRoadWithoutLeftTurnOut()],
    ['the side road is a main road', addSideRoad(-400, { highway: 'primary' })],
  ])('is absent when %s', async (_title, findOtherRoutes) => {
    expect(await findOtherRoutes([0, 0], [900, 0])).toHaveLength(2);
  });
});

describe('a toll-free route', () => {
  // prettier-ignore
  const findRoutes = addNetwork(
    [{ name: 'High Street' }, [0, 0], [400, 0]],
    [{ name: 'Back Lane' }, [0, 0], [0, 100], [400, 100], [400, 0]],
    [{ name: 'Toll Bridge', toll: 'yes' }, [400, 0], [600, 0]],
    [{ name: 'Long Lane' }, [400, 0], [400, -4000], [600, -4000], [600, 0]],
    [{ name: 'Quay' }, [600, 0], [1000, 0]],
  );
  // prettier-ignore
  const findIslandRoutes = addNetwork(
    [{ oneway: 'yes' }, [0, 0], [400, 0]],
    [{ toll: 'yes' }, [400, 0], [600, 0]],
    [{}, [600, 0], [1000, 0]],
  );

  it('is returned in each direction although it is an 8 km detour', async () => {
    const routes = await findRoutes([200, 0], [900, 0]);
    expect(getDepartures(routes.filter(({ hasToll }) => !hasToll))).toEqual([
      'Head east on High Street',
      'Head west on High Street',
    ]);
  });

  it('is absent when every path has a toll', async () => {
    expect(await findIslandRoutes([200, 0], [900, 0])).toMatchObject([{ hasToll: true }]);
  });
});

describe('a timed restriction', () => {
  const localTimeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });

  function createClosure(...minutesFromNow: [start: number, end: number]) {
    const times = minutesFromNow.map((offset) =>
      localTimeFormat.format(Date.now() + offset * 60_000),
    );
    return { 'motor_vehicle:conditional': `no @ (Mo-Su ${times.join('-')})` };
  }

  const findClosedRoutes = addBlock(createClosure(-20, 30));
  const findOpenRoutes = addBlock(createClosure(180, 300));

  it.each([
    ['origin', [200, 0], [900, 0]],
    ['destination', [900, 0], [200, 0]],
  ])('applies to every route at its local time, near the %s', async (_title, from, to) => {
    const routes = await findClosedRoutes(from, to);
    expect(Math.min(...routes.map(({ distanceM }) => distanceM))).toBeGreaterThan(9000);
  });

  it('is ignored outside its hours', async () => {
    const [route] = await findOpenRoutes([200, 0], [900, 0]);
    expect(route.distanceM).toBeLessThan(1000);
  });
});

describe('the end of a route', () => {
  // prettier-ignore
  const findRoutes = addNetwork(
    [{ ...MOTORWAY, ref: 'A2' }, [-3000, 0], [1000, 0]],
    [{ highway: 'motorway_link', oneway: 'yes', name: 'Slip Road' }, [1000, 0], [1400, -20], [1500, -100]],
    [{ highway: 'residential', name: 'Hotel Street' }, [1500, -100], [400, -100]],
  );

  it.each([
    ['Hotel Street', 'nearer to a motorway', [500, -45]],
    ['Hotel Street', 'nearer to a slip road', [1200, -45]],
    ['A2', 'with no ordinary road within 1 km', [-2000, -45]],
  ])('is on %s for a destination %s', async (expectedName, _title, destination) => {
    const [route] = await findRoutes([-2900, 0], destination);
    expect(route.roadSegments.at(-1).name).toBe(expectedName);
  });
});

describe('a ferry', () => {
  // prettier-ignore
  const findRoutes = addNetwork(
    [{}, [0, 0], [400, 0]],
    [{ highway: '', route: 'ferry', motorcar: 'yes' }, [400, 0], [3400, 0]],
    [{}, [3400, 0], [4000, 0]],
  );

  it('sets hasFerry', async () => {
    expect((await findRoutes([200, 0], [3900, 0]))[0].hasFerry).toBe(true);
  });
});

describe('a speed limit', () => {
  it.each([
    [89, '55 mph', addBlock({ maxspeed: '55 mph' })],
    [undefined, 'none', addBlock({ maxspeed: 'none' })],
    [undefined, 'absent', addBlock()],
  ])('is %s km/h where maxspeed is %s', async (expectedKmh, _maxspeed, findRoutes) => {
    const [route] = await findRoutes([450, 0], [550, 0]);
    expect(route.roadSegments).toEqual([
      { fromIndex: 0, name: 'High Street', speedLimitKmh: expectedKmh },
    ]);
  });
});
