import { expect, it } from 'vitest';

import { isCacheTrusted } from '.';

const ENTITLEMENT = { carActive: true, expiresAt: null, checkedAt: '2027-01-10T09:00:00.000Z' };

it.each([
  { title: 'accepts a cache at checkedAt', now: '2027-01-10T09:00:00.000Z', expected: true },
  { title: 'accepts a cache of exactly 7 days', now: '2027-01-17T09:00:00.000Z', expected: true },
  { title: 'rejects a cache 1 ms after 7 days', now: '2027-01-17T09:00:00.001Z', expected: false },
  { title: 'rejects a checkedAt in the future', now: '2027-01-10T08:59:59.999Z', expected: false },
])('$title', ({ now, expected }) => {
  expect(isCacheTrusted(ENTITLEMENT, Date.parse(now))).toBe(expected);
});

it('rejects a checkedAt that is not a date', () => {
  const nowMs = Date.parse(ENTITLEMENT.checkedAt);
  expect(isCacheTrusted({ ...ENTITLEMENT, checkedAt: 'invalid' }, nowMs)).toBe(false);
});

it('accepts a cache of 2 days whose expiresAt has passed', () => {
  const entitlement = { ...ENTITLEMENT, expiresAt: '2027-01-11T00:00:00.000Z' };
  expect(isCacheTrusted(entitlement, Date.parse('2027-01-12T00:00:00.000Z'))).toBe(true);
});
