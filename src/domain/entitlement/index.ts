import type { Entitlement } from '../../types/billing';

const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Whether a cached entitlement can replace a failed refresh. `expiresAt` is not compared, because
 * the subscription can renew while the phone is offline. A `checkedAt` after `nowMs` means that
 * the clock was set back.
 */
export function isCacheTrusted({ checkedAt }: Entitlement, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(checkedAt);
  return ageMs >= 0 && ageMs <= MAX_CACHE_AGE_MS;
}
