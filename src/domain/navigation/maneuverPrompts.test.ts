import { describe, expect, it } from 'vitest';

import { resumeGuidance, startGuidance } from './guidance';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { buildDoubleTurn } from '../../../test/navigation/geometries';
import {
  CORNER,
  GUIDANCE_CONTEXT,
  GuidanceHarness,
  startHarness,
  startHarnessWithResponse,
} from '../../../test/navigation/guidanceHarness';
import { buildResponse, buildRoute, overrideStep } from '../../../test/navigation/routeBuilders';

const SIGNPOSTED_FORK = {
  maneuverType: 'keep-right',
  exitNumber: '6',
  roadRefs: ['N230'],
  towards: ['Maarssen'],
};

/** A signposted fork after `lengthM`, then 3 km more. */
function startBeforeFork(lengthM, speedKmh) {
  const response = buildResponse([
    [0, 0],
    [lengthM, 0],
    [lengthM + 3000, 500],
  ]);
  const route = buildRoute(overrideStep(response, 1, SIGNPOSTED_FORK));
  const fix = buildFix({ speedKmh, headingDeg: 0 });
  return new GuidanceHarness(startGuidance(route, fix, GUIDANCE_CONTEXT));
}

it.each([20, 50, 79])(
  'speaks a turn at 500 m, at 100 m and at the turn, at %i km/h',
  (speedKmh) => {
    const harness = startHarness();

    harness.driveTo(2000, speedKmh);

    expect(harness.spokenTexts).toEqual([
      'Head along Mill Lane',
      'In 500 metres, turn right onto Street 1',
      'In 100 metres, turn right',
      'Turn right',
      'In 500 metres, you will arrive',
      'In 100 metres, you will arrive',
      'You have arrived at your destination',
    ]);
  },
);

describe.each([80, 100, 120, 130, 160])('at %i km/h', (speedKmh) => {
  // The length shifts the fixes relative to the thresholds.
  const LENGTHS_M = [3000, 3009, 3018, 3027];

  it('speaks the signpost at 2 km, and three short prompts', () => {
    for (const lengthM of LENGTHS_M) {
      const harness = startBeforeFork(lengthM, speedKmh);

      harness.driveTo(lengthM, speedKmh);

      expect(harness.spokenTexts.slice(1)).toEqual([
        'In 2 kilometres, keep right for exit 6 onto N230 towards Maarssen',
        'In 500 metres, keep right',
        'In 100 metres, keep right',
        'Keep right',
      ]);
    }
  });

  it('ends the last prompt before the junction', () => {
    for (const lengthM of [200, 300, 450, ...LENGTHS_M]) {
      const harness = startBeforeFork(lengthM, speedKmh);
      const junctionTimeMs = harness.timeMs + (lengthM / speedKmh) * 3600;

      harness.driveTo(lengthM, speedKmh);

      expect(harness.speechEndMs).toBeLessThan(junctionTimeMs);
    }
  });
});

it('speaks a continue prompt on entering a step over 5 km', () => {
  const harness = startHarness([
    [0, 0],
    [1000, 0],
    [1000, 12_000],
  ]);

  harness.driveTo(1100);

  expect(harness.spokenTexts.at(-1)).toBe('Continue for 12 kilometres');
});

it('does not repeat a prompt while the position oscillates around its threshold', () => {
  const harness = startHarness();
  harness.driveTo(490);
  harness.clearEvents();

  for (const northM of [505, 495, 506, 494, 510]) {
    harness.sendFix({ ...buildCoordinate(northM), speedKmh: null });
  }

  expect(harness.spokenTexts).toEqual(['In 500 metres, turn right onto Street 1']);
});

