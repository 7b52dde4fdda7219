import { createServices, type Services } from './createServices';
import { getNewRecordingWarning } from './recording/recordingWarning';
import type { AppDependencies } from '../types/dependencies';

export type App = AppDependencies & Services;

/**
 * Creates the services outside React, so they run with no screen mounted, and registers every
 * listener that lives as long as the app.
 */
export function createApp(dependencies: AppDependencies): App {
  const app = createServices(dependencies);
  addDeviceListeners(app);
  addServiceListeners(app);
  addStoreListeners(app);
  return app;
}

function addDeviceListeners(app: App): void {
  app.locationProvider.setFixHandler((fixes) => app.locationService.handleFixes(fixes));
  app.appLifecycle.addChangeListener((isInForeground) => {
    app.locationService.handleLifecycleChange(isInForeground);
    app.entitlementScheduler.handleLifecycleChange(isInForeground);
    app.keepAwakeService.handleLifecycleChange(isInForeground);
  });
  app.billing.addTransactionListener(() => void app.subscriptionService.refreshEntitlement());
  app.carSurface.addConnectionListener(() => void app.carDisplayService.syncConnection());
  app.carSurface.addActionListener((action) => void app.carDisplayService.handleAction(action));
}

function addServiceListeners(app: App): void {
  app.locationService.addFixListener((fixes) => app.navigationService.handleFixes(fixes));
  app.recordingService.addSaveListener(() => void app.driveLogService.reloadDrives());
}

function addStoreListeners(app: App): void {
  app.stores.location.subscribe(({ lastFix }, previous) => {
    if (lastFix === previous.lastFix) return;
    if (lastFix !== null) void app.settingsService.updateLastCenter(lastFix);
    void app.destinationService.handlePositionChange();
  });
  app.stores.navigation.subscribe(() => app.keepAwakeService.syncKeepAwake());
  app.stores.recording.subscribe((state, previous) => {
    app.keepAwakeService.syncKeepAwake();
    const warning = getNewRecordingWarning(
      state,
      previous,
      app.stores.settings.getState().speedUnit,
    );
    if (warning !== null) app.announcer.announceWarning(warning.title);
  });
  app.stores.settings.subscribe(({ voiceOn }, previous) => {
    if (previous.voiceOn && !voiceOn) app.announcer.stopSpeech();
  });
  app.stores.subscription.subscribe((state) => {
    app.entitlementScheduler.scheduleRefresh(state);
    app.carDisplayService.updateAccess();
  });
}
