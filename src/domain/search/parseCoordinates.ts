import { type Coordinate, coordinateSchema } from '@pacenote/contract';
import CoordinateParser from 'coordinate-parser';

/** Typographic variants, labels and brackets, with their plain form. Applied in order. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[º˚]/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/[−–—]/g, '-'],
  [/，/g, ', '],
  // Labels that put the longitude first.
  [/\b(?:LONGITUDE|LONG?|LNG)\b([^A-Z]*\d)[ ,;&]+(LAT(?:ITUDE)?\b[^A-Z]*\d)/, '$2 LON$1'],
  [/\b(LATITUDE|LONGITUDE|LAT|LONG?|LNG)\b\s*[:=]?|[&()[\]\u200e\u200f\u202a-\u202e]/g, ' '],
  [/\s+/g, ' '],
];

const COORDINATE_CHARACTERS = /^[\d .,;/:°'"NSEW+-]+$/;
const NUMBER_PAIR = /^[+-]?\d{1,3}(\.\d+)?[ ,;/]+[+-]?\d{1,3}(\.\d+)?$/;
const ONE_LETTER_PER_AXIS = /^[^A-Z]*[NS][^A-Z]*[EW][^A-Z]*$/;
const LONGITUDE_FIRST = /^(\d[^A-Z]*[EW])[ ,;]*([^A-Z]*[NS])$|^([EW][^A-Z]*)([NS][^A-Z]*)$/;
/** A decimal latitude, or an angle with minutes, that still lacks its longitude. */
const PARTIAL_COORDINATES = /^[NS+-]? ?\d{1,2}(\.\d{3,}[ ,;NSEW°+-]*$|° ?\d)/;
const PRECISE_ANGLE = String.raw`\b\d{1,3}(?:\.\d{3,}°?|° ?\d[\d .']*['"])`;
/** Two angles that no address contains, among other text: "Meet at 52.1043, 5.0721". */
const EMBEDDED_PAIR = new RegExp(
  String.raw`(?:(?<![\w'])[NSEW] ?|-)?${PRECISE_ANGLE}[ ,;/NSEW+-]+${PRECISE_ANGLE}(?: ?[NSEWO]\b)?`,
);
/** Degrees above 199, or minutes or seconds above 59. */
const OUT_OF_RANGE_PART = /(^|[^\d.])([2-9]\d\d|\d{4}|([6-9]\d|1\d\d)(\.\d+)? ?['"])/;

/**
 * Parses decimal or degrees-minutes-seconds coordinates, also inside other text. Returns null for a
 * text without any, such as a house number, and `invalid` when they are incomplete or out of range.
 */
export function parseCoordinates(text: string): Coordinate | 'invalid' | null {
  const plainText = normalizeNotation(text);
  if (isCoordinatePair(plainText)) return parsePair(plainText);
  const embeddedText = EMBEDDED_PAIR.exec(plainText)?.[0];
  if (embeddedText !== undefined) {
    const pairText = normalizeNotation(embeddedText);
    return isCoordinatePair(pairText) ? parsePair(pairText) : 'invalid';
  }
  const isPartial = COORDINATE_CHARACTERS.test(plainText) && PARTIAL_COORDINATES.test(plainText);
  return isPartial ? 'invalid' : null;
}

function parsePair(plainText: string): Coordinate | 'invalid' {
  if (OUT_OF_RANGE_PART.test(plainText) || !hasEqualPartCounts(plainText)) return 'invalid';
  try {
    // The library drops the sign of -0°, so signs are passed as hemispheres.
    const parser = new CoordinateParser(plainText.replace(/^-/, 'S').replace(/[ ,;/]-/, ' W'));
    return coordinateSchema.parse({ lat: parser.getLatitude(), lon: parser.getLongitude() });
  } catch {
    return 'invalid';
  }
}

/** Returns ASCII marks, decimal points and the latitude first. */
function normalizeNotation(text: string): string {
  const plainText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    // Only full-width digits and points: NFKC would also turn º into a letter.
    text.toUpperCase().replace(/[０-９．]/g, (character) => character.normalize('NFKC')),
  ).trim();
  const pointText = plainText.includes('.')
    ? plainText
    : plainText.replace(/(\d+),(\d+)/g, '$1.$2');
  return pointText.replace(LONGITUDE_FIRST, '$2$4 $1$3');
}

/** The library accepts any even count of numbers, including addresses such as "100 S 200 E". */
function isCoordinatePair(text: string): boolean {
  if (!COORDINATE_CHARACTERS.test(text)) return false;
  const hasFraction = text.includes('.');
  if (countMatches(text, /°/g) === 2) return true;
  if (ONE_LETTER_PER_AXIS.test(text)) return hasFraction || countMatches(text, /\d+/g) >= 4;
  return hasFraction && NUMBER_PAIR.test(text);
}

/** The library assigns half of the numbers to each axis. */
function hasEqualPartCounts(text: string): boolean {
  return countMatches(text, /'/g) % 2 === 0 && countMatches(text, /"/g) % 2 === 0;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
