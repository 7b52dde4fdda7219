import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Place, PlaceCategory } from '@pacenote/contract';
import Database from 'libsql';

import { type Candidate, FIELD_MARKERS, INDEX_SCHEMA, type SearchField } from './indexSchema';
import { createLocalities } from './localities';
import { getKindTerm, listKindPhrases } from './placeKinds';
import { getSpellingKey } from './spelling';
import { getNameKey, tokenizeText } from './tokenize';
import { encodeZCode } from '../geo/zOrder';

export interface IndexedPlace extends Place {
  category: PlaceCategory;
  /** From 0 to 1. */
  importance: number;
  aliases: string[];
  /** Text that finds the place by itself: its operator and postcode. */
  keywords: string;
  /** Text that only narrows a match: its street, district, settlement and country. */
  context: string;
  /** Result of `findKindIds`. */
  kindIds?: string[];
  /** `name` is only the label of its kind, and is not searched. */
  isUnnamed?: boolean;
  /** The two streets of a junction, which are searched in place of `name`. */
  junctionStreets?: [string, string];
  /** Equal for a street and its houses. */
  streetKey?: string;
  /** The leading digits of the number of a house. */
  houseNumber?: number;
}

const PLACES_PER_BATCH = 5000;
const MAX_STREET_TYPE_COUNT = 30;
const MIN_STREETS_PER_TYPE = 3;

function createCandidate(source: IndexedPlace, id: number): Candidate {
  const { name, address, category, kind, junctionStreets, isUnnamed, aliases } = source;
  const [lat, lon, importance] = [source.lat, source.lon, source.importance].map(
    (value) => Math.round(value * 1e6) / 1e6,
  );
  const names = junctionStreets ?? new Set(isUnnamed ? aliases : [name, ...aliases]);
  const terms = {
    names: Array.from(names, tokenizeText).filter((nameTerms) => nameTerms.length > 0),
    keywords: tokenizeText(source.keywords),
    context: [...new Set(tokenizeText(source.context))],
  };
  const streetKey = category === 'street' ? source.streetKey : undefined;
  return { id, place: { name, address, lat, lon, category, kind }, importance, streetKey, terms };
}

function formatTokens(termsByField: Partial<Record<SearchField, string[]>>): string {
  return Object.entries(termsByField)
    .flatMap(([field, terms]) => terms.map((term) => FIELD_MARKERS[field as SearchField] + term))
    .join(' ');
}

/** The street of a house is in its context, so that a lookup of street names skips the houses. */
function formatPlaceTokens(source: IndexedPlace, { terms }: Candidate): string {
  const nameTerms = terms.names.flat();
  const context = [...terms.keywords, ...terms.context];
  if (source.junctionStreets) return formatTokens({ junction: [...nameTerms, ...context] });
  if (source.category === 'address') {
    const name = nameTerms.filter((term) => /\d/.test(term));
    return formatTokens({ name, context: [...nameTerms, ...context] });
  }
  return formatTokens({ name: nameTerms, context, kind: source.kindIds?.map(getKindTerm) ?? [] });
}

/** Inserts `rows` with one statement. */
function insertRows(database: Database.Database, target: string, rows: unknown[][]): void {
  if (rows.length === 0) return;
  const columns = rows[0].map((_, columnIndex) => `value ->> ${columnIndex}`).join(', ');
  database
    .prepare(`INSERT OR IGNORE INTO ${target} SELECT ${columns} FROM json_each(?)`)
    .run([JSON.stringify(rows)]);
}

function insertPlaces(database: Database.Database, places: IndexedPlace[], firstId: number): void {
  const candidates = places.map((place, index) => createCandidate(place, firstId + index));
  const placeRows = candidates.map((candidate) => [candidate.id, JSON.stringify(candidate)]);
  const tokenRows = places.map((place, index) => [
    firstId + index,
    formatPlaceTokens(place, candidates[index]),
  ]);
  // Addresses get no name key: a number at edit distance 1 is another house.
  const keyRows = candidates
    .filter(({ place }, index) => place.category !== 'address' && !places[index].junctionStreets)
    .flatMap(({ id, terms }) => terms.names.map((nameTerms) => [nameTerms.join(''), id]));
  const houseRows = places.flatMap(({ streetKey, houseNumber }, index) =>
    houseNumber === undefined ? [] : [[streetKey, houseNumber, firstId + index]],
  );
  const distinctTerms = new Set(candidates.flatMap(({ terms }) => Object.values(terms).flat(2)));
  const termRows = Array.from(distinctTerms, (term) => [term, getSpellingKey(term)]);

  insertRows(database, 'places', placeRows);
  insertRows(database, 'place_tokens (rowid, tokens)', tokenRows);
  insertRows(database, 'token_texts', tokenRows);
  insertRows(database, 'name_keys', keyRows);
  insertRows(database, 'house_numbers', houseRows);
  insertRows(database, 'terms', termRows);
}

