import type { Coordinate, LonLat } from '@pacenote/contract';
import { Platform } from 'react-native';
import type { Camera, LatLng } from 'react-native-maps';

import { getMetersPerPoint, offsetCoordinate, wrapDegrees } from '../../domain/geo';
import type { MapCamera } from '../../types/map';

/** How the native map draws a camera. Both values are in points. */
export interface MapProjection {
  /** The camera's altitude divided by the meters that one point covers. */
  focalLength: number;
  /** How far below the middle of the view the camera's center is drawn. */
  centerOffsetY: number;
}

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLngs(positions: LonLat[]): LatLng[] {
  return positions.map(([longitude, latitude]) => ({ latitude, longitude }));
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: wrapDegrees(longitude) };
}

/** Android reads `zoom` and iOS reads `altitude`. */
export function toNativeCamera(
  { center, zoom, bearingDeg }: MapCamera,
  { focalLength, centerOffsetY }: MapProjection,
): Camera {
  const metersPerPoint = getMetersPerPoint(zoom, center.lat);
  return {
    center: toLatLng(offsetCoordinate(center, bearingDeg + 180, centerOffsetY * metersPerPoint)),
    heading: bearingDeg,
    pitch: 0,
    zoom,
    altitude: focalLength * metersPerPoint,
  };
}

/** The inverse of `toNativeCamera` for the zoom. */
export function getNativeZoom(
  { center, zoom = 0, altitude = 0 }: Camera,
  { focalLength }: MapProjection,
): number {
  if (Platform.OS === 'android') return zoom;
  return Math.log2((focalLength * getMetersPerPoint(0, center.latitude)) / altitude);
}
