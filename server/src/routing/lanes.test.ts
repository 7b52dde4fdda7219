import { describe, expect, it } from 'vitest';

import { buildLanes } from './lanes';

const [NONE, THROUGH, LEFT, RIGHT] = [1, 2, 8, 64];

describe('buildLanes', () => {
  it("lists a lane's directions from left to right, and the one that the route takes", () => {
    expect(buildLanes([{ directions: THROUGH | LEFT | RIGHT, active: RIGHT }])).toEqual([
      { directions: ['left', 'straight', 'right'], isValid: true, validDirection: 'right' },
    ]);
  });

  it('marks both valid and active lanes as valid', () => {
    const lanes = buildLanes([
      { directions: LEFT, valid: LEFT },
      { directions: LEFT, active: LEFT },
      { directions: RIGHT },
    ]);
    expect(lanes.map(({ isValid }) => isValid)).toEqual([true, true, false]);
  });

  it('returns the direction straight for an unmarked lane', () => {
    const lanes = buildLanes([{ directions: NONE }, { directions: RIGHT, active: RIGHT }]);
    expect(lanes[0].directions).toEqual(['straight']);
  });

  it('returns undefined when no lane is valid', () => {
    expect(buildLanes([{ directions: LEFT }, { directions: RIGHT }])).toBeUndefined();
  });
});
