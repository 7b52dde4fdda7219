import type { AppLifecycle } from '../types/device';

/** Runs `operation` now, or once when the app next enters the foreground. */
export function runInForeground(appLifecycle: AppLifecycle, operation: () => void): void {
  if (appLifecycle.isInForeground()) {
    operation();
    return;
  }
  const unsubscribe = appLifecycle.addChangeListener((isInForeground) => {
    if (!isInForeground) return;
    unsubscribe();
    operation();
  });
}
