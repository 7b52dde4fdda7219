import cors from '@fastify/cors';
import type { Coordinate } from '@pacenote/contract';
import type { FastifyInstance } from 'fastify';

import { assertPortAvailable } from './network';
import { getRegionPaths, readRegionManifest } from '../../../server/src/region/manifest';
import { PROJECT_DIRECTORY } from '../../expoCli';
import { withTemporaryExtract } from '../../temporaryFiles';
import { buildFakeServer } from '../fakeBackend/fakeServer';
import { createSampleExtract } from '../sampleTown';
import { LANDMARKS } from '../sampleTown/landmarks';
import { buildTileServer } from '../tiles/tileServer';

const MAPBOX_BASE_URL = 'https://api.mapbox.com';
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
/** A simulated drive at a high time scale reroutes far more often than a real one. */
const RATE_LIMIT_PER_MINUTE = 100_000;

export interface DevServerOptions {
  /** Defaults to the imported region if there is one, or else the sample town. */
  regionDirectory?: string;
  useFakeBackend: boolean;
  host: string;
  /** 0 selects a free port. */
  apiPort: number;
  tilePort: number;
  /** When set, the tile base URL is Mapbox's instead of the local tile server's. */
  mapboxToken?: string;
  onProgress?: (message: string) => void;
  /** Aborts the import of the sample town. */
  signal?: AbortSignal;
}

export interface DevServers {
  apiUrl: string;
  tileBaseUrl: string;
  defaultCenter: Coordinate;
  /** The `EXPO_PUBLIC_*` variables that configure the app for these servers. */
  expoEnvironment: Record<string, string>;
  close(): Promise<void>;
}

interface BuiltServers {
  apiServer: FastifyInstance;
  tileServer: FastifyInstance;
  defaultCenter: Coordinate;
}

async function buildFakeServers(): Promise<BuiltServers> {
  return {
    tileServer: await withTemporaryExtract(createSampleExtract(), buildTileServer),
    apiServer: buildFakeServer(),
    defaultCenter: LANDMARKS.townCenter.coordinate,
  };
}

async function buildRegionServers(options: DevServerOptions): Promise<BuiltServers> {
  // These load Valhalla, which has no binary on some of the platforms that the fake backend serves.
  const { prepareDefaultRegion } = await import('./defaultRegion');
  const { buildServer } = await import('../../../server/src/http/buildServer');

  const regionDirectory =
    options.regionDirectory ??
    (await prepareDefaultRegion(PROJECT_DIRECTORY, createSampleExtract, options));
  return {
    defaultCenter: (await readRegionManifest(regionDirectory)).center,
    tileServer: await buildTileServer(getRegionPaths(regionDirectory).sourceExtract),
    apiServer: await buildServer({ regionDirectory, rateLimitPerMinute: RATE_LIMIT_PER_MINUTE }),
  };
}

/** Starts the backend and the tile server in this process. */
export async function startDevServers(options: DevServerOptions): Promise<DevServers> {
  const { host, apiPort, tilePort, mapboxToken = '' } = options;
  await assertPortAvailable(host, apiPort, 'API_PORT');
  await assertPortAvailable(host, tilePort, 'TILE_PORT');

  const { apiServer, tileServer, defaultCenter } = options.useFakeBackend
    ? await buildFakeServers()
    : await buildRegionServers(options);
  const close = async (): Promise<void> => {
    // A browser's preconnected socket would otherwise delay the fake backend's `close`.
    apiServer.server.closeAllConnections();
    await Promise.all([apiServer.close(), tileServer.close()]);
  };

  try {
    await apiServer.register(cors, { origin: PREVIEW_ORIGIN, exposedHeaders: ['etag'] });
    const apiUrl = await apiServer.listen({ host, port: apiPort });
    const localTileBaseUrl = await tileServer.listen({ host, port: tilePort });
    const tileBaseUrl = mapboxToken ? MAPBOX_BASE_URL : localTileBaseUrl;
    const expoEnvironment = {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_TILE_BASE_URL: tileBaseUrl,
      EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken,
      EXPO_PUBLIC_DEFAULT_CENTER: `${defaultCenter.lat},${defaultCenter.lon}`,
    };
    return { apiUrl, tileBaseUrl, defaultCenter, expoEnvironment, close };
  } catch (error) {
    await close();
    throw error;
  }
}
