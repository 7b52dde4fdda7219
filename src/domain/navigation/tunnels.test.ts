import { expect, it } from 'vitest';

import { getDeadlineMs } from './guidance';
import { buildCoordinate } from '../../../test/builders/fixes';
import { buildLoop } from '../../../test/navigation/geometries';
import { startHarnessWithResponse } from '../../../test/navigation/guidanceHarness';
import { buildResponse } from '../../../test/navigation/routeBuilders';

/** A 2 km route with a right turn at 1 km, and one tunnel for each range of distances. */
function startWithTunnels(...rangesM) {
  const response = buildResponse(
    Array.from({ length: 41 }, (_, index) => [
      Math.min(1000, index * 50),
      Math.max(0, index * 50 - 1000),
    ]),
  );
  const roadSegments = rangesM.flatMap(([startM, endM]) => [
    { fromIndex: startM / 50, isTunnel: true },
    { fromIndex: endM / 50 },
  ]);
  const steps = [0, 20, 40].map((index) => response.steps[index]);
  return startHarnessWithResponse(
    { ...response, steps, roadSegments: [{ fromIndex: 0 }, ...roadSegments] },
    { tracking: true },
  );
}

function loseFixesAt(progressM, durationS, rangesM = [[300, 1700]]) {
  const harness = startWithTunnels(...rangesM);
  harness.driveTo(progressM);
  harness.clearEvents();
  harness.advanceSeconds(durationS);
  return harness;
}

it.each([
  ['in', 350],
  ['just before', 250],
])('estimates the position from the last speed when fixes stop %s a tunnel', (_label, lastM) => {
  const { trip } = loseFixesAt(lastM, 20);

  expect(trip.isPositionEstimated).toBe(true);
  expect(trip.distanceToManeuverM).toBeCloseTo(800 - lastM, 0);
  expect(trip.routeLine[0][0][1]).toBeCloseTo(buildCoordinate(lastM + 200).lat, 5);
});

it('estimates nothing when fixes stop outside a tunnel', () => {
  const { trip } = loseFixesAt(100, 20);

  expect(trip.isPositionEstimated).toBe(false);
  expect(trip.distanceToManeuverM).toBeCloseTo(900, 0);
});

it('estimates nothing while fixes continue in a tunnel', () => {
  expect(loseFixesAt(500, 1).trip.isPositionEstimated).toBe(false);
});

it('speaks the three prompts of a turn inside the tunnel', () => {
  expect(loseFixesAt(300, 75).spokenTexts).toEqual([
    'In 500 metres, turn right onto Street 20',
    'In 100 metres, turn right',
    'Turn right',
  ]);
});

it('stops estimating at the end of the tunnel', () => {
  const harness = loseFixesAt(300, 600);

  expect(harness.trip.remainingDistanceM).toBeCloseTo(300, 0);
  expect(getDeadlineMs(harness.state)).toBeNull();
});

it('continues through a gap of 50 m between two tunnels', () => {
  const { trip } = loseFixesAt(300, 600, [
    [300, 500],
    [550, 800],
  ]);

  expect(trip.distanceToManeuverM).toBeCloseTo(200, 0);
});

it('fires no milestone and no arrival on an estimate', () => {
  const harness = loseFixesAt(300, 600, [[300, 2000]]);

  expect(harness.getEvents('milestone')).toEqual([]);
  expect(harness.trip).toMatchObject({
    navState: { state: 'navigating' },
    isGuidanceFinished: false,
  });
});

it('replaces the estimate with a fix that is behind it', () => {
  const harness = loseFixesAt(300, 100);

  harness.sendFix({ ...buildCoordinate(800), speedKmh: 36, headingDeg: 0 });

  expect(harness.trip).toMatchObject({ isPositionEstimated: false, nextStep: { index: 1 } });
  expect(harness.trip.distanceToManeuverM).toBeCloseTo(200, 0);
});

it('assumes the earlier speed for a car that slowed down just before the tunnel', () => {
  const harness = startWithTunnels([300, 1700]);
  harness.driveTo(290, 36);
  harness.driveTo(300, 18);

  harness.advanceSeconds(20);

  const estimatedSpeedMps = (700 - harness.trip.distanceToManeuverM) / 20;
  expect(estimatedSpeedMps).toBeCloseTo(10, 0);
});

it('holds the position of a car that was stopped at its last fix', () => {
  const harness = startWithTunnels([300, 1700]);
  harness.driveTo(350);
  harness.parkAt([350, 0], 1);

  harness.advanceSeconds(20);

  expect(harness.trip.distanceToManeuverM).toBeCloseTo(650, 0);
});

it('matches the surface road, not the tunnel below it, when fixes return', () => {
  const response = buildResponse([...buildLoop(200), [400, 0]]);
  const roadSegments = [{ fromIndex: 0, isTunnel: true }, { fromIndex: 4 }];
  const harness = startHarnessWithResponse({ ...response, roadSegments });
  harness.driveTo(10, 9);
  harness.advanceSeconds(60);

  harness.sendFix({ ...buildCoordinate(100), speedKmh: 36, headingDeg: 0 });

  expect(harness.state.navState.progressM).toBeCloseTo(900, 0);
});

it('speaks a turn again when the estimate that announced it was far ahead of the car', () => {
  const harness = loseFixesAt(300, 70);
  harness.clearEvents();

  harness.sendFix({ ...buildCoordinate(600), speedKmh: 0 });

  expect(harness.spokenTexts).toEqual(['In 400 metres, turn right onto Street 20']);
});
