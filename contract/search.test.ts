import { describe, expect, it } from 'vitest';

import { formatNearQuery, searchRequestSchema, searchResponseSchema } from './search';

describe('searchRequestSchema', () => {
  it('defaults limit to 10', () => {
    expect(searchRequestSchema.parse({ q: 'park' })).toEqual({ q: 'park', limit: 10 });
  });

  it('converts limit from query-string text', () => {
    expect(searchRequestSchema.parse({ q: 'park', limit: '3' }).limit).toBe(3);
  });

  it('accepts q of 200 characters', () => {
    expect(searchRequestSchema.safeParse({ q: 'a'.repeat(200) }).success).toBe(true);
  });

  it.each([
    ['q must be a string of at most 200 characters, received nothing', {}],
    [
      'q must be a string of at most 200 characters, received 201 characters',
      { q: 'a'.repeat(201) },
    ],
    ['q must be a string of at most 200 characters, received ["a","b"]', { q: ['a', 'b'] }],
    ['limit must be an integer from 1 to 50, received 51', { q: 'park', limit: '51' }],
    ['limit must be an integer from 1 to 50, received 1.5', { q: 'park', limit: '1.5' }],
    ['limit must be an integer from 1 to 50, received "ten"', { q: 'park', limit: 'ten' }],
    ['request accepts only q and limit, received lat', { q: 'park', lat: '47' }],
  ])('reports: %s', (expectedMessage, request) => {
    expect(searchRequestSchema.safeParse(request).error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('searchResponseSchema', () => {
  it('accepts a category and a field that a later server adds', () => {
    const place = { name: 'Pier', address: 'Quay', lat: 1, lon: 2, category: 'marina', rating: 5 };
    expect(searchResponseSchema.safeParse([place]).success).toBe(true);
  });
});

describe('formatNearQuery', () => {
  it('appends the locality', () => {
    expect(formatNearQuery('fuel', 'Lombok')).toBe('fuel near Lombok');
  });

  it('omits a locality that would make q too long', () => {
    expect(formatNearQuery('a'.repeat(195), 'Lombok')).toBe('a'.repeat(195));
  });
});
