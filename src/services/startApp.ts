import type { App } from './createApp';

/** Restores stored state and reports the result in the `startup` store. Call again to retry. */
export async function startApp(app: App): Promise<void> {
  app.stores.startup.setState({ status: 'starting' });
  try {
    await Promise.all([
      app.settingsService.loadSettings(),
      app.recentPlacesService.loadPlaces(),
      app.savedPlacesService.loadPlaces(),
      app.locationService.refreshAccess(),
    ]);
    await app.recordingService.recoverDrives();
    await app.navigationService.loadResumableRoute();
  } catch (error) {
    app.logger.logError('Failed to restore stored state at startup', error);
    app.stores.startup.setState({ status: 'failed' });
    return;
  }
  app.stores.startup.setState({ status: 'ready' });
  app.destinationService.startListening();
  app.carDisplayService.startListening();
  await app.subscriptionService.refreshEntitlement();
}
