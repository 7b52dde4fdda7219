import RBush from 'rbush';

import {
  type BoundingBox,
  findIntersection,
  getAngle,
  getBoundingBox,
  getDistance,
  getDistanceToSegment,
  getSegments,
  type Point,
  type Segment,
} from '../planarGeometry';

interface IndexedSegment extends BoundingBox {
  segment: Segment;
  angle: number;
  line: Point[];
}

/** A spatial index of the segments of lines and rings. */
export class SegmentIndex {
  private readonly tree = new RBush<IndexedSegment>();

  constructor(lines: Point[][]) {
    this.tree.load(lines.flatMap(toIndexedSegments));
  }

  addLine(line: Point[]): void {
    for (const entry of toIndexedSegments(line)) this.tree.insert(entry);
  }

  findWithin(point: Point, radiusM: number): IndexedSegment[] {
    return this.tree
      .search(getBoundingBox([point], radiusM))
      .filter(({ segment }) => getDistanceToSegment(point, segment) < radiusM);
  }

  /** Where `segment` meets lines other than `ignoredLine`, nearest to its start first. */
  findIntersections(segment: Segment, ignoredLine?: Point[]): Point[] {
    return this.tree
      .search(getBoundingBox(segment, 0.01))
      .filter(({ line }) => line !== ignoredLine)
      .map((entry) => findIntersection(segment, entry.segment))
      .filter((point) => point !== null)
      .sort((first, second) => getDistance(segment[0], first) - getDistance(segment[0], second));
  }
}

function toIndexedSegments(line: Point[]): IndexedSegment[] {
  return getSegments(line).map((segment) => ({
    segment,
    angle: getAngle(...segment),
    line,
    ...getBoundingBox(segment),
  }));
}
