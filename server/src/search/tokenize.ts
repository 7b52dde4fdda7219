import anyAscii from 'any-ascii';

const POSSESSIVE_APOSTROPHE = /['’‘`´](?=s(?!\p{L}))/gu;
export const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Scripts in which one character is a syllable and spaces are absent or optional. */
const SYLLABLE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
/** Alphabetic scripts written without spaces, which need a dictionary to be split. */
const UNSPACED_RUN = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;

/** Scripts whose vowel marks are optional. */
const ABJAD_RUN = /[\p{scx=Arabic}\p{scx=Hebrew}\p{scx=Syriac}]+/gu;
/** U+0640 is the tatweel, which only stretches an Arabic word. */
const OPTIONAL_MARK = /[\p{Mn}\u0640]/gu;
/** One character can transliterate to 18 letters, so a limit on the text does not bound a term. */
const MAX_TERM_LENGTH = 64;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Returns lower-case words in their own script. Punctuation and symbols only separate words. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFC')
      .toLowerCase()
      .replace(POSSESSIVE_APOSTROPHE, '')
      .replace(ABJAD_RUN, (run) => run.normalize('NFKD').replace(OPTIONAL_MARK, ''))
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
    .replace(/[^a-z0-9]/g, '')
    .slice(0, MAX_TERM_LENGTH);
}

export function tokenizeText(text: string): string[] {
  return splitWords(text).map(foldWord).filter(Boolean);
}

/** A whole name as one term, equal for "Burger King" and "burgerking". */
export function getNameKey(name: string): string {
  return tokenizeText(name).join('');
}

/** Keeps other scripts than Latin, whose transliterations would equal unrelated Latin words. */
export function getPhraseKey(words: string[]): string {
  return words.map((word) => (/\p{sc=Latin}/u.test(word) ? foldWord(word) : word)).join('');
}
