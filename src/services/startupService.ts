import type { CarDisplayService } from './car/carDisplayService';
import type { Core } from './createCore';
import { DatabaseDamagedError, DatabaseTooNewError } from './database/databaseErrors';
import type { LocationService } from './location/locationService';
import type { NavigationService } from './navigation/navigationService';
import type { RecordingService } from './recording/recordingService';
import type { RecentPlacesService } from './search/recentPlacesService';
import type { SavedPlacesService } from './search/savedPlacesService';
import type { SubscriptionService } from './subscription/subscriptionService';
import type { StartupFailureStatus } from '../stores/startupState';
import type { Logger } from '../types/device';

interface Dependencies extends Pick<Core, 'databaseRepair' | 'settingsService' | 'stores'> {
  carDisplayService: CarDisplayService;
  locationService: LocationService;
  logger: Logger;
  navigationService: NavigationService;
  recentPlacesService: RecentPlacesService;
  recordingService: RecordingService;
  savedPlacesService: SavedPlacesService;
  subscriptionService: SubscriptionService;
}

/** Restores stored state and reports the result in the `startup` store. */
export class StartupService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Call again to retry after a failure. */
  async startApp(): Promise<void> {
    const { carDisplayService, logger, stores, subscriptionService } = this.dependencies;
    stores.startup.setState({ status: 'starting' });
    try {
      await this.restoreState();
    } catch (error) {
      logger.logError('Failed to restore stored state at startup', error);
      stores.startup.setState({ status: getFailureStatus(error) });
      return;
    }
    stores.startup.setState({ status: 'ready' });
    await Promise.all([
      carDisplayService.syncConnection(),
      subscriptionService.refreshEntitlement(),
    ]);
  }

  /**
   * Replaces a damaged database, after the user's confirmation, and starts the app on the new one.
   */
  async repairAndStartApp(): Promise<void> {
    const { databaseRepair, logger, stores } = this.dependencies;
    if (stores.startup.getState().status !== 'databaseDamaged') return;
    stores.startup.setState({ status: 'starting' });
    try {
      stores.startup.setState({ repairedDriveCount: await databaseRepair.repairDatabase() });
    } catch (error) {
      logger.logError('Failed to repair the database', error);
      stores.startup.setState({ status: 'failed' });
      return;
    }
    await this.startApp();
  }

  private async restoreState(): Promise<void> {
    const services = this.dependencies;
    await Promise.all([
      services.settingsService.loadSettings(),
      services.recentPlacesService.loadPlaces(),
      services.subscriptionService.loadPendingPurchase(),
      services.locationService.refreshAccess(),
    ]);
    await services.databaseRepair.checkDatabase();
    await services.savedPlacesService.loadPlaces();
    await services.recordingService.recoverDrives();
    await services.navigationService.loadResumableRoute();
  }
}

function getFailureStatus(error: unknown): StartupFailureStatus {
  if (error instanceof DatabaseDamagedError) return 'databaseDamaged';
  return error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'failed';
}
