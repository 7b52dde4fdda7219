import { getAngle, getDistance, getSegments, type Point, translatePoint } from '../planarGeometry';

const VERTEX_SPACING_M = 16;

/** A cubic Hermite spline through `controlPoints`. Repeat the first point last to close it. */
export function createSpline(...controlPoints: Point[]): Point[] {
  const lastIndex = controlPoints.length - 1;
  const isClosed = getDistance(controlPoints[0], controlPoints[lastIndex]) === 0;
  const tangentAngles = controlPoints.map((point, index) =>
    getAngle(
      controlPoints[index - 1] ?? (isClosed ? controlPoints[lastIndex - 1] : point),
      controlPoints[index + 1] ?? (isClosed ? controlPoints[1] : point),
    ),
  );
  const points = getSegments(controlPoints).flatMap(([start, end], index) => {
    const lengthM = getDistance(start, end);
    const startHandle = translatePoint(start, tangentAngles[index], lengthM / 3);
    const endHandle = translatePoint(end, tangentAngles[index + 1], -lengthM / 3);
    const stepCount = Math.ceil(lengthM / VERTEX_SPACING_M);
    return Array.from({ length: stepCount }, (_, step) =>
      evaluateBezier([start, startHandle, endHandle, end], step / stepCount),
    );
  });
  return [...points, controlPoints[lastIndex]];
}

function evaluateBezier(handles: Point[], t: number): Point {
  const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  return handles.reduce<Point>(
    (sum, [x, y], index) => [sum[0] + x * weights[index], sum[1] + y * weights[index]],
    [0, 0],
  );
}

/** Shifts each vertex to the left of the line by `getOffsetM(vertex)`. */
export function offsetLine(line: Point[], getOffsetM: (point: Point) => number): Point[] {
  return line.map((point, index) => {
    const angle = getAngle(line[index - 1] ?? point, line[index + 1] ?? point);
    return translatePoint(point, angle + Math.PI / 2, getOffsetM(point));
  });
}

/** A closed counterclockwise ring. `roughness` 0 is an exact ellipse; 0.1 is a natural outline. */
export function createEllipse(
  [x, y]: Point,
  [radiusX, radiusY]: [number, number],
  roughness = 0,
): Point[] {
  const vertexCount = Math.ceil(24 + radiusX / 3);
  const ring = Array.from({ length: vertexCount }, (_, index): Point => {
    const angle = (index / vertexCount) * 2 * Math.PI;
    const noise = Math.sin(2 * angle + x) + Math.sin(3 * angle + y) + Math.sin(7 * angle) / 3;
    const scale = 1 + roughness * noise;
    return [x + Math.cos(angle) * radiusX * scale, y + Math.sin(angle) * radiusY * scale];
  });
  return [...ring, ring[0]];
}
