import type { LonLat } from '@pacenote/contract';

import type { TurnArrow } from '../../types/navigation';
import { getBearingDeg, getMetersPerPoint, offsetCoordinate, toLonLat } from '../geo';
import {
  createRoutePolyline,
  getPositionAtDistance,
  slicePolyline,
} from '../navigation/routePolyline';

/** Sizes in points. */
const APPROACH_LENGTH = 44;
const EXIT_LENGTH = 22;
const HEAD_LENGTH = 20;
const HEAD_WIDTH = 24;

interface ArrowShape {
  shaft: LonLat[];
  /** A triangle whose base is centered on the end of `shaft`. Its first vertex is the tip. */
  head: LonLat[];
}

/** An arrow along the route through the maneuver, with a constant size on screen at `zoom`. */
export function buildArrowShape({ approach, exit }: TurnArrow, zoom: number): ArrowShape {
  const path = createRoutePolyline([...approach, ...exit]);
  const maneuverM = path.geometryDistancesM[approach.length];
  const metersPerPoint = getMetersPerPoint(zoom, exit[0][1]);
  const headLengthM = HEAD_LENGTH * metersPerPoint;
  const startM = Math.max(0, maneuverM - APPROACH_LENGTH * metersPerPoint);
  // `endM` stays beyond the maneuver and before the end of `path`, so the head has a bearing.
  const endM = Math.min(maneuverM + EXIT_LENGTH * metersPerPoint, (maneuverM + path.lengthM) / 2);

  const base = getPositionAtDistance(path, endM);
  const bearingDeg = getBearingDeg(base, getPositionAtDistance(path, endM + headLengthM));
  const halfWidthM = (HEAD_WIDTH / 2) * metersPerPoint;
  return {
    shaft: slicePolyline(path, startM, endM),
    head: [
      offsetCoordinate(base, bearingDeg, headLengthM),
      offsetCoordinate(base, bearingDeg + 90, halfWidthM),
      offsetCoordinate(base, bearingDeg - 90, halfWidthM),
    ].map(toLonLat),
  };
}
