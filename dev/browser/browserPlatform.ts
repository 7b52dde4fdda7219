import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedDbStorage from 'idb-keyval';
import { Linking } from 'react-native';

import { browserFileAccess } from './browserFileAccess';
import { BrowserMapView } from './map/BrowserMapView';
import { openPersistentSqlConnection } from './persistentSqlConnection';
import { createDatabaseFiles } from './storedDatabaseFiles';
import { appLifecycle } from '../../src/adapters/appLifecycle';
import { consoleLogger } from '../../src/adapters/consoleLogger';
import { httpAdapter } from '../../src/adapters/httpAdapter';
import type { AppConfig } from '../../src/types/dependencies';
import type { OperatingSystem, SqlConnection } from '../../src/types/device';
import type { Platform } from '../panel/standIns';

async function doNothing(): Promise<void> {}

const operatingSystem: OperatingSystem = {
  overrideColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  getDecimalSeparator: () => ((1.5).toLocaleString().includes(',') ? ',' : '.'),
  openAppSettings: doNothing,
  openLocationSettings: doNothing,
  openSubscriptionSettings: doNothing,
  openUrl: (url) => Linking.openURL(url),
};

async function openSqlConnection(fileName: string): Promise<SqlConnection> {
  const connection = await openPersistentSqlConnection(indexedDbStorage, fileName);
  return {
    ...connection,
    async selectRows(sql, parameters) {
      // Yields to the event loop, as expo-sqlite does by running queries on another thread.
      await new Promise((resolve) => setTimeout(resolve));
      return connection.selectRows(sql, parameters);
    },
  };
}

/** Haptics, keep-awake and system settings have no effect here; the panel lists them. */
export function createBrowserPlatform(config: AppConfig): Platform {
  return {
    config,
    appLifecycle,
    createId: () => crypto.randomUUID(),
    databaseFiles: createDatabaseFiles(indexedDbStorage),
    fileAccess: browserFileAccess,
    haptics: { playFeedback: doNothing },
    httpAdapter,
    keepAwake: { setEnabled: doNothing },
    keyValueStorage: AsyncStorage,
    logger: consoleLogger,
    MapView: BrowserMapView,
    openSqlConnection,
    operatingSystem,
  };
}
