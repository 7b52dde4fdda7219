import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Place, PlaceCategory } from '@pacenote/contract';
import Database from 'libsql';

import { type Candidate, FIELD_MARKERS, INDEX_SCHEMA } from './indexSchema';
import { getSpellingKey } from './spelling';
import { tokenizeText } from './tokenize';

export interface IndexedPlace extends Place {
  category: PlaceCategory;
  /** From 0 to 1. */
  importance: number;
  aliases: string[];
  /** Text that finds the place by itself: its kind and postcode. */
  keywords: string;
  /** Text that only narrows a match: its street, district, settlement and country. */
  context: string;
}

const PLACES_PER_BATCH = 5000;

function createCandidate(source: IndexedPlace, id: number): Candidate {
  const { name, address, category } = source;
  const [lat, lon, importance] = [source.lat, source.lon, source.importance].map(
    (value) => Math.round(value * 1e6) / 1e6,
  );
  const names = [...new Set([name, ...source.aliases])].map(tokenizeText);
  const terms = {
    names: names.filter((nameTerms) => nameTerms.length > 0),
    keywords: tokenizeText(source.keywords),
    context: [...new Set(tokenizeText(source.context))],
  };
  return { id, place: { name, address, lat, lon, category }, importance, terms };
}

function formatTokens({ terms }: Candidate): string {
  return [
    ...terms.names.flat().map((term) => FIELD_MARKERS.name + term),
    ...[...terms.keywords, ...terms.context].map((term) => FIELD_MARKERS.context + term),
  ].join(' ');
}

/** Inserts two-column `rows` with one statement. */
function insertPairs(database: Database.Database, target: string, rows: unknown[][]): void {
  database
    .prepare(`INSERT OR IGNORE INTO ${target} SELECT value ->> 0, value ->> 1 FROM json_each(?)`)
    .run([JSON.stringify(rows)]);
}

function insertCandidates(database: Database.Database, candidates: Candidate[]): void {
  const placeRows = candidates.map((candidate) => [candidate.id, JSON.stringify(candidate)]);
  const tokenRows = candidates.map((candidate) => [candidate.id, formatTokens(candidate)]);
  // Addresses get no name key: a number one typo away is another house.
  const keyRows = candidates
    .filter(({ place }) => place.category !== 'address')
    .flatMap(({ id, terms }) => terms.names.map((nameTerms) => [nameTerms.join(''), id]));
  const distinctTerms = new Set(candidates.flatMap(({ terms }) => Object.values(terms).flat(2)));
  const termRows = Array.from(distinctTerms, (term) => [term, getSpellingKey(term)]);

  insertPairs(database, 'places', placeRows);
  insertPairs(database, 'place_tokens (rowid, tokens)', tokenRows);
  insertPairs(database, 'name_keys', keyRows);
  insertPairs(database, 'terms', termRows);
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
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA cache_size = -65536; ${INDEX_SCHEMA} BEGIN`);
    for (let offset = 0; offset < places.length; offset += PLACES_PER_BATCH) {
      onProgress?.(offset / places.length);
      const batch = sortedPlaces.slice(offset, offset + PLACES_PER_BATCH);
      insertCandidates(
        database,
        batch.map((place, index) => createCandidate(place, offset + index + 1)),
      );
      await yieldToEventLoop();
    }
    database.exec("INSERT INTO place_tokens (place_tokens) VALUES ('optimize'); COMMIT");
    onProgress?.(1);
  } finally {
    database.close();
  }
}
