import type { Stores } from '../stores';
import type { AppDependencies } from '../types/dependencies';

interface Dependencies extends Pick<AppDependencies, 'appLifecycle' | 'keepAwake' | 'logger'> {
  stores: Stores;
}

/** Keeps the screen on while a recording or a trip is in progress. */
export class KeepAwakeService {
  private isEnabled = false;

  constructor(private readonly dependencies: Dependencies) {}

  syncKeepAwake(): void {
    const { appLifecycle, stores } = this.dependencies;
    const isNeeded =
      stores.recording.getState().status === 'recording' ||
      stores.navigation.getState().trip?.isGuidanceFinished === false;
    // Android can change the window flag only while the activity exists.
    if (isNeeded !== this.isEnabled && appLifecycle.isInForeground()) this.setEnabled(isNeeded);
  }

  handleLifecycleChange(isInForeground: boolean): void {
    // Android can recreate the activity while the process runs. The new window lacks the flag,
    // and only acquiring a lock that is not held sets it.
    if (isInForeground && this.isEnabled) this.setEnabled(false);
    this.syncKeepAwake();
  }

  private setEnabled(isEnabled: boolean): void {
    const { keepAwake, logger } = this.dependencies;
    this.isEnabled = isEnabled;
    keepAwake.setEnabled(isEnabled).catch((error: unknown) => {
      logger.logError(`Failed to set keep-awake to ${isEnabled}`, error);
    });
  }
}
