import { describe, expect, it } from 'vitest';

import { findIntersection, getDistanceToSegment, MeasuredLine } from './planarGeometry';

// prettier-ignore
describe('planarGeometry', () => {
  it('finds the point where two segments cross', () => {
    expect(findIntersection([[0, 0], [4, 4]], [[0, 2], [2, 0]])).toEqual([1, 1]);
  });

  it('finds an intersection where a segment ends on another', () => {
    expect(findIntersection([[0, 0], [4, 0]], [[1, 3], [1, 0]])).toEqual([1, 0]);
  });

  it('finds no intersection between parallel segments', () => {
    expect(findIntersection([[0, 0], [4, 0]], [[0, 1], [4, 1]])).toBeNull();
  });

  it('measures to the nearer end of a segment from a point beyond it', () => {
    expect(getDistanceToSegment([7, 4], [[0, 0], [4, 0]])).toBe(5);
  });

  it('returns the pose at a distance past a corner', () => {
    const line = new MeasuredLine([[0, 0], [0, 3], [4, 3]]);

    expect(line.getPose(5)).toEqual({ point: [2, 3], angle: 0 });
  });
});
