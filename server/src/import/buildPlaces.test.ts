import { afterAll, describe, expect, it } from 'vitest';

import { buildPlaces } from './buildPlaces';
import { readExtract } from './readExtract';
import { toCoordinate } from '../../../dev/servers/sampleTown/landmarks';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getDistanceM } from '../geo/geometry';

const directory = new TemporaryDirectory();
const cafe = { amenity: 'cafe', name: 'Central' };
const addressTags = { 'addr:street': 'Landstrasse', 'addr:housenumber': '12' };

afterAll(() => directory.remove());

function createTwoTowns() {
  return new ExtractBuilder()
    .addNode([0, 50], { place: 'town', name: 'Schaan' })
    .addNode([3000, 50], { place: 'town', name: 'Vaduz' });
}

async function findPlaces({ data }: ExtractBuilder, name: string) {
  const places = buildPlaces(await readExtract(directory.writeExtract(data)));
  return places.filter((place) => place.name === name);
}

async function findAddresses(builder: ExtractBuilder, name: string) {
  return (await findPlaces(builder, name)).map(({ address }) => address);
}

describe('place selection', () => {
  it('positions a named way at its center', async () => {
    const [place] = await findPlaces(createTwoTowns().addSquare([200, 300], 80, cafe), 'Central');
    expect(getDistanceM(place, toCoordinate([200, 300]))).toBeLessThan(1);
  });

  it('positions a named multipolygon at its center', async () => {
    const tags = { type: 'multipolygon', leisure: 'park', name: 'Lindapark' };
    const builder = createTwoTowns().addSquareRelation([200, 300], 80, tags);
    const [place] = await findPlaces(builder, 'Lindapark');
    expect(getDistanceM(place, toCoordinate([200, 300]))).toBeLessThan(1);
  });

  it('names an unnamed fuel station after its brand', async () => {
    const builder = createTwoTowns().addNode([100, 20], { amenity: 'fuel', brand: 'Avia' });
    expect(await findPlaces(builder, 'Avia')).toMatchObject([{ category: 'fuel' }]);
  });

  it('classifies a supermarket with amenity=atm as groceries', async () => {
    const tags = { shop: 'supermarket', amenity: 'atm', name: 'Coop' };
    const builder = createTwoTowns().addNode([100, 20], tags);
    expect(await findPlaces(builder, 'Coop')).toMatchObject([{ category: 'groceries' }]);
  });

  it('skips a named element that matches no rule', async () => {
    const builder = createTwoTowns().addNode([100, 20], { power: 'pole', name: 'Pole 7' });
    expect(await findPlaces(builder, 'Pole 7')).toEqual([]);
  });

  it('keeps a way whose nodes are partly outside the extract', async () => {
    const builder = createTwoTowns();
    builder.data.ways[0].refs.push(999);
    expect(await findPlaces(builder, 'Landstrasse')).toHaveLength(1);
  });
});

describe('addresses', () => {
  it('uses the address tags', async () => {
    const tags = { ...cafe, ...addressTags, 'addr:city': 'Planken' };
    const builder = createTwoTowns().addNode([100, 20], tags);
    expect(await findAddresses(builder, 'Central')).toEqual(['Landstrasse 12, Planken']);
  });

  it('separates multiple house numbers with commas', async () => {
    const tags = { ...cafe, ...addressTags, 'addr:housenumber': '12;14' };
    const builder = createTwoTowns().addNode([100, 20], tags);
    expect(await findAddresses(builder, 'Central')).toEqual(['Landstrasse 12, 14, Schaan']);
  });

  it('uses the nearest street and settlement when address tags are absent', async () => {
    const builder = createTwoTowns().addNode([250, 20], cafe);
    expect(await findAddresses(builder, 'Central')).toEqual(['Landstrasse, Schaan']);
  });

  it('prefers the settlement of a tagged neighbor to the nearest one', async () => {
    const builder = createTwoTowns()
      .addNode([1200, 0], cafe)
      .addNode([1250, 0], { ...addressTags, 'addr:city': 'Vaduz' });
    expect(await findAddresses(builder, 'Central')).toEqual(['Vaduz']);
  });

  it('ignores a misspelled addr:city of a neighbor', async () => {
    const builder = createTwoTowns()
      .addNode([1200, 0], cafe)
      .addNode([1250, 0], { ...addressTags, 'addr:city': 'Shaan' });
    expect(await findAddresses(builder, 'Central')).toEqual(['Schaan']);
  });

  it('infers the settlement of a clipped extract from its addresses', async () => {
    const builder = new ExtractBuilder().addNode([0, 2000], cafe);
    for (let x = 0; x < 40; x++) builder.addNode([x, 20], { ...addressTags, 'addr:city': 'Wien' });
    expect(await findAddresses(builder, 'Central')).toEqual(['Wien']);
  });

  it('uses the coordinates when no street or settlement is near', async () => {
    const builder = new ExtractBuilder().addNode([0, 2000], cafe);
    expect(await findAddresses(builder, 'Central')).toEqual(['47.0180, 2.0000']);
  });

  it('describes a village by its nearest town', async () => {
    const builder = createTwoTowns().addNode([5000, 0], { place: 'village', name: 'Triesen' });
    expect(await findAddresses(builder, 'Triesen')).toEqual(['Village near Vaduz']);
  });

  it('puts the house number first where street names are English', async () => {
    const builder = createTwoTowns()
      .addRoad([0, 500], [300, 500], { name: 'Fleet Street' })
      .addNode([100, 510], { 'addr:housenumber': '12' });
    expect(await findAddresses(builder, '12 Fleet Street')).toEqual(['Schaan']);
  });
});

