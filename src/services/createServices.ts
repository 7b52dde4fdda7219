import { ApiClient } from './api/apiClient';
import { ExportService } from './backup/exportService';
import { RestoreService } from './backup/restoreService';
import { CarDisplayService } from './car/carDisplayService';
import { type Core, createCore } from './createCore';
import { DriveLogService } from './driveLog/driveLogService';
import { KeepAwakeService } from './keepAwakeService';
import { LocationService } from './location/locationService';
import { Announcer } from './navigation/announcer';
import { DestinationService } from './navigation/destinationService';
import { NavigationService } from './navigation/navigationService';
import { RecordingService } from './recording/recordingService';
import { LocalityService } from './search/localityService';
import { RecentPlacesService } from './search/recentPlacesService';
import { SavedPlacesService } from './search/savedPlacesService';
import { StartupService } from './startupService';
import { EntitlementScheduler } from './subscription/entitlementScheduler';
import { SubscriptionService } from './subscription/subscriptionService';
import { TileAvailabilityService } from './tileAvailabilityService';
import type { AppDependencies } from '../types/dependencies';

export interface Services extends Core {
  announcer: Announcer;
  apiClient: ApiClient;
  carDisplayService: CarDisplayService;
  destinationService: DestinationService;
  driveLogService: DriveLogService;
  entitlementScheduler: EntitlementScheduler;
  exportService: ExportService;
  keepAwakeService: KeepAwakeService;
  localityService: LocalityService;
  locationService: LocationService;
  navigationService: NavigationService;
  recentPlacesService: RecentPlacesService;
  recordingService: RecordingService;
  restoreService: RestoreService;
  savedPlacesService: SavedPlacesService;
  startupService: StartupService;
  subscriptionService: SubscriptionService;
  tileAvailabilityService: TileAvailabilityService;
}

/** Each tier depends only on the tiers before it. No constructor subscribes to anything. */
export function createServices(dependencies: AppDependencies): AppDependencies & Services {
  const core = { ...dependencies, ...createCore(dependencies) };
  const baseTier = {
    ...core,
    announcer: new Announcer(core),
    apiClient: new ApiClient(core),
    driveLogService: new DriveLogService(core),
    exportService: new ExportService(core),
    keepAwakeService: new KeepAwakeService(core),
    locationService: new LocationService(core),
    recentPlacesService: new RecentPlacesService(core),
    savedPlacesService: new SavedPlacesService(core),
    subscriptionService: new SubscriptionService(core),
    tileAvailabilityService: new TileAvailabilityService(core),
  };
  const featureTier = {
    ...baseTier,
    entitlementScheduler: new EntitlementScheduler(baseTier),
    localityService: new LocalityService(baseTier),
    navigationService: new NavigationService(baseTier),
    recordingService: new RecordingService(baseTier),
    restoreService: new RestoreService(baseTier),
  };
  const planningTier = { ...featureTier, destinationService: new DestinationService(featureTier) };
  const carTier = { ...planningTier, carDisplayService: new CarDisplayService(planningTier) };
  return { ...carTier, startupService: new StartupService(carTier) };
}
