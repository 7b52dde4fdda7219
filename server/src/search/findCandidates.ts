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
  return [...new Set(required.map((token) => buildTokenClause(token, fields)))];
}

/** Returns the most important places that satisfy all `clauses`. */
export function findMostImportant(index: SearchIndex, clauses: string[]): Candidate[] {
  return clauses.length > 0 ? index.findByExpression(clauses.join(' AND '), CANDIDATE_LIMIT) : [];
}

/** Returns the places nearest to `scope.center` that satisfy all `clauses`, or none without it. */
export function findNearCenter(
  { index, center, limit }: SearchScope,
  clauses: string[],
): Candidate[] {
  return center ? findNearest(index, clauses.join(' AND '), center, limit) : [];
}

/** Returns the most important places that satisfy all `clauses`, and the nearest of any others. */
export function findCandidates(scope: SearchScope, clauses: string[]): Candidate[] {
  const candidates = findMostImportant(scope.index, clauses);
  if (candidates.length === CANDIDATE_LIMIT) candidates.push(...findNearCenter(scope, clauses));
  return candidates;
}
