import type { Coordinate } from '@pacenote/contract';
import type { Actor } from '@valhallajs/valhallajs';

import { findTurningPoints } from './findTurningPoints';
import { getManeuverDefinition, type ValhallaManeuver } from './maneuver';
import { decodeShape, listCoordinates, slicePoints } from './shape';
import { type Endpoints, type Path, requestPaths } from './valhallaRequests';
import { getDistanceM } from '../geo/geometry';

/** A turning point lies on a straight line from the junction, and the side road can bend. */
const MAX_SNAP_DISTANCE_M = 10;

function isUTurn(maneuver: ValhallaManeuver): boolean {
  return getManeuverDefinition(maneuver)[0].startsWith('uturn');
}

/**
 * Returns the shape index of the first U-turn, if it is at `turningPoint`. Valhalla reports a very
 * sharp turn into or out of the side road as another U-turn, which a driver cannot follow.
 */
function findTurningIndex(
  { shape, maneuvers }: Path,
  turningPoint: Coordinate,
): number | undefined {
  const maneuverIndex = maneuvers.findIndex(isUTurn);
  if (maneuverIndex === -1 || isUTurn(maneuvers[maneuverIndex + 1])) return undefined;
  const index = maneuvers[maneuverIndex].begin_shape_index;
  const [point] = listCoordinates(slicePoints(decodeShape(shape), index, index + 1));
  return getDistanceM(point, turningPoint) <= MAX_SNAP_DISTANCE_M ? index : undefined;
}

/** Returns a path that follows `forwardPath`, turns round in a side road, and passes `isUsable`. */
export async function findTurnaroundPath(
  actor: Actor,
  endpoints: Endpoints,
  forwardPath: Path,
  isUsable: (path: Path) => boolean,
): Promise<Path | undefined> {
  for await (const turningPoint of findTurningPoints(actor, forwardPath.shape)) {
    const locations = [endpoints.origin, turningPoint, endpoints.destination];
    const [path] = await requestPaths(actor, endpoints, { locations });
    const turningIndex = path && isUsable(path) ? findTurningIndex(path, turningPoint) : undefined;
    if (turningIndex !== undefined) return { ...path, turningIndex };
  }
  return undefined;
}
