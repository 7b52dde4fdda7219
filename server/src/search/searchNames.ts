import type { Coordinate } from '@pacenote/contract';

import {
  buildTokenClauses,
  CANDIDATE_LIMIT,
  findCandidates,
  findMostImportant,
  MIN_NEAREST_COUNT,
  PROMINENT_CANDIDATE_LIMIT,
  type SearchScope,
} from './findCandidates';
import { findNearest } from './findNearest';
import type { Candidate } from './indexSchema';
import { type Query, type QueryToken, TYPO_QUALITY } from './parseQuery';
import {
  hasKeywordMatch,
  matchContext,
  matchNames,
  type Result,
  scoreCandidate,
} from './scoreCandidate';
import type { SearchIndex } from './searchIndex';
import { generateTypoVariants } from './spelling';
import { isSyllable } from './tokenize';

const KEY_CANDIDATE_LIMIT = 20;
const MIN_NAME_TYPO_LENGTH = 2;
const MAX_NAME_TYPO_LENGTH = 48;
const MAX_NAME_TYPO_KEY_LENGTH = 96;
const MIN_PARTIAL_MATCH_COVERAGE = 0.65;
/** Just above the ten rows that a client lists. */
const NEAREST_HOUSE_COUNT = 12;
const HOUSE_NUMBER_PART = /\d|^(.|no|nr|bis|ter)$/;

/** Excludes places that match only in their context, and houses if `query` has no number. */
function scoreCandidates(query: Query, candidates: Candidate[]): Result[] {
  const hasNumber = /\d/.test(query.key);
  const distinctCandidates = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return [...distinctCandidates.values()].flatMap((candidate) => {
    if (candidate.place.category === 'address' && !hasNumber) return [];
    const matches = matchNames(query, candidate);
    if (matches.some(({ nameCoverage }) => nameCoverage > 0)) {
      return scoreCandidate(query, candidate, matches);
    }
    if (!hasKeywordMatch(query, candidate)) return [];
    return scoreCandidate(query, candidate, [matchContext(query, candidate)]);
  });
}

/** Excludes the many places that are only located in a queried street or town. */
function buildPartlyNamedClauses(tokens: QueryToken[]): string[] {
  const nameClauses = buildTokenClauses(tokens, ['name']);
  if (nameClauses.length <= 1) return nameClauses;
  return [...buildTokenClauses(tokens, ['name', 'context']), `(${nameClauses.join(' OR ')})`];
}

/** A house has its number in its name, which is cheaper to require than any one of the words. */
function buildNumberedClauses(tokens: QueryToken[]): string[] | undefined {
  const number = tokens.find(({ term }) => /^\d{1,3}$/.test(term));
  if (!number || tokens.some(({ expansions }) => expansions.length === 0)) return undefined;
  const words = tokens.filter((token) => token !== number);
  return [
    ...buildTokenClauses([number], ['name']),
    ...buildTokenClauses(words, ['name', 'context']),
  ];
}

/** Returns every place that has all `tokens`, or undefined when they are too many to score. */
function findAllMatches(scope: SearchScope, tokens: QueryToken[]): Candidate[] | undefined {
  const limit = scope.center ? PROMINENT_CANDIDATE_LIMIT : CANDIDATE_LIMIT;
  const clauses = buildTokenClauses(tokens, ['name', 'context']);
  const candidates = findMostImportant(scope.index, clauses, limit);
  return candidates.length < limit ? candidates : undefined;
}

function findByImportance(index: SearchIndex, { tokens }: Query): Candidate[] {
  const candidates = findMostImportant(index, buildTokenClauses(tokens, ['name', 'context']));
  if (candidates.length < CANDIDATE_LIMIT) return candidates;
  // The places located in a town or street can fill the limit before those named after it.
  return candidates.concat(findMostImportant(index, buildTokenClauses(tokens, ['name'])));
}

