import { buildTokenClauses, findCandidates, type SearchScope } from './findCandidates';
import { parseQuery, type Query } from './parseQuery';
import { matchNames, type NameMatch, QUERY_QUALITY_WEIGHT, type Result } from './scoreCandidate';

/** A symbol, or "and", "at" or "corner" in a language whose people write junctions that way. */
const STREET_SEPARATOR =
  /\s*[&/@+×]\s*|\s+(?:x|and|at|und|ecke|en|hoek|et|e|y|con|com|esquina(?: com| con)?|и)\s+/giu;
const LEADING_PHRASE = /^\s*(?:(?:corner|junction|intersection) of|corner|cnr\.?|ecke|hoek)\s+/i;
const MAX_SEPARATOR_COUNT = 2;
const MAX_UNSEPARATED_WORD_COUNT = 4;
const MIN_UNSEPARATED_COVERAGE = 0.8;
/** Puts a junction above the places that are only located in one of its streets. */
const JUNCTION_BONUS = 0.6;
/** Below this, a word of the query is missing from the street. */
const MIN_STREET_QUALITY = 0.7;

function combineMatches(first: NameMatch, second: NameMatch): NameMatch[] {
  const isMatch = [first, second].every(
    ({ queryQuality, nameCoverage }) => queryQuality >= MIN_STREET_QUALITY && nameCoverage > 0,
  );
  if (!isMatch) return [];
  return [
    {
      queryQuality: (first.queryQuality + second.queryQuality) / 2,
      nameCoverage: (first.nameCoverage + second.nameCoverage) / 2,
      inexactWordCount: first.inexactWordCount + second.inexactWordCount,
    },
  ];
}

function searchStreetPair(scope: SearchScope, streetTexts: string[]): Result[] {
  const queries = streetTexts.map((text) => parseQuery(scope.index, text));
  if (queries.some(({ key }) => key === '')) return [];
  const clauses = buildTokenClauses(
    queries.flatMap(({ tokens }) => tokens),
    ['junction'],
  );
  return findCandidates(scope, clauses).flatMap((candidate) => {
    const [left, right] = queries.map((query) => matchNames(query, candidate));
    if (left.length < 2) return [];
    return [...combineMatches(left[0], right[1]), ...combineMatches(left[1], right[0])].map(
      (match): Result => {
        const score =
          match.queryQuality * QUERY_QUALITY_WEIGHT + match.nameCoverage + JUNCTION_BONUS;
        return { candidate, source: 'name', match, score };
      },
    );
  });
}

/** Finds where the two streets of a text such as "Main St & 5th Ave" meet. */
export function searchJunctions(scope: SearchScope, text: string): Result[] {
  const streetsText = text.replace(LEADING_PHRASE, '');
  return [...streetsText.matchAll(STREET_SEPARATOR)]
    .slice(0, MAX_SEPARATOR_COUNT)
    .flatMap(({ 0: separator, index }) =>
      searchStreetPair(scope, [
        streetsText.slice(0, index),
        streetsText.slice(index + separator.length),
      ]),
    );
}

/** Finds the junction of a text without a separator, such as "biltstraat kruisstraat". */
export function searchUnseparatedJunctions(scope: SearchScope, { tokens }: Query): Result[] {
  if (tokens.length > MAX_UNSEPARATED_WORD_COUNT) return [];
  const words = tokens.map(({ word }) => word);
  return words
    .slice(1)
    .flatMap((_, index) =>
      searchStreetPair(scope, [
        words.slice(0, index + 1).join(' '),
        words.slice(index + 1).join(' '),
      ]),
    )
    .filter(
      ({ match }) => match.inexactWordCount === 0 && match.nameCoverage >= MIN_UNSEPARATED_COVERAGE,
    );
}
