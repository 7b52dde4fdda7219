import { TILE_SIZE } from '../../../src/domain/geo/mercator';
import type { BoundingBox } from '../planarGeometry';

/** The bounds of one tile in world pixels at `zoom`. */
export interface Viewport extends BoundingBox {
  zoom: number;
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Grows `box` (world pixels at `zoom`) by `marginPx` and converts it to Web Mercator units. */
export function toMercatorBox(box: BoundingBox, zoom: number, marginPx: number): BoundingBox {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    minX: (box.minX - marginPx) / worldSizePx,
    minY: (box.minY - marginPx) / worldSizePx,
    maxX: (box.maxX + marginPx) / worldSizePx,
    maxY: (box.maxY + marginPx) / worldSizePx,
  };
}

/** The longer side of `box` (Web Mercator units), in pixels at `zoom`. */
export function getExtentPx(box: BoundingBox, zoom: number): number {
  return Math.max(box.maxX - box.minX, box.maxY - box.minY) * getWorldSizePx(zoom);
}
