import { type Coordinate, coordinateSchema } from '@pacenote/contract';

import { parseCoordinates } from './parseCoordinates';
import { decodeUriText, parseMapLink } from './parseMapLink';

/** Only `text` is sent to the backend. */
export type SearchInput =
  | { kind: 'text'; text: string }
  | { kind: 'location'; coordinate: Coordinate; name?: string }
  | { kind: 'invalidCoordinates' }
  | { kind: 'linkWithoutCoordinates' };

const GEO_URI_PATTERN = /^\s*geo:\/*([^;?]*)[^?]*(?:\?(?:.*&)?q=([^&]*))?/i;
/** Any URL with a scheme, or a map service's address without one. */
const LINK_PATTERN =
  /\b(?:[a-z]{2,20}:\/\/|www\.|maps\.[a-z]+\.|(?:goo\.gl|[a-z]+\.(?:com|org))\/)\S*/i;
/** Ends the sentence or the quotation around a link. */
const TRAILING_PUNCTUATION_PATTERN = /[.!)>"”]{1,3}$/;
/** `LAT,LON`, with an optional altitude or Android's `(LABEL)`. */
const GEO_POINT_PATTERN = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)(?:,[-\d.]+)?\s*(?:\((.*)\))?\s*$/;

/** Classifies the content of the search field. A `geo:` URI with an address yields that `text`. */
export function parseSearchInput(input: string): SearchInput {
  const geoMatch = GEO_URI_PATTERN.exec(input);
  if (geoMatch) return parseGeoUri(decodeUriText(geoMatch[1]), decodeUriText(geoMatch[2] ?? ''));

  const link = LINK_PATTERN.exec(input)?.[0].replace(TRAILING_PUNCTUATION_PATTERN, '');
  if (link !== undefined) {
    const coordinate = parseMapLink(link);
    return coordinate ? { kind: 'location', coordinate } : { kind: 'linkWithoutCoordinates' };
  }

  const coordinate = parseCoordinates(input);
  if (coordinate === null) return { kind: 'text', text: input };
  return coordinate === 'invalid'
    ? { kind: 'invalidCoordinates' }
    : { kind: 'location', coordinate };
}

/** RFC 5870 with Android's `q` parameter, where the path `0,0` means that `q` is the location. */
function parseGeoUri(path: string, query: string): SearchInput {
  const point = GEO_POINT_PATTERN.exec(query) ?? GEO_POINT_PATTERN.exec(path);
  const queryText = GEO_POINT_PATTERN.test(query) ? '' : query.trim();
  const [lat, lon] = [Number(point?.[1]), Number(point?.[2])];
  if (point === null || (lat === 0 && lon === 0)) {
    return queryText ? parseSearchInput(queryText) : { kind: 'linkWithoutCoordinates' };
  }
  const { data: coordinate } = coordinateSchema.safeParse({ lat, lon });
  if (coordinate === undefined) return { kind: 'invalidCoordinates' };
  return { kind: 'location', coordinate, name: point[3]?.trim() || queryText || undefined };
}
