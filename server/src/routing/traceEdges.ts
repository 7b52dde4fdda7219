import type { Actor } from '@valhallajs/valhallajs';

import { decodeTrace, type Edge } from './decodeTrace';
import type { Path } from './pathFinder';
import { decodeShape, type Points } from './shape';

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

/** A trace can add or drop points at either end, so each edge is located by its first point. */
function alignEdges(edges: Edge[], tracePoints: Points, { lats, lons }: Points): Edge[] {
  let previousIndex = 0;
  return edges.flatMap((edge, edgeIndex) => {
    if (edgeIndex === 0) return edge;
    const [lat, lon] = [tracePoints.lats[edge.fromIndex], tracePoints.lons[edge.fromIndex]];
    for (let index = previousIndex; index < lats.length - 1; index++) {
      if (lats[index] !== lat || lons[index] !== lon) continue;
      previousIndex = index;
      return { ...edge, fromIndex: index };
    }
    return [];
  });
}

/** Returns the edges along a path, or none when Valhalla cannot match it to its graph. */
export async function traceEdges(actor: Actor, { shape }: Path): Promise<Edge[]> {
  try {
    const bytes = await actor.traceAttributes({ encoded_polyline: shape, ...TRACE_OPTIONS });
    const trace = decodeTrace(bytes as Buffer);
    if (trace.shape === shape) return trace.edges;
    return alignEdges(trace.edges, decodeShape(trace.shape), decodeShape(shape));
  } catch (error) {
    // A failed trace removes only the road attributes, so the route is still returned.
    if ((error as Error).name === 'ValhallaError') return [];
    throw error;
  }
}
