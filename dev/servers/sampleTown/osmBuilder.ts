import { toCoordinate } from './landmarks';
import type { Feature } from './terrain';
import type { OsmData } from '../../../server/src/osm/pbfEncoder';
import type { Point } from '../planarGeometry';

/** Assigns ids. Ways share a node where their vertices coincide, which is what joins streets. */
export class OsmBuilder {
  readonly data: OsmData = { nodes: [], ways: [], relations: [] };
  private readonly vertexIds = new Map<string, number>();

  addNode(point: Point, tags?: Feature['tags']): number {
    const id = this.data.nodes.length + 1;
    const { lat, lon } = toCoordinate(point);
    this.data.nodes.push({ id, lat, lon, tags });
    return id;
  }

  addWay({ points, tags }: Feature): number {
    const id = this.data.ways.length + 1;
    this.data.ways.push({ id, refs: points.map((point) => this.addVertex(point)), tags });
    return id;
  }

  setVertexTags(point: Point, tags: Feature['tags']): void {
    this.data.nodes[this.addVertex(point) - 1].tags = tags;
  }

  addTurnRestriction(restriction: string, fromWayId: number, via: Point, toWayId: number): void {
    this.data.relations.push({
      id: this.data.relations.length + 1,
      tags: { type: 'restriction', restriction },
      members: [
        { type: 'way', ref: fromWayId, role: 'from' },
        { type: 'node', ref: this.addVertex(via), role: 'via' },
        { type: 'way', ref: toWayId, role: 'to' },
      ],
    });
  }

  private addVertex(point: Point): number {
    const key = `${Math.round(point[0] * 1000)},${Math.round(point[1] * 1000)}`;
    const id = this.vertexIds.get(key) ?? this.addNode(point);
    this.vertexIds.set(key, id);
    return id;
  }
}
