import type { LonLat } from '@pacenote/contract';

import type { MapCamera } from '../../types/map';
import { clamp } from '../../utils/math';
import { MIN_ZOOM } from '../../utils/tileUrl';
import {
  projectCoordinate,
  RADIANS_PER_DEGREE,
  TILE_SIZE,
  unprojectPoint,
  wrapDegrees,
} from '../geo';

export const STREET_ZOOM = 16;
const STANDSTILL_ZOOM = 17.6;
const MOTORWAY_ZOOM = 15.2;
const MOTORWAY_SPEED_KMH = 120;
/** Fraction of the height above the marker while navigating, which shows the road ahead. */
const LOOK_AHEAD_FRACTION = 0.7;
/** The visible height above the marker that `getZoomForSpeed` assumes, in points. */
const FULL_LOOK_AHEAD_HEIGHT = 240;
/** The margin around a marker or a fitted route, in points. */
const CONTENT_MARGIN = 48;
/** The margin under the marker for the road name while navigating, in points. */
const ROAD_NAME_MARGIN = 74;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map's size, and the edges that controls cover, in points. */
export interface Viewport {
  width: number;
  height: number;
  insets: Insets;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** `east` exceeds 180, or `west` is below -180, where the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getZoomForSpeed(speedKmh: number): number {
  const fraction = clamp(speedKmh / MOTORWAY_SPEED_KMH, 0, 1);
  return STANDSTILL_ZOOM + (MOTORWAY_ZOOM - STANDSTILL_ZOOM) * fraction;
}

/** The middle of the area that no control covers. */
export function getCenterAnchor({ width, height, insets }: Viewport): ScreenPoint {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: (insets.top + height - insets.bottom) / 2,
  };
}

export function getLookAheadAnchor(viewport: Viewport): ScreenPoint {
  const center = getCenterAnchor(viewport);
  const lowestY = viewport.height - viewport.insets.bottom - ROAD_NAME_MARGIN;
  return {
    x: center.x,
    y: Math.max(center.y, Math.min(viewport.height * LOOK_AHEAD_FRACTION, lowestY)),
  };
}

/**
 * From -1 to 0. Where controls leave less than `FULL_LOOK_AHEAD_HEIGHT` above `anchor`, the lower
 * zoom keeps the same length of road visible.
 */
export function getLookAheadZoomOffset(anchor: ScreenPoint, { insets }: Viewport): number {
  return Math.log2(clamp((anchor.y - insets.top) / FULL_LOOK_AHEAD_HEIGHT, 0.5, 1));
}

/** Moves `camera` so that the coordinate at its center is drawn at `anchor` instead. */
export function anchorCamera(
  camera: MapCamera,
  anchor: ScreenPoint,
  viewport: Viewport,
): MapCamera {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const right = (viewport.width / 2 - anchor.x) / worldSize;
  const down = (viewport.height / 2 - anchor.y) / worldSize;
  const sine = Math.sin(camera.bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(camera.bearingDeg * RADIANS_PER_DEGREE);
  const { x, y } = projectCoordinate(camera.center);
  const center = unprojectPoint({
    x: x + right * cosine - down * sine,
    y: y + right * sine + down * cosine,
  });
  return { ...camera, center };
}

/** `positions` must not be empty. */
export function getBounds(positions: LonLat[]): Bounds {
  const [firstLon, firstLat] = positions[0];
  const bounds = { west: firstLon, south: firstLat, east: firstLon, north: firstLat };
  for (const [lon, lat] of positions) {
    const unwrappedLon = firstLon + wrapDegrees(lon - firstLon);
    bounds.west = Math.min(bounds.west, unwrappedLon);
    bounds.east = Math.max(bounds.east, unwrappedLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** A north-up camera that shows all of `bounds` between the viewport's insets. */
export function fitBounds(bounds: Bounds, viewport: Viewport): MapCamera {
  const { width, height, insets } = viewport;
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const southEast = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  const worldSize = Math.min(
    subtractMargins(width - insets.left - insets.right) / (southEast.x - northWest.x),
    subtractMargins(height - insets.top - insets.bottom) / (southEast.y - northWest.y),
  );
  const camera = {
    center: unprojectPoint({
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    }),
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, STREET_ZOOM),
    bearingDeg: 0,
  };
  return anchorCamera(camera, getCenterAnchor(viewport), viewport);
}

function subtractMargins(length: number): number {
  return Math.max(length - 2 * CONTENT_MARGIN, CONTENT_MARGIN);
}