describe('unnamed driver stops', () => {
  const carPark = { amenity: 'parking' };

  it('uses the kind label as the name', async () => {
    const builder = createTwoTowns().addSquare([100, 40], 30, carPark);
    expect(await findAddresses(builder, 'Car park')).toEqual(['Landstrasse, Schaan']);
  });

  it('skips a car park with access=private', async () => {
    const builder = createTwoTowns().addNode([100, 20], { ...carPark, access: 'private' });
    expect(await findPlaces(builder, 'Car park')).toEqual([]);
  });

  it('skips an unnamed outline that duplicates a named node', async () => {
    const builder = createTwoTowns()
      .addSquare([100, 40], 30, carPark)
      .addNode([105, 40], { ...carPark, name: 'Rathaus' });
    expect(await findPlaces(builder, 'Car park')).toEqual([]);
  });

  it('distinguishes two car parks in one street by their nearest landmarks', async () => {
    const builder = createTwoTowns()
      .addNode([100, 20], carPark)
      .addNode([110, 20], addressTags)
      .addNode([400, 20], carPark)
      .addNode([410, 20], cafe);
    expect(await findAddresses(builder, 'Car park')).toEqual([
      'Near Landstrasse 12, Schaan',
      'Near Central, Schaan',
    ]);
  });

  it('distinguishes two car parks with one landmark by distance and direction', async () => {
    const builder = createTwoTowns()
      .addNode([200, 20], carPark)
      .addNode([260, 20], cafe)
      .addNode([340, 20], carPark);
    expect(await findAddresses(builder, 'Car park')).toEqual([
      '60 m west of Central, Schaan',
      '80 m east of Central, Schaan',
    ]);
  });
});

describe('search text', () => {
  it('sets kindIds from the tags', async () => {
    const builder = createTwoTowns().addNode([100, 20], { tourism: 'hotel', name: 'Engel' });
    expect(await findPlaces(builder, 'Engel')).toMatchObject([{ kindIds: ['tourism/hotel'] }]);
  });

  it('includes the country in the context of an address', async () => {
    const builder = createTwoTowns()
      .addNode([0, 9000], { place: 'country', name: 'Liechtenstein' })
      .addNode([100, 20], addressTags);
    const [{ context }] = await findPlaces(builder, 'Landstrasse 12');
    expect(context).toBe('Schaan Liechtenstein');
  });
});

describe('duplicates', () => {
  it('lists a street once per settlement', async () => {
    const builder = createTwoTowns();
    for (let x = 500; x < 3000; x += 500) {
      builder.addRoad([x, 0], [x + 500, 0], { name: 'Landstrasse' });
    }
    expect(await findAddresses(builder, 'Landstrasse')).toEqual(['Schaan', 'Vaduz']);
  });

  it('merges a place with its building and takes the address of the building', async () => {
    const builder = createTwoTowns()
      .addNode([100, 20], cafe)
      .addSquare([105, 20], 20, { building: 'yes', name: 'Central', ...addressTags });
    expect(await findPlaces(builder, 'Central')).toMatchObject([
      { category: 'food', address: 'Landstrasse 12, Schaan' },
    ]);
  });

  it('keeps a hotel and its car park of the same name', async () => {
    const builder = createTwoTowns()
      .addNode([100, 20], { tourism: 'hotel', name: 'Engel' })
      .addNode([120, 20], { amenity: 'parking', name: 'Engel' });
    expect(await findPlaces(builder, 'Engel')).toMatchObject([
      { kind: 'Hotel' },
      { kind: 'Car park' },
    ]);
  });

  it('keeps two branches of a chain in one street', async () => {
    const builder = createTwoTowns().addNode([100, 20], cafe).addNode([220, 20], cafe);
    expect(await findPlaces(builder, 'Central')).toHaveLength(2);
  });

  it('lists an address once when two elements have it', async () => {
    const builder = createTwoTowns()
      .addNode([100, 20], { ...cafe, ...addressTags })
      .addNode([110, 20], addressTags);
    expect(await findPlaces(builder, 'Landstrasse 12')).toHaveLength(1);
  });
});
