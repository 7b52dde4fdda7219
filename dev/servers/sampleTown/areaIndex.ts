import RBush from 'rbush';

import { type BoundingBox, containsPoint, getBoundingBox, type Point } from '../planarGeometry';

/** A spatial index of the ground that is already taken. */
export class AreaIndex {
  private readonly tree = new RBush<BoundingBox & { ring: Point[] }>();

  constructor(rings: Point[][]) {
    for (const ring of rings) this.addRing(ring);
  }

  addRing(ring: Point[]): void {
    const { minX, minY, maxX, maxY } = getBoundingBox(ring);
    this.tree.insert({ minX, minY, maxX, maxY, ring });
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
