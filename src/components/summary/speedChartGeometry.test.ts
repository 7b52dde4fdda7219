import { array, assert, integer, property } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeSpeedTicks, createMonotonePath } from './speedChartGeometry';

describe('computeSpeedTicks', () => {
  it.each([
    [0, [0, 10]],
    [48, [0, 20, 40, 60]],
    [120, [0, 40, 80, 120]],
    [121, [0, 50, 100, 150]],
    [310, [0, 100, 200, 300, 400]],
  ])('covers a peak of %d km/h with round ticks', (peakSpeedKmh, expectedTicksKmh) => {
    expect(computeSpeedTicks(peakSpeedKmh)).toEqual(expectedTicksKmh);
  });
});

describe('createMonotonePath', () => {
  const VALUES = array(integer({ min: 0, max: 300 }), {
    minLength: 2,
    maxLength: 120,
    size: 'max',
  });

  /** The `y` of both control points and of the end point, for each segment. */
  function listSegments(values: number[]) {
    const [, ...curves] = createMonotonePath(values.map((y, x) => ({ x, y }))).split(' C');
    return curves.map((curve) => curve.split(' ').map((point) => Number(point.split(',')[1])));
  }

  it('ends a segment at every sample', () => {
    assert(
      property(VALUES, (values) => {
        expect(listSegments(values).map((segment) => segment[2])).toEqual(values.slice(1));
      }),
      { seed: 1 },
    );
  });

  // A Bézier curve lies within the convex hull of its control points.
  it('keeps every segment between its two samples', () => {
    assert(
      property(VALUES, (values) => {
        const overshootingSegments = listSegments(values).filter((segment, index) => {
          const ends = values.slice(index, index + 2);
          return !segment.every((y) => y >= Math.min(...ends) && y <= Math.max(...ends));
        });
        expect(overshootingSegments).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
