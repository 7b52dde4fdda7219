import { type Coordinate, U_TURN_PENALTY_S } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { decodeShape, listCoordinates, slicePoints } from './shape';
import { locateEdges, type Location, requestTrace } from './valhallaRequests';
import { getDistanceM, offsetCoordinate, RADIANS_PER_DEGREE } from '../geo/geometry';

/** The fields used of Valhalla's `trace_attributes` response. */
interface JunctionTrace {
  shape: string;
  edges: {
    end_shape_index: number;
    end_heading: number;
    traversability: string;
    surface: string;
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

/** The fields used of an edge in Valhalla's verbose `locate` response. */
interface EdgeDetails {
  edge: { destination_only: boolean; tunnel: boolean; classification: { surface: string } };
  edge_info: { shape: string };
}

interface SideRoad {
  junction: Coordinate;
  bearingDeg: number;
  /** The surface of the road that leads to `junction`. */
  approachSurface: string;
}

const TRACE_ATTRIBUTES = [
  'shape',
  'edge.end_shape_index',
  'edge.end_heading',
  'edge.traversability',
  'edge.surface',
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
const MAX_SIDE_ROAD_COUNT = 4;
/** A side road that branches off at under 30° to the road, in either direction, is not a turn. */
const MIN_BRANCH_SINE = 0.5;
/** The distance into the side road at which the car turns. */
const TURNING_DEPTH_M = 15;
const SAME_POINT_TOLERANCE_M = 1;

const MINOR_ROAD_CLASSES = ['unclassified', 'residential', 'service_other'];
/** Excludes driveways and slip roads. */
const TURNING_USES = ['road', 'service_road', 'living_street', 'culdesac', 'track'];
const FIRM_SURFACES = ['paved_smooth', 'paved', 'paved_rough', 'compacted'];

function isMinorBranch(edge: IntersectingEdge, approachBearingDeg: number): boolean {
  const branchAngleRad = (edge.begin_heading - approachBearingDeg) * RADIANS_PER_DEGREE;
  return (
    edge.driveability === 'both' &&
    TURNING_USES.includes(edge.use) &&
    MINOR_ROAD_CLASSES.includes(edge.road_class) &&
    Math.abs(Math.sin(branchAngleRad)) >= MIN_BRANCH_SINE
  );
}

async function listSideRoads(actor: Actor, shape: string): Promise<SideRoad[]> {
  const prefix = listCoordinates(slicePoints(decodeShape(shape), 0, MAX_TRACED_POINT_COUNT));
  const trace = await requestTrace<JunctionTrace>(actor, { shape: prefix }, TRACE_ATTRIBUTES);
  if (!trace) return [];

  const coordinates = listCoordinates(decodeShape(trace.shape));
  return trace.edges
    .filter(({ traversability, tunnel }) => traversability === 'both' && !tunnel)
    .filter(
      ({ end_node: { elapsed_time: timeS } }) =>
        timeS >= MIN_JUNCTION_TIME_S && timeS <= MAX_JUNCTION_TIME_S,
    )
    .flatMap(({ end_node, end_heading, end_shape_index, surface }) =>
      (end_node.intersecting_edges ?? [])
        .filter((edge) => isMinorBranch(edge, end_heading))
        .map((edge) => ({
          junction: coordinates[end_shape_index],
          bearingDeg: edge.begin_heading,
          approachSurface: surface,
        })),
    );
}

function canTurnOnEdge({ edge, edge_info }: EdgeDetails, sideRoad: SideRoad): boolean {
  const { surface } = edge.classification;
  // A gate splits a road into edges, so an edge behind one does not reach the junction.
  const reachesJunction = listCoordinates(decodeShape(edge_info.shape)).some(
    (point) => getDistanceM(point, sideRoad.junction) <= SAME_POINT_TOLERANCE_M,
  );
  return (
    reachesJunction &&
    !edge.destination_only &&
    !edge.tunnel &&
    (FIRM_SURFACES.includes(surface) || surface === sideRoad.approachSurface)
  );
}

/** Yields points just inside the public side roads along `shape`, nearest first. */
export async function* findTurningPoints(actor: Actor, shape: string): AsyncGenerator<Location> {
  const sideRoads = await listSideRoads(actor, shape);
  for (const sideRoad of sideRoads.slice(0, MAX_SIDE_ROAD_COUNT)) {
    const point = offsetCoordinate(sideRoad.junction, sideRoad.bearingDeg, TURNING_DEPTH_M);
    // A path can reverse at a `via` location, and stays one leg.
    const location = { type: 'via', minimum_reachability: 0, node_snap_tolerance: 0, ...point };
    const [edge] = await locateEdges<EdgeDetails>(actor, location, { verbose: true });
    if (edge && canTurnOnEdge(edge, sideRoad)) yield location;
  }
}
