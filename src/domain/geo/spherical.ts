import type { Coordinate, LonLat } from '@pacenote/contract';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toCoordinate(position: LonLat): Coordinate {
  return { lat: position[1], lon: position[0] };
}

export function toLonLat(coordinate: Coordinate): LonLat {
  return [coordinate.lon, coordinate.lat];
}

/** Wraps a longitude, or a difference of longitudes or bearings, into [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in [0, 360), clockwise from north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the coordinate `distanceM` from `origin` along a great circle. */
export function offsetCoordinate(
  origin: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lon: wrapDegrees(origin.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}
