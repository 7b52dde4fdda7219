import { ApiClient } from './api/apiClient';
import { ExportService } from './backup/exportService';
import { RestoreService } from './backup/restoreService';
import { CarDisplayService } from './car/carDisplayService';
import { type Core, createCore } from './createCore';
import { DriveLogService } from './driveLog/driveLogService';
import { startKeepAwakeSync } from './keepAwakeSync';
import { startLastCenterSync } from './lastCenterSync';
import { LocationService } from './location/locationService';
import { Announcer } from './navigation/announcer';
import { connectNavigation } from './navigation/connectNavigation';
import { DestinationService } from './navigation/destinationService';
import { NavigationService } from './navigation/navigationService';
import { RecordingService } from './recording/recordingService';
import { announceRecordingWarnings } from './recording/recordingWarning';
import { LocalityService } from './search/localityService';
import { RecentPlacesService } from './search/recentPlacesService';
import { SavedPlacesService } from './search/savedPlacesService';
import { startEntitlementSync } from './subscription/entitlementSync';
import { SubscriptionService } from './subscription/subscriptionService';
import type { AppDependencies } from '../types/dependencies';

export interface App extends AppDependencies, Core {
  announcer: Announcer;
  apiClient: ApiClient;
  carDisplayService: CarDisplayService;
  destinationService: DestinationService;
  driveLogService: DriveLogService;
  exportService: ExportService;
  localityService: LocalityService;
  locationService: LocationService;
  navigationService: NavigationService;
  recentPlacesService: RecentPlacesService;
  recordingService: RecordingService;
  restoreService: RestoreService;
  savedPlacesService: SavedPlacesService;
  subscriptionService: SubscriptionService;
}

/** Creates the services outside React, so they run with no screen mounted. */
export function createApp(dependencies: AppDependencies): App {
  const core = { ...dependencies, ...createCore(dependencies) };
  const baseServices = {
    ...core,
    announcer: new Announcer(core),
    apiClient: new ApiClient(core),
    locationService: new LocationService(core),
    recentPlacesService: new RecentPlacesService(core),
    savedPlacesService: new SavedPlacesService(core),
  };
  const navigationService = new NavigationService(baseServices);
  const phoneServices = {
    ...baseServices,
    navigationService,
    destinationService: new DestinationService({ ...baseServices, navigationService }),
    driveLogService: new DriveLogService(core),
    localityService: new LocalityService(baseServices),
    recordingService: new RecordingService(baseServices),
    subscriptionService: new SubscriptionService(core),
  };
  baseServices.locationService.startListening();
  startEntitlementSync(phoneServices);
  startKeepAwakeSync(core);
  startLastCenterSync(core);
  connectNavigation(phoneServices);
  announceRecordingWarnings(core.stores, (text) => baseServices.announcer.announceWarning(text));
  phoneServices.driveLogService.startListening();
  return {
    ...phoneServices,
    carDisplayService: new CarDisplayService(phoneServices),
    exportService: new ExportService(core),
    restoreService: new RestoreService(phoneServices),
  };
}
