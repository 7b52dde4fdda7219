/**
 * A formatted value with its unit, as separate strings so that each can have its own text style.
 */
export interface Quantity {
  value: string;
  unit?: string;
}

export interface RoundedDistance {
  amount: number;
  unit: 'meters' | 'kilometers' | 'feet' | 'miles';
}

/** The live speed and the road's limit, in the driver's unit. */
export interface SpeedReading {
  speed: Quantity;
  /** Null where the map has no limit. */
  limit: Quantity | null;
  isOverLimit: boolean;
}