/** Returns the nearest matches, and a few important ones that can outrank them at any distance. */
function findByDistance(scope: SearchScope, { tokens }: Query, center: Coordinate): Candidate[] {
  const allMatches = findAllMatches(scope, tokens);
  if (allMatches) return allMatches;

  const numberedClauses = buildNumberedClauses(tokens);
  const clauses = numberedClauses ?? buildPartlyNamedClauses(tokens);
  const prominent = findMostImportant(scope.index, clauses, PROMINENT_CANDIDATE_LIMIT);
  if (prominent.length === PROMINENT_CANDIDATE_LIMIT) {
    // A match costs more with each word, and the places that have several words are sparse.
    const sparseLimit = numberedClauses ? NEAREST_HOUSE_COUNT : MIN_NEAREST_COUNT;
    const limit = clauses.length > 1 ? sparseLimit : Math.max(scope.limit, MIN_NEAREST_COUNT);
    return prominent.concat(findNearest(scope.index, clauses.join(' AND '), center, limit));
  }
  // Few names have a word of the query, so it can be a keyword such as a postcode.
  return prominent.concat(
    findMostImportant(scope.index, buildTokenClauses(tokens, ['name', 'context'])),
  );
}

/** Finds the places that have every word of `query`, at least one of them in a name or keyword. */
export function searchAllWords(scope: SearchScope, query: Query): Result[] {
  const { index, center } = scope;
  return scoreCandidates(query, [
    ...(center ? findByDistance(scope, query, center) : findByImportance(index, query)),
    ...index.findByKeyPrefix(query.key, KEY_CANDIDATE_LIMIT),
  ]);
}

/** Finds whole names at edit distance 1, also if the typo is at a space or forms a real word. */
export function searchMistypedName({ index }: SearchScope, query: Query): Result[] {
  const { length } = query.text;
  if (length < MIN_NAME_TYPO_LENGTH || length > MAX_NAME_TYPO_LENGTH) return [];
  if (query.key.length > MAX_NAME_TYPO_KEY_LENGTH) return [];
  // Only one of the words has the typo.
  const wordCount = query.tokens.filter(({ isOptional }) => !isOptional).length;
  const queryQuality = 1 - (1 - TYPO_QUALITY) / wordCount;
  const matches = [{ queryQuality, nameCoverage: 1, inexactWordCount: 1 }];
  return index
    .findByKeys(generateTypoVariants(index, 'name', query.text), KEY_CANDIDATE_LIMIT)
    .map((candidate) => ({ ...scoreCandidate(query, candidate, matches), source: 'mistypedName' }));
}

function searchWithoutTokens(
  scope: SearchScope,
  query: Query,
  ignoredGroups: QueryToken[][],
): Result[] {
  const candidates = ignoredGroups.flatMap((ignoredTokens) => {
    const tokens = query.tokens.filter((token) => !ignoredTokens.includes(token));
    return findAllMatches(scope, tokens) ?? findCandidates(scope, buildPartlyNamedClauses(tokens));
  });
  return scoreCandidates(query, candidates)
    .filter(({ candidate, match }) => {
      const minCoverage = candidate.place.category === 'address' ? 1 : MIN_PARTIAL_MATCH_COVERAGE;
      return match.nameCoverage >= minCoverage;
    })
    .map((result) => ({ ...result, source: 'partialQuery' }));
}

/** Returns the groups of tokens that can be a house number such as "24/7 b", whole or in part. */
function listNumberGroups(tokens: QueryToken[]): QueryToken[][] {
  const numberParts = tokens.filter(({ term }) => HOUSE_NUMBER_PART.test(term));
  const singleTokens = numberParts.map((token) => [token]);
  return numberParts.length > 1 ? [...singleTokens, numberParts] : singleTokens;
}

/** Ignores an unmapped house number if the rest of the query accounts for most of a name. */
export function searchWithoutNumber(scope: SearchScope, query: Query): Result[] {
  return searchWithoutTokens(scope, query, listNumberGroups(query.tokens));
}

/** Ignores an unknown word, a trailing country or a wrong CJK character in the same way. */
export function searchWithoutWord(scope: SearchScope, query: Query): Result[] {
  const groups = query.tokens
    .filter(({ word, isLast, expansions }) => expansions.length === 0 || isLast || isSyllable(word))
    .filter(({ term }) => !HOUSE_NUMBER_PART.test(term))
    .map((token) => [token]);
  return searchWithoutTokens(scope, query, groups);
}
