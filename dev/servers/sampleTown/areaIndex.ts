import RBush from 'rbush';

import { type BoundingBox, containsPoint, getBoundingBox, type Point } from '../planarGeometry';

interface IndexedRing extends BoundingBox {
  ring: Point[];
}

function toIndexedRing(ring: Point[]): IndexedRing {
  return { ring, ...getBoundingBox(ring) };
}

/** A spatial index of polygons, for overlap tests. */
export class AreaIndex {
  private readonly tree = new RBush<IndexedRing>();

  constructor(rings: Point[][]) {
    this.tree.load(rings.map(toIndexedRing));
  }

  addRing(ring: Point[]): void {
    this.tree.insert(toIndexedRing(ring));
  }

  /** Whether a vertex of `candidate` is inside an area, or a vertex of an area inside it. */
  overlapsRing(candidate: Point[]): boolean {
    const box = getBoundingBox(candidate);
    const isInCandidate = (point: Point): boolean =>
      point[0] > box.minX && point[0] < box.maxX && containsPoint(candidate, point);
    return this.tree
      .search(box)
      .some(
        ({ ring }) =>
          candidate.some((point) => containsPoint(ring, point)) || ring.some(isInCandidate),
      );
  }
}
