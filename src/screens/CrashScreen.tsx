import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { FailurePage } from '../components/app/FailurePage';
import { useApp } from '../contexts/AppContext';
import { messages } from '../i18n';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logger } = useApp();

  useEffect(() => {
    logger.logError('A screen failed to render', error);
  }, [error, logger]);

  return <FailurePage icon="construct-outline" {...messages.app.crash} onRetry={retry} />;
}
