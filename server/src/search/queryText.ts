import { getNameKey } from './tokenize';

const PROXIMITY_PHRASE = /^\s*(nearest|closest)\s|\s(near(\s+(me|here))?|nearby)\s*$/i;

/** A long number in any other position is a house number, as in "Landstrasse 1600, Vaduz". */
const POSTCODE_PATTERNS = [
  // After a country code: "FL-9490".
  /\b[a-z]{1,2}-\d{4,6}\b/gi,
  // After the house number: "Landstrasse 12 9490", "Oudegracht 100 3511 AW".
  /(?<=\d.*[\s,])\d{4,6}(-\d{3,4}|\s?[a-z]{2}(?!\p{L}))?\b/giu,
  // Before the town and the house number: "101000, Москва, Мясницкая 20".
  /^\s*\d{5,6}\s*,(?=.*\d)/g,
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
const MAX_TRIMMED_WORD_COUNT = 4;

/** "4", "4b", "B" or "B12". */
const UNIT_ID = String.raw`(?:\d{1,4}[a-z]?|[a-z]\d{0,3})(?![\p{L}\d])`;
/** Units are recognized by their form and by following a number, so no language is listed. */
const TRAILING_UNIT = new RegExp(
  String.raw`(?<=\d.*)(?:${[
    // "Apt 4", "кв. 12", "Suite #200".
    String.raw`[\s,]+\p{L}+(?:\.\s*|\s+)#?${UNIT_ID}`,
    // "#4", and the second number of "12-2" or "12/3".
    String.raw`(?:\s*#|(?<=\d\p{L}?)\s*[/-])\s*${UNIT_ID}`,
    // "3rd floor", "2. Stock", "3º Esq".
    String.raw`[\s,]+\d{1,2}(?:[.ºª°]+|st|nd|rd|th|e|er|[eè]me)(?![\p{L}\d])(?:\s*\p{L}+)?`,
    // A flat without a label: "12, 3B,".
    String.raw`(?<=\d\p{L}?)[\s,]+\d{1,3}[a-z]?(?=\s*(?:,|$))`,
  ].join('|')})`,
  'giu',
);
/** Where a street address can start, after a unit, a company or a town. */
const ADDRESS_START = new RegExp(
  [
    // At a number between a unit and a word: "Flat 2 10 Fleet St".
    String.raw`(?<=(?:[\d,]|\s[a-z]\s).*)(?<=[\s,/#-])\d+(?=[a-z]?,?\s+\p{L})`,
    // At a part that has a number: "Acme Ltd, Landstrasse 12".
    String.raw`(?<=,\s*)\p{L}(?=[^,]*\d)`,
    // At the part before the first number: "г. Москва, Мясницкая, 20".
    String.raw`(?<=^\D*,\s*)\p{L}(?=[^,]*,\s*\d)`,
  ].join('|'),
  'giu',
);
/** Before the first number: a short word after a comma ("Rua Nova, nº 3"), or a known label. */
const NUMBER_LABEL =
  /(?<=^\D*,\s*)\p{L}{1,3}[.º°\s]+(?=\d)|(?<=^\D*\s)(n[or]?|д|дом)[.º°\s]+(?=\d)/iu;
/** `TRAILING_UNIT` also removes the word before it, which is wrong for "Main Street #4". */
const HASH_UNIT = new RegExp(String.raw`(?<=\d.*)\s*#\s*${UNIT_ID}`, 'iu');
const MAX_UNIT_COUNT = 3;

const NEAR_KEYWORD = /(?<=\S)\s+near(?=\s+\S)/gi;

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

/**
 * For an address without commas, returns the parts that lack a few words at either end, longest
 * first. Each keeps the first number, because a later one can be a flat's.
 */
export function listTrimmedAddresses(text: string): string[] {
  const words = removePostcode(text).replace(NUMBER_LABEL, '').trim().split(/\s+/);
  const numberIndex = words.findIndex((word) => /\d/.test(word));
  if (text.includes(',') || numberIndex === -1) return [];

  const minLength = Math.max(2, words.length - MAX_TRIMMED_WORD_COUNT);
  const parts: string[] = [];
  for (let length = words.length - 1; length >= minLength; length--) {
    for (let start = 0; start <= Math.min(numberIndex, words.length - length); start++) {
      if (start + length > numberIndex) parts.push(words.slice(start, start + length).join(' '));
    }
  }
  return parts;
}

/** Returns `text` without its last unit, then without its last two, and so on. */
function removeTrailingUnits(text: string): string[] {
  const variants = [text];
  for (const unit of [...text.matchAll(TRAILING_UNIT)].slice(-MAX_UNIT_COUNT).reverse()) {
    const previous = variants[variants.length - 1];
    variants.push(previous.slice(0, unit.index) + previous.slice(unit.index + unit[0].length));
  }
  return variants.slice(1);
}

/**
 * Returns the variants of `address` without a flat, floor, building name or number label, most
 * likely first.
 */
export function listVariantsWithoutUnit(address: string): string[] {
  const text = address.replace(NUMBER_LABEL, '');
  const suffixes = Array.from(text.matchAll(ADDRESS_START), ({ index }) => text.slice(index)).slice(
    0,
    MAX_UNIT_COUNT,
  );
  const variants = [
    text.replace(HASH_UNIT, ''),
    ...suffixes,
    ...[text, ...suffixes].flatMap(removeTrailingUnits),
  ];
  return [...new Set(variants)].filter((variant) => variant !== address);
}

/** Returns each split of `text` into "SUBJECT near LOCATION", longest location first. */
export function splitAtNear(text: string): { subject: string; location: string }[] {
  return Array.from(text.matchAll(NEAR_KEYWORD), ({ 0: keyword, index }) => ({
    subject: text.slice(0, index),
    location: text.slice(index + keyword.length),
  }));
}
