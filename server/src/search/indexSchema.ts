import type { Place } from '@pacenote/contract';

/**
 * The first character of an FTS5 token says which field it came from. Separate tokens have separate
 * posting lists, so a lookup of "london" in names does not scan every place located in London, as
 * a column filter would.
 */
export const FIELD_MARKERS = { name: 'n', context: 'c' } as const;
export type SearchField = keyof typeof FIELD_MARKERS;

/** The longest prefix with its own posting list. `prefix` below also counts the field marker. */
export const MAX_INDEXED_PREFIX_LENGTH = 4;

/**
 * Place ids ascend as importance descends. FTS5 returns matches in id order, so the most important
 * matches are the first rows, and a lookup stops there however many places match.
 */
export const INDEX_SCHEMA = `
  CREATE TABLE places (id INTEGER PRIMARY KEY, candidate_json TEXT NOT NULL);
  CREATE VIRTUAL TABLE place_tokens USING fts5(
    tokens, content='', columnsize=0, detail=none, tokenize='ascii', prefix='2 3 4 5'
  );
  -- An AND skips whole pages of a posting list but scans within one, so small pages are faster.
  INSERT INTO place_tokens (place_tokens, rank) VALUES ('pgsz', 128);
  CREATE TABLE name_keys (key TEXT, place_id INTEGER, PRIMARY KEY (key, place_id)) WITHOUT ROWID;
  CREATE TABLE terms (term TEXT PRIMARY KEY, spelling_key TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX terms_by_spelling_key ON terms (spelling_key);
`;

/** A place with everything that ranking needs, as stored in `places.candidate_json`. */
export interface Candidate {
  id: number;
  place: Place;
  importance: number;
  terms: {
    /** The terms of the name, then those of each alias. */
    names: string[][];
    keywords: string[];
    context: string[];
  };
}
