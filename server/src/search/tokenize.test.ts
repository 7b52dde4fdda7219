import { describe, expect, it } from 'vitest';

import { tokenizeText } from './tokenize';

describe('tokenizeText', () => {
  it('bounds the length of a term that transliteration expands', () => {
    expect(tokenizeText('\uFDFA'.repeat(200)).map((term) => term.length <= 64)).not.toContain(
      false,
    );
  });
});
