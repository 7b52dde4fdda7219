import type { SpeedReading } from '../../types/quantity';
import type { SpeedUnit } from '../../types/settings';
import { convertSpeed, formatSpeed } from '../../utils/format';

export function getSpeedReading(
  speedKmh: number | null,
  limitKmh: number | null,
  speedUnit: SpeedUnit,
): SpeedReading {
  return {
    speed: formatSpeed(speedKmh, speedUnit),
    limit: limitKmh === null ? null : formatSpeed(limitKmh, speedUnit),
    // Compares the displayed numbers, so the warning never shows beside two equal values.
    isOverLimit:
      speedKmh !== null &&
      limitKmh !== null &&
      Math.round(convertSpeed(speedKmh, speedUnit)) > Math.round(convertSpeed(limitKmh, speedUnit)),
  };
}
