import type { SpeedUnit } from '../../types/settings';
import { convertSpeed, formatSpeed, type Quantity } from '../../utils/format';

/** The live speed and the road's limit, in the driver's unit. */
export interface SpeedReading {
  speed: Quantity;
  /** Null where the map has no limit. */
  limit: Quantity | null;
  isOverLimit: boolean;
}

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
