// JSON.stringify searches for the shortest digits of each double, which for `geometry` costs more
// than all other fields together. The coordinates are therefore written from integers.
import type { RouteOption } from '@pacenote/contract';

import { decodeShape } from './shape';

export interface EncodedRoute {
  /** `geometry`, as Valhalla's encoded polyline. */
  shape: string;
  fields: Omit<RouteOption, 'geometry'>;
}

const MAX_POINT_BYTES = '[-180.000000,-90.000000],'.length;
const [ZERO, MINUS, PERIOD, COMMA, OPEN_BRACKET, CLOSE_BRACKET] = Buffer.from('0-.,[]');

/** Writes `value` as exactly `digitCount` digits, and returns the offset after them. */
function writeDigits(bytes: Buffer, offset: number, value: number, digitCount: number): number {
  for (let index = offset + digitCount - 1; index >= offset; index--) {
    const quotient = (value / 10) | 0;
    bytes[index] = ZERO + value - quotient * 10;
    value = quotient;
  }
  return offset + digitCount;
}

function countDigits(degrees: number): number {
  if (degrees < 10) return 1;
  return degrees < 100 ? 2 : 3;
}

/** Writes `microdegrees` as degrees with 6 decimals, and returns the offset after them. */
function writeDegrees(bytes: Buffer, offset: number, microdegrees: number): number {
  if (microdegrees < 0) bytes[offset++] = MINUS;
  const magnitude = Math.abs(microdegrees);
  const degrees = (magnitude / 1_000_000) | 0;
  offset = writeDigits(bytes, offset, degrees, countDigits(degrees));
  bytes[offset++] = PERIOD;
  return writeDigits(bytes, offset, magnitude % 1_000_000, 6);
}

function serializeGeometry(shape: string): string {
  const { lats, lons } = decodeShape(shape);
  const bytes = Buffer.allocUnsafe(lats.length * MAX_POINT_BYTES);
  let offset = 0;
  for (let index = 0; index < lats.length; index++) {
    if (index > 0) bytes[offset++] = COMMA;
    bytes[offset++] = OPEN_BRACKET;
    offset = writeDegrees(bytes, offset, lons[index]);
    bytes[offset++] = COMMA;
    offset = writeDegrees(bytes, offset, lats[index]);
    bytes[offset++] = CLOSE_BRACKET;
  }
  return `[${bytes.toString('latin1', 0, offset)}]`;
}

/** Returns the members of a route's JSON object, without the braces. */
function serializeMembers({ shape, fields }: EncodedRoute): string {
  return `${JSON.stringify(fields).slice(1, -1)},"geometry":${serializeGeometry(shape)}`;
}

/** Returns the JSON of a `RouteResponse`, in which all routes but the first are `alternatives`. */
export function serializeRoutes([route, ...otherRoutes]: EncodedRoute[]): string {
  const alternatives = otherRoutes.map((otherRoute) => `{${serializeMembers(otherRoute)}}`);
  return `{${serializeMembers(route)},"alternatives":[${alternatives.join(',')}]}`;
}
