import { Readable } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';
import { describe, expect, it } from 'vitest';

import { encodeOsmPbf, type OsmData } from './pbfEncoder';

async function encodeAndParse(data: Partial<OsmData>) {
  const bytes = encodeOsmPbf({ nodes: [], ways: [], relations: [], ...data });
  const batches = await Readable.from([bytes]).pipe(new OSMTransform()).toArray();
  const [header, ...elements] = batches.flat();
  return { header, elements };
}

describe('encodeOsmPbf', () => {
  it('preserves coordinates to 7 decimals', async () => {
    const { elements } = await encodeAndParse({
      nodes: [{ id: 1, lat: -33.8567844, lon: 179.9999999 }],
    });

    expect(elements[0].lat).toBeCloseTo(-33.8567844, 7);
    expect(elements[0].lon).toBeCloseTo(179.9999999, 7);
  });

  it('keeps tags on their own node when other nodes have none', async () => {
    const tags = { name: 'Café Москва', note: '' };
    const { elements } = await encodeAndParse({
      nodes: [
        { id: 1, lat: 0, lon: 0 },
        { id: 2, lat: 0, lon: 0, tags },
        { id: 3, lat: 0, lon: 0 },
      ],
    });

    expect(elements.map((node) => node.tags ?? {})).toEqual([{}, tags, {}]);
  });

  it('preserves way refs above 32 bits', async () => {
    const way = { id: 7, refs: [12_000_000_000, 3, 9], tags: { highway: 'primary' } };

    expect((await encodeAndParse({ ways: [way] })).elements).toMatchObject([way]);
  });

  it('preserves the type, ref and role of relation members', async () => {
    const relation = {
      id: 4,
      members: [
        { type: 'way', ref: 20, role: 'from' },
        { type: 'node', ref: 5, role: 'via' },
        { type: 'relation', ref: 8, role: '' },
      ],
      tags: { type: 'restriction' },
    };

    expect((await encodeAndParse({ relations: [relation] })).elements).toMatchObject([relation]);
  });

  it('writes the bounding box of the nodes to the header in nanodegrees', async () => {
    const { header } = await encodeAndParse({
      nodes: [
        { id: 1, lat: 47, lon: -9 },
        { id: 2, lat: 48, lon: 10 },
      ],
    });

    expect(header.bbox).toEqual({ left: -9e9, right: 10e9, top: 48e9, bottom: 47e9 });
  });

  it('sorts elements by id across blocks', async () => {
    const expectedIds = Array.from({ length: 20_000 }, (_, index) => index + 1);
    const nodes = expectedIds.map((id) => ({ id, lat: 1, lon: 2 })).reverse();

    const { elements } = await encodeAndParse({ nodes });

    expect(elements.map(({ id }) => id)).toEqual(expectedIds);
  });
});
