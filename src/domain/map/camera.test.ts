import type { Coordinate } from '@pacenote/contract';
import { expect, it } from 'vitest';

import {
  anchorCamera,
  fitBounds,
  getBounds,
  getLookAheadAnchor,
  getLookAheadZoomOffset,
  getZoomForSpeed,
  STREET_ZOOM,
} from './camera';
import { buildCoordinate, ORIGIN } from '../../../test/builders/fixes';
import type { MapCamera } from '../../types/map';
import { getBearingDeg, projectCoordinate, toLonLat } from '../geo';

const viewport = { width: 390, height: 800, insets: { top: 100, right: 0, bottom: 150, left: 0 } };

function getScreenY(camera: MapCamera, coordinate: Coordinate) {
  const worldOffset = projectCoordinate(coordinate).y - projectCoordinate(camera.center).y;
  return viewport.height / 2 + worldOffset * 256 * 2 ** camera.zoom;
}

it('returns a lower zoom at 100 km/h than at 30 km/h', () => {
  expect(getZoomForSpeed(100)).toBeLessThan(getZoomForSpeed(30));
});

it('anchors the marker 70% down the view while navigating', () => {
  expect(getLookAheadAnchor(viewport)).toEqual({ x: 195, y: 560 });
});

it.each([
  { visibleHeight: 460, expectedOffset: 0 },
  { visibleHeight: 120, expectedOffset: -1 },
  { visibleHeight: 0, expectedOffset: -1 },
])(
  'offsets the zoom by $expectedOffset with $visibleHeight pt visible above the marker',
  ({ visibleHeight, expectedOffset }) => {
    const anchor = { x: 195, y: viewport.insets.top + visibleHeight };

    expect(getLookAheadZoomOffset(anchor, viewport)).toBe(expectedOffset);
  },
);

it('raises the anchor above tall bottom controls', () => {
  const anchor = getLookAheadAnchor({ ...viewport, insets: { ...viewport.insets, bottom: 400 } });
  expect(anchor.y).toBeLessThan(400);
});

it.each([45, 90, 200])('centers the camera ahead of the marker on bearing %d', (bearingDeg) => {
  const camera = anchorCamera(
    { center: ORIGIN, zoom: 17, bearingDeg },
    { x: 195, y: 560 },
    viewport,
  );
  expect(getBearingDeg(ORIGIN, camera.center)).toBeCloseTo(bearingDeg, 1);
});

it('fits a route between the top and bottom insets with a 48 pt margin', () => {
  const northEnd = buildCoordinate(20_000);
  const camera = fitBounds(getBounds([ORIGIN, northEnd].map(toLonLat)), viewport);
  expect([northEnd, ORIGIN].map((end) => Math.round(getScreenY(camera, end)))).toEqual([148, 602]);
});

it('fits a single point at street zoom', () => {
  expect(fitBounds(getBounds([toLonLat(ORIGIN)]), viewport).zoom).toBe(STREET_ZOOM);
});

it('centers on the midpoint of a route that crosses the antimeridian', () => {
  const camera = fitBounds(
    getBounds([
      [179.99, -16.8],
      [-179.97, -16.8],
    ]),
    viewport,
  );
  expect(camera.center.lon).toBeCloseTo(-179.99);
});
