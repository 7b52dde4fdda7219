import { expect, it } from 'vitest';

import { resumeGuidance } from './guidance';
import { buildCoordinate } from '../../../test/builders/fixes';
import { buildDoubleTurn } from '../../../test/navigation/geometries';
import { GuidanceHarness, startHarness } from '../../../test/navigation/guidanceHarness';

it.each([20, 50, 90])(
  'speaks a turn at 500 m, at 100 m and at the turn, at %i km/h',
  (speedKmh) => {
    const harness = startHarness();

    harness.driveTo(2000, speedKmh);

    expect(harness.spokenTexts).toEqual([
      'Head along Mill Lane',
      'In 500 metres, turn right onto Street 1',
      'In 100 metres, turn right onto Street 1',
      'Turn right onto Street 1',
      'In 500 metres, you will arrive at your destination',
      'In 100 metres, you will arrive at your destination',
      'You have arrived at your destination',
    ]);
  },
);

it('starts the final prompt about 2 s before the turn', () => {
  const harness = startHarness();
  harness.driveTo(940, 72);
  harness.clearEvents();

  harness.driveTo(960, 72);

  expect(harness.spokenTexts).toEqual(['Turn right onto Street 1']);
});

it('does not repeat a prompt while the position wavers around its threshold', () => {
  const harness = startHarness();
  harness.driveTo(490);
  harness.clearEvents();

  for (const northM of [505, 495, 506, 494, 510])
    harness.sendFix({ ...buildCoordinate(northM), speedKmh: null });

  expect(harness.spokenTexts).toEqual(['In 500 metres, turn right onto Street 1']);
});

it.each([
  { distanceM: 460, expected: ['In 460 metres', 'In 100 metres'] },
  { distanceM: 180, expected: ['In 180 metres', 'In 100 metres'] },
  { distanceM: 120, expected: ['In 120 metres'] },
  { distanceM: 80, expected: ['In 80 metres'] },
])(
  'speaks the true distance of a step that starts $distanceM m from its turn',
  ({ distanceM, expected }) => {
    const harness = startHarness([
      [0, 0],
      [distanceM, 0],
      [distanceM, 1000],
    ]);

    harness.driveTo(distanceM - 40);

    expect(harness.spokenTexts.slice(1).map((text) => text.split(',')[0])).toEqual(expected);
  },
);

it('joins close maneuvers with "then"', () => {
  const harness = startHarness(buildDoubleTurn(50));

  harness.driveTo(1100);

  expect(harness.spokenTexts.slice(2)).toEqual([
    'In 100 metres, turn right onto Street 1, then turn left',
    'Turn right onto Street 1, then turn left',
    'Turn left onto Street 2',
  ]);
});

it('announces a third maneuver early when the second leaves no time for it', () => {
  const harness = startHarness([
    [0, 0],
    [1000, 0],
    [1000, 10],
    [1010, 10],
    [1010, 900],
  ]);

  harness.driveTo(990);

  expect(harness.spokenTexts.at(-1)).toBe(
    'Turn right onto Street 1, then turn left, then turn right',
  );
});

it('speaks no turn while the car is off the route', () => {
  const harness = startHarness();
  harness.driveTo(880);
  harness.clearEvents();

  harness.parkAt([950, -80], 10);

  expect(harness.spokenTexts).toEqual([]);
});

it('speaks only the current prompt after a batch of many fixes', () => {
  const harness = startHarness();
  harness.clearEvents();

  harness.sendBatch(170);

  expect(harness.spokenTexts).toEqual(['In 300 metres, you will arrive at your destination']);
});

it('speaks no turn for a fix that is delivered a minute late', () => {
  const harness = startHarness();
  harness.driveTo(960);
  harness.clearEvents();
  const ts = harness.timeMs + 1000;
  harness.timeMs += 60_000;

  harness.sendFix({ ...buildCoordinate(990), ts, speedKmh: 36 });

  expect(harness.spokenTexts).toEqual([]);
});

it('speaks when the clock is always 5 minutes ahead of the fixes', () => {
  const harness = startHarness();
  harness.timeMs += 360_000;

  harness.sendFix({ ...buildCoordinate(510), ts: harness.timeMs - 300_000, speedKmh: 36 });

  expect(harness.spokenTexts.at(-1)).toBe('In 500 metres, turn right onto Street 1');
});

it('announces the next maneuver at the first fix of a resumed trip', () => {
  const state = resumeGuidance(startHarness().state.route, 200);
  const harness = new GuidanceHarness({ state, events: [] });

  harness.parkAt([1000, 300], 3);

  expect(harness.spokenTexts).toEqual(['In 700 metres, you will arrive at your destination']);
});
