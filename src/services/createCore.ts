import { Database } from './database/database';
import { DatabaseRepair } from './database/databaseRepair';
import { Timeline } from './location/timeline';
import { getDefaultSettings, SettingsService } from './settingsService';
import { ToastService } from './toastService';
import { createStores, type Stores } from '../stores';
import type { AppDependencies } from '../types/dependencies';

type Dependencies = Pick<
  AppDependencies,
  | 'appLifecycle'
  | 'clock'
  | 'config'
  | 'databaseFiles'
  | 'keyValueStorage'
  | 'logger'
  | 'openSqlConnection'
>;

/** The dependencies that most services share. */
export interface Core {
  stores: Stores;
  database: Database;
  databaseRepair: DatabaseRepair;
  timeline: Timeline;
  toastService: ToastService;
  settingsService: SettingsService;
}

export function createCore(dependencies: Dependencies): Core {
  const stores = createStores(getDefaultSettings(dependencies));
  const toastService = new ToastService({ stores });
  const database = new Database(dependencies);
  return {
    stores,
    database,
    databaseRepair: new DatabaseRepair({ ...dependencies, database }),
    timeline: new Timeline(dependencies),
    toastService,
    settingsService: new SettingsService({ ...dependencies, stores, toastService }),
  };
}
