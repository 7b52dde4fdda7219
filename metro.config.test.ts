import { createRequire } from 'node:module';

import { afterEach, expect, it, vi } from 'vitest';

const require = createRequire(import.meta.url);

function loadMetroConfig(nodeEnv: string, apiUrl: string) {
  vi.stubEnv('NODE_ENV', nodeEnv);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  vi.stubEnv('EXPO_PUBLIC_MAPBOX_TOKEN', 'pk.test');
  delete require.cache[require.resolve('./metro.config.js')];
  return require('./metro.config.js');
}

afterEach(() => {
  vi.unstubAllEnvs();
});

it('fails a release build that has no API URL, naming the variable', () => {
  expect(() => loadMetroConfig('production', '')).toThrow('EXPO_PUBLIC_API_URL is required');
});

it('needs no API URL in development', () => {
  expect(() => loadMetroConfig('development', '')).not.toThrow();
});

it('uses a different cache for each API URL', () => {
  const firstConfig = loadMetroConfig('production', 'https://first.example.com');
  const secondConfig = loadMetroConfig('production', 'https://second.example.com');

  expect(firstConfig.cacheVersion).not.toBe(secondConfig.cacheVersion);
});
