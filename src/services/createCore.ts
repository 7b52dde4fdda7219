import { Database } from './database/database';
import { Timeline } from './location/timeline';
import { getDefaultSettings, SettingsService } from './settingsService';
import { ToastService } from './toastService';
import { createStores, type Stores } from '../stores';
import type { AppDependencies } from '../types/dependencies';

type Dependencies = Pick<
  AppDependencies,
  'appLifecycle' | 'clock' | 'config' | 'keyValueStorage' | 'logger' | 'openSqlConnection'
>;

/** What nearly every service depends on. */
export interface Core {
  stores: Stores;
  database: Database;
  timeline: Timeline;
  toastService: ToastService;
  settingsService: SettingsService;
}

export function createCore(dependencies: Dependencies): Core {
  const stores = createStores(getDefaultSettings(dependencies));
  const toastService = new ToastService({ stores });
  return {
    stores,
    database: new Database(dependencies.openSqlConnection),
    timeline: new Timeline(dependencies),
    toastService,
    settingsService: new SettingsService({ ...dependencies, stores, toastService }),
  };
}
