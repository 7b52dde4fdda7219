import { describe, expect, it } from 'vitest';

import { normalizeNumbers } from './numberWords';

describe('normalizeNumbers', () => {
  it.each(['Twenty-Fifth Street', 'twenty fifth Street', 'twentyfifth Street', '25th Street'])(
    'converts the ordinal in %s to digits',
    (text) => {
      expect(normalizeNumbers(text)).toBe('25 Street');
    },
  );

  it('does not join separate words into a one-word ordinal', () => {
    expect(normalizeNumbers('Rua de Cima')).toBe('Rua de Cima');
  });
});
