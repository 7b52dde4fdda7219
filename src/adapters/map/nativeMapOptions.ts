import { Platform } from 'react-native';
import type { MapViewProps as NativeMapProps } from 'react-native-maps';

import type { MapProjection } from './conversions';
import { getMetersPerPoint } from '../../domain/geo';
import type { ColorScheme } from '../../types/settings';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/tileUrl';

const SHARED_OPTIONS: NativeMapProps = {
  pitchEnabled: false,
  rotateEnabled: false,
  showsCompass: false,
};

const ANDROID_OPTIONS: NativeMapProps = {
  ...SHARED_OPTIONS,
  mapType: 'none',
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  moveOnMarkerPress: false,
  toolbarEnabled: false,
};

export function getNativeMapOptions(
  colorScheme: ColorScheme,
  lat: number,
  { focalLength }: MapProjection,
): NativeMapProps {
  if (Platform.OS === 'android') return ANDROID_OPTIONS;

  // Whole degrees keep the range unchanged from one fix to the next.
  const roundedLat = Math.round(lat);
  return {
    ...SHARED_OPTIONS,
    // Where no tile has loaded, MapKit shows a grid that is either light or dark.
    userInterfaceStyle: colorScheme,
    // iOS enforces the zoom level props by setting a region, which resets the heading.
    cameraZoomRange: {
      minCenterCoordinateDistance: focalLength * getMetersPerPoint(MAX_ZOOM, roundedLat),
      maxCenterCoordinateDistance: focalLength * getMetersPerPoint(MIN_ZOOM, roundedLat),
    },
  };
}
