import { describe, expect, it } from 'vitest';

import { generateSampleTown } from '.';
import { LANDMARKS } from './landmarks';
import { SegmentIndex } from './segmentIndex';
import { encodeOsmPbf } from '../../../server/src/osm/pbfEncoder';
import { containsPoint, getSegments } from '../planarGeometry';

const town = generateSampleTown();
const nodesById = new Map(town.nodes.map((node) => [node.id, node]));
const streets = town.ways.filter(({ tags }) => tags.maxspeed);
const buildings = town.ways.filter(({ tags }) => tags.building);
const waterRings = town.ways.filter(({ tags }) => tags.natural === 'water').map(getPoints);

function getPoints({ refs }) {
  return refs.map((id) => [nodesById.get(id).lon, nodesById.get(id).lat]);
}

function isOverWater(way) {
  return getPoints(way).some((point) => waterRings.some((ring) => containsPoint(ring, point)));
}

/** The `[fromNodeId, toNodeId]` pairs that a car may drive. */
function getDrivableEdges() {
  return streets.flatMap(({ refs, tags }) => {
    const edges = refs.slice(1).map((id, index) => [refs[index], id]);
    return tags.oneway === 'yes' || tags.junction ? edges : [...edges, ...reverseEdges(edges)];
  });
}

function reverseEdges(edges) {
  return edges.map(([fromId, toId]) => [toId, fromId]);
}

function findUnreachableStreetNames(edges) {
  const successors = new Map();
  for (const [fromId, toId] of edges) {
    successors.set(fromId, [...(successors.get(fromId) ?? []), toId]);
  }
  const visited = new Set([streets[0].refs[0]]);
  for (const id of visited) successors.get(id)?.forEach((nextId) => visited.add(nextId));
  return streets
    .filter(({ refs }) => refs.some((id) => !visited.has(id)))
    .map(({ tags }) => tags.name);
}

describe('generateSampleTown', () => {
  it('returns the same data on every call', () => {
    expect(encodeOsmPbf(generateSampleTown()).equals(encodeOsmPbf(town))).toBe(true);
  });

  it('has a drivable path from the ring road to every street', () => {
    expect(findUnreachableStreetNames(getDrivableEdges())).toEqual([]);
  });

  it('has a drivable path from every street to the ring road', () => {
    expect(findUnreachableStreetNames(reverseEdges(getDrivableEdges()))).toEqual([]);
  });

  it('crosses water only on bridges', () => {
    const bridgeTags = streets.filter(isOverWater).map(({ tags }) => tags.bridge);

    expect(new Set(bridgeTags)).toEqual(new Set(['yes']));
  });

  it('has no building vertex inside water', () => {
    expect(buildings.filter(isOverWater)).toEqual([]);
  });

  it('has no building wall that intersects a street', () => {
    // The index has a tolerance in meters, so degrees are scaled to about that unit.
    const getScaledPoints = (way) => getPoints(way).map(([lon, lat]) => [lon * 1e5, lat * 1e5]);
    const surfaceStreets = streets.filter(({ tags }) => !tags.tunnel);
    const streetIndex = new SegmentIndex(surfaceStreets.map(getScaledPoints));
    const walls = buildings.map(getScaledPoints).flatMap(getSegments);

    expect(walls.flatMap((wall) => streetIndex.findIntersections(wall))).toEqual([]);
  });

  it('assigns a unique address to each numbered building', () => {
    const addresses = buildings
      .filter(({ tags }) => tags['addr:housenumber'])
      .map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']}`);

    expect(addresses.length).toBeGreaterThan(1000);
    expect(new Set(addresses).size).toBe(addresses.length);
  });

  it('forbids the left turn from High Street onto Bridge Street', () => {
    const [from, via, to] = town.relations[0].members.map(({ ref }) => ref);
    const [fromWay, toWay] = [from, to].map((ref) => streets.find(({ id }) => id === ref));

    expect(nodesById.get(via)).toMatchObject(LANDMARKS.noLeftTurn.coordinate);
    expect([fromWay.tags.name, fromWay.refs.at(-1)]).toEqual(['High Street', via]);
    expect([toWay.tags.name, toWay.refs[0]]).toEqual(['Bridge Street', via]);
  });

  it('assigns a place the addr:street of the nearest building', () => {
    const station = town.nodes.find(({ tags }) => tags?.name === LANDMARKS.centralStation.name);

    expect(station.tags['addr:street']).toBe('Station Road');
  });
});

it('has no tag with an undefined value', () => {
  const tagValues = [...town.nodes, ...town.ways].flatMap(({ tags = {} }) => Object.values(tags));
  expect(tagValues).not.toContain(undefined);
});
