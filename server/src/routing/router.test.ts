import { type Coordinate, type RouteResponse, routeResponseSchema } from '@pacenote/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { Router } from './router';
import { generateSampleTown } from '../../../dev/servers/sampleTown';
import { LANDMARKS, toCoordinate } from '../../../dev/servers/sampleTown/landmarks';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { findRoute } from '../../../test/server/findRoute';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getDistanceM } from '../geo/geometry';
import type { OsmData } from '../osm/pbfEncoder';
import { openRegion } from '../region/openRegion';

const directory = new TemporaryDirectory();
const townCenter = LANDMARKS.townCenter.coordinate;
let router: Router;

afterAll(() => directory.remove());

async function openRouter(data: OsmData) {
  ({ router } = await openRegion(await directory.createRegion(data)));
}

function findRouteBetween(from: Coordinate, to: Coordinate) {
  return findRoute(router, { from, to });
}

async function getDetourFactor(from: Coordinate, to: Coordinate) {
  return (await findRouteBetween(from, to)).distanceM / getDistanceM(from, to);
}

function getLineLengthM(geometry: number[][]) {
  const points = geometry.map(([lon, lat]) => ({ lat, lon }));
  return points.slice(1).reduce((sum, point, index) => sum + getDistanceM(points[index], point), 0);
}

describe('Router in the sample town', () => {
  beforeAll(() => openRouter(generateSampleTown()));

  it('follows a one-way street in its direction only', async () => {
    const [start, end] = [LANDMARKS.oneWayStart.coordinate, LANDMARKS.oneWayEnd.coordinate];
    expect(await getDetourFactor(start, end)).toBeLessThan(1.1);
    expect(await getDetourFactor(end, start)).toBeGreaterThan(1.5);
  });

  it('avoids a forbidden turn whose reverse is allowed', async () => {
    const north = LANDMARKS.northOfNoLeftTurn.coordinate;
    expect(await getDetourFactor(north, townCenter)).toBeLessThan(1.5);
    expect(await getDetourFactor(townCenter, north)).toBeGreaterThan(2);
  });

  it('counts roundabout exits counterclockwise in right-hand traffic', async () => {
    const { steps } = await findRouteBetween(toCoordinate([330, 65]), toCoordinate([1000, 70]));
    expect(steps.map(({ instruction }) => instruction)).toEqual([
      'Head east on High Street',
      'At the roundabout, take the 2nd exit onto Eastgate Road',
      'Arrive at your destination',
    ]);
  });

  it('returns steps that partition the geometry, between any two points in town', async () => {
    const offsetM = fc.integer({ min: -1300, max: 1300 });
    const point = fc.tuple(offsetM, offsetM).map(toCoordinate);
    const property = fc.asyncProperty(point, point, async (from, to) => {
      const { steps, geometry } = routeResponseSchema.parse(await findRouteBetween(from, to));
      expect(steps[0]).toMatchObject({ maneuverType: 'depart', fromIndex: 0 });
      expect(steps.at(-1)).toMatchObject({
        maneuverType: 'arrive',
        fromIndex: geometry.length - 1,
      });
      for (const [index, { fromIndex, distanceM }] of steps.slice(0, -1).entries()) {
        const lengthM = getLineLengthM(geometry.slice(fromIndex, steps[index + 1].fromIndex + 1));
        expect(Math.abs(distanceM - lengthM)).toBeLessThan(3 + lengthM / 100);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  describe('to the hospital', () => {
    let route: RouteResponse;

    beforeAll(async () => {
      route = await findRouteBetween(townCenter, LANDMARKS.hospital.coordinate);
    });

    it('returns the signpost of the exit to the tunnel', () => {
      expect(route.steps.find(({ exitNumber }) => exitNumber)).toMatchObject({
        exitNumber: '4',
        roadRefs: ['B12'],
        towards: ['Hospital', 'Ring Road'],
      });
    });

    it('returns the lanes of the first turn', () => {
      expect(route.steps[1].lanes.map(({ isValid }) => isValid)).toEqual([false, false, true]);
    });

    it('returns the name and speed limit of each road', () => {
      const namedSegments = route.roadSegments.filter(({ name }) => name);
      expect(namedSegments.map(({ name, speedLimitKmh }) => [name, speedLimitKmh])).toEqual([
        ['High Street', 50],
        ['Bridge Street', 50],
        ['Ferry Cross', 30],
        ['Victory Avenue', 50],
        ['Jubilee Tunnel', 50],
        ['Infirmary Road', 30],
      ]);
    });

    it('marks the tunnel from portal to portal', () => {
      const index = route.roadSegments.findIndex(({ isTunnel }) => isTunnel);
      const [tunnel, next] = route.roadSegments.slice(index);
      const tunnelLine = route.geometry.slice(tunnel.fromIndex, next.fromIndex + 1);
      expect(getLineLengthM(tunnelLine)).toBeCloseTo(462, -1);
    });

    it('returns the toll tunnel and a toll-free route', () => {
      expect(route).toMatchObject({ via: 'Jubilee Tunnel', hasToll: true, hasFerry: false });
      expect(route.alternatives[0]).toMatchObject({ via: 'Infirmary Road', hasToll: false });
    });
  });

  it('returns a valid route of 0 m between equal points', async () => {
    expect(
      routeResponseSchema.parse(await findRouteBetween(townCenter, townCenter)).distanceM,
    ).toBe(0);
  });
});

describe('Router on disconnected roads', () => {
  const roadPoint = toCoordinate([50, 0]);
  const antipode = { lat: -47, lon: -178 };

  beforeAll(() =>
    openRouter(
      new ExtractBuilder().addRoad([0, -150], [500, -150], {}).addRoad([0, 5000], [500, 5000], {})
        .data,
    ),
  );

  it('routes to a point 900 m from a road', async () => {
    expect((await findRouteBetween(roadPoint, toCoordinate([1400, 0]))).distanceM).toBeCloseTo(
      450,
      -1,
    );
  });

  it('ends on a connected road when the nearest one is an isolated fragment', async () => {
    expect((await findRouteBetween(roadPoint, toCoordinate([450, -140]))).distanceM).toBeCloseTo(
      400,
      -1,
    );
  });

  it.each([
    ['no_road_near_origin', '1,100 m from a road', toCoordinate([1600, 0]), roadPoint],
    ['no_road_near_destination', '1,100 m from a road', roadPoint, toCoordinate([1600, 0])],
    ['no_road_near_origin', 'on another continent', antipode, roadPoint],
    ['no_road_near_destination', 'at the pole', roadPoint, { lat: 90, lon: 180 }],
    ['no_route', 'on an unconnected road', roadPoint, toCoordinate([50, 5000])],
  ])('rejects with %s for a point %s', async (code, _title, from, to) => {
    await expect(findRouteBetween(from, to)).rejects.toMatchObject({ code });
  });
});

describe('Router near a tunnel', () => {
  it('ends on the surface road when the destination lies above the tunnel', async () => {
    const { data } = new ExtractBuilder().addRoad([0, 60], [500, 60], { tunnel: 'yes' });
    data.ways[1].refs.unshift(data.ways[0].refs[0]);
    await openRouter(data);

    const { geometry } = await findRouteBetween(toCoordinate([50, 0]), toCoordinate([400, 55]));
    const [lon, lat] = geometry[geometry.length - 1];
    expect(getDistanceM({ lat, lon }, toCoordinate([400, 0]))).toBeLessThan(2);
  });
});
