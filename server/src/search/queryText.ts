import { getNameKey } from './tokenize';

const PROXIMITY_PHRASE = /^\s*(nearest|closest)\s|\s(near\s+me|nearby)\s*$/i;

/** A long number in any other position is a house number, as in "Landstrasse 1600, Vaduz". */
const POSTCODE_PATTERNS = [
  // After a country code: "FL-9490".
  /\b[a-z]{1,2}-\d{4,6}\b/gi,
  // After the house number: "Landstrasse 12 9490".
  /(?<=\d.*[\s,])\d{4,6}(-\d{3,4})?\b/g,
  // Between a comma and the town: "Rua das Flores, 4050-265 Porto".
  /(?<=,\s*)\d{4,6}(-\d{3,4})?(?=\s+\p{L})/gu,
  // British or Canadian: "EC4Y 1AU", "K1A 0B1".
  /\b[a-z]{1,2}\d[a-z\d]?\s*\d[a-z][a-z\d]\b/gi,
];

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
/** `Intl` cannot list regions, so every two-letter code is looked up. */
const COUNTRY_NAME_KEYS = new Set(
  LETTERS.flatMap((first) => LETTERS.flatMap((second) => regionNames.of(first + second) ?? [])).map(
    getNameKey,
  ),
);

const SHORTENED_PART_COUNTS = [3, 2, 1];

/** The server does not know the user's position, so "petrol near me" means "petrol". */
export function removeProximityPhrase(text: string): string {
  return text.replace(PROXIMITY_PHRASE, '');
}

/** Keeps the last of two parts, which can be a town, as in "Main Street, Lebanon". */
export function removeCountry(text: string): string {
  const parts = text.split(',');
  const hasCountry = parts.length > 2 && COUNTRY_NAME_KEYS.has(getNameKey(parts[parts.length - 1]));
  return hasCountry ? parts.slice(0, -1).join(',') : text;
}

export function removePostcode(text: string): string {
  return POSTCODE_PATTERNS.reduce((result, pattern) => result.replace(pattern, ''), text);
}

/** Returns `text`, then its leading comma-separated parts, fewer each time. */
export function listAddressPrefixes(text: string): string[] {
  const parts = text.split(',');
  const partCounts = SHORTENED_PART_COUNTS.filter((partCount) => partCount < parts.length);
  return [text, ...partCounts.map((partCount) => parts.slice(0, partCount).join(','))];
}
