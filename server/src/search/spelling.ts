import type { Dictionary, SearchIndex } from './searchIndex';
import { foldWord } from './tokenize';

/** Applied in order. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  // Umlauts and å written out: Mueller, Aarhus.
  [/([aou])e/g, '$1'],
  [/aa/g, 'a'],
  // Romanizations of Cyrillic: Myasnitskaya, Miasnitskaia, Mjasnickaja.
  [/[yji]+/g, 'i'],
  [/kh/g, 'h'],
  [/t[sz]/g, 'c'],
];

/** Returns a key that is equal for the accepted spellings of a term. */
export function getSpellingKey(term: string): string {
  return SPELLING_RULES.reduce((key, rule) => key.replace(...rule), term);
}

const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789', 'ss'];
/** One mistyped Cyrillic or Greek letter changes up to four Latin ones. */
const TRANSLITERATED_LETTERS = [...LATIN_LETTERS, ...'ch kh ps sh shch th ts ya yu zh'.split(' ')];

/**
 * Returns the terms that are one deleted, swapped, replaced or inserted letter from `word`. The
 * letters before an edit are unchanged, so it is tried only where they start a key of `dictionary`.
 */
export function generateTypoVariants(
  index: SearchIndex,
  dictionary: Dictionary,
  word: string,
): string[] {
  const letters = Array.from(word, foldWord);
  const alphabet = /[^\p{sc=Latin}\d]/u.test(word) ? TRANSLITERATED_LETTERS : LATIN_LETTERS;
  const heads = letters.map((_, offset) => letters.slice(0, offset + 1).join(''));
  const knownHeads = ['', ...index.filterKnownPrefixes(dictionary, heads)];
  const variants: string[] = [];
  for (const [offset, head] of knownHeads.entries()) {
    const [current = '', next = '', ...rest] = letters.slice(offset);
    const tail = rest.join('');
    variants.push(head + next + tail, head + next + current + tail);
    for (const letter of alphabet) {
      variants.push(head + letter + next + tail, head + letter + current + next + tail);
    }
  }
  return variants;
}
