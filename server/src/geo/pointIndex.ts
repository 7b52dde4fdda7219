import type { Coordinate } from '@pacenote/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

const POINTS_PER_LEAF = 8;

/** Static nearest-neighbor index by great-circle distance. */
export class PointIndex<Point extends Coordinate> {
  private readonly tree: KDBush;

  constructor(private readonly points: Point[]) {
    this.tree = new KDBush(points.length, POINTS_PER_LEAF);
    for (const { lon, lat } of points) this.tree.add(lon, lat);
    this.tree.finish();
  }

  findNearest({ lon, lat }: Coordinate, maxDistanceM: number): Point | undefined {
    const [pointIndex] = around(this.tree, lon, lat, 1, maxDistanceM / 1000);
    return pointIndex === undefined ? undefined : this.points[pointIndex];
  }

  findWithin({ lon, lat }: Coordinate, maxDistanceM: number): Point[] {
    const pointIndexes = around(this.tree, lon, lat, Infinity, maxDistanceM / 1000);
    return pointIndexes.map((pointIndex) => this.points[pointIndex]);
  }
}
