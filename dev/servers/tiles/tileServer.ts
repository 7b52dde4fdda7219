import { setImmediate } from 'node:timers/promises';

import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { loadMapData } from './mapData';
import { findPalette } from './palettes';
import { TileRenderer, type TileRequest } from './tileRenderer';

const MAX_ZOOM = 20;
const JPEG_QUALITY = 94;
const CACHE_SIZE_BYTES = 128 * 1024 * 1024;
/** Short, because the same URL shows another region after an import. */
const CLIENT_CACHE_MAX_AGE_S = 300;

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({
    owner: z.string(),
    style: z.string(),
    size: z.enum(['256', '512']).transform(Number),
    z: tileIndexSchema.max(MAX_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

/** Builds a stand-in for Mapbox's Static Tiles API that draws the `.osm.pbf` at `sourcePath`. */
export async function buildTileServer(sourcePath: string): Promise<FastifyInstance> {
  const renderer = new TileRenderer(await loadMapData(sourcePath));
  let renderQueue = Promise.resolve();
  const cache = new LRUCache<string, Buffer, TileRequest>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: (image) => image.length,
    fetchMethod: async (_key, _staleImage, { context }) => {
      // Renders one tile per event loop iteration, because the backend runs in the same process.
      renderQueue = renderQueue.then(() => setImmediate());
      await renderQueue;
      return renderer.renderTile(context).encode('jpeg', JPEG_QUALITY);
    },
  });

  const server = fastify({ forceCloseConnections: true });
  await server.register(cors);
  for (const [suffix, pixelRatio] of [
    ['', 1],
    ['@2x', 2],
  ] as const) {
    const route = `/styles/v1/:owner/:style/tiles/:size/:z/:x/:y(^\\d+)${suffix}`;
    server.get(route, async (request, reply) => {
      const { data, error } = tileParamsSchema.safeParse(request.params);
      if (error) return reply.code(422).send({ message: z.prettifyError(error) });

      const { owner, style, size, ...tileIndex } = data;
      const palette = findPalette(`${owner}/${style}`);
      if (!palette) return reply.code(404).send({ message: `No palette for ${owner}/${style}` });

      const image = await cache.fetch(JSON.stringify([data, pixelRatio]), {
        context: { ...tileIndex, sizePx: size, pixelRatio, palette },
      });
      return reply
        .type('image/jpeg')
        .header('cache-control', `max-age=${CLIENT_CACHE_MAX_AGE_S}`)
        .send(image);
    });
  }
  return server;
}
