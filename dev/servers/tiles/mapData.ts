import type { Coordinate } from '@pacenote/contract';
import RBush from 'rbush';

import {
  type AreaClass,
  classifyArea,
  classifyLine,
  classifyPoint,
  type LineClass,
  type PointClass,
} from './classification';
import { joinWays } from './joinWays';
import { groupBy } from '../../../server/src/groupBy';
import { CoordinateTable } from '../../../server/src/osm/coordinateTable';
import {
  type OsmElement,
  type OsmRelation,
  type OsmTags,
  readOsmElements,
} from '../../../server/src/osm/pbfReader';
import { projectCoordinate } from '../../../src/domain/geo/mercator';
import { type BoundingBox, getBoundingBox, type Point } from '../planarGeometry';

/** Geometry is in Web Mercator units, from 0 to 1 across the world. */
export interface MapFeature extends BoundingBox {
  id: number;
  kind: AreaClass | LineClass;
  /** One line, or the rings of an area under the even-odd rule. */
  lines: Point[][];
  level: 'tunnel' | 'ground' | 'bridge';
  isOneWay: boolean;
}

export interface LabelSource extends BoundingBox {
  id: number;
  kind: AreaClass | LineClass | PointClass;
  text: string;
  icon?: string;
  /** The text follows this line. Without it, the text is centered in the bounding box. */
  line?: Point[];
}

export interface MapData {
  features: RBush<MapFeature>;
  labelSources: RBush<LabelSource>;
}

function toMercatorPoint(coordinate: Coordinate): Point {
  const { x, y } = projectCoordinate(coordinate);
  return [x, y];
}

function getLevel({ bridge = 'no', tunnel = 'no' }: OsmTags): MapFeature['level'] {
  if (bridge !== 'no') return 'bridge';
  return tunnel === 'no' ? 'ground' : 'tunnel';
}

class MapDataCollector {
  private readonly nodeCoordinates = new CoordinateTable();
  private readonly wayRefs = new Map<number, number[]>();
  private readonly namedWays: { kind: LineClass; text: string; refs: number[] }[] = [];
  private readonly features: MapFeature[] = [];
  private readonly labelSources: LabelSource[] = [];

  addElement(element: OsmElement): void {
    const { tags } = element;
    if (element.type === 'node') {
      this.nodeCoordinates.add(element.id, element);
      if (tags) this.addCenteredLabel(tags, [toMercatorPoint(element)]);
    } else if (element.type === 'way') {
      this.wayRefs.set(element.id, element.refs);
      if (tags) this.addWay(tags, element.refs);
    } else if (tags?.type === 'multipolygon') {
      this.addMultipolygon(tags, element.members);
    }
  }

  buildIndexes(): MapData {
    for (const ways of groupBy(this.namedWays, (way) => `${way.kind}/${way.text}`).values()) {
      const { kind, text } = ways[0];
      for (const line of this.resolveLines(joinWays(ways.map(({ refs }) => refs)))) {
        this.addLabelSource({ kind, text, line }, line);
      }
    }
    return {
      features: new RBush<MapFeature>().load(this.features),
      labelSources: new RBush<LabelSource>().load(this.labelSources),
    };
  }

  private addWay(tags: OsmTags, refs: number[]): void {
    const kind = tags.area === 'yes' ? undefined : classifyLine(tags);
    if (!kind) {
      if (refs[0] === refs[refs.length - 1]) this.addArea(tags, [refs]);
      return;
    }
    // `footway` marks sidewalks and crossings, which only repeat the street beside them.
    if (tags.footway) return;
    this.addFeature(kind, tags, this.resolveLines([refs]));
    if (tags.name) this.namedWays.push({ kind, text: tags.name, refs });
  }

  private addMultipolygon(tags: OsmTags, members: OsmRelation['members']): void {
    const ways = members
      .map(({ type, ref }) => (type === 'way' ? this.wayRefs.get(ref) : undefined))
      .filter((refs) => refs !== undefined);
    this.addArea(tags, joinWays(ways));
  }

  private addArea(tags: OsmTags, ringRefs: number[][]): void {
    const kind = classifyArea(tags);
    const rings = this.resolveLines(ringRefs);
    if (kind) this.addFeature(kind, tags, rings);
    if (rings.length > 0) this.addCenteredLabel(tags, rings[0], kind);
  }

  private addFeature(kind: MapFeature['kind'], tags: OsmTags, lines: Point[][]): void {
    if (lines.length === 0) return;
    this.features.push({
      id: this.features.length,
      kind,
      lines,
      level: getLevel(tags),
      isOneWay: tags.oneway === 'yes',
      ...getBoundingBox(lines.flat()),
    });
  }

  private addCenteredLabel(tags: OsmTags, points: Point[], areaClass?: AreaClass): void {
    if (!tags.name) return;
    const { kind, icon } = classifyPoint(tags) ?? { kind: areaClass };
    if (kind) this.addLabelSource({ kind, icon, text: tags.name }, points);
  }

  private addLabelSource(
    source: Omit<LabelSource, 'id' | keyof BoundingBox>,
    points: Point[],
  ): void {
    this.labelSources.push({ ...getBoundingBox(points), id: this.labelSources.length, ...source });
  }

  private resolveLines(lineRefs: number[][]): Point[][] {
    return lineRefs
      .map((refs) => this.nodeCoordinates.getCoordinates(refs).map(toMercatorPoint))
      .filter((line) => line.length > 1);
  }
}

export async function loadMapData(sourcePath: string): Promise<MapData> {
  const collector = new MapDataCollector();
  await readOsmElements(sourcePath, (element) => collector.addElement(element));
  return collector.buildIndexes();
}
