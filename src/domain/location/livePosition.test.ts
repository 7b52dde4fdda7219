import { describe, expect, it } from 'vitest';

import { INITIAL_LIVE_POSITION, updateLivePosition } from './livePosition';
import { buildCoordinate, buildFixAt, START_TIME_MS } from '../../../test/builders/fixes';
import type { LocationFix } from '../../types/location';

/** Applies each fix at its own `ts` and returns the last update. */
function applyFixes(fixes: LocationFix[]) {
  return fixes.reduce(
    ({ position }, fix) => updateLivePosition(position, [fix], fix.ts),
    updateLivePosition(INITIAL_LIVE_POSITION, [], START_TIME_MS),
  );
}

function getLastFixIndex(fixes: LocationFix[]) {
  const { lastFix } = applyFixes(fixes).position;
  return fixes.findIndex((fix) => fix.ts === lastFix?.ts);
}

describe('lastFix', () => {
  it('ignores a jump', () => {
    expect(getLastFixIndex([buildFixAt(0, 0), buildFixAt(1, 500)])).toBe(0);
  });

  it('follows three jumped fixes that agree', () => {
    const fixes = [0, 5000, 5001, 5002].map((northM, index) => buildFixAt(index, northM));

    expect(getLastFixIndex(fixes)).toBe(3);
  });

  it('is a coarse fix when there is no other', () => {
    expect(getLastFixIndex([buildFixAt(0, 0, { accuracyM: 900 })])).toBe(0);
  });

  it('stays on a current accurate fix when a coarse one arrives', () => {
    expect(getLastFixIndex([buildFixAt(0, 0), buildFixAt(4, 0, { accuracyM: 35 })])).toBe(0);
  });

  it('moves to a coarse fix once the accurate one is outdated', () => {
    expect(getLastFixIndex([buildFixAt(0, 0), buildFixAt(10, 0, { accuracyM: 65 })])).toBe(1);
  });

  it('ignores a cell tower fix in a short tunnel', () => {
    expect(getLastFixIndex([buildFixAt(0, 0), buildFixAt(20, 0, { accuracyM: 2000 })])).toBe(0);
  });
});

describe('currentSpeedKmh', () => {
  it('is null for a cached fix', () => {
    const cachedFix = buildFixAt(-60, 0, { speedKmh: 80 });

    const update = updateLivePosition(INITIAL_LIVE_POSITION, [cachedFix], START_TIME_MS);

    expect(update).toMatchObject({ currentSpeedKmh: null, position: { lastFix: cachedFix } });
  });

  it('is null for a coarse fix', () => {
    expect(applyFixes([buildFixAt(0, 0, { accuracyM: 65 })]).currentSpeedKmh).toBeNull();
  });

  it('is derived when the fix has no speed', () => {
    const fixes = [buildFixAt(0, 0), buildFixAt(1, 10, { speedKmh: null })];

    expect(applyFixes(fixes).currentSpeedKmh).toBeCloseTo(36);
  });
});

describe('headingDeg', () => {
  it('is held below 5 km/h', () => {
    const { position } = applyFixes([
      buildFixAt(0, 0, { speedKmh: 5, headingDeg: 90 }),
      buildFixAt(1, 1, { speedKmh: 4.9, headingDeg: 200 }),
    ]);

    expect(position.headingDeg).toBe(90);
  });

  it('is derived from displacement when the fix has none', () => {
    const eastFix = buildFixAt(1, 0, { ...buildCoordinate(0, 10), speedKmh: 36 });

    expect(applyFixes([buildFixAt(0, 0), eastFix]).position.headingDeg).toBeCloseTo(90);
  });
});

describe('acceptedFixes', () => {
  it('gives a fix from the future the time of receipt', () => {
    const update = updateLivePosition(INITIAL_LIVE_POSITION, [buildFixAt(3600, 0)], START_TIME_MS);

    expect(update.acceptedFixes).toMatchObject([{ ts: START_TIME_MS }]);
  });

  it('continues after the clock steps backwards', () => {
    expect(applyFixes([buildFixAt(3600, 0), buildFixAt(1, 0)]).acceptedFixes).toHaveLength(1);
  });
});
