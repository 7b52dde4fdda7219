import { expect, it } from 'vitest';

import { createRouteLine, trimRouteLine } from './routeLine';
import { createRoutePolyline, getPositionAtDistance } from './routePolyline';
import { buildWindingGeometry } from '../../../test/navigation/geometries';
import { toLonLat } from '../geo';

const SPACING_M = 20;
const geometry = buildWindingGeometry(20_000, SPACING_M);
const routePolyline = createRoutePolyline(geometry);

it('draws the route from the matched position onwards, in parts that share their end points', () => {
  let line = null;
  for (const progressM of [10, 310, 330, 10_230, 10_250, 327_670, 327_690, 399_970]) {
    line = trimRouteLine(routePolyline, line, progressM);
    const parts = line.parts.filter((part) => part.length > 0);
    const position = toLonLat(getPositionAtDistance(routePolyline, progressM));

    expect(parts.flatMap((part) => part.slice(1))).toEqual(
      geometry.slice(Math.ceil(progressM / SPACING_M)),
    );
    expect(parts.map((part) => part[0])).toEqual([
      position,
      ...parts.slice(0, -1).map((part) => part.at(-1)),
    ]);
  }
});

it('changes only the first part for a small advance', () => {
  const before = trimRouteLine(routePolyline, null, 10);

  const after = trimRouteLine(routePolyline, before, 50);

  expect(after.parts.filter((part) => !before.parts.includes(part))).toEqual([after.parts[0]]);
});

it('returns the same parts for an unchanged progressM', () => {
  const before = trimRouteLine(routePolyline, null, 10);

  expect(trimRouteLine(routePolyline, before, 10).parts).toBe(before.parts);
});

it('is empty at the end of the route', () => {
  expect(trimRouteLine(routePolyline, null, routePolyline.lengthM).parts.flat()).toEqual([]);
});

it.each([1, 2, 20_000])('has as many parts as an untrimmed line for %i points', (pointCount) => {
  const { parts } = trimRouteLine(createRoutePolyline(geometry.slice(0, pointCount)), null, 0);

  expect(parts).toHaveLength(createRouteLine(geometry).length);
});
