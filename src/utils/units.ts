export const MILES_PER_KM = 0.621371;
export const FEET_PER_METER = 3.28084;
export const KMH_PER_MPS = 3.6;
