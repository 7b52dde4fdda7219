import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startDevServers } from './devServers';

vi.mock('@valhallajs/valhallajs', () => {
  throw new Error('Valhalla has no binary for this platform');
});

const FAKE_OPTIONS = { useFakeBackend: true, host: '127.0.0.1', apiPort: 0, tilePort: 0 };
const servers = await startDevServers(FAKE_OPTIONS);
afterAll(() => servers.close());

async function fetchAllowedOrigin(origin: string) {
  const { headers } = await fetch(`${servers.apiUrl}/route`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'POST' },
  });
  return headers.get('access-control-allow-origin');
}

describe('startDevServers with the fake backend and no Valhalla', () => {
  it('serves the API at EXPO_PUBLIC_API_URL', async () => {
    const response = await fetch(`${servers.expoEnvironment.EXPO_PUBLIC_API_URL}/search?q=central`);

    expect(await response.json()).toMatchObject([{ name: 'Central Station' }]);
  });

  it('serves tiles at EXPO_PUBLIC_TILE_BASE_URL', async () => {
    const baseUrl = servers.expoEnvironment.EXPO_PUBLIC_TILE_BASE_URL;
    const { headers } = await fetch(`${baseUrl}/styles/v1/mapbox/dark-v11/tiles/256/3/4/2@2x`);

    expect(headers.get('content-type')).toBe('image/jpeg');
  });

  it('formats the default center as "lat,lon"', () => {
    expect(servers.expoEnvironment.EXPO_PUBLIC_DEFAULT_CENTER).toBe('47,2');
  });

  it('allows requests from the preview', async () => {
    expect(await fetchAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
  });

  it('does not allow requests from another site', async () => {
    expect(await fetchAllowedOrigin('http://localhost.example')).toBeNull();
  });

  it('sets the tile base URL to Mapbox when mapboxToken is set', async () => {
    const { expoEnvironment, close } = await startDevServers({
      ...FAKE_OPTIONS,
      mapboxToken: 'pk.a',
    });
    onTestFinished(close);

    expect(expoEnvironment).toMatchObject({
      EXPO_PUBLIC_TILE_BASE_URL: 'https://api.mapbox.com',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.a',
    });
  });

  it('rejects with the port and TILE_PORT when the port is in use', async () => {
    const tilePort = Number(new URL(servers.tileBaseUrl).port);

    await expect(startDevServers({ ...FAKE_OPTIONS, tilePort })).rejects.toThrow(
      new RegExp(`Port ${tilePort} is in use.*TILE_PORT`),
    );
  });

  it('stops both servers on close', async () => {
    const { apiUrl, tileBaseUrl, close } = await startDevServers(FAKE_OPTIONS);

    await close();

    await expect(fetch(apiUrl)).rejects.toThrow('fetch failed');
    await expect(fetch(tileBaseUrl)).rejects.toThrow('fetch failed');
  });
});
