import {
  buildTermsClause,
  buildTokenClauses,
  findCandidates,
  type SearchScope,
} from './findCandidates';
import type { Candidate, KindPhrase } from './indexSchema';
import {
  createQuery,
  getPrefixQuality,
  type Query,
  type QueryToken,
  TYPO_QUALITY,
} from './parseQuery';
import { matchContext, matchNames, QUERY_QUALITY_WEIGHT, type Result } from './scoreCandidate';
import { generateTypoVariants } from './spelling';
import { getPhraseKey } from './tokenize';
import { isStopWord } from './vocabulary';

/** A query parsed as a kind of place and, as in "shell petrol vaduz", the words that narrow it. */
interface KindQuery {
  phrases: KindPhrase[];
  /** How closely the query has the phrases, from 0 to 1. */
  quality: number;
  otherTokens: QueryToken[];
}

const MAX_KIND_QUERY_COUNT = 2;
const MIN_PREFIX_LENGTH = 4;
const MAX_COMPLETION_COUNT = 200;
const MIN_TYPO_LENGTH = 5;
const MAX_TYPO_LENGTH = 32;

// These replace the name coverage and bonus of `scoreCandidate`, which total 1.4 for an exact
// name. "fuel" lists fuel stations above a café named Fuel, but "library" lists a bar so named first.
const DRIVER_STOP_SCORE = 1.65;
const KIND_SCORE = 1.1;
const NARROWED_KIND_SCORE = 0.7;
const NARROWING_NAME_WEIGHT = 0.2;
const WEAK_KIND_SCORE = 0.3;

/** Returns the longest phrases that start or end the query. */
function parseWholePhrases({ index }: SearchScope, { tokens }: Query): KindQuery[] {
  const spans = tokens.flatMap((_, otherCount) => {
    const phraseTokens = [tokens.slice(otherCount), tokens.slice(0, tokens.length - otherCount)];
    return phraseTokens.slice(0, otherCount === 0 ? 1 : 2).map((spanTokens) => ({
      key: getPhraseKey(spanTokens.map(({ word }) => word)),
      otherTokens: tokens.filter((token) => !spanTokens.includes(token) && !token.isOptional),
    }));
  });
  const knownPhrases = index.findPhrasesByKeys(spans.map(({ key }) => key));
  const kindQueries = spans
    .map(({ key, otherTokens }) => {
      return {
        phrases: knownPhrases.filter((phrase) => phrase.key === key),
        quality: 1,
        otherTokens,
      };
    })
    .filter(({ phrases }) => phrases.length > 0);
  return kindQueries.slice(0, kindQueries[0]?.otherTokens.length === 0 ? 1 : MAX_KIND_QUERY_COUNT);
}

function parsePhrasePrefix(
  { index }: SearchScope,
  { key }: Query,
  isAccepted: (phrase: KindPhrase) => boolean,
): KindQuery[] {
  if (key.length < MIN_PREFIX_LENGTH) return [];
  const phrases = index.findPhrasesByPrefix(key, MAX_COMPLETION_COUNT).filter(isAccepted);
  if (phrases.length === 0) return [];
  const quality = getPrefixQuality(
    key.length,
    Math.min(...phrases.map((phrase) => phrase.key.length)),
  );
  return [{ phrases, quality, otherTokens: [] }];
}

function scoreKind({ phrases, quality }: KindQuery, candidate: Candidate): Result {
  const [{ isName, isDriverStop }] = phrases;
  if (quality < 1) {
    const match = { queryQuality: quality, nameCoverage: 0, inexactWordCount: 1 };
    const score = quality * QUERY_QUALITY_WEIGHT + NARROWED_KIND_SCORE + candidate.importance;
    return { candidate, source: 'name', match, score };
  }
  const nameScore = isDriverStop ? DRIVER_STOP_SCORE : KIND_SCORE;
  return {
    candidate,
    source: isName ? 'kind' : 'relatedKind',
    match: { queryQuality: 1, nameCoverage: 0, inexactWordCount: 0 },
    score: QUERY_QUALITY_WEIGHT + (isName ? nameScore : WEAK_KIND_SCORE) + candidate.importance,
  };
}

/** The kind and the other words count equally for the quality of the match. */
function scoreNarrowedKind({ phrases, otherTokens }: KindQuery, candidate: Candidate): Result {
  const otherQuery = createQuery(otherTokens);
  const contextMatch = matchContext(otherQuery, candidate);
  // In "fuel vaduz", "Avia Vaduz" matches no better than the other stations of that town.
  const isLocation = contextMatch.inexactWordCount === 0;
  const match = [contextMatch, ...(isLocation ? [] : matchNames(otherQuery, candidate))].reduce(
    (best, other) => (other.queryQuality > best.queryQuality ? other : best),
  );
  const [{ isName }] = phrases;
  const kindScore = isName && match.inexactWordCount === 0 ? NARROWED_KIND_SCORE : WEAK_KIND_SCORE;
  const nameScore = kindScore + NARROWING_NAME_WEIGHT * match.nameCoverage;
  const queryQuality = (1 + match.queryQuality) / 2;
  const kindSource = isName ? 'kind' : 'relatedKind';
  return {
    candidate,
    source: isLocation ? kindSource : 'name',
    // The query has more than the name, so it is never an exact match.
    match: { ...match, queryQuality, nameCoverage: 0 },
    score: queryQuality * QUERY_QUALITY_WEIGHT + nameScore + candidate.importance,
  };
}

function searchKindQuery(scope: SearchScope, kindQuery: KindQuery): Result[] {
  const kindTerms = new Set(kindQuery.phrases.flatMap((phrase) => phrase.kindTerms));
  const kindClause = buildTermsClause([...kindTerms], 'kind');
  if (kindQuery.otherTokens.length === 0) {
    return findCandidates(scope, [kindClause]).map((candidate) => scoreKind(kindQuery, candidate));
  }
  const otherClauses = buildTokenClauses(kindQuery.otherTokens, ['name', 'context']);
  // "farmácia da" is the start of a name.
  const isNamePrefix = kindQuery.otherTokens.every(({ term }) => isStopWord(term));
  if (otherClauses.length === 0 || isNamePrefix) return [];
  return findCandidates(scope, [kindClause, ...otherClauses]).map((candidate) =>
    scoreNarrowedKind(kindQuery, candidate),
  );
}

/** Finds the places of a kind that `query` names in any language, or starts to name in English. */
export function searchKinds(scope: SearchScope, query: Query): Result[] {
  const kindQueries = parseWholePhrases(scope, query);
  if (kindQueries[0]?.otherTokens.length !== 0) {
    kindQueries.push(
      ...parsePhrasePrefix(scope, query, ({ isName, isEnglish }) => isName && isEnglish),
    );
  }
  return kindQueries.flatMap((kindQuery) => searchKindQuery(scope, kindQuery));
}

/** Finds the places of a kind whose name, in any language, `query` starts or has with one typo. */
export function searchMistypedKind(scope: SearchScope, query: Query): Result[] {
  if (query.key.length < MIN_TYPO_LENGTH || query.key.length > MAX_TYPO_LENGTH) return [];
  const kindQueries = parsePhrasePrefix(scope, query, ({ isName }) => isName);
  const phrases = scope.index
    .findPhrasesByKeys(generateTypoVariants(scope.index, 'phrase', query.text))
    .filter(({ isName }) => isName);
  if (phrases.length > 0) kindQueries.push({ phrases, quality: TYPO_QUALITY, otherTokens: [] });
  return kindQueries.flatMap((kindQuery) => searchKindQuery(scope, kindQuery));
}
