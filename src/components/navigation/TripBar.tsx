import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrivalSummary } from './ArrivalSummary';
import { TrackingProgress } from './TrackingProgress';
import { TripEstimates } from './TripEstimates';
import { useApp } from '../../contexts/AppContext';
import { useIsCompactLayout } from '../../contexts/CompactLayoutContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import { radius, spacing, touchTarget } from '../../theme';
import { Button, Card, IconButton, Label } from '../ui';

interface TripBarProps {
  trip: Trip;
  onShowSteps: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Navigation's bottom bar, which becomes the arrival card. */
export function TripBar({ trip, onShowSteps, onLayout }: TripBarProps): ReactElement {
  const { navigationService } = useApp();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isCompact = useIsCompactLayout();
  // End appears where Start was.
  const areTouchesBlocked = useDoubleTapGuard('end', 'start');
  const hasArrived = trip.navState.state === 'arrived';
  const text = messages.navigation;

  return (
    <Card
      variant="floating"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={onLayout}
    >
      {trip.route.tracking && <TrackingProgress percent={trip.navState.percent} />}
      {hasArrived && !trip.isGuidanceFinished && (
        <Label color="success" numberOfLines={1}>
          {text.arriving(trip.route.destLabel)}
        </Label>
      )}
      <View style={[styles.row, areTouchesBlocked && styles.touchesBlocked]}>
        {trip.isGuidanceFinished ? (
          <ArrivalSummary route={trip.route} />
        ) : (
          <>
            <TripEstimates trip={trip} />
            <IconButton
              icon="chevron-down"
              label={text.minimize}
              onPress={goBack}
              style={styles.iconButton}
            />
            <IconButton
              icon="list"
              label={text.steps}
              onPress={onShowSteps}
              style={styles.iconButton}
            />
          </>
        )}
        <Button
          label={hasArrived ? messages.common.done : text.end}
          variant={hasArrived ? 'filled' : 'destructive'}
          size="large"
          onPress={() => navigationService.endTrip()}
          style={isCompact && styles.compactButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative offsets put the side and bottom outlines off screen.
  bar: {
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: -1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconButton: { height: touchTarget.driving, borderRadius: radius.button },
  compactButton: { paddingHorizontal: spacing.lg },
  touchesBlocked: { pointerEvents: 'box-only' },
});
