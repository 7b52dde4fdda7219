import * as german from 'n2words/de-DE';
import * as english from 'n2words/en-US';
import * as spanish from 'n2words/es-ES';
import * as french from 'n2words/fr-FR';
import * as italian from 'n2words/it-IT';
import * as dutch from 'n2words/nl-NL';
import * as portuguese from 'n2words/pt-PT';

import { foldWord, splitWords, WORD } from './tokenize';

const MAX_NUMBER = 199;
/** Smaller cardinals are often articles or other words: "un", "dos", "Otto". */
const MIN_CARDINAL = 10;
/** As in "one hundred twenty-fifth". */
const MAX_WORD_COUNT = 4;
const ORDINAL_SUFFIX =
  /(?<=\b\d{1,3})(st|nd|rd|th|e|er|[eè]?re|[eè]me|ste|de|\.?[ºª°])(?![\p{L}\d])/giu;

function listSpellings(number: number): string[] {
  return [german, spanish, french, italian, dutch, portuguese, english].flatMap((language) => {
    const ordinal = language.toOrdinal(number);
    const feminineOrdinal = ordinal.replace(/o\b/g, 'a').replace(/ier$/, 'ière');
    const cardinals = number >= MIN_CARDINAL ? [language.toCardinal(number)] : [];
    return [ordinal, feminineOrdinal, ...cardinals];
  });
}

/** `wordCount` keeps "de cima" from matching the one word "décima". */
const SPELLINGS_BY_KEY = new Map(
  Array.from({ length: MAX_NUMBER }, (_, index) => index + 1).flatMap((number) =>
    listSpellings(number).map(
      (spelling) =>
        [foldWord(spelling), { number, wordCount: splitWords(spelling).length }] as const,
    ),
  ),
);

/** Writes the numbers of a street name as bare digits: "Fifth" and "5th" both become "5". */
export function normalizeNumbers(text: string): string {
  const words = [...text.matchAll(WORD)];
  const terms = words.map(([word]) => foldWord(word));
  let result = '';
  let copiedLength = 0;
  for (const [wordIndex, { index: startOffset }] of words.entries()) {
    if (startOffset < copiedLength) continue;
    for (let count = Math.min(MAX_WORD_COUNT, words.length - wordIndex); count > 0; count--) {
      const spelling = SPELLINGS_BY_KEY.get(terms.slice(wordIndex, wordIndex + count).join(''));
      if (!spelling || count > spelling.wordCount) continue;
      const lastWord = words[wordIndex + count - 1];
      result += text.slice(copiedLength, startOffset) + spelling.number;
      copiedLength = lastWord.index + lastWord[0].length;
      break;
    }
  }
  return (result + text.slice(copiedLength)).replace(ORDINAL_SUFFIX, '');
}
