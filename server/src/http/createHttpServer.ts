import type { Server } from 'node:http';
import { BlockList, isIPv6, type Socket } from 'node:net';

import { fastify, type FastifyInstance, type FastifyServerOptions } from 'fastify';

export const REQUEST_TIMEOUT_MS = 10_000;
/** Node checks its timeouts at this interval, which is 30 s by default. */
const TIMEOUT_CHECK_INTERVAL_MS = 500;

const PRIVATE_ADDRESSES = new BlockList();
PRIVATE_ADDRESSES.addSubnet('127.0.0.0', 8);
PRIVATE_ADDRESSES.addSubnet('10.0.0.0', 8);
PRIVATE_ADDRESSES.addSubnet('172.16.0.0', 12);
PRIVATE_ADDRESSES.addSubnet('192.168.0.0', 16);
PRIVATE_ADDRESSES.addSubnet('169.254.0.0', 16);
PRIVATE_ADDRESSES.addAddress('::1', 'ipv6');
PRIVATE_ADDRESSES.addSubnet('fc00::', 7, 'ipv6');
PRIVATE_ADDRESSES.addSubnet('fe80::', 10, 'ipv6');

interface HttpServerOptions extends Pick<FastifyServerOptions, 'bodyLimit' | 'frameworkErrors'> {
  /** Defaults to one proxy on a loopback or private address. */
  trustedProxies?: string[];
  timeoutMs?: number;
}

/** Returns a server without routes, with proxy trust, request timeouts and connection draining. */
export function createHttpServer({
  trustedProxies,
  timeoutMs = REQUEST_TIMEOUT_MS,
  ...fastifyOptions
}: HttpServerOptions): FastifyInstance {
  const server = fastify({
    ...fastifyOptions,
    // Fastify and its plugins log URLs and client addresses, so the logger is disabled.
    logger: false,
    trustProxy: trustedProxies ?? isPrivateProxy,
    requestTimeout: timeoutMs,
    // Closes the connection of a client that stops reading its response.
    connectionTimeout: timeoutMs,
    // Node swaps requestTimeout with a longer headersTimeout, whose default is 60 s.
    http: {
      headersTimeout: timeoutMs,
      requestTimeout: timeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    // Requests on open connections are served during shutdown, with `Connection: close`.
    return503OnClosing: false,
  });
  const drainConnections = trackConnections(server.server, timeoutMs);
  server.addHook('preClose', async () => drainConnections());
  return server;
}

/**
 * The default for Fastify's `trustProxy`. Only the socket's peer (`hopIndex` 0) can be a proxy, so
 * the client is the last `X-Forwarded-For` entry, which that proxy wrote.
 */
function isPrivateProxy(address: string | undefined, hopIndex: number): boolean {
  // A closed socket has no address.
  if (hopIndex > 0 || address === undefined) return false;
  return PRIVATE_ADDRESSES.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/**
 * Returns a function that closes each connection once it has no request in progress, and all of
 * them after `timeoutMs`. Node's `close` waits for sockets that never sent a request, and stops
 * enforcing `requestTimeout`.
 */
function trackConnections(server: Server, timeoutMs: number): () => void {
  const requestCounts = new Map<Socket, number>();
  let isDraining = false;

  function addToRequestCount(socket: Socket, change: number): void {
    const requestCount = requestCounts.get(socket);
    if (requestCount === undefined) return;
    requestCounts.set(socket, requestCount + change);
    if (isDraining && requestCount + change === 0) socket.destroySoon();
  }

  server.on('connection', (socket: Socket) => {
    requestCounts.set(socket, 0);
    socket.once('close', () => requestCounts.delete(socket));
  });
  server.prependListener('request', ({ socket }, response) => {
    addToRequestCount(socket, 1);
    response.once('close', () => addToRequestCount(socket, -1));
  });

  return function drainConnections() {
    isDraining = true;
    for (const [socket, requestCount] of requestCounts) {
      if (requestCount === 0) socket.destroySoon();
    }
    setTimeout(() => server.closeAllConnections(), timeoutMs).unref();
  };
}
