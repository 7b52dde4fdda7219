import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import type { DevServerOptions } from './devServers';
import { findLanAddress } from './network';

type Environment = Record<string, string | undefined>;

export interface LaunchOptions extends DevServerOptions {
  entry: 'browser' | 'phone';
  appPort: number;
}

const MAX_PORT = 65_535;

/** A blank variable counts as unset. */
function readVariable(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

function readPort(environment: Environment, name: string, defaultPort: number): number {
  const port = Number(readVariable(environment, name) ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${name} must be an integer from 1 to ${MAX_PORT}, received "${environment[name]}"`,
    );
  }
  return port;
}

export function parseLaunchOptions(args: string[], environment: Environment): LaunchOptions {
  const { entry, 'fake-backend': useFakeBackend = false } = parseArgs({
    args,
    options: { entry: { type: 'string' }, 'fake-backend': { type: 'boolean' } },
  }).values;
  if (entry !== 'browser' && entry !== 'phone') {
    throw new Error(`--entry must be browser or phone, received ${entry}`);
  }

  const apiPort = readPort(environment, 'API_PORT', 8787);
  const tilePort = readPort(environment, 'TILE_PORT', 8788);
  const appPort = readPort(environment, 'APP_PORT', 8081);
  const ports = [apiPort, tilePort, appPort];
  if (new Set(ports).size < ports.length) {
    throw new Error(`API_PORT, TILE_PORT and APP_PORT must differ, received ${ports.join(', ')}`);
  }

  return {
    entry,
    useFakeBackend,
    apiPort,
    tilePort,
    appPort,
    host:
      entry === 'browser'
        ? '127.0.0.1'
        : (readVariable(environment, 'LAN_HOST') ?? findLanAddress(networkInterfaces())),
    regionDirectory: readVariable(environment, 'REGION_DIR'),
    mapboxToken: readVariable(environment, 'EXPO_PUBLIC_MAPBOX_TOKEN'),
  };
}
