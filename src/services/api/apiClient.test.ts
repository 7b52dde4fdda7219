import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { MAX_QUERY_LENGTH } from '@pacenote/contract';
import { getAdapter } from 'axios';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ApiClient } from './apiClient';
import { buildFix, ORIGIN } from '../../../test/builders/fixes';
import { FakeLogger } from '../../../test/fakes/fakeDevices';

const PLACE = { name: 'Central Station', address: '1 Station Rd', lat: 51.5, lon: -0.12 };
const STEP = {
  instruction: 'Turn left',
  maneuverType: 'turn-left',
  distanceM: 300,
  timeS: 40,
  fromIndex: 0,
};
const ROUTE = { distanceM: 8200, timeS: 960, geometry: [[-0.12, 51.5]], steps: [STEP] };
const LOGIN_PAGE = '\n<!doctype html><title>Sign in to the Wi-Fi</title>';
const NETWORK_FAILURE = { status: 'failed', failure: 'network' };

/** A client and a loopback server that handles every request with `respond`. */
async function startClient(respond, httpAdapter = getAdapter('http')) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const query = Object.fromEntries(searchParams);
    requests.push({ method: request.method, pathname, query, body: await readText(request) });
    respond(response, pathname);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const logger = new FakeLogger();
  const config = { apiUrl: `http://127.0.0.1:${server.address().port}` };
  return { apiClient: new ApiClient({ config, httpAdapter, logger }), logger, requests };
}

function respondWith(status, body, contentType = 'application/json') {
  const content = typeof body === 'string' ? body : JSON.stringify(body);
  return (response) => response.writeHead(status, { 'content-type': contentType }).end(content);
}

async function requestRouteFrom(respond) {
  const { apiClient } = await startClient(respond);
  return apiClient.requestRoute(ORIGIN, PLACE);
}

describe('searchPlaces', () => {
  it('sends only the query and the limit', async () => {
    const { apiClient, requests } = await startClient(respondWith(200, [PLACE]));

    expect(await apiClient.searchPlaces('central')).toEqual({ status: 'ok', value: [PLACE] });
    expect(requests).toEqual([
      { method: 'GET', pathname: '/search', query: { q: 'central', limit: '50' }, body: '' },
    ]);
  });

  it.each([
    ['extra whitespace', ' mill\u00a0\t lane\n', 'mill lane'],
    ['decomposed accents', 'Cafe\u0301', 'Café'],
    ['URL syntax', 'B&B #1?limit=99+%20', 'B&B #1?limit=99+%20'],
    ['too many characters', 'a'.repeat(50_000), 'a'.repeat(MAX_QUERY_LENGTH)],
    [
      'an emoji across the length limit',
      `${'a'.repeat(MAX_QUERY_LENGTH - 1)}🚗`,
      'a'.repeat(MAX_QUERY_LENGTH - 1),
    ],
  ])('sends a valid query for text with %s', async (_label, text, expectedQuery) => {
    const { apiClient, requests } = await startClient(respondWith(200, []));

    await apiClient.searchPlaces(text);

    expect(requests[0].query).toEqual({ q: expectedQuery, limit: '50' });
  });
});

describe('requestRoute', () => {
  it('accepts a response with only the required fields', async () => {
    expect(await requestRouteFrom(respondWith(200, ROUTE))).toEqual({ status: 'ok', value: ROUTE });
  });

  it('sends only the coordinates of a fix and a place', async () => {
    const { apiClient, requests } = await startClient(respondWith(200, ROUTE));

    await apiClient.requestRoute(buildFix({ headingDeg: 90 }), PLACE);

    const body = JSON.stringify({ from: ORIGIN, to: { lat: 51.5, lon: -0.12 } });
    expect(requests).toEqual([{ method: 'POST', pathname: '/route', query: {}, body }]);
  });
});

describe('failures', () => {
  it.each([
    [422, { code: 'no_road_near_origin', message: '' }, 'noRoadNearOrigin'],
    [422, { code: 'no_road_near_destination', message: '' }, 'noRoadNearDestination'],
    [422, { code: 'no_route', message: '' }, 'noRoute'],
    [429, { code: 'rate_limited', message: '' }, 'rejected'],
    [400, { error: 'bad request' }, 'rejected'],
    [404, '', 'rejected'],
    [503, { code: 'overloaded', message: '' }, 'server'],
    [200, { ...ROUTE, geometry: [] }, 'server'],
    [200, { ...ROUTE, steps: [{ ...STEP, fromIndex: 1 }] }, 'server'],
    [200, '{"distanceM":82', 'network'],
    [502, '<html>Bad Gateway</html>', 'server'],
    [511, '', 'network'],
  ])('maps status %i with %j to %s', async (status, body, failure) => {
    expect(await requestRouteFrom(respondWith(status, body))).toEqual({
      status: 'failed',
      failure,
    });
  });

  it.each([200, 302, 403, 511])(
    'maps a captive portal page with status %i to a network failure',
    async (status) => {
      expect(await requestRouteFrom(respondWith(status, LOGIN_PAGE, 'text/html'))).toEqual(
        NETWORK_FAILURE,
      );
    },
  );

  it('maps a redirect to a captive portal to a network failure', async () => {
    const result = await requestRouteFrom((response, pathname) => {
      if (pathname === '/login') response.end(LOGIN_PAGE);
      else response.writeHead(302, { location: '/login' }).end();
    });

    expect(result).toEqual(NETWORK_FAILURE);
  });

  it('maps a closed connection to a network failure', async () => {
    expect(await requestRouteFrom((response) => response.destroy())).toEqual(NETWORK_FAILURE);
  });

  it('does not log the error of a closed connection, which contains the query', async () => {
    const { apiClient, logger } = await startClient((response) => response.destroy());

    await apiClient.searchPlaces('home address');

    expect(logger.errors).toEqual([]);
  });

  it('maps an aborted request to a network failure', async () => {
    const abortController = new AbortController();
    const { apiClient } = await startClient(() => abortController.abort());

    expect(await apiClient.searchPlaces('central', abortController.signal)).toEqual(
      NETWORK_FAILURE,
    );
  });

  it('maps a timeout after 8 s to a network failure', async () => {
    const timeoutsMs = [];
    const acceleratedAdapter = (config) => {
      timeoutsMs.push(config.timeout);
      return getAdapter('http')({ ...config, timeout: config.timeout / 100 });
    };
    const { apiClient } = await startClient(() => {}, acceleratedAdapter);

    expect(await apiClient.searchPlaces('central')).toEqual(NETWORK_FAILURE);
    expect(timeoutsMs).toEqual([8000]);
  });
});
