import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { SearchIndex } from './searchIndex';
import { searchPlaces } from './searchPlaces';
import { toCoordinate } from '../../../dev/servers/sampleTown/landmarks';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { createSearchIndex } from '../../../test/server/searchFixture';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getDistanceM } from '../geo/geometry';

const HOUSE_NUMBERS_BY_STREET = {
  'Fleet Street': ['2', '4', '10'],
  'Pennsylvania Avenue Northwest': ['1600'],
  'Pennsylvania Avenue Southeast': ['1600'],
  'North West Road': [],
  'E Pratt Street': [],
  '5th Avenue': ['5', '350', '360'],
  'Forty-Second Street': ['7'],
  '2e Daalsedijk': [],
  'Avinguda Diagonal': ['3'],
  'Carrer Diagonal': ['3'],
  Kerkplein: ['8'],
  'Bulevardi Zogu': [],
  'Bulevardi Bajram Curri': [],
  'Bulevardi Gjergj Fishta': [],
  'Rruga Zogu': [],
  'רחוב הרצל': [],
  'شارع مُحَمَّد': [],
  'Main Street': ['254'],
  'Main Avenue': ['254'],
  'Church Lane': [],
};

const directory = new TemporaryDirectory();
let index: SearchIndex;

function createHouseTags(street: string, houseNumber: string) {
  return { 'addr:street': street, 'addr:housenumber': houseNumber };
}

beforeAll(async () => {
  const builder = new ExtractBuilder().addNode([0, 0], { place: 'city', name: 'London' });
  for (const [row, [name, houseNumbers]] of Object.entries(HOUSE_NUMBERS_BY_STREET).entries()) {
    const y = -300 * (row + 1);
    builder.addRoad([0, y], [900, y], { name });
    for (const [column, houseNumber] of houseNumbers.entries()) {
      builder.addNode([100 * column, y + 10], createHouseTags(name, houseNumber));
    }
  }
  builder
    .addRoad([0, 1000], [4000, 1000], { name: 'Long Road' })
    .addNode([3000, 1010], createHouseTags('Long Road', '999'))
    .addNode([3020, 1010], createHouseTags('Long Road', '1001'))
    .addNode([100, 1010], createHouseTags('Long Road', '11'))
    .addNode([200, 1010], createHouseTags('Long Road', '21'))
    .addNode([900, 990], createHouseTags('Long Road', '14'))
    .addNode([4300, 2040], createHouseTags('Mill Lane', '18'))
    .addNode([4320, 2040], { ...createHouseTags('Mill Lane', '18A'), 'addr:postcode': '101000' })
    .addRoad([4000, 1000], [4000, 2000], { name: '3rd Street' })
    .addRoad([4000, 2000], [4030, 2030], { junction: 'roundabout' })
    .addRoad([4030, 2030], [5000, 2030], { name: 'Mill Lane' });
  index = await createSearchIndex(directory, builder);
});
afterAll(() => directory.remove());

function searchFirst(query: string) {
  return searchPlaces(index, query, 10)[0];
}

function searchBestNames(query: string) {
  return searchPlaces(index, query, 10)
    .filter(({ matchRank }) => matchRank === 0)
    .map(({ name }) => name);
}

describe('units', () => {
  it.each([
    'Flat 2, 10 Fleet Street, London',
    'Flat 2 10 Fleet St',
    'Flat B 10 Fleet St',
    'Flat B, Rose Court, 10 Fleet Street, London EC4Y 1AU',
    'Acme Ltd, 10 Fleet Street',
    '2/10 Fleet Street',
    '10 Fleet St Apt 4',
    '10 Fleet St #4',
    '10 Fleet Street, Suite 200, London',
    '10 Fleet Street, 2nd floor',
    '10 Fleet Street Building 2 Room 4',
    'Fleet Street 10, кв. 4',
    'Fleet Street 10, 2º Esq',
    'Fleet Street 10-2',
    'Whg. 4, Fleet Street 10',
    'gor. London, Fleet Street, дом 10, кв. 4',
  ])('finds the building of %s', (query) => {
    expect(searchBestNames(query)).toEqual(['10 Fleet Street']);
  });

  it('keeps the street type before a unit with a number sign', () => {
    expect(searchBestNames('254 Main Street #4')).toEqual(['254 Main Street']);
  });

  it('does not drop the street before a house number', () => {
    expect(searchBestNames('Kerkplein 10 fl')).not.toContain('10 Fleet Street');
  });

  it('finds the street where the building is not mapped', () => {
    expect(searchBestNames('Flat 2, 77 Church Lane')).toEqual(['Church Lane']);
  });
});

describe('postcodes', () => {
  it('prefers the typed house number to a longer one that has the postcode', () => {
    expect(searchFirst('101000, Mill Lane, 18').name).toBe('18 Mill Lane');
  });
});

