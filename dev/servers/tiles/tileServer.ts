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

/** The only size and pixel ratio that the app requests. */
const TILE_ROUTE = '/styles/v1/:owner/:style/tiles/256/:z/:x/:y(^\\d+)@2x';

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({
    owner: z.string(),
    style: z.string(),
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
  server.get(TILE_ROUTE, async (request, reply) => {
    const { data, error } = tileParamsSchema.safeParse(request.params);
    if (error) return reply.code(422).send({ message: z.prettifyError(error) });

    const styleRef = `${data.owner}/${data.style}`;
    const palette = findPalette(styleRef);
    if (!palette) return reply.code(404).send({ message: `No palette for ${styleRef}` });

    const image = await cache.fetch(JSON.stringify(data), { context: { ...data, palette } });
    return reply
      .type('image/jpeg')
      .header('cache-control', `max-age=${CLIENT_CACHE_MAX_AGE_S}`)
      .send(image);
  });
  return server;
}
