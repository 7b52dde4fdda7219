import { format } from 'date-fns/format';

import { roundToMultiple } from './math';
import { FEET_PER_METER, MILES_PER_KM } from './units';
import { messages } from '../i18n';
import type { Quantity, RoundedDistance } from '../types/quantity';
import type { RouteUnits, SpeedUnit } from '../types/settings';

const { units, speedUnits, missingValue } = messages.common;

export function formatQuantity({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** `3,412.60`. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  return value.toFixed(fractionDigitCount).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

export function formatKilometers(distanceM: number, fractionDigitCount = 2): Quantity {
  return { value: formatNumber(distanceM / 1000, fractionDigitCount), unit: units.kilometers };
}

export function formatMiles(distanceM: number, fractionDigitCount = 2): Quantity {
  const miles = (distanceM / 1000) * MILES_PER_KM;
  return { value: formatNumber(miles, fractionDigitCount), unit: units.miles };
}

/** A recorded distance in both units. The one that matches `speedUnit` is first. */
export function formatDistances(
  distanceM: number,
  speedUnit: SpeedUnit,
  fractionDigitCount = 2,
): [primary: Quantity, secondary: Quantity] {
  const kilometers = formatKilometers(distanceM, fractionDigitCount);
  const miles = formatMiles(distanceM, fractionDigitCount);
  return speedUnit === 'mph' ? [miles, kilometers] : [kilometers, miles];
}

/** The numeric value of `speedKmh` in `speedUnit`. */
export function convertSpeed(speedKmh: number, speedUnit: SpeedUnit): number {
  return speedUnit === 'mph' ? speedKmh * MILES_PER_KM : speedKmh;
}

export function formatSpeed(speedKmh: number | null, speedUnit: SpeedUnit): Quantity {
  return {
    value: speedKmh === null ? missingValue : String(Math.round(convertSpeed(speedKmh, speedUnit))),
    unit: speedUnits[speedUnit],
  };
}

/** A 0–100 km/h or 0–60 mph time. */
export function formatRunTime(timeS: number | null): Quantity {
  return timeS === null
    ? { value: missingValue }
    : { value: timeS.toFixed(1), unit: units.seconds };
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): Quantity {
  const hours = Math.floor(durationS / 3600);
  const minutes = String(Math.floor(durationS / 60) % 60);
  const seconds = String(Math.floor(durationS) % 60).padStart(2, '0');
  return {
    value: hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`,
  };
}

/** Whole minutes, and at least one: `6 min`, `1 h 5 min`. */
export function formatTravelTime(timeS: number): Quantity {
  const totalMinutes = Math.max(1, Math.round(timeS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return { value: String(minutes), unit: units.minutes };
  if (minutes === 0) return { value: String(hours), unit: units.hours };
  return { value: `${hours} ${units.hours} ${minutes}`, unit: units.minutes };
}

/** Rounds to the displayed precision: 280 m, 3.2 km, 120 km, 350 ft, 0.3 mi. */
export function roundRouteDistance(distanceM: number, routeUnits: RouteUnits): RoundedDistance {
  if (routeUnits === 'mi') {
    const feet = roundToMultiple(distanceM * FEET_PER_METER, 50);
    return feet < 1000
      ? { amount: feet, unit: 'feet' }
      : { amount: roundLongDistance((distanceM / 1000) * MILES_PER_KM), unit: 'miles' };
  }
  const meters = roundToMultiple(distanceM, 10);
  return meters < 1000
    ? { amount: meters, unit: 'meters' }
    : { amount: roundLongDistance(distanceM / 1000), unit: 'kilometers' };
}

function roundLongDistance(amount: number): number {
  return amount < 100 ? Math.round(amount * 10) / 10 : Math.round(amount);
}

export function formatRouteDistance(distanceM: number, routeUnits: RouteUnits): Quantity {
  const { amount, unit } = roundRouteDistance(distanceM, routeUnits);
  const hasDecimal = (unit === 'kilometers' || unit === 'miles') && amount < 100;
  return { value: amount.toFixed(hasDecimal ? 1 : 0), unit: units[unit] };
}

/** `9:47`, or `9:47` with the unit `AM`. */
export function formatClockTime(time: Date | number, is24Hour: boolean): Quantity {
  return is24Hour
    ? { value: format(time, 'H:mm') }
    : { value: format(time, 'h:mm'), unit: format(time, 'a') };
}
