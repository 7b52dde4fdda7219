import type { ManeuverType } from '@pacenote/contract';

type Side = 'left' | 'right';

/** `short` is for later prompts and "then" clauses, where it differs from `full`. */
interface SpokenAction {
  full: string;
  short?: string;
}

const actions: Record<Exclude<ManeuverType, 'arrive' | 'depart'>, SpokenAction> = {
  straight: { full: 'continue straight' },
  'turn-left': { full: 'turn left' },
  'turn-right': { full: 'turn right' },
  'slight-left': { full: 'bear left' },
  'slight-right': { full: 'bear right' },
  'sharp-left': { full: 'turn sharp left' },
  'sharp-right': { full: 'turn sharp right' },
  'uturn-left': { full: 'make a U-turn' },
  'uturn-right': { full: 'make a U-turn' },
  'keep-left': { full: 'keep left' },
  'keep-right': { full: 'keep right' },
  'ramp-left': { full: 'take the ramp on the left', short: 'take the left ramp' },
  'ramp-right': { full: 'take the ramp on the right', short: 'take the right ramp' },
  'exit-left': { full: 'take the exit on the left', short: 'exit left' },
  'exit-right': { full: 'take the exit on the right', short: 'exit right' },
  merge: { full: 'merge' },
  roundabout: { full: 'enter the roundabout' },
  ferry: { full: 'take the ferry' },
};

const ordinals = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const compassPoints = 'north north-east east south-east south south-west west north-west'.split(
  ' ',
);
const mileFractions = ['a quarter of a mile', 'half a mile', 'three quarters of a mile'];
const mixedMileFractions = ['a quarter', 'a half', 'three quarters'];

/** Clauses start in lower case. `formatPrompt` capitalizes the sentence. */
export const voice = {
  actions: new Map<string, SpokenAction>(Object.entries(actions)),
  takeRoundaboutExit: (ordinal: number): string =>
    ordinal <= ordinals.length ? `take the ${ordinals[ordinal - 1]} exit` : `take exit ${ordinal}`,
  atRoundabout: (action: string): string => `at the roundabout, ${action}`,
  leaveRoundabout: 'take this exit',
  takeNumberedExit: (exitNumber: string, side: Side): string =>
    `on the ${side}, take exit ${exitNumber}`,
  forNumberedExit: (action: string, exitNumber: string): string =>
    `${action} for exit ${exitNumber}`,
  onto: (action: string, road: string): string => `${action} onto ${road}`,
  stayOn: (action: string, road: string): string => `${action} to stay on ${road}`,
  towards: (action: string, destinations: string[]): string =>
    `${action} towards ${destinations.join(' and ')}`,
  inDistance: (distance: string, clause: string): string => `in ${distance}, ${clause}`,
  joinWithThen: (first: string, second: string): string => `${first}, then ${second}`,

  /** Clockwise from north. */
  compassPoints,
  depart: (compassPoint: string, road?: string): string =>
    road ? `head ${compassPoint} on ${road}` : `head ${compassPoint}`,
  continueFor: (distance: string): string => `continue for ${distance}`,
  uTurn: 'make a U-turn when possible',
  offRoute: 'recalculating',
  milestone: (percent: number): string => `${percent} percent of the route complete`,

  /** Shown for the last step when the backend sends no instruction for it. */
  arrivalInstruction: 'Arrive at your destination',
  /** Shown for the last step when the route ends far from the destination. */
  roadEndInstruction: 'The route ends short of your destination',
  roadEndAhead: 'the route ends',
  arrivalAhead: 'you will arrive',
  destinationSide: (side: Side): string => `your destination is on the ${side}`,
  arrived: 'you have arrived at your destination',
  arrivedOnSide: (side: Side): string => `you have arrived at your destination, on the ${side}`,
  roadEnds: (distance: string): string =>
    `the route ends here. Your destination is ${distance} away`,

  meters: (amount: number): string => `${amount} metres`,
  kilometers: (amount: number): string => (amount === 1 ? '1 kilometre' : `${amount} kilometres`),
  feet: (amount: number): string => `${amount} feet`,
  /** `quarters` is from 0 to 3. */
  miles: (whole: number, quarters: number): string => {
    if (whole === 0) return mileFractions[quarters - 1];
    if (quarters > 0) return `${whole} and ${mixedMileFractions[quarters - 1]} miles`;
    return whole === 1 ? '1 mile' : `${whole} miles`;
  },
};
