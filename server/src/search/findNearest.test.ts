import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { findNearest } from './findNearest';
import { SearchIndex } from './searchIndex';
import { type IndexedPlace, writeSearchIndex } from './writeSearchIndex';
import { createRandom } from '../../../dev/servers/sampleTown/random';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getDistanceM } from '../geo/geometry';

const directory = new TemporaryDirectory();
const getRandom = createRandom(1);
// The equator and the prime meridian are where Z-order puts neighbors farthest apart.
const PLACES: IndexedPlace[] = Array.from({ length: 2000 }, (_, placeIndex) => ({
  name: placeIndex % 2 === 0 ? 'Kiosk' : 'Bakery',
  address: '',
  category: 'shop',
  importance: 0.3,
  lat: getRandom(-1, 1) ** 3,
  lon: getRandom(-1, 1) ** 3,
  aliases: [],
  keywords: '',
  context: '',
}));
const KIOSKS = PLACES.filter(({ name }) => name === 'Kiosk');
let index: SearchIndex;

beforeAll(async () => {
  const databasePath = directory.createPath();
  await writeSearchIndex(databasePath, PLACES);
  index = new SearchIndex(databasePath);
});
afterAll(() => directory.remove());

describe('findNearest', () => {
  it('returns no match farther than the nearest `limit` of a full scan', () => {
    const degrees = fc.integer({ min: -1500, max: 1500 }).map((value) => value / 1000);
    const centers = fc.record({ lat: degrees, lon: degrees });
    fc.assert(
      fc.property(centers, fc.integer({ min: 1, max: 50 }), (center, limit) => {
        const distancesM = findNearest(index, 'nkiosk', center, limit).map(({ place }) =>
          getDistanceM(center, place),
        );
        const expectedDistancesM = KIOSKS.map((place) => getDistanceM(center, place)).sort(
          (first, second) => first - second,
        );
        expect(distancesM).toHaveLength(limit);
        expect(Math.abs(Math.max(...distancesM) - expectedDistancesM[limit - 1])).toBeLessThan(2);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('returns nothing for an expression without matches', () => {
    expect(findNearest(index, 'nmuseum', { lat: 0, lon: 0 }, 10)).toEqual([]);
  });
});
