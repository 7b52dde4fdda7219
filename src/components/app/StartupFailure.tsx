import type { ReactElement } from 'react';

import { FailurePage } from './FailurePage';
import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { repairAndStartApp, startApp } from '../../services/startApp';
import type { StartupFailureStatus } from '../../stores/startupState';

export function StartupFailure({ status }: { status: StartupFailureStatus }): ReactElement {
  const app = useApp();
  const { databaseDamaged, databaseTooNew, startupFailed } = messages.app;

  if (status === 'databaseDamaged') {
    return (
      <FailurePage
        icon="bandage-outline"
        {...databaseDamaged}
        onRetry={() => void repairAndStartApp(app)}
      />
    );
  }
  return (
    <FailurePage
      icon={status === 'databaseTooNew' ? 'cloud-download-outline' : 'server-outline'}
      {...(status === 'databaseTooNew' ? databaseTooNew : startupFailed)}
      onRetry={() => void startApp(app)}
    />
  );
}
