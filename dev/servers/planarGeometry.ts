// Coordinates are meters or pixels. Turf's distance, bearing and interpolation need degrees.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

export type Point = [x: number, y: number];
export type Segment = [start: Point, end: Point];

export interface BoundingBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A position on a line and the direction of the line there, in radians from the x axis. */
export interface Pose {
  point: Point;
  angle: number;
}

/** The rounding error allowed in the fraction of a segment that ends exactly on another. */
const INTERSECTION_TOLERANCE = 1e-6;

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function translatePoint(point: Point, angle: number, distance: number): Point {
  return [point[0] + Math.cos(angle) * distance, point[1] + Math.sin(angle) * distance];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getSegments(line: Point[]): Segment[] {
  return line.slice(1).map((end, index) => [line[index], end]);
}

export function getBoundingBox(points: Point[], margin = 0): BoundingBox {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const point of points) {
    box.minX = Math.min(box.minX, point[0] - margin);
    box.minY = Math.min(box.minY, point[1] - margin);
    box.maxX = Math.max(box.maxX, point[0] + margin);
    box.maxY = Math.max(box.maxY, point[1] + margin);
  }
  return box;
}

export function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const projection = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = Math.max(0, Math.min(1, projection / (deltaX ** 2 + deltaY ** 2)));
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Twice the signed area of the triangle: positive when `point` is left of the segment. */
function getCrossProduct([start, end]: Segment, point: Point): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** The fraction of `segment` at which it meets the infinite line through `other`. */
function getCrossingFraction(segment: Segment, other: Segment): number {
  const startArea = getCrossProduct(other, segment[0]);
  return startArea / (startArea - getCrossProduct(other, segment[1]));
}

/** Unlike Turf's `lineIntersect`, it applies `INTERSECTION_TOLERANCE`, which T-junctions need. */
export function findIntersection(first: Segment, second: Segment): Point | null {
  const isOnSegment = (value: number): boolean =>
    Math.abs(value - 0.5) <= 0.5 + INTERSECTION_TOLERANCE;
  const fraction = getCrossingFraction(first, second);
  return isOnSegment(fraction) && isOnSegment(getCrossingFraction(second, first))
    ? interpolatePoint(first[0], first[1], fraction)
    : null;
}

/** `ring` can be open or closed. */
export function containsPoint(ring: Point[], point: Point): boolean {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: [[...ring, ring[0]]] });
}

/** A line that is addressed by the distance from its start. */
export class MeasuredLine {
  readonly length: number;
  private readonly vertexDistances = [0];

  constructor(private readonly points: Point[]) {
    let length = 0;
    for (const [start, end] of getSegments(points)) {
      length += getDistance(start, end);
      this.vertexDistances.push(length);
    }
    this.length = length;
  }

  getPose(distance: number): Pose {
    const { points, vertexDistances } = this;
    let index = 0;
    while (index < points.length - 2 && vertexDistances[index + 1] <= distance) index++;
    const angle = getAngle(points[index], points[index + 1]);
    return {
      point: translatePoint(points[index], angle, distance - vertexDistances[index]),
      angle,
    };
  }
}
