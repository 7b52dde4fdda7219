import { describe, expect, it } from 'vitest';

import { createRoutePolyline, matchFixToRoute } from '.';
import { buildCoordinate, buildFix, START_TIME_MS } from '../../../test/builders/fixes';
import {
  buildGeometry,
  buildHairpins,
  buildLoop,
  buildOutAndBack,
} from '../../../test/navigation/geometries';
import { CORNER } from '../../../test/navigation/guidanceHarness';

function buildFixAt(timeS, northM, eastM = 0, motion = {}) {
  const ts = START_TIME_MS + timeS * 1000;
  return buildFix({ ts, ...buildCoordinate(northM, eastM), speedKmh: null, ...motion });
}

function matchFixes(offsets, fixes) {
  const routePolyline = createRoutePolyline(buildGeometry(offsets));
  return fixes.reduce((match, fix) => matchFixToRoute(routePolyline, match, fix), null);
}

describe('matchFixToRoute', () => {
  it('measures progress along the route and the distance across it', () => {
    const match = matchFixes(CORNER, [buildFixAt(0, 0), buildFixAt(1, 20, 12)]);

    expect(match.progressM).toBeCloseTo(20, 1);
    expect(match.crossTrackDistanceM).toBeCloseTo(12, 1);
  });

  it('never decreases progress', () => {
    expect(matchFixes(CORNER, [buildFixAt(0, 200), buildFixAt(1, 180)]).progressM).toBeCloseTo(200);
  });

  it('does not advance progress with a fix more than 50 m from the route', () => {
    const match = matchFixes(CORNER, [buildFixAt(0, 200), buildFixAt(1, 220, 51)]);

    expect(match.progressM).toBeCloseTo(200);
    expect(match.crossTrackDistanceM).toBeCloseTo(51, 1);
  });

  it('ignores a part of the route that the car cannot have reached', () => {
    const match = matchFixes(CORNER, [buildFixAt(0, 0), buildFixAt(1, 900)]);

    expect(match).toMatchObject({ progressM: 0, isMatched: false });
  });

  it('stays on the outbound leg when a fix is nearer to the return leg', () => {
    const match = matchFixes(buildOutAndBack(1000, 10), [buildFixAt(0, 90), buildFixAt(1, 100, 6)]);

    expect(match.progressM).toBeCloseTo(100, 0);
  });

  it('rejoins the outbound leg after a long stop beside the return leg', () => {
    const approach = [120, 60, 40, 15].map((eastM, index) => buildFixAt(600 + index, 310, eastM));
    const fixes = [buildFixAt(0, 300, 0, { speedKmh: 10 }), buildFixAt(5, 300, 120), ...approach];

    expect(matchFixes(buildOutAndBack(1000, 15), fixes).progressM).toBeCloseTo(310, 0);
  });

  it('matches the leg with the same heading after a 300 s gap, despite the predicted distance', () => {
    const northbound = { speedKmh: 72, headingDeg: 0 };
    const fixes = [buildFixAt(0, 0, 0, northbound), buildFixAt(300, 2000, 5, northbound)];

    expect(matchFixes(buildOutAndBack(4000, 10), fixes).progressM).toBeCloseTo(2000, 0);
  });

  it('follows a car around a corner while it reports a constant heading and no speed', () => {
    const constantMotion = { speedKmh: 0, headingDeg: 0 };
    const fixes = [
      buildFixAt(0, 980, 0, constantMotion),
      buildFixAt(1, 1000, 0, constantMotion),
      buildFixAt(2, 1000, 40, constantMotion),
    ];

    expect(matchFixes(CORNER, fixes).progressM).toBeCloseTo(1040, 0);
  });

  it('follows a car that skips a 30 m spur of the route', () => {
    const offsets = [
      [0, 0],
      [100, 0],
      [100, 30],
      [100, 0],
      [500, 0],
    ];
    const northbound = { speedKmh: 18, headingDeg: 0 };
    const fixes = Array.from({ length: 26 }, (_, timeS) =>
      buildFixAt(timeS, timeS * 5, 0, northbound),
    );

    expect(matchFixes(offsets, fixes).progressM).toBeCloseTo(185, 0);
  });

  it('matches in the middle of a 150 km segment', () => {
    const routePolyline = createRoutePolyline([
      [9, 47],
      [11, 47],
    ]);

    const match = matchFixToRoute(routePolyline, null, buildFix({ lat: 47, lon: 10 }));

    expect(match.progressM).toBeCloseTo(routePolyline.lengthM / 2);
    expect(match.crossTrackDistanceM).toBeCloseTo(0);
  });

  it('measures the distance to a one-point geometry', () => {
    const match = matchFixes([[0, 0]], [buildFixAt(0, 30, 40)]);

    expect(match.progressM).toBe(0);
    expect(match.crossTrackDistanceM).toBeCloseTo(50, 1);
  });
});

describe('the first fix', () => {
  it('matches in the middle of the route', () => {
    expect(matchFixes(CORNER, [buildFixAt(0, 1000, 700)]).progressM).toBeCloseTo(1700, 0);
  });

  it('matches the nearest leg among hairpins', () => {
    expect(matchFixes(buildHairpins(20), [buildFixAt(0, 100, 20)]).progressM).toBeCloseTo(331, 0);
  });

  it('matches the start of a loop, even when it lies on the last leg', () => {
    const fix = buildFixAt(0, 0, 12, { speedKmh: 20, headingDeg: 270 });

    expect(matchFixes(buildLoop(500), [fix]).progressM).toBeCloseTo(0);
  });

  it('matches the leg whose bearing equals its heading', () => {
    const fix = buildFixAt(0, 400, 0, { speedKmh: 50, headingDeg: 180 });

    expect(matchFixes(buildOutAndBack(1000, 0), [fix]).progressM).toBeCloseTo(1600, 0);
  });

  it('is corrected by later fixes when it had no heading and matched the wrong leg', () => {
    const fixes = [400, 380, 360, 340, 320].map((northM, timeS) => buildFixAt(timeS, northM));

    expect(matchFixes(buildOutAndBack(1000, 0), fixes).progressM).toBeCloseTo(1680, 0);
  });

  it('does not narrow the search window when it is off the route', () => {
    const fixes = [buildFixAt(0, 800, 60), buildFixAt(1, 800, 40)];

    expect(matchFixes(CORNER, fixes).progressM).toBeCloseTo(800, 0);
  });
});
