import { Database } from './database/database';
import { getDefaultSettings, SettingsService } from './settingsService';
import { ToastService } from './toastService';
import { createStores, type Stores } from '../stores';
import type { AppDependencies } from '../types/dependencies';

type Dependencies = Pick<
  AppDependencies,
  'config' | 'keyValueStorage' | 'logger' | 'openSqlConnection' | 'operatingSystem'
>;

/** What nearly every service depends on. */
export interface Core {
  stores: Stores;
  database: Database;
  toastService: ToastService;
  settingsService: SettingsService;
}

export function createCore(dependencies: Dependencies): Core {
  const stores = createStores(getDefaultSettings(dependencies));
  const toastService = new ToastService({ stores });
  return {
    stores,
    database: new Database(dependencies.openSqlConnection),
    toastService,
    settingsService: new SettingsService({ ...dependencies, stores, toastService }),
  };
}
