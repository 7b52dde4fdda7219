import { Platform } from 'react-native';
import type { MapViewProps as NativeMapProps } from 'react-native-maps';

import { getMetersPerPoint, type MapProjection } from './conversions';
import { mapThemes } from '../../theme';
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
  backgroundColor: string,
  lat: number,
  { focalLength }: MapProjection,
): NativeMapProps {
  if (Platform.OS === 'android') return ANDROID_OPTIONS;

  const theme = Object.values(mapThemes).find((theme) => theme.backgroundColor === backgroundColor);
  // Whole degrees keep the range unchanged from one fix to the next.
  const roundedLat = Math.round(lat);
  return {
    ...SHARED_OPTIONS,
    // Where no tile has loaded, MapKit shows a grid that is either light or dark.
    userInterfaceStyle: theme?.colorScheme,
    // iOS enforces the zoom level props by setting a region, which resets the heading.
    cameraZoomRange: {
      minCenterCoordinateDistance: focalLength * getMetersPerPoint(MAX_ZOOM, roundedLat),
      maxCenterCoordinateDistance: focalLength * getMetersPerPoint(MIN_ZOOM, roundedLat),
    },
  };
}
