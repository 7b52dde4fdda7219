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

  function setEnabled(shouldEnable: boolean): void {
    isEnabled = shouldEnable;
    keepAwake.setEnabled(shouldEnable).catch((error: unknown) => {
      logger.logError(`Failed to set keep-awake to ${shouldEnable}`, error);
    });
  }

  function syncKeepAwake(): void {
    const isNeeded =
      stores.recording.getState().status === 'recording' ||
      stores.navigation.getState().trip?.isGuidanceFinished === false;
    // Android can change the window flag only while the activity exists.
    if (isNeeded !== isEnabled && appLifecycle.isInForeground()) setEnabled(isNeeded);
  }

  stores.recording.subscribe(syncKeepAwake);
  stores.navigation.subscribe(syncKeepAwake);
  appLifecycle.addChangeListener((isInForeground) => {
    // Android can recreate the activity while the process runs. The new window lacks the flag,
    // and only acquiring a lock that is not held sets it.
    if (isInForeground && isEnabled) setEnabled(false);
    syncKeepAwake();
  });
}
