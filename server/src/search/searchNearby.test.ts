import { SHORTCUT_CATEGORIES } from '@pacenote/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { SearchIndex } from './searchIndex';
import { searchPlaces } from './searchPlaces';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { createSearchIndex } from '../../../test/server/searchFixture';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
let index: SearchIndex;

beforeAll(async () => {
  const builder = new ExtractBuilder()
    .addNode([0, 0], { place: 'town', name: 'Schaan' })
    .addNode([9000, 0], { place: 'town', name: 'Vaduz' })
    .addNode([90_000, 0], { place: 'city', name: 'Innsbruck' })
    .addNode([500, 500], { place: 'suburb', name: 'Zentrum' })
    .addNode([9500, 500], { place: 'neighbourhood', name: 'Zentrum' })
    .addNode([8000, 900], { place: 'neighbourhood', name: 'Ebenholz' })
    .addNode([100, 20], { amenity: 'fuel', name: 'Avia Nord' })
    .addNode([9100, 20], { amenity: 'fuel', name: 'Rheinblick', brand: 'Agip', operator: 'Eni' })
    .addNode([150, 50], { amenity: 'charging_station', operator: 'Voltway' })
    .addNode([170, 150], { amenity: 'charging_station', bicycle: 'yes' })
    .addNode([200, 20], { amenity: 'parking' })
    .addNode([250, 90], { amenity: 'parking', access: 'private', name: 'Staff Yard' })
    .addNode([10, 20], { amenity: 'bicycle_parking', name: 'Bike Parking' })
    .addNode([300, 20], { amenity: 'toilets' })
    .addNode([320, 60], { amenity: 'pharmacy', name: 'Laurentius' })
    .addNode([20, 60], { amenity: 'cafe', name: 'Fuel' })
    .addNode([30, 90], { amenity: 'restaurant', name: 'Innsbruck Grill' })
    .addNode([40, 120], { amenity: 'cafe', name: 'Kunstmuseum Café' })
    .addNode([9000, 300], { tourism: 'museum', name: 'Kunstmuseum', operator: 'Kulturstiftung' })
    .addNode([50, 150], { shop: 'gas', name: 'Flaschen Frick' })
    .addNode([60, 180], { shop: 'convenience', name: 'Spar Express' })
    .addNode([3000, 180], { shop: 'supermarket', name: 'Spar' })
    .addNode([9000, 180], { shop: 'supermarket', name: 'Spar' })
    .addNode([80, 400], { amenity: 'atm', name: 'Denner' })
    .addNode([90, 500], { shop: 'convenience', name: 'Denner Express' })
    .addNode([3000, 500], { shop: 'convenience', name: 'Denner Express' })
    .addNode([9000, 500], { shop: 'supermarket', name: 'Denner Express' })
    .addNode([70, 210], { amenity: 'bank', name: 'Sparkasse' });
  for (let x = 0; x <= 9000; x += 60) {
    builder.addNode([x, -300], { shop: 'kiosk', name: `Kiosk ${x}` });
  }
  index = await createSearchIndex(directory, builder);
});
afterAll(() => directory.remove());

function searchNames(query: string) {
  return searchPlaces(index, query, 50).map(({ name }) => name);
}

function searchBestNames(query: string) {
  return searchPlaces(index, query, 50)
    .filter(({ matchRank }) => matchRank === 0)
    .map(({ name }) => name);
}

describe('kinds of place', () => {
  it.each(SHORTCUT_CATEGORIES)('finds only places of the category %s first', (category) => {
    const places = searchPlaces(index, category, 50).filter(({ matchRank }) => matchRank === 0);
    expect(new Set(places.map((place) => place.category))).toEqual(new Set([category]));
  });

  it.each(['gas', 'petrol stations', 'Tankstelle', 'АЗС', 'gasolina', 'tankstele', 'petr'])(
    'finds the fuel stations for %s',
    (query) => {
      expect(searchBestNames(query)).toEqual(['Avia Nord', 'Rheinblick']);
    },
  );

  it.each([
    ['toilet', 'Toilets'],
    ['car park', 'Car park'],
    ['pharmacies', 'Laurentius'],
    ['Apotheke', 'Laurentius'],
    ['ev charger', 'Voltway'],
  ])('finds only the public stop for %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('ranks bicycle parking below car parks', () => {
    expect(searchNames('parking near Schaan')).toEqual(['Car park', 'Bike Parking']);
  });

  it('finds a private car park by its name', () => {
    expect(searchNames('staff yard')).toEqual(['Staff Yard']);
  });

  it.each([
    ['agip', 'Rheinblick'],
    ['eni', 'Rheinblick'],
    ['agip petrol', 'Rheinblick'],
    ['kulturstiftung', 'Kunstmuseum'],
  ])('finds a place by the brand or operator in %s', (query, expectedName) => {
    expect(searchBestNames(query)).toEqual([expectedName]);
  });

  it('labels a place with its kind', () => {
    expect(searchPlaces(index, 'laurentius', 1)).toMatchObject([{ kind: 'Pharmacy' }]);
  });
});

describe('near a locality', () => {
  it('orders equally good matches by distance from it', () => {
    expect(searchBestNames('fuel near Vaduz')).toEqual(['Rheinblick', 'Avia Nord']);
  });

  it.each(['kiosk', 'kio'])(
    'finds the nearest of more matches of %s than one lookup reads',
    (text) => {
      expect(searchNames(`${text} near Vaduz`).slice(0, 2)).toEqual(['Kiosk 9000', 'Kiosk 8940']);
    },
  );

  it('gives the branches of a chain one rank, above longer words', () => {
    expect(searchBestNames('spar near Schaan')).toEqual(['Spar Express', 'Spar', 'Spar']);
  });

  it('ranks the branches of a chain above a cash machine with its exact name', () => {
    expect(searchBestNames('denner near Schaan')).toEqual(Array(3).fill('Denner Express'));
  });

  it.each(['innsbruck', 'innsb'])('ranks a distant city above a nearby match of %s', (text) => {
    expect(searchBestNames(`${text} near Schaan`)).toEqual(['Innsbruck']);
  });

  it('ranks a distant unique name above a nearby name that contains it', () => {
    expect(searchBestNames('kunstmuseum near Schaan')).toEqual(['Kunstmuseum']);
  });

  it.each([
    'fuel vaduz',
    'fuel in Vaduz',
    'fuel near Vaduz',
    'fuel ebenholz',
    'fuel near kunstmuseum',
  ])('prefers the location typed in %s', (text) => {
    expect(searchBestNames(`${text} near Schaan`)).toEqual(['Rheinblick']);
  });

  it.each(['near me', 'near here', 'nearby', 'near'])('ignores "%s" before it', (phrase) => {
    expect(searchBestNames(`fuel ${phrase} near Vaduz`)).toEqual(['Rheinblick', 'Avia Nord']);
  });

  it('ignores a locality that is not in the index', () => {
    expect(searchBestNames('fuel near Lost Atlantis')).toEqual(['Avia Nord', 'Rheinblick']);
  });
});

describe('localities', () => {
  it('qualifies a repeated name with its town', () => {
    const names = index.listLocalities().map(({ name }) => name);
    expect(names.filter((name) => name.startsWith('Zentrum'))).toEqual([
      'Zentrum',
      'Zentrum, Vaduz',
    ]);
  });

  it('searches near a qualified name', () => {
    expect(searchNames('fuel near Zentrum, Vaduz')[0]).toBe('Rheinblick');
  });
});
