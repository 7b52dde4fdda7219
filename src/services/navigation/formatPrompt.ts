import type { VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Step } from '../../types/navigation';
import type { RouteUnits } from '../../types/settings';
import { roundRouteDistance } from '../../utils/format';

const { voice } = messages;

export function formatPrompt(prompt: VoicePrompt, routeUnits: RouteUnits): string {
  switch (prompt.kind) {
    case 'depart':
      return prompt.step.instruction;
    case 'uTurn':
      return voice.uTurn;
    case 'arrival':
      return voice.arrived;
    case 'maneuver': {
      const { step, distanceM, thenSteps } = prompt;
      const firstClause =
        distanceM === null
          ? trimSentence(step.instruction)
          : voice.inDistance(formatSpokenDistance(distanceM, routeUnits), formatClause(step));
      return thenSteps.map(formatThenClause).reduce(voice.joinWithThen, firstClause);
    }
  }
}

function formatSpokenDistance(distanceM: number, routeUnits: RouteUnits): string {
  const { amount, unit } = roundRouteDistance(distanceM, routeUnits);
  return `${amount} ${voice.units[unit][amount === 1 ? 'one' : 'other']}`;
}

function formatThenClause(step: Step): string {
  if (step.roundaboutExit) return voice.shortRoundaboutInstruction(step.roundaboutExit);
  return voice.shortInstructions.get(step.maneuverType) ?? formatClause(step);
}

/** The instruction as it reads mid-sentence. A leading "A13" or "U-turn" keeps its capital. */
function formatClause({ instruction, maneuverType }: Step): string {
  if (maneuverType === 'arrive') return voice.arrivalAhead;
  return trimSentence(instruction).replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

function trimSentence(sentence: string): string {
  return sentence.trim().replace(/\.$/, '');
}
