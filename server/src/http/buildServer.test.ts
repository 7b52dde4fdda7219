import { gunzipSync } from 'node:zlib';

import { routeResponseSchema, searchResponseSchema } from '@pacenote/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildServer } from './buildServer';
import { generateSampleTown } from '../../../dev/servers/sampleTown';
import { LANDMARKS } from '../../../dev/servers/sampleTown/landmarks';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
const trip = { from: LANDMARKS.townCenter.coordinate, to: LANDMARKS.hospital.coordinate };
const searchRequest = { url: '/search?q=market' };
let regionDirectory: string;
let server: FastifyInstance;

beforeAll(async () => {
  regionDirectory = await directory.createRegion(generateSampleTown());
  server = await buildServer({ regionDirectory });
});
afterAll(async () => {
  await server.close();
  directory.remove();
});

async function buildCustomServer(options: Partial<Parameters<typeof buildServer>[0]>) {
  const customServer = await buildServer({ regionDirectory, ...options });
  onTestFinished(() => customServer.close());
  return customServer;
}

function createRouteRequest(payload: object | string = trip, headers = {}): InjectOptions {
  const allHeaders = { 'content-type': 'application/json', ...headers };
  return { method: 'POST', url: '/route', payload, headers: allHeaders };
}

describe('endpoints', () => {
  it('responds to GET /search with places', async () => {
    const response = await server.inject('/search?q=cafe+zoe&limit=1');
    expect(searchResponseSchema.parse(response.json())).toEqual([
      {
        name: 'Café Zoë',
        address: expect.stringMatching(/^\d+ .+, Wrenford$/),
        category: 'food',
        kind: 'Cafe',
        matchRank: 0,
        lat: expect.closeTo(LANDMARKS.accentedPlace.coordinate.lat, 5),
        lon: expect.closeTo(LANDMARKS.accentedPlace.coordinate.lon, 5),
      },
    ]);
  });

  it('responds to POST /route with a route and the driving side', async () => {
    const response = await server.inject(createRouteRequest());
    expect(routeResponseSchema.parse(response.json()).drivingSide).toBe('right');
  });

  it('responds to GET /health with status ok', async () => {
    expect((await server.inject('/health')).json()).toMatchObject({ status: 'ok' });
  });

  it('compresses a route for a client that accepts gzip', async () => {
    const plain = await server.inject(createRouteRequest());
    const compressed = await server.inject(createRouteRequest(trip, { 'accept-encoding': 'gzip' }));
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
  });

  it('sets cache-control to no-store on a search', async () => {
    expect((await server.inject(searchRequest)).headers['cache-control']).toBe('no-store');
  });
});

describe('errors', () => {
  const farPoint = { lat: 48, lon: 2 };

  it.each([
    [400, 'invalid_request', 'received 201 characters', { url: `/search?q=${'a'.repeat(201)}` }],
    [400, 'invalid_request', 'not a valid url', { url: '/%zz' }],
    [400, 'invalid_request', 'to.lon', createRouteRequest({ ...trip, to: { lat: 47, lon: 362 } })],
    [400, 'invalid_request', 'not valid JSON', createRouteRequest('{"from":')],
    [400, 'invalid_request', 'received nothing', { method: 'POST' as const, url: '/route' }],
    [
      400,
      'invalid_request',
      'text/plain',
      createRouteRequest(trip, { 'content-type': 'text/plain' }),
    ],
    [404, 'not_found', 'POST /route', { url: '/route' }],
    [413, 'payload_too_large', '1024 bytes', createRouteRequest(' '.repeat(1025))],
    [422, 'no_road_near_origin', 'from has', createRouteRequest({ ...trip, from: farPoint })],
    [422, 'no_road_near_destination', 'to has', createRouteRequest({ ...trip, to: farPoint })],
  ])('responds with %i %s: %s', async (statusCode, code, messagePart, request) => {
    const response = await server.inject(request);
    expect([response.statusCode, response.json()]).toEqual([
      statusCode,
      { code, message: expect.stringContaining(messagePart) },
    ]);
  });

  it('omits the query and client address from the log and body of a 500', async () => {
    const writeLog = vi.fn();
    const failingServer = await buildCustomServer({ writeLog });
    failingServer.addHook('preHandler', async ({ url, ip }) => {
      throw new TypeError(`failure\n    at ${url} from ${ip}`);
    });
    const response = await failingServer.inject({ ...searchRequest, remoteAddress: '192.0.2.7' });

    expect(response.json().code).toBe('internal_error');
    expect(writeLog.mock.calls).toMatchObject([['internal_error', { route: '/search' }]]);
    expect(JSON.stringify(writeLog.mock.calls) + response.body).not.toMatch(/market|192\.0\.2\.7/);
  });
});

describe('rate limit', () => {
  const proxyAddress = '192.0.2.1';

  async function getStatusCodes(trustedProxies: string[], forwardedAddresses: string[]) {
    const limitedServer = await buildCustomServer({ rateLimitPerMinute: 1, trustedProxies });
    const statusCodes = [];
    for (const address of forwardedAddresses) {
      const headers = { 'x-forwarded-for': address };
      const request = { ...searchRequest, remoteAddress: proxyAddress, headers };
      statusCodes.push((await limitedServer.inject(request)).statusCode);
    }
    return statusCodes;
  }

  it('responds with 429 and Retry-After above the limit, across endpoints', async () => {
    const limitedServer = await buildCustomServer({ rateLimitPerMinute: 1 });
    await limitedServer.inject(searchRequest);
    const response = await limitedServer.inject(createRouteRequest());
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('exempts /health', async () => {
    const limitedServer = await buildCustomServer({ rateLimitPerMinute: 1 });
    await limitedServer.inject(searchRequest);
    expect((await limitedServer.inject('/health')).statusCode).toBe(200);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const clients = ['198.51.100.1', '198.51.100.2', '198.51.100.1'];
    expect(await getStatusCodes([proxyAddress], clients)).toEqual([200, 200, 429]);
  });

  it('ignores X-Forwarded-For from a peer that is not trusted', async () => {
    expect(await getStatusCodes([], ['198.51.100.1', '198.51.100.2'])).toEqual([200, 429]);
  });
});

describe.each([
  ['/search', searchRequest],
  ['/route', createRouteRequest()],
])('load shedding on %s', (_url, request) => {
  async function overloadServer() {
    const busyServer = await buildCustomServer({ maxPendingRequests: 2 });
    const responses = await Promise.all([1, 2, 3].map(() => busyServer.inject(request)));
    return { busyServer, responses };
  }

  it('responds with 503 and Retry-After beyond maxPendingRequests', async () => {
    const { responses } = await overloadServer();
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 503]);
    expect(responses[2].headers).toHaveProperty('retry-after');
  });

  it('accepts requests again after the pending requests complete', async () => {
    const { busyServer } = await overloadServer();
    expect((await busyServer.inject(request)).statusCode).toBe(200);
  });
});
