import type { Coordinate } from '@pacenote/contract';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DestinationPin } from './DestinationPin';
import { POSITION_MARKER_SIZE, PositionArrow, PositionDot } from './PositionMarker';
import { RoadNameLabel } from './RoadNameLabel';
import { buildAlternativeRoute, buildMapArrow, buildMapRoute } from './routeShapes';
import { useApp } from '../../contexts/AppContext';
import type { Insets } from '../../domain/map/camera';
import { findPressedLineIndex } from '../../domain/map/lineHitTest';
import type { CameraMode } from '../../hooks/useCameraControls';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapCamera } from '../../hooks/useMapCamera';
import { type MapScene, useMapScene } from '../../hooks/useMapScene';
import { useMapTheme } from '../../hooks/useMapTheme';
import { useMapZoom } from '../../hooks/useMapZoom';
import type { RoutePlan } from '../../stores/destinationState';
import type { MapMarker, MapViewProps } from '../../types/map';
import { getTileUrlTemplate } from '../../utils/tileUrl';

export interface DrivingMapProps extends Pick<
  MapViewProps,
  'onLongPress' | 'onGesture' | 'onGestureEnd'
> {
  cameraMode: CameraMode;
  /** The edges that controls cover. */
  insets: Insets;
  /** A destination to preview instead of the trip. */
  plan?: RoutePlan | null;
  /** Receives the index in `plan.routes` of the line that was pressed. */
  onRoutePress?: (routeIndex: number) => void;
  /** Set while another screen hides the map. */
  isPaused?: boolean;
}

/** At a lower zoom the turn arrow would be shorter than its head. */
const MIN_TURN_ARROW_ZOOM = 14.5;

const ARROW_MARKER = { id: 'arrow', content: <PositionArrow /> };
const ESTIMATED_ARROW_MARKER = { id: 'estimatedArrow', content: <PositionArrow isEstimated /> };
const DOT_MARKER = { id: 'dot', content: <PositionDot />, rotationDeg: 0 };
const PIN_MARKER = { id: 'destination', content: <DestinationPin />, rotationDeg: 0 };

/** Fills its parent with the themed map, the vehicle and the route. */
export function DrivingMap({
  cameraMode,
  insets,
  plan = null,
  isPaused = false,
  onRoutePress,
  ...eventHandlers
}: DrivingMapProps): ReactElement {
  const { config, MapView } = useApp();
  const mapTheme = useMapTheme();
  const [size, handleLayout] = useLayoutSize(useWindowDimensions());
  const scene = useMapScene(plan, isPaused);
  const viewport = { ...size, insets };
  const { transition, vehicleAnchor } = useMapCamera(cameraMode, scene, viewport);
  const vehicleMarker = getVehicleMarker(scene, transition.camera.bearingDeg);
  const [zoom, setZoom] = useMapZoom(transition);
  const { route, turn } = scene;
  const isTurnArrowVisible = cameraMode !== 'overview' && zoom >= MIN_TURN_ARROW_ZOOM;
  const alternativeLines = route?.alternativeLines;
  const alternativeRoutes = useMemo(
    () => alternativeLines?.map((line) => buildAlternativeRoute(line, mapTheme)) ?? [],
    [alternativeLines, mapTheme],
  );

  function handlePress(coordinate: Coordinate): void {
    if (plan?.status !== 'ready') return;
    const lines = plan.routes.map(({ geometry }) => geometry);
    const routeIndex = findPressedLineIndex(lines, plan.selectedIndex, coordinate, zoom);
    if (routeIndex !== null) onRoutePress?.(routeIndex);
  }

  const markers: MapMarker[] = [];
  if (route) markers.push({ ...PIN_MARKER, coordinate: route.destination });
  if (vehicleMarker && !vehicleAnchor) markers.push(vehicleMarker);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        tileUrlTemplate={getTileUrlTemplate(config, mapTheme.styleRef)}
        backgroundColor={mapTheme.backgroundColor}
        colorScheme={mapTheme.colorScheme}
        cameraTransition={transition}
        route={route && buildMapRoute(route.line, route.isStale, mapTheme)}
        alternativeRoutes={alternativeRoutes}
        turnArrow={turn && isTurnArrowVisible ? buildMapArrow(turn, zoom) : null}
        markers={markers}
        onPress={handlePress}
        onZoomChange={setZoom}
        isHidden={isPaused}
        {...eventHandlers}
      />
      {/* A followed vehicle is drawn over the map, at a fixed position during camera transitions. */}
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
      {scene.vehicle?.roadName && vehicleAnchor && (
        <RoadNameLabel
          roadName={scene.vehicle.roadName}
          vehicleAnchor={vehicleAnchor}
          viewport={viewport}
        />
      )}
    </View>
  );
}

function getVehicleMarker({ vehicle }: MapScene, mapBearingDeg: number): MapMarker | null {
  if (vehicle === null) return null;
  const { coordinate, headingDeg, isEstimated } = vehicle;
  const arrowMarker = isEstimated ? ESTIMATED_ARROW_MARKER : ARROW_MARKER;
  return headingDeg === null
    ? { ...DOT_MARKER, coordinate }
    : { ...arrowMarker, coordinate, rotationDeg: headingDeg - mapBearingDeg };
}

const styles = StyleSheet.create({
  followedVehicle: {
    position: 'absolute',
    margin: -POSITION_MARKER_SIZE / 2,
    pointerEvents: 'none',
  },
});
