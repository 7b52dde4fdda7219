import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { serializeRoutes } from './serializeRoutes';

function createRoute(geometry, via?: string) {
  const latLons = geometry.map(([lon, lat]) => [lat, lon]);
  return { shape: polyline.encode(latLons, 6), fields: { distanceM: 1, timeS: 2, steps: [], via } };
}

function parseResponse(...routes) {
  return JSON.parse(serializeRoutes(routes));
}

describe('serializeRoutes', () => {
  it('writes any coordinates exactly', () => {
    const createDegrees = (max: number) =>
      fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
    const geometries = fc.array(fc.tuple(createDegrees(180), createDegrees(90)), { minLength: 1 });
    fc.assert(
      fc.property(geometries, (geometry) => {
        expect(parseResponse(createRoute(geometry)).geometry).toEqual(geometry);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['the longest coordinates', [-180, -90]],
    ['a negative coordinate above -1', [-0.000001, -0.127758]],
    ['whole powers of ten', [100, 10]],
  ])('writes %s', (_title, point) => {
    expect(parseResponse(createRoute([point, point])).geometry).toEqual([point, point]);
  });

  it('lists all routes but the first as alternatives', () => {
    const routes = ['A2', 'A12', 'A27'].map((via) => createRoute([[5, 52]], via));
    const sharedFields = { distanceM: 1, timeS: 2, steps: [], geometry: [[5, 52]] };
    expect(parseResponse(...routes)).toEqual({
      ...sharedFields,
      via: 'A2',
      alternatives: [
        { ...sharedFields, via: 'A12' },
        { ...sharedFields, via: 'A27' },
      ],
    });
  });

  it('writes no alternatives for a single route', () => {
    expect(parseResponse(createRoute([[5, 52]])).alternatives).toEqual([]);
  });

  it('keeps quotes, braces and Cyrillic in a road name', () => {
    const via = 'улица "Новая"},{\\';
    expect(parseResponse(createRoute([[5, 52]], via)).via).toBe(via);
  });
});
