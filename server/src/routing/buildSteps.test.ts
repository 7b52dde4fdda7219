import { MANEUVER_TYPES } from '@pacenote/contract';
import { describe, expect, it } from 'vitest';

import { buildSteps } from './buildSteps';
import { type ValhallaManeuver, ValhallaType } from './maneuver';

function createManeuver(type: number, fields: Partial<ValhallaManeuver> = {}): ValhallaManeuver {
  return { type, length: 0.1, time: 10, begin_shape_index: 0, ...fields };
}

const start = createManeuver(ValhallaType.Start, { street_names: ['High Street'] });
const millLane = { street_names: ['Mill Lane'] };
const sign = {
  exit_number_elements: [{ text: '6' }],
  exit_branch_elements: [{ text: 'N230' }],
  exit_toward_elements: [{ text: 'Maarssen' }, { text: 'Vleuten' }],
};
const enterRoundabout = createManeuver(ValhallaType.RoundaboutEnter, {
  street_names: ['Crown Circus'],
  roundabout_exit_count: 2,
  begin_shape_index: 4,
});

describe('buildSteps', () => {
  it('maps the car maneuvers onto exactly the maneuver types of the contract', () => {
    const maneuverTypes = Object.values(ValhallaType).map(
      (type) => buildSteps([createManeuver(type)])[0].maneuverType,
    );
    expect(new Set(maneuverTypes)).toEqual(new Set(MANEUVER_TYPES));
  });

  it.each(Object.entries(ValhallaType).filter(([name]) => /^(?!Start).*(Left|Right)$/.test(name)))(
    'keeps the side of %s',
    (name, type) => {
      const [{ maneuverType, instruction }] = buildSteps([createManeuver(type)]);
      const sides = `${maneuverType} ${instruction}`.match(/left|right/g);
      expect(new Set(sides)).toEqual(new Set([name.endsWith('Left') ? 'left' : 'right']));
    },
  );

  it('maps an unknown maneuver to straight', () => {
    expect(buildSteps([createManeuver(99)])[0].maneuverType).toBe('straight');
  });

  it('joins the entry and exit of a roundabout into one step at the entry', () => {
    const exit = createManeuver(ValhallaType.RoundaboutExit, { ...millLane, begin_shape_index: 9 });
    expect(buildSteps([start, enterRoundabout, exit]).slice(1)).toEqual([
      {
        instruction: 'At the roundabout, take the 2nd exit onto Mill Lane',
        maneuverType: 'roundabout',
        distanceM: 200,
        timeS: 20,
        fromIndex: 4,
        roadName: 'Mill Lane',
        roundaboutExit: 2,
        roundaboutExitIndex: 9,
      },
    ]);
  });

  it.each([
    ['a change of name', createManeuver(ValhallaType.Becomes, millLane)],
    ['continuing on the same street', { ...start, type: ValhallaType.Continue }],
    ['continuing on an unnamed street', createManeuver(ValhallaType.Continue)],
  ])('adds %s to the previous step', (_title, maneuver) => {
    expect(buildSteps([start, maneuver])).toMatchObject([{ distanceM: 200, timeS: 20 }]);
  });

  it.each(['ExitRight', 'StayLeft', 'StayStraight', 'RampRight', 'Right', 'Continue'])(
    'keeps the signpost of %s',
    (name) => {
      expect(buildSteps([start, createManeuver(ValhallaType[name], { sign })])[1]).toMatchObject({
        exitNumber: '6',
        roadRefs: ['N230'],
        towards: ['Maarssen', 'Vleuten'],
      });
    },
  );

  it("uses the exit's signpost for a roundabout step", () => {
    const exit = createManeuver(ValhallaType.RoundaboutExit, { sign });
    expect(buildSteps([start, enterRoundabout, exit])[1].towards).toEqual(['Maarssen', 'Vleuten']);
  });

  it.each([
    ['left', ValhallaType.DestinationLeft],
    ['right', ValhallaType.DestinationRight],
    [undefined, ValhallaType.Destination],
  ])('sets arrivalSide to %s', (expectedSide, type) => {
    expect(buildSteps([start, createManeuver(type)])[1].arrivalSide).toBe(expectedSide);
  });

  it.each([
    ['Head north on Mill Lane', ValhallaType.Start, { ...millLane, bearing_after: 350 }],
    ['Turn left', ValhallaType.Left, {}],
    ['Turn left onto Mill Lane', ValhallaType.Left, { street_names: ['28', 'Mill Lane'] }],
    ['Turn left onto route 28', ValhallaType.Left, { street_names: ['28'] }],
    ['Turn left onto Quay', ValhallaType.Left, { ...millLane, begin_street_names: ['Quay'] }],
    ['Turn left onto Bridge', ValhallaType.Left, { street_names: ['Bridge (lower deck)'] }],
    [
      'Keep right to stay on High Street',
      ValhallaType.StayRight,
      { street_names: ['High Street'] },
    ],
    ['Enter the roundabout', ValhallaType.RoundaboutEnter, enterRoundabout],
    ['Exit the roundabout onto Mill Lane', ValhallaType.RoundaboutExit, millLane],
    [
      'Take exit 7 on the right towards Chur',
      ValhallaType.ExitRight,
      { sign: { exit_number_elements: [{ text: '7' }], exit_toward_elements: [{ text: 'Chur' }] } },
    ],
    ['Keep right to take exit 6 onto N230 towards Maarssen', ValhallaType.StayRight, { sign }],
    [
      'Keep left to take exit 6 onto N230 towards Maarssen',
      ValhallaType.StayLeft,
      { sign, street_names: ['High Street'] },
    ],
    [
      'Take the exit on the right onto High Street',
      ValhallaType.ExitRight,
      { street_names: ['High Street'] },
    ],
  ])('formats the instruction: %s', (expectedInstruction, type, fields) => {
    const [, step] = buildSteps([start, createManeuver(type, fields)]);
    expect(step.instruction).toBe(expectedInstruction);
  });
});
