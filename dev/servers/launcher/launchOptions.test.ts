import { describe, expect, it } from 'vitest';

import { parseLaunchOptions } from './launchOptions';

const BROWSER_ARGS = ['--entry', 'browser'];

describe('parseLaunchOptions', () => {
  it('binds the browser entry to 127.0.0.1 when LAN_HOST is set', () => {
    expect(parseLaunchOptions(BROWSER_ARGS, { LAN_HOST: '192.168.1.20' }).host).toBe('127.0.0.1');
  });

  it('serves the phone entry at LAN_HOST', () => {
    const { host } = parseLaunchOptions(['--entry', 'phone'], { LAN_HOST: '192.168.1.20' });

    expect(host).toBe('192.168.1.20');
  });

  it('reads --fake-backend', () => {
    expect(parseLaunchOptions([...BROWSER_ARGS, '--fake-backend'], {}).useFakeBackend).toBe(true);
  });

  it('treats blank variables as unset', () => {
    const environment = { API_PORT: '', REGION_DIR: ' ', EXPO_PUBLIC_MAPBOX_TOKEN: '' };

    expect(parseLaunchOptions(BROWSER_ARGS, environment)).toEqual(
      parseLaunchOptions(BROWSER_ARGS, {}),
    );
  });

  it.each(['abc', '0', '70000', '80.5'])(
    'rejects TILE_PORT=%s with the variable and its value',
    (value) => {
      expect(() => parseLaunchOptions(BROWSER_ARGS, { TILE_PORT: value })).toThrow(
        `TILE_PORT must be an integer from 1 to 65535, received "${value}"`,
      );
    },
  );

  it('rejects two servers on one port', () => {
    expect(() => parseLaunchOptions(BROWSER_ARGS, { API_PORT: '8788' })).toThrow('must differ');
  });

  it('rejects an unknown entry', () => {
    expect(() => parseLaunchOptions(['--entry', 'tv'], {})).toThrow('received tv');
  });
});
