import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import { consoleLogger } from './consoleLogger';
import { disconnectedCarSurface } from './disconnectedCarSurface';
import { expoDatabaseFiles } from './expoDatabaseFiles';
import { createExpoFileAccess } from './expoFileAccess';
import { createExpoLocationProvider } from './expoLocationProvider';
import { ExpoSpeechSynthesizer } from './expoSpeechSynthesizer';
import { openExpoSqlConnection } from './expoSqlConnection';
import { haptics } from './haptics';
import { httpAdapter } from './httpAdapter';
import { keepAwake } from './keepAwake';
import { PhoneMapView } from './map/PhoneMapView';
import { operatingSystem } from './operatingSystem';
import { unavailableBilling } from './unavailableBilling';
import type { AppConfig, AppDependencies } from '../types/dependencies';

/** Call once, while the entry module loads: this defines the background location task. */
export function createPhoneDependencies(config: AppConfig): AppDependencies {
  return {
    config,
    appLifecycle,
    billing: unavailableBilling,
    carSurface: disconnectedCarSurface,
    clock: { getTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    createId: randomUUID,
    databaseFiles: expoDatabaseFiles,
    fileAccess: createExpoFileAccess(consoleLogger),
    haptics,
    httpAdapter,
    keepAwake,
    keyValueStorage: AsyncStorage,
    locationProvider: createExpoLocationProvider(consoleLogger, appLifecycle),
    logger: consoleLogger,
    MapView: PhoneMapView,
    openSqlConnection: openExpoSqlConnection,
    operatingSystem,
    speechSynthesizer: new ExpoSpeechSynthesizer(consoleLogger),
  };
}
