// A Z-order code interleaves the bits of a longitude and a latitude. Each quadtree cell is one
// range of codes, so a sorted index of codes can be searched by area.
import type { Coordinate } from '@pacenote/contract';

import { METERS_PER_DEGREE } from './geometry';

export type CodeRange = [first: number, last: number];

/** Codes have 52 bits, which a double represents exactly, and resolve 0.6 m. */
const UNITS_PER_AXIS = 2 ** 26;
const UNITS_PER_DEGREE = UNITS_PER_AXIS / 360;
const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;
/** Bitwise operators take 32 bits, so each axis is processed in two halves. */
const HALF_BIT_COUNT = 13;

export const MAX_Z_CODE = UNITS_PER_AXIS ** 2;

/** Inserts a zero before each of the 16 low bits. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

/** The inverse of `spreadBits`. */
function compactBits(value: number): number {
  let bits = value & 0x55555555;
  bits = (bits | (bits >> 1)) & 0x33333333;
  bits = (bits | (bits >> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >> 4)) & 0x00ff00ff;
  return (bits | (bits >> 8)) & 0xffff;
}

function interleaveBits(x: number, y: number): number {
  const lowMask = 2 ** HALF_BIT_COUNT - 1;
  const high = spreadBits(x >> HALF_BIT_COUNT) | (spreadBits(y >> HALF_BIT_COUNT) << 1);
  const low = spreadBits(x & lowMask) | (spreadBits(y & lowMask) << 1);
  return high * UNITS_PER_AXIS + low;
}

function clampUnits(units: number): number {
  return Math.min(Math.max(Math.floor(units), 0), UNITS_PER_AXIS - 1);
}

function toUnits(degrees: number): number {
  return clampUnits((degrees + 180) * UNITS_PER_DEGREE);
}

export function encodeZCode({ lat, lon }: Coordinate): number {
  return interleaveBits(toUnits(lon), toUnits(lat));
}

export function decodeZCode(code: number): Coordinate {
  const high = Math.floor(code / UNITS_PER_AXIS);
  const low = code - high * UNITS_PER_AXIS;
  const x = (compactBits(high) << HALF_BIT_COUNT) | compactBits(low);
  const y = (compactBits(high >> 1) << HALF_BIT_COUNT) | compactBits(low >> 1);
  return { lat: y / UNITS_PER_DEGREE - 180, lon: x / UNITS_PER_DEGREE - 180 };
}

/** Returns the start of each cell of `cellSize` that lies within `radius` of `center`. */
function listCellStarts(center: number, radius: number, cellSize: number): number[] {
  const [firstCell, lastCell] = [center - radius, center + radius].map((units) =>
    Math.floor(clampUnits(units) / cellSize),
  );
  return Array.from(
    { length: lastCell - firstCell + 1 },
    (_, index) => (firstCell + index) * cellSize,
  );
}

/** Returns at most 16 ascending ranges that contain the code of every point in a circle. */
export function coverCircle(center: Coordinate, radiusM: number): CodeRange[] {
  const radiusY = radiusM / METERS_PER_UNIT + 1;
  const radiusX = Math.min(radiusY / Math.cos((center.lat * Math.PI) / 180), UNITS_PER_AXIS);
  const cellSize = 2 ** Math.round(Math.log2(radiusX));
  const rowStarts = listCellStarts(toUnits(center.lat), radiusY, cellSize);
  const firstCodes = listCellStarts(toUnits(center.lon), radiusX, cellSize)
    .flatMap((x) => rowStarts.map((y) => interleaveBits(x, y)))
    .sort((first, second) => first - second);

  const ranges: CodeRange[] = [];
  for (const firstCode of firstCodes) {
    const lastCode = firstCode + cellSize ** 2 - 1;
    const previousRange = ranges.at(-1);
    if (previousRange?.[1] === firstCode - 1) previousRange[1] = lastCode;
    else ranges.push([firstCode, lastCode]);
  }
  return ranges;
}
