import type { Coordinate } from '@pacenote/contract';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from './spherical';
import { clamp } from '../../utils/math';

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051129;

/** Web Mercator position: (0, 0) is the world's north-west corner and (1, 1) its south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectCoordinate({ lat, lon }: Coordinate): WorldPoint {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapDegrees((x - 0.5) * 360),
  };
}

export function getParallelLengthM(lat: number): number {
  return 360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getMetersPerPoint(zoom: number, lat: number): number {
  return getParallelLengthM(lat) / (TILE_SIZE * 2 ** zoom);
}
