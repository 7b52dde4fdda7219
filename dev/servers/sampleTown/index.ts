import { AreaIndex } from './areaIndex';
import { createPublicBuilding, generateBuildings } from './buildings';
import { createEllipse } from './curves';
import { generateLocalStreets } from './localStreets';
import { MAIN_STREETS, ROUNDABOUT_RADIUS_M, ROUNDABOUTS } from './mainStreets';
import { generateFields, generateParks } from './openSpaces';
import { OsmBuilder } from './osmBuilder';
import { PLACES, SETTLEMENTS, UNNAMED_PLACES } from './places';
import { SegmentIndex } from './segmentIndex';
import { addStreetWays } from './streetWays';
import { CORRIDORS, type Feature, NATURAL_AREAS, RIVER_AND_RAILWAY } from './terrain';
import { TUNNEL_SLIP_ROADS } from './tollTunnel';
import { encodeOsmPbf, type OsmData } from '../../../server/src/osm/pbfEncoder';
import { getDistance, type Point } from '../planarGeometry';

function getLines(features: Feature[]): Point[][] {
  return features.map(({ points }) => points);
}

function createRoundaboutRings(radiusM: number): Point[][] {
  return ROUNDABOUTS.map(({ point }) => createEllipse(point, [radiusM, radiusM]));
}

function findNearestAddress(point: Point, buildings: Feature[]): Feature['tags'] {
  const addressedBuildings = buildings.filter((building) => 'addr:street' in building.tags);
  const { tags } = addressedBuildings.reduce((nearest, building) =>
    getDistance(point, building.points[0]) < getDistance(point, nearest.points[0])
      ? building
      : nearest,
  );
  return { 'addr:street': tags['addr:street'], 'addr:housenumber': tags['addr:housenumber'] };
}

/** Generates the invented town of Wrenford. Every call returns the same data. */
export function generateSampleTown(): OsmData {
  const parks = generateParks(new SegmentIndex(getLines(MAIN_STREETS)));
  const publicBuildings = PLACES.flatMap(([{ point }, , sizeM]) =>
    sizeM ? [createPublicBuilding(point, ...sizeM)] : [],
  );
  const obstacleRings = [
    ...CORRIDORS,
    ...getLines([...NATURAL_AREAS, ...parks.areas, ...publicBuildings]),
    ...createRoundaboutRings(1.3 * ROUNDABOUT_RADIUS_M),
  ];
  const localStreets = generateLocalStreets(new AreaIndex(obstacleRings));
  const streets = [...MAIN_STREETS, ...localStreets, ...TUNNEL_SLIP_ROADS];
  const streetIndex = new SegmentIndex(getLines(streets));
  const buildings = generateBuildings(streets, streetIndex, new AreaIndex(obstacleRings));
  const islands = createRoundaboutRings(ROUNDABOUT_RADIUS_M - 4).map((points) => ({
    tags: { landuse: 'grass' },
    points,
  }));

  const builder = new OsmBuilder();
  addStreetWays(builder, streets, streetIndex);
  const features = [
    RIVER_AND_RAILWAY,
    NATURAL_AREAS,
    parks.areas,
    parks.details,
    generateFields(),
    islands,
    publicBuildings,
    buildings,
  ];
  for (const feature of features.flat()) builder.addWay(feature);
  for (const [{ name, point }, tags] of SETTLEMENTS) builder.addNode(point, { ...tags, name });
  for (const [{ name, point }, tags] of PLACES) {
    builder.addNode(point, { ...tags, ...findNearestAddress(point, buildings), name });
  }
  for (const [point, tags] of UNNAMED_PLACES) builder.addNode(point, tags);
  return builder.data;
}

/** The sample town as an `.osm.pbf` file. */
export function createSampleExtract(): Buffer {
  return encodeOsmPbf(generateSampleTown());
}
