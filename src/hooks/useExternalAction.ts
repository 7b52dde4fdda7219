import { useApp } from '../contexts/AppContext';
import { messages } from '../i18n';
import type { OperatingSystem } from '../types/device';

type ExternalAction = (operatingSystem: OperatingSystem) => Promise<void>;

/** Returns a function that opens a link or a system page, and shows a toast when that fails. */
export function useExternalAction(): (action: ExternalAction) => void {
  const { logger, operatingSystem, toastService } = useApp();

  return (action) => {
    action(operatingSystem).catch((error: unknown) => {
      logger.logError('Failed to open an external page', error);
      toastService.showToast({ message: messages.common.openFailed, tone: 'error' });
    });
  };
}
