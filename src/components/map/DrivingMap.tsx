import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DestinationPin } from './DestinationPin';
import { POSITION_MARKER_SIZE, PositionArrow, PositionDot } from './PositionMarker';
import { useApp } from '../../contexts/AppContext';
import type { Insets } from '../../domain/map/camera';
import type { CameraMode } from '../../hooks/useCameraControls';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapCamera } from '../../hooks/useMapCamera';
import { type MapScene, useMapScene } from '../../hooks/useMapScene';
import { useMapTheme } from '../../hooks/useMapTheme';
import type { RoutePlan } from '../../stores/destinationState';
import { type MapTheme, routeLineWidth, staleRouteColors } from '../../theme';
import type { MapMarker, MapRoute, MapViewProps } from '../../types/map';
import { getTileUrlTemplate } from '../../utils/tileUrl';

export interface DrivingMapProps extends Pick<
  MapViewProps,
  'onLongPress' | 'onGesture' | 'onGestureEnd'
> {
  cameraMode: CameraMode;
  /** The edges that controls cover. */
  insets: Insets;
  /** A destination to preview in place of the trip. */
  plan?: RoutePlan | null;
  /** Set while another screen hides the map. */
  isPaused?: boolean;
}

const ARROW_MARKER = { id: 'arrow', content: <PositionArrow /> };
const DOT_MARKER = { id: 'dot', content: <PositionDot />, rotationDeg: 0 };
const PIN_MARKER = { id: 'destination', content: <DestinationPin />, rotationDeg: 0 };

/** Fills its parent with the themed map, the vehicle and the route. */
export function DrivingMap({
  cameraMode,
  insets,
  plan = null,
  isPaused = false,
  ...eventHandlers
}: DrivingMapProps): ReactElement {
  const { config, MapView } = useApp();
  const mapTheme = useMapTheme();
  const [size, handleLayout] = useLayoutSize(useWindowDimensions());
  const scene = useMapScene(plan, isPaused);
  const { transition, vehicleAnchor } = useMapCamera(cameraMode, scene, { ...size, insets });
  const vehicleMarker = getVehicleMarker(scene, transition.camera.bearingDeg);

  const markers: MapMarker[] = [];
  if (scene.route) markers.push({ ...PIN_MARKER, coordinate: scene.route.destination });
  if (vehicleMarker && !vehicleAnchor) markers.push(vehicleMarker);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        tileUrlTemplate={getTileUrlTemplate(config, mapTheme.styleRef)}
        backgroundColor={mapTheme.backgroundColor}
        colorScheme={mapTheme.colorScheme}
        cameraTransition={transition}
        route={getMapRoute(scene, mapTheme)}
        markers={markers}
        {...eventHandlers}
      />
      {/* A followed vehicle is drawn over the map, where it stays still while the map glides. */}
      {vehicleMarker && vehicleAnchor && (
        <View
          style={[
            styles.followedVehicle,
            {
              left: vehicleAnchor.x,
              top: vehicleAnchor.y,
              transform: [{ rotate: `${vehicleMarker.rotationDeg}deg` }],
            },
          ]}
        >
          {vehicleMarker.content}
        </View>
      )}
    </View>
  );
}

function getVehicleMarker({ vehicle }: MapScene, mapBearingDeg: number): MapMarker | null {
  if (vehicle === null) return null;
  const { coordinate, headingDeg } = vehicle;
  return headingDeg === null
    ? { ...DOT_MARKER, coordinate }
    : { ...ARROW_MARKER, coordinate, rotationDeg: headingDeg - mapBearingDeg };
}

function getMapRoute({ route }: MapScene, mapTheme: MapTheme): MapRoute | null {
  if (route === null) return null;
  const { routeColor, casingColor } = route.isStale ? staleRouteColors : mapTheme;
  return {
    line: route.line,
    color: routeColor,
    casingColor,
    width: routeLineWidth.line,
    casingWidth: routeLineWidth.casing,
  };
}

const styles = StyleSheet.create({
  followedVehicle: {
    position: 'absolute',
    margin: -POSITION_MARKER_SIZE / 2,
    pointerEvents: 'none',
  },
});
