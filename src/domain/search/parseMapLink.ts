import { type Coordinate, coordinateSchema } from '@pacenote/contract';

import { parseCoordinates } from './parseCoordinates';

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LON = String.raw`(?<lon>-?\d+(?:\.\d+)?)`;
const LAT_LON = String.raw`${LAT}\s*,\s*${LON}(?=$|[\s&#/?,;(@])`;

/** Positions that a link marks, most specific first. A greedy `^.*` selects the last occurrence. */
const MARKER_PATTERNS = [
  // Yandex puts the longitude first.
  String.raw`yandex\..*[?&](?:pt|whatshere\[point\])=${LON},${LAT}`,
  String.raw`yandex\.(?!.*rtext=).*[?&]ll=${LON},${LAT}`,
  // Google: a place, then the last stop of directions.
  String.raw`^.*!3d${LAT}!4d${LON}`,
  String.raw`/dir/[^@]*/${LAT_LON}/?(?:$|/@|\?|/data)`,
  String.raw`^.*/dir/.*!1d${LON}!2d${LAT}`,
  // Google, Apple and Waze.
  String.raw`[?&](?:destination|daddr|to)=(?:ll\.)?${LAT_LON}`,
  String.raw`[?&](?:q|query|coordinate)=(?:loc:)?\s*${LAT_LON}`,
  String.raw`/(?:place|search|l)/${LAT_LON}`,
  // OpenStreetMap and OsmAnd.
  String.raw`[?&]route=[^&]*;${LAT_LON}`,
  String.raw`[?&]m?lat=${LAT}.*&m?(?:lon|lng)=${LON}`,
  String.raw`[?&]m?(?:lon|lng)=${LON}.*&m?lat=${LAT}`,
  String.raw`[?&]pin=${LAT_LON}`,
].map((source) => new RegExp(source, 'i'));

/** The center of the linked map. */
const CENTER_PATTERNS = [
  String.raw`[?&](?:ll|center|map)=${LAT_LON}`,
  String.raw`/@${LAT_LON}`,
  String.raw`#(?:map=)?[\d.]+/${LAT}/${LON}`,
  String.raw`[?&]cp=${LAT}~${LON}`,
].map((source) => new RegExp(source, 'i'));

const DIRECTIONS_PATTERN = /\/dir(ections)?\b|[?&](daddr|destination)=/i;
/** A parameter or path segment that can hold degrees, minutes and seconds. */
const PLACE_TEXT_PATTERN = /(?:[?&](?:q|query|destination|daddr)=|\/(?:place|search)\/)([^&/#]+)/i;

/** Returns the destination of a map service's link, or null when the link has no coordinates. */
export function parseMapLink(link: string): Coordinate | null {
  // A consent or redirect page holds the map link as an encoded parameter.
  const text = decodeUriText(decodeUriText(link));
  const marker = matchCoordinate(text, MARKER_PATTERNS);
  if (marker !== null) return marker;

  const placeCoordinate = parseCoordinates(PLACE_TEXT_PATTERN.exec(text)?.[1] ?? '');
  if (placeCoordinate !== null && placeCoordinate !== 'invalid') return placeCoordinate;
  // The center of a directions map lies between origin and destination.
  return DIRECTIONS_PATTERN.test(text) ? null : matchCoordinate(text, CENTER_PATTERNS);
}

/** Decodes `+` and percent escapes. Text with a malformed escape keeps its escapes. */
export function decodeUriText(text: string): string {
  const spacedText = text.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(spacedText);
  } catch {
    return spacedText;
  }
}

function matchCoordinate(text: string, patterns: RegExp[]): Coordinate | null {
  const groups = patterns.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (groups === undefined) return null;
  return coordinateSchema.safeParse({ lat: +groups.lat, lon: +groups.lon }).data ?? null;
}
