import { DEFAULT_SEARCH_LIMIT, type Place } from '@pacenote/contract';

import { type Candidate, FIELD_MARKERS, type SearchField } from './indexSchema';
import {
  addTypoExpansions,
  parseQuery,
  type Query,
  type QueryToken,
  TYPO_QUALITY,
} from './parseQuery';
import {
  listAddressPrefixes,
  removeCountry,
  removePostcode,
  removeProximityPhrase,
} from './queryText';
import { hasKeywordMatch, matchNames, type NameMatch, scoreCandidate } from './scoreCandidate';
import type { SearchIndex } from './searchIndex';
import { generateTypoVariants } from './spelling';
import { isSyllable } from './tokenize';

interface Result {
  candidate: Candidate;
  matches: NameMatch[];
  score: number;
}

const TOKEN_CANDIDATE_LIMIT = 64;
const KEY_CANDIDATE_LIMIT = 20;
const MIN_NAME_TYPO_LENGTH = 2;
const MAX_NAME_TYPO_LENGTH = 48;
const MIN_WHOLE_NAME_QUALITY = 0.9;
const MIN_PARTIAL_MATCH_COVERAGE = 0.65;
const HOUSE_NUMBER_PART = /\d|^(.|no|nr|bis|ter)$/;

function buildTokenExpression({ expansions }: QueryToken, fields: SearchField[]): string {
  const alternatives = fields.flatMap((field) =>
    expansions.map(({ terms, isPrefix }) =>
      terms.map((term) => `"${FIELD_MARKERS[field]}${term}"${isPrefix ? '*' : ''}`).join(' AND '),
    ),
  );
  return `(${[...new Set(alternatives)].join(' OR ')})`;
}

/** Returns the most important places that have every required token in one of `fields`. */
function findByTokens(
  index: SearchIndex,
  tokens: QueryToken[],
  fields: SearchField[],
): Candidate[] {
  const required = tokens.filter(({ isOptional }) => !isOptional);
  if (required.length === 0 || required.some(({ expansions }) => expansions.length === 0)) {
    return [];
  }
  const clauses = new Set(required.map((token) => buildTokenExpression(token, fields)));
  return index.findByExpression([...clauses].join(' AND '), TOKEN_CANDIDATE_LIMIT);
}

/** Drops places that only lie in the queried street or town, and houses without a queried number. */
function rankCandidates(query: Query, candidates: Candidate[]): Result[] {
  const hasNumber = /\d/.test(query.key);
  const distinctCandidates = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return [...distinctCandidates.values()].flatMap((candidate) => {
    if (candidate.place.category === 'address' && !hasNumber) return [];
    const matches = matchNames(query, candidate);
    const hasNameMatch = matches.some(({ nameCoverage }) => nameCoverage > 0);
    if (!hasNameMatch && !hasKeywordMatch(query, candidate)) return [];
    return { candidate, matches, score: scoreCandidate(query, candidate, matches) };
  });
}

function searchAllWords(index: SearchIndex, query: Query): Result[] {
  const candidates = findByTokens(index, query.tokens, ['name', 'context']);
  // The places that lie in a town or street can fill the limit before those named after it.
  if (candidates.length === TOKEN_CANDIDATE_LIMIT) {
    candidates.push(...findByTokens(index, query.tokens, ['name']));
  }
  candidates.push(...index.findByKeyPrefix(query.key, KEY_CANDIDATE_LIMIT));
  return rankCandidates(query, candidates);
}

/** Finds whole names one typo away, including a typo at a space or one that forms a real word. */
function searchMistypedName(index: SearchIndex, query: Query): Result[] {
  const { length } = query.text;
  if (length < MIN_NAME_TYPO_LENGTH || length > MAX_NAME_TYPO_LENGTH) return [];
  const matches = [{ queryQuality: TYPO_QUALITY, nameCoverage: 1 }];
  return index
    .findByKeys(generateTypoVariants(query.text), KEY_CANDIDATE_LIMIT)
    .map((candidate) => ({ candidate, matches, score: scoreCandidate(query, candidate, matches) }));
}

/** Returns each group of tokens that a query can plausibly do without. */
function getIgnorableGroups(tokens: QueryToken[]): QueryToken[][] {
  // An unknown word, a trailing country or a wrong CJK character.
  const words = tokens.filter(
    ({ word, isLast, expansions }) => expansions.length === 0 || isLast || isSyllable(word),
  );
  // An unmapped house number such as "24/7 b" or "12 bis", whole or in part.
  const numberParts = tokens.filter(({ term }) => HOUSE_NUMBER_PART.test(term));
  const singleTokens = Array.from(new Set([...words, ...numberParts]), (token) => [token]);
  return numberParts.length > 1 ? [...singleTokens, numberParts] : singleTokens;
}

/** Ignores a part of the query if the rest accounts for most of a name. */
function searchPartialQuery(index: SearchIndex, query: Query): Result[] {
  const candidates = getIgnorableGroups(query.tokens).flatMap((ignoredTokens) => {
    const tokens = query.tokens.filter((token) => !ignoredTokens.includes(token));
    return findByTokens(index, tokens, ['name', 'context']);
  });
  return rankCandidates(query, candidates).filter(({ candidate, matches }) => {
    const minCoverage = candidate.place.category === 'address' ? 1 : MIN_PARTIAL_MATCH_COVERAGE;
    return matches.some(({ nameCoverage }) => nameCoverage >= minCoverage);
  });
}

function isWholeNameMatch({ matches }: Result): boolean {
  return matches.some(
    ({ nameCoverage, queryQuality }) =>
      nameCoverage === 1 && queryQuality >= MIN_WHOLE_NAME_QUALITY,
  );
}

/** Each looser interpretation of the query runs only when the stricter ones found too little. */
function searchText(index: SearchIndex, text: string): Result[] {
  const query = parseQuery(index, text);
  if (query.tokens.length === 0) return [];

  const literalResults = searchAllWords(index, query);
  const hasWholeName = literalResults.some(isWholeNameMatch);
  if (hasWholeName || literalResults.length >= DEFAULT_SEARCH_LIMIT) return literalResults;

  const mistypedNames = searchMistypedName(index, query);
  if (literalResults.length > 0) return [...literalResults, ...mistypedNames];

  const typoResults = [...mistypedNames, ...searchAllWords(index, addTypoExpansions(index, query))];
  return typoResults.length > 0 ? typoResults : searchPartialQuery(index, query);
}

/** A postal address has parts that the index often lacks: a postcode, a state, a country. */
function searchAddressVariants(index: SearchIndex, address: string): Result[] {
  for (const text of listAddressPrefixes(removeCountry(address))) {
    const results = searchText(index, text);
    const textWithoutPostcode = removePostcode(text);
    if (textWithoutPostcode !== text && !results.some(isWholeNameMatch)) {
      results.push(...searchText(index, textWithoutPostcode));
    }
    if (results.length > 0) return results;
  }
  return [];
}

/** Returns up to `limit` places for `text` as a person typed it, best first. */
export function searchPlaces(index: SearchIndex, text: string, limit: number): Place[] {
  const results = searchAddressVariants(index, removeProximityPhrase(text)).sort(
    (first, second) => second.score - first.score || first.candidate.id - second.candidate.id,
  );
  const placesById = new Map(results.map(({ candidate }) => [candidate.id, candidate.place]));
  return [...placesById.values()].slice(0, limit);
}
