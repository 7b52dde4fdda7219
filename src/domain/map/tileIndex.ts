import type { Coordinate } from '@pacenote/contract';

import type { TileIndex } from '../../utils/tileUrl';
import { projectCoordinate } from '../geo';

/** The tile that contains `coordinate`. */
export function getTileIndex(coordinate: Coordinate, zoom: number): TileIndex {
  const { x, y } = projectCoordinate(coordinate);
  const tileCount = 2 ** zoom;
  return { z: zoom, x: Math.floor(x * tileCount), y: Math.floor(y * tileCount) };
}
