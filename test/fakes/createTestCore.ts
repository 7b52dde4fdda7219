import {
  FakeAppLifecycle,
  FakeHaptics,
  FakeKeepAwake,
  FakeKeyValueStorage,
  FakeLogger,
  FakeOperatingSystem,
  FakeSpeechSynthesizer,
} from './fakeDevices';
import { FakeFileAccess } from './fakeFileAccess';
import { FakeFileStorage } from './fakeFileStorage';
import { FakeLocationProvider } from './fakeLocationProvider';
import { API_URL, FakeNetwork, TILE_BASE_URL } from './fakeNetwork';
import { createDatabaseFiles } from '../../dev/browser/storedDatabaseFiles';
import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/sql/sqlJsConnection';
import { createCore } from '../../src/services/createCore';
import { ORIGIN } from '../builders/fixes';

/**
 * A fake phone with real SQLite. Its clock is `Date.now`, which fake timers control. Create a
 * second core or app on the same device to simulate a relaunch.
 */
export async function createFakeDevice() {
  const sqlConnection = createSqlJsConnection(await openSqlJsDatabase());
  const network = new FakeNetwork();
  let idCount = 0;

  return {
    config: {
      apiUrl: API_URL,
      tileBaseUrl: TILE_BASE_URL,
      mapboxToken: null,
      defaultCenter: ORIGIN,
    },
    appLifecycle: new FakeAppLifecycle(),
    clock: { getTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    createId: () => `id-${++idCount}`,
    databaseFiles: createDatabaseFiles(new FakeFileStorage()),
    fileAccess: new FakeFileAccess(),
    haptics: new FakeHaptics(),
    httpAdapter: network.adapter,
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeKeyValueStorage(),
    locationProvider: new FakeLocationProvider(),
    logger: new FakeLogger(),
    network,
    openSqlConnection: async () => sqlConnection,
    operatingSystem: new FakeOperatingSystem(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    sqlConnection,
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** The dependencies of one service: fake devices with real stores, database, toasts and settings. */
export async function createTestCore(device?: FakeDevice) {
  const fakeDevice = device ?? (await createFakeDevice());
  return { ...fakeDevice, ...createCore(fakeDevice) };
}
