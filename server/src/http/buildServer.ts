import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { routeRequestSchema, searchRequestSchema } from '@pacenote/contract';
import type { FastifyInstance } from 'fastify';

import { createHttpServer } from './createHttpServer';
import { createErrorHandler, MAX_BODY_BYTES } from './errorResponse';
import { LoadShedder } from './loadShedder';
import { registerLocalitiesRoute } from './localitiesRoute';
import { ApiError } from '../apiError';
import { DEFAULT_MAX_PENDING_REQUESTS, DEFAULT_RATE_LIMIT_PER_MINUTE } from '../config';
import { type LogWriter, writeLog } from '../log';
import { openRegion, type Region } from '../region/openRegion';
import { serializeRoutes } from '../routing/serializeRoutes';

interface ServerOptions {
  regionDirectory: string;
  rateLimitPerMinute?: number;
  maxPendingRequests?: number;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header identifies the client. */
  trustedProxies?: string[];
  writeLog?: LogWriter;
}

/** Asynchronous zlib shares the thread pool with Valhalla and would queue behind pending routes. */
const MAX_SYNC_COMPRESSION_BYTES = 256 * 1024;

async function registerPlugins(server: FastifyInstance, rateLimitPerMinute: number): Promise<void> {
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () =>
      new ApiError('rate_limited', `the limit is ${rateLimitPerMinute} requests per minute`),
  });
  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    globalDecompression: false,
  });
}

function registerRoutes(
  server: FastifyInstance,
  { manifest, searchThread, localities, router }: Region,
  maxPendingRequests: number,
): void {
  const searchShedder = new LoadShedder(maxPendingRequests);
  const routeShedder = new LoadShedder(maxPendingRequests);

  server.get('/health', { config: { rateLimit: false } }, () => ({
    status: 'ok',
    region: manifest,
  }));
  server.get('/search', (request) => {
    const searchRequest = searchRequestSchema.parse(request.query);
    return searchShedder.runTask(() => searchThread.findPlaces(searchRequest));
  });
  registerLocalitiesRoute(server, localities);
  server.post('/route', async (request, reply) => {
    const routeRequest = routeRequestSchema.parse(request.body);
    const routes = await routeShedder.runTask(() => router.findRoutes(routeRequest));
    reply.type('application/json; charset=utf-8');
    return serializeRoutes(routes);
  });
  server.setNotFoundHandler(() => {
    throw new ApiError(
      'not_found',
      'the endpoints are GET /search, GET /localities, POST /route and GET /health',
    );
  });
}

/** Returns a server with its region opened and warmed up. The caller starts listening. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const {
    regionDirectory,
    rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
    maxPendingRequests = DEFAULT_MAX_PENDING_REQUESTS,
  } = options;
  const region = await openRegion(regionDirectory);
  const handleError = createErrorHandler(options.writeLog ?? writeLog);

  const server = createHttpServer({
    trustedProxies: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.addHook('onRequest', (_request, reply, done) => {
    // Prevents proxies and clients from caching queries and routes.
    reply.header('cache-control', 'no-store');
    done();
  });
  server.addHook('onClose', () => region.searchThread.close());
  await registerPlugins(server, rateLimitPerMinute);
  registerRoutes(server, region, maxPendingRequests);
  return server;
}
