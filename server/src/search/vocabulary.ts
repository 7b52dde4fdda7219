import getTokenGroups from '@mapbox/geocoder-abbreviations';

import { foldWord } from './tokenize';

/** Common abbreviations that the package lacks. */
const EXTRA_GROUPS = [
  ['st', 'strasse'],
  ['str', 'street'],
  ['gt', 'great'],
  ['mt', 'mont'],
  ['d', 'dom'],
  ['d', 'dona'],
  ['pr', 'pca', 'praca'],
  ['pr', 'prospekt'],
].map((tokens) => ({ tokens, type: 'way', regex: false }));
/** `normalizeNumbers` covers these. */
const NUMBER_TYPES = ['number', 'ordinal'];

function buildSynonyms(): Map<string, string[]> {
  const { global: _patterns, ...groupsByLanguage } = getTokenGroups(null, false, true);
  const synonyms = new Map<string, string[]>();
  for (const { tokens, type = '', regex } of [
    ...Object.values(groupsByLanguage).flat(),
    ...EXTRA_GROUPS,
  ]) {
    if (regex || NUMBER_TYPES.includes(type)) continue;
    const terms = tokens.map(foldWord);
    // One letter in a name is an initial or an elision, unless it is a compass direction.
    const targets = terms.filter((term) => term.length > 1 || type === 'cardinal');
    for (const term of terms) {
      const otherTerms = targets.filter((target) => target !== term);
      synonyms.set(term, [...new Set([...(synonyms.get(term) ?? []), ...otherTerms])]);
    }
  }
  return synonyms;
}

const SYNONYMS = buildSynonyms();

/** Returns the expansions of an abbreviation, or the abbreviations of a word, in 30 languages. */
export function getSynonyms(term: string): string[] {
  return SYNONYMS.get(term) ?? [];
}

/** Whether `term` is `word` with letters left out after the first, as "avda" is "avinguda". */
export function isContraction(term: string, word: string): boolean {
  if (term.length >= word.length || term[0] !== word[0]) return false;
  let matchedLength = 0;
  for (const letter of word) if (letter === term[matchedLength]) matchedLength++;
  return matchedLength === term.length;
}

const STOP_WORDS = new Set(
  'the and of in at near und der die das am im de du des la le les et da do dos di del el'.split(
    ' ',
  ),
);

/** People add, omit and confuse these words, so a result does not have to contain them. */
export function isStopWord(term: string): boolean {
  return STOP_WORDS.has(term);
}
