import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { array, assert, integer, property, tuple } from 'fast-check';
import { expect, it } from 'vitest';

import { createRoutePolyline, getPositionAtDistance } from './routePolyline';
import { findNearbySegments } from './segmentSearch';
import { buildCoordinate } from '../../../test/builders/fixes';
import { buildGeometry, buildWindingGeometry } from '../../../test/navigation/geometries';
import { toLonLat } from '../geo';

const WHOLE_ROUTE = { startM: 0, endM: Infinity };

it('finds the same nearest distance as Turf', () => {
  const offsets = tuple(integer({ min: -500, max: 500 }), integer({ min: -500, max: 500 }));
  const equalsTurfDistance = property(
    array(offsets, { minLength: 2, maxLength: 60, size: 'max' }),
    offsets,
    (routeOffsets, offset) => {
      const coordinates = buildGeometry(routeOffsets);
      const coordinate = buildCoordinate(...offset);
      const expected = nearestPointOnLine(
        { type: 'LineString', coordinates },
        toLonLat(coordinate),
        { units: 'meters' },
      );

      const { nearestDistanceM } = findNearbySegments(
        createRoutePolyline(coordinates),
        WHOLE_ROUTE,
        coordinate,
      );

      expect(nearestDistanceM).toBeCloseTo(expected.properties.pointDistance, 0);
    },
  );
  assert(equalsTurfDistance, { seed: 1 });
});

it('projects onto only a few segments of a 20,000-point route', () => {
  const routePolyline = createRoutePolyline(buildWindingGeometry(20_000));
  const coordinate = getPositionAtDistance(routePolyline, 123_456);

  expect(findNearbySegments(routePolyline, WHOLE_ROUTE, coordinate).candidates.length).toBeLessThan(
    12,
  );
});
