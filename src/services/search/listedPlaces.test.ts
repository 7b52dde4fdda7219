import { expect, it } from 'vitest';

import { listMatches, listRecentPlaces, listSavedPlaces } from './listedPlaces';
import { formatPlaceDetails } from './placeText';

const HOUSE = { name: '4 High Street', address: 'Ashby', lat: 47, lon: 9 };
const CAFE = { name: 'Café Zoë', address: 'Mill Lane', lat: 47.1, lon: 9.1 };
const SAVED_PLACES = [
  { ...CAFE, id: 'id-1', label: CAFE.name },
  { ...HOUSE, id: 'home', label: 'Mum’s flat' },
];

function listNames(query, places = [], presetId = null) {
  return listMatches({ query, places, presetId }, SAVED_PLACES).map(({ name }) => name);
}

it.each([
  [' HOME ', ['Mum’s flat']],
  ['mums', ['Mum’s flat']],
  ['zoe caf', ['Café Zoë']],
  ['home depot', []],
  ['...', []],
])('matches the saved places for %j', (query, expectedNames) => {
  expect(listNames(query)).toEqual(expectedNames);
});

it('lists a saved match once, before the results', () => {
  expect(listNames('cafe', [{ ...HOUSE, name: 'Café Noir' }, CAFE])).toEqual([
    'Café Zoë',
    'Café Noir',
  ]);
});

it('lists no saved match while Work is being set', () => {
  expect(listNames('home', [], 'work')).toEqual([]);
});

it('keeps the map name in the address of a renamed place', () => {
  const [place] = listSavedPlaces([{ ...HOUSE, id: 'id-2', label: 'Dentist' }]);

  expect(place).toMatchObject({ name: 'Dentist', address: '4 High Street, Ashby' });
});

it('omits saved places from the recent destinations', () => {
  expect(listRecentPlaces([HOUSE, CAFE], SAVED_PLACES.slice(1))).toEqual([CAFE]);
});

it('adds coordinates to rows with equal text', () => {
  const places = listRecentPlaces([CAFE, HOUSE, { ...CAFE, lat: 47.2 }], []);

  expect(places.map(({ address }) => address)).toEqual([
    'Mill Lane (47.10000, 9.10000)',
    'Ashby',
    'Mill Lane (47.20000, 9.10000)',
  ]);
});

it.each([
  [{ ...CAFE, kind: 'Cafe' }, 'Cafe · Mill Lane'],
  [{ ...CAFE, name: 'Car park', kind: 'Car park' }, 'Mill Lane'],
  [{ ...HOUSE, name: 'High Street', category: 'street' }, 'Street · Ashby'],
  [{ ...HOUSE, isApproximate: true }, 'Approximate position · Ashby'],
])('formats the details of %j', (place, expectedDetails) => {
  expect(formatPlaceDetails(place)).toBe(expectedDetails);
});
