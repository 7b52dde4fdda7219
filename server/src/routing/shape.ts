import polyline from '@mapbox/polyline';
import type { RouteOption } from '@pacenote/contract';

const SHAPE_PRECISION = 6;

export function decodeShape(shape: string): RouteOption['geometry'] {
  return polyline.decode(shape, SHAPE_PRECISION).map(([lat, lon]) => [lon, lat]);
}
