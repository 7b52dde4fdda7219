import type { ApiFailure } from '../../../types/api';

const routeFailures: Record<ApiFailure, { title: string; body: string }> = {
  network: { title: 'Couldn’t calculate a route', body: 'Check your connection and try again.' },
  server: {
    title: 'Couldn’t calculate a route',
    body: 'Routing is having trouble. Try again in a moment.',
  },
  rejected: {
    title: 'Couldn’t calculate a route',
    body: 'The request was turned down. Try again in a moment.',
  },
  noRoadNearOrigin: {
    title: 'No road near you',
    body: 'You’re over 1 km from any road that Pacenote covers.',
  },
  noRoadNearDestination: {
    title: 'No road nearby',
    body: 'Choose a spot within 1 km of a road that Pacenote covers.',
  },
  noRoute: { title: 'No route by car', body: 'No roads connect you to this place.' },
};

const DROPPED_PIN = 'Dropped pin';

/** The destination as it reads inside a sentence. */
function describeDestination(destination: string): string {
  return destination === DROPPED_PIN ? 'your pin' : destination;
}

export const navigation = {
  routeFailures,
  time: 'Time',
  distance: 'Distance',
  arrive: 'Arrive',
  then: 'Then',
  end: 'End',
  recalculating: 'Recalculating…',
  recalculatingBody: 'Finding a new route from here',
  offRoute: 'Off route',
  offRouteBody: 'Head for the line on the map',
  noSignal: 'Waiting for signal, retrying',
  noSignalBody: 'Your last route stays on the map',
  gpsLost: 'Searching for GPS',
  positionEstimated: 'In a tunnel · position estimated',
  uTurn: 'Make a U-turn',
  uTurnBody: 'Turn round when it’s safe',
  arrived: 'You’ve arrived',
  roadEnds: 'The road ends here',
  roadEndsBody: (distance: string, destination: string): string =>
    `It’s another ${distance} to ${describeDestination(destination)}`,
  stopRecording: 'Stop recording',
  exit: (exitNumber: string): string => `Exit ${exitNumber}`,
  currentRoad: (roadName: string): string => `On ${roadName}`,
  lanes: (laneNumbers: number[], laneCount: number): string =>
    `Use lane ${laneNumbers.join(' or ')} of ${laneCount}, counting from the left`,
  nextInstruction: (instruction: string): string => `Next: ${instruction}`,
  estimates: (time: string, distance: string, arrivalTime: string): string =>
    `${time} and ${distance} left, arriving at ${arrivalTime}`,
  arriving: (destination: string): string => `Arriving at ${describeDestination(destination)}`,
  tripComplete: 'Trip complete',
  droppedPin: DROPPED_PIN,
  calculating: 'Calculating route…',
  noLocation: {
    title: 'Waiting for your location',
    body: 'The route appears as soon as Pacenote knows where you are.',
  },
  trackRoute: 'Track route',
  trackRouteBody: 'Live progress, alerts at 50% and 80%',
  routeProgress: 'Route progress',
  percent: (percent: number): string => `${percent}%`,
  start: 'Start',
  steps: 'Steps',
  minimize: 'Minimise navigation',
  overview: 'Route overview',
  returnToRoute: 'Return to route',
  resume: {
    title: 'Resume your route?',
    body: (destination: string): string =>
      `You were on your way to ${describeDestination(destination)}.`,
    action: 'Resume',
  },
  voiceFailed: 'Voice isn’t working. Follow the directions on screen.',
  mute: 'Mute voice guidance',
  unmute: 'Unmute voice guidance',
  milestoneToast: (percent: number): string => `${percent}% of the route complete`,
};
