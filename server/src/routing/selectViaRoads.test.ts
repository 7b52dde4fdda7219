import { describe, expect, it } from 'vitest';

import { selectViaRoads } from './selectViaRoads';

function createEdges(lengthsKm: Record<string, number>) {
  return Object.entries(lengthsKm).map(([name, lengthKm]) => ({ name, lengthKm }));
}

describe('selectViaRoads', () => {
  it('returns the longest road of a single route', () => {
    expect(selectViaRoads([createEdges({ Quay: 1, A2: 9 })])).toEqual(['A2']);
  });

  it('skips a longer road that every route follows', () => {
    const routes = [createEdges({ A2: 9, N230: 3 }), createEdges({ A2: 9, A27: 4 })];
    expect(selectViaRoads(routes)).toEqual(['N230', 'A27']);
  });

  it('does not repeat a name', () => {
    const routes = [{ A2: 9 }, { A2: 8, Quay: 2 }, { A27: 12 }].map(createEdges);
    expect(selectViaRoads(routes)).toEqual(['A2', 'Quay', 'A27']);
  });

  it('returns undefined for a route on unnamed roads', () => {
    expect(selectViaRoads([[{ lengthKm: 1 }]])).toEqual([undefined]);
  });
});
