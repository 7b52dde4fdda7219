import { describe, expect, it } from 'vitest';

import { joinWays } from './joinWays';

// prettier-ignore
describe('joinWays', () => {
  it('extends a way at both ends, whatever the direction of the others', () => {
    expect(joinWays([[2, 3], [4, 3], [2, 1]])).toEqual([[1, 2, 3, 4]]);
  });

  it('keeps ways without a common end node apart', () => {
    expect(joinWays([[1, 2], [3, 4]])).toEqual([[1, 2], [3, 4]]);
  });

  it('keeps rings that touch at a node apart', () => {
    expect(joinWays([[1, 2, 3], [3, 1], [3, 5, 6, 3]])).toEqual([[3, 1, 2, 3], [3, 5, 6, 3]]);
  });
});
