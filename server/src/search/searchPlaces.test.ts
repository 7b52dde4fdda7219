import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { SearchIndex } from './searchIndex';
import { searchPlaces } from './searchPlaces';
import { type IndexedPlace, writeSearchIndex } from './writeSearchIndex';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

function createPlace(name: string, overrides: Partial<IndexedPlace> = {}): IndexedPlace {
  const { address = 'Vaduz' } = overrides;
  const defaults = { lat: 47, lon: 9, importance: 0.3, aliases: [], keywords: '' };
  return { ...defaults, name, address, context: address, category: 'shop', ...overrides };
}

const town = { category: 'settlement', importance: 0.8, address: 'Town', context: '' } as const;
const street = { category: 'street', importance: 0.42 } as const;
const house = { category: 'address', importance: 0.05 } as const;

const NAMES = [
  'Schaan',
  'Frankfurt',
  'St. Paul’s Cathedral',
  "McDonald's",
  'Burger King',
  'Mercado do Bolhão',
  'Bäckerei Müller',
  'Schroeder Optik',
  'Łódź Deli',
  'Marks & Spencer',
  "Hôtel de l'Hermitage",
  'K.F.C.',
  'Школа №5',
  'Щука',
  'Ακρόπολη',
  '東京駅',
  '北京大学',
  '静安寺',
  '靖安寺',
  '서울역',
  'โรงพยาบาลกรุงเทพ',
];

const PLACES = [
  ...NAMES.map((name) => createPlace(name)),
  ...['Schaan', 'Frankfurt am Main'].map((name) => createPlace(name, town)),
  ...['Landstrasse', 'Fleet Street', 'Rua das Flores', 'Мясницкая улица'].map((name) =>
    createPlace(name, street),
  ),
  createPlace('Landstrasse', { ...street, address: 'Schaan' }),
  ...['12', '120', '1600', '14a'].map((number) => createPlace(`Landstrasse ${number}`, house)),
  createPlace('Landstrasse 12', { ...house, address: 'Schaan' }),
  createPlace('Äulestrasse 20', house),
  createPlace('Москва', { ...town, aliases: ['Moscow'] }),
  createPlace('Portugal', { address: 'Landstrasse 3, Schaan', importance: 0.4 }),
  createPlace('Avia', { keywords: 'fuel petrol station' }),
  createPlace('Kiosk', { importance: 0.1 }),
  ...Array.from({ length: 300 }, (_, index) => createPlace(`Kiosk ${1000 + index}`)),
];

const directory = new TemporaryDirectory();
let index: SearchIndex;

beforeAll(async () => {
  const databasePath = directory.createPath('name with ?, # and %.sqlite');
  await writeSearchIndex(databasePath, PLACES);
  index = new SearchIndex(databasePath);
});
afterAll(() => directory.remove());

function searchLabels(query: string) {
  return searchPlaces(index, query, 10).map(({ name, address }) => `${name}, ${address}`);
}

