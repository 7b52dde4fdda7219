import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrivalSummary } from './ArrivalSummary';
import { StopRecordingButton } from './StopRecordingButton';
import { TrackingProgress } from './TrackingProgress';
import { TripEstimates } from './TripEstimates';
import { useApp } from '../../contexts/AppContext';
import { useIsCompactLayout, useIsLandscape } from '../../contexts/CompactLayoutContext';
import { useAreControlsCondensed } from '../../contexts/CondensedControlsContext';
import { useGoBack } from '../../hooks/useGoBack';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import { radius, SCREEN_MARGIN, spacing, touchTarget } from '../../theme';
import { Button, Card, IconButton, Label } from '../ui';

interface TripBarProps {
  trip: Trip;
  onShowSteps: () => void;
}

/** Navigation's bottom bar, which becomes the arrival card. */
export function TripBar({ trip, onShowSteps }: TripBarProps): ReactElement {
  const { navigationService } = useApp();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isCompact = useIsCompactLayout();
  const isLandscape = useIsLandscape();
  const isCondensed = useAreControlsCondensed();
  const hasArrived = trip.navState.state === 'arrived';
  // In the side column, the arrival card needs the height of the progress bar.
  const isProgressVisible = trip.route.tracking && !isCondensed && !(isLandscape && hasArrived);
  const text = messages.navigation;

  return (
    <Card
      variant="floating"
      style={
        isLandscape
          ? styles.floatingBar
          : [styles.dockedBar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]
      }
    >
      {isProgressVisible && <TrackingProgress percent={trip.navState.percent} />}
      {hasArrived && !trip.isGuidanceFinished && (
        <Label color="success" numberOfLines={1}>
          {text.arriving(trip.route.destLabel)}
        </Label>
      )}
      <View style={[styles.row, isCompact && styles.compactRow]}>
        {trip.isGuidanceFinished ? (
          <ArrivalSummary tripDistanceM={trip.tripDistanceM} />
        ) : (
          <>
            <TripEstimates trip={trip} />
            <IconButton
              icon="chevron-down"
              label={text.minimize}
              onPress={goBack}
              style={styles.iconButton}
            />
            {!hasArrived && (
              <IconButton
                icon="list"
                label={text.steps}
                onPress={onShowSteps}
                style={styles.iconButton}
              />
            )}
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
      {hasArrived && !isCondensed && (
        <StopRecordingButton isGuidanceFinished={trip.isGuidanceFinished} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  floatingBar: { gap: spacing.xs, padding: 6, paddingLeft: spacing.md },
  // The negative margins span the screen, with the side and bottom outlines off it.
  dockedBar: {
    marginHorizontal: -SCREEN_MARGIN - 1,
    marginBottom: -1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconButton: { height: touchTarget.driving, borderRadius: radius.button },
  compactRow: { gap: 6 },
  compactButton: { minWidth: 60, paddingHorizontal: spacing.md },
});
