import { type Coordinate, U_TURN_PENALTY_S } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { decodeShape, getCoordinate } from './shape';
import { requestTrace } from './valhallaRequests';
import { offsetCoordinate } from '../geo/geometry';

/** The fields used of Valhalla's `trace_attributes` response. */
interface Trace {
  shape: string;
  edges: {
    end_shape_index: number;
    traversability: string;
    tunnel?: boolean;
    /** `elapsed_time` is in seconds from the start of the path. */
    end_node: { elapsed_time: number; intersecting_edges?: IntersectingEdge[] };
  }[];
}

interface IntersectingEdge {
  begin_heading: number;
  driveability?: string;
  use: string;
  road_class: string;
}

const TRACE_ATTRIBUTES = [
  'shape',
  'edge.end_shape_index',
  'edge.traversability',
  'edge.tunnel',
  'node.elapsed_time',
  'node.intersecting_edge.begin_heading',
  'node.intersecting_edge.driveability',
  'node.intersecting_edge.use',
  'node.intersecting_edge.road_class',
];

/** The car passes a nearer junction before the response arrives and the turn is announced. */
const MIN_JUNCTION_TIME_S = 10;
/** The way to a further junction and back takes longer than the app allows for avoiding a U-turn. */
const MAX_JUNCTION_TIME_S = U_TURN_PENALTY_S / 2;
/** Covers `MAX_JUNCTION_TIME_S` on a winding road, and bounds the cost on a long path. */
const MAX_TRACED_POINT_COUNT = 300;
/** The distance into the side road at which the car turns. */
const TURNING_DEPTH_M = 15;

const MINOR_ROAD_CLASSES = ['unclassified', 'residential', 'service_other'];
/** Excludes driveways, which are private, and slip roads. */
const TURNING_USES = [
  'road',
  'service_road',
  'living_street',
  'culdesac',
  'parking_aisle',
  'track',
];

function isTurningRoad({ driveability, use, road_class }: IntersectingEdge): boolean {
  return (
    driveability === 'both' && TURNING_USES.includes(use) && MINOR_ROAD_CLASSES.includes(road_class)
  );
}

/** Returns a point just inside the first side road along `shape` in which a car can turn round. */
export async function findSideRoad(actor: Actor, shape: string): Promise<Coordinate | undefined> {
  const points = decodeShape(shape);
  const pointCount = Math.min(points.lats.length, MAX_TRACED_POINT_COUNT);
  const prefix = Array.from({ length: pointCount }, (_, index) => getCoordinate(points, index));
  const trace = await requestTrace<Trace>(actor, { shape: prefix }, TRACE_ATTRIBUTES);
  if (!trace) return undefined;

  for (const { end_shape_index, traversability, tunnel, end_node } of trace.edges) {
    if (end_node.elapsed_time > MAX_JUNCTION_TIME_S) break;
    if (tunnel || traversability !== 'both' || end_node.elapsed_time < MIN_JUNCTION_TIME_S) {
      continue;
    }
    const sideRoad = end_node.intersecting_edges?.find(isTurningRoad);
    if (!sideRoad) continue;
    const junction = getCoordinate(decodeShape(trace.shape), end_shape_index);
    return offsetCoordinate(junction, sideRoad.begin_heading, TURNING_DEPTH_M);
  }
  return undefined;
}
