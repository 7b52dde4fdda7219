import { expect, it } from 'vitest';

import { formatPrompt } from './formatPrompt';

const TURN = { instruction: 'Turn left onto Mill Lane', maneuverType: 'turn-left' };

function formatManeuver(overrides, routeUnits = 'km') {
  return formatPrompt(
    { kind: 'maneuver', step: TURN, distanceM: 500, thenSteps: [], ...overrides },
    routeUnits,
  );
}

it.each([
  [183, 'km', '180 metres'],
  [1020, 'km', '1 kilometre'],
  [2440, 'km', '2.4 kilometres'],
  [16, 'mi', '50 feet'],
  [183, 'mi', '600 feet'],
  [1610, 'mi', '1 mile'],
  [4000, 'mi', '2.5 miles'],
])('speaks %i m in %s as "%s"', (distanceM, routeUnits, expected) => {
  expect(formatManeuver({ distanceM }, routeUnits)).toBe(
    `In ${expected}, turn left onto Mill Lane`,
  );
});

it.each([
  ['Turn left. ', 'turn-left', 'turn left'],
  ['A13 ahead', 'straight', 'A13 ahead'],
  ['You have arrived.', 'arrive', 'you will arrive at your destination'],
])('embeds "%s" in a sentence', (instruction, maneuverType, expected) => {
  expect(formatManeuver({ step: { instruction, maneuverType } })).toBe(
    `In 500 metres, ${expected}`,
  );
});

it.each([
  ['keep-right', 'Keep right onto High Street', 'keep right'],
  ['roundabout', 'At the roundabout, take the 2nd exit', 'at the roundabout, take the 2nd exit'],
  ['jughandle', 'Take the jughandle', 'take the jughandle'],
  ['arrive', 'You have arrived', 'you will arrive at your destination'],
])('joins a following %s with "then"', (maneuverType, instruction, expected) => {
  const text = formatManeuver({ thenSteps: [{ instruction, maneuverType }] });

  expect(text).toBe(`In 500 metres, turn left onto Mill Lane, then ${expected}`);
});

it.each([
  [2, 'take the second exit at the roundabout'],
  [7, 'take exit 7 at the roundabout'],
])('names exit %i of a following roundabout without its street', (roundaboutExit, expected) => {
  const roundabout = {
    instruction: 'Exit onto High Street',
    maneuverType: 'roundabout',
    roundaboutExit,
  };

  const text = formatManeuver({ distanceM: null, thenSteps: [roundabout] });

  expect(text).toBe(`Turn left onto Mill Lane, then ${expected}`);
});
