import { expect, it } from 'vitest';

import { findPressedLineIndex } from './lineHitTest';
import { ORIGIN } from '../../../test/builders/fixes';
import { getMetersPerPoint, offsetCoordinate, toLonLat } from '../geo';

const ZOOM = 13;

function getCoordinate(pointsEast: number) {
  return offsetCoordinate(ORIGIN, 90, pointsEast * getMetersPerPoint(ZOOM, ORIGIN.lat));
}

function buildVerticalLine(pointsEast: number) {
  return [0, 180].map((bearingDeg) =>
    toLonLat(offsetCoordinate(getCoordinate(pointsEast), bearingDeg, 2000)),
  );
}

it('returns the nearer of two lines within 22 points', () => {
  const lines = [buildVerticalLine(0), buildVerticalLine(30)];

  expect(findPressedLineIndex(lines, 0, getCoordinate(20), ZOOM)).toBe(1);
});

it('returns null for a press 23 points from the nearest line', () => {
  expect(findPressedLineIndex([buildVerticalLine(0)], 0, getCoordinate(23), ZOOM)).toBeNull();
});

it('returns topIndex where lines overlap', () => {
  const lines = [buildVerticalLine(0), buildVerticalLine(1)];

  expect(findPressedLineIndex(lines, 0, getCoordinate(10), ZOOM)).toBe(0);
});
