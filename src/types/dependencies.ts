import type { Coordinate } from '@pacenote/contract';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { CarSurface } from './car';
import type {
  AppLifecycle,
  Clock,
  DatabaseFiles,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Logger,
  OperatingSystem,
  SpeechSynthesizer,
  SqlConnection,
} from './device';
import type { FileAccess } from './files';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';

export interface AppConfig {
  apiUrl: string;
  /** Origin of Mapbox's Static Tiles API or a compatible server, with no trailing slash. */
  tileBaseUrl: string;
  /** Null when `tileBaseUrl` needs no token. */
  mapboxToken: string | null;
  /** Where the map opens on a first launch without a fix. */
  defaultCenter: Coordinate;
}

/** The dependencies that an entry point injects. */
export interface AppDependencies {
  config: AppConfig;
  appLifecycle: AppLifecycle;
  billing: Billing;
  carSurface: CarSurface;
  clock: Clock;
  createId: () => string;
  databaseFiles: DatabaseFiles;
  fileAccess: FileAccess;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  logger: Logger;
  MapView: ComponentType<MapViewProps>;
  openSqlConnection: (fileName: string) => Promise<SqlConnection>;
  operatingSystem: OperatingSystem;
  speechSynthesizer: SpeechSynthesizer;
}
