import { createCanvas, loadImage } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';

import { findPalette } from './palettes';
import { buildTileServer } from './tileServer';
import { encodeOsmPbf } from '../../../server/src/osm/pbfEncoder';
import { unprojectPoint } from '../../../src/domain/geo';
import { mapThemes } from '../../../src/theme/mapThemes';
import { getTileUrl, getTileUrlTemplate } from '../../../src/utils/tileUrl';
import { withTemporaryExtract } from '../../temporaryFiles';

const TILE = { z: 16, x: 33_000, y: 23_000 };
const STYLE_REF = 'mapbox/outdoors-v12';
const TILES_PATH = `/styles/v1/${STYLE_REF}/tiles/256`;
const JPEG_TOLERANCE = 8;
const palette = findPalette(STYLE_REF);

/** A lake of two open ways with an island, and a road south of it, in pixels of `TILE`. */
// prettier-ignore
const extract = encodeOsmPbf({
  nodes: [
    [20, 20], [180, 20], [180, 180], [20, 180],
    [80, 80], [120, 80], [120, 120], [80, 120],
    [-50, 220], [300, 220],
  ].map(([x, y], index) => ({
    id: index + 1,
    ...unprojectPoint({ x: (TILE.x + x / 256) / 2 ** TILE.z, y: (TILE.y + y / 256) / 2 ** TILE.z }),
  })),
  ways: [
    { id: 1, refs: [1, 2, 3], tags: {} },
    { id: 2, refs: [1, 4, 3], tags: {} },
    { id: 3, refs: [5, 6, 7, 8, 5], tags: {} },
    { id: 4, refs: [9, 10, 999], tags: { highway: 'primary' } },
  ],
  relations: [{
    id: 1,
    tags: { type: 'multipolygon', natural: 'water' },
    members: ['outer', 'outer', 'inner'].map((role, index) => ({ type: 'way', ref: index + 1, role })),
  }],
});
const server = await withTemporaryExtract(extract, buildTileServer);

function getAppTileUrl(styleRef = STYLE_REF, mapboxToken = null) {
  return getTileUrl(getTileUrlTemplate({ tileBaseUrl: '', mapboxToken }, styleRef), TILE);
}

async function fetchImage(url: string) {
  return loadImage((await server.inject(url)).rawPayload);
}

async function expectColorAt(x: number, y: number, expectedColor: string, styleRef = STYLE_REF) {
  const context = createCanvas(512, 512).getContext('2d');
  context.drawImage(await fetchImage(getAppTileUrl(styleRef)), 0, 0);
  const { data } = context.getImageData(2 * x, 2 * y, 1, 1);
  Buffer.from(expectedColor.slice(1), 'hex').forEach((expected, channel) => {
    expect(Math.abs(data[channel] - expected)).toBeLessThan(JPEG_TOLERANCE);
  });
}

describe('tile server', () => {
  it.each(Object.values(mapThemes))('draws the $name theme', async ({ styleRef }) => {
    await expectColorAt(220, 100, findPalette(styleRef).land, styleRef);
  });

  it('fills a water multipolygon that is made of open ways', async () => {
    await expectColorAt(50, 100, palette.water);
  });

  it('leaves the inner ring of a multipolygon unfilled', async () => {
    await expectColorAt(100, 100, palette.land);
  });

  it('draws a road that has a node outside the extract', async () => {
    await expectColorAt(100, 220, palette.majorRoad);
  });

  it('responds with a 512 px image', async () => {
    expect((await fetchImage(getAppTileUrl())).width).toBe(512);
  });

  it('accepts any access_token', async () => {
    expect((await server.inject(getAppTileUrl(STYLE_REF, 'pk.example'))).statusCode).toBe(200);
  });

  it('responds to HEAD with cache and CORS headers', async () => {
    const { headers } = await server.inject({ method: 'HEAD', url: getAppTileUrl() });

    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('max-age'),
      'access-control-allow-origin': '*',
    });
  });

  it.each(['3/8/0', '40/0/0', '3/-1/0'])('responds to the tile %s with 422', async (tilePath) => {
    expect((await server.inject(`${TILES_PATH}/${tilePath}@2x`)).statusCode).toBe(422);
  });

  it('responds with 404 and the style name when the style has no palette', async () => {
    const response = await server.inject(getAppTileUrl('acme/custom'));

    expect(response.statusCode).toBe(404);
    expect(response.json().message).toContain('acme/custom');
  });
});
