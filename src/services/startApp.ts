import type { App } from './createApp';
import { DatabaseDamagedError, DatabaseTooNewError } from './database/databaseErrors';
import type { StartupFailureStatus } from '../stores/startupState';

/** Restores stored state and reports the result in the `startup` store. Call again to retry. */
export async function startApp(app: App): Promise<void> {
  app.stores.startup.setState({ status: 'starting' });
  try {
    await Promise.all([
      app.settingsService.loadSettings(),
      app.recentPlacesService.loadPlaces(),
      app.locationService.refreshAccess(),
    ]);
    await app.databaseRepair.checkDatabase();
    await app.savedPlacesService.loadPlaces();
    await app.recordingService.recoverDrives();
    await app.navigationService.loadResumableRoute();
  } catch (error) {
    app.logger.logError('Failed to restore stored state at startup', error);
    app.stores.startup.setState({ status: getFailureStatus(error) });
    return;
  }
  app.stores.startup.setState({ status: 'ready' });
  app.destinationService.startListening();
  app.carDisplayService.startListening();
  await app.subscriptionService.refreshEntitlement();
}

/** Replaces a damaged database, once the driver has agreed, and starts the app on the new one. */
export async function repairAndStartApp(app: App): Promise<void> {
  if (app.stores.startup.getState().status !== 'databaseDamaged') return;
  app.stores.startup.setState({ status: 'starting' });
  try {
    app.stores.startup.setState({ repairedDriveCount: await app.databaseRepair.repairDatabase() });
  } catch (error) {
    app.logger.logError('Failed to repair the database', error);
    app.stores.startup.setState({ status: 'failed' });
    return;
  }
  await startApp(app);
}

function getFailureStatus(error: unknown): StartupFailureStatus {
  if (error instanceof DatabaseDamagedError) return 'databaseDamaged';
  return error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'failed';
}
