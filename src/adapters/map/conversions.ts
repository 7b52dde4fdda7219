import type { Coordinate } from '@pacenote/contract';
import type { Camera, LatLng } from 'react-native-maps';

import {
  METERS_PER_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  TILE_SIZE,
  wrapDegrees,
} from '../../domain/geo';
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

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: wrapDegrees(longitude) };
}

export function getParallelLengthM(lat: number): number {
  return 360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getMetersPerPoint(zoom: number, lat: number): number {
  return getParallelLengthM(lat) / (TILE_SIZE * 2 ** zoom);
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
