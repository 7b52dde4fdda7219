import polyline from '@mapbox/polyline';
import type { RouteOption } from '@pacenote/contract';

export type Geometry = RouteOption['geometry'];

const SHAPE_PRECISION = 6;

export function decodeShape(shape: string): Geometry {
  return polyline.decode(shape, SHAPE_PRECISION).map((latLon) => [latLon[1], latLon[0]]);
}
