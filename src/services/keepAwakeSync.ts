import type { Stores } from '../stores';
import type { AppDependencies } from '../types/dependencies';

interface Dependencies extends Pick<AppDependencies, 'appLifecycle' | 'keepAwake' | 'logger'> {
  stores: Stores;
}

/** Keeps the screen on while a recording or a trip is in progress. */
export function startKeepAwakeSync({
  appLifecycle,
  keepAwake,
  logger,
  stores,
}: Dependencies): void {
  let isEnabled = false;

  function syncKeepAwake(): void {
    const isNeeded =
      stores.recording.getState().status === 'recording' ||
      stores.navigation.getState().trip?.isGuidanceFinished === false;
    // Android can change the window flag only while the activity exists.
    if (isNeeded === isEnabled || !appLifecycle.isInForeground()) return;
    isEnabled = isNeeded;
    keepAwake.setEnabled(isNeeded).catch((error: unknown) => {
      logger.logError(`Failed to set keep-awake to ${isNeeded}`, error);
    });
  }

  stores.recording.subscribe(syncKeepAwake);
  stores.navigation.subscribe(syncKeepAwake);
  appLifecycle.addChangeListener(syncKeepAwake);
}
