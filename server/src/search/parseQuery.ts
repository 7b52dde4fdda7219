import { MAX_INDEXED_PREFIX_LENGTH } from './indexSchema';
import type { SearchIndex } from './searchIndex';
import { generateTypoVariants, getSpellingKey } from './spelling';
import { foldWord, isSyllable, splitWords } from './tokenize';
import { getSynonyms, isContraction, isStopWord } from './vocabulary';

/** One interpretation of a query word. A place satisfies it by containing all of `terms`. */
export interface Expansion {
  terms: string[];
  isPrefix: boolean;
  /** 1 for the word as typed, less for a looser interpretation. */
  quality: number;
}

export interface QueryToken {
  word: string;
  term: string;
  isLast: boolean;
  isOptional: boolean;
  /** Empty when no indexed term matches the word. */
  expansions: Expansion[];
}

export interface Query {
  /** The words in their own script, without separators. */
  text: string;
  /** Comparable with a name key. */
  key: string;
  tokens: QueryToken[];
}

const MAX_TOKEN_COUNT = 10;
const MAX_EXPANSION_COUNT = 16;
const MIN_INNER_PREFIX_LENGTH = 3;
const MIN_SPELLING_LENGTH = 4;
const MAX_ABBREVIATION_LENGTH = 4;
const MIN_COMPOUND_HEAD_LENGTH = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MAX_TYPO_LENGTH = 32;
/** Bounds the cost of a query of random text, since each word has hundreds of typo variants. */
const MAX_UNKNOWN_WORD_COUNT = 2;

const VARIANT_QUALITY = 0.95;
export const TYPO_QUALITY = 0.7;

export function getPrefixQuality(prefixLength: number, termLength: number): number {
  return prefixLength >= termLength ? 1 : 0.6 + (0.3 * prefixLength) / termLength;
}

function createExpansion(term: string, quality: number): Expansion {
  return { terms: [term], isPrefix: false, quality };
}

/**
 * FTS5 answers an unindexed prefix by merging whole posting lists, but reads the lists of exact
 * terms lazily. A long prefix therefore becomes its completions when those are few.
 */
function expandPrefix(index: SearchIndex, prefix: string, quality: number): Expansion[] {
  const maxCompletionCount = prefix.length > MAX_INDEXED_PREFIX_LENGTH ? MAX_EXPANSION_COUNT : 0;
  const completions = index.findTermsByPrefix(prefix, maxCompletionCount + 1);
  if (completions.length > maxCompletionCount) {
    return [{ terms: [prefix], isPrefix: true, quality }];
  }
  return completions.map((term) =>
    createExpansion(term, quality * getPrefixQuality(prefix.length, term.length)),
  );
}

function expandExact(index: SearchIndex, terms: string[], quality: number): Expansion[] {
  return index.filterKnownTerms(terms).map((term) => createExpansion(term, quality));
}

function expandSpellings(index: SearchIndex, term: string, allowPrefix: boolean): Expansion[] {
  const key = getSpellingKey(term);
  return index
    .findTermsBySpellingPrefix(key, MAX_EXPANSION_COUNT)
    .filter((variant) => !variant.startsWith(term))
    .flatMap((variant) => {
      const quality = getPrefixQuality(key.length, getSpellingKey(variant).length);
      const isAccepted = quality === 1 || (allowPrefix && key.length >= MIN_SPELLING_LENGTH);
      return isAccepted ? createExpansion(variant, quality * VARIANT_QUALITY) : [];
    });
}

/** Parses "burgerking" as "burger king". */
function expandCompound(index: SearchIndex, term: string): Expansion[] {
  const pairs = Array.from(term.slice(1), (_, offset) => [
    term.slice(0, offset + 1),
    term.slice(offset + 1),
  ]).filter((pair) => pair.every((part) => part.length > 1 || /\d/.test(term)));
  const knownTerms = new Set(index.filterKnownTerms(pairs.flat()));
  return pairs
    .filter((pair) => pair.every((part) => knownTerms.has(part)))
    .map((terms) => ({ terms, isPrefix: false, quality: VARIANT_QUALITY }));
}

function isNumber(term: string): boolean {
  return /^\d+$/.test(term);
}

/** Parses "land strasse" as "landstrasse". Returns the terms joined with each neighbor. */
function joinNeighbors(terms: string[], wordIndex: number): string[] {
  return [
    terms.slice(Math.max(wordIndex - 1, 0), wordIndex + 1),
    terms.slice(wordIndex, wordIndex + 2),
  ]
    .filter((pair) => pair.length === 2 && !pair.every(isNumber))
    .map((pair) => pair.join(''));
}

/** Parses "kerkpln" as "kerkplein". */
function listSuffixSynonyms(term: string): string[] {
  const minHeadLength = Math.max(MIN_COMPOUND_HEAD_LENGTH, term.length - MAX_ABBREVIATION_LENGTH);
  const variants: string[] = [];
  for (let headLength = minHeadLength; headLength < term.length - 1; headLength++) {
    const [head, suffix] = [term.slice(0, headLength), term.slice(headLength)];
    const words = getSynonyms(suffix).filter((word) => word.length > suffix.length);
    variants.push(...words.map((word) => head + word));
  }
  return variants;
}

