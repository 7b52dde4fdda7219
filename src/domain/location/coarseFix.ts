import type { LocationFix } from '../../types/location';

/** Rate at which the error of a position grows with its age: an urban driving speed. */
const POSITION_ERROR_GROWTH_MPS = 10;

/**
 * True when `coarseFix`, such as a Wi-Fi position, has a smaller estimated error than `lastFix`.
 */
export function isCoarseFixBetter(coarseFix: LocationFix, lastFix: LocationFix | null): boolean {
  if (lastFix === null) return true;
  const ageS = (coarseFix.ts - lastFix.ts) / 1000;
  return coarseFix.accuracyM <= lastFix.accuracyM + ageS * POSITION_ERROR_GROWTH_MPS;
}