describe('addresses without commas', () => {
  it.each([
    'Acme Ltd 10 Fleet Street',
    'Ground floor 10 Fleet Street London EC4Y 1AU',
    '10 Fleet Street London England 21224 UK',
    '10 Fleet Street #4 London England UK',
    'gor. London Fleet Street дом 10 кв. 4',
  ])('finds the building of %s', (query) => {
    expect(searchBestNames(query)).toEqual(['10 Fleet Street']);
  });

  it('finds nothing when the street is not in the region', () => {
    expect(searchBestNames('10 Downing Street London England UK')).toEqual([]);
  });
});

describe('spellings', () => {
  it.each([
    ['1600 Pennsylvania Ave NW', '1600 Pennsylvania Avenue Northwest'],
    ['1600 Pennsylvania Ave. S.E.', '1600 Pennsylvania Avenue Southeast'],
    ['1600 pennsylvania avenue north west', '1600 Pennsylvania Avenue Northwest'],
    ['nw road', 'North West Road'],
    ['east pratt st', 'E Pratt Street'],
    ['fifth avenue', '5th Avenue'],
    ['5 avenue', '5th Avenue'],
    ['350 Fifth Ave', '350 5th Avenue'],
    ['5 fifth avenue', '5 5th Avenue'],
    ['42nd st', 'Forty-Second Street'],
    ['7 42nd Street Apt 3', '7 Forty-Second Street'],
    ['tweede daalsedijk', '2e Daalsedijk'],
    ['av. diagonal', 'Avinguda Diagonal'],
    ['c/ diagonal 3', '3 Carrer Diagonal'],
    ['Kerkplein nº 8', '8 Kerkplein'],
    ['Kerkplein, дом 8', '8 Kerkplein'],
    ['Kerkplein 8 3511 AW London', '8 Kerkplein'],
    ['101000, London, Kerkplein, 8', '8 Kerkplein'],
    ['kerkpln 8', '8 Kerkplein'],
    ['blv. zogu', 'Bulevardi Zogu'],
    ['rr. zogu', 'Rruga Zogu'],
    ['רְחוֹב הֶרְצְל', 'רחוב הרצל'],
    ['شارع محمد', 'شارع مُحَمَّد'],
  ])('matches %s to %s', (query, expectedName) => {
    expect(searchBestNames(query)).toEqual([expectedName]);
  });
});

describe('junctions', () => {
  it.each([
    'long road & 3rd street',
    '3rd st and long rd, London',
    'corner of Long and Third',
    'long road / 3rd',
    'long road 3rd street',
  ])('finds the shared vertex for %s', (query) => {
    expect(getDistanceM(searchFirst(query), toCoordinate([4000, 1000]))).toBeLessThan(2);
  });

  it('finds two streets that meet at a roundabout', () => {
    expect(searchFirst('mill lane & 3rd street').name).toBe('3rd Street & Mill Lane');
  });

  it('finds none for streets that do not meet', () => {
    const kinds = searchPlaces(index, 'mill lane & long road', 10).map(({ kind }) => kind);
    expect(kinds).not.toContain('Junction');
  });

  it('lists none for the name of one street', () => {
    expect(searchPlaces(index, 'mill lane', 10)).toMatchObject([{ name: 'Mill Lane' }]);
  });
});

describe('unmapped house numbers', () => {
  it.each([
    ['between its neighbors', '1000 Long Road', 3010],
    ['on its own side of the street', '13 Long Road', 120],
    ['beside the last house', '1005 Long Road', 3020],
    ['beside the house without its letter', '21b Long Road', 200],
  ])('positions a number %s', (_title, query, expectedX) => {
    expect(getDistanceM(searchFirst(query), toCoordinate([expectedX, 1010]))).toBeLessThan(1);
  });

  it.each(['long rd 1000, London', 'Flat 3, 1000 Long Road'])(
    'marks the house of %s as approximate',
    (query) => {
      expect(searchFirst(query)).toMatchObject({ name: '1000 Long Road', isApproximate: true });
    },
  );

  it('estimates a house in a numbered street', () => {
    expect(searchFirst('354 fifth avenue').name).toBe('354 5th Avenue');
  });

  it('does not mark a mapped house', () => {
    expect(searchFirst('999 Long Road').isApproximate).toBeUndefined();
  });

  it('lists a mapped house once when the query has a postcode that the map lacks', () => {
    const places = searchPlaces(index, '10 fleet st, EC4Y 1AU', 10);

    expect(places.filter(({ name }) => name === '10 Fleet Street')).toHaveLength(1);
  });

  it('returns the street where no mapped number is close', () => {
    expect(searchFirst('500 Long Road').name).toBe('Long Road');
  });
});
