import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SheetBody } from './SheetBody';
import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { isRetryable } from '../../services/navigation/routeSummary';
import type { ApiFailure } from '../../types/api';
import { Button, Card, IconMessage } from '../ui';

export function RouteFailure({ failure }: { failure: ApiFailure }): ReactElement {
  const { destinationService } = useApp();
  const router = useRouter();

  function openSearch(): void {
    destinationService.clearPlan();
    router.navigate('/search');
  }

  const button = isRetryable(failure) ? (
    <Button
      label={messages.common.retry}
      icon="refresh"
      size="large"
      onPress={() => void destinationService.retryRoute()}
    />
  ) : (
    <Button
      label={messages.destination.chooseAnotherPlace}
      size="large"
      onPress={openSearch}
      style={styles.longButton}
    />
  );

  return (
    // No other place has a route from this origin. The plan updates when the car has moved.
    <SheetBody action={failure !== 'noRoadNearOrigin' && button}>
      <Card variant="inset">
        <IconMessage
          icon="alert-circle-outline"
          tone="error"
          {...messages.navigation.routeFailures[failure]}
        />
      </Card>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  longButton: { paddingHorizontal: 0 },
});
