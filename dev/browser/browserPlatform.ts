import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';

import { getFaultOverrides } from './faults';
import { BrowserMapView } from './map/BrowserMapView';
import { openPersistentSqlConnection } from './persistentSqlConnection';
import { appLifecycle } from '../../src/adapters/appLifecycle';
import { consoleLogger } from '../../src/adapters/consoleLogger';
import { httpAdapter } from '../../src/adapters/httpAdapter';
import type { AppConfig } from '../../src/types/dependencies';
import type { OperatingSystem } from '../../src/types/device';
import type { Platform } from '../panel/standIns';

async function doNothing(): Promise<void> {}

const operatingSystem: OperatingSystem = {
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  overrideColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  openAppSettings: doNothing,
  openLocationSettings: doNothing,
  openSubscriptionSettings: doNothing,
  openUrl: (url) => Linking.openURL(url),
};

function pickTextFile(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]?.text() ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Haptics, keep-awake and system settings have no effect here; the panel lists them. */
export function createBrowserPlatform(config: AppConfig): Platform {
  return {
    config,
    appLifecycle,
    createId: () => crypto.randomUUID(),
    haptics: { playFeedback: doNothing },
    httpAdapter,
    keepAwake: { setEnabled: doNothing },
    keyValueStorage: AsyncStorage,
    logger: consoleLogger,
    MapView: BrowserMapView,
    openSqlConnection: openPersistentSqlConnection,
    operatingSystem,
    pickTextFile,
    ...getFaultOverrides(new URLSearchParams(location.search).get('fault')),
  };
}
