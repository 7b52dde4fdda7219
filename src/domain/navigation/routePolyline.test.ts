import { describe, expect, it } from 'vitest';

import { createRoutePolyline, getPositionAtDistance } from './routePolyline';
import { buildCoordinate, ORIGIN } from '../../../test/builders/fixes';
import { buildGeometry } from '../../../test/navigation/geometries';
import { CORNER } from '../../../test/navigation/guidanceHarness';
import { getDistanceM } from '../geo';

describe('createRoutePolyline', () => {
  it('gives a repeated point the distance of its first occurrence', () => {
    const geometry = buildGeometry(CORNER).flatMap((point) => [point, point]);

    const { geometryDistancesM } = createRoutePolyline(geometry);

    expect(geometryDistancesM.map(Math.round)).toEqual([0, 0, 1000, 1000, 2000, 2000]);
  });

  it('rejects an empty geometry', () => {
    expect(() => createRoutePolyline([])).toThrow('geometry must have at least 1 point');
  });
});

describe('getPositionAtDistance', () => {
  const routePolyline = createRoutePolyline(buildGeometry(CORNER));

  it.each([
    { distanceM: -50, expected: ORIGIN, bearingDeg: 0 },
    { distanceM: 400, expected: buildCoordinate(400), bearingDeg: 0 },
    { distanceM: 1250, expected: buildCoordinate(1000, 250), bearingDeg: 90 },
    { distanceM: 9000, expected: buildCoordinate(1000, 1000), bearingDeg: 90 },
  ])('locates $distanceM m on a 2 km route', ({ distanceM, expected, bearingDeg }) => {
    const position = getPositionAtDistance(routePolyline, distanceM);

    expect(getDistanceM(position, expected)).toBeLessThan(0.1);
    expect(position.bearingDeg).toBeCloseTo(bearingDeg);
  });

  it('returns the only point of a one-point geometry', () => {
    const position = getPositionAtDistance(createRoutePolyline([[9, 47]]), 10);

    expect(position).toEqual({ lat: 47, lon: 9, bearingDeg: 0 });
  });

  it('interpolates the longitude across the antimeridian', () => {
    const crossing = createRoutePolyline([
      [179.99, 0],
      [-179.97, 0],
    ]);

    expect(getPositionAtDistance(crossing, crossing.lengthM / 2).lon).toBeCloseTo(-179.99, 6);
  });
});
