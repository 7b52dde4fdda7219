import { expect, it } from 'vitest';

import { orderPlaces } from './orderPlaces';
import { ORIGIN } from '../../../test/builders/fixes';
import { offsetCoordinate } from '../geo';

function buildPlace(distanceM, matchRank) {
  return {
    name: `${distanceM} m`,
    address: '',
    ...offsetCoordinate(ORIGIN, 90, distanceM),
    matchRank,
  };
}

it('sorts places of equal matchRank by distance', () => {
  const [far, near, middle] = [3600, 330, 900].map((distanceM) => buildPlace(distanceM, 0));

  expect(orderPlaces([far, near, middle], ORIGIN)).toEqual([near, middle, far]);
});

it('keeps a distant place before a nearby one with a higher matchRank', () => {
  const places = [buildPlace(200_000, 0), buildPlace(50, 1)];

  expect(orderPlaces(places, ORIGIN)).toEqual(places);
});

it('keeps the server order without a position', () => {
  const places = [buildPlace(3600, 0), buildPlace(330, 0)];

  expect(orderPlaces(places, null)).toEqual(places);
});

it('keeps the server order without matchRank', () => {
  const places = [buildPlace(3600), buildPlace(330)];

  expect(orderPlaces(places, ORIGIN)).toEqual(places);
});
