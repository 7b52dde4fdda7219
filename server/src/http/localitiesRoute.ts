import { createHash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';

import type { Locality } from '@pacenote/contract';
import type { FastifyInstance } from 'fastify';

export function encodeLocalities(localities: Locality[]): Record<'body' | 'gzippedBody', Buffer> {
  const body = Buffer.from(JSON.stringify(localities));
  return { body, gzippedBody: gzipSync(body, { level: constants.Z_BEST_COMPRESSION }) };
}

/** Serves `GET /localities`. The list never changes, so it is hashed and compressed once. */
export function registerLocalitiesRoute(server: FastifyInstance, localities: Locality[]): void {
  const { body, gzippedBody } = encodeLocalities(localities);
  const entityTag = `"${createHash('sha256').update(body).digest('base64url')}"`;

  server.get('/localities', { compress: false }, ({ headers }, reply) => {
    // The tag is weak because both encodings share it.
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    return headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(gzippedBody)
      : reply.send(body);
  });
}
