import type { Candidate } from './indexSchema';
import { type Expansion, getPrefixQuality, type Query, type QueryToken } from './parseQuery';
import { splitWords } from './tokenize';
import { isStopWord } from './vocabulary';

/** How one name of a place compares with the query. */
export interface NameMatch {
  /** How closely the place matches the words of the query, from 0 to 1. */
  queryQuality: number;
  /** The share of the name that the query accounts for, from 0 to 1. */
  nameCoverage: number;
  /** How many words of the query match only as a prefix, with a typo or not at all. */
  inexactWordCount: number;
  /** A word of the query matches the street or town of the place better than its name. */
  usesContext?: boolean;
}

export interface Result {
  candidate: Candidate;
  /** What found the place: its name, its name at edit distance 1, a part of the query, or its kind. */
  source: 'name' | 'mistypedName' | 'partialQuery' | 'kind' | 'relatedKind';
  match: NameMatch;
  /** The name starts with the query. */
  isNamePrefix?: boolean;
  /** A higher score ranks first. */
  score: number;
}

export const QUERY_QUALITY_WEIGHT = 2;
const EXACT_NAME_BONUS = 0.4;
const NAME_PREFIX_BONUS = 0.1;
/** Separates names that fold to the same terms, such as Chinese homophones. */
const SAME_SCRIPT_BONUS = 0.15;
const ALIAS_FACTOR = 0.95;
const CONTEXT_FACTOR = 0.9;
const STOP_WORD_WEIGHT = 0.05;
const MIN_WHOLE_WORD_QUALITY = 0.95;
const MIN_EXACT_WORD_QUALITY = 0.9;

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

/** In "5 5 avenue" the street has one of the numbers, so the other one is still unmatched. */
function isExcessNumber({ tokens }: Query, tokenIndex: number, nameTerms: string[]): boolean {
  const { term } = tokens[tokenIndex];
  if (!/^\d/.test(term)) return false;
  const earlierCount = tokens.slice(0, tokenIndex).filter((token) => token.term === term).length;
  return earlierCount > 0 && nameTerms.filter((other) => other === term).length <= earlierCount;
}

function matchName(query: Query, nameTerms: string[], contextQualities: number[]): NameMatch {
  const nameKey = nameTerms.join('');
  if (nameKey === query.key) return { queryQuality: 1, nameCoverage: 1, inexactWordCount: 0 };

  const matchedTerms: string[] = [];
  let qualitySum = 0;
  let weightSum = 0;
  let inexactWordCount = 0;
  let usesContext = false;
  for (const [tokenIndex, token] of query.tokens.entries()) {
    const match = matchToken(token, isExcessNumber(query, tokenIndex, nameTerms) ? [] : nameTerms);
    const weight = token.isOptional ? STOP_WORD_WEIGHT : 1;
    matchedTerms.push(...match.terms);
    const contextQuality = contextQualities[tokenIndex] * CONTEXT_FACTOR;
    qualitySum += weight * Math.max(match.quality, contextQuality);
    usesContext ||= !token.isOptional && contextQuality > match.quality;
    const isExact = Math.max(match.quality, contextQualities[tokenIndex]) >= MIN_EXACT_WORD_QUALITY;
    if (!isExact && !token.isOptional) inexactWordCount++;
    weightSum += weight;
  }
  const queryQuality = qualitySum / weightSum;

  // The query can start a name without following its word boundaries, as in "burgerk".
  const keyQuality = getPrefixQuality(query.key.length, nameKey.length);
  if (nameKey.startsWith(query.key) && keyQuality > queryQuality) {
    const nameCoverage = query.key.length / nameKey.length;
    return { queryQuality: keyQuality, nameCoverage, inexactWordCount: 1 };
  }
  const coveredTerms = nameTerms.filter((term) => matchedTerms.includes(term));
  const nameCoverage =
    coveredTerms.length > 0 ? sumTermWeights(coveredTerms) / sumTermWeights(nameTerms) : 0;
  return { queryQuality, nameCoverage, inexactWordCount, usesContext };
}

function getContextQualities(query: Query, { terms }: Candidate): number[] {
  const contextTerms = [...terms.keywords, ...terms.context];
  return query.tokens.map((token) => matchToken(token, contextTerms).quality);
}

/** Returns one match for the name of `candidate` and one for each alias. */
export function matchNames(query: Query, candidate: Candidate): NameMatch[] {
  const contextQualities = getContextQualities(query, candidate);
  return candidate.terms.names.map((nameTerms) => matchName(query, nameTerms, contextQualities));
}

/** Matches `query` against where `candidate` is, without its name. */
export function matchContext(query: Query, candidate: Candidate): NameMatch {
  return matchName(query, [], getContextQualities(query, candidate));
}

export function hasKeywordMatch(query: Query, { terms }: Candidate): boolean {
  return query.tokens.some(
    (token) => !token.isOptional && matchToken(token, terms.keywords).quality > 0,
  );
}

function isExactName({ nameCoverage, inexactWordCount }: NameMatch): boolean {
  return nameCoverage === 1 && inexactWordCount === 0;
}

function getNameBonus(queryKey: string, nameKey: string, match: NameMatch): number {
  // "av. dos aliados" names its street as exactly as "avenida dos aliados" does.
  if (isExactName(match) && !match.usesContext) return EXACT_NAME_BONUS;
  return nameKey.startsWith(queryKey) ? NAME_PREFIX_BONUS : 0;
}

/** `matches` holds one entry for each name of `candidate`, and the best one gives the score. */
export function scoreCandidate(query: Query, candidate: Candidate, matches: NameMatch[]): Result {
  const nameScores = matches.map((match, nameIndex) => {
    const { queryQuality, nameCoverage } = match;
    const bonus = getNameBonus(query.key, candidate.terms.names[nameIndex]?.join('') ?? '', match);
    // People shorten the names of towns: "Frankfurt" means the city, not a shop of that name.
    const isTownName =
      candidate.place.category === 'settlement' && queryQuality >= MIN_WHOLE_WORD_QUALITY;
    const score = queryQuality * QUERY_QUALITY_WEIGHT + (isTownName ? 1 : nameCoverage) + bonus;
    return nameIndex === 0 ? score : score * ALIAS_FACTOR;
  });
  const nameScore = Math.max(...nameScores);
  const isSameScript =
    query.text !== query.key && splitWords(candidate.place.name).join('').includes(query.text);
  return {
    candidate,
    source: 'name',
    match: matches[nameScores.indexOf(nameScore)],
    isNamePrefix: candidate.terms.names.some((terms) => terms.join('').startsWith(query.key)),
    score: nameScore + candidate.importance + (isSameScript ? SAME_SCRIPT_BONUS : 0),
  };
}

/** Whether the query has the whole name, and no word that the place lacks. */
export function isExactMatch({ match }: Result): boolean {
  return isExactName(match);
}
