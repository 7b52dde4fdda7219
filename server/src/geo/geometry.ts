import type { Coordinate } from '@pacenote/contract';
import { distance } from 'geokdbush';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const METERS_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const EMPTY_BOUNDS: Bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

export function getDistanceM(first: Coordinate, second: Coordinate): number {
  return distance(first.lon, first.lat, second.lon, second.lat) * 1000;
}

/** Uses a local plane, so `distanceM` must be small. */
export function offsetCoordinate(
  { lat, lon }: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const offsetDeg = distanceM / METERS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: lat + offsetDeg * Math.cos(bearing),
    lon: lon + (offsetDeg * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the smallest bounds that contain `points` and `initialBounds`. */
export function computeBounds(points: Coordinate[], initialBounds = EMPTY_BOUNDS): Bounds {
  const bounds = { ...initialBounds };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function computeBoundsCenter(points: Coordinate[]): Coordinate {
  const { west, south, east, north } = computeBounds(points);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the center of the middle segment, which unlike a vertex is never a junction. */
export function getLineMidpoint(line: Coordinate[]): Coordinate {
  const startIndex = (line.length - 1) >> 1;
  return computeBoundsCenter(line.slice(startIndex, startIndex + 2));
}

/** Returns the point nearest to the per-axis median, which outliers do not move. */
export function findCentralPoint<Point extends Coordinate>(points: Point[]): Point {
  const getMedian = (axis: keyof Coordinate): number =>
    Float64Array.from(points, (point) => point[axis]).sort()[points.length >> 1];
  const median = { lat: getMedian('lat'), lon: getMedian('lon') };
  return points.reduce((nearest, point) =>
    getDistanceM(point, median) < getDistanceM(nearest, median) ? point : nearest,
  );
}

/** Returns points along `line` that are at most `intervalM` apart and avoid its vertices. */
export function sampleLine(line: Coordinate[], intervalM: number): Coordinate[] {
  return line.slice(1).flatMap((end, index) => {
    const start = line[index];
    const sampleCount = Math.ceil(getDistanceM(start, end) / intervalM);
    return Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const fraction = (sampleIndex + 0.5) / sampleCount;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lon: start.lon + (end.lon - start.lon) * fraction,
      };
    });
  });
}
