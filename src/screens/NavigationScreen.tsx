import { useIsFocused, useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarUpgradePrompt } from '../components/app/CarUpgradePrompt';
import { MapLayout } from '../components/map/MapLayout';
import { GuidanceBanner } from '../components/navigation/GuidanceBanner';
import { NavigationButtons } from '../components/navigation/NavigationButtons';
import { StepListSheet } from '../components/navigation/StepListSheet';
import { ThenChip } from '../components/navigation/ThenChip';
import { TripBar } from '../components/navigation/TripBar';
import { DrivingControls } from '../components/recording/DrivingControls';
import { Button, FLOATING_BUTTON_SIZE, ToastHost } from '../components/ui';
import { useAppStore } from '../contexts/AppContext';
import { useCameraControls } from '../hooks/useCameraControls';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useHasGpsSignal } from '../hooks/useLiveSpeed';
import { messages } from '../i18n';
import { getTripStatus } from '../services/navigation/tripStatus';
import { radius, spacing } from '../theme';

/** Leaving this screen minimizes the trip. Only End and Done end it. */
export function NavigationScreen(): ReactElement {
  const router = useRouter();
  const isFocused = useIsFocused();
  const trip = useAppStore('navigation', (state) => state.trip);
  const hasGpsSignal = useHasGpsSignal();
  const camera = useCameraControls({ isDriving: true });
  const [barSize, handleBarLayout] = useLayoutSize();
  const [isStepListOpen, setIsStepListOpen] = useState(false);
  const status = trip && getTripStatus(trip, hasGpsSignal);
  const hasEnded = trip === null;

  useEffect(() => {
    if (hasEnded && isFocused) router.dismissTo('/');
  }, [hasEnded, isFocused, router]);

  return (
    <View style={styles.screen}>
      <MapLayout
        cameraMode={hasEnded ? 'free' : camera.mode}
        onGesture={camera.suspendFollowing}
        sheetHeight={barSize.height}
        topControls={trip && <GuidanceBanner trip={trip} status={status} />}
        bottomControls={
          <>
            <DrivingControls isExpandedByDefault={false} />
            <CarUpgradePrompt />
          </>
        }
      >
        {trip?.thenStep && status === null && (
          <ThenChip {...trip.thenStep} drivingSide={trip.route.drivingSide} />
        )}
        <View style={styles.toast}>
          <ToastHost />
        </View>
        {trip && <NavigationButtons camera={camera} />}
        {!camera.isFollowing && (
          <Button
            label={messages.map.recenter}
            icon="navigate"
            size="large"
            onPress={camera.resumeFollowing}
            style={styles.recenterButton}
          />
        )}
      </MapLayout>
      {trip && (
        <TripBar
          trip={trip}
          onShowSteps={() => setIsStepListOpen(true)}
          onLayout={handleBarLayout}
        />
      )}
      {trip && isStepListOpen && (
        <StepListSheet trip={trip} onClose={() => setIsStepListOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Under the banner, where it hides neither the car nor a control.
  toast: { zIndex: 1, marginRight: FLOATING_BUTTON_SIZE + spacing.sm },
  recenterButton: { position: 'absolute', left: 0, bottom: 0, borderRadius: radius.pill },
});
