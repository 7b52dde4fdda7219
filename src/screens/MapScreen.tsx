import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationSheet } from '../components/destination/DestinationSheet';
import { CameraButton } from '../components/map/CameraButton';
import { MapLayout } from '../components/map/MapLayout';
import { MapNotice } from '../components/map/MapNotice';
import { MapStatusPill } from '../components/map/MapStatusPill';
import { SearchButton } from '../components/map/SearchButton';
import { DrivingControls } from '../components/recording/DrivingControls';
import { SpeedRow } from '../components/recording/SpeedRow';
import { SHEET_HANDLE_HEIGHT } from '../components/ui';
import { useApp, useAppStore } from '../contexts/AppContext';
import { useCameraControls } from '../hooks/useCameraControls';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useMapLocationUpdates } from '../hooks/useMapLocationUpdates';
import { useOpenNavigationOnTripStart } from '../hooks/useOpenNavigationOnTripStart';
import { useRecordingPanel } from '../hooks/useRecordingPanel';

export function MapScreen(): ReactElement {
  const { destinationService, settingsService } = useApp();
  const plan = useAppStore('destination', (state) => state.plan);
  const isRecording = useAppStore('recording', (state) => state.liveDrive !== null);
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  const hasLocationAccess = useAppStore('location', (state) => state.blocker === null);
  const isDriving = isRecording || hasTrip;
  const camera = useCameraControls({ isDriving, previewedPlace: plan?.place });
  const recordingPanel = useRecordingPanel(!hasTrip && hasLocationAccess);
  const [sheetContentSize, handleSheetLayout] = useLayoutSize();
  useMapLocationUpdates();
  useOpenNavigationOnTripStart();

  return (
    <View style={styles.screen}>
      <MapLayout
        cameraMode={camera.mode}
        plan={plan}
        onLongPress={(coordinate) => destinationService.dropPin(coordinate)}
        onRoutePress={(routeIndex) => destinationService.selectRoute(routeIndex)}
        onGesture={camera.suspendFollowing}
        onGestureEnd={(center) => settingsService.updateSetting('lastCenter', center)}
        hasTabBar={!plan}
        sheetHeight={plan ? sheetContentSize.height + SHEET_HANDLE_HEIGHT : 0}
        isRecordingPanelExpanded={!plan && recordingPanel.isExpanded}
        topControls={!plan && <SearchButton />}
        messages={
          <>
            <MapNotice hasRouteControls={plan !== null} />
            {!plan && <MapStatusPill />}
          </>
        }
        buttons={
          !plan && hasLocationAccess && <CameraButton camera={camera} isDriving={isDriving} />
        }
        bottomControls={
          plan ? isDriving && <SpeedRow /> : <DrivingControls panel={recordingPanel} />
        }
      />
      {plan && <DestinationSheet plan={plan} onContentLayout={handleSheetLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
