import type { Coordinate, LonLat, RoadSegment } from '@pacenote/contract';

import { buildTurningArc, createRoad, type Road } from './road';
import { offsetCoordinate, toLonLat, wrapDegrees } from '../../src/domain/geo';
import {
  createRoutePolyline,
  findRoadSegment,
  getPositionAtDistance,
  type RoutePolyline,
} from '../../src/domain/navigation';
import { findNearestPoint } from '../../src/domain/navigation/nearestPoint';
import { slicePolyline } from '../../src/domain/navigation/routePolyline';
import { clamp } from '../../src/utils/math';
import { KMH_PER_MPS } from '../../src/utils/units';

const ACCELERATION_KMH_PER_S = 8;
export const MAX_BRAKING_KMH_PER_S = 25;
export const MAX_TURNING_SPEED_KMH = 10;
const PLANNED_BRAKING_MPS2 = 2;
const CORNER_ANGLE_DEG = 50;
const CORNER_SPEED_MPS = 6;
const CORNER_SAMPLE_INTERVAL_M = 20;
const CORNER_LOOKAHEAD_M = 300;
/** The car merges onto a road over this distance, so it never moves sideways. */
const MERGE_LENGTH_M = 12;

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
  private road: Road;
  /** From the car's position at the last `setPath` call to the end of `road`. */
  private path: RoutePolyline;
  private progressM = 0;
  /** The length of the turning arc at the start of `path`. */
  private arcLengthM = 0;

  constructor(public pose: Pose) {
    this.road = createRoad({ geometry: [toLonLat(pose)] });
    this.path = this.road.polyline;
  }

  /** Follows `road` from `positionM`, where the car already is. */
  joinRoad(road: Road, positionM: number): void {
    this.setPath([], road, positionM + MERGE_LENGTH_M);
  }

  /** Steers along an arc towards the nearest point of `road`, then follows it. */
  turnOntoRoad(road: Road): void {
    const mergeM = findNearestPoint(road.polyline, this.pose).alongTrackM + MERGE_LENGTH_M;
    const arc = buildTurningArc(this.pose, getPositionAtDistance(road.polyline, mergeM));
    this.setPath(arc, road, mergeM);
  }

  /** Leaves the car parked at `pose`, on no road. */
  jumpToPose(pose: Pose): void {
    this.pose = pose;
    this.speedKmh = 0;
    this.joinRoad(createRoad({ geometry: [toLonLat(pose)] }), 0);
  }

  /** Null where the road is unknown. */
  getRoadSegment(): RoadSegment | null {
    const { polyline, roadIndex } = this.road;
    return findRoadSegment(roadIndex, polyline.lengthM - this.getRemainingDistanceM());
  }

  getRemainingDistanceM(): number {
    return Math.max(0, this.path.lengthM - this.progressM);
  }

  /** Approaches `targetSpeedKmh`, slows for corners and stops at the end of the path. */
  driveOneSecond(targetSpeedKmh: number): void {
    const remainingM = this.getRemainingDistanceM();
    const safeSpeedKmh = Math.min(
      targetSpeedKmh,
      this.progressM < this.arcLengthM ? MAX_TURNING_SPEED_KMH : Infinity,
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

  private setPath(arc: LonLat[], road: Road, mergeM: number): void {
    const { polyline } = road;
    const roadAhead = slicePolyline(polyline, Math.min(mergeM, polyline.lengthM), polyline.lengthM);
    this.road = road;
    this.path = createRoutePolyline([toLonLat(this.pose), ...arc, ...roadAhead]);
    this.arcLengthM = this.path.geometryDistancesM[arc.length];
    this.progressM = 0;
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
