import type { ReactElement } from 'react';

import { FailurePage } from './FailurePage';
import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import type { StartupFailureStatus } from '../../stores/startupState';

export function StartupFailure({ status }: { status: StartupFailureStatus }): ReactElement {
  const { startupService } = useApp();
  const { databaseDamaged, databaseTooNew, startupFailed } = messages.app;

  if (status === 'databaseDamaged') {
    return (
      <FailurePage
        icon="bandage-outline"
        {...databaseDamaged}
        onRetry={() => void startupService.repairAndStartApp()}
      />
    );
  }
  return (
    <FailurePage
      icon={status === 'databaseTooNew' ? 'cloud-download-outline' : 'server-outline'}
      {...(status === 'databaseTooNew' ? databaseTooNew : startupFailed)}
      onRetry={() => void startupService.startApp()}
    />
  );
}