describe('searchPlaces', () => {
  it.each([
    ['a prefix', 'merc', 'Mercado do Bolhão'],
    ['prefixes of several words', 'merc bolh', 'Mercado do Bolhão'],
    ['upper case and extra spaces', '  BURGER   KING ', 'Burger King'],
    ['another word order', 'king burger', 'Burger King'],
    ['missing accents', 'bolhao', 'Mercado do Bolhão'],
    ['decomposed accents', 'Bolhão'.normalize('NFD'), 'Mercado do Bolhão'],
    ['letters with a stroke', 'lodz', 'Łódź Deli'],
    ['full-width letters', 'ｂｕｒｇｅｒ', 'Burger King'],
    ['a dropped umlaut', 'muller', 'Bäckerei Müller'],
    ['a written-out umlaut', 'Baeckerei Mueller', 'Bäckerei Müller'],
    ['an umlaut that the name writes out', 'Schröder', 'Schroeder Optik'],
    ['ß for ss', 'Landstraße', 'Landstrasse'],
    ['punctuation', "St. Paul's", 'St. Paul’s Cathedral'],
    ['missing punctuation', 'st pauls', 'St. Paul’s Cathedral'],
    ['a missing apostrophe', 'mcdonalds', "McDonald's"],
    ['a word after an elision', 'hermitage', "Hôtel de l'Hermitage"],
    ['initials without dots', 'kfc', 'K.F.C.'],
    ['"and" for an ampersand', 'marks and spencer', 'Marks & Spencer'],
    ['a wrong article', 'rua de flores', 'Rua das Flores'],
    ['an English abbreviation', 'fleet st', 'Fleet Street'],
    ['a Portuguese abbreviation', 'r. das flores', 'Rua das Flores'],
    ['a Russian abbreviation', 'ул. Мясницкая', 'Мясницкая улица'],
    ['a word that the name abbreviates', 'saint pauls', 'St. Paul’s Cathedral'],
    ['a split compound', 'land strasse vaduz', 'Landstrasse'],
    ['joined words', 'burgerking vaduz', 'Burger King'],
    ['a house number first', '12 landstrasse', 'Landstrasse 12'],
    ['a detached house letter', 'landstrasse 14 a', 'Landstrasse 14a'],
    ['a transliteration', 'myasnitskaya', 'Мясницкая улица'],
    ['another romanization', 'Mjasnickaja ulica', 'Мясницкая улица'],
    ['a number without its sign', 'школа 5', 'Школа №5'],
    ['unaccented Greek capitals', 'ΑΚΡΟΠΟΛΗ', 'Ακρόπολη'],
    ['the start of a Japanese name', '東京', '東京駅'],
    ['the end of a Chinese name', '大学', '北京大学'],
    ['pinyin', 'beijing', '北京大学'],
    ['one of two homophones', '靖安寺', '靖安寺'],
    ['Korean with a space', '서울 역', '서울역'],
    ['a word inside a Thai name', 'กรุงเทพ', 'โรงพยาบาลกรุงเทพ'],
    ['an alias', 'moscow', 'Москва'],
    ['a kind of place', 'petrol vaduz', 'Avia'],
    ['a missing letter', 'cathdral', 'St. Paul’s Cathedral'],
    ['an extra letter', 'catheddral', 'St. Paul’s Cathedral'],
    ['a wrong first letter', 'kathedral', 'St. Paul’s Cathedral'],
    ['swapped letters', 'catehdral', 'St. Paul’s Cathedral'],
    ['a typo in each of two words', 'mercdo do bolhoa', 'Mercado do Bolhão'],
    ['a typo in an unfinished word', 'catjed', 'St. Paul’s Cathedral'],
    ['a letter typed for a space', 'burgerbking', 'Burger King'],
    ['a Cyrillic typo that changes four Latin letters', 'Гука', 'Щука'],
    ['a trailing country', 'burger king liechtenstein', 'Burger King'],
    ['a written-out umlaut in an abbreviation', 'aeulestr. 20', 'Äulestrasse 20'],
    ['a trailing proximity phrase', 'petrol near me', 'Avia'],
    ['a leading proximity phrase', 'Nearest petrol station', 'Avia'],
  ])('finds a place from %s: %s', (_title, query, expectedName) => {
    expect(searchPlaces(index, query, 10)[0]?.name).toBe(expectedName);
  });

  it('ranks a town above a shop of the same name', () => {
    expect(searchLabels('schaan')).toEqual(['Schaan, Town', 'Schaan, Vaduz']);
  });

  it('ranks a town above a shop that has its short name', () => {
    expect(searchLabels('frankfurt')).toEqual(['Frankfurt am Main, Town', 'Frankfurt, Vaduz']);
  });

  it('ranks an exact name above hundreds of more important partial matches', () => {
    expect(searchLabels('kiosk')[0]).toBe('Kiosk, Vaduz');
  });

  it('narrows a name by its town', () => {
    expect(searchLabels('landstrasse schaan')).toEqual(['Landstrasse, Schaan']);
  });

  it('matches a house number exactly when a town follows it', () => {
    expect(searchLabels('landstr 12 vaduz')).toEqual(['Landstrasse 12, Vaduz']);
  });

  it('lists no houses for a street name alone', () => {
    expect(searchLabels('landstrasse')).toEqual(['Landstrasse, Vaduz', 'Landstrasse, Schaan']);
  });

  it.each(['77', '77/5 b', '77 bis', 'Nr. 77', 'nº 77'])(
    'falls back to the street for the unmapped number %s',
    (number) => {
      expect(searchLabels(`landstrasse ${number} schaan`)).toEqual(['Landstrasse, Schaan']);
    },
  );

  it.each([
    ['Landstrasse 12, 9494 Schaan, Liechtenstein', 'Landstrasse 12, Schaan'],
    ['Landstrasse 12 FL-9494 Schaan', 'Landstrasse 12, Schaan'],
    ['Landstrasse, 12, 4000-442 Schaan', 'Landstrasse 12, Schaan'],
    ['12 Landstrasse, Schaan EC4Y 1AU, United Kingdom', 'Landstrasse 12, Schaan'],
    ['12 Landstrasse, Schaan, ON K1A 0B1, Canada', 'Landstrasse 12, Schaan'],
    ['1600 Landstrasse, Vaduz, CA 94043, USA', 'Landstrasse 1600, Vaduz'],
    ['Landstrasse 1600, 9490 Vaduz, Liechtenstein', 'Landstrasse 1600, Vaduz'],
    ['Landstrasse 1600, Vaduz, Liechtenstein', 'Landstrasse 1600, Vaduz'],
    ['Landstrasse, 1600, Vaduz, Liechtenstein', 'Landstrasse 1600, Vaduz'],
    ['Landstrasse 77, 9494 Schaan', 'Landstrasse, Schaan'],
    ['FL-9494 Schaan', 'Schaan, Town'],
  ])('parses the postal address %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  it('does not match the country of an address as the name of a shop', () => {
    expect(searchLabels('Landstrasse 12, Schaan, Portugal')).toEqual(['Landstrasse 12, Schaan']);
  });

  it('returns nothing when only a generic word matches', () => {
    expect(searchLabels('xyzzy street')).toEqual([]);
  });

  it('returns at most limit places', () => {
    expect(searchPlaces(index, 'kiosk', 3)).toHaveLength(3);
  });

  it.each(['', '   ', '***', '🚗'])('returns nothing for %j', (query) => {
    expect(searchLabels(query)).toEqual([]);
  });

  it.each(['"burger', 'burger*', '(burger', '-burger', '^burger:', "burger'; --", 'burger\0'])(
    'treats the syntax in %j as text',
    (query) => {
      expect(searchLabels(query)).toEqual(['Burger King, Vaduz']);
    },
  );

  it('does not throw for any string', () => {
    const text = fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, (query) => void expect(searchLabels(query).length).toBeLessThanOrEqual(10)),
      { seed: 1, numRuns: 300 },
    );
  });
});
