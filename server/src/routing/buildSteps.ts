import type { RouteStep } from '@pacenote/contract';

import { formatInstruction } from './formatInstruction';
import {
  getManeuverDefinition,
  getStreetName,
  isSameStreet,
  type MergedManeuver,
  type ValhallaManeuver,
  ValhallaType,
} from './maneuver';

/** Whether `maneuver` needs no driver action beyond the instruction of `previous`. */
function isRedundant(previous: ValhallaManeuver, maneuver: ValhallaManeuver): boolean {
  switch (maneuver.type) {
    case ValhallaType.Becomes:
      return true;
    case ValhallaType.Continue:
      return getStreetName(maneuver) === undefined || isSameStreet(previous, maneuver);
    case ValhallaType.RoundaboutExit:
      return previous.type === ValhallaType.RoundaboutEnter;
    default:
      return false;
  }
}

function mergeManeuvers(previous: MergedManeuver, next: ValhallaManeuver): MergedManeuver {
  const merged = {
    ...previous,
    length: previous.length + next.length,
    time: previous.time + next.time,
  };
  if (next.type !== ValhallaType.RoundaboutExit) return merged;
  const { street_names, begin_street_names, sign } = next;
  return {
    ...merged,
    street_names,
    begin_street_names,
    sign,
    roundaboutExit: previous.roundabout_exit_count || undefined,
  };
}

/** Converts Valhalla's maneuvers to steps, one for each decision that the driver makes. */
export function buildSteps(allManeuvers: ValhallaManeuver[]): RouteStep[] {
  const maneuvers: MergedManeuver[] = [];
  for (const maneuver of allManeuvers) {
    const previous = maneuvers.at(-1);
    if (previous && isRedundant(previous, maneuver)) {
      maneuvers[maneuvers.length - 1] = mergeManeuvers(previous, maneuver);
    } else {
      maneuvers.push(maneuver);
    }
  }
  return maneuvers.map((maneuver, index) => ({
    instruction: formatInstruction(maneuver, maneuvers[index - 1]),
    maneuverType: getManeuverDefinition(maneuver)[0],
    distanceM: Math.round(maneuver.length * 1000),
    timeS: Math.round(maneuver.time),
    fromIndex: maneuver.begin_shape_index,
    roundaboutExit: maneuver.roundaboutExit,
  }));
}
