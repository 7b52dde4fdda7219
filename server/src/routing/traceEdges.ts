import path from 'node:path';

import type { DrivingSide } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';
import protobuf from 'protobufjs';

import type { Path } from './pathFinder';
import { selectRoadName } from './roadName';
import { decodeShape, type Geometry } from './shape';
import type { SignElement, ValhallaSign } from './signpost';
import { VALHALLA_PACKAGE_DIRECTORY } from './valhallaPackage';

/** A section of a path between two junctions. */
export interface Edge {
  fromIndex: number;
  lengthKm: number;
  name?: string;
  speedLimitKmh?: number;
  isTunnel: boolean;
  isOneWay: boolean;
  drivingSide: DrivingSide;
  /** The sign to this edge at an ordinary junction or a turning lane. Maneuvers omit these. */
  guideSign?: ValhallaSign;
}

/** The fields used of `TripLeg.Edge` in Valhalla's trip.proto. */
interface TripEdge {
  beginShapeIndex: number;
  lengthKm: number;
  name: { value: string }[];
  speedLimit: number;
  tunnel: boolean;
  traversability: number;
  driveOnLeft: boolean;
  sign: { guideOntoStreets: SignElement[]; guideTowardLocations: SignElement[] } | null;
}

interface TraceResponse {
  /** The last node has no edge. */
  trip: { routes: { legs: { shape: string; node: { edge: TripEdge }[] }[] }[] };
}

const SPEED_LIMIT_UNKNOWN = 0;
const SPEED_LIMIT_UNLIMITED = 255;
const TRAVERSABILITY_BOTH = 3;

const TRACE_OPTIONS = {
  costing: 'auto',
  // The exact walk fails on about 1% of routes, which map matching then handles.
  shape_match: 'walk_or_snap',
  // The JSON format has no guide signs.
  format: 'pbf',
  filters: {
    action: 'include',
    attributes: [
      'shape',
      'edge.begin_shape_index',
      'edge.length',
      'edge.names',
      'edge.speed_limit',
      'edge.tunnel',
      'edge.traversability',
      'edge.drive_on_right',
      'edge.sign.guide_branch',
      'edge.sign.guide_toward',
    ],
  },
};

const responseType = protobuf
  .loadSync(path.join(VALHALLA_PACKAGE_DIRECTORY, 'proto/descriptors/api.proto'))
  .lookupType('valhalla.Api');

function createEdge(edge: TripEdge): Edge {
  const { speedLimit, sign } = edge;
  const hasSpeedLimit = speedLimit !== SPEED_LIMIT_UNKNOWN && speedLimit !== SPEED_LIMIT_UNLIMITED;
  return {
    fromIndex: edge.beginShapeIndex,
    lengthKm: edge.lengthKm,
    name: selectRoadName(edge.name.map(({ value }) => value)),
    speedLimitKmh: hasSpeedLimit ? speedLimit : undefined,
    isTunnel: edge.tunnel,
    isOneWay: edge.traversability !== TRAVERSABILITY_BOTH,
    drivingSide: edge.driveOnLeft ? 'left' : 'right',
    guideSign: sign
      ? {
          exit_branch_elements: sign.guideOntoStreets,
          exit_toward_elements: sign.guideTowardLocations,
        }
      : undefined,
  };
}

/** A trace can add or drop points at either end, so each edge is located by its first point. */
function alignEdges(edges: Edge[], traceGeometry: Geometry, geometry: Geometry): Edge[] {
  let previousIndex = 0;
  return edges.flatMap((edge, edgeIndex) => {
    if (edgeIndex === 0) return edge;
    const [lon, lat] = traceGeometry[edge.fromIndex];
    for (let index = previousIndex; index < geometry.length - 1; index++) {
      if (geometry[index][0] !== lon || geometry[index][1] !== lat) continue;
      previousIndex = index;
      return { ...edge, fromIndex: index };
    }
    return [];
  });
}

/** Returns the edges along a path, or none when Valhalla cannot match it to its graph. */
export async function traceEdges(actor: Actor, { shape, geometry }: Path): Promise<Edge[]> {
  try {
    const bytes = await actor.traceAttributes({ encoded_polyline: shape, ...TRACE_OPTIONS });
    const { trip } = responseType.decode(bytes as Buffer) as unknown as TraceResponse;
    const [leg] = trip.routes[0].legs;
    const edges = leg.node.slice(0, -1).map(({ edge }) => createEdge(edge));
    return leg.shape === shape ? edges : alignEdges(edges, decodeShape(leg.shape), geometry);
  } catch (error) {
    // A failed trace removes only the road attributes, so the route is still returned.
    if ((error as Error).name === 'ValhallaError') return [];
    throw error;
  }
}
