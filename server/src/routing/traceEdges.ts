import type { Actor } from '@valhallajs/valhallajs';

import { decodeTrace, type Edge } from './decodeTrace';
import { decodeShape, type Points } from './shape';
import { type Path, requestTrace } from './valhallaRequests';

const TRACE_ATTRIBUTES = [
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
];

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
  // The JSON format has no guide signs.
  const options = { encoded_polyline: shape, format: 'pbf' };
  const bytes = await requestTrace<Buffer>(actor, options, TRACE_ATTRIBUTES);
  // A failed trace removes only the road attributes, so the route is still returned.
  if (!bytes) return [];
  const trace = decodeTrace(bytes);
  if (trace.shape === shape) return trace.edges;
  return alignEdges(trace.edges, decodeShape(trace.shape), decodeShape(shape));
}
