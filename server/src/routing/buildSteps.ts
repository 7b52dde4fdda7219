import type { RouteStep } from '@pacenote/contract';

import { formatInstruction } from './formatInstruction';
import { buildLanes } from './lanes';
import {
  getManeuverDefinition,
  getStreetName,
  isSameStreet,
  type MergedManeuver,
  type ValhallaManeuver,
  ValhallaType,
} from './maneuver';
import { buildSignpost, type ValhallaSign } from './signpost';
import type { Edge } from './traceEdges';

const ARRIVAL_SIDES: Record<number, RouteStep['arrivalSide']> = {
  [ValhallaType.DestinationLeft]: 'left',
  [ValhallaType.DestinationRight]: 'right',
};

/** Whether `maneuver` needs no driver action beyond the instruction of `previous`. */
function isRedundant(previous: ValhallaManeuver, maneuver: ValhallaManeuver): boolean {
  switch (maneuver.type) {
    case ValhallaType.Becomes:
      return true;
    case ValhallaType.Continue:
      if (maneuver.sign) return false;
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
    roundaboutExitIndex: next.begin_shape_index,
  };
}

/** Returns the sign of `maneuver`, completed by the guide sign of the edge that it leads onto. */
function getSign(maneuver: MergedManeuver, signedEdges: Edge[]): ValhallaSign | undefined {
  const exitIndex = maneuver.roundaboutExitIndex ?? maneuver.begin_shape_index;
  const guideSign = signedEdges.find(({ fromIndex }) => fromIndex === exitIndex)?.guideSign;
  return guideSign ? { ...guideSign, ...maneuver.sign } : maneuver.sign;
}

function buildStep(
  maneuver: MergedManeuver,
  previous: MergedManeuver | undefined,
  sign: ValhallaSign | undefined,
): RouteStep {
  const [maneuverType] = getManeuverDefinition(maneuver);
  const endsOnRoundabout =
    maneuver.type === ValhallaType.RoundaboutEnter && !maneuver.roundaboutExit;
  const leadsOntoRoad = maneuverType !== 'arrive' && maneuverType !== 'ferry' && !endsOnRoundabout;
  const { exitNumber, roadRefs, towards } = sign && previous ? buildSignpost(sign) : {};
  const roadName = leadsOntoRoad ? getStreetName(maneuver) : undefined;
  // A slip road often has the name of the motorway that it leaves.
  const isSameRoad =
    previous &&
    roadName &&
    !/^(exit|ramp|roundabout)/.test(maneuverType) &&
    (roadRefs?.[0] ?? roadName) === roadName &&
    isSameStreet(previous, maneuver);
  const step: RouteStep = {
    instruction: '',
    maneuverType,
    distanceM: Math.round(maneuver.length * 1000),
    timeS: Math.round(maneuver.time),
    fromIndex: maneuver.begin_shape_index,
    roadName,
    isSameRoad: isSameRoad || undefined,
    roundaboutExit: maneuver.roundaboutExit,
    roundaboutExitIndex: maneuver.roundaboutExitIndex,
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
export function buildSteps(allManeuvers: ValhallaManeuver[], edges: Edge[] = []): RouteStep[] {
  const maneuvers: MergedManeuver[] = [];
  for (const maneuver of allManeuvers) {
    const previous = maneuvers.at(-1);
    if (previous && isRedundant(previous, maneuver)) {
      maneuvers[maneuvers.length - 1] = mergeManeuvers(previous, maneuver);
    } else {
      maneuvers.push(maneuver);
    }
  }
  const signedEdges = edges.filter(({ guideSign }) => guideSign);
  return maneuvers.map((maneuver, index) =>
    buildStep(maneuver, maneuvers[index - 1], getSign(maneuver, signedEdges)),
  );
}
