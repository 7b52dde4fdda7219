import type { LocationFix } from '../../types/location';

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_KMH = 300;
/** A longer interval without an accepted fix is a gap in the signal. */
export const MAX_FIX_INTERVAL_MS = 5000;

/**
 * Drops fixes without a valid time, position or accuracy, and sorts the rest by `ts`. In the
 * result, `ts` is an integer and an out-of-range speed or heading is null.
 */
export function normalizeFixes(rawFixes: LocationFix[]): LocationFix[] {
  return rawFixes
    .filter(isValidFix)
    .map((fix) => ({
      ts: Math.round(fix.ts),
      lat: fix.lat,
      lon: fix.lon,
      // iOS reports -1 for a speed or heading that is unavailable.
      speedKmh: getValueInRange(fix.speedKmh, MAX_SPEED_KMH),
      accuracyM: fix.accuracyM,
      headingDeg: getValueInRange(fix.headingDeg, 360),
    }))
    .sort((first, second) => first.ts - second.ts);
}

export function isAccurateFix(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

function isValidFix({ ts, lat, lon, accuracyM }: LocationFix): boolean {
  return (
    Number.isFinite(ts) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Number.isFinite(accuracyM) &&
    accuracyM > 0
  );
}

function getValueInRange(value: number | null, maximum: number): number | null {
  return value !== null && value >= 0 && value <= maximum ? value : null;
}
