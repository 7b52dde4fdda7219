import { useIsFocused, useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapLayout } from '../components/map/MapLayout';
import { MapNotice } from '../components/map/MapNotice';
import { GuidanceBanner } from '../components/navigation/GuidanceBanner';
import { NavigationButtons } from '../components/navigation/NavigationButtons';
import { StepListSheet } from '../components/navigation/StepListSheet';
import { TripBar } from '../components/navigation/TripBar';
import { TunnelPill } from '../components/navigation/TunnelPill';
import { DrivingControls } from '../components/recording/DrivingControls';
import { Button } from '../components/ui';
import { useAppStore } from '../contexts/AppContext';
import { useIsLandscape, useIsShortLayout } from '../contexts/CompactLayoutContext';
import { useCameraControls } from '../hooks/useCameraControls';
import { useRecordingPanel } from '../hooks/useRecordingPanel';
import { messages } from '../i18n';
import { radius, spacing } from '../theme';

/** Leaving this screen minimizes the trip. Only End and Done end it. */
export function NavigationScreen(): ReactElement {
  const router = useRouter();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const isShort = useIsShortLayout();
  const trip = useAppStore('navigation', (state) => state.trip);
  const camera = useCameraControls({ isDriving: true });
  const recordingPanel = useRecordingPanel(false);
  const [isStepListOpen, setIsStepListOpen] = useState(false);
  const hasEnded = trip === null;
  const hasArrived = trip?.navState.state === 'arrived';
  const [hadArrived, setHadArrived] = useState(hasArrived);

  // The step list and the recording panel would cover or displace Done.
  if (hasArrived !== hadArrived) {
    setHadArrived(hasArrived);
    setIsStepListOpen(false);
    recordingPanel.setExpanded(false);
  }

  useEffect(() => {
    if (hasEnded && isFocused) router.dismissTo('/');
  }, [hasEnded, isFocused, router]);

  // A short screen fits the recording panel or the trip bar, not both.
  const isTripBarVisible = !(isShort && recordingPanel.isExpanded);
  // In portrait, the step list would cover a part of the buttons.
  const areButtonsVisible = isLandscape || !isStepListOpen;

  return (
    <View style={styles.screen}>
      <MapLayout
        cameraMode={hasEnded ? 'free' : camera.mode}
        onGesture={camera.suspendFollowing}
        isRecordingPanelExpanded={recordingPanel.isExpanded}
        topControls={trip && <GuidanceBanner trip={trip} />}
        messages={
          <>
            <MapNotice hasRouteControls />
            {trip?.isPositionEstimated && <TunnelPill />}
          </>
        }
        buttons={trip && areButtonsVisible && <NavigationButtons camera={camera} />}
        bottomControls={<DrivingControls panel={recordingPanel} />}
        footer={
          trip &&
          isTripBarVisible && <TripBar trip={trip} onShowSteps={() => setIsStepListOpen(true)} />
        }
      >
        {camera.mode === 'free' && (
          <Button
            label={messages.map.recenter}
            icon="navigate"
            size="large"
            onPress={camera.resumeFollowing}
            style={styles.recenterButton}
          />
        )}
      </MapLayout>
      {trip && isStepListOpen && !hasArrived && (
        <StepListSheet trip={trip} onClose={() => setIsStepListOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  recenterButton: { position: 'absolute', left: 0, bottom: spacing.xl, borderRadius: radius.pill },
});
