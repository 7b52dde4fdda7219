import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Place, PlaceCategory } from '@pacenote/contract';
import Database from 'libsql';

import { FIELD_MARKERS, INDEX_SCHEMA, type PlaceTerms } from './indexSchema';
import { getSpellingKey } from './spelling';
import { tokenizeText } from './tokenize';

export interface IndexedPlace extends Place {
  category: PlaceCategory;
  /** From 0 to 1. */
  importance: number;
  aliases: string[];
  /** Text that finds the place by itself: its kind and postcode. */
  keywords: string;
  /** Text that only narrows a match: its street, district and settlement. */
  context: string;
}

const PLACES_PER_BATCH = 5000;

function getPlaceTerms({ name, aliases, keywords, context }: IndexedPlace): PlaceTerms {
  return {
    names: [...new Set([name, ...aliases])].map(tokenizeText).filter((terms) => terms.length > 0),
    keywords: tokenizeText(keywords),
    context: [...new Set(tokenizeText(context))],
  };
}

function createPlaceWriter(database: Database.Database): (place: IndexedPlace, id: number) => void {
  const insertPlace = database.prepare(
    'INSERT INTO places VALUES (?, ?, ?, round(?, 6), round(?, 6), ?, ?, ?)',
  );
  const insertTokens = database.prepare(
    'INSERT INTO place_tokens (rowid, tokens) VALUES (CAST(? AS INTEGER), ?)',
  );
  const insertNameKey = database.prepare('INSERT OR IGNORE INTO name_keys VALUES (?, ?)');
  const insertTerm = database.prepare('INSERT INTO terms VALUES (?, ?)');
  const writtenTerms = new Set<string>();

  return (place, id) => {
    const { name, address, lat, lon, category, importance } = place;
    const terms = getPlaceTerms(place);
    const nameTerms = terms.names.flat();
    const contextTerms = [...terms.keywords, ...terms.context];
    const tokens = [
      ...nameTerms.map((term) => FIELD_MARKERS.name + term),
      ...contextTerms.map((term) => FIELD_MARKERS.context + term),
    ];
    insertPlace.run([id, name, address, lat, lon, category, importance, JSON.stringify(terms)]);
    insertTokens.run([id, tokens.join(' ')]);
    // Addresses get no name key: a number one typo away is another house.
    if (category !== 'address') {
      for (const aliasTerms of terms.names) insertNameKey.run([aliasTerms.join(''), id]);
    }
    for (const term of [...nameTerms, ...contextTerms]) {
      if (!writtenTerms.has(term)) insertTerm.run([term, getSpellingKey(term)]);
      writtenTerms.add(term);
    }
  };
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
    const writePlace = createPlaceWriter(database);
    for (const [index, place] of sortedPlaces.entries()) {
      if (index % PLACES_PER_BATCH === 0) {
        onProgress?.(index / places.length);
        await yieldToEventLoop();
      }
      writePlace(place, index + 1);
    }
    database.exec("INSERT INTO place_tokens (place_tokens) VALUES ('optimize'); COMMIT");
    onProgress?.(1);
  } finally {
    database.close();
  }
}
