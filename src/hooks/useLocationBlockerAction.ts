import { useExternalAction } from './useExternalAction';
import { useApp } from '../contexts/AppContext';
import { messages } from '../i18n';
import type { LocationBlocker } from '../types/location';

/** Returns a function that maps a `LocationBlocker` to the action that resolves it. */
export function useLocationBlockerAction(): (blocker: LocationBlocker) => {
  label: string;
  onPress: () => void;
} {
  const { locationService } = useApp();
  const runExternalAction = useExternalAction();

  function resolveBlocker(blocker: LocationBlocker): void {
    if (blocker === 'undetermined') {
      void locationService.requestForegroundPermission();
    } else if (blocker === 'servicesOff') {
      runExternalAction((operatingSystem) => operatingSystem.openLocationSettings());
    } else {
      runExternalAction((operatingSystem) => operatingSystem.openAppSettings());
    }
  }

  return (blocker) => ({
    label: messages.map.locationBlockers[blocker].action,
    onPress: () => resolveBlocker(blocker),
  });
}
