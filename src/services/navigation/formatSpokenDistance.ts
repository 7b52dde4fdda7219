import { messages } from '../../i18n';
import type { RouteUnits } from '../../types/settings';
import { roundToMultiple } from '../../utils/math';
import { FEET_PER_METER, MILES_PER_KM } from '../../utils/units';

const { voice } = messages;

/** Rounds for speech: "180 metres", "12 kilometres", "300 feet", "a quarter of a mile". */
export function formatSpokenDistance(distanceM: number, routeUnits: RouteUnits): string {
  return routeUnits === 'mi' ? formatImperial(distanceM) : formatMetric(distanceM);
}

function formatMetric(distanceM: number): string {
  const meters = roundToMultiple(distanceM, 10);
  if (meters < 1000) return voice.meters(meters);
  return voice.kilometers(roundToMultiple(distanceM, distanceM < 5000 ? 100 : 1000) / 1000);
}

function formatImperial(distanceM: number): string {
  const feet = distanceM * FEET_PER_METER;
  if (feet < 1050) return voice.feet(roundToMultiple(feet, feet < 250 ? 50 : 100));
  const exactMiles = (distanceM / 1000) * MILES_PER_KM;
  const miles = roundToMultiple(exactMiles, exactMiles < 3 ? 0.25 : 1);
  return voice.miles(Math.floor(miles), (miles % 1) * 4);
}
