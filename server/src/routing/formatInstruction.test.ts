import { expect, it } from 'vitest';

import { formatInstruction } from './formatInstruction';
import { ValhallaType } from './maneuver';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [12, '12th'],
  [13, '13th'],
  [21, '21st'],
])('formats roundabout exit %i as %s', (roundaboutExit, expectedOrdinal) => {
  const maneuver = { type: ValhallaType.RoundaboutEnter, length: 0, time: 0, begin_shape_index: 0 };
  const step = { maneuverType: 'roundabout', distanceM: 0, timeS: 0, fromIndex: 0, roundaboutExit };

  expect(formatInstruction(maneuver, step)).toBe(
    `At the roundabout, take the ${expectedOrdinal} exit`,
  );
});
