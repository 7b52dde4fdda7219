import type { ManeuverType } from '@pacenote/contract';

/** Spoken after “then”, where a street name would make the sentence outlast the turn. */
const shortInstructions: [ManeuverType, string][] = [
  ['turn-left', 'turn left'],
  ['turn-right', 'turn right'],
  ['slight-left', 'bear left'],
  ['slight-right', 'bear right'],
  ['sharp-left', 'turn sharp left'],
  ['sharp-right', 'turn sharp right'],
  ['uturn-left', 'make a U-turn'],
  ['uturn-right', 'make a U-turn'],
  ['keep-left', 'keep left'],
  ['keep-right', 'keep right'],
  ['ramp-left', 'take the ramp on the left'],
  ['ramp-right', 'take the ramp on the right'],
  ['exit-left', 'take the exit on the left'],
  ['exit-right', 'take the exit on the right'],
];

const ordinals = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

export const voice = {
  shortInstructions: new Map<string, string>(shortInstructions),
  shortRoundaboutInstruction: (exitNumber: number): string =>
    exitNumber <= ordinals.length
      ? `take the ${ordinals[exitNumber - 1]} exit at the roundabout`
      : `take exit ${exitNumber} at the roundabout`,
  units: {
    meters: { one: 'metre', other: 'metres' },
    kilometers: { one: 'kilometre', other: 'kilometres' },
    feet: { one: 'foot', other: 'feet' },
    miles: { one: 'mile', other: 'miles' },
  },
  inDistance: (distance: string, instruction: string): string => `In ${distance}, ${instruction}`,
  joinWithThen: (first: string, second: string): string => `${first}, then ${second}`,
  uTurn: 'Make a U-turn when possible',
  /** Shown for the last step when the backend sends no instruction for it. */
  arrivalInstruction: 'Arrive at your destination',
  arrivalAhead: 'you will arrive at your destination',
  arrived: 'You have arrived at your destination',
  milestone: (percent: number): string => `You have completed ${percent} percent of the route`,
};
