import { describe, expect, it } from 'vitest';

import { promoteFastestPath } from './promoteFastestPath';

describe('promoteFastestPath', () => {
  it.each([
    ['moves an alternate that saves 136 s of 707 s to the front', [707, 800, 571], [571, 707, 800]],
    ['keeps the order for a saving under a minute', [345, 299], [345, 299]],
    ['keeps the order for a saving under 10%', [3600, 3400], [3600, 3400]],
  ])('%s', (_title, timesS, expectedTimesS) => {
    const paths = promoteFastestPath(timesS.map((time) => ({ summary: { time } })));
    expect(paths.map(({ summary }) => summary.time)).toEqual(expectedTimesS);
  });
});
