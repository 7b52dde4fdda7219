import type { Coordinate } from '@pacenote/contract';

import { isDrivableRoad } from './classifyTags';
import { createFeatures, type Feature, isSearchable } from './feature';
import { createStreetWays, type StreetWay } from './junctions';
import {
  type Bounds,
  computeBounds,
  computeBoundsCenter,
  getLineMidpoint,
  sampleLine,
} from '../geo/geometry';
import { CoordinateTable } from '../osm/coordinateTable';
import {
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
  readOsmElements,
} from '../osm/pbfReader';

export interface NamedPoint extends Coordinate {
  name: string;
}

/** The data that the importer reads from an extract. */
export interface Extract {
  features: Feature[];
  /** Points along named streets, for places that have no `addr:street`. */
  streetPoints: NamedPoint[];
  streetWays: StreetWay[];
  /** One point on each drivable way. */
  roadPoints: Coordinate[];
  /** Extent of the drivable ways. */
  roadBounds: Bounds;
  /** Tags of administrative areas by name. A clipped extract has these without geometry. */
  areaTags: Map<string, OsmTags>;
  /** Local and English names of the countries whose `place` node is in the extract. */
  countryNames: string[];
  counts: { nodes: number; ways: number; relations: number };
}

const STREET_SAMPLE_INTERVAL_M = 40;
/** A clipped extract lacks only the nodes beyond its edge. */
const MAX_MISSING_ROAD_NODE_SHARE = 0.5;
const AREA_RELATION_TYPES = /^(multipolygon|site|building|boundary)$/;

class ExtractCollector {
  readonly extract: Extract = {
    features: [],
    streetPoints: [],
    streetWays: [],
    roadPoints: [],
    roadBounds: computeBounds([]),
    areaTags: new Map(),
    countryNames: [],
    counts: { nodes: 0, ways: 0, relations: 0 },
  };
  /** The number of node references in roads, and of those that are present in the file. */
  readonly roadNodeCounts = { referenced: 0, found: 0 };
  private readonly nodeCoordinates = new CoordinateTable();
  private readonly wayCenters = new CoordinateTable();

  addNode(node: OsmNode): void {
    this.extract.counts.nodes++;
    this.nodeCoordinates.add(node.id, node);
    const { tags } = node;
    if (!tags) return;
    this.extract.features.push(...createFeatures(tags, node));
    if (tags.place === 'country' && tags.name) {
      this.extract.countryNames.push(tags.name, tags['name:en'] ?? tags.name);
    }
  }

  addWay({ id, refs, tags = {} }: OsmWay): void {
    const { extract } = this;
    extract.counts.ways++;
    const isRoad = isDrivableRoad(tags);
    // Any way can be a relation member, for which two opposite vertices approximate its center.
    const nodeIds = isRoad || isSearchable(tags) ? refs : [refs[0], refs[refs.length >> 1]];
    const line = this.nodeCoordinates.getCoordinates(nodeIds);
    if (isRoad) {
      this.roadNodeCounts.referenced += refs.length;
      this.roadNodeCounts.found += line.length;
    }
    if (line.length === 0) return;

    const center = computeBoundsCenter(line);
    const midpoint = getLineMidpoint(line);
    this.wayCenters.add(id, center);
    if (isRoad) {
      extract.roadPoints.push(midpoint);
      extract.streetWays.push(...createStreetWays(tags, line));
      extract.roadBounds = computeBounds(line, extract.roadBounds);
    }

    // A ring road is closed but is not an area.
    const isArea = refs[0] === refs.at(-1) && !isRoad;
    const features = createFeatures(tags, isArea ? center : midpoint);
    extract.features.push(...features);
    if (features[0]?.category === 'street') {
      for (const { lat, lon } of sampleLine(line, STREET_SAMPLE_INTERVAL_M)) {
        extract.streetPoints.push({ name: features[0].name, lat, lon });
      }
    }
  }

  addRelation({ members, tags = {} }: OsmRelation): void {
    this.extract.counts.relations++;
    if (!AREA_RELATION_TYPES.test(tags.type ?? '') || !isSearchable(tags)) return;
    const isAdministrative = tags.boundary === 'administrative';
    if (isAdministrative && tags.name) this.extract.areaTags.set(tags.name, tags);

    // An administrative area uses its node members, because its outline's center can be rural.
    const points = members
      .filter(({ type, role }) => (isAdministrative ? type === 'node' : role !== 'inner'))
      .flatMap(({ type, ref }) => {
        if (type === 'relation') return [];
        return (type === 'node' ? this.nodeCoordinates : this.wayCenters).getCoordinates([ref]);
      });
    if (points.length === 0) return;
    this.extract.features.push(...createFeatures(tags, computeBoundsCenter(points)));
  }
}

/** Reads `sourcePath` in one streaming pass. `onProgress` receives a fraction from 0 to 1. */
export async function readExtract(
  sourcePath: string,
  onProgress?: (fraction: number) => void,
): Promise<Extract> {
  const collector = new ExtractCollector();
  await readOsmElements(
    sourcePath,
    (element) => {
      if (element.type === 'node') collector.addNode(element);
      else if (element.type === 'way') collector.addWay(element);
      else collector.addRelation(element);
    },
    onProgress,
  );
  const missingShare = 1 - collector.roadNodeCounts.found / collector.roadNodeCounts.referenced;
  if (missingShare > MAX_MISSING_ROAD_NODE_SHARE) {
    throw new Error(
      `${sourcePath} lacks ${Math.round(100 * missingShare)}% of the nodes of its roads, as a file ` +
        'with LocationsOnWays does. Import the original extract, or pass --keep-untagged-nodes ' +
        'to osmium add-locations-to-ways',
    );
  }
  if (collector.extract.roadPoints.length === 0) {
    throw new Error(`${sourcePath} contains no drivable roads; it may be truncated or filtered`);
  }
  return collector.extract;
}
