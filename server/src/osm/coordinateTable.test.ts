import { describe, expect, it } from 'vitest';

import { CoordinateTable } from './coordinateTable';

const point = { lat: -33.8567844, lon: 151.2152967 };

describe('CoordinateTable', () => {
  it('keeps every entry as it grows, with ids above 2^32', () => {
    const table = new CoordinateTable();
    const points = Array.from({ length: 5000 }, (_, index) => ({ ...point, lat: index / 100 }));
    const ids = points.map((_, index) => 2 ** 33 + index * 7);
    ids.forEach((id, index) => table.add(id, points[index]));
    expect(table.getCoordinates(ids)).toEqual(points);
  });

  it('skips absent ids', () => {
    const table = new CoordinateTable();
    table.add(5, point);
    expect(table.getCoordinates([0, 5, 6])).toEqual([point]);
  });

  it('rejects an id out of order', () => {
    const table = new CoordinateTable();
    table.add(5, point);
    expect(() => table.add(4, point)).toThrow('id 4 follows 5');
  });
});
