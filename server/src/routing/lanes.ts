import { type Lane, LANE_DIRECTIONS, type LaneDirection } from '@pacenote/contract';

/** Each field is a mask of `DIRECTION_MASKS`. A valid lane has `valid` or `active`. */
export interface ValhallaLane {
  directions: number;
  valid?: number;
  /** Replaces `valid` on a lane that is also valid for the following maneuver. */
  active?: number;
}

/** The constants of Valhalla's turnlanes.h. */
const DIRECTION_MASKS: Record<LaneDirection, number> = {
  straight: 1 << 1,
  'sharp-left': 1 << 2,
  left: 1 << 3,
  'slight-left': 1 << 4,
  'slight-right': 1 << 5,
  right: 1 << 6,
  'sharp-right': 1 << 7,
  uturn: 1 << 8,
  'merge-left': 1 << 9,
  'merge-right': 1 << 10,
};

/** Returns `['straight']` for a `mask` without a direction bit. */
function decodeDirections(mask: number): LaneDirection[] {
  const directions = LANE_DIRECTIONS.filter((direction) => mask & DIRECTION_MASKS[direction]);
  return directions.length > 0 ? directions : ['straight'];
}

/** Returns undefined when no lane is valid, as is common before a roundabout. */
export function buildLanes(valhallaLanes: ValhallaLane[] = []): Lane[] | undefined {
  const lanes = valhallaLanes.map(({ directions, valid, active }): Lane => {
    const validMask = active ?? valid;
    return {
      directions: decodeDirections(directions),
      isValid: validMask !== undefined,
      validDirection: validMask === undefined ? undefined : decodeDirections(validMask)[0],
    };
  });
  return lanes.some(({ isValid }) => isValid) ? lanes : undefined;
}
