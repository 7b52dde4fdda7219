import type { Actor } from '@valhallajs/valhallajs';

import { decodeTrace, type Edge, type Trace } from './decodeTrace';
import { decodeShape, listCoordinates, type Points, slicePoints } from './shape';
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
function alignEdges({ shape, edges }: Trace, { lats, lons }: Points): Edge[] {
  const traced = decodeShape(shape);
  let previousIndex = 0;
  return edges.flatMap((edge, edgeIndex) => {
    if (edgeIndex === 0) return edge;
    const [lat, lon] = [traced.lats[edge.fromIndex], traced.lons[edge.fromIndex]];
    for (let index = previousIndex; index < lats.length - 1; index++) {
      if (lats[index] !== lat || lons[index] !== lon) continue;
      previousIndex = index;
      return { ...edge, fromIndex: index };
    }
    return [];
  });
}

/** `line` is `encoded_polyline` or `shape`. A failed trace removes only the road attributes. */
async function traceLine(actor: Actor, line: object): Promise<Trace> {
  // The JSON format has no guide signs.
  const bytes = await requestTrace<Buffer>(actor, { format: 'pbf', ...line }, TRACE_ATTRIBUTES);
  return bytes ? decodeTrace(bytes) : { shape: '', edges: [] };
}

async function tracePoints(actor: Actor, points: Points): Promise<Edge[]> {
  return alignEdges(await traceLine(actor, { shape: listCoordinates(points) }), points);
}

/** A trace cannot reverse inside an edge, so each side of `turningIndex` has its own. */
async function traceTurnaround(
  actor: Actor,
  points: Points,
  turningIndex: number,
): Promise<Edge[]> {
  const [outbound, inbound] = await Promise.all([
    tracePoints(actor, slicePoints(points, 0, turningIndex + 1)),
    tracePoints(actor, slicePoints(points, turningIndex)),
  ]);
  if (outbound.length === 0 || inbound.length === 0) return [];
  return [
    ...outbound,
    ...inbound.map((edge) => ({ ...edge, fromIndex: turningIndex + edge.fromIndex })),
  ];
}

/** Returns the edges along a path, or none when Valhalla cannot match it to its graph. */
export async function traceEdges(actor: Actor, { shape, turningIndex }: Path): Promise<Edge[]> {
  if (turningIndex !== undefined) return traceTurnaround(actor, decodeShape(shape), turningIndex);
  const trace = await traceLine(actor, { encoded_polyline: shape });
  return trace.shape === shape ? trace.edges : alignEdges(trace, decodeShape(shape));
}
