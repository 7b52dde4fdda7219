import { MAX_QUERY_LENGTH } from '@pacenote/contract';

/** With the `u` flag this matches only unpaired surrogates, which cannot be percent-encoded. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Collapses whitespace and truncates `text` to `MAX_QUERY_LENGTH`. */
export function normalizeQuery(text: string): string {
  const collapsedText = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  return collapsedText.slice(0, MAX_QUERY_LENGTH).replace(LONE_SURROGATE_PATTERN, '').trim();
}
