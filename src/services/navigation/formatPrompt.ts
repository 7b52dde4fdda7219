import { formatSpokenDistance } from './formatSpokenDistance';
import { formatStep } from './formatStep';
import type { ManeuverPrompt, VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Step } from '../../types/navigation';
import type { RouteUnits } from '../../types/settings';

const { voice } = messages;
/** A platform voice at its default rate. */
const SPOKEN_CHARACTERS_PER_SECOND = 15;

export function formatPrompt(prompt: VoicePrompt, routeUnits: RouteUnits): string {
  const clause = formatClause(prompt, routeUnits);
  return clause.charAt(0).toUpperCase() + clause.slice(1);
}

export function getPromptDurationS(prompt: VoicePrompt, routeUnits: RouteUnits): number {
  return formatClause(prompt, routeUnits).length / SPOKEN_CHARACTERS_PER_SECOND;
}

function formatClause(prompt: VoicePrompt, routeUnits: RouteUnits): string {
  switch (prompt.kind) {
    case 'maneuver':
      return appendThenSteps(formatManeuver(prompt, routeUnits), prompt.thenSteps);
    case 'roundaboutExit':
      return appendThenSteps(voice.leaveRoundabout, prompt.thenSteps);
    case 'depart':
      return formatDeparture(prompt.step, prompt.bearingDeg);
    case 'continue':
      return voice.continueFor(formatSpokenDistance(prompt.distanceM, routeUnits));
    case 'uTurn':
      return voice.uTurn;
    case 'offRoute':
      return voice.offRoute;
    case 'milestone':
      return voice.milestone(prompt.milestone);
    case 'arrival':
      return formatArrival(prompt.step, prompt.destinationGapM, routeUnits);
  }
}

function formatManeuver(
  { step, distanceM, isDetailed }: ManeuverPrompt,
  routeUnits: RouteUnits,
): string {
  const clause = formatStep(step, isDetailed ? 'detailed' : 'short');
  return distanceM === null
    ? clause
    : voice.inDistance(formatSpokenDistance(distanceM, routeUnits), clause);
}

function appendThenSteps(clause: string, thenSteps: Step[]): string {
  return thenSteps.map((step) => formatStep(step, 'then')).reduce(voice.joinWithThen, clause);
}

function formatDeparture({ instruction, roadName }: Step, bearingDeg: number): string {
  if (roadName === undefined && instruction !== '') return instruction;
  const { compassPoints } = voice;
  const pointIndex = Math.round((bearingDeg / 360) * compassPoints.length) % compassPoints.length;
  return voice.depart(compassPoints[pointIndex], roadName);
}

function formatArrival({ arrivalSide }: Step, gapM: number | null, routeUnits: RouteUnits): string {
  if (gapM !== null) return voice.roadEnds(formatSpokenDistance(gapM, routeUnits));
  return arrivalSide ? voice.arrivedOnSide(arrivalSide) : voice.arrived;
}
