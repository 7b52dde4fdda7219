import type { RouteStep } from '@pacenote/contract';

import type { Edge } from './decodeTrace';
import { formatInstruction } from './formatInstruction';
import { buildLanes } from './lanes';
import {
  getManeuverDefinition,
  getStreetName,
  isSameStreet,
  type ValhallaManeuver,
  ValhallaType,
} from './maneuver';
import { buildSignpost, type ValhallaSign } from './signpost';

const ARRIVAL_SIDES: Record<number, RouteStep['arrivalSide']> = {
  [ValhallaType.DestinationLeft]: 'left',
  [ValhallaType.DestinationRight]: 'right',
};

/** A maneuver and the redundant ones after it, which together become one step. */
interface ManeuverGroup {
  maneuver: ValhallaManeuver;
  /** The maneuver that enters the step's road: a roundabout's exit, otherwise `maneuver`. */
  roadEntry: ValhallaManeuver;
  lengthKm: number;
  timeS: number;
}

/** Whether `maneuver` needs no driver action beyond the instruction of `previous`. */
function isRedundant(previous: ManeuverGroup, maneuver: ValhallaManeuver): boolean {
  switch (maneuver.type) {
    case ValhallaType.Becomes:
      return true;
    case ValhallaType.Continue:
      if (maneuver.sign) return false;
      return getStreetName(maneuver) === undefined || isSameStreet(previous.roadEntry, maneuver);
    case ValhallaType.RoundaboutExit:
      return previous.maneuver.type === ValhallaType.RoundaboutEnter;
    default:
      return false;
  }
}

function groupManeuvers(maneuvers: ValhallaManeuver[]): ManeuverGroup[] {
  const groups: ManeuverGroup[] = [];
  for (const maneuver of maneuvers) {
    const previous = groups.at(-1);
    if (previous && isRedundant(previous, maneuver)) {
      previous.lengthKm += maneuver.length;
      previous.timeS += maneuver.time;
      if (maneuver.type === ValhallaType.RoundaboutExit) previous.roadEntry = maneuver;
    } else {
      const { length: lengthKm, time: timeS } = maneuver;
      groups.push({ maneuver, roadEntry: maneuver, lengthKm, timeS });
    }
  }
  return groups;
}

/** Returns the sign of `maneuver`, completed by the guide sign of the edge that it leads onto. */
function getSign(maneuver: ValhallaManeuver, signedEdges: Edge[]): ValhallaSign | undefined {
  const edge = signedEdges.find(({ fromIndex }) => fromIndex === maneuver.begin_shape_index);
  return edge ? { ...edge.guideSign, ...maneuver.sign } : maneuver.sign;
}

function buildStep(
  { maneuver, roadEntry, lengthKm, timeS }: ManeuverGroup,
  previous: ManeuverGroup | undefined,
  sign: ValhallaSign | undefined,
): RouteStep {
  const [maneuverType] = getManeuverDefinition(maneuver);
  const hasExit = roadEntry !== maneuver;
  const roundaboutExit = (hasExit && maneuver.roundabout_exit_count) || undefined;
  const endsOnRoundabout = maneuver.type === ValhallaType.RoundaboutEnter && !roundaboutExit;
  const leadsOntoRoad = maneuverType !== 'arrive' && maneuverType !== 'ferry' && !endsOnRoundabout;
  const { exitNumber, roadRefs, towards } = sign && previous ? buildSignpost(sign) : {};
  const roadName = leadsOntoRoad ? getStreetName(roadEntry) : undefined;
  // A slip road often has the name of the motorway that it leaves.
  const isSameRoad =
    previous &&
    roadName &&
    !/^(exit|ramp|roundabout)/.test(maneuverType) &&
    (roadRefs?.[0] ?? roadName) === roadName &&
    isSameStreet(previous.roadEntry, roadEntry);
  const step: RouteStep = {
    instruction: '',
    maneuverType,
    distanceM: Math.round(lengthKm * 1000),
    timeS: Math.round(timeS),
    fromIndex: maneuver.begin_shape_index,
    roadName,
    isSameRoad: isSameRoad || undefined,
    roundaboutExit,
    roundaboutExitIndex: hasExit ? roadEntry.begin_shape_index : undefined,
    arrivalSide: ARRIVAL_SIDES[maneuver.type],
    exitNumber,
    roadRefs,
    towards,
    lanes: buildLanes(maneuver.lanes),
  };
  step.instruction = formatInstruction(maneuver, step);
  return step;
}

/** Converts Valhalla's maneuvers to steps, one for each decision that the driver makes. */
export function buildSteps(maneuvers: ValhallaManeuver[], edges: Edge[] = []): RouteStep[] {
  const signedEdges = edges.filter(({ guideSign }) => guideSign);
  return groupManeuvers(maneuvers).map((group, index, groups) =>
    buildStep(
      group,
      index > 0 ? groups[index - 1] : undefined,
      getSign(group.roadEntry, signedEdges),
    ),
  );
}
