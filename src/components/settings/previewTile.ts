import type { Coordinate } from '@pacenote/contract';

import { projectCoordinate } from '../../domain/geo';
import type { TileIndex } from '../../utils/tileUrl';

const PREVIEW_ZOOM = 15;

/** The one tile that contains `center`, so each preview costs a single request. */
export function getPreviewTileIndex(center: Coordinate): TileIndex {
  const { x, y } = projectCoordinate(center);
  const tileCount = 2 ** PREVIEW_ZOOM;
  return { z: PREVIEW_ZOOM, x: Math.floor(x * tileCount), y: Math.floor(y * tileCount) };
}
