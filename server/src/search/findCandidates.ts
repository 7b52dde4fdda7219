import type { Coordinate } from '@pacenote/contract';

import { findNearest } from './findNearest';
import { type Candidate, FIELD_MARKERS, type SearchField } from './indexSchema';
import type { QueryToken } from './parseQuery';
import type { SearchIndex } from './searchIndex';

export interface SearchScope {
  index: SearchIndex;
  /** Where the query asks to search near. */
  center?: Coordinate;
  /** How many places the response can hold. */
  limit: number;
}

export const CANDIDATE_LIMIT = 64;
export const PROMINENT_CANDIDATE_LIMIT = 12;
/** The nearest candidate is not always the best match, so a small `limit` still reads this many. */
export const MIN_NEAREST_COUNT = 20;

/** Returns an FTS5 expression for a place that has one of `terms` in `field`. */
export function buildTermsClause(terms: string[], field: SearchField): string {
  return `(${terms.map((term) => `"${FIELD_MARKERS[field]}${term}"`).join(' OR ')})`;
}

function buildTokenClause({ expansions }: QueryToken, fields: SearchField[]): string {
  const alternatives = fields.flatMap((field) =>
    expansions.map(({ terms, isPrefix }) =>
      terms.map((term) => `"${FIELD_MARKERS[field]}${term}"${isPrefix ? '*' : ''}`).join(' AND '),
    ),
  );
  return `(${[...new Set(alternatives)].join(' OR ')})`;
}

/** Returns an FTS5 expression for each required token, or none if one of them cannot match. */
export function buildTokenClauses(tokens: QueryToken[], fields: SearchField[]): string[] {
  const required = tokens.filter(({ isOptional }) => !isOptional);
  if (required.some(({ expansions }) => expansions.length === 0)) return [];
  // Sorted, so that the same words in another order give the same lookup.
  return [...new Set(required.map((token) => buildTokenClause(token, fields)))].sort();
}

/** Returns the most important places that satisfy all `clauses`. */
export function findMostImportant(
  index: SearchIndex,
  clauses: string[],
  limit = CANDIDATE_LIMIT,
): Candidate[] {
  return clauses.length > 0 ? index.findByExpression(clauses.join(' AND '), limit) : [];
}

/** Returns the places that satisfy all `clauses`: the nearest, or else the most important. */
export function findCandidates(
  { index, center, limit }: SearchScope,
  clauses: string[],
): Candidate[] {
  if (!center) return findMostImportant(index, clauses);
  // Rare matches cost less to list in full than to find by distance.
  const prominent = findMostImportant(index, clauses, PROMINENT_CANDIDATE_LIMIT);
  if (prominent.length < PROMINENT_CANDIDATE_LIMIT) return prominent;
  return findNearest(index, clauses.join(' AND '), center, Math.max(limit, MIN_NEAREST_COUNT));
}
