import type { Coordinate, DrivingSide } from '@pacenote/contract';
import { getCountryForTimezone, getTimezone } from 'countries-and-timezones';
import { find as findTimeZones } from 'geo-tz/all';

import { type Bounds, computeBounds } from '../geo/geometry';

interface TimeZoneProperties {
  /** A canonical IANA name. Valhalla rejects an alias such as Europe/Vaduz. */
  timeZone: string;
  /** The side of the time zone's country. Undefined in international waters. */
  drivingSide?: DrivingSide;
}

/** A rectangle whose roads share a time zone and a driving side. */
export interface TimeZoneArea extends TimeZoneProperties {
  bounds: Bounds;
}

type TimeZoneSample = Coordinate & TimeZoneProperties;

/** Roads are sampled on a grid of about 1 km, which is also the accuracy of an area's edge. */
const SAMPLES_PER_DEGREE = 100;
const MARGIN_DEG = 1;

/** ISO 3166-1 codes of the countries and territories with left-hand traffic. */
const LEFT_HAND_COUNTRY_CODES = new Set(
  `AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GS GY HK ID IE IM IN JE JM JP KE KI
  KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL
  TO TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(/\s+/),
);

function createSample({ lat, lon }: Coordinate): TimeZoneSample {
  const [name] = findTimeZones(lat, lon);
  const country = getCountryForTimezone(name);
  const countrySide = country && LEFT_HAND_COUNTRY_CODES.has(country.id) ? 'left' : 'right';
  return {
    lat,
    lon,
    timeZone: getTimezone(name)?.aliasOf ?? name,
    drivingSide: country ? countrySide : undefined,
  };
}

function sampleTimeZones(roadPoints: Coordinate[]): TimeZoneSample[] {
  const pointsByCell = new Map<string, Coordinate>();
  for (const point of roadPoints) {
    const cell = [point.lat, point.lon].map((degrees) => Math.floor(degrees * SAMPLES_PER_DEGREE));
    pointsByCell.set(cell.join(), point);
  }
  return [...pointsByCell.values()].map(createSample);
}

/** Bisects `bounds` until each part has one `timeZone` and one `drivingSide`. */
function partitionBounds(bounds: Bounds, samples: TimeZoneSample[]): TimeZoneArea[] {
  const [{ timeZone, drivingSide }] = samples;
  if (samples.every((other) => other.timeZone === timeZone && other.drivingSide === drivingSide)) {
    return [{ bounds, timeZone, drivingSide }];
  }
  const extent = computeBounds(samples);
  const [axis, lowEdge, highEdge] =
    extent.east - extent.west > extent.north - extent.south
      ? (['lon', 'west', 'east'] as const)
      : (['lat', 'south', 'north'] as const);
  const middle = (extent[lowEdge] + extent[highEdge]) / 2;
  const lowSamples = samples.filter((sample) => sample[axis] < middle);
  const highSamples = samples.filter((sample) => sample[axis] >= middle);
  return [
    ...partitionBounds({ ...bounds, [highEdge]: middle }, lowSamples),
    ...partitionBounds({ ...bounds, [lowEdge]: middle }, highSamples),
  ];
}

/** Returns disjoint areas that cover `roadBounds` and a margin around it. */
export function findTimeZoneAreas(roadPoints: Coordinate[], roadBounds: Bounds): TimeZoneArea[] {
  const bounds = {
    west: Math.max(roadBounds.west - MARGIN_DEG, -180),
    south: Math.max(roadBounds.south - MARGIN_DEG, -90),
    east: Math.min(roadBounds.east + MARGIN_DEG, 180),
    north: Math.min(roadBounds.north + MARGIN_DEG, 90),
  };
  return partitionBounds(bounds, sampleTimeZones(roadPoints));
}
