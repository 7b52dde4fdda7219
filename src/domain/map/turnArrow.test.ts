import { expect, it } from 'vitest';

import { buildArrowShape } from './turnArrow';
import { ORIGIN } from '../../../test/builders/fixes';
import { getBearingDeg, getMetersPerPoint, offsetCoordinate, toCoordinate, toLonLat } from '../geo';
import { createRoutePolyline } from '../navigation';

const RIGHT_TURN = {
  approach: [offsetCoordinate(ORIGIN, 180, 150), ORIGIN].map(toLonLat),
  exit: [ORIGIN, offsetCoordinate(ORIGIN, 90, 150)].map(toLonLat),
};

it('passes the shaft through the maneuver point', () => {
  expect(buildArrowShape(RIGHT_TURN, 17).shaft).toContainEqual(toLonLat(ORIGIN));
});

it('points the head along the road after the maneuver', () => {
  const { shaft, head } = buildArrowShape(RIGHT_TURN, 17);

  expect(getBearingDeg(toCoordinate(shaft.at(-1)!), toCoordinate(head[0]))).toBeCloseTo(90, 1);
});

it.each([15.5, 17, 18])('gives the shaft a length of 66 points at zoom %d', (zoom) => {
  const { lengthM } = createRoutePolyline(buildArrowShape(RIGHT_TURN, zoom).shaft);

  expect(lengthM / getMetersPerPoint(zoom, ORIGIN.lat)).toBeCloseTo(66, 1);
});
