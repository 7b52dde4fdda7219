import type { Coordinate, LonLat } from '@pacenote/contract';

import { offsetCoordinate, toLonLat, wrapDegrees } from '../../src/domain/geo';
import {
  createRoutePolyline,
  getPositionAtDistance,
  type RoutePolyline,
} from '../../src/domain/navigation';
import { clamp } from '../../src/utils/math';
import { KMH_PER_MPS } from '../../src/utils/units';

const ACCELERATION_KMH_PER_S = 8;
export const MAX_BRAKING_KMH_PER_S = 25;
const PLANNED_BRAKING_MPS2 = 2;
const CORNER_ANGLE_DEG = 50;
const CORNER_SPEED_MPS = 6;
const CORNER_SAMPLE_INTERVAL_M = 20;
const CORNER_LOOKAHEAD_M = 300;

export interface Pose extends Coordinate {
  headingDeg: number;
}

/** The speed from which planned braking reaches `finalSpeedMps` within `distanceM`. */
function getApproachSpeedKmh(distanceM: number, finalSpeedMps: number): number {
  return Math.sqrt(finalSpeedMps ** 2 + 2 * PLANNED_BRAKING_MPS2 * distanceM) * KMH_PER_MPS;
}

/** A car that moves along a path in steps of one second. */
export class Vehicle {
  speedKmh = 0;
  private path: RoutePolyline;
  private progressM = 0;

  constructor(public pose: Pose) {
    this.path = createRoutePolyline([toLonLat(pose)]);
  }

  /** The path starts at the current position, so the car drives to `geometry` and never jumps. */
  setPath(geometry: LonLat[]): void {
    this.path = createRoutePolyline([toLonLat(this.pose), ...geometry]);
    this.progressM = 0;
  }

  /** Leaves the car parked at `pose`, with no path. */
  jumpToPose(pose: Pose): void {
    this.pose = pose;
    this.speedKmh = 0;
    this.setPath([]);
  }

  getRemainingDistanceM(): number {
    return Math.max(0, this.path.lengthM - this.progressM);
  }

  /** Approaches `targetSpeedKmh`, slows for corners and stops at the end of the path. */
  driveOneSecond(targetSpeedKmh: number): void {
    const remainingM = this.getRemainingDistanceM();
    const safeSpeedKmh = Math.min(
      targetSpeedKmh,
      this.getCornerSpeedKmh(),
      getApproachSpeedKmh(remainingM, 0),
      remainingM * KMH_PER_MPS,
    );
    this.moveOneSecond(
      clamp(
        safeSpeedKmh,
        this.speedKmh - MAX_BRAKING_KMH_PER_S,
        this.speedKmh + ACCELERATION_KMH_PER_S,
      ),
    );
  }

  /** Moves at exactly `speedKmh`, and straight ahead beyond the end of the path. */
  moveOneSecond(speedKmh: number): void {
    const distanceM = speedKmh / KMH_PER_MPS;
    const pathDistanceM = Math.min(distanceM, this.getRemainingDistanceM());
    this.speedKmh = speedKmh;
    if (pathDistanceM > 0) {
      this.progressM += pathDistanceM;
      const { lat, lon, bearingDeg } = getPositionAtDistance(this.path, this.progressM);
      this.pose = { lat, lon, headingDeg: bearingDeg };
    }
    if (distanceM > pathDistanceM) {
      const { headingDeg } = this.pose;
      const coordinate = offsetCoordinate(this.pose, headingDeg, distanceM - pathDistanceM);
      this.pose = { ...coordinate, headingDeg };
    }
  }

  private getCornerSpeedKmh(): number {
    const lookaheadM = Math.min(CORNER_LOOKAHEAD_M, this.getRemainingDistanceM());
    let previousBearingDeg = this.pose.headingDeg;
    for (let offsetM = 0; offsetM < lookaheadM; offsetM += CORNER_SAMPLE_INTERVAL_M) {
      const sampleM = this.progressM + Math.min(offsetM + CORNER_SAMPLE_INTERVAL_M, lookaheadM);
      const { bearingDeg } = getPositionAtDistance(this.path, sampleM);
      if (Math.abs(wrapDegrees(bearingDeg - previousBearingDeg)) > CORNER_ANGLE_DEG) {
        return getApproachSpeedKmh(offsetM, CORNER_SPEED_MPS);
      }
      previousBearingDeg = bearingDeg;
    }
    return Infinity;
  }
}
