import type { Candidate } from './indexSchema';
import { type Expansion, getPrefixQuality, type Query, type QueryToken } from './parseQuery';
import { splitWords } from './tokenize';
import { isStopWord } from './vocabulary';

/** How one name of a place compares with the query. Both values are from 0 to 1. */
export interface NameMatch {
  /** How closely the place matches the words of the query. */
  queryQuality: number;
  /** The share of the name that the query accounts for. */
  nameCoverage: number;
}

const QUERY_QUALITY_WEIGHT = 2;
const EXACT_NAME_BONUS = 0.4;
const NAME_PREFIX_BONUS = 0.1;
/** Separates names that fold to the same terms, such as Chinese homophones. */
const SAME_SCRIPT_BONUS = 0.15;
const ALIAS_FACTOR = 0.95;
const CONTEXT_FACTOR = 0.9;
const STOP_WORD_WEIGHT = 0.05;
const MIN_WHOLE_WORD_QUALITY = 0.95;

function getTermQuality({ isPrefix, quality }: Expansion, queryTerm: string, term: string): number {
  if (!isPrefix) return term === queryTerm ? quality : 0;
  return term.startsWith(queryTerm) ? quality * getPrefixQuality(queryTerm.length, term.length) : 0;
}

/** Returns the best interpretation of `token` in `terms`, and the terms that it consumes. */
function matchToken(token: QueryToken, terms: string[]): { quality: number; terms: string[] } {
  let best = { quality: 0, terms: [] as string[] };
  for (const expansion of token.expansions) {
    for (const term of terms) {
      const quality = getTermQuality(expansion, expansion.terms[0], term);
      if (quality <= best.quality) continue;
      const otherTerms = expansion.terms.slice(1);
      if (otherTerms.every((otherTerm) => terms.includes(otherTerm))) {
        best = { quality, terms: [term, ...otherTerms] };
      }
    }
  }
  return best;
}

function sumTermWeights(terms: string[]): number {
  return terms.reduce((sum, term) => sum + (isStopWord(term) ? STOP_WORD_WEIGHT : 1), 0);
}

function matchName(query: Query, nameTerms: string[], contextQualities: number[]): NameMatch {
  const nameKey = nameTerms.join('');
  if (nameKey === query.key) return { queryQuality: 1, nameCoverage: 1 };

  const matchedTerms: string[] = [];
  let qualitySum = 0;
  let weightSum = 0;
  for (const [tokenIndex, token] of query.tokens.entries()) {
    const match = matchToken(token, nameTerms);
    const weight = token.isOptional ? STOP_WORD_WEIGHT : 1;
    matchedTerms.push(...match.terms);
    qualitySum += weight * Math.max(match.quality, contextQualities[tokenIndex]);
    weightSum += weight;
  }
  const queryQuality = qualitySum / weightSum;

  // The query can start a name without following its word boundaries, as in "burgerk".
  const keyQuality = getPrefixQuality(query.key.length, nameKey.length);
  if (nameKey.startsWith(query.key) && keyQuality > queryQuality) {
    return { queryQuality: keyQuality, nameCoverage: query.key.length / nameKey.length };
  }
  const coveredTerms = nameTerms.filter((term) => matchedTerms.includes(term));
  return { queryQuality, nameCoverage: sumTermWeights(coveredTerms) / sumTermWeights(nameTerms) };
}

/** Returns one match for the name of `candidate` and one for each alias. */
export function matchNames(query: Query, { terms }: Candidate): NameMatch[] {
  const contextTerms = [...terms.keywords, ...terms.context];
  const contextQualities = query.tokens.map(
    (token) => matchToken(token, contextTerms).quality * CONTEXT_FACTOR,
  );
  return terms.names.map((nameTerms) => matchName(query, nameTerms, contextQualities));
}

export function hasKeywordMatch(query: Query, { terms }: Candidate): boolean {
  return query.tokens.some(
    (token) => !token.isOptional && matchToken(token, terms.keywords).quality > 0,
  );
}

function getNameKeyBonus(queryKey: string, nameKey: string): number {
  if (nameKey === queryKey) return EXACT_NAME_BONUS;
  return nameKey.startsWith(queryKey) ? NAME_PREFIX_BONUS : 0;
}

/** `matches` holds one entry for each name of `candidate`. A higher score ranks first. */
export function scoreCandidate(query: Query, candidate: Candidate, matches: NameMatch[]): number {
  const nameScores = matches.map(({ queryQuality, nameCoverage }, nameIndex) => {
    const bonus = getNameKeyBonus(query.key, candidate.terms.names[nameIndex].join(''));
    // People shorten the names of towns: "Frankfurt" means the city, not a shop of that name.
    const isTownName =
      candidate.place.category === 'settlement' && queryQuality >= MIN_WHOLE_WORD_QUALITY;
    const score = queryQuality * QUERY_QUALITY_WEIGHT + (isTownName ? 1 : nameCoverage) + bonus;
    return nameIndex === 0 ? score : score * ALIAS_FACTOR;
  });
  const isSameScript =
    query.text !== query.key && splitWords(candidate.place.name).join('').includes(query.text);
  return Math.max(...nameScores) + candidate.importance + (isSameScript ? SAME_SCRIPT_BONUS : 0);
}
