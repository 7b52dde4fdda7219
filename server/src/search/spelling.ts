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

/** Returns the terms that are one deleted, swapped, replaced or inserted letter from `word`. */
export function generateTypoVariants(word: string): string[] {
  const letters = Array.from(word, foldWord);
  const alphabet = /[^\p{sc=Latin}\d]/u.test(word) ? TRANSLITERATED_LETTERS : LATIN_LETTERS;
  const variants: string[] = [];
  for (let index = 0; index <= letters.length; index++) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = '', ...rest] = letters.slice(index);
    const tail = rest.join('');
    variants.push(head + next + tail, head + next + current + tail);
    for (const letter of alphabet) {
      variants.push(head + letter + next + tail, head + letter + current + next + tail);
    }
  }
  return variants;
}
