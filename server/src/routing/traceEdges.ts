import type { RouteOption } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { decodeShape } from './shape';

/** A stretch of road between two junctions, as Valhalla's `trace_attributes` describes it. */
export interface Edge {
  begin_shape_index: number;
  /** Kilometers. */
  length: number;
  names?: string[];
  /** Kilometers per hour. */
  speed_limit?: number | 'unlimited';
  tunnel: boolean;
  traversability?: 'forward' | 'backward' | 'both';
  drive_on_right: boolean;
}

type Geometry = RouteOption['geometry'];

const EDGE_FIELDS: (keyof Edge)[] = [
  'begin_shape_index',
  'length',
  'names',
  'speed_limit',
  'tunnel',
  'traversability',
  'drive_on_right',
];
const TRACE_OPTIONS = {
  costing: 'auto',
  // The exact walk fails on about 1% of routes, which map matching then handles.
  shape_match: 'walk_or_snap',
  filters: {
    action: 'include',
    attributes: ['shape', ...EDGE_FIELDS.map((field) => `edge.${field}`)],
  },
};

/** A trace can add or drop points at either end, so each edge is located by its first point. */
function alignEdges(edges: Edge[], traceGeometry: Geometry, geometry: Geometry): Edge[] {
  let previousIndex = 0;
  return edges.flatMap((edge, edgeIndex) => {
    if (edgeIndex === 0) return { ...edge, begin_shape_index: 0 };
    const [lon, lat] = traceGeometry[edge.begin_shape_index];
    for (let index = previousIndex; index < geometry.length - 1; index++) {
      if (geometry[index][0] !== lon || geometry[index][1] !== lat) continue;
      previousIndex = index;
      return { ...edge, begin_shape_index: index };
    }
    return [];
  });
}

/** Returns the edges along `shape`, indexed into it, or none when Valhalla cannot match it. */
export async function traceEdges(actor: Actor, shape: string): Promise<Edge[]> {
  try {
    const trace = await actor.traceAttributes({ encoded_polyline: shape, ...TRACE_OPTIONS });
    if (trace.shape === shape) return trace.edges;
    return alignEdges(trace.edges, decodeShape(trace.shape), decodeShape(shape));
  } catch (error) {
    // A route without road attributes is still worth returning.
    if ((error as Error).name === 'ValhallaError') return [];
    throw error;
  }
}