/** FTS5 starts a new segment whenever a rowid is lower than the last, so rows are inserted in code order. */
function insertSpatialTokens(database: Database.Database, places: Place[]): void {
  const zCodes = Float64Array.from(places, encodeZCode);
  const placeIndexes = Uint32Array.from(places.keys()).sort(
    (first, second) => zCodes[first] - zCodes[second],
  );
  let previousCode = -1;
  for (let offset = 0; offset < places.length; offset += PLACES_PER_BATCH) {
    const rows = Array.from(placeIndexes.subarray(offset, offset + PLACES_PER_BATCH), (index) => {
      // A code is a rowid, so places at one coordinate take the next free ones.
      previousCode = Math.max(zCodes[index], previousCode + 1);
      return [previousCode, index + 1];
    });
    insertRows(database, 'z_codes', rows);
  }
  database.exec(`INSERT INTO spatial_tokens (rowid, tokens)
    SELECT z_code, tokens FROM z_codes CROSS JOIN token_texts USING (place_id) ORDER BY z_code`);
}

/** Returns the words that most often start or end a street name, such as "street" or "rua". */
function findStreetTypes(places: IndexedPlace[]): string[] {
  const streetCounts = new Map<string, number>();
  for (const { name, category, junctionStreets } of places) {
    const terms = category === 'street' && !junctionStreets ? tokenizeText(name) : [];
    if (terms.length < 2) continue;
    for (const term of [terms[0], terms[terms.length - 1]]) {
      streetCounts.set(term, (streetCounts.get(term) ?? 0) + 1);
    }
  }
  return [...streetCounts]
    .filter(([, streetCount]) => streetCount >= MIN_STREETS_PER_TYPE)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_STREET_TYPE_COUNT)
    .map(([term]) => term);
}

function insertVocabulary(database: Database.Database, places: IndexedPlace[]): void {
  const localities = createLocalities(places.filter(({ category }) => category === 'settlement'));
  const localityRows = localities.map((locality) => [
    getNameKey(locality.name),
    JSON.stringify(locality),
  ]);
  const phrases = listKindPhrases([...new Set(places.flatMap(({ kindIds = [] }) => kindIds))]);
  const phraseRows = phrases.map((phrase) => [phrase.key, JSON.stringify(phrase)]);
  const streetTypeRows = findStreetTypes(places).map((term) => [term]);

  insertRows(database, 'localities', localityRows);
  insertRows(database, 'kind_phrases', phraseRows);
  insertRows(database, 'street_types', streetTypeRows);
}

/** Creates the SQLite file that `SearchIndex` reads. `onProgress` receives a fraction. */
export async function writeSearchIndex(
  databasePath: string,
  places: IndexedPlace[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const sortedPlaces = [...places].sort((first, second) => second.importance - first.importance);
  const database = new Database(databasePath);
  try {
    // A failed import discards the file, so it needs no journal.
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA cache_size = -65536; ${INDEX_SCHEMA}
      CREATE TEMP TABLE token_texts (place_id INTEGER PRIMARY KEY, tokens TEXT); BEGIN`);
    for (let offset = 0; offset < places.length; offset += PLACES_PER_BATCH) {
      onProgress?.(offset / places.length);
      insertPlaces(database, sortedPlaces.slice(offset, offset + PLACES_PER_BATCH), offset + 1);
      await yieldToEventLoop();
    }
    insertSpatialTokens(database, sortedPlaces);
    insertVocabulary(database, sortedPlaces);
    database.exec(`INSERT INTO place_tokens (place_tokens) VALUES ('optimize');
      INSERT INTO spatial_tokens (spatial_tokens) VALUES ('optimize'); COMMIT`);
    onProgress?.(1);
  } finally {
    database.close();
  }
}
