import anyAscii from 'any-ascii';

const POSSESSIVE_APOSTROPHE = /['’‘`´](?=s(?!\p{L}))/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Scripts in which one character is a syllable and spaces are absent or optional. */
const SYLLABLE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
/** Alphabetic scripts written without spaces, which need a dictionary to be split. */
const UNSPACED_RUN = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Returns lower-case words in their own script. Punctuation and symbols only separate words. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFC')
      .toLowerCase()
      .replace(POSSESSIVE_APOSTROPHE, '')
      .replace(SYLLABLE, ' $& ')
      .replace(UNSPACED_RUN, (run) =>
        Array.from(wordSegmenter.segment(run), ({ segment }) => ` ${segment} `).join(''),
      )
      .match(WORD) ?? []
  );
}

export function isSyllable(word: string): boolean {
  return word.search(SYLLABLE) === 0;
}

/** Transliterates a word to a term. Terms hold only `a-z0-9`, so they carry no FTS5 syntax. */
export function foldWord(word: string): string {
  return anyAscii(word)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function tokenizeText(text: string): string[] {
  return splitWords(text).map(foldWord).filter(Boolean);
}

/** A whole name as one term, equal for "Burger King" and "burgerking". */
export function getNameKey(name: string): string {
  return tokenizeText(name).join('');
}
