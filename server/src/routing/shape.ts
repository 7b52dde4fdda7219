import type { Coordinate } from '@pacenote/contract';

/** The points of a path, in microdegrees. */
export interface Points {
  lats: number[];
  lons: number[];
}

const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT;

/** Decodes Valhalla's `shape`, an encoded polyline with 6 decimals, without converting to doubles. */
export function decodeShape(shape: string): Points {
  const points: Points = { lats: [], lons: [] };
  let zigzagDelta = 0;
  let shift = 0;
  for (let index = 0; index < shape.length; index++) {
    const chunk = shape.charCodeAt(index) - CHARACTER_OFFSET;
    zigzagDelta |= (chunk & ~CONTINUATION_BIT) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk & CONTINUATION_BIT) continue;

    const values = points.lats.length === points.lons.length ? points.lats : points.lons;
    const previous = values.length === 0 ? 0 : values[values.length - 1];
    values.push(previous + ((zigzagDelta >> 1) ^ -(zigzagDelta & 1)));
    zigzagDelta = 0;
    shift = 0;
  }
  return points;
}

export function slicePoints({ lats, lons }: Points, startIndex: number, endIndex?: number): Points {
  return { lats: lats.slice(startIndex, endIndex), lons: lons.slice(startIndex, endIndex) };
}

export function listCoordinates({ lats, lons }: Points): Coordinate[] {
  return lats.map((lat, index) => ({ lat: lat / 1_000_000, lon: lons[index] / 1_000_000 }));
}
