import type { Coordinate, LonLat } from '@pacenote/contract';

import { offsetCoordinate, toLonLat } from '../../src/domain/geo';
import { ORIGIN } from '../builders/fixes';

export type Offset = [northM: number, eastM: number];

export function buildGeometry(offsets: Offset[], origin: Coordinate = ORIGIN): LonLat[] {
  return offsets.map(([northM, eastM]) =>
    toLonLat(offsetCoordinate(offsetCoordinate(origin, 0, northM), 90, eastM)),
  );
}

/** North for `lengthM`, then back on a parallel road `separationM` to the east. */
export function buildOutAndBack(lengthM: number, separationM: number): Offset[] {
  return [
    [0, 0],
    [lengthM, 0],
    [lengthM, separationM],
    [0, separationM],
  ];
}

/** Eight 200 m legs joined by half circles. */
export function buildHairpins(separationM: number): Offset[] {
  const radiusM = separationM / 2;
  const offsets: Offset[] = [[0, 0]];
  for (let legIndex = 0; legIndex < 8; legIndex++) {
    const isNorthbound = legIndex % 2 === 0;
    for (let pointIndex = 0; pointIndex <= 6; pointIndex++) {
      const angle = (pointIndex * Math.PI) / 6;
      const bulgeM = radiusM * Math.sin(angle);
      const eastM = legIndex * separationM + radiusM * (1 - Math.cos(angle));
      offsets.push([isNorthbound ? 200 + bulgeM : -bulgeM, eastM]);
    }
  }
  return offsets;
}

/** North, three right turns around a block of `blockM`, then west across the first leg. */
export function buildSelfCrossing(blockM: number): Offset[] {
  return [
    [0, 0],
    [400 + blockM, 0],
    [400 + blockM, blockM],
    [400, blockM],
    [400, -400],
  ];
}

/** A square that ends where it starts. */
export function buildLoop(sideM: number): Offset[] {
  return [
    [0, 0],
    [sideM, 0],
    [sideM, sideM],
    [0, sideM],
    [0, 0],
  ];
}

/** A road that meanders eastwards with a point every `spacingM`. */
export function buildWindingGeometry(pointCount: number, spacingM = 20): LonLat[] {
  let coordinate = ORIGIN;
  return Array.from({ length: pointCount }, (_, index) => {
    const point = toLonLat(coordinate);
    coordinate = offsetCoordinate(
      coordinate,
      90 + 70 * Math.sin((index * spacingM) / 500),
      spacingM,
    );
    return point;
  });
}

/** 1 km north, a right turn, a left turn after `stepLengthM`, then 1 km north. */
export function buildDoubleTurn(stepLengthM: number): Offset[] {
  return [
    [0, 0],
    [1000, 0],
    [1000, stepLengthM],
    [2000, stepLengthM],
  ];
}
