import type { RouteStep } from '@pacenote/contract';

import { getManeuverDefinition, type ValhallaManeuver } from './maneuver';

type StepFields = Omit<RouteStep, 'instruction'>;

const COMPASS_POINTS = 'north northeast east southeast south southwest west northwest'.split(' ');
const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

function formatOrdinal(count: number): string {
  return `${count}${ORDINAL_SUFFIXES[count < 20 ? count : count % 10] ?? 'th'}`;
}

function formatAction(phrase: string, { roundaboutExit, exitNumber }: StepFields): string {
  if (roundaboutExit) return `At the roundabout, take the ${formatOrdinal(roundaboutExit)} exit`;
  if (!exitNumber) return phrase;
  if (!phrase.startsWith('Take the')) return `${phrase} to take exit ${exitNumber}`;
  return phrase.replace(/the (exit|ramp)/, () => `exit ${exitNumber}`);
}

/** Prefers `roadRefs` to `roadName`, because the signpost shows the road number. */
function formatRoad({ roadRefs, roadName, isSameRoad }: StepFields): string {
  const road = roadRefs?.[0] ?? roadName;
  if (!road) return '';
  return isSameRoad ? ` to stay on ${road}` : ` onto ${road}`;
}

function formatTowards({ towards, roadName }: StepFields): string {
  const destination = towards?.find((text) => text !== roadName);
  return destination ? ` towards ${destination}` : '';
}

/** Returns one short sentence without a full stop, so that a client can embed it in another. */
export function formatInstruction(maneuver: ValhallaManeuver, step: StepFields): string {
  const [, phrase] = getManeuverDefinition(maneuver);
  if (step.maneuverType === 'depart') {
    const direction = COMPASS_POINTS[Math.round((maneuver.bearing_after ?? 0) / 45) % 8];
    return step.roadName ? `${phrase} ${direction} on ${step.roadName}` : `${phrase} ${direction}`;
  }
  return formatAction(phrase, step) + formatRoad(step) + formatTowards(step);
}
