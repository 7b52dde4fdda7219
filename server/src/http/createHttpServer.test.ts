import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createHttpServer } from './createHttpServer';

const PARTIAL_HEADERS = 'GET / HTTP/1.1\r\nHost: localhost\r\n';
const PARTIAL_BODY =
  'POST / HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n{';

function createServer(options = {}) {
  const server = createHttpServer(options);
  server.all('/', (request) => request.ip);
  onTestFinished(() => server.close());
  return server;
}

/** Resolves once the server has accepted the socket. `closed` resolves to the text received. */
async function openSocket(server, text: string) {
  await server.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(server.server.address().port, '127.0.0.1');
  let receivedText = '';
  socket.on('data', (chunk) => (receivedText += chunk));
  // A write that races the server's close fails with EPIPE or ECONNRESET.
  socket.on('error', () => socket.destroy());
  const closed = new Promise((resolve) => socket.on('close', () => resolve(receivedText)));
  socket.write(text);
  // On a stalled machine, a short timeout can close the socket before the request is parsed.
  await Promise.race([
    once(server.server, text === PARTIAL_BODY ? 'request' : 'connection'),
    closed,
  ]);
  return { socket, closed };
}

describe('client address', () => {
  async function getClientAddress(remoteAddress, forwardedFor, options = {}) {
    const request = { url: '/', remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
    return (await createServer(options).inject(request)).body;
  }

  it.each(['127.0.0.1', '::1', '::ffff:10.1.2.3', '172.17.0.1'])(
    'comes from X-Forwarded-For when the peer is %s',
    async (peerAddress) => {
      expect(await getClientAddress(peerAddress, '198.51.100.1')).toBe('198.51.100.1');
    },
  );

  it('is the address of a public peer and ignores X-Forwarded-For', async () => {
    expect(await getClientAddress('203.0.113.9', '198.51.100.1')).toBe('203.0.113.9');
  });

  it('ignores the entries that a private client put before the proxy’s entry', async () => {
    expect(await getClientAddress('127.0.0.1', '198.51.100.1, 10.0.0.5')).toBe('10.0.0.5');
  });

  it('is the peer address when trustedProxies is empty', async () => {
    const options = { trustedProxies: [] };

    expect(await getClientAddress('10.0.0.5', '198.51.100.1', options)).toBe('10.0.0.5');
  });
});

describe('request timeout', () => {
  it.each([
    ['nothing', ''],
    ['partial headers', PARTIAL_HEADERS],
    ['a partial body', PARTIAL_BODY],
  ])('closes a connection that has sent %s', async (_name, text) => {
    const { closed } = await openSocket(createServer({ timeoutMs: 200 }), text);

    expect(await closed).toMatch(/^(HTTP\/1.1 408|$)/);
  });

  it('closes a connection that sends its headers slowly', async () => {
    const server = createServer({ timeoutMs: 200 });
    const { closed, socket } = await openSocket(server, PARTIAL_HEADERS);
    const timer = setInterval(() => socket.write('x'), 20);
    onTestFinished(() => clearInterval(timer));

    expect(await closed).toMatch(/^(HTTP\/1.1 408|$)/);
  });
});

describe('close', () => {
  it('does not wait for a connection without a request', async () => {
    const server = createServer({ timeoutMs: 600_000 });
    const { closed } = await openSocket(server, '');

    await server.close();

    expect(await closed).toBe('');
  });

  it('sends the pending response, then closes its keep-alive connection', async () => {
    const server = createServer({ timeoutMs: 600_000 });
    const { closed, socket } = await openSocket(server, PARTIAL_BODY);
    const serverClose = server.close();

    socket.write('}');
    await serverClose;

    expect(await closed).toMatch(/^HTTP\/1.1 200/);
  });

  it('closes a stalled request after the timeout', async () => {
    const server = createServer({ timeoutMs: 200 });
    const { closed } = await openSocket(server, PARTIAL_BODY);

    await server.close();

    expect(await closed).toBe('');
  });
});
