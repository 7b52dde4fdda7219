import type { Place } from '@pacenote/contract';

/**
 * The first character of an FTS5 token says which field it came from. Separate tokens have separate
 * posting lists, so a lookup of "london" in names does not scan every place located in London, as
 * a column filter would.
 */
export const FIELD_MARKERS = { name: 'n', context: 'c', kind: 'k', junction: 'j' } as const;
export type SearchField = keyof typeof FIELD_MARKERS;

/** The longest prefix with its own posting list. `prefix` below also counts the field marker. */
export const MAX_INDEXED_PREFIX_LENGTH = 4;

function defineTokenTable(name: string): string {
  return `
    CREATE VIRTUAL TABLE ${name} USING fts5(
      tokens, content='', columnsize=0, detail=none, tokenize='ascii', prefix='2 3 4 5'
    );
    -- An AND skips whole pages of a posting list but scans within one, so small pages are faster.
    INSERT INTO ${name} (${name}, rank) VALUES ('pgsz', 128);`;
}

/**
 * FTS5 returns matches in rowid order and can start at any rowid, so a lookup stops after a few
 * rows however many places match. The rowid of `place_tokens` is the place id, which ascends as
 * importance descends. The rowid of `spatial_tokens` is the Z-order code of the place.
 */
export const INDEX_SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, candidate_json TEXT NOT NULL);
  ${defineTokenTable('place_tokens')}
  ${defineTokenTable('spatial_tokens')}
  CREATE TABLE z_codes (z_code INTEGER PRIMARY KEY, place_id INTEGER NOT NULL);
  CREATE TABLE name_keys (key TEXT, place_id INTEGER, PRIMARY KEY (key, place_id)) WITHOUT ROWID;
  CREATE TABLE terms (term TEXT PRIMARY KEY, spelling_key TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX terms_by_spelling_key ON terms (spelling_key);
  CREATE TABLE house_numbers (
    street_key TEXT, number INTEGER, place_id INTEGER, PRIMARY KEY (street_key, number, place_id)
  ) WITHOUT ROWID;
  CREATE TABLE street_types (term TEXT NOT NULL);
  CREATE TABLE kind_phrases (key TEXT PRIMARY KEY, phrase_json TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE localities (key TEXT NOT NULL UNIQUE, locality_json TEXT NOT NULL);
`;

/** A place with everything that ranking needs, as stored in `places.candidate_json`. */
export interface Candidate {
  id: number;
  place: Place;
  importance: number;
  /** Set on a street. Its houses are the rows of `house_numbers` with this key. */
  streetKey?: string;
  terms: {
    /** The terms of the name, then those of each alias. For a junction, those of its two streets. */
    names: string[][];
    keywords: string[];
    context: string[];
  };
}

/** What people call one or more kinds of place, as stored in `kind_phrases.phrase_json`. */
export interface KindPhrase {
  /** Result of `getPhraseKey`. */
  key: string;
  /** Terms of the `kind` field. */
  kindTerms: string[];
  /** A name of the kind, as "pharmacy" is, and not only a related word, as "medicine" is. */
  isName: boolean;
  isEnglish: boolean;
  /** One of the kinds is a stop for drivers, such as fuel or toilets. */
  isDriverStop: boolean;
}
