import { describe, expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { startHarness } from '../../../test/navigation/guidanceHarness';

const U_TURN = 'Make a U-turn when possible';
const SOUTHBOUND_ROUTE = [
  [0, 200],
  [-300, 200],
  [-300, 900],
];

describe('Start', () => {
  it('speaks the first instruction', () => {
    expect(startHarness().spokenTexts).toEqual(['Head along Mill Lane']);
  });

  it('speaks a turn that is due at once in place of the departure', () => {
    expect(
      startHarness([
        [0, 0],
        [5, 0],
        [5, 900],
      ]).spokenTexts,
    ).toEqual(['Turn right onto Street 1']);
  });
});

describe('a new route', () => {
  function rerouteSouthwards(speedKmh, headingDeg) {
    const harness = startHarness();
    harness.parkAt([0, 200], 2);
    harness.sendFix({ ...buildCoordinate(0, 200), speedKmh, headingDeg });
    harness.clearEvents();
    harness.receiveRoute(SOUTHBOUND_ROUTE);
    return harness;
  }

  it('opens with its first turn when it follows the direction of travel', () => {
    expect(rerouteSouthwards(40, 180).spokenTexts).toEqual([
      'In 300 metres, turn left onto Street 1',
    ]);
  });

  it('opens with a U-turn when it starts against the direction of travel', () => {
    expect(rerouteSouthwards(70, 0).spokenTexts).toEqual([U_TURN]);
  });

  it('asks for no U-turn above 70 km/h', () => {
    expect(rerouteSouthwards(71, 0).spokenTexts).toEqual([]);
  });

  it('asks for no U-turn on the heading of a stationary car', () => {
    expect(rerouteSouthwards(0, 0).spokenTexts).not.toContain(U_TURN);
  });

  it('does not repeat a U-turn that the driver has yet to make', () => {
    const harness = rerouteSouthwards(40, 0);
    for (const northM of [20, 60, 80, 100]) {
      harness.sendFix({ ...buildCoordinate(northM, 200), speedKmh: 40, headingDeg: 0 });
    }

    harness.receiveRoute([[100, 200], ...SOUTHBOUND_ROUTE.slice(1)]);

    expect(harness.spokenTexts).toEqual([U_TURN]);
  });

  it('announces its first turn once the driver has turned around', () => {
    const harness = rerouteSouthwards(40, 0);

    harness.driveTo(10);

    expect(harness.spokenTexts).toEqual([U_TURN, 'In 290 metres, turn left onto Street 1']);
  });
});
