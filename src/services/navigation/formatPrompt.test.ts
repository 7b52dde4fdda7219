import { expect, it } from 'vitest';

import { formatPrompt } from './formatPrompt';

const TURN = { instruction: 'Not spoken', maneuverType: 'turn-left', roadName: 'Mill Lane' };
const ROUNDABOUT = { ...TURN, maneuverType: 'roundabout', roundaboutExit: 2 };
const SIGNPOST = { exitNumber: '6', roadRefs: ['N230'], towards: ['Maarssen'] };

function formatManeuver(step, overrides = {}) {
  return formatPrompt(
    { kind: 'maneuver', step, distanceM: null, isDetailed: true, thenSteps: [], ...overrides },
    'km',
  );
}

it.each([
  [{}, 'Turn left onto Mill Lane'],
  [{ towards: ['Mill Lane'] }, 'Turn left onto Mill Lane'],
  [{ isSameRoad: true }, 'Turn left to stay on Mill Lane'],
  [ROUNDABOUT, 'At the roundabout, take the second exit onto Mill Lane'],
  [{ ...ROUNDABOUT, roundaboutExit: 10 }, 'At the roundabout, take exit 10 onto Mill Lane'],
  [{ ...SIGNPOST, maneuverType: 'keep-right' }, 'Keep right for exit 6 onto N230 towards Maarssen'],
  [
    { ...SIGNPOST, maneuverType: 'exit-right' },
    'On the right, take exit 6 onto N230 towards Maarssen',
  ],
  [
    { maneuverType: 'ramp-left', roadName: undefined, towards: ['Breda', 'Almere', 'Huizen'] },
    'Take the ramp on the left towards Breda and Almere',
  ],
])('builds a first prompt from the fields %j', (fields, expected) => {
  expect(formatManeuver({ ...TURN, ...fields })).toBe(expected);
});

it.each([
  [{ ...SIGNPOST, maneuverType: 'keep-right' }, 'keep right'],
  [{ ...SIGNPOST, maneuverType: 'exit-right' }, 'exit right'],
  [ROUNDABOUT, 'take the second exit'],
  [{ instruction: 'Turn left', roadName: undefined }, 'turn left'],
])('omits the road from a later prompt for %j', (fields, expected) => {
  const text = formatManeuver({ ...TURN, ...fields }, { distanceM: 100, isDetailed: false });

  expect(text).toBe(`In 100 metres, ${expected}`);
});

it.each([
  { instruction: 'Turn left at the church', maneuverType: 'turn-left' },
  { instruction: 'Take the jughandle', maneuverType: 'jughandle', roadName: 'Mill Lane' },
])('speaks "$instruction" unchanged', (step) => {
  expect(formatManeuver(step, { distanceM: 500 })).toBe(`In 500 metres, ${step.instruction}`);
});

it.each([
  [TURN, 'turn left'],
  [ROUNDABOUT, 'at the roundabout, take the second exit'],
  [{ instruction: 'Arrive', maneuverType: 'arrive' }, 'you will arrive'],
])('joins a following $maneuverType with "then"', (thenStep, expected) => {
  expect(formatManeuver(TURN, { isDetailed: false, thenSteps: [thenStep] })).toBe(
    `Turn left, then ${expected}`,
  );
});

it.each([
  [{ instruction: 'Head west on A12', roadName: 'A12' }, 95, 'Head east on A12'],
  [{ instruction: '' }, 350, 'Head north'],
  [{ instruction: 'Drive along Mill Lane' }, 0, 'Drive along Mill Lane'],
])('speaks the departure %j at %i° as "%s"', (step, bearingDeg, expected) => {
  expect(formatPrompt({ kind: 'depart', step, bearingDeg }, 'km')).toBe(expected);
});
