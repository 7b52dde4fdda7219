import type { Coordinate } from '@pacenote/contract';
import { Fragment, type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import { BackgroundPolygon } from './BackgroundPolygon';
import { CameraAnimator } from './cameraAnimator';
import { ContentMarker } from './ContentMarker';
import { fromLatLng, getNativeZoom, toNativeCamera } from './conversions';
import { getNativeMapOptions } from './nativeMapOptions';
import { RouteShapes } from './RouteShapes';
import { useMapGestures } from './useMapGestures';
import { useMapProjection } from './useMapProjection';
import { useNativeMapKey } from './useNativeMapKey';
import { Z_INDEXES } from './zIndexes';
import type { MapViewProps } from '../../types/map';
import { consoleLogger } from '../consoleLogger';

const TILE_SIZE_PX = 512;

/** The map on react-native-maps: MapKit on iOS and Google Maps on Android, under raster tiles. */
export function PhoneMapView(props: MapViewProps): ReactElement {
  const [mapKey, handleMapReady] = useNativeMapKey(props.isHidden);
  return <NativeMap key={mapKey} {...props} onReady={handleMapReady} />;
}

function NativeMap({ onReady, ...props }: MapViewProps & { onReady: () => void }): ReactElement {
  const { backgroundColor, cameraTransition, colorScheme } = props;
  const { onGesture, onGestureEnd, onLongPress, onPress, onZoomChange } = props;
  const mapRef = useRef<MapView>(null);
  const [animator] = useState(() => new CameraAnimator());
  const [initialCamera] = useState(cameraTransition.camera);
  const [viewHeight, setViewHeight] = useState(0);
  // Android recreates its map, and reports it ready again, whenever the screen is shown again.
  const [readyCount, setReadyCount] = useState(0);
  const projection = useMapProjection(mapRef, readyCount > 0, viewHeight);
  const { containerHandlers, mapHandlers } = useMapGestures(() => {
    animator.handleGesture();
    onGesture?.();
  }, handleGestureEnd);

  useEffect(() => {
    if (readyCount === 0 || mapRef.current === null) return;
    animator.runTransition(mapRef.current, cameraTransition, projection);
    return () => animator.cancelFrame();
  }, [animator, cameraTransition, projection, readyCount]);

  function handleMapReady(): void {
    setReadyCount((count) => count + 1);
    onReady();
  }

  function handleGestureEnd(center: Coordinate): void {
    onGestureEnd?.(center);
    mapRef.current?.getCamera().then(
      (camera) => onZoomChange?.(getNativeZoom(camera, projection)),
      (error: unknown) => consoleLogger.logError('Failed to read the map camera', error),
    );
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a height of 0.
    if (layout.height > 0) setViewHeight(layout.height);
  }

  const backgroundStyle = [StyleSheet.absoluteFill, { backgroundColor }];
  return (
    <View style={backgroundStyle} onLayout={handleLayout} {...containerHandlers}>
      {viewHeight > 0 && (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialCamera={toNativeCamera(initialCamera, projection)}
          onMapReady={handleMapReady}
          onPress={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
          onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
          {...mapHandlers}
          {...getNativeMapOptions(colorScheme, cameraTransition.camera.center.lat, projection)}
        >
          {readyCount > 0 && <MapOverlays {...props} readyCount={readyCount} />}
        </MapView>
      )}
      {readyCount === 0 && <View style={backgroundStyle} />}
    </View>
  );
}

interface MapOverlaysProps extends MapViewProps {
  readyCount: number;
}

function MapOverlays({
  tileUrlTemplate,
  backgroundColor,
  route,
  alternativeRoutes,
  turnArrow,
  markers,
  readyCount,
}: MapOverlaysProps): ReactElement {
  return (
    <>
      <UrlTile
        urlTemplate={tileUrlTemplate}
        tileSize={TILE_SIZE_PX}
        shouldReplaceMapContent
        zIndex={Z_INDEXES.tiles}
      />
      {/* A recreated Android map restores each shape with the props of its first render. */}
      <Fragment key={readyCount}>
        {Platform.OS === 'android' && <BackgroundPolygon color={backgroundColor} />}
        {route && (
          <RouteShapes route={route} alternativeRoutes={alternativeRoutes} turnArrow={turnArrow} />
        )}
      </Fragment>
      {markers.map((marker, index) => (
        // Android reads a marker's zIndex only once, so that of the last marker is constant.
        <ContentMarker
          key={marker.id}
          {...marker}
          zIndex={Z_INDEXES.topMarker - (markers.length - 1 - index)}
        />
      ))}
    </>
  );
}
