import { createRandom, type RandomInRange } from '../../dev/servers/sampleTown/random';
import { offsetCoordinate, wrapDegrees } from '../../src/domain/geo';
import { getPositionAtDistance, type RoutePolyline } from '../../src/domain/navigation';
import type { LocationFix } from '../../src/types/location';
import { clamp } from '../../src/utils/math';
import { START_TIME_MS } from '../builders/fixes';

const CORNER_SPEED_MPS = 4;
const MAX_ACCELERATION_MPS2 = 2.5;

export interface DriveSample {
  fix: LocationFix;
  trueProgressM: number;
}

export interface DriveOptions {
  speedKmh?: number;
  /** Starts from rest and brakes for corners, instead of holding `speedKmh` throughout. */
  slowsForCorners?: boolean;
  /** Distance of each fix from the true position, in a random direction. */
  getErrorM?: (random: RandomInRange) => number;
  reportsMotion?: boolean;
  seed?: number;
}

/** One fix per second, from the start of the route to its end. */
export function simulateDrive(
  routePolyline: RoutePolyline,
  options: DriveOptions = {},
): DriveSample[] {
  const { speedKmh = 50, slowsForCorners, getErrorM, reportsMotion = true, seed = 1 } = options;
  const random = createRandom(seed);
  const cruiseSpeedMps = speedKmh / 3.6;
  const samples: DriveSample[] = [];
  let speedMps = slowsForCorners ? 0 : cruiseSpeedMps;
  let trueProgressM = 0;

  while (samples.at(-1)?.trueProgressM !== routePolyline.lengthM) {
    const position = getPositionAtDistance(routePolyline, trueProgressM);
    const fix = {
      ...offsetCoordinate(position, random(0, 360), getErrorM?.(random) ?? 0),
      ts: START_TIME_MS + samples.length * 1000,
      accuracyM: 10,
      speedKmh: reportsMotion ? speedMps * 3.6 : null,
      headingDeg: reportsMotion ? position.bearingDeg : null,
    };
    samples.push({ fix, trueProgressM });

    const isBraking = slowsForCorners && isCornerAhead(routePolyline, trueProgressM, speedMps);
    const targetSpeedMps = isBraking ? Math.min(CORNER_SPEED_MPS, cruiseSpeedMps) : cruiseSpeedMps;
    const speedChangeMps = clamp(
      targetSpeedMps - speedMps,
      -MAX_ACCELERATION_MPS2,
      MAX_ACCELERATION_MPS2,
    );
    trueProgressM = Math.min(routePolyline.lengthM, trueProgressM + speedMps + speedChangeMps / 2);
    speedMps += speedChangeMps;
  }
  return samples;
}

function isCornerAhead(routePolyline: RoutePolyline, progressM: number, speedMps: number): boolean {
  const brakingDistanceM = speedMps + speedMps ** 2 / (2 * MAX_ACCELERATION_MPS2);
  const current = getPositionAtDistance(routePolyline, progressM);
  const ahead = getPositionAtDistance(routePolyline, progressM + brakingDistanceM);
  return Math.abs(wrapDegrees(ahead.bearingDeg - current.bearingDeg)) > 50;
}

/** Exact positions 1 s apart, from after `startM` up to `endM`. */
export function getFixesAlongRoute(
  routePolyline: RoutePolyline,
  startM: number,
  endM: number,
  speedKmh: number,
): Partial<LocationFix>[] {
  const fixes = [];
  let progressM = startM;
  while (progressM < endM) {
    progressM = Math.min(endM, progressM + speedKmh / 3.6);
    const { lat, lon, bearingDeg } = getPositionAtDistance(routePolyline, progressM);
    fixes.push({ lat, lon, speedKmh, headingDeg: bearingDeg });
  }
  return fixes;
}