it.each([
  { distanceM: 460, expected: ['In 460 metres', 'In 100 metres'] },
  { distanceM: 180, expected: ['In 180 metres', 'In 100 metres'] },
  { distanceM: 120, expected: ['In 120 metres'] },
  { distanceM: 80, expected: ['In 80 metres'] },
])(
  'speaks the actual distance of a step that starts $distanceM m from its turn',
  ({ distanceM, expected }) => {
    const harness = startHarness([
      [0, 0],
      [distanceM, 0],
      [distanceM, 1000],
    ]);

    harness.driveTo(distanceM - 45);

    expect(harness.spokenTexts.slice(1).map((text) => text.split(',')[0])).toEqual(expected);
  },
);

it('joins close maneuvers with "then"', () => {
  const harness = startHarness(buildDoubleTurn(50));

  harness.driveTo(1100);

  expect(harness.spokenTexts.slice(2)).toEqual([
    'In 100 metres, turn right',
    'Turn right, then turn left',
    'Turn left onto Street 2',
  ]);
});

it('joins a double turn in the advance prompt when the approach from rest is short', () => {
  const harness = startHarness([
    [0, 0],
    [60, 0],
    [60, 6],
    [500, 6],
  ]);

  harness.driveTo(59, 50);

  expect(harness.spokenTexts[1]).toBe('In 60 metres, turn right onto Street 1, then turn left');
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

  expect(harness.spokenTexts.at(-1)).toBe('Turn right, then turn left, then turn right');
});

it('speaks no turn while the car is off the route', () => {
  const harness = startHarness();
  harness.driveTo(880);
  harness.clearEvents();

  harness.parkAt([950, -80], 10);

  expect(harness.spokenTexts).toEqual(['Recalculating']);
});

it('speaks only the current prompt after a batch of many fixes', () => {
  const harness = startHarness();
  harness.clearEvents();

  harness.sendBatch(170);

  expect(harness.spokenTexts).toEqual(['In 300 metres, you will arrive']);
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

it('speaks no turn before a current position', () => {
  const route = buildRoute(buildResponse([[900, 0], ...CORNER.slice(1)]));

  const harness = new GuidanceHarness(startGuidance(route, null, GUIDANCE_CONTEXT));

  expect(harness.spokenTexts).toEqual(['Head along Mill Lane']);
});

it('announces the next maneuver at the first fix of a resumed trip', () => {
  const state = resumeGuidance(startHarness().state.route, 200, GUIDANCE_CONTEXT);
  const harness = new GuidanceHarness({ state, events: [] });

  harness.parkAt([1000, 300], 3);

  expect(harness.spokenTexts).toEqual(['In 700 metres, you will arrive']);
});

it('speaks the side of the destination on the approach and at arrival', () => {
  const harness = startHarnessWithResponse(
    overrideStep(buildResponse(CORNER), 2, { arrivalSide: 'left' }),
  );

  harness.driveTo(2000);

  expect(harness.spokenTexts.slice(-3)).toEqual([
    'In 500 metres, your destination is on the left',
    'In 100 metres, you will arrive',
    'You have arrived at your destination, on the left',
  ]);
});

describe('a 172 m passage through a roundabout', () => {
  function startBeforeRoundabout() {
    const response = buildResponse([
      [0, 0],
      [1000, 0],
      [1000, 172],
      [2000, 172],
    ]);
    const [depart, turn, , arrive] = response.steps;
    const roundabout = {
      ...turn,
      maneuverType: 'roundabout',
      roundaboutExit: 4,
      roundaboutExitIndex: 2,
    };
    return startHarnessWithResponse({ ...response, steps: [depart, roundabout, arrive] });
  }

  it('stays the next step, with the distance to its exit', () => {
    const harness = startBeforeRoundabout();

    harness.driveTo(1150);

    expect(harness.trip.nextStep.roundaboutExit).toBe(4);
    expect(harness.trip.distanceToManeuverM).toBeCloseTo(22, 0);
  });

  it.each([
    [1130, 'Take the fourth exit'],
    [1160, 'Take this exit'],
  ])('at %i m has the latest prompt "%s"', (progressM, expectedText) => {
    const harness = startBeforeRoundabout();

    harness.driveTo(progressM);

    expect(harness.spokenTexts.at(-1)).toBe(expectedText);
  });
});