/** Covers the languages without a list of abbreviations, through the region's own street names. */
function listStreetTypes(index: SearchIndex, term: string, isLast: boolean): string[] {
  // A last word with a vowel, such as "pa", is more likely a prefix than an abbreviation of "place".
  if (isLast && /.[aeiou]/.test(term)) return [];
  if (term.length < 2 || term.length > MAX_ABBREVIATION_LENGTH || isStopWord(term)) return [];
  return index.streetTypes.filter((streetType) => isContraction(term, streetType));
}

/** Parses "nw" and "northwest" as "north west". */
function expandSplitDirections(index: SearchIndex, terms: string[]): Expansion[] {
  return terms
    .map((term) => /^(north|south)(east|west)$/.exec(term)?.slice(1) ?? [])
    .filter((parts) => parts.length > 0 && index.filterKnownTerms(parts).length === parts.length)
    .map((parts) => ({ terms: parts, isPrefix: false, quality: VARIANT_QUALITY }));
}

function createToken(
  index: SearchIndex,
  words: string[],
  terms: string[],
  wordIndex: number,
): QueryToken {
  const word = words[wordIndex];
  const term = terms[wordIndex];
  const isLast = wordIndex === words.length - 1;
  if (isSyllable(word)) {
    return { word, term, isLast, isOptional: false, expansions: expandExact(index, [term], 1) };
  }

  const allowPrefix = isLast || (term.length >= MIN_INNER_PREFIX_LENGTH && !isNumber(term));
  const joinedTerms = joinNeighbors(terms, wordIndex);
  const variants = [
    ...joinedTerms,
    ...[term, ...joinedTerms].flatMap(getSynonyms),
    ...listSuffixSynonyms(term),
    ...(words.length > 1 ? listStreetTypes(index, term, isLast) : []),
  ];
  const expansions = [
    ...(allowPrefix ? expandPrefix(index, term, 1) : expandExact(index, [term], 1)),
    ...expandExact(index, variants, VARIANT_QUALITY),
    ...expandSplitDirections(index, [term, ...variants]),
    ...(term.length >= MIN_SPELLING_LENGTH ? expandSpellings(index, term, allowPrefix) : []),
  ];
  if (expansions.length === 0 && !isNumber(term)) expansions.push(...expandCompound(index, term));
  // The last word may be the start of a longer one, so it is never a stop word.
  return { word, term, isLast, isOptional: !isLast && isStopWord(term), expansions };
}

export function createQuery(tokens: QueryToken[]): Query {
  const text = tokens.map(({ word }) => word).join('');
  return { text, key: tokens.map(({ term }) => term).join(''), tokens };
}

export function parseQuery(index: SearchIndex, text: string): Query {
  const words = splitWords(text).filter(foldWord);
  const terms = words.map(foldWord);
  const [tokenWords, tokenTerms] = [words, terms].map((items) => items.slice(0, MAX_TOKEN_COUNT));
  return {
    text: words.join(''),
    key: terms.join(''),
    tokens: tokenWords.map((_, wordIndex) => createToken(index, tokenWords, tokenTerms, wordIndex)),
  };
}

function expandTypos(index: SearchIndex, token: QueryToken): Expansion[] {
  const { word, term, isLast, expansions } = token;
  if (isNumber(term) || term.length > MAX_TYPO_LENGTH) return [];
  if (word.length < MIN_TYPO_LENGTH) {
    // Too short for a typo, but it can be an abbreviation that no list has.
    return isLast || isSyllable(word) ? [] : expandPrefix(index, term, 1);
  }

  const variants = generateTypoVariants(index, 'term', word).filter((variant) => variant !== term);
  const corrections = expandExact(index, variants, TYPO_QUALITY);
  const isUnknown = corrections.length === 0 && expansions.length === 0;
  if (!isUnknown || !isLast || word.length < MIN_TYPO_PREFIX_LENGTH) return corrections;
  return index
    .filterKnownPrefixes('term', [...new Set(variants)])
    .flatMap((prefix) => expandPrefix(index, prefix, TYPO_QUALITY))
    .slice(0, MAX_EXPANSION_COUNT);
}

/** Returns `query` with each word also matching the terms that are at edit distance 1. */
export function addTypoExpansions(index: SearchIndex, query: Query): Query {
  const unknownTokens = query.tokens.filter(({ expansions }) => expansions.length === 0);
  if (unknownTokens.length > MAX_UNKNOWN_WORD_COUNT) return query;
  const tokens = query.tokens.map((token) => ({
    ...token,
    expansions: [...token.expansions, ...expandTypos(index, token)],
  }));
  return { ...query, tokens };
}
