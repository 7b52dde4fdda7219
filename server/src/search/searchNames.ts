import {
  buildTokenClauses,
  CANDIDATE_LIMIT,
  findCandidates,
  findMostImportant,
  findNearCenter,
  type SearchScope,
} from './findCandidates';
import type { Candidate } from './indexSchema';
import { type Query, type QueryToken, TYPO_QUALITY } from './parseQuery';
import {
  hasKeywordMatch,
  matchContext,
  matchNames,
  type Result,
  scoreCandidate,
} from './scoreCandidate';
import { generateTypoVariants } from './spelling';
import { isSyllable } from './tokenize';

const KEY_CANDIDATE_LIMIT = 20;
const MIN_NAME_TYPO_LENGTH = 2;
const MAX_NAME_TYPO_LENGTH = 48;
const MAX_NAME_TYPO_KEY_LENGTH = 96;
const MIN_PARTIAL_MATCH_COVERAGE = 0.65;
const HOUSE_NUMBER_PART = /\d|^(.|no|nr|bis|ter)$/;

/** Drops places that only lie in the queried street or town, and houses without a queried number. */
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

/** Finds the places that have every word of `query`, at least one of them in a name. */
export function searchAllWords(scope: SearchScope, query: Query): Result[] {
  const { index } = scope;
  const clauses = buildTokenClauses(query.tokens, ['name', 'context']);
  const candidates = findMostImportant(index, clauses);
  // The places that lie in a town or street can fill the limit before those named after it.
  if (candidates.length === CANDIDATE_LIMIT) {
    const nameClauses = buildTokenClauses(query.tokens, ['name']);
    const namedCandidates = findMostImportant(index, nameClauses);
    // Where few names have every word, some words are a town, a street or a house number.
    const nearClauses =
      namedCandidates.length === CANDIDATE_LIMIT
        ? nameClauses
        : [...clauses, `(${nameClauses.join(' OR ')})`];
    const hasEveryMatch = namedCandidates.length < CANDIDATE_LIMIT && clauses.length === 1;
    candidates.push(
      ...namedCandidates,
      ...(hasEveryMatch ? [] : findNearCenter(scope, nearClauses)),
    );
  }
  candidates.push(...index.findByKeyPrefix(query.key, KEY_CANDIDATE_LIMIT));
  return scoreCandidates(query, candidates);
}

/** Finds whole names one typo away, including a typo at a space or one that forms a real word. */
export function searchMistypedName({ index }: SearchScope, query: Query): Result[] {
  const { length } = query.text;
  if (length < MIN_NAME_TYPO_LENGTH || length > MAX_NAME_TYPO_LENGTH) return [];
  if (query.key.length > MAX_NAME_TYPO_KEY_LENGTH) return [];
  // Only one of the words has the typo.
  const wordCount = query.tokens.filter(({ isOptional }) => !isOptional).length;
  const queryQuality = 1 - (1 - TYPO_QUALITY) / wordCount;
  const matches = [{ queryQuality, nameCoverage: 1, inexactWordCount: 1 }];
  return index
    .findByKeys(generateTypoVariants(query.text), KEY_CANDIDATE_LIMIT)
    .map((candidate) => ({ ...scoreCandidate(query, candidate, matches), source: 'mistypedName' }));
}

function searchWithoutTokens(
  scope: SearchScope,
  query: Query,
  ignoredGroups: QueryToken[][],
): Result[] {
  const candidates = ignoredGroups.flatMap((ignoredTokens) => {
    const tokens = query.tokens.filter((token) => !ignoredTokens.includes(token));
    return findCandidates(scope, buildTokenClauses(tokens, ['name', 'context']));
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
