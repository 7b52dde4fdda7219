import { messages } from '../../i18n';
import type { Step } from '../../types/navigation';

const { voice } = messages;
const MAX_SPOKEN_DESTINATIONS = 2;

/**
 * - `detailed`: with the road or signpost.
 * - `short`: the action alone, for a maneuver that was announced before.
 * - `then`: the action alone, for a maneuver that has not been announced.
 */
type StepForm = 'detailed' | 'short' | 'then';

/** The clause that speaks `step`. It is `instruction` when the other fields cannot describe it. */
export function formatStep(step: Step, form: StepForm): string {
  const { arrivalSide, instruction, maneuverType, roundaboutExit } = step;
  if (step.isRoadEnd) return voice.roadEndAhead;
  if (maneuverType === 'arrive') {
    return arrivalSide && form === 'detailed'
      ? voice.destinationSide(arrivalSide)
      : voice.arrivalAhead;
  }
  const action = voice.actions.get(maneuverType);
  if (action === undefined) return instruction;
  // A maneuver onto an unnamed road has no other field, and its instruction is the bare action.
  const isDescribed =
    hasDetailFields(step) || instruction.toLowerCase() === action.full.toLowerCase();
  if (!isDescribed) return instruction;

  if (roundaboutExit) {
    const takeExit = voice.takeRoundaboutExit(roundaboutExit);
    if (form === 'short') return takeExit;
    return voice.atRoundabout(form === 'then' ? takeExit : appendRoad(takeExit, step));
  }
  if (form !== 'detailed') return action.short ?? action.full;
  return appendRoad(appendExitNumber(action.full, step), step);
}

function hasDetailFields(step: Step): boolean {
  const { exitNumber, roadName, roadRefs, roundaboutExitIndex, towards } = step;
  return (exitNumber ?? roadName ?? roadRefs ?? roundaboutExitIndex ?? towards) !== undefined;
}

function appendExitNumber(action: string, { exitNumber, maneuverType }: Step): string {
  if (exitNumber === undefined) return action;
  if (maneuverType === 'exit-left') return voice.takeNumberedExit(exitNumber, 'left');
  if (maneuverType === 'exit-right') return voice.takeNumberedExit(exitNumber, 'right');
  return voice.forNumberedExit(action, exitNumber);
}

/** `roadRefs` takes precedence over `roadName`, because it is on the signpost. */
function appendRoad(action: string, { isSameRoad, roadName, roadRefs, towards }: Step): string {
  const road = roadRefs?.[0] ?? roadName;
  const joinRoad = isSameRoad && road === roadName ? voice.stayOn : voice.onto;
  const clause = road === undefined ? action : joinRoad(action, road);
  const destinations = towards?.filter((text) => text !== road).slice(0, MAX_SPOKEN_DESTINATIONS);
  return destinations?.length ? voice.towards(clause, destinations) : clause;
}
