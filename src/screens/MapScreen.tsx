import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationSheet } from '../components/destination/DestinationSheet';
import { CompassButton } from '../components/map/CompassButton';
import { MapLayout } from '../components/map/MapLayout';
import { MapNotice } from '../components/map/MapNotice';
import { MapStatusPill } from '../components/map/MapStatusPill';
import { SearchButton } from '../components/map/SearchButton';
import { SpeedBadge } from '../components/map/SpeedBadge';
import { DrivingControls } from '../components/recording/DrivingControls';
import { IconButton, SHEET_HANDLE_HEIGHT, ToastHost } from '../components/ui';
import { useApp, useAppStore } from '../contexts/AppContext';
import { useCameraControls } from '../hooks/useCameraControls';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useMapLocationUpdates } from '../hooks/useMapLocationUpdates';
import { useOpenNavigationOnTripStart } from '../hooks/useOpenNavigationOnTripStart';
import { messages } from '../i18n';

export function MapScreen(): ReactElement {
  const { destinationService, settingsService } = useApp();
  const plan = useAppStore('destination', (state) => state.plan);
  const isRecording = useAppStore('recording', (state) => state.liveDrive !== null);
  const hasTrip = useAppStore('navigation', (state) => state.trip !== null);
  const hasLocationAccess = useAppStore('location', (state) => state.blocker === null);
  const isDriving = isRecording || hasTrip;
  const camera = useCameraControls({ isDriving, previewedPlace: plan?.place });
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
        sheetHeight={plan ? sheetContentSize.height + SHEET_HANDLE_HEIGHT : 0}
        topControls={
          plan ? (
            isDriving && <SpeedBadge />
          ) : (
            <>
              <SearchButton />
              <MapNotice />
            </>
          )
        }
        bottomControls={
          !plan && <DrivingControls isExpandedByDefault={!hasTrip && hasLocationAccess} />
        }
      >
        {!plan && (
          <>
            <MapStatusPill />
            {hasLocationAccess && (
              <View style={styles.cameraButton}>
                {isDriving && camera.isFollowing ? (
                  <CompassButton
                    isNorthUp={camera.mode === 'northUp'}
                    onPress={camera.toggleNorthUp}
                  />
                ) : (
                  <IconButton
                    isFloating
                    icon="locate"
                    color={camera.isFollowing ? 'primaryLabel' : 'onSurface'}
                    label={messages.map.recenter}
                    onPress={camera.resumeFollowing}
                  />
                )}
              </View>
            )}
          </>
        )}
        <View style={styles.toast}>
          <ToastHost />
        </View>
      </MapLayout>
      {plan && <DestinationSheet plan={plan} onContentLayout={handleSheetLayout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  cameraButton: { position: 'absolute', right: 0, bottom: 0 },
});
