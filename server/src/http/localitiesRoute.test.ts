import { gunzipSync } from 'node:zlib';

import type { Locality } from '@pacenote/contract';
import { fastify } from 'fastify';
import { describe, expect, it } from 'vitest';

import { registerLocalitiesRoute } from './localitiesRoute';

const LOCALITIES = [{ name: 'Lombok', lat: 52.091, lon: 5.099 }];

function requestLocalities(headers = {}, localities: Locality[] = LOCALITIES) {
  const server = fastify();
  registerLocalitiesRoute(server, localities);
  return server.inject({ url: '/localities', headers });
}

describe('GET /localities', () => {
  it('returns the localities', async () => {
    expect((await requestLocalities()).json()).toEqual(LOCALITIES);
  });

  it('compresses the body for a client that accepts gzip', async () => {
    const { rawPayload } = await requestLocalities({ 'accept-encoding': 'br, gzip' });
    expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(LOCALITIES);
  });

  it('responds with 304 to the ETag of another replica of the region', async () => {
    const { etag } = (await requestLocalities()).headers;
    const { statusCode, body } = await requestLocalities({ 'if-none-match': etag });
    expect([statusCode, body]).toEqual([304, '']);
  });

  it('responds with 200 to the ETag of another list', async () => {
    const { etag } = (await requestLocalities({}, [])).headers;
    expect((await requestLocalities({ 'if-none-match': etag })).statusCode).toBe(200);
  });
});
