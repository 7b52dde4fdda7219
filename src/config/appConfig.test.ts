import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { readAppConfig } from './appConfig';

function readConfigWith(variables: Record<string, string | undefined>, allowCleartext = false) {
  Object.entries(variables).forEach(([name, value]) => vi.stubEnv(`EXPO_PUBLIC_${name}`, value));
  return readAppConfig({ allowCleartext });
}

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://api.example.com');
  vi.stubEnv('EXPO_PUBLIC_TILE_BASE_URL', undefined);
  vi.stubEnv('EXPO_PUBLIC_MAPBOX_TOKEN', 'pk.token');
  vi.stubEnv('EXPO_PUBLIC_DEFAULT_CENTER', undefined);
});

afterEach(() => {
  vi.unstubAllEnvs();
});

it('reads every variable', () => {
  const config = readConfigWith({
    TILE_BASE_URL: 'https://tiles.example.com',
    DEFAULT_CENTER: '47.14,9.52',
  });

  expect(config).toEqual({
    apiUrl: 'https://api.example.com',
    tileBaseUrl: 'https://tiles.example.com',
    mapboxToken: 'pk.token',
    defaultCenter: { lat: 47.14, lon: 9.52 },
  });
});

it.each([undefined, '', '  '])(
  'defaults tileBaseUrl to Mapbox when the variable is %j',
  (value) => {
    expect(readConfigWith({ TILE_BASE_URL: value }).tileBaseUrl).toBe('https://api.mapbox.com');
  },
);

it.each([
  [' https://api.example.com ', 'https://api.example.com'],
  ['https://api.example.com/', 'https://api.example.com'],
  ['HTTPS://API.Example.com', 'https://api.example.com'],
  ['https://example.com:8443/api//', 'https://example.com:8443/api'],
])('normalizes the URL %j', (value, expectedUrl) => {
  expect(readConfigWith({ API_URL: value }).apiUrl).toBe(expectedUrl);
});

it.each([undefined, '', ' '])('reports the API URL %j as missing', (value) => {
  expect(() => readConfigWith({ API_URL: value })).toThrow('EXPO_PUBLIC_API_URL is required');
});

it.each([
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'api.example.com'],
  ['TILE_BASE_URL', 'http://tiles.example.com'],
])('rejects %s=%s for its missing https scheme', (name, value) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(
    `EXPO_PUBLIC_${name} must be a URL that starts with https://`,
  );
});

it.each(['http://localhost:8080', 'http://192.168.1.20:8080'])(
  'accepts %s with allowCleartext',
  (url) => {
    expect(readConfigWith({ API_URL: url }, true).apiUrl).toBe(url);
  },
);

it('rejects a base URL with a query string', () => {
  expect(() => readConfigWith({ TILE_BASE_URL: 'https://example.com?access_token=pk.a' })).toThrow(
    'EXPO_PUBLIC_TILE_BASE_URL must have no query string',
  );
});

it.each([undefined, 'https://API.mapbox.com/'])(
  'requires a token when the tile base URL is %j',
  (url) => {
    expect(() => readConfigWith({ TILE_BASE_URL: url, MAPBOX_TOKEN: '' })).toThrow(
      'EXPO_PUBLIC_MAPBOX_TOKEN is required',
    );
  },
);

it('needs no token for another tile server', () => {
  const config = readConfigWith({ TILE_BASE_URL: 'https://tiles.example.com', MAPBOX_TOKEN: '' });

  expect(config.mapboxToken).toBeNull();
});

it('trims the token', () => {
  expect(readConfigWith({ MAPBOX_TOKEN: ' pk.token\r' }).mapboxToken).toBe('pk.token');
});

it('rejects a secret token and omits it from the error message', () => {
  expect(() => readConfigWith({ MAPBOX_TOKEN: 'sk.secret' })).toThrow(
    /^(?!.*sk\.secret).*EXPO_PUBLIC_MAPBOX_TOKEN must be a public Mapbox token/,
  );
});

it.each(['-33.9,18.4', ' -33.9 , 18.4 ', '-33.9 18.4', '-33.9;+18.4'])(
  'parses the center %j',
  (value) => {
    const { defaultCenter } = readConfigWith({ DEFAULT_CENTER: value });

    expect(defaultCenter).toEqual({ lat: -33.9, lon: 18.4 });
  },
);

it.each(['47.14', '47.14,', '91,0', '0,181', '47,14,9,52', 'Vaduz'])(
  'rejects the center %j',
  (value) => {
    expect(() => readConfigWith({ DEFAULT_CENTER: value })).toThrow(
      `EXPO_PUBLIC_DEFAULT_CENTER must be "lat,lon" in decimal degrees, received "${value}"`,
    );
  },
);

it('names every invalid variable in one error', () => {
  expect(() => readConfigWith({ API_URL: '', DEFAULT_CENTER: 'x' })).toThrow(
    /EXPO_PUBLIC_API_URL.*EXPO_PUBLIC_DEFAULT_CENTER/,
  );
});
