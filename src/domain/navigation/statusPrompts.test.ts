import { describe, expect, it } from 'vitest';

import { startHarness } from '../../../test/navigation/guidanceHarness';

describe('Start', () => {
  it('speaks the first instruction', () => {
    expect(startHarness().spokenTexts).toEqual(['Head along Mill Lane']);
  });

  it('speaks a turn 5 m from the start instead of the departure', () => {
    expect(
      startHarness([
        [0, 0],
        [5, 0],
        [5, 900],
      ]).spokenTexts,
    ).toEqual(['Turn right onto Street 1']);
  });
});

it('announces leaving the route', () => {
  const harness = startHarness();

  harness.parkAt([0, 80], 3);

  expect(harness.spokenTexts.at(-1)).toBe('Recalculating');
});

it('announces the next maneuver again when the car rejoins the route', () => {
  const harness = startHarness();
  harness.parkAt([0, 80], 3);

  harness.driveTo(10);

  expect(harness.spokenTexts.at(-1)).toBe('In 990 metres, turn right onto Street 1');
});

it('speaks a milestone after the turn that it coincides with', () => {
  const harness = startHarness(
    [
      [0, 0],
      [1060, 0],
      [1060, 940],
    ],
    { tracking: true },
  );

  harness.driveTo(1200, 72);

  expect(harness.spokenTexts.slice(2)).toEqual([
    'In 100 metres, turn right',
    'Turn right',
    '50 percent of the route complete',
  ]);
});
