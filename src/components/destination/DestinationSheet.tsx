import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingLocation } from './MissingLocation';
import { RouteOptions } from './RouteOptions';
import { useApp } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import type { RoutePlan } from '../../stores/destinationState';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { Button, Card, IconMessage, Sheet, SheetHeader } from '../ui';

interface DestinationSheetProps {
  plan: RoutePlan;
  /** Measures the sheet below its handle. */
  onContentLayout: (event: LayoutChangeEvent) => void;
}

export function DestinationSheet({ plan, onContentLayout }: DestinationSheetProps): ReactElement {
  const { destinationService } = useApp();
  const insets = useSafeAreaInsets();

  function closeSheet(): void {
    destinationService.clearPlan();
  }

  return (
    <Sheet onClose={closeSheet}>
      <BottomSheetView onLayout={onContentLayout}>
        <SheetHeader title={plan.place.name} subtitle={plan.place.address} onClose={closeSheet} />
        <View style={[styles.body, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          {plan.status === 'noLocation' && <MissingLocation />}
          {plan.status === 'failed' && (
            <>
              <Card variant="inset">
                <IconMessage
                  icon="alert-circle-outline"
                  tone="error"
                  {...messages.navigation.routeFailures[plan.failure]}
                />
              </Card>
              <Button
                label={messages.common.retry}
                icon="refresh"
                size="large"
                onPress={() => destinationService.retryRoute()}
              />
            </>
          )}
          {(plan.status === 'routing' || plan.status === 'ready') && (
            <RouteOptions
              route={plan.status === 'ready' ? plan.routes[plan.selectedIndex] : null}
            />
          )}
        </View>
      </BottomSheetView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
