import { AreaIndex } from './areaIndex';
import { LANDMARKS } from './landmarks';
import { ROUNDABOUT_RADIUS_M, ROUNDABOUTS } from './mainStreets';
import type { OsmBuilder } from './osmBuilder';
import type { SegmentIndex } from './segmentIndex';
import { CORRIDORS, type Feature } from './terrain';
import { TOLL_TUNNEL, TUNNEL_EXIT_JUNCTION } from './tollTunnel';
import {
  getDistance,
  getSegments,
  interpolatePoint,
  type Point,
  type Segment,
} from '../planarGeometry';

type SegmentKind = 'ground' | 'bridge' | 'roundaboutIsland';

const RESTRICTED_JUNCTION = LANDMARKS.noLeftTurn.point;
const TOLERANCE_M = 1e-4;

/** `direction` is that of the traffic that approaches `junction`, relative to the street's points. */
const TURN_LANES = [
  {
    streetName: 'High Street',
    junction: RESTRICTED_JUNCTION,
    direction: 'forward',
    lanes: 'through|through|right',
  },
  {
    streetName: 'Victory Avenue',
    junction: TUNNEL_EXIT_JUNCTION,
    direction: 'backward',
    lanes: 'through|through;slight_right|slight_right',
  },
];

const corridorIndex = new AreaIndex(CORRIDORS);

function isSamePoint(first: Point, second: Point): boolean {
  return getDistance(first, second) < TOLERANCE_M;
}

function insertJunctions(line: Point[], streetIndex: SegmentIndex): Point[] {
  return getSegments(line)
    .flatMap((segment) => [segment[0], ...streetIndex.findIntersections(segment, line), segment[1]])
    .filter((point, index, points) => index === 0 || !isSamePoint(point, points[index - 1]));
}

function classifySegment({ tags }: Feature, [start, end]: Segment): SegmentKind {
  if (tags.junction) return 'ground';
  const midpoint = interpolatePoint(start, end, 0.5);
  if (ROUNDABOUTS.some(({ point }) => getDistance(point, midpoint) < ROUNDABOUT_RADIUS_M - 0.3)) {
    return 'roundaboutIsland';
  }
  return corridorIndex.overlapsRing([midpoint]) ? 'bridge' : 'ground';
}

/** Splits at junctions and bridges, and drops what lies inside a roundabout. */
function splitIntoWays(street: Feature, streetIndex: SegmentIndex): Feature[] {
  const ways: Feature[] = [];
  let previousKind: SegmentKind | null = null;
  for (const [start, end] of getSegments(insertJunctions(street.points, streetIndex))) {
    const kind = classifySegment(street, [start, end]);
    const isJunction = streetIndex
      .findWithin(start, TOLERANCE_M)
      .some(({ line }) => line !== street.points);
    const isNewWay = isJunction || kind !== previousKind;
    previousKind = kind;
    if (kind === 'roundaboutIsland') continue;
    const tags = kind === 'bridge' ? { ...street.tags, bridge: 'yes', layer: '1' } : street.tags;
    if (isNewWay) ways.push({ tags, points: [start] });
    ways[ways.length - 1].points.push(end);
  }
  return ways;
}

function addTurnLanes({ tags, points }: Feature): Feature {
  const approach = TURN_LANES.find(
    ({ streetName, junction, direction }) =>
      streetName === tags.name &&
      isSamePoint(points[direction === 'forward' ? points.length - 1 : 0], junction),
  );
  const laneTags = approach && { [`turn:lanes:${approach.direction}`]: approach.lanes };
  return { tags: { ...tags, ...laneTags }, points };
}

/** Adds the streets and the tunnel as connected ways, with their lanes and a turn restriction. */
export function addStreetWays(
  builder: OsmBuilder,
  streets: Feature[],
  streetIndex: SegmentIndex,
): void {
  const ways = streets.flatMap((street) => splitIntoWays(street, streetIndex)).map(addTurnLanes);
  const wayIds = ways.map((way) => builder.addWay(way));
  builder.addWay(TOLL_TUNNEL);
  builder.setVertexTags(TUNNEL_EXIT_JUNCTION, { highway: 'motorway_junction', ref: '4' });
  const fromIndex = ways.findIndex(
    ({ tags, points }) =>
      tags.name === LANDMARKS.noLeftTurn.name &&
      isSamePoint(points[points.length - 1], RESTRICTED_JUNCTION),
  );
  const toIndex = ways.findIndex(
    ({ tags, points }) =>
      tags.name === LANDMARKS.northOfNoLeftTurn.name && isSamePoint(points[0], RESTRICTED_JUNCTION),
  );
  builder.addTurnRestriction(
    'no_left_turn',
    wayIds[fromIndex],
    RESTRICTED_JUNCTION,
    wayIds[toIndex],
  );
}
