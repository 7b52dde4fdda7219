import Database from 'libsql';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import type { SearchIndex } from './searchIndex';
import { searchPlaces } from './searchPlaces';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { createSearchIndex } from '../../../test/server/searchFixture';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
let index: SearchIndex;

beforeAll(async () => {
  const builder = new ExtractBuilder()
    .addNode([0, 0], { place: 'town', name: 'Vaduz' })
    .addNode([100, 0], { shop: 'kiosk', name: 'Mill Street Kiosk' })
    .addNode([200, 0], { shop: 'kiosk', name: 'Long Road Kiosk' });
  index = await createSearchIndex(directory, builder);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => directory.remove());

/** Returns the parameters of each SQLite statement that a search for `query` executes. */
function recordStatements(query: string) {
  const statement = new Database(':memory:').prepare('SELECT 1');
  const getSpy = vi.spyOn(Object.getPrototypeOf(statement), 'get').mockClear();
  searchPlaces(index, query, 10);
  return getSpy.mock.calls.map(String);
}

describe('lookup cache', () => {
  it.each([
    'street road',
    'street road near Vaduz',
    'street road, road street, street road',
    'street road, road street, street road near Vaduz',
  ])('intersects two terms that never co-occur once for %s', (query) => {
    const intersections = recordStatements(query).filter(
      (parameters) => parameters.includes('"nstreet"') && parameters.includes('"nroad"'),
    );
    expect(intersections).toHaveLength(1);
  });

  it('keeps no result from one search to the next', () => {
    expect(recordStatements('mill street')).toEqual(recordStatements('mill street'));
  });
});
